import { profileSchema, ROLES } from '@toeboard/core/accounts/schemas.js';
import { RemindersCard } from '../../components/actions/RemindersCard.js';
import { OwnNameField } from '../../components/auth/OwnNameField.js';
import { FormError } from '../../components/form/FormError.js';
import { Sheet } from '../../components/modal/Sheet.js';
import { Button } from '../../components/ui/Button.js';
import { Card } from '../../components/ui/Card.js';
import { MenuCard } from '../../components/ui/MenuCard.js';
import { Screen } from '../../components/ui/Screen.js';
import { ValueRow } from '../../components/ui/ValueRow.js';
import { ROUTES } from '../../constants/routes.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useOwnGroups } from '../../hooks/useOwnGroups.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useZodForm } from '../../hooks/useZodForm.js';

const SECURITY_MENU = [
  { route: ROUTES.changePassword, title: 'Change password', icon: 'key-outline' },
];

function NameSheet({ name, onClose }) {
  const profile = useProfile();
  const form = useZodForm(profileSchema, { name });
  const save = form.submit(async (values) => {
    await profile.update(values);
    onClose();
  });
  return (
    <Sheet
      visible
      title="Edit profile"
      onClose={onClose}
      footer={<Button title="Save" loading={form.formState.isSubmitting} onPress={save} />}
    >
      <OwnNameField control={form.control} onSubmitEditing={save} />
      <FormError control={form.control} />
    </Sheet>
  );
}

export function ProfileScreen() {
  const { user, company } = useAccount();
  const groupNames = useOwnGroups()
    .map(({ name }) => name)
    .join(', ');
  const editor = useDisclosure();

  return (
    <Screen title="Profile">
      <Card title="You" action={<Button variant="link" title="Edit" onPress={editor.open} />}>
        <ValueRow label="Name" value={user.name} />
        <ValueRow label="Email" value={user.email} />
        <ValueRow label="Role" value={ROLES[user.role]} />
        <ValueRow
          label="Groups"
          value={user.role === 'admin' ? 'All groups' : groupNames || 'None yet'}
        />
      </Card>
      <Card title="Company">
        <ValueRow label="Name" value={company.name} />
        <ValueRow label="Time zone" value={company.timeZone.replaceAll('_', ' ')} />
      </Card>
      <RemindersCard />
      <MenuCard rows={SECURITY_MENU} />
      {editor.visible && <NameSheet name={user.name} onClose={editor.close} />}
    </Screen>
  );
}
