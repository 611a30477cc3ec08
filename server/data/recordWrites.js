import { getSiteKey } from '@toeboard/core/inspections/sites.js';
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

function buildSaveStatement(upserts) {
  const tables = upserts.map((upsert, index) => `saved_${index} as (${upsert} returning 1)`);
  const counts = upserts.map((_, index) => `(select count(*) from saved_${index})`);
  return `with ${tables.join(', ')} select (${counts.join(' + ')})::int as count`;
}

/** One list of rows for each of the upserts. */
function rowsOf(change) {
  const { records, unsaved } = change;
  const { inspection } = change.after;
  const unsavedOf = groupBy(unsaved, (record) => record.type);
  const home = { company_id: inspection.companyId, inspection_id: inspection.id };
  const derived = {
    site_key: getSiteKey(inspection),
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
  const batches = UPSERTS.map((upsert, index) => ({
    index,
    upsert,
    rows: rowsByChange.flatMap((rows) => rows[index]),
  })).filter(({ rows }) => rows.length > 0);

  const statement = buildSaveStatement(batches.map(({ upsert }) => upsert));
  const bindings = batches.map(({ rows }) => JSON.stringify(rows));
  // Each combination of tables is its own prepared statement.
  const name = `save records ${batches.map(({ index }) => index).join()}`;
  const { rows } = await trx.raw(statement, bindings).options({ name });

  // Only a race gets here: the push is undone, and its retry finds the id taken.
  if (rows[0].count !== sumBy(batches, (batch) => batch.rows.length)) {
    throw new Error('Another company stored a record with the same id during this write');
  }
}
