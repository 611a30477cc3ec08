import { useDescribeMoment } from '../../hooks/useDescribeMoment.js';
import { Text } from '../ui/Text.js';

export function ResetLine({ resetsAt }) {
  const describe = useDescribeMoment();
  return (
    <Text variant="detail" color="muted">
      {`Resets ${describe(resetsAt)} your time`}
    </Text>
  );
}
