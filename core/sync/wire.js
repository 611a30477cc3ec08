import { memoize } from 'es-toolkit';
import { z } from 'zod';
import { BOUNDS } from '../bounds.js';
import { line, required } from '../fields.js';
import { sealOf } from '../inspections/seal.js';
import { parseInput, Problem } from '../problems.js';
import { schemaFor } from '../records/parse.js';
import { counted } from '../words.js';

/** The body of a push. Its records are read one by one, so that a bad one fails alone. */
export const pushSchema = z.object({
  deviceId: required(line(100), 'Name the device'),
  records: z.array(z.unknown(), 'Send a list of records'),
});

/** Gives what `work` returns, or `{ error }` if it refuses. */
export function orRefusal(work) {
  try {
    return work();
  } catch (error) {
    if (error instanceof Problem) return { error };
    throw error;
  }
}

/**
 * One record of a push: parsed as `incoming`, or refused with `error`.
 * @typedef {{ id: string | null, incoming?: object, error?: Problem }} PushEntry
 */

// Twice as quick. Compiling needs eval, so the app's own parsing goes without it.
const compiled = memoize((schema) => z.compile(schema));

function parseEntry(input) {
  const { incoming, error } = orRefusal(() => ({
    incoming: parseInput(compiled(schemaFor(input)), input),
  }));
  return { id: typeof input?.id === 'string' ? input.id : null, incoming, error };
}

/** @returns {PushEntry[]} */
export function readPush(records) {
  if (records.length > BOUNDS.pushRecords) {
    const message = `Send at most ${counted(BOUNDS.pushRecords, 'record')} at a time.`;
    throw new Problem('too_large', { message });
  }
  return records.map(parseEntry);
}

/** A stored record as clients see it, without the server's bookkeeping. */
export const toWire = ({
  baseUpdatedAt,
  deviceId,
  editedBy,
  receipts,
  stamp,
  live,
  ...record
}) => ({
  ...record,
  syncState: 'synced',
});

/**
 * What a pull carries of one inspection: tombstones, but not what they hide.
 * @param {object[]} children All the records under it, or those that have changed.
 */
export function pulledRecords(inspection, children) {
  const shown = inspection.deleted ? [] : children.filter(({ live, deleted }) => live || deleted);
  return [inspection, ...shown].map(toWire);
}

/**
 * One inspection as `GET /inspections/{id}` gives it.
 * @param {import('../inspections/content.js').InspectionContent} content
 */
export function openedInspection(content) {
  const { inspection, ...children } = content;
  return {
    inspection: { ...toWire(inspection), contentHash: sealOf(content) },
    records: Object.values(children).flat().map(toWire),
  };
}
