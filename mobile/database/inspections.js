import { assembleInspection } from '@toeboard/core/inspections/content.js';
import { looseName } from '@toeboard/core/inspections/sites.js';
import { summarizeInspection } from '@toeboard/core/inspections/summary.js';
import { findChecklist } from './checklists.js';
import { IS_REFUSED, IS_WAITING, UNSETTLED } from './outbox.js';
import { each, forgetRecords, listRecordsOf } from './records.js';

const hasRecordThat = (condition) =>
  `EXISTS (SELECT 1 FROM ${UNSETTLED} AND records.inspection_id = inspection.id AND ${condition})`;

const hasSendThat = (condition) => `EXISTS (
  SELECT 1 FROM sends WHERE user_id = $user AND inspection_id = inspection.id AND ${condition})`;

const hasUploadThatIs = (state) => `inspection.id IN (
  SELECT records.inspection_id FROM files CROSS JOIN records USING (user_id, sha256)
  WHERE files.user_id = $user AND files.upload_state = '${state}' AND records.live)`;

const HAS_FAILED_WORK = `(${hasRecordThat(IS_REFUSED)} OR ${hasUploadThatIs('failed')}
  OR ${hasSendThat('error IS NOT NULL')})`;

const HAS_WAITING_WORK = `(${hasRecordThat(IS_WAITING)} OR ${hasUploadThatIs('pending')}
  OR ${hasSendThat('error IS NULL')})`;

const HAS_CONFLICT = `inspection.id IN (
  SELECT inspection_id FROM conflicts WHERE user_id = $user AND NOT dismissed)`;

/**
 * The newest inspections that match. Each has the `syncState` of everything under it, and the
 * status and due date of its `actions`.
 */
export async function listInspections(
  sql,
  { status, search = '', archived, startedFrom = '', limit },
) {
  const found = await sql.all(
    `SELECT data,
       CASE WHEN ${HAS_FAILED_WORK} THEN 'failed' WHEN ${HAS_CONFLICT} THEN 'conflict'
         WHEN ${HAS_WAITING_WORK} THEN 'local' ELSE 'synced' END AS syncState,
       (SELECT json_group_array(
           json_object('status', data ->> 'status', 'dueDate', data ->> 'dueDate'))
         FROM records WHERE user_id = $user AND type = 'correctiveAction'
           AND inspection_id = inspection.id AND live) AS actions
     FROM records inspection INDEXED BY records_by_start
     WHERE user_id = $user AND type = 'inspection' AND live AND instr(site_key, $search)
       AND ($status IS NULL OR data ->> 'status' = $status)
       AND ($archived IS NULL OR (data ->> 'archivedAt' IS NOT NULL) = $archived)
       AND started_at >= $startedFrom
     ORDER BY started_at DESC LIMIT $limit`,
    { status, search: looseName(search), archived, startedFrom, limit },
  );
  return found.map(({ data, syncState, actions }) => ({
    ...JSON.parse(data),
    syncState,
    actions: JSON.parse(actions),
  }));
}

export async function countSubmitted(sql) {
  const [{ count }] = await sql.all(
    `SELECT count(data ->> 'submittedAt') AS count FROM records
     WHERE user_id = $user AND type = 'inspection'`,
  );
  return count;
}

/** A summary is worked out when a list next needs it, so a mark never reads the other answers. */
export const outdateSummaries = (sql, ids) =>
  sql.run(
    `UPDATE records SET summary_outdated = 1
     WHERE user_id = $user AND id IN ${each('$ids')} AND NOT summary_outdated`,
    { ids },
  );

/** Brings the stored status, score and counts of edited inspections up to date. */
export async function refreshSummaries(sql) {
  const outdated = await sql.all(
    `SELECT id, data ->> 'checklistId' AS checklistId FROM records INDEXED BY records_outdated
     WHERE user_id = $user AND summary_outdated`,
  );
  for (const { id, checklistId } of outdated) {
    const checklist = await findChecklist(sql, checklistId);
    if (!checklist) continue;
    const content = assembleInspection(await listRecordsOf(sql, id));
    const { syncState, syncError, ...inspection } = content.inspection;
    await sql.run(
      'UPDATE records SET data = $data, summary_outdated = 0 WHERE user_id = $user AND id = $id',
      { id, data: { ...inspection, ...summarizeInspection(content, checklist.items) } },
    );
  }
}

/** Starts a fresh pull: an inspection stays only if the server brings it again. */
export const doubtInspections = (sql) =>
  sql.run("UPDATE records SET unconfirmed = 1 WHERE user_id = $user AND type = 'inspection'");

export const confirmInspections = (sql, ids) =>
  sql.run(`UPDATE records SET unconfirmed = 0 WHERE user_id = $user AND id IN ${each('$ids')}`, {
    ids,
  });

/** One with unsent work stays readable until that work is sent or discarded. */
export async function forgetUnconfirmed(sql) {
  const gone = await sql.all(
    `SELECT id FROM records inspection INDEXED BY records_unconfirmed
     WHERE user_id = $user AND unconfirmed AND NOT ${HAS_FAILED_WORK} AND NOT ${HAS_WAITING_WORK}`,
  );
  await forgetRecords(
    sql,
    gone.map(({ id }) => id),
  );
}
