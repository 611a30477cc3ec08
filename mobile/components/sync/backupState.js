import { counted } from '@toeboard/core/words.js';

/**
 * The one thing to say of the backup as a whole, most urgent first.
 * @param {ReturnType<import('../../hooks/useSync.js').useSync>} sync
 * @returns {{ icon: string, tone: string, title: string }}
 */
export function getBackupState(sync, isOnline) {
  const { failedCount, conflictCount, waitingCount, lastSyncedAt, hasChecklists, error } = sync;
  const state = (icon, tone, title) => ({ icon: `${icon}-outline`, tone, title });

  if (failedCount > 0) {
    return state('alert-circle', 'danger', `${counted(failedCount, 'change')} not backed up`);
  }
  if (conflictCount > 0) {
    return state('git-compare', 'warning', `${counted(conflictCount, 'conflict')} to review`);
  }
  if (!isOnline) return state('cloud-offline', 'warning', 'Waiting for a connection');
  if (error) return state('time', 'warning', 'Backup delayed');
  if (waitingCount > 0) {
    return state('cloud-upload', 'primary', `Backing up ${counted(waitingCount, 'change')}`);
  }
  // No inspection opens offline until its checklist has been downloaded.
  if (!lastSyncedAt || !hasChecklists)
    return state('cloud-download', 'primary', 'Getting your work');
  return state('cloud-done', 'success', 'Everything is backed up');
}
