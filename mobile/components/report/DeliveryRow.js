import { DELIVERY_STATES } from '@toeboard/core/submissions/deliveries.js';
import { redeliverySchema } from '@toeboard/core/submissions/schemas.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { orToast } from '../../hooks/useRecords.js';
import { useRedelivery } from '../../hooks/useSubmissions.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { layout } from '../../styles/layout.js';
import { FormError } from '../form/FormError.js';
import { TextField } from '../form/TextField.js';
import { Sheet } from '../modal/Sheet.js';
import { Badge } from '../ui/Badge.js';
import { Button } from '../ui/Button.js';
import { Row } from '../ui/Row.js';
import { Stack } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

function Redelivery({ delivery }) {
  const sheet = useDisclosure();
  const { mutateAsync: redeliver, isPending } = useRedelivery(delivery);
  const form = useZodForm(redeliverySchema, { email: delivery.email });
  const correct = form.submit(redeliver);
  return (
    <Row wrap gap="xl">
      <Button
        variant="link"
        icon="refresh"
        title="Retry"
        disabled={isPending}
        onPress={() => orToast(redeliver({}))}
      />
      <Button variant="link" icon="create-outline" title="Correct address" onPress={sheet.open} />
      <Sheet
        visible={sheet.visible}
        title="Correct the address"
        onClose={sheet.close}
        footer={<Button title="Send" loading={isPending} onPress={correct} />}
      >
        <TextField
          control={form.control}
          name="email"
          label="Email"
          kind="email"
          hint="The same file goes to this address. It does not count as another submission."
          onSubmitEditing={correct}
        />
        <FormError control={form.control} onRetry={correct} />
      </Sheet>
    </Row>
  );
}

/** One recipient of a submission, and how their mail stands. */
export function DeliveryRow({ delivery }) {
  const { email, state, reason } = delivery;
  const hasFailed = state === 'failed';
  return (
    <Stack gap="xs" role="group" aria-label={email}>
      <Row>
        <Text style={layout.fill}>{email}</Text>
        <Badge {...DELIVERY_STATES[state]} />
      </Row>
      {reason !== '' && (
        <Text variant="detail" color={hasFailed ? 'danger' : 'muted'}>
          {hasFailed ? reason : `Still trying. ${reason}`}
        </Text>
      )}
      {hasFailed && <Redelivery delivery={delivery} />}
    </Stack>
  );
}
