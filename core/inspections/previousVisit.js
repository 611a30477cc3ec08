import { sortBy } from 'es-toolkit';
import { getResultsByItemId } from './results.js';
import { scoreOf } from './score.js';
import { looseName, getSiteKey } from './sites.js';
import { isFinished } from './status.js';

/**
 * What a later inspection of the same site is compared with.
 * @typedef {object} Visit
 * @property {string} startedAt
 * @property {number | null} score
 * @property {string[]} deficientStandards
 */

// A company's own rule may cite no standard. Its question then stands for one.
const standardOf = ({ standardCode, question }) => looseName(standardCode || question);

/** The last finished inspection before this one, of the same site and in the same group. */
export function previousInspectionAmong(candidates, inspection) {
  const siteKey = getSiteKey(inspection);
  const earlier = candidates.filter(
    (candidate) =>
      isFinished(candidate) &&
      candidate.groupId === inspection.groupId &&
      candidate.startedAt < inspection.startedAt &&
      getSiteKey(candidate) === siteKey,
  );
  return sortBy(earlier, ['startedAt', 'id']).at(-1) ?? null;
}

/** @returns {Visit} */
export function describeVisit(content, items) {
  const results = getResultsByItemId(content.responses);
  return {
    startedAt: content.inspection.startedAt,
    score: scoreOf(content, items),
    deficientStandards: items.filter(({ id }) => results.get(id) === 'deficient').map(standardOf),
  };
}

/**
 * Whether an item's standard was deficient at the previous visit, which makes a deficiency in it
 * now a repeat.
 * @param {Visit | null} previousVisit
 */
export const wasDeficient = (item, previousVisit) =>
  previousVisit?.deficientStandards.includes(standardOf(item)) ?? false;
