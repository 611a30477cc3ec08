import { changePasswordSchema } from '@toeboard/core/accounts/schemas.js';
import { NewPasswordField } from '../../components/auth/NewPasswordField.js';
import { FormFooter } from '../../components/form/FormFooter.js';
import { PasswordField } from '../../components/form/PasswordField.js';
import { Button } from '../../components/ui/Button.js';
import { Screen } from '../../components/ui/Screen.js';
import { Text } from '../../components/ui/Text.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { showToast } from '../../services/toast.js';
import { goBack } from '../../utils/goBack.js';

export function ChangePasswordScreen({ navigation }) {
  const { changePassword } = useProfile();
  const form = useZodForm(changePasswordSchema, { currentPassword: '', password: '' });
  const save = form.submit(async (values) => {
    await changePassword(values);
    showToast('Password changed');
    goBack(navigation);
  });

  return (
    <Screen
      title="Change password"
      footer={
        <FormFooter control={form.control}>
          <Button grow title="Save" loading={form.formState.isSubmitting} onPress={save} />
        </FormFooter>
      }
    >
      <Text color="muted">This signs you out on your other devices.</Text>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        {...form.leadsTo('password')}
      />
      <NewPasswordField control={form.control} label="New password" onSubmitEditing={save} />
    </Screen>
  );
}
