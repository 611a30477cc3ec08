import { planAt } from '@toeboard/core/plans/plan.js';
import { useAccount } from './useAccount.js';
import { useFromClock } from './useClock.js';

/** @returns {'free' | 'trial' | 'full'} */
export function useCurrentPlan() {
  const { plan } = useAccount();
  return useFromClock((now) => planAt(plan, now));
}
