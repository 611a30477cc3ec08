import { Problem } from '@toeboard/core/problems.js';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { milliseconds } from 'date-fns/milliseconds';
import { deleteSession, extendSession, findSessionUser, insertSession } from '../data/sessions.js';
import { readSessionId, signAccessToken } from './accessTokens.js';
import { readCompany } from './companies.js';
import { newToken, sha256Of } from './secrets.js';
import { presentUser } from './users.js';

/** A device stays signed in for this long after it was last used. */
export const SESSION_MS = milliseconds({ days: 365 });

const describeSession = async (services, user, sessionId, refreshToken) => ({
  accessToken: await signAccessToken(services.config, sessionId),
  refreshToken,
  user: presentUser(user),
  company: await readCompany(services, user),
});

async function requireSessionUser(db, sessionId) {
  const user = sessionId && (await findSessionUser(db, sessionId));
  if (!user?.active) throw new Problem('unauthorized');
  return { ...user, sessionId };
}

export async function openSession(services, user) {
  const refreshToken = newToken();
  const session = await insertSession(services.db, {
    userId: user.id,
    tokenHash: sha256Of(refreshToken),
    expiresAt: addMilliseconds(services.clock.now(), SESSION_MS),
  });
  return describeSession(services, user, session.id, refreshToken);
}

/** The refresh token stays the same, so a reply that is lost on a poor signal signs nobody out. */
export async function refreshSession(services, refreshToken) {
  const now = services.clock.now();
  const expiresAt = addMilliseconds(now, SESSION_MS);
  const session = await extendSession(services.db, sha256Of(refreshToken), { now, expiresAt });
  const user = await requireSessionUser(services.db, session?.id);
  return describeSession(services, user, session.id, refreshToken);
}

export async function closeSession({ db }, refreshToken) {
  await deleteSession(db, sha256Of(refreshToken));
}

/** The user behind a request, as they stand now. */
export const authenticate = async ({ config, db }, accessToken) =>
  requireSessionUser(db, await readSessionId(config, accessToken));
