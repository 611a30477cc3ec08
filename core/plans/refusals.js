import { Problem } from '../problems.js';
import { freeLeft, limitReached } from './limits.js';

export const OFFLINE_MESSAGE = 'Offline mode requires the full plan';

/** Whether the trial or the full plan would have let it through. */
export const isPlanRefusal = ({ code }) => ['limit_reached', 'plan_required'].includes(code);

export const isOfflineRefusal = ({ details }) => details?.reason === 'offline';

/**
 * What a device can tell by itself: why the plan refuses an edit, or one more of `counter`.
 * @param {{ standing: import('./standing.js').Standing, isOnline: boolean, now: Date }} device
 * @param {string} [counter]
 * @param {number} [used] Needed for a counter that belongs to an inspection.
 * @returns {Problem | null}
 */
export function foreseeRefusal(
  { standing, isOnline, now },
  counter,
  used = standing.usage[counter],
) {
  if (standing.plan !== 'free') return null;
  if (!isOnline)
    return new Problem('plan_required', { message: OFFLINE_MESSAGE, reason: 'offline' });
  return counter && freeLeft(counter, used) === 0 ? limitReached(counter, now) : null;
}
