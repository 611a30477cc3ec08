import { BOUNDS } from '@toeboard/core/bounds.js';
import { isFinished } from '@toeboard/core/inspections/status.js';
import { editedFieldsOf } from '@toeboard/core/records/content.js';
import { groupBy, takeWhile } from 'es-toolkit';

// Well under the server's bound, so that a batch gets through a weak signal before it times out.
const BATCH_BYTES = BOUNDS.pushBytes / 8;
const BULKY_BYTES = 20_000;

const bytesIn = (records) => new TextEncoder().encode(JSON.stringify(records)).length;

/** Whether one bar of signal needs more than the usual time to carry these. */
export const isBulky = (records) => bytesIn(records) > BULKY_BYTES;

const wasReopenedThenDeleted = ({ record, serverRecord }) =>
  record.type === 'inspection' &&
  record.deleted &&
  !isFinished(record) &&
  isFinished(serverRecord ?? record);

/** What a row sends: its one version, but for a deletion that needs its Reopen to go first. */
export function wireRecordsOf(row) {
  const { type, id, updatedAt, syncState } = row.record;
  const baseUpdatedAt = row.baseUpdatedAt ?? null;
  const latest = { type, id, updatedAt, baseUpdatedAt, syncState, ...editedFieldsOf(row.record) };
  if (!wasReopenedThenDeleted(row)) return [latest];

  const justBefore = new Date(Date.parse(updatedAt) - 1).toISOString();
  return [{ ...latest, deleted: false, updatedAt: justBefore }, latest];
}

/** The server writes its own history for a change to an action that comes without any. */
const inseparable = (rows) =>
  Object.values(groupBy(rows, ({ record }) => record.actionId ?? record.id));

/** As many of the first rows as fit in one push, and always at least one. */
export function firstBatchOf(rows, mostRecords) {
  let count = 0;
  let bytes = 0;
  const fitting = takeWhile(rows, (row) => {
    const records = wireRecordsOf(row);
    count += records.length;
    bytes += bytesIn(records);
    return row === rows[0] || (count <= mostRecords && bytes <= BATCH_BYTES);
  });
  return cutAfter(fitting.length, rows);
}

/** The first `count` rows, or fewer where that would part an action from its history. */
export function cutAfter(count, rows) {
  const kept = new Set(rows.slice(0, count));
  const whole = inseparable(rows).filter((group) => kept.has(group.at(-1)));
  return whole.length > 0 ? whole.flat() : [...kept];
}
