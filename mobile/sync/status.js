import { RECORD_TYPES } from '@toeboard/core/records/types.js';
import { groupBy, partition, sumBy, uniq } from 'es-toolkit';
import { listConflicts } from '../database/conflicts.js';
import { listUploads } from '../database/files.js';
import { countUnsettled, listRefused } from '../database/outbox.js';
import { findRows } from '../database/records.js';
import { listSends } from '../database/sends.js';

/** What the reads below depend on. */
export const STATUS_TOPICS = [...Object.keys(RECORD_TYPES), 'upload', 'send', 'conflict'];

async function readQueues(sql) {
  const uploads = (await listUploads(sql)).map((upload) => ({
    ...upload,
    inspectionId: upload.inspectionIds[0],
  }));
  const [failedSends, queuedSends] = partition(await listSends(sql), ({ error }) => error !== null);
  return {
    records: await countUnsettled(sql),
    dueUploads: uploads.filter(({ isDue }) => isDue),
    failedUploads: uploads.filter(({ uploadState }) => uploadState === 'failed'),
    queuedSends,
    failedSends,
    conflicts: await listConflicts(sql),
  };
}

/** How many changes are in each state. A waiting photo and its record count as one. */
export async function countWork(sql) {
  const { records, dueUploads, failedUploads, queuedSends, failedSends, conflicts } =
    await readQueues(sql);
  const loneUploads = dueUploads.filter(({ isRecordWaiting }) => !isRecordWaiting);
  return {
    waitingCount:
      sumBy(records, ({ waiting }) => waiting) + loneUploads.length + queuedSends.length,
    failedCount:
      sumBy(records, ({ refused }) => refused) + failedUploads.length + failedSends.length,
    conflictCount: conflicts.length,
  };
}

function waitingByInspection({ records, dueUploads, queuedSends }) {
  const waitingRecords = records.filter(({ waiting }) => waiting > 0);
  const all = [...waitingRecords, ...dueUploads, ...queuedSends];
  return uniq(all.map(({ inspectionId }) => inspectionId)).map((inspectionId) => {
    const isIts = (work) => work.inspectionId === inspectionId;
    return {
      inspectionId,
      recordCount: waitingRecords.find(isIts)?.waiting ?? 0,
      photoCount: dueUploads.filter(isIts).length,
      sendCount: queuedSends.filter(isIts).length,
    };
  });
}

/** One entry for all the records of an inspection that were refused for the same reason. */
function groupRefusals(rows) {
  const groups = groupBy(
    rows,
    ({ inspectionId, record }) => `${inspectionId} ${record.syncState} ${record.syncError.message}`,
  );
  return Object.entries(groups).map(([id, group]) => ({
    id,
    inspectionId: group[0].inspectionId,
    error: group[0].record.syncError,
    isDeletion: group[0].record.syncState === 'synced',
    canRetry: group.some(({ live }) => live),
    records: group.map(({ record }) => record),
  }));
}

/** All that is waiting, has failed or is in conflict, each with the `inspection` it belongs to. */
export async function describeWork(sql) {
  const queues = await readQueues(sql);

  async function withRecords(entries) {
    const ids = entries.flatMap(({ inspectionId, recordId }) => [inspectionId, recordId]);
    const rows = await findRows(sql, ids);
    return entries.map((entry) => ({
      ...entry,
      inspection: rows.get(entry.inspectionId)?.record ?? null,
      ...(entry.recordId && { winner: rows.get(entry.recordId)?.record ?? null }),
    }));
  }

  return {
    waiting: await withRecords(waitingByInspection(queues)),
    refusals: await withRecords(groupRefusals(await listRefused(sql))),
    failedUploads: await withRecords(queues.failedUploads),
    failedSends: await withRecords(queues.failedSends),
    conflicts: await withRecords(queues.conflicts),
  };
}
