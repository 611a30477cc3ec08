import { contactAddressOf } from '@toeboard/core/inspections/contact.js';
import { FreeLeft } from '../plan/FreeLeft.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';
import { AddContactEmail } from './AddContactEmail.js';

export function CourtesyCopy({ inspection, sending }) {
  const contact = contactAddressOf(inspection);
  if (!contact && inspection.submittedAt) return null;
  return (
    <Card title="Courtesy copy">
      <Text variant="detail" color="muted">
        {`Goes to ${contact || 'the site contact'} only, and does not submit the inspection.`}
      </Text>
      <FreeLeft counter="courtesySubmissions" />
      {contact ? (
        <Button
          variant="secondary"
          title="Send courtesy copy"
          disabled={sending.isPending}
          loading={sending.isPending && sending.variables === 'courtesy'}
          onPress={() => sending.mutate('courtesy')}
        />
      ) : (
        <AddContactEmail inspection={inspection} />
      )}
    </Card>
  );
}
