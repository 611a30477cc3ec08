import { trialFor } from '@toeboard/core/plans/plan.js';
import { standingOf } from '@toeboard/core/plans/standing.js';

/** @param {import('./store.js').RecordStore} store */
export function planRoutes({ company, months, now }) {
  const standingWith = (changes) => standingOf(Object.assign(company, changes), months, now());
  return {
    'GET /plan': () => standingWith(),
    'POST /plan/trial': () => standingWith(trialFor(company, now())),
    'POST /plan/upgrade-request': () => standingWith({ upgradeRequestedAt: now().toISOString() }),
  };
}
