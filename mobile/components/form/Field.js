import { Icon } from '../ui/Icon.js';
import { Row } from '../ui/Row.js';
import { Stack } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

/** A label above a control, and its error or else its hint below. */
export function Field({ label, hint, error, children }) {
  return (
    <Stack gap="xs">
      {Boolean(label) && <Text variant="label">{label}</Text>}
      {children}
      {Boolean(error) && (
        <Row top gap="xs" role="alert" aria-live="polite">
          <Icon name="alert-circle" size={18} color="danger" />
          <Text variant="detail" color="danger">
            {error}
          </Text>
        </Row>
      )}
      {Boolean(hint) && !error && (
        <Text variant="detail" color="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
