import { isOfflineRefusal, isPlanRefusal } from '@toeboard/core/plans/refusals.js';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { paywall, showPaywall } from '../services/paywall.js';
import { stopAll } from '../utils/stopAll.js';
import { useAccount } from './useAccount.js';
import { useOnline } from './useOnline.js';
import { usePlan } from './usePlan.js';
import { useWorkspace } from './useWorkspace.js';

function useIsLifted(refusal) {
  const { plan } = usePlan();
  const serversMonth = useAccount().plan.month;
  const isOnline = useOnline();
  if (!refusal) return false;
  if (plan !== 'free') return true;
  return isOfflineRefusal(refusal) ? isOnline : serversMonth > refusal.details.month;
}

/** Asks the server when the clock says that the month or the trial has ended. */
function useRollover() {
  const { sync } = useWorkspace();
  const current = usePlan();
  const fetched = useAccount().plan;
  const isOutdated = current.month !== fetched.month || current.plan !== fetched.plan;
  useEffect(() => {
    if (isOutdated) sync.now();
  }, [isOutdated, sync]);
}

/** The `{ refusal, close }` to show, or null. It closes by itself once the refusal has no cause. */
export function usePaywall() {
  const { events, sync } = useWorkspace();
  const shown = useStore(paywall);
  const isLifted = useIsLifted(shown?.refusal);
  useRollover();

  useEffect(
    () =>
      stopAll([
        events.on('refusal', (error) => isPlanRefusal(error) && showPaywall(error)),
        () => paywall.getState()?.close(false),
      ]),
    [events],
  );

  useEffect(() => {
    if (isLifted) shown.close(true);
    // The plan or the connection may have changed since the device last asked.
    else if (shown) sync.now();
  }, [isLifted, shown, sync]);

  return isLifted ? null : shown;
}
