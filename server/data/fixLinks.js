import { randomUUID } from 'node:crypto';
import { returningOne } from './rows.js';

export const findFixLink = (db, id) => db('fixLinks').where({ id }).first();

export const listFixLinks = (db, inspectionId) => db('fixLinks').where({ inspectionId });

export const listWorkingLinks = (db, companyId, now) =>
  db('fixLinks').where({ companyId, revokedAt: null }).where('expiresAt', '>', now);

/** Makes the holder's link, or starts the one they have afresh. */
export const upsertFixLink = (db, link) =>
  returningOne(
    db('fixLinks')
      .insert({ id: randomUUID(), ...link })
      .onConflict(['inspectionId', 'role', 'email'])
      .merge({ expiresAt: link.expiresAt, revokedAt: null, sentAt: null, failure: '' }),
  );

export const updateFixLink = (db, id, changes) => db('fixLinks').where({ id }).update(changes);

export const insertFixToken = (db, token) => db('fixTokens').insert(token);

export const findFixToken = (db, hash) => db('fixTokens').where({ hash }).first();

export const revokeFixTokens = (db, linkId, revokedAt) =>
  db('fixTokens').where({ linkId, revokedAt: null }).update({ revokedAt });
