import { parentIdOf } from '@toeboard/core/records/types.js';
import { partition } from 'es-toolkit';
import { forgetUnconfirmed, outdateSummaries } from '../database/inspections.js';
import { listOrphaned, listRetriable } from '../database/outbox.js';
import { findRows, forgetRecords, inspectionIdsOf, putRows } from '../database/records.js';
import { failedRow, serverRecordOf, syncedRow, waitingRow } from './rows.js';
import { putServerRows } from './serverVersions.js';

/** Gives the records under a refused new one its reason, since the server could not place them. */
export async function passRefusalsDown(sql) {
  const orphans = await listOrphaned(sql);
  if (orphans.length === 0) return;

  const parentIds = orphans.map(({ record }) => parentIdOf(record));
  const parents = await findRows(sql, parentIds);
  await putRows(
    sql,
    orphans.map((row) => failedRow(row, parents.get(parentIdOf(row.record)).record.syncError)),
  );
  await passRefusalsDown(sql);
}

/** Puts the refused rows that `isWanted` picks back in the queue. */
export async function retryRefused(sql, isWanted) {
  const rows = await listRetriable(sql);
  await putRows(sql, rows.filter(isWanted).map(waitingRow));
}

/** Gives up refused edits: each record goes back to what the server holds, or goes altogether. */
export async function discardRefused(sql, ids) {
  const rows = [...(await findRows(sql, ids)).values()].filter(({ record }) => record.syncError);
  const [onServer, neverSent] = partition(rows, (row) => serverRecordOf(row) !== null);
  await putServerRows(
    sql,
    onServer.map((row) => syncedRow(row, serverRecordOf(row))),
  );
  await forgetRecords(
    sql,
    neverSent.map(({ record }) => record.id),
  );
  await outdateSummaries(sql, inspectionIdsOf(rows));
  await forgetUnconfirmed(sql);
}
