import { FREE_LIMITS } from '@toeboard/core/plans/limits.js';
import { upperFirst } from 'es-toolkit';
import { ProgressBar } from '../ui/ProgressBar.js';
import { Row } from '../ui/Row.js';
import { Stack } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

export const labelOf = (counter) => upperFirst(FREE_LIMITS[counter].plural);

export function UsageBar({ counter, usage, grow }) {
  const { most } = FREE_LIMITS[counter];
  const used = usage[counter];
  // What was made on a trial earlier in the month can pass the limit.
  const figure = used > most ? `${used} used, ${most} free` : `${used} of ${most}`;
  return (
    <Stack gap="xs" grow={grow}>
      <Row spread wrap gap="xs">
        <Text variant="detail" color="muted">
          {labelOf(counter)}
        </Text>
        <Text variant="label">{figure}</Text>
      </Row>
      <ProgressBar
        label={`${labelOf(counter)}: ${figure}`}
        value={used}
        max={most}
        tone={used >= most ? 'danger' : 'primary'}
      />
    </Stack>
  );
}
