import { userChangeSchema } from '@toeboard/core/accounts/schemas.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useChangeMember } from '../../hooks/useTeam.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { confirm } from '../../services/confirm.js';
import { showToast } from '../../services/toast.js';
import { FormSheet } from '../form/FormSheet.js';
import { Button } from '../ui/Button.js';
import { Text } from '../ui/Text.js';
import { AccessFields } from './AccessFields.js';

const STEP_DOWN = {
  title: 'Stop being an admin?',
  message: 'Only another admin can make you one again.',
  confirmTitle: 'Step down',
  destructive: true,
};

const deactivation = (name) => ({
  title: `Deactivate ${name}?`,
  message:
    'They are signed out everywhere, and work that they have not synced cannot be sent. Their inspections stay, and you can reactivate them later.',
  confirmTitle: 'Deactivate account',
  destructive: true,
});

export function MemberSheet({ member: { id, name, email, role, groupIds, active }, onClose }) {
  const isSelf = useAccount().user.id === id;
  const changeMember = useChangeMember();
  const form = useZodForm(userChangeSchema, { role, groupIds });

  async function change(changes, outcome) {
    await changeMember.mutateAsync({ id, ...changes });
    showToast(`${name} ${outcome}`);
    onClose();
  }

  const save = form.submit(async (access) => {
    const isSteppingDown = isSelf && access.role !== 'admin';
    if (!isSteppingDown || (await confirm(STEP_DOWN))) await change(access, 'updated');
  });
  const reactivate = form.submit((access) => change({ ...access, active: true }, 'reactivated'));
  const submitDeactivation = form.submit(() => change({ active: false }, 'deactivated'));
  async function deactivate() {
    if (await confirm(deactivation(name))) await submitDeactivation();
  }

  return (
    <FormSheet
      title={name}
      form={form}
      saveTitle={active ? 'Save' : 'Reactivate'}
      onSave={active ? save : reactivate}
      onClose={onClose}
      footer={
        active && !isSelf && <Button variant="danger" title="Deactivate" onPress={deactivate} />
      }
    >
      <Text color="muted">{email}</Text>
      <AccessFields control={form.control} />
    </FormSheet>
  );
}
