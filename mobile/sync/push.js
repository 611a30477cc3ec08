import { BOUNDS } from '@toeboard/core/bounds.js';
import { haveSameContent } from '@toeboard/core/records/content.js';
import { LONG_TIMEOUT_MS } from '../api/client.js';
import { isRefusal, problemFrom } from '../api/errors.js';
import { pushReply } from '../api/replies.js';
import { confirmInspections, outdateSummaries } from '../database/inspections.js';
import { listWaiting } from '../database/outbox.js';
import { findRows, inspectionIdsOf } from '../database/records.js';
import { cutAfter, firstBatchOf, isBulky, wireRecordsOf } from './batches.js';
import { createFaultFinder } from './faults.js';
import { passRefusalsDown } from './refusals.js';
import { failedRow, pulledRow, syncedRow } from './rows.js';
import { putServerRows } from './serverVersions.js';

/** @returns {Promise<Map<string, object>>} The server's last result for each record. */
export async function postRows({ api, clock, deviceId }, rows) {
  const records = rows.flatMap(wireRecordsOf);
  const options = {
    reply: pushReply(records.length),
    ...(isBulky(records) && { timeout: LONG_TIMEOUT_MS }),
  };
  const { results } = await clock.correctBy(() =>
    api.post('/sync', { deviceId, records }, options),
  );
  return new Map(results.map((result) => [result.id, result]));
}

/** Narrows the refusal of a whole push down to its cause. Rows left with no result go again. */
async function resultsFor(context, rows) {
  try {
    return await postRows(context, rows);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    const ids = rows.map(({ record }) => record.id);
    const culprits = ids.filter((id) => ids.length === 1 || error.details.ids?.includes(id));
    if (culprits.length === 0) return resultsFor(context, cutAfter(rows.length / 2, rows));
    const { ids: _named, ...reason } = error.toJSON();
    return new Map(culprits.map((id) => [id, { error: reason }]));
  }
}

function afterRefusal(row, sent, { error, record }) {
  const current = record ? pulledRow(row, record) : row;
  if (row.record.updatedAt !== sent.updatedAt) return current;
  if (!sent.deleted || !current.serverRecord) return failedRow(current, error);
  return syncedRow(row, current.serverRecord, error);
}

function afterAcceptance(row, sent, { updatedAt, record = { ...sent, updatedAt } }) {
  if (row.record.updatedAt === sent.updatedAt) return syncedRow(row, record);
  // It was edited again meanwhile. That edit has seen what stands only if it is what was sent.
  const baseUpdatedAt = haveSameContent(record, sent) ? updatedAt : row.baseUpdatedAt;
  return { ...pulledRow(row, record), baseUpdatedAt };
}

async function storeResults(sql, batch, results) {
  const current = await findRows(sql, [...results.keys()]);
  const rows = batch
    .filter(({ record }) => current.has(record.id))
    .map(({ record: sent }) => {
      const result = results.get(sent.id);
      return (result.error ? afterRefusal : afterAcceptance)(current.get(sent.id), sent, result);
    });
  await putServerRows(sql, rows);
  await outdateSummaries(sql, inspectionIdsOf(rows));
  // A fresh pull that is already under way will not bring an inspection as new as these.
  const accepted = rows.filter(({ record }) => !results.get(record.id).error);
  await confirmInspections(sql, inspectionIdsOf(accepted));
}

/** @returns {Promise<boolean>} Whether rows that were not sent may now be waiting. */
async function pushBatch(context, batch) {
  const { db, events } = context;
  const results = await resultsFor(context, batch);
  await db.write((sql) => storeResults(sql, batch, results));

  const outcomes = [...results.values()];
  const { error } = outcomes.find((result) => result.error) ?? {};
  if (error) events.emit('refusal', problemFrom(error));
  // A deletion that did not stand uncovers the unsent work beneath it.
  return results.size < batch.length || outcomes.some((result) => result.record);
}

/** Sends every waiting record. What the server refuses or fails on is set aside; the rest go on. */
export async function push(context) {
  const faults = createFaultFinder(() => postRows(context, []));
  let isBacklogLeft = true;
  while (isBacklogLeft) {
    const waiting = await context.db.write(async (sql) => {
      await passRefusalsDown(sql);
      return listWaiting(sql, BOUNDS.pushRecords + 1, faults.skippedIds);
    });
    if (waiting.length === 0) break;

    const batch = firstBatchOf(waiting, faults.batchSize);
    try {
      isBacklogLeft = (await pushBatch(context, batch)) || batch.length < waiting.length;
    } catch (error) {
      await faults.narrowDown(error, batch);
    }
  }
  if (faults.error) throw faults.error;
}
