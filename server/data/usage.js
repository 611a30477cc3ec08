import { countersPer } from '@toeboard/core/plans/limits.js';

const MONTHS_LISTED = 13;

/** The counts of the latest months up to `month` that have any, newest first. */
export const listUsage = (db, companyId, month) =>
  db('usageCounters')
    .where({ companyId })
    .where('month', '<=', month)
    .orderBy('month', 'desc')
    .limit(MONTHS_LISTED)
    .select('month', ...countersPer('month'));

export async function findCount(db, { companyId, month, counter }) {
  const row = await db('usageCounters').where({ companyId, month }).first(counter);
  return row?.[counter] ?? 0;
}

/** @returns {Promise<number>} The new count. */
export async function addToCount(db, { companyId, month, counter }, amount) {
  const [row] = await db('usageCounters')
    .insert({ companyId, month, [counter]: amount }, [counter])
    .onConflict(['companyId', 'month'])
    .merge({ [counter]: db.raw('?? + ?', [`usageCounters.${counter}`, amount]) })
    .options({ name: `add to ${counter}` });
  return row[counter];
}
