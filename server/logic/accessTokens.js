import { subtle } from 'node:crypto';
import { Problem } from '@toeboard/core/problems.js';
import { memoize } from 'es-toolkit';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';

const ALGORITHM = 'HS256';
const LIFETIME = '1 hour';
const MAX_CACHED_TOKENS = 10_000;

const keyFrom = memoize((secret) =>
  subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]),
);

// Only the signature check is cached. The session and its user are still read on every request.
const getClaimsCache = memoize((_secret) => new LRUCache({ max: MAX_CACHED_TOKENS }));

/** A token names its session and nothing else, so a change of access takes effect at once. */
export const signAccessToken = async ({ authSecret }, sessionId) =>
  new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setExpirationTime(LIFETIME)
    .sign(await keyFrom(authSecret));

async function verifyToken(authSecret, token) {
  try {
    const { payload } = await jwtVerify(token, await keyFrom(authSecret), {
      algorithms: [ALGORITHM],
    });
    return payload;
  } catch (error) {
    throw error instanceof errors.JOSEError ? new Problem('unauthorized') : error;
  }
}

/** @throws {Problem} `unauthorized` */
export async function readSessionId({ authSecret }, token) {
  const verifiedClaims = getClaimsCache(authSecret);
  const cached = verifiedClaims.get(token);
  if (cached && Date.now() < cached.exp * 1000) return cached.sid;

  const claims = await verifyToken(authSecret, token);
  verifiedClaims.set(token, claims);
  return claims.sid;
}
