import { FREE_LIMITS, freeLeft } from '@toeboard/core/plans/limits.js';
import { formatMonth } from '@toeboard/core/plans/months.js';
import { useDescribeMoment } from '../../hooks/useDescribeMoment.js';
import { usePlan } from '../../hooks/usePlan.js';
import { Notice } from '../ui/Notice.js';
import { Text } from '../ui/Text.js';

/** `3 of 5 free photos left` */
export function describeLeft(counter, used) {
  const { most, plural } = FREE_LIMITS[counter];
  const left = freeLeft(counter, used);
  return `${left > 0 ? `${left} of ${most}` : 'No'} free ${plural} left`;
}

/**
 * On the free plan, what is left of a counter. The month's last one is announced before it is spent.
 * @param {{ counter: string, used?: number }} props `used` is for a counter of an inspection.
 */
export function FreeLeft({ counter, used }) {
  const { plan, month, resetsAt, usage } = usePlan();
  const describe = useDescribeMoment('on ');
  if (plan !== 'free') return null;

  const { most, noun, per } = FREE_LIMITS[counter];
  const count = used ?? usage[counter];
  const left = freeLeft(counter, count);
  const scope = per === 'month' ? formatMonth(month) : 'this inspection';
  const summary = `${describeLeft(counter, count)} for ${scope}`;

  if (per === 'month' && left <= 1) {
    return (
      <Notice
        title={left === 1 ? `This is your last free ${noun} for ${scope}` : summary}
        message={`Your company gets ${most} more ${describe(resetsAt)} your time.`}
      />
    );
  }
  return (
    <Text variant="detail" color={left > 1 ? 'muted' : 'warning'}>
      {summary}
    </Text>
  );
}
