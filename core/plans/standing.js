import { omit } from 'es-toolkit';
import { countersPer } from './limits.js';
import { monthOf, resetAfter } from './months.js';
import { planAt } from './plan.js';

/**
 * A company's plan and usage at one moment: the body of `GET /plan`.
 * @typedef {object} Standing
 * @property {'free' | 'trial' | 'full'} plan
 * @property {string | null} trialEndsAt Stays set once the trial is over.
 * @property {string | null} upgradeRequestedAt
 * @property {string} month
 * @property {string} resetsAt
 * @property {{ inspections: number, submissions: number, courtesySubmissions: number }} usage
 * @property {object[]} earlierMonths Each `month` that saw any use, with its counts, newest first.
 */

export const NO_USAGE = Object.fromEntries(countersPer('month').map((counter) => [counter, 0]));

/**
 * @param {object[]} months The counts of each `month` that has any, newest first.
 * @returns {Standing}
 */
export function standingOf(company, months, now) {
  const month = monthOf(now);
  return {
    plan: planAt(company, now),
    trialEndsAt: company.trialEndsAt,
    upgradeRequestedAt: company.upgradeRequestedAt,
    month,
    resetsAt: resetAfter(now),
    usage: omit(months.find((counts) => counts.month === month) ?? NO_USAGE, ['month']),
    earlierMonths: months.filter((counts) => counts.month < month),
  };
}

/** What a standing that the server gave earlier has become by `now`. It never goes backward. */
export function standingAt(standing, now) {
  const { month, usage, earlierMonths } = standing;
  if (monthOf(now) <= month) return { ...standing, plan: planAt(standing, now) };
  const wasUsed = Object.values(usage).some(Boolean);
  return standingOf(
    standing,
    wasUsed ? [{ month, ...usage }, ...earlierMonths] : earlierMonths,
    now,
  );
}
