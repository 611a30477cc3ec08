const ADVANCE = `
  update companies set change_clock = greatest(?, change_clock + interval '1 millisecond')
  where id = ? returning *`;

/** Moves the company's change clock on, which holds its row until commit, and gives the row. */
export async function advanceChangeClock(trx, companyId, now) {
  const { rows } = await trx
    .raw(ADVANCE, [now.toISOString(), companyId])
    .options({ name: 'advance change clock' });
  return rows[0];
}

export async function readChangeClock(db, companyId) {
  const { changeClock } = await db('companies').where({ id: companyId }).first('changeClock');
  return changeClock;
}
