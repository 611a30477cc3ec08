import { useRoute } from '@react-navigation/native';
import { codeRequestSchema } from '@toeboard/core/accounts/schemas.js';
import { useState } from 'react';
import { useCodeRequest } from '../../hooks/useProfile.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { showErrorToast, showToast } from '../../services/toast.js';
import { FormError } from '../form/FormError.js';
import { Button } from '../ui/Button.js';
import { Row } from '../ui/Row.js';
import { AuthScreen } from './AuthScreen.js';
import { BackToSignIn } from './BackToSignIn.js';
import { EmailField } from './EmailField.js';

const RESEND_FEEDBACK = { onSuccess: () => showToast('New code sent'), onError: showErrorToast };

/** Asks for an address and mails it a code. `children(email)` then draws the form that takes it. */
export function CodeFlow({ title, purpose, children }) {
  const { params } = useRoute();
  const request = useCodeRequest();
  const [sentTo, setSentTo] = useState(null);
  const form = useZodForm(codeRequestSchema, { email: params?.email ?? '', purpose });

  const send = form.submit(async (values) => {
    await request.mutateAsync(values);
    setSentTo(values.email);
  });

  if (!sentTo) {
    return (
      <AuthScreen title={title} intro="We'll email you a six-digit code." aside={<BackToSignIn />}>
        <EmailField control={form.control} onSubmitEditing={send} />
        <FormError control={form.control} onRetry={send} />
        <Button title="Send code" loading={form.formState.isSubmitting} onPress={send} />
      </AuthScreen>
    );
  }

  return (
    <AuthScreen
      title={title}
      intro={`If ${sentTo} has an account, a code is on its way. It works for 15 minutes.`}
      aside={<BackToSignIn />}
    >
      {children(sentTo)}
      <Row spread wrap>
        <Button
          variant="link"
          title="Send a new code"
          loading={request.isPending}
          onPress={() => request.mutate({ email: sentTo, purpose }, RESEND_FEEDBACK)}
        />
        <Button variant="link" title="Change email" onPress={() => setSentTo(null)} />
      </Row>
    </AuthScreen>
  );
}
