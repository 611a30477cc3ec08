import { codeSignInSchema } from '@toeboard/core/accounts/schemas.js';
import { CodeField } from '../../components/auth/CodeField.js';
import { CodeFlow } from '../../components/auth/CodeFlow.js';
import { FormError } from '../../components/form/FormError.js';
import { Button } from '../../components/ui/Button.js';
import { useSession } from '../../hooks/useSession.js';
import { useZodForm } from '../../hooks/useZodForm.js';

function CodeForm({ email }) {
  const { signIn } = useSession();
  const form = useZodForm(codeSignInSchema, { email, code: '' });
  const submit = form.submit(signIn);
  return (
    <>
      <CodeField control={form.control} onSubmitEditing={submit} />
      <FormError control={form.control} onRetry={submit} />
      <Button title="Sign in" loading={form.formState.isSubmitting} onPress={submit} />
    </>
  );
}

export function CodeSignInScreen() {
  return (
    <CodeFlow title="Sign in with a code" purpose="signin">
      {(email) => <CodeForm email={email} />}
    </CodeFlow>
  );
}
