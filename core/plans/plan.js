import { addHours } from 'date-fns/addHours';
import { millisecondsInDay } from 'date-fns/constants';
import { Problem } from '../problems.js';

export const PLAN_LABELS = { free: 'Free plan', trial: 'Trial', full: 'Full plan' };
export const TRIAL_DAYS = 14;
export const TRIAL_WARNING_DAYS = 3;

/** Plans run in days of 24 hours, whatever the clocks of any time zone do. */
export const daysAfter = (moment, days) => addHours(moment, days * 24);

/**
 * The plan that a company is on at `now`. A trial ends by the clock; nothing flips it.
 * @param {{ plan: string, trialEndsAt: string | null }} company As stored.
 * @param {Date} now
 * @returns {'free' | 'trial' | 'full'}
 */
export const planAt = ({ plan, trialEndsAt }, now) =>
  plan === 'trial' && now >= new Date(trialEndsAt) ? 'free' : plan;

/** A started day counts as one. A device's clock may lag a little, but never makes it 15. */
export const trialDaysLeft = ({ trialEndsAt }, now) =>
  Math.min(TRIAL_DAYS, Math.ceil((new Date(trialEndsAt) - now) / millisecondsInDay));

/**
 * The fields that start a company's one trial, or null if it has no need of one just now.
 * @throws {Problem} `forbidden`, once the trial has been used.
 */
export function trialFor(company, now) {
  if (planAt(company, now) !== 'free') return null;
  if (company.trialEndsAt) {
    throw new Problem('forbidden', { message: 'Your company has already had its trial.' });
  }
  return { plan: 'trial', trialEndsAt: daysAfter(now, TRIAL_DAYS).toISOString() };
}
