import { pulledRecords } from '@toeboard/core/sync/wire.js';
import { partition, takeWhile } from 'es-toolkit';
import { readChangeClock } from '../data/changeClock.js';
import { listConflictCopies } from '../data/conflictCopies.js';
import { findChildren, inSnapshot } from '../data/records.js';
import { findUser } from '../data/users.js';
import { listChanged, listWorkingSet } from '../data/workingSet.js';

const PAGE_INSPECTIONS = 100;
const PAGE_RECORDS = 5000;

/** As many as fit a page. An inspection is never split, so the first always does. */
function firstPageOf(entries) {
  let records = 0;
  return takeWhile(entries.slice(0, PAGE_INSPECTIONS), (entry) => {
    records += entry.recordCount;
    return records <= PAGE_RECORDS || entry === entries[0];
  });
}

async function recordsOf(trx, page, since) {
  const [known, unknown] = partition(page, (entry) => entry.isOnDevice).map((entries) =>
    entries.map((entry) => entry.inspection),
  );
  const children = new Map([
    ...(await findChildren(trx, known, since)),
    ...(await findChildren(trx, unknown)),
  ]);
  return page.flatMap(({ inspection }) => pulledRecords(inspection, children.get(inspection.id)));
}

async function readPage(trx, user, cursor) {
  const clock = await readChangeClock(trx, user.companyId);
  const { since, began = clock } = cursor;
  const list = since ? listChanged : listWorkingSet;
  const entries = await list(trx, user, cursor, PAGE_INSPECTIONS + 1);
  const page = firstPageOf(entries);
  const records = await recordsOf(trx, page, since);

  if (page.length === entries.length) {
    const conflicts = await listConflictCopies(trx, user, since);
    return { records, conflicts, next: null, since: began };
  }
  const { time, inspection } = page.at(-1);
  const onward = { ...(since ? { since } : { began }), afterTime: time, afterId: inspection.id };
  return {
    records,
    conflicts: [],
    next: `/sync?${new URLSearchParams(onward)}`,
    since: since ?? null,
  };
}

/**
 * One page of what a device lacks: its working set, or what has changed after `since`.
 * @param {{ since?: string, began?: string, afterTime?: string, afterId?: string }} cursor A first
 *   pull carries the change clock at which it `began`, and the next pull goes on from there.
 */
export function pullRecords({ db, clock }, { id: userId }, cursor) {
  return inSnapshot(db, async (trx) => {
    // Read again here, or a change of access could fall between the sign-in check and the cursor.
    const user = await findUser(trx, userId);
    const lastSeen = cursor.since ?? cursor.began;
    const reset = Boolean(lastSeen && user.accessChangedAt) && lastSeen < user.accessChangedAt;
    const page = await readPage(trx, user, reset ? {} : cursor);
    return { ...page, reset, serverTime: clock.now().toISOString() };
  });
}
