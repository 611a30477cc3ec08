import { PLAN_LABELS, TRIAL_DAYS, TRIAL_WARNING_DAYS } from '@toeboard/core/plans/plan.js';
import { counted } from '@toeboard/core/words.js';
import { useDescribeMoment } from '../../hooks/useDescribeMoment.js';
import { Badge } from '../ui/Badge.js';
import { Card } from '../ui/Card.js';
import { ProgressBar } from '../ui/ProgressBar.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';

function summaryOf({ plan, trialEndsAt }, describe) {
  if (plan === 'full') return 'No limits, online and offline, for everyone in your company.';
  if (plan === 'trial') {
    return `Everything in the full plan until ${describe(trialEndsAt)}. Then the free plan returns, and nothing is deleted.`;
  }
  if (!trialEndsAt) {
    return `Works online, within the limits below. The ${TRIAL_DAYS}-day trial lifts them and asks for no payment.`;
  }
  return `Your trial ended ${describe(trialEndsAt)}. Your inspections are all still here, and your logo and cover letter are kept for later.`;
}

export function CurrentPlanCard({ standing }) {
  const describe = useDescribeMoment();
  const { plan, daysLeft } = standing;
  const isTrial = plan === 'trial';
  const tone = isTrial && daysLeft <= TRIAL_WARNING_DAYS ? 'warning' : 'primary';
  return (
    <Card>
      <Row spread wrap>
        <Text variant="heading">{PLAN_LABELS[plan]}</Text>
        <Badge tone={tone} label={isTrial ? `${counted(daysLeft, 'day')} left` : 'Current plan'} />
      </Row>
      {isTrial && (
        <ProgressBar label="Trial days left" value={daysLeft} max={TRIAL_DAYS} tone={tone} />
      )}
      <Text variant="detail" color="muted">
        {summaryOf(standing, describe)}
      </Text>
    </Card>
  );
}
