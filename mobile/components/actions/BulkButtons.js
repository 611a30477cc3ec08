import { useMutation } from '@tanstack/react-query';
import { counted } from '@toeboard/core/words.js';
import { uniq } from 'es-toolkit';
import { useActionEdits } from '../../hooks/useActionEdits.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { showToast } from '../../services/toast.js';
import { Button } from '../ui/Button.js';
import { Footer } from '../ui/Footer.js';
import { AssigneeSheet } from './AssigneeSheet.js';
import { DueDateSheet } from './DueDateSheet.js';

/** Reassigns the ticked actions, or moves their date, all or none. */
export function BulkButtons({ selection: { actions, end } }) {
  const edits = useActionEdits();
  const assignee = useDisclosure();
  const dueDate = useDisclosure();
  const { mutateAsync: change, isPending } = useMutation({
    mutationFn: (details) => edits.change(actions, details),
  });
  const disabled = actions.length === 0 || isPending;

  async function save(details) {
    const isSaved = await change(details);
    if (isSaved) {
      showToast(`${counted(actions.length, 'action')} updated`);
      end();
    }
    return isSaved;
  }

  return (
    <Footer>
      <Button
        grow
        variant="secondary"
        title="Move date"
        disabled={disabled}
        onPress={dueDate.open}
      />
      <Button
        grow
        title="Reassign"
        loading={isPending}
        disabled={disabled}
        onPress={assignee.open}
      />
      {assignee.visible && (
        <AssigneeSheet
          groupIds={uniq(actions.map((action) => action.groupId))}
          onSave={save}
          onClose={assignee.close}
        />
      )}
      {dueDate.visible && <DueDateSheet onSave={save} onClose={dueDate.close} />}
    </Footer>
  );
}
