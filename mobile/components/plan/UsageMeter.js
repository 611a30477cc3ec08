import { useNavigation } from '@react-navigation/native';
import { PLAN_LABELS, TRIAL_WARNING_DAYS } from '@toeboard/core/plans/plan.js';
import { counted } from '@toeboard/core/words.js';
import { ROUTES } from '../../constants/routes.js';
import { usePlan } from '../../hooks/usePlan.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Row } from '../ui/Row.js';
import { ResetLine } from './ResetLine.js';
import { TrialWarning } from './TrialWarning.js';
import { UsageBar } from './UsageBar.js';

/** What is left of the free month, or of the trial. */
export function UsageMeter() {
  const navigation = useNavigation();
  const { plan, daysLeft, usage, resetsAt } = usePlan();
  const seePlans = { title: 'See plans', onPress: () => navigation.navigate(ROUTES.plan) };
  const link = <Button variant="link" {...seePlans} />;

  if (plan === 'trial') {
    if (daysLeft <= TRIAL_WARNING_DAYS) return <TrialWarning action={seePlans} />;
    return <Card title={`Trial · ${counted(daysLeft, 'day')} left`} action={link} />;
  }
  return (
    <Card title={PLAN_LABELS.free} action={link}>
      <Row top gap="lg">
        <UsageBar grow counter="inspections" usage={usage} />
        <UsageBar grow counter="submissions" usage={usage} />
      </Row>
      <ResetLine resetsAt={resetsAt} />
    </Card>
  );
}
