import { each } from './records.js';

async function changeConflicts(sql, statement, params) {
  const { changes } = await sql.run(statement, params);
  if (changes > 0) sql.announce('conflict');
  return changes;
}

/** @returns {Promise<number>} How many of them are new to the device. */
export const putConflicts = (sql, conflicts) =>
  changeConflicts(
    sql,
    `INSERT OR IGNORE INTO conflicts (user_id, id, inspection_id, data)
     SELECT $user, value ->> 'id', value ->> 'inspectionId', value FROM json_each($conflicts)`,
    { conflicts },
  );

/** Hides a conflict at once. Its row stays until the server has been told. */
export const dismissConflict = (sql, id) =>
  changeConflicts(sql, 'UPDATE conflicts SET dismissed = 1 WHERE user_id = $user AND id = $id', {
    id,
  });

export const forgetConflicts = (sql, ids) =>
  changeConflicts(sql, `DELETE FROM conflicts WHERE user_id = $user AND id IN ${each('$ids')}`, {
    ids,
  });

/** Newest first. */
export async function listConflicts(sql, { dismissed = false } = {}) {
  const found = await sql.all(
    `SELECT data FROM conflicts WHERE user_id = $user AND dismissed = $dismissed
     ORDER BY data ->> 'createdAt' DESC`,
    { dismissed },
  );
  return found.map(({ data }) => JSON.parse(data));
}
