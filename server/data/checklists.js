import { LRUCache } from 'lru-cache';

const COLUMNS = ['id', 'seriesId', 'companyId', 'title', 'sector', 'version', 'itemCount'];
const CACHED_CHARACTERS = 20_000_000;

// Every push scores against its checklist. A version never changes, so a copy cannot go stale.
const versions = new LRUCache({
  maxSize: CACHED_CHARACTERS,
  sizeCalculation: (checklist) => JSON.stringify(checklist).length,
});

const toChecklist = (row) => ({ ...row, isCustom: row.companyId !== null });

/** The current versions that a company may use, its own first, without their items. */
export async function listCurrentChecklists(db, companyId) {
  const rows = await db('checklists')
    .select(COLUMNS)
    .where({ retiredAt: null })
    .where((query) => query.where({ companyId }).orWhere({ companyId: null }))
    .orderBy(['companyId', 'sector', 'title', 'id']);
  return rows.map(toChecklist);
}

/** Any version, with its items. Callers share the object, so they must not change it. */
export async function findChecklist(db, id) {
  if (!versions.has(id)) {
    const row = await db('checklists')
      .first(...COLUMNS, 'items')
      .where({ id });
    if (row) versions.set(id, toChecklist(row));
  }
  return versions.get(id);
}

/** Those of `ids` that are built in or the company's own, old and retired versions included. */
export async function findChecklists(db, companyId, ids) {
  const found = [];
  for (const id of new Set(ids)) {
    const checklist = await findChecklist(db, id);
    if (checklist && [null, companyId].includes(checklist.companyId)) found.push(checklist);
  }
  return found;
}

/** The ids of every version of the checklist that `id` belongs to. */
export const listVersionIds = (db, id) =>
  db('checklists').pluck('id').where('seriesId', db('checklists').select('seriesId').where({ id }));

/** The newest version of each built-in file. Other loaders wait until `trx` ends. */
export async function lockBuiltIns(trx) {
  await trx.raw("SELECT pg_advisory_xact_lock(hashtext('built-in checklists'))");
  return trx('checklists')
    .distinctOn('sourceFile')
    .select('id', 'version', 'sourceFile', 'sourceHash', 'retiredAt')
    .where({ companyId: null })
    .orderBy(['sourceFile', { column: 'version', order: 'desc' }]);
}

/** @returns {Promise<boolean>} False when the version after `previousId` already exists. */
export async function insertChecklist(db, { items, previousId, ...fields }) {
  const seriesId = previousId
    ? db('checklists').select('seriesId').where({ id: previousId })
    : fields.id;
  const inserted = await db('checklists')
    .insert({ ...fields, seriesId, itemCount: items.length, items: JSON.stringify(items) })
    .onConflict(['seriesId', 'version'])
    .ignore()
    .returning('id');
  return inserted.length > 0;
}

export const markRetired = (db, ids, retiredAt) =>
  db('checklists').whereIn('id', ids).where({ retiredAt: null }).update({ retiredAt });
