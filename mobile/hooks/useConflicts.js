import { editedFieldsOf } from '@toeboard/core/records/content.js';
import { RECORD_TYPES } from '@toeboard/core/records/types.js';
import { orToast, useRecords } from './useRecords.js';
import { useWorkspace } from './useWorkspace.js';

/** What can be done with a conflict copy. Both resolve to whether it was done. */
export function useConflicts() {
  const { conflicts } = useWorkspace();
  const { save } = useRecords();
  const dismiss = ({ id }) => orToast(conflicts.dismiss(id));

  async function restore(conflict) {
    const { copy, winner } = conflict;
    const { type, id } = copy;
    // It is put back as if it had won, so an action that was closed meanwhile stays closed.
    const restored = RECORD_TYPES[type].reconcile?.(copy, winner) ?? copy;
    return (await save({ type, id, ...editedFieldsOf(restored) })) && dismiss(conflict);
  }
  return { dismiss, restore };
}
