import { differenceBy, sortBy } from 'es-toolkit';
import { isLateWork } from './grace.js';
import { checkLimit } from './limits.js';
import { planAt } from './plan.js';

/** Oldest first, so that it is the newest that find no room. */
function countedIds(arrival, records, madeAt) {
  const counted = records.filter((record) => !isLateWork(arrival, record[madeAt]));
  return sortBy(counted, [madeAt]).map(({ id }) => id);
}

/**
 * The inspections that a write stores for the first time, and that count against the month.
 * @param {import('./limits.js').Arrival} arrival
 * @param {import('../sync/InspectionChange.js').InspectionChange[]} changes
 */
export function newInspectionIds(arrival, changes) {
  const started = changes.filter(({ before }) => !before).map((change) => change.get(change.id));
  return countedIds(arrival, started, 'startedAt');
}

/**
 * Observations and photos are counted as they stand. Only adding one can be refused, so an
 * inspection that is already over a limit can still be edited, finished and sent.
 * @throws {import('../problems.js').Problem} `limit_reached`
 */
export function checkContentLimits(arrival, changes) {
  if (planAt(arrival.company, arrival.now) !== 'free') return;
  for (const { before, after } of changes) {
    for (const counter of ['observations', 'photos']) {
      const added = differenceBy(after[counter], before?.[counter] ?? [], ({ id }) => id);
      const ids = countedIds(arrival, added, 'createdAt');
      checkLimit(arrival, { counter, used: after[counter].length - ids.length, ids });
    }
  }
}
