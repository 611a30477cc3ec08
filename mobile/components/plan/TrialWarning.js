import { counted } from '@toeboard/core/words.js';
import { useDescribeMoment } from '../../hooks/useDescribeMoment.js';
import { usePlan } from '../../hooks/usePlan.js';
import { Notice } from '../ui/Notice.js';

export function TrialWarning({ action }) {
  const { daysLeft, trialEndsAt } = usePlan();
  const describe = useDescribeMoment('on ');
  return (
    <Notice
      icon="time-outline"
      title={`${counted(daysLeft, 'day')} left in your trial`}
      message={`It ends ${describe(trialEndsAt)}. After that the free limits apply, and editing needs a connection. Nothing is deleted.`}
      action={action}
    />
  );
}
