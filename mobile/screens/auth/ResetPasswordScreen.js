import { resetPasswordSchema } from '@toeboard/core/accounts/schemas.js';
import { CodeField } from '../../components/auth/CodeField.js';
import { CodeFlow } from '../../components/auth/CodeFlow.js';
import { NewPasswordField } from '../../components/auth/NewPasswordField.js';
import { FormError } from '../../components/form/FormError.js';
import { Button } from '../../components/ui/Button.js';
import { useSession } from '../../hooks/useSession.js';
import { useZodForm } from '../../hooks/useZodForm.js';

function NewPasswordForm({ email }) {
  const { resetPassword } = useSession();
  const form = useZodForm(resetPasswordSchema, { email, code: '', password: '' });
  const submit = form.submit(resetPassword);
  return (
    <>
      <CodeField control={form.control} {...form.leadsTo('password')} />
      <NewPasswordField control={form.control} label="New password" onSubmitEditing={submit} />
      <FormError control={form.control} onRetry={submit} />
      <Button title="Save and sign in" loading={form.formState.isSubmitting} onPress={submit} />
    </>
  );
}

export function ResetPasswordScreen() {
  return (
    <CodeFlow title="Reset your password" purpose="reset">
      {(email) => <NewPasswordForm email={email} />}
    </CodeFlow>
  );
}
