import { RECORD_COLUMNS, toRecord } from './records.js';

/** The last visit to each site, newest first. SQLite fills a group from the row of its `max`. */
export const listLastVisits = (sql) =>
  sql.all(
    `SELECT data ->> 'siteName' AS siteName, data ->> 'client' AS client,
       data ->> 'contactName' AS contactName, data ->> 'contactEmail' AS contactEmail,
       data ->> 'correctedContactEmail' AS correctedContactEmail,
       data ->> 'groupId' AS groupId, data ->> 'checklistId' AS checklistId,
       max(started_at) AS startedAt
     FROM records WHERE user_id = $user AND type = 'inspection' AND live
     GROUP BY site_key ORDER BY startedAt DESC`,
  );

export async function listInspectionsAt(sql, siteKey) {
  const found = await sql.all(
    `SELECT ${RECORD_COLUMNS} FROM records WHERE user_id = $user AND site_key = $siteKey AND live`,
    { siteKey },
  );
  return found.map(toRecord);
}
