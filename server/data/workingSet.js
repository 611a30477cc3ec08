import { WORKING_SET_SUBMITTED } from '@toeboard/core/sync/workingSet.js';
import { pageBy, visibleTo, withinReachOf } from './inspections.js';
import { INSPECTIONS, selectRecords } from './recordTables.js';

const recentlySubmitted = (db, user) =>
  db('inspections')
    .select('id')
    .modify(visibleTo(user))
    .whereNotNull('submittedAt')
    .modify(pageBy('submittedAt', 'desc', {}))
    .limit(WORKING_SET_SUBMITTED);

/** Whether an inspection has been on every device of this user ever since it was made. */
const isCurrent = (db, user) =>
  db.raw('(submitted_at is null or id in ?)', [recentlySubmitted(db, user)]);

/**
 * An inspection on a page of a pull.
 * @typedef {object} PageEntry
 * @property {object} inspection
 * @property {string} time Its place in the pull's order.
 * @property {number} recordCount
 * @property {boolean} isOnDevice The device already has all that has not changed.
 */
const toEntry = ({ time, recordCount, isOnDevice = false, ...inspection }) => ({
  inspection,
  time,
  recordCount,
  isOnDevice,
});

/**
 * Unsubmitted inspections, the newest submitted ones and those with an open action, newest first
 * by an order that no edit can disturb.
 * @returns {Promise<PageEntry[]>}
 */
export async function listWorkingSet(db, user, place, limit) {
  const withOpenActions = db('correctiveActions')
    .select('inspectionId')
    .where({ companyId: user.companyId, live: true })
    .whereIn('status', ['open', 'in_progress']);
  const rows = await selectRecords(db, INSPECTIONS)
    .select('recordCount', { time: 'firstStamp' })
    .modify(visibleTo(user))
    .where((either) => either.where(isCurrent(db, user)).orWhereIn('id', withOpenActions))
    .modify(pageBy('firstStamp', 'desc', place))
    .limit(limit);
  return rows.map(toEntry);
}

/**
 * Inspections changed after `since`, oldest change first. One that changes again between pages
 * moves to the end and comes once more, so there is no upper bound for it to slip past.
 * @returns {Promise<PageEntry[]>}
 */
export async function listChanged(db, user, { since, ...place }, limit) {
  const rows = await selectRecords(db, INSPECTIONS)
    .select('recordCount', { time: 'stamp', isOnDevice: isCurrent(db, user) })
    .modify(withinReachOf(user))
    .where('stamp', '>', since)
    .modify(pageBy('stamp', 'asc', place))
    .limit(limit);
  return rows.map(toEntry);
}
