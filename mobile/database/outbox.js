import { RECORD_TYPES } from '@toeboard/core/records/types.js';
import { each, ROW_COLUMNS, toRow, withDescendants } from './records.js';

/** The few records that are unsent or carry a refusal, found without reading the rest. */
export const UNSETTLED = `records INDEXED BY records_unsettled
  WHERE records.user_id = $user
    AND (records.sync_state <> 'synced' OR records.sync_error IS NOT NULL)`;

const hasParent = (condition) => `EXISTS (
  SELECT 1 FROM records parent
  WHERE parent.user_id = $user AND parent.id = records.parent_id AND ${condition})`;

const NOT_UNDER_TOMBSTONE = `NOT ${hasParent('NOT parent.live')}`;

/** An edit under a tombstone stays on the device, and goes out only if the deletion is undone. */
export const IS_WAITING = `(records.sync_state = 'local' AND (records.live OR ${NOT_UNDER_TOMBSTONE}))`;

export const IS_REFUSED = 'records.sync_error IS NOT NULL';

async function listUnsettledWhere(sql, condition, params) {
  const found = await sql.all(`SELECT ${ROW_COLUMNS} FROM ${UNSETTLED} AND ${condition}`, params);
  return found.map(toRow);
}

export const listUnsettled = (sql, inspectionIds) =>
  listUnsettledWhere(sql, `inspection_id IN ${each('$inspectionIds')}`, { inspectionIds });

/**
 * Parents first, and an action's history right behind it. Among one type, deletions go first,
 * since they make room under a limit.
 * @param {string[]} [skippedIds] Left out, with all that is under them.
 */
export const listWaiting = (sql, limit, skippedIds = []) =>
  listUnsettledWhere(
    sql,
    `${IS_WAITING} AND id NOT IN (
       ${withDescendants('skipped', 'SELECT value FROM json_each($skippedIds)')}
       SELECT id FROM skipped)
     ORDER BY CASE type WHEN 'correctiveAction' THEN id WHEN 'actionEvent' THEN parent_id END,
       instr($types, json_quote(type)), live, rowid
     LIMIT $limit`,
    { types: Object.keys(RECORD_TYPES), limit, skippedIds },
  );

export const listRefused = (sql) => listUnsettledWhere(sql, `${IS_REFUSED} ORDER BY rowid`);

export const listRetriable = (sql) =>
  listUnsettledWhere(sql, `sync_state = 'failed' AND ${NOT_UNDER_TOMBSTONE}`);

/** Waiting records whose parent was refused before the server ever had it. */
export const listOrphaned = (sql) =>
  listUnsettledWhere(
    sql,
    `sync_state = 'local' AND live
     AND ${hasParent("parent.sync_state = 'failed' AND parent.server_data IS NULL")}`,
  );

/** @returns {Promise<{ inspectionId: string, waiting: number, refused: number }[]>} */
export const countUnsettled = (sql) =>
  sql.all(
    `SELECT inspection_id AS inspectionId, sum(${IS_WAITING}) AS waiting,
       sum(${IS_REFUSED}) AS refused
     FROM ${UNSETTLED} GROUP BY inspection_id HAVING waiting + refused > 0`,
  );
