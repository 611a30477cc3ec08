import { foreseeRefusal } from '@toeboard/core/plans/refusals.js';
import { standingAt } from '@toeboard/core/plans/standing.js';

/** What the plan allows at this moment, by the server's last word and the corrected clock. */
export function createAllowance({ clock, connection }, account) {
  function situation() {
    const now = clock.now();
    const standing = standingAt(account.state.getState().plan, now);
    return { standing, now, isOnline: connection.online.getState() };
  }

  return {
    isFree: () => situation().standing.plan === 'free',
    refusalOf: (counter, used) => foreseeRefusal(situation(), counter, used),
  };
}
