import { assembleInspection } from '@toeboard/core/inspections/content.js';
import { listAnswers } from './answers.js';
import { CHILD_TABLES, INSPECTIONS, selectRecords } from './recordTables.js';

/** Runs reads that must agree with each other. Inside a transaction it runs them as they are. */
export const inSnapshot = (db, read) =>
  db.isTransaction
    ? read(db)
    : db.transaction(read, { isolationLevel: 'repeatable read', readOnly: true });

/**
 * The stored records under each of these inspections, parents first.
 * @param {string} [since] Only those stamped after this.
 * @returns {Promise<Map<string, object[]>>} By inspection id.
 */
export async function findChildren(db, inspections, since = new Date(0).toISOString()) {
  const children = new Map(inspections.map(({ id }) => [id, []]));
  if (children.size === 0) return children;

  for (const answer of await listAnswers(db, inspections)) {
    if (answer.stamp > since) children.get(answer.inspectionId).push(answer);
  }
  for (const table of CHILD_TABLES) {
    const rows = await selectRecords(db, table)
      .select({ home: 'inspectionId' })
      .whereIn('inspectionId', [...children.keys()])
      .where('stamp', '>', since);
    for (const { home, ...record } of rows) children.get(home).push(record);
  }
  return children;
}

/** @returns {Promise<Map<string, object[]>>} By inspection id, all its records, its own first. */
export async function findRecords(db, inspectionIds) {
  if (inspectionIds.length === 0) return new Map();
  const inspections = await selectRecords(db, INSPECTIONS).whereIn('id', inspectionIds);
  const children = await findChildren(db, inspections);
  return new Map(inspections.map((one) => [one.id, [one, ...children.get(one.id)]]));
}

/** An inspection's content, whoever may see it; undefined if it is unknown or deleted. */
export async function findContent(db, inspectionId) {
  const [records] = (await inSnapshot(db, (trx) => findRecords(trx, [inspectionId]))).values();
  return records?.[0].live ? assembleInspection(records) : undefined;
}

// `limit 1` forces an index lookup per id. A plain join keeps the sequential scan that was planned
// while the tables were small.
const LOCATE = `
  select requested.id, owner.id as inspection_id, owner.company_id, owner.group_id
  from unnest(?::uuid[]) as requested (id)
  cross join lateral (
    select id as inspection_id from inspections where id = requested.id
    ${CHILD_TABLES.map(({ name }) => `union all select inspection_id from ${name} where id = requested.id`).join(' ')}
    limit 1
  ) as found
  cross join lateral (select * from inspections where id = found.inspection_id limit 1) as owner`;

/** For each of `ids` that is in use in any company, the inspection that holds it. */
export async function locateRecords(db, ids) {
  const { rows } = await db.raw(LOCATE, [ids]).options({ name: 'locate records' });
  return rows;
}
