import { GROUP_KINDS, groupSchema } from '@toeboard/core/accounts/schemas.js';
import { useSaveGroup } from '../../hooks/useCompany.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { showToast } from '../../services/toast.js';
import { optionsOf } from '../../utils/optionsOf.js';
import { FormSheet } from '../form/FormSheet.js';
import { RadioField } from '../form/RadioField.js';
import { TextField } from '../form/TextField.js';

/** Edits a group, or creates it if it has no `id`. */
export function GroupSheet({ group: { id, name, kind }, onClose }) {
  const saveGroup = useSaveGroup();
  const form = useZodForm(groupSchema, { name, kind });
  const save = form.submit(async (values) => {
    await saveGroup.mutateAsync({ id, ...values });
    showToast('Group saved');
    onClose();
  });

  return (
    <FormSheet title={id ? 'Edit group' : 'New group'} form={form} onSave={save} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label="Name"
        kind="name"
        onSubmitEditing={save}
      />
      <RadioField
        control={form.control}
        name="kind"
        label="Kind"
        hint="A user group is a team. A company group is a division or a client. Both give access in the same way."
        options={optionsOf(GROUP_KINDS)}
      />
    </FormSheet>
  );
}
