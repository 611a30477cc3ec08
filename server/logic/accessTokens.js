import { subtle } from 'node:crypto';
import { Problem } from '@toeboard/core/problems.js';
import { memoize } from 'es-toolkit';
import { errors, jwtVerify, SignJWT } from 'jose';

const ALGORITHM = 'HS256';
const LIFETIME = '1 hour';

const keyFrom = memoize((secret) =>
  subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]),
);

/** A token names its session and nothing else, so a change of access takes effect at once. */
export const signAccessToken = async ({ authSecret }, sessionId) =>
  new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setExpirationTime(LIFETIME)
    .sign(await keyFrom(authSecret));

/** @throws {Problem} `unauthorized` */
export async function sessionIdOf({ authSecret }, token) {
  try {
    const { payload } = await jwtVerify(token, await keyFrom(authSecret), {
      algorithms: [ALGORITHM],
    });
    return payload.sid;
  } catch (error) {
    throw error instanceof errors.JOSEError ? new Problem('unauthorized') : error;
  }
}
