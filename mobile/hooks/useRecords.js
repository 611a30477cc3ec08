import { useMemo } from 'react';
import { showErrorToast } from '../services/toast.js';
import { useWorkspace } from './useWorkspace.js';

const withDeleted = (records, deleted) =>
  [records].flat().map(({ type, id }) => ({ type, id, deleted }));

/** Resolves to whether `work` was done. If it was not, the user has been told why. */
export async function orToast(work) {
  try {
    await work;
    return true;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
}

/**
 * How screens change records. Each function takes one record or several, saves all or none, and
 * resolves to whether it did. An edit is `{ type, id }` with the fields to change.
 */
export function useRecords() {
  const { records, inspections } = useWorkspace();

  return useMemo(() => {
    const save = (edits) => orToast(records.save([edits].flat()));
    return {
      save,
      remove: (removed) => save(withDeleted(removed, true)),
      restore: (removed) => save(withDeleted(removed, false)),
      archive: (id, isArchived) => orToast(inspections.setArchived(id, isArchived)),
    };
  }, [records, inspections]);
}
