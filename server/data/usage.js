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

const INCREMENT = `
  insert into usage_counters (company_id, month, :counter:) values (:companyId, :month, :amount)
  on conflict (company_id, month) do update set :counter: = usage_counters.:counter: + :amount
  returning :counter: as count`;

/** @returns {Promise<number>} The new count. */
export async function addToCount(db, { companyId, month, counter }, amount) {
  const { rows } = await db
    .raw(INCREMENT, { companyId, month, counter, amount })
    .options({ name: `add to ${counter}` });
  return rows[0].count;
}
