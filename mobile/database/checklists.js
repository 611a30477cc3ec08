/** A version of a checklist never changes, so it is stored once, with its items. */
export const putChecklist = (sql, checklist) =>
  sql.run('INSERT OR IGNORE INTO checklists (user_id, id, data) VALUES ($user, $id, $checklist)', {
    id: checklist.id,
    checklist,
  });

export async function findChecklist(sql, id) {
  const [row] = await sql.all('SELECT data FROM checklists WHERE user_id = $user AND id = $id', {
    id,
  });
  return row ? JSON.parse(row.data) : null;
}

export async function listMissingChecklistIds(sql, ids) {
  const missing = await sql.all(
    'SELECT value AS id FROM json_each($ids) EXCEPT SELECT id FROM checklists WHERE user_id = $user',
    { ids },
  );
  return missing.map(({ id }) => id);
}

export async function listChecklistIdsInUse(sql) {
  const used = await sql.all(
    `SELECT DISTINCT data ->> 'checklistId' AS id FROM records
     WHERE user_id = $user AND type = 'inspection' AND live AND sync_state = 'synced'`,
  );
  return used.map(({ id }) => id);
}
