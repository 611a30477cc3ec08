import { withinReachOf } from './inspections.js';

const copiesOf = (db, user) =>
  db('conflictCopies')
    .where('conflictCopies.userId', user.id)
    .whereIn('inspectionId', db('inspections').select('id').modify(withinReachOf(user)));

export const insertConflictCopies = (trx, copies, stamp) =>
  trx('conflictCopies')
    .insert(copies.map((copy) => ({ ...copy, stamp })))
    .onConflict('id')
    .ignore();

/** The user's copies made or dismissed after `since`; with no `since`, all those still open. */
export const listConflictCopies = (db, user, since) =>
  copiesOf(db, user)
    .leftJoin('users', 'users.id', 'winnerId')
    .select('conflictCopies.id', 'inspectionId', 'recordId', 'copy', 'dismissed')
    .select('conflictCopies.createdAt', { winnerName: db.raw(`coalesce(users.name, '')`) })
    .where(...(since ? ['stamp', '>', since] : ['dismissed', false]))
    .orderBy('conflictCopies.createdAt');

/** @returns {Promise<number>} 0 if the user has no such copy. */
export const markDismissed = (trx, user, id, stamp) =>
  copiesOf(trx, user).where({ id }).update({ dismissed: true, stamp });
