import { Problem } from '@toeboard/core/problems.js';
import { grantReply } from './replies.js';

/** Calls a route that gives, renews or ends a session. A browser's token travels as a cookie. */
export const callAuth = ({ connection, tokenStore }, url, body, reply) =>
  connection.send({
    method: 'post',
    url,
    data: { ...body, useCookie: tokenStore.usesCookie },
    withCredentials: tokenStore.usesCookie,
    reply,
  });

const isUnauthorized = (error) => error.code === 'unauthorized';

/**
 * One user's tokens. Work in flight holds on to these, so it can never go out as the next user.
 * @param {object} options
 * @param {string} options.userId
 * @param {string} [options.accessToken] There is none after a restart.
 * @param {() => Promise<void>} options.onExpired The server no longer accepts the refresh token.
 */
export function createCredentials({ connection, tokenStore, userId, accessToken, onExpired }) {
  let token = accessToken;
  let renewal = null;
  let isEnded = false;

  async function requestGrant() {
    const body = { refreshToken: await tokenStore.read() };
    const grant = await callAuth({ connection, tokenStore }, '/auth/refresh', body, grantReply);
    if (isEnded || grant.user.id !== userId) throw new Problem('unauthorized');
    return grant;
  }

  async function renew() {
    try {
      const grant = await requestGrant();
      await tokenStore.write(grant.refreshToken);
      token = grant.accessToken;
    } catch (error) {
      if (isUnauthorized(error) && !isEnded) await onExpired();
      throw error;
    } finally {
      renewal = null;
    }
  }

  /** Requests that fail together share one renewal. */
  async function tokenOtherThan(staleToken) {
    if (isEnded) throw new Problem('unauthorized');
    if (token === staleToken) await (renewal ??= renew());
    return token;
  }

  const sendWith = (bearer, request) =>
    connection.send({
      ...request,
      headers: { ...request.headers, Authorization: `Bearer ${bearer}` },
    });

  return {
    async send(request) {
      const bearer = await tokenOtherThan(undefined);
      try {
        return await sendWith(bearer, request);
      } catch (error) {
        if (!isUnauthorized(error)) throw error;
        return sendWith(await tokenOtherThan(bearer), request);
      }
    },

    end() {
      isEnded = true;
    },
  };
}
