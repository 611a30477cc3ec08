import { compact } from 'es-toolkit';
import { daysAfter, planAt, TRIAL_DAYS } from './plan.js';

export const GRACE_DAYS = 30;

const isBetween = (moment, from, until) =>
  new Date(moment) >= new Date(from) && new Date(moment) < new Date(until);

export const isInGrace = (endedAt, now) => isBetween(now, endedAt, daysAfter(endedAt, GRACE_DAYS));

const paidTimesOf = ({ trialEndsAt, fullSince, fullEndedAt }) =>
  compact([
    trialEndsAt && { plan: 'trial', from: daysAfter(trialEndsAt, -TRIAL_DAYS), until: trialEndsAt },
    fullEndedAt && { plan: 'full', from: fullSince, until: fullEndedAt },
  ]);

function lapsedPlanOf({ company, now }, madeAt) {
  if (!madeAt) return undefined;
  return paidTimesOf(company).find(
    ({ from, until }) => isInGrace(until, now) && isBetween(madeAt, from, until),
  )?.plan;
}

/** Work from a trial or a full plan that arrives soon after its end is not limited or counted. */
export const isLateWork = (arrival, madeAt) => Boolean(lapsedPlanOf(arrival, madeAt));

/**
 * The plan that a piece of work is judged by.
 * @param {import('./limits.js').Arrival} arrival
 * @param {string | null} madeAt
 */
export const planForWork = (arrival, madeAt) =>
  lapsedPlanOf(arrival, madeAt) ?? planAt(arrival.company, arrival.now);
