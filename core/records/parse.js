import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { id, instant, orEmpty } from '../fields.js';
import { invalidField, parseInput } from '../problems.js';
import { RECORD_TYPES } from './types.js';

const envelope = (type) => ({
  type: z.literal(type),
  id: id(),
  updatedAt: instant(),
  baseUpdatedAt: orEmpty(instant()),
  deleted: orEmpty(z.boolean(), false),
});

function tombstoneSchema(type, parent) {
  // An answer is found through its inspection. Any other record is found by its id alone.
  const parentId =
    type === 'itemResponse' ? id('Name the inspection that this answer is in') : id().optional();
  return z.object({ ...envelope(type), ...(parent && { [parent.key]: parentId }) });
}

const SCHEMAS = new Map(
  Object.entries(
    mapValues(RECORD_TYPES, ({ schema, parent }, type) => ({
      whole: schema.safeExtend(envelope(type)),
      tombstone: tombstoneSchema(type, parent),
    })),
  ),
);

export function schemaFor(input) {
  const schemas = SCHEMAS.get(input?.type);
  if (!schemas) throw invalidField('type', 'That is not a kind of record');
  return input.deleted === true ? schemas.tombstone : schemas.whole;
}

/**
 * Reads a record as a client sent it: text is cleaned, a field left out takes its empty default,
 * and the server's own fields are dropped. Of a deletion only the envelope and parent are kept.
 * @throws {import('../problems.js').Problem} `invalid`
 */
export const parseRecord = (input) => parseInput(schemaFor(input), input);
