import { monthOf } from '@toeboard/core/plans/months.js';
import { trialDaysLeft } from '@toeboard/core/plans/plan.js';
import { standingAt } from '@toeboard/core/plans/standing.js';
import { useAccount } from './useAccount.js';
import { useClock, useFromClock } from './useClock.js';
import { useCurrentPlan } from './useCurrentPlan.js';

/** The company's standing. It rolls over by itself at the end of a month or of the trial. */
export function usePlan() {
  const standing = standingAt(useAccount().plan, useClock().now());
  const plan = useCurrentPlan();
  const daysLeft = useFromClock((now) => plan === 'trial' && trialDaysLeft(standing, now));
  useFromClock(monthOf);
  return { ...standing, plan, daysLeft, hasTrialLeft: plan === 'free' && !standing.trialEndsAt };
}
