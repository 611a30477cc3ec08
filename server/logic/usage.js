import { isLateWork } from '@toeboard/core/plans/grace.js';
import { checkLimit, SEND_COUNTERS } from '@toeboard/core/plans/limits.js';
import { monthOf } from '@toeboard/core/plans/months.js';
import { checkContentLimits, newInspectionIds } from '@toeboard/core/plans/pushLimits.js';
import { findSubmission } from '../data/submissions.js';
import { addToCount, findCount } from '../data/usage.js';

const keyOf = ({ company, now }, counter) => ({
  companyId: company.id,
  month: monthOf(now),
  counter,
});

/**
 * Counts a write's new inspections, and holds all of it to the free plan's limits.
 * @param {import('./companyWrite.js').CompanyWrite} write A refusal undoes it, count included.
 */
export async function countChanges(write, changes) {
  const counter = 'inspections';
  const ids = newInspectionIds(write, changes);
  if (ids.length > 0) {
    const count = await addToCount(write.trx, keyOf(write, counter), ids.length);
    checkLimit(write, { counter, used: count - ids.length, ids });
  }
  checkContentLimits(write, changes);
}

export async function checkSendLimit(db, arrival, { id, kind, queuedAt }) {
  if (isLateWork(arrival, queuedAt)) return;
  const counter = SEND_COUNTERS[kind];
  const used = await findCount(db, keyOf(arrival, counter));
  // Another server may just have taken this same send, and a retry must not be refused for that.
  if (!(await findSubmission(db, id))) checkLimit(arrival, { counter, used, ids: [id] });
}

export async function countSend(write, { kind, queuedAt }) {
  if (isLateWork(write, queuedAt)) return;
  await addToCount(write.trx, keyOf(write, SEND_COUNTERS[kind]), 1);
}
