import { isEqual, mapValues, pick } from 'es-toolkit';
import { isFinished } from '../inspections/status.js';
import { RECORD_TYPES } from './types.js';

/** For each record type, the names of the fields that a person fills in. */
export const EDITED_FIELDS = mapValues(RECORD_TYPES, ({ schema }) => Object.keys(schema.shape));

// People only finish and reopen. The other statuses are worked out, and are nobody's edit.
const editedStatusOf = (inspection) => (isFinished(inspection) ? 'completed' : 'draft');

/** What a person put in a record, without its version or the server's own fields. */
export function editedFieldsOf(record) {
  const fields = pick(record, EDITED_FIELDS[record.type]);
  if (record.type === 'inspection') fields.status = editedStatusOf(record);
  return { ...fields, deleted: record.deleted };
}

/** Two tombstones are alike, whatever they hide. */
export function haveSameContent(one, other) {
  if (one.deleted || other.deleted) return one.deleted === other.deleted;
  return EDITED_FIELDS[one.type].every((field) =>
    one.type === 'inspection' && field === 'status'
      ? editedStatusOf(one) === editedStatusOf(other)
      : one[field] === other[field] || isEqual(one[field], other[field]),
  );
}
