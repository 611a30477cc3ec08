import { FREE_LIMITS } from '@toeboard/core/plans/limits.js';
import { formatMonth } from '@toeboard/core/plans/months.js';
import { isOfflineRefusal } from '@toeboard/core/plans/refusals.js';
import { useDescribeMoment } from '../../hooks/useDescribeMoment.js';
import { Text } from '../ui/Text.js';

const WAY_ON = {
  observations: 'Delete one to make room, or finish with those you have.',
  photos: 'Remove one to make room for another.',
  previews: 'You can still submit the report.',
};
const OFFLINE =
  'The free plan needs a connection to make changes. You can still read everything on this device, and carry on as soon as you are back online.';

/** Which limit it is, and when it comes back, or that it does not. */
export function PaywallReason({ refusal }) {
  const describe = useDescribeMoment('on ');
  const { counter, month, resetsAt } = refusal.details;
  if (!counter) return <Text>{isOfflineRefusal(refusal) ? OFFLINE : refusal.message}</Text>;

  const { most, plural, per } = FREE_LIMITS[counter];
  const all = `${most === 2 ? 'both' : `all ${most}`} free ${plural}`;
  if (per === 'inspection') {
    return (
      <Text>{`This inspection has used ${all}, and that limit does not reset. ${WAY_ON[counter]}`}</Text>
    );
  }
  return (
    <Text>
      {`Your company has used ${all} for ${formatMonth(month)}. You get ${most} more `}
      <Text variant="strong">{describe(resetsAt)}</Text> your time.
    </Text>
  );
}
