import { deriveUuidV5 } from '../uuid/v5.js';
import { toWire } from './wire.js';

/**
 * The loser of a conflict, kept for its author. Its id follows from the pushed edit that caused
 * the conflict, so the same push never makes a second copy.
 * @param {import('./InspectionChange.js').InspectionChange} change
 */
export function conflictCopyOf(change, incoming, { record: winner, loser }) {
  const { deviceId, now } = change.author;
  const cause = `conflict ${deviceId} ${incoming.baseUpdatedAt} ${incoming.updatedAt}`;
  return {
    id: deriveUuidV5(cause, loser.id),
    inspectionId: change.id,
    recordId: loser.id,
    userId: loser.editedBy,
    winnerId: winner.editedBy,
    copy: { ...toWire(loser), syncState: 'conflict' },
    createdAt: now,
  };
}
