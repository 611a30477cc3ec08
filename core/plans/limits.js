import { Problem } from '../problems.js';
import { counted } from '../words.js';
import { monthOf, resetAfter } from './months.js';
import { planAt } from './plan.js';

/**
 * Whose work it is, and when the server gets it.
 * @typedef {{ company: object, now: Date }} Arrival
 */

/** The free plan, by the name of each counter. */
export const FREE_LIMITS = {
  inspections: { most: 2, per: 'month', noun: 'inspection', plural: 'inspections' },
  submissions: { most: 2, per: 'month', noun: 'report', plural: 'reports' },
  courtesySubmissions: { most: 5, per: 'month', noun: 'courtesy copy', plural: 'courtesy copies' },
  observations: { most: 50, per: 'inspection', noun: 'observation', plural: 'observations' },
  photos: { most: 5, per: 'inspection', noun: 'photo', plural: 'photos' },
  previews: { most: 5, per: 'inspection', noun: 'preview', plural: 'previews' },
};

/** The counter of each kind of submission. */
export const SEND_COUNTERS = { full: 'submissions', courtesy: 'courtesySubmissions' };

/** @param {'month' | 'inspection'} per */
export const countersPer = (per) =>
  Object.keys(FREE_LIMITS).filter((counter) => FREE_LIMITS[counter].per === per);

export const freeLeft = (counter, used) => Math.max(0, FREE_LIMITS[counter].most - used);

/** A monthly limit's refusal also says which month it is for, and when that ends. */
export function limitReached(counter, now, ids) {
  const { most, per, noun, plural } = FREE_LIMITS[counter];
  return new Problem('limit_reached', {
    message: `Limit reached. The free plan allows ${counted(most, noun, plural)} per ${per}.`,
    counter,
    ids,
    ...(per === 'month' && { month: monthOf(now), resetsAt: resetAfter(now) }),
  });
}

/**
 * @param {Arrival} arrival
 * @param {{ counter: keyof typeof FREE_LIMITS, used: number, ids: string[] }} claim `ids` are the
 *   things to add, on top of the `used` ones.
 * @throws {Problem} `limit_reached`, with the `ids` that do not fit.
 */
export function checkLimit({ company, now }, { counter, used, ids }) {
  const over = ids.slice(freeLeft(counter, used));
  if (over.length > 0 && planAt(company, now) === 'free') throw limitReached(counter, now, over);
}
