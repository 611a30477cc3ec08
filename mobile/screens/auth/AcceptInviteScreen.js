import { acceptInvitationSchema } from '@toeboard/core/accounts/schemas.js';
import { useEffect } from 'react';
import { AuthScreen } from '../../components/auth/AuthScreen.js';
import { BackToSignIn } from '../../components/auth/BackToSignIn.js';
import { EmailField } from '../../components/auth/EmailField.js';
import { NewPasswordField } from '../../components/auth/NewPasswordField.js';
import { OwnNameField } from '../../components/auth/OwnNameField.js';
import { FormError } from '../../components/form/FormError.js';
import { TextField } from '../../components/form/TextField.js';
import { Button } from '../../components/ui/Button.js';
import { EmptyState } from '../../components/ui/EmptyState.js';
import { Screen } from '../../components/ui/Screen.js';
import { ROUTES } from '../../constants/routes.js';
import { useSession } from '../../hooks/useSession.js';
import { useSignOut } from '../../hooks/useSignOut.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { openTab } from '../../utils/openTab.js';

const TITLE = 'Join your team';

function SignOutFirst({ user }) {
  const signOut = useSignOut();
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon="mail-open-outline"
        title="This invitation is for another account"
        message={`You are signed in as ${user.email}. Sign out to accept it.`}
        action={{ title: 'Sign out', onPress: signOut }}
      />
    </Screen>
  );
}

export function AcceptInviteScreen({ route, navigation }) {
  const { email = '', code = '' } = route.params ?? {};
  const { user, acceptInvite } = useSession();
  const form = useZodForm(acceptInvitationSchema, { email, code, name: '', password: '' });
  const { control, formState } = form;
  const submit = form.submit(acceptInvite);

  const hasJoined = (formState.isSubmitSuccessful || user?.email === email) && Boolean(user);
  useEffect(() => {
    if (hasJoined) openTab(navigation, ROUTES.home);
  }, [hasJoined, navigation]);

  if (user && !hasJoined && !formState.isSubmitting) return <SignOutFirst user={user} />;
  return (
    <AuthScreen
      title={TITLE}
      intro="Add your name and choose a password to accept the invitation."
      aside={<BackToSignIn />}
    >
      <EmailField control={control} {...form.leadsTo('code')} />
      <TextField
        control={control}
        name="code"
        label="Invitation code"
        kind="code"
        {...form.leadsTo('name')}
      />
      <OwnNameField control={control} {...form.leadsTo('password')} />
      <NewPasswordField control={control} onSubmitEditing={submit} />
      <FormError control={control} onRetry={submit} />
      <Button title="Accept invitation" loading={formState.isSubmitting} onPress={submit} />
    </AuthScreen>
  );
}
