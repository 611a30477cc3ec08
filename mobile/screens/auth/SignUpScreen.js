import { signUpSchema } from '@toeboard/core/accounts/schemas.js';
import { AuthScreen } from '../../components/auth/AuthScreen.js';
import { BackToSignIn } from '../../components/auth/BackToSignIn.js';
import { EmailField } from '../../components/auth/EmailField.js';
import { NewPasswordField } from '../../components/auth/NewPasswordField.js';
import { OwnNameField } from '../../components/auth/OwnNameField.js';
import { FormError } from '../../components/form/FormError.js';
import { TextField } from '../../components/form/TextField.js';
import { Button } from '../../components/ui/Button.js';
import { useSession } from '../../hooks/useSession.js';
import { useZodForm } from '../../hooks/useZodForm.js';

export function SignUpScreen({ route }) {
  const { signUp } = useSession();
  const form = useZodForm(signUpSchema, {
    companyName: '',
    name: '',
    email: route.params?.email ?? '',
    password: '',
  });
  const { control } = form;
  const submit = form.submit((values) =>
    signUp({ ...values, timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone }),
  );

  return (
    <AuthScreen
      title="Sign up"
      intro="Set up your company on the free plan, with you as its admin. To join a team, open the link in your invitation."
      aside={<BackToSignIn />}
    >
      <TextField
        control={control}
        name="companyName"
        label="Company name"
        kind="name"
        autoComplete="organization"
        {...form.leadsTo('name')}
      />
      <OwnNameField control={control} {...form.leadsTo('email')} />
      <EmailField control={control} {...form.leadsTo('password')} />
      <NewPasswordField control={control} onSubmitEditing={submit} />
      <FormError control={control} onRetry={submit} />
      <Button title="Create account" loading={form.formState.isSubmitting} onPress={submit} />
    </AuthScreen>
  );
}
