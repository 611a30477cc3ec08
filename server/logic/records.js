import { InspectionChange } from '@toeboard/core/sync/InspectionChange.js';
import { findChecklist } from '../data/checklists.js';
import { saveChanges } from '../data/recordWrites.js';
import { findRecords } from '../data/records.js';
import { followUpActions } from './actionNotices.js';
import { fillRemoteKeys } from './remoteKeys.js';
import { countChanges } from './usage.js';

/** Who makes a change, and when, as an InspectionChange wants it. */
export const authorOf = ({ stamp, now }, user = null, deviceId = null) => ({
  user,
  deviceId,
  stamp,
  now: now.toISOString(),
});

/**
 * The one path by which records are stored. A step before the save may amend the changes; a step
 * after it sees them in the tables. A step that throws undoes the whole write.
 * @param {import('./companyWrite.js').CompanyWrite} write
 * @param {InspectionChange[]} changes
 */
export async function commitChanges(services, write, changes) {
  if (changes.length === 0) return;
  await countChanges(write, changes);
  await fillRemoteKeys(write, changes);
  await followUpActions(services, write, changes);

  await saveChanges(write.trx, changes);
}

/**
 * Writes to a stored inspection on the server's own authority. The caller has checked access.
 * @param {{ inspectionId: string, user?: object, records: object[] }} input Each record is a
 *   patch: its `type`, its `id` and the fields to set, which may be the server's own.
 * @returns {Promise<InspectionChange>}
 */
export async function writeRecords(services, write, { inspectionId, user, records }) {
  const stored = (await findRecords(write.trx, [inspectionId])).get(inspectionId);
  const { items } = await findChecklist(write.trx, stored[0].checklistId);
  const change = new InspectionChange(inspectionId, stored, items, authorOf(write, user));
  for (const patch of records) change.amend(patch);
  await commitChanges(services, write, [change]);
  return change;
}
