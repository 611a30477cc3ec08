import { isEqual, pick } from 'es-toolkit';
import { isFinished } from '../inspections/status.js';
import { RECORD_TYPES } from './types.js';

/** What a person put in a record, without its version or the server's own fields. */
export function editedFieldsOf(record) {
  const fields = pick(record, Object.keys(RECORD_TYPES[record.type].schema.shape));
  // People only finish and reopen. The other statuses are worked out, and are nobody's edit.
  if (record.type === 'inspection') fields.status = isFinished(record) ? 'completed' : 'draft';
  return { ...fields, deleted: record.deleted };
}

export const haveSameContent = (one, other) => isEqual(editedFieldsOf(one), editedFieldsOf(other));
