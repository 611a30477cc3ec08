import { invitationSchema } from '@toeboard/core/accounts/schemas.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useInvite } from '../../hooks/useTeam.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { showToast } from '../../services/toast.js';
import { FormSheet } from '../form/FormSheet.js';
import { TextField } from '../form/TextField.js';
import { AccessFields } from './AccessFields.js';

export function InviteSheet({ onClose }) {
  const { groups } = useAccount();
  const invite = useInvite();
  const groupIds = groups.length === 1 ? [groups[0].id] : [];
  const form = useZodForm(invitationSchema, { email: '', role: 'inspector', groupIds });
  const send = form.submit(async (values) => {
    await invite.mutateAsync(values);
    showToast(`Invitation sent to ${values.email}`);
    onClose();
  });

  return (
    <FormSheet
      title="Invite someone"
      saveTitle="Send invitation"
      form={form}
      onSave={send}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="email"
        label="Email"
        kind="email"
        autoComplete="off"
      />
      <AccessFields control={form.control} />
    </FormSheet>
  );
}
