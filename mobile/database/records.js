import { getSiteKey } from '@toeboard/core/inspections/sites.js';
import { parentIdOf, RECORD_TYPES } from '@toeboard/core/records/types.js';
import { groupBy, uniq } from 'es-toolkit';
import { StorageError } from './StorageError.js';

/**
 * A record, with what sync must remember of it.
 * @typedef {object} Row
 * @property {object} record As screens see it, with `syncState` and `syncError`.
 * @property {string} inspectionId
 * @property {string | null} [baseUpdatedAt] The server's version that an unsent edit started from.
 * @property {object | null} [serverRecord] What the server holds, while an edit is unsent.
 * @property {boolean} [live] No tombstone is on or above it. Worked out when rows are put.
 */

export const RECORD_COLUMNS = 'records.data, records.sync_state, records.sync_error';

export const ROW_COLUMNS = `${RECORD_COLUMNS}, records.inspection_id, records.base_updated_at,
  records.server_data, records.live`;

/** The values of an array parameter, for `IN`. */
export const each = (parameter) => `(SELECT value FROM json_each(${parameter}))`;

export const toRecord = (columns) => ({
  ...JSON.parse(columns.data),
  syncState: columns.sync_state,
  syncError: JSON.parse(columns.sync_error),
});

/** @returns {Row} */
export const toRow = (columns) => ({
  record: toRecord(columns),
  inspectionId: columns.inspection_id,
  baseUpdatedAt: columns.base_updated_at,
  serverRecord: JSON.parse(columns.server_data),
  live: Boolean(columns.live),
});

export const inspectionIdsOf = (rows) => uniq(rows.map((row) => row.inspectionId));

export const byRecordId = (rows) => new Map(rows.map((row) => [row.record.id, row]));

/** @returns {Promise<Map<string, Row>>} */
export async function findRows(sql, ids) {
  const found = await sql.all(
    `SELECT ${ROW_COLUMNS} FROM records WHERE user_id = $user AND id IN ${each('$ids')}`,
    { ids },
  );
  return byRecordId(found.map(toRow));
}

/** An inspection's own record and all those under it, tombstones included. */
export async function listRecordsOf(sql, inspectionId) {
  const found = await sql.all(
    `SELECT ${RECORD_COLUMNS} FROM records WHERE user_id = $user AND inspection_id = $inspectionId`,
    { inspectionId },
  );
  return found.map(toRecord);
}

/** The record's parent is not the inspection. A query needs this term to use `records_by_parent`. */
export const IS_NESTED = 'parent_id <> inspection_id';

// CROSS JOIN fixes the order of a join: from the few rows in hand to the many in the table.
export const withDescendants = (name, roots) => `
  WITH RECURSIVE ${name} (id) AS (
    ${roots}
    UNION
    SELECT child.id FROM ${name}
    CROSS JOIN records child ON child.user_id = $user AND child.inspection_id = ${name}.id
    UNION
    SELECT child.id FROM ${name}
    CROSS JOIN records child ON child.user_id = $user AND child.parent_id = ${name}.id
      AND ${IS_NESTED}
  )`;

const HIDDEN_SO_FAR = `
  SELECT id FROM records INDEXED BY records_hidden
  WHERE user_id = $user AND inspection_id IN ${each('$inspectionIds')} AND NOT live`;

/** Recomputes `live` under tombstones, and announces the type of each record that it changes. */
async function updateVisibility(sql, inspectionIds) {
  const changedRows = await sql
    .all(
      `${withDescendants('hidden', `${HIDDEN_SO_FAR} AND data ->> 'deleted'`)}
       UPDATE records SET live = id NOT IN hidden
       WHERE user_id = $user AND id IN (SELECT id FROM hidden UNION ${HIDDEN_SO_FAR})
         AND live <> (id NOT IN hidden)
       RETURNING type`,
      { inspectionIds },
    )
    .catch(StorageError.raise);
  for (const type of uniq(changedRows.map((row) => row.type))) sql.announce(type);
}

function toColumns({ record: { syncState, syncError, ...data }, ...row }) {
  const siteKey = data.type === 'inspection' ? getSiteKey(data) : null;
  return { ...row, parentId: parentIdOf(data), siteKey, syncState, syncError, data };
}

/** @param {Row[]} rows */
export async function putRows(sql, rows) {
  if (rows.length === 0) return;
  // Materialized, or SQLite would write each row out as text again for every column read from it.
  await sql.run(
    `WITH given AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each($rows))
     INSERT INTO records (user_id, id, type, inspection_id, parent_id, live, sync_state, sync_error,
       base_updated_at, sha256, site_key, started_at, data, server_data)
     SELECT $user, value ->> '$.data.id', value ->> '$.data.type', value ->> 'inspectionId',
       value ->> 'parentId', value ->> '$.data.deleted' IS NOT 1, value ->> 'syncState',
       value ->> 'syncError', value ->> 'baseUpdatedAt', value ->> '$.data.sha256',
       value ->> 'siteKey', value ->> '$.data.startedAt', value ->> 'data', value ->> 'serverRecord'
     FROM given WHERE true
     ON CONFLICT DO UPDATE SET live = excluded.live, sync_state = excluded.sync_state,
       sync_error = excluded.sync_error, base_updated_at = excluded.base_updated_at,
       sha256 = excluded.sha256, site_key = excluded.site_key, started_at = excluded.started_at,
       data = excluded.data, server_data = excluded.server_data`,
    { rows: rows.map(toColumns) },
  );
  await updateVisibility(sql, inspectionIdsOf(rows));
  for (const [type, ofType] of Object.entries(groupBy(rows, ({ record }) => record.type))) {
    sql.announce(type, ofType);
  }
}

/** Takes records off the device, with everything under them. The server is not told. */
export async function forgetRecords(sql, ids) {
  if (ids.length === 0) return;
  await sql.run(
    `${withDescendants('forgotten', 'SELECT value FROM json_each($ids)')}
     DELETE FROM records WHERE user_id = $user AND id IN forgotten`,
    { ids },
  );
  for (const topic of ['forgotten', ...Object.keys(RECORD_TYPES)]) sql.announce(topic);
}
