import { FreeLeft } from '../plan/FreeLeft.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';

export function CourtesyCopy({ inspection, sending }) {
  const contact = inspection.contactEmail || 'the site contact';
  return (
    <Card title="Courtesy copy">
      <Text variant="detail" color="muted">
        {`Goes to ${contact} only, and does not submit the inspection.`}
      </Text>
      <FreeLeft counter="courtesySubmissions" />
      <Button
        variant="secondary"
        title="Send courtesy copy"
        disabled={sending.isPending}
        loading={sending.isPending && sending.variables === 'courtesy'}
        onPress={() => sending.mutate('courtesy')}
      />
    </Card>
  );
}
