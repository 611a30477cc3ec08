import { SERVER_FIELDS } from '@toeboard/core/sync/serverFields.js';
import { pick } from 'es-toolkit';

// Every move of a row between synced, local and failed. See `Row` in database/records.js.

const inState = (record, syncState, syncError = null) => ({ ...record, syncState, syncError });

const isUnsent = (row) => row.record.syncState !== 'synced';

/** What the server is last known to hold: null if it never had the record. */
export const serverRecordOf = (row) => (isUnsent(row) ? row.serverRecord : row.record);

/** @param {object} [refusal] Why its deletion was refused, shown until the user dismisses it. */
export const syncedRow = ({ inspectionId }, record, refusal) => ({
  inspectionId,
  record: inState(record, 'synced', refusal),
});

export const failedRow = (row, error) => ({ ...row, record: inState(row.record, 'failed', error) });

export const waitingRow = (row) => ({ ...row, record: inState(row.record, 'local') });

/** The first edit of a synced record remembers the version that it started from. */
export const editedRow = (row, record) =>
  isUnsent(row)
    ? { ...row, record }
    : { ...row, record, baseUpdatedAt: row.record.updatedAt, serverRecord: row.record };

/** A pull never overwrites an unsent edit. It only brings the fields that are the server's own. */
export function pulledRow(row, serverRecord) {
  if (!isUnsent(row)) return syncedRow(row, serverRecord, row.record.syncError);
  const serverFields = pick(serverRecord, SERVER_FIELDS[serverRecord.type]);
  return { ...row, serverRecord, record: { ...row.record, ...serverFields } };
}
