import { passwordSignInSchema } from '@toeboard/core/accounts/schemas.js';
import { counted } from '@toeboard/core/words.js';
import { AuthScreen } from '../../components/auth/AuthScreen.js';
import { EmailField } from '../../components/auth/EmailField.js';
import { FormError } from '../../components/form/FormError.js';
import { PasswordField } from '../../components/form/PasswordField.js';
import { Button } from '../../components/ui/Button.js';
import { Notice } from '../../components/ui/Notice.js';
import { Row } from '../../components/ui/Row.js';
import { Stack } from '../../components/ui/Stack.js';
import { Text } from '../../components/ui/Text.js';
import { ROUTES } from '../../constants/routes.js';
import { useSession } from '../../hooks/useSession.js';
import { useZodForm } from '../../hooks/useZodForm.js';

const adviceOn = ({ unsentCount }) =>
  unsentCount > 0
    ? `Sign in again to back up ${counted(unsentCount, 'change')} saved on this device.`
    : 'Sign in again to carry on.';

export function SignInScreen({ navigation }) {
  const { signIn, expired } = useSession();
  const form = useZodForm(passwordSignInSchema, { email: expired?.email ?? '', password: '' });
  const { control } = form;
  const submit = form.submit(signIn);

  const openWithEmail = (route) => () =>
    navigation.navigate(route, { email: form.getValues('email') || undefined });

  return (
    <AuthScreen
      title="Sign in"
      aside={
        <>
          <Text variant="detail" color="muted">
            New to Toeboard?
          </Text>
          <Button variant="link" title="Sign up" onPress={openWithEmail(ROUTES.signUp)} />
        </>
      }
    >
      {expired && <Notice title="You were signed out" message={adviceOn(expired)} />}
      <EmailField control={control} {...form.leadsTo('password')} />
      <PasswordField control={control} name="password" label="Password" onSubmitEditing={submit} />
      <FormError control={control} onRetry={submit} />
      <Stack gap="sm">
        <Button title="Sign in" loading={form.formState.isSubmitting} onPress={submit} />
        <Row spread wrap gap="none">
          <Button
            variant="link"
            title="Email me a code"
            onPress={openWithEmail(ROUTES.codeSignIn)}
          />
          <Button
            variant="link"
            title="Forgot password?"
            onPress={openWithEmail(ROUTES.resetPassword)}
          />
        </Row>
      </Stack>
    </AuthScreen>
  );
}
