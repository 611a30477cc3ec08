import { returningOne } from './rows.js';
import { USER_COLUMNS } from './users.js';

export const insertSession = (db, session) => returningOne(db('sessions').insert(session));

export const findSessionUser = (db, sessionId) =>
  db('sessions')
    .join('users', 'users.id', 'sessions.userId')
    .where('sessions.id', sessionId)
    .first(USER_COLUMNS)
    .options({ name: 'find session user' });

/** Gives nothing unless the session is still good at `now`. */
export const extendSession = (db, tokenHash, { now, expiresAt }) =>
  returningOne(
    db('sessions').where({ tokenHash }).where('expiresAt', '>', now).update({ expiresAt }),
  );

export const deleteSession = (db, tokenHash) => db('sessions').where({ tokenHash }).delete();

export const deleteSessionsOf = (db, userId, { except = null } = {}) =>
  db('sessions').where({ userId }).whereNot({ id: except }).delete();

export const deleteExpiredSessions = (db, now) =>
  db('sessions').where('expiresAt', '<=', now).delete();
