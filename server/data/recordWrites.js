import { siteKeyOf } from '@toeboard/core/inspections/sites.js';
import { groupBy, sumBy, union } from 'es-toolkit';
import { answersRow, UPSERT_ANSWERS } from './answers.js';
import { toColumn } from './database.js';
import { outcomeRows, UPSERT_OUTCOMES } from './outcomes.js';
import { CHILD_TABLES, INSPECTIONS } from './recordTables.js';

const WRITTEN_ONCE = ['id', 'company_id', 'inspection_id', 'first_stamp'];

function writerFor({ type, name, fields }, extraColumns) {
  const fieldColumns = fields.map(toColumn);
  const columns = union(fieldColumns, extraColumns);
  // Filling in a copy of a whole row is several times quicker than growing each row from nothing.
  const blankRow = Object.fromEntries(columns.map((column) => [column, null]));
  const updates = columns
    .filter((column) => !WRITTEN_ONCE.includes(column))
    .map((column) => `${column} = excluded.${column}`);
  return {
    type,
    upsert: `
      insert into ${name} select * from jsonb_populate_recordset(null::${name}, ?)
      on conflict (id) do update set ${updates.join(', ')}
      where ${name}.company_id = excluded.company_id`,
    toRow(record, extras) {
      const row = Object.assign({ ...blankRow }, extras);
      fields.forEach((field, index) => (row[fieldColumns[index]] = record[field]));
      return row;
    },
  };
}

const inspectionWriter = writerFor(INSPECTIONS, ['site_key', 'record_count']);
const childWriters = CHILD_TABLES.map((table) => writerFor(table, ['company_id', 'inspection_id']));

const UPSERTS = [
  inspectionWriter.upsert,
  UPSERT_ANSWERS,
  UPSERT_OUTCOMES,
  ...childWriters.map(({ upsert }) => upsert),
];
const SAVE = `
  with ${UPSERTS.map((upsert, n) => `saved_${n} as (${upsert} returning 1)`).join(', ')}
  select (${UPSERTS.map((_, n) => `(select count(*) from saved_${n})`).join(' + ')})::int as count`;

/** One list of rows for each of the upserts. */
function rowsOf(change) {
  const { records, unsaved } = change;
  const { inspection } = change.after;
  const unsavedOf = groupBy(unsaved, (record) => record.type);
  const home = { company_id: inspection.companyId, inspection_id: inspection.id };
  const derived = {
    site_key: siteKeyOf(inspection),
    record_count: records.length,
    first_stamp: inspection.stamp,
  };
  const responses = records.filter((record) => record.type === 'itemResponse');
  return [
    [inspectionWriter.toRow(inspection, derived)],
    unsavedOf.itemResponse ? [answersRow(inspection.id, responses)] : [],
    outcomeRows(change),
    ...childWriters.map(({ type, toRow }) => unsavedOf[type]?.map((one) => toRow(one, home)) ?? []),
  ];
}

/**
 * Stores all that changed, in one statement however many records and inspections there are.
 * @param {import('@toeboard/core/sync/InspectionChange.js').InspectionChange[]} changes
 */
export async function saveChanges(trx, changes) {
  const rowsByChange = changes.map(rowsOf);
  const lists = UPSERTS.map((_, n) => rowsByChange.flatMap((rows) => rows[n]));
  const bindings = lists.map((list) => JSON.stringify(list));
  const { rows } = await trx.raw(SAVE, bindings).options({ name: 'save records' });

  // Only a race gets here: the push is undone, and its retry finds the id taken.
  if (rows[0].count !== sumBy(lists, (list) => list.length)) {
    throw new Error('Another company stored a record with the same id during this write');
  }
}
