import { contactEmailSchema } from '@toeboard/core/submissions/schemas.js';
import { useDetailForm } from '../../hooks/useDetailForm.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useRecords } from '../../hooks/useRecords.js';
import { FormSheet } from '../form/FormSheet.js';
import { TextField } from '../form/TextField.js';
import { Button } from '../ui/Button.js';

function EmailSheet(sheet) {
  const form = useDetailForm(contactEmailSchema, { contactEmail: '' }, sheet);
  return (
    <FormSheet title="Site contact" form={form} onSave={form.save} onClose={sheet.onClose}>
      <TextField
        autoFocus
        control={form.control}
        name="contactEmail"
        label="Email"
        kind="email"
        autoComplete="off"
        hint="Adding it needs no new signatures."
        onSubmitEditing={form.save}
      />
    </FormSheet>
  );
}

/** The contact's details are outside the seal, so a signed inspection can still be given one. */
export function AddContactEmail({ inspection: { type, id } }) {
  const sheet = useDisclosure();
  const { save } = useRecords();
  return (
    <>
      <Button variant="secondary" title="Add the contact's email" onPress={sheet.open} />
      {sheet.visible && (
        <EmailSheet onSave={(fields) => save({ type, id, ...fields })} onClose={sheet.close} />
      )}
    </>
  );
}
