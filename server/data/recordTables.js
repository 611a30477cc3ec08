import { EDITED_FIELDS } from '@toeboard/core/records/content.js';
import { SERVER_FIELDS } from '@toeboard/core/sync/serverFields.js';

const COMMON_FIELDS = [
  'id',
  'updatedAt',
  'deleted',
  'live',
  'stamp',
  'deviceId',
  'editedBy',
  'receipts',
];

const tableOf = (type, name) => ({
  type,
  name,
  fields: [...COMMON_FIELDS, ...EDITED_FIELDS[type], ...SERVER_FIELDS[type]],
});

export const INSPECTIONS = tableOf('inspection', 'inspections');

/** The types kept as one row a record under an inspection, parents first. Answers are packed. */
export const CHILD_TABLES = [
  tableOf('observation', 'observations'),
  tableOf('photo', 'photos'),
  tableOf('signature', 'signatures'),
  tableOf('correctiveAction', 'corrective_actions'),
  tableOf('actionEvent', 'action_events'),
];

/** A query whose rows are stored records. */
export const selectRecords = (db, { type, name, fields }) =>
  db(name).select(db.raw('?::text as type', [type]), ...fields.map((field) => `${name}.${field}`));
