import { byUrgency } from '@toeboard/core/actions/lists.js';
import { isReadyToVerify } from '@toeboard/core/actions/status.js';
import { IS_NESTED } from './records.js';

const ACTIONS = `records action WHERE action.user_id = $user AND action.type = 'correctiveAction'
  AND action.live`;

// CROSS JOIN fixes the order of a join: from a site's few inspections to their actions.
const actionsAt = (siteKey) => `records inspection
  ${siteKey ? 'INDEXED BY records_by_site' : ''}
  CROSS JOIN records action ON action.user_id = $user AND action.type = 'correctiveAction'
    AND action.inspection_id = inspection.id AND action.live
  CROSS JOIN records finding ON finding.user_id = $user AND finding.id = action.parent_id
  WHERE inspection.user_id = $user
    AND ${siteKey ? 'inspection.site_key = $siteKey' : "inspection.type = 'inspection'"}`;

const fieldsOf = (table, names) =>
  names.map((name) => `'${name}', ${table}.data ->> '${name}'`).join(', ');

const FIRST_PHOTO = `(
  SELECT sha256 FROM records INDEXED BY records_by_parent
  WHERE user_id = $user AND parent_id = finding.id AND ${IS_NESTED} AND type = 'photo' AND live
  ORDER BY data ->> 'createdAt', id LIMIT 1)`;

const ROW = `json_object(
  'id', action.id, 'inspectionId', inspection.id, 'siteKey', inspection.site_key,
  'visitedAt', inspection.started_at, 'syncState', action.sync_state, 'photoSha256', ${FIRST_PHOTO},
  ${fieldsOf('action', ['title', 'status', 'dueDate', 'closedAt', 'fixReportedAt'])},
  ${fieldsOf('action', ['assigneeId', 'responsibleParty', 'responsibleEmail'])},
  ${fieldsOf('finding', ['severity', 'notes'])},
  ${fieldsOf('inspection', ['siteName', 'client', 'groupId'])})`;

/**
 * The device's actions, or one site's. They leave SQLite as one value, which is quicker than rows.
 * @returns {Promise<import('@toeboard/core/actions/lists.js').ActionRow[]>} Most urgent first.
 */
export async function listActions(sql, siteKey) {
  const [{ found }] = await sql.all(
    `SELECT json_group_array(${ROW}) AS found FROM ${actionsAt(siteKey)}`,
    siteKey && { siteKey },
  );
  return JSON.parse(found).sort(byUrgency);
}

/** How many actions there are of each status and due date. */
export const tallyActions = (sql) =>
  sql.all(
    `SELECT data ->> 'status' AS status, data ->> 'dueDate' AS dueDate, count(*) AS count
     FROM ${ACTIONS} GROUP BY status, dueDate`,
  );

export async function listReadyToVerify(sql) {
  const reported = await sql.all(
    `SELECT id, data ->> 'title' AS title, data ->> 'status' AS status,
       data ->> 'fixReportedAt' AS fixReportedAt
     FROM ${ACTIONS} AND fixReportedAt IS NOT NULL AND status <> 'closed'`,
  );
  return reported.filter(isReadyToVerify);
}
