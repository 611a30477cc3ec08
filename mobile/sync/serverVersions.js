import { parentIdOf, RECORD_TYPES } from '@toeboard/core/records/types.js';
import { refusal } from '@toeboard/core/sync/refusals.js';
import { uniq } from 'es-toolkit';
import { confirmInspections, outdateSummaries } from '../database/inspections.js';
import { listUnsettled } from '../database/outbox.js';
import { byRecordId, findRows, inspectionIdsOf, putRows } from '../database/records.js';
import { failedRow, pulledRow, syncedRow } from './rows.js';

const isLocal = ({ record }) => record.syncState === 'local';

/**
 * Stores rows that hold the server's word. Unsent work that someone else's deletion would hide is
 * marked as refused, so that it never vanishes unseen.
 */
export async function putServerRows(sql, rows) {
  const withDeletions = inspectionIdsOf(rows.filter(({ record }) => record.deleted));
  const before = byRecordId(await listUnsettled(sql, withDeletions));
  await putRows(sql, rows);

  const after = await listUnsettled(sql, withDeletions);
  const stranded = after.filter(
    (row) => isLocal(row) && !row.live && before.get(row.record.id).live,
  );
  await putRows(
    sql,
    stranded.map((row) => failedRow(row, refusal('deleted').toJSON())),
  );
}

/** Gives a function from a record to its inspection's id, through parents sent or stored. */
async function traceInspections(sql, records) {
  const sent = new Map(records.map((record) => [record.id, record]));
  const otherParentIds = uniq(records.map(parentIdOf)).filter((id) => id && !sent.has(id));
  const stored = await findRows(sql, otherParentIds);

  return function inspectionIdOf(record) {
    const parentId = parentIdOf(record);
    if (!parentId) return record.id;
    return sent.has(parentId)
      ? inspectionIdOf(sent.get(parentId))
      : stored.get(parentId)?.inspectionId;
  };
}

/** Stores records as the server sent them, around any unsent edits. */
export async function storePulled(sql, pulled) {
  // A newer server may know types that this version of the app does not.
  const records = pulled.filter(({ type }) => type in RECORD_TYPES);
  if (records.length === 0) return;

  const inspectionIdOf = await traceInspections(sql, records);
  const arrivals = records
    .map((record) => ({ record, inspectionId: inspectionIdOf(record) }))
    .filter(({ inspectionId }) => inspectionId);
  const inspectionIds = inspectionIdsOf(arrivals);
  const unsettled = await listUnsettled(sql, inspectionIds);
  const unsettledById = byRecordId(unsettled);

  const rows = arrivals.map((arrival) => {
    const row = unsettledById.get(arrival.record.id);
    return row ? pulledRow(row, arrival.record) : syncedRow(arrival, arrival.record);
  });
  await putServerRows(sql, rows);
  await confirmInspections(sql, inspectionIds);
  await outdateSummaries(sql, inspectionIdsOf(unsettled));
}
