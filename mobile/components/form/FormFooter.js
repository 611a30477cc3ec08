import { Row } from '../ui/Row.js';
import { Stack } from '../ui/Stack.js';
import { FormError } from './FormError.js';

/** A form screen's buttons, with the submit error above them so that it cannot scroll out of view. */
export function FormFooter({ control, children }) {
  return (
    <Stack grow>
      <FormError control={control} />
      <Row gap="md">{children}</Row>
    </Stack>
  );
}
