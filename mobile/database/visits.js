import { RECORD_COLUMNS, toRecord } from './records.js';

/**
 * @typedef {object} Visit How an inspection was set up, which the next one there can copy.
 * @property {string} siteName
 * @property {string} client
 * @property {string} contactName
 * @property {string} contactEmail
 * @property {string} groupId
 * @property {string | null} seriesId Shared by every version of its checklist.
 */

/** The last visit to each site, newest first. SQLite fills a group from the row of its `max`. */
export const listLastVisits = (sql) =>
  sql.all(
    `WITH series AS MATERIALIZED (
       SELECT id, data ->> 'seriesId' AS seriesId FROM checklists WHERE user_id = $user
     )
     SELECT data ->> 'siteName' AS siteName, data ->> 'client' AS client,
       data ->> 'contactName' AS contactName, data ->> 'contactEmail' AS contactEmail,
       data ->> 'groupId' AS groupId, seriesId, max(started_at) AS startedAt
     FROM records LEFT JOIN series ON series.id = data ->> 'checklistId'
     WHERE user_id = $user AND type = 'inspection' AND live
     GROUP BY site_key ORDER BY startedAt DESC`,
  );

export async function listInspectionsAt(sql, siteKey) {
  const found = await sql.all(
    `SELECT ${RECORD_COLUMNS} FROM records WHERE user_id = $user AND site_key = $siteKey AND live`,
    { siteKey },
  );
  return found.map(toRecord);
}
