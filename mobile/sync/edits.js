import { haveSameContent } from '@toeboard/core/records/content.js';
import { parseRecord } from '@toeboard/core/records/parse.js';
import { parentIdOf, RECORD_TYPES } from '@toeboard/core/records/types.js';
import { nextVersion } from '@toeboard/core/sync/merge.js';
import { refusal } from '@toeboard/core/sync/refusals.js';
import { checkIdentity } from '@toeboard/core/sync/rules.js';
import { initialServerFields, SERVER_FIELDS } from '@toeboard/core/sync/serverFields.js';
import { compact, isUndefined, omitBy, pick, sortBy } from 'es-toolkit';
import { outdateSummaries } from '../database/inspections.js';
import { findRows, inspectionIdsOf, putRows } from '../database/records.js';
import { retryRefused } from './refusals.js';
import { editedRow } from './rows.js';

const TYPES = Object.keys(RECORD_TYPES);

export const parentsFirst = (records) => sortBy(records, [({ type }) => TYPES.indexOf(type)]);

function contentAfter(stored, edit, { user, now }) {
  if (edit.deleted) return stored && { ...stored, deleted: true };

  // A derived id, such as an answer's, is used again after its record was removed.
  const startsAfresh = !stored || (stored.deleted && parentIdOf(edit));
  const start = startsAfresh ? {} : stored;
  const fields = { ...start, ...omitBy(edit, isUndefined), updatedAt: now };
  // This is sealed, so it cannot be left for the server to fill in after someone has signed.
  const { madeAt } = RECORD_TYPES[edit.type];
  if (madeAt) fields[madeAt] ??= start[madeAt] ?? now;
  const { baseUpdatedAt, ...parsed } = parseRecord(fields);
  if (stored) checkIdentity(stored, parsed);
  // An edit may foretell a field of the server's, such as who closed an action, to show offline.
  const foretold = pick(fields, SERVER_FIELDS[edit.type]);
  return { ...initialServerFields(edit.type, user), ...stored, ...foretold, ...parsed };
}

/**
 * Lays a whole or partial edit over a record.
 * @param {object | undefined} stored
 * @param {{ type: string, id: string }} edit
 * @param {{ user: object, now: string }} author
 * @returns {object | undefined} `stored` itself if the edit changes nothing.
 * @throws {import('@toeboard/core/problems.js').Problem} `invalid`
 */
export function applyEdit(stored, edit, author) {
  const content = contentAfter(stored, edit, author);
  if (!content || (stored && haveSameContent(stored, content))) return stored;
  const updatedAt = nextVersion(stored?.updatedAt, author.now);
  return { ...content, updatedAt, syncState: 'local', syncError: null };
}

async function findRowsWithParents(sql, edits) {
  const rows = await findRows(
    sql,
    edits.map(({ id }) => id),
  );
  const parentIds = edits.map((edit) => parentIdOf(rows.get(edit.id)?.record ?? edit));
  return new Map([...rows, ...(await findRows(sql, compact(parentIds)))]);
}

/** Stores edits as unsent work. Run it in a transaction: one bad edit saves none. */
export async function writeEdits(sql, edits, author) {
  const stored = await findRowsWithParents(sql, edits);
  const edited = new Map();
  const latest = (id) => edited.get(id) ?? stored.get(id);

  for (const edit of parentsFirst(edits)) {
    const row = latest(edit.id);
    const record = applyEdit(row?.record, edit, author);
    if (record === row?.record) continue;

    const parentId = parentIdOf(record);
    const parent = latest(parentId);
    if (parentId && !parent?.live && !record.deleted) throw refusal('deleted');
    const inspectionId = parent?.inspectionId ?? record.id;
    const next = row ? editedRow(row, record) : { record, inspectionId };
    edited.set(record.id, { ...next, live: !record.deleted });
  }

  const rows = [...edited.values()];
  // Correcting a refused record gives those that were refused with it another try.
  const corrected = rows.filter(({ record }) => stored.get(record.id)?.record.syncError);
  for (const id of inspectionIdsOf(corrected)) {
    await retryRefused(sql, (row) => row.inspectionId === id);
  }
  await putRows(sql, rows);
  await outdateSummaries(sql, inspectionIdsOf(rows));
}
