import { useStore } from 'zustand';
import { readValue } from '../database/values.js';
import { countWork, describeWork, STATUS_TOPICS } from '../sync/status.js';
import { useLocalQuery } from './useLocalQuery.js';
import { useOnline } from './useOnline.js';
import { orToast } from './useRecords.js';
import { useWorkspace } from './useWorkspace.js';

const NO_WORK = { waitingCount: 0, failedCount: 0, conflictCount: 0 };

/** How the backup stands as a whole. */
export function useSync() {
  const { sync } = useWorkspace();
  const isSyncing = useStore(sync.state, ({ passCount }) => passCount > 0);
  const error = useStore(sync.state, (state) => state.error);
  const { data: counts = NO_WORK } = useLocalQuery({
    key: ['workCounts'],
    watch: STATUS_TOPICS,
    read: countWork,
  });
  const { data: lastSyncedAt = null } = useLocalQuery({
    key: ['lastSyncedAt'],
    watch: ['lastSyncedAt'],
    read: (sql) => readValue(sql, 'lastSyncedAt'),
  });
  const { data: hasChecklists = false } = useLocalQuery({
    key: ['hasChecklists'],
    watch: ['checklists'],
    read: async (sql) => Boolean(await readValue(sql, 'checklists')),
  });
  return { ...counts, isSyncing, error, lastSyncedAt, hasChecklists, syncNow: sync.now };
}

/** Whether waiting work is stuck for now, and not just about to go. */
export function useIsBackupHeldUp() {
  const hasFailed = useStore(useWorkspace().sync.state, ({ error }) => error !== null);
  return !useOnline() || hasFailed;
}

/** What can be done with refused records. */
export function useRefusals() {
  const { records } = useWorkspace();
  return {
    retry: (id) => orToast(records.retry(id)),
    discard: (ids) => orToast(records.discard(ids)),
  };
}

/** A query for each thing that is waiting, has failed or is in conflict. */
export const useUnsettledWork = () =>
  useLocalQuery({ key: ['unsettledWork'], watch: STATUS_TOPICS, read: describeWork });
