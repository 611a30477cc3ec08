const TYPE_OF = { observations: 'observation', photos: 'photo' };

/**
 * How many stand in the inspection that `recordId` is, or belongs to.
 * @param {keyof typeof TYPE_OF} counter
 */
export async function countInInspection(sql, counter, recordId) {
  const [{ used }] = await sql.all(
    `SELECT count(*) AS used FROM records WHERE user_id = $user AND type = $type AND live
     AND inspection_id = (SELECT inspection_id FROM records WHERE user_id = $user AND id = $recordId)`,
    { type: TYPE_OF[counter], recordId },
  );
  return used;
}
