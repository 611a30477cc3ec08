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

/** Of the current checklists and those that inspections use, the ones not on the device. */
export async function listMissingChecklistIds(sql, currentIds) {
  const missing = await sql.all(
    `SELECT value AS id FROM json_each($currentIds)
     UNION SELECT data ->> 'checklistId' FROM records
       WHERE user_id = $user AND type = 'inspection' AND live AND sync_state = 'synced'
     EXCEPT SELECT id FROM checklists WHERE user_id = $user`,
    { currentIds },
  );
  return missing.map(({ id }) => id);
}
