import { editedFieldsOf } from '@toeboard/core/records/content.js';
import { orToast, useRecords } from './useRecords.js';
import { useWorkspace } from './useWorkspace.js';

/** What can be done with a conflict copy. Both resolve to whether it was done. */
export function useConflicts() {
  const { conflicts } = useWorkspace();
  const { save } = useRecords();
  const dismiss = ({ id }) => orToast(conflicts.dismiss(id));

  async function restore(conflict) {
    const { type, id } = conflict.copy;
    return (await save({ type, id, ...editedFieldsOf(conflict.copy) })) && dismiss(conflict);
  }
  return { dismiss, restore };
}
