import { TRIAL_DAYS } from '@toeboard/core/plans/plan.js';
import { useBilling } from '../../hooks/useBilling.js';
import { usePlan } from '../../hooks/usePlan.js';
import { Button } from '../ui/Button.js';
import { Notice } from '../ui/Notice.js';
import { Row } from '../ui/Row.js';

/** An admin's ways up, the best first. `children` is one more button to stand with them. */
export function UpgradeButtons({ children }) {
  const { hasTrialLeft } = usePlan();
  const trial = useBilling('startTrial');
  const purchase = useBilling('purchase');
  const error = trial.error ?? purchase.error;
  const calling = ({ isPending, mutate }) => ({ loading: isPending, onPress: () => mutate() });
  const upgrade = { title: 'Upgrade', ...calling(purchase) };
  const best = hasTrialLeft
    ? { title: `Start ${TRIAL_DAYS}-day trial`, ...calling(trial) }
    : upgrade;
  const secondaryButton = hasTrialLeft && <Button grow variant="secondary" {...upgrade} />;

  return (
    <>
      {error && <Notice tone="danger" title={error.message} />}
      {children ? (
        <>
          <Button {...best} />
          <Row gap="md">
            {children}
            {secondaryButton}
          </Row>
        </>
      ) : (
        <Row gap="md">
          {secondaryButton}
          <Button grow {...best} />
        </Row>
      )}
    </>
  );
}
