import { round } from 'es-toolkit';
import { getResultsByItemId } from './results.js';
import { severityOf } from './severity.js';

function worstSeverityByItem(observations) {
  const worst = new Map();
  for (const { itemId, severity } of observations) {
    if (severity > (worst.get(itemId) ?? 0)) worst.set(itemId, severity);
  }
  return worst;
}

/**
 * The weight of the compliant items, and that of the deficient ones times their severity factors.
 * @param {Pick<import('./content.js').InspectionContent, 'responses' | 'observations'>} content
 * @param {{ id: string, weight: number }[]} items A whole checklist's, or one section's.
 */
export function pointsOf({ responses, observations }, items) {
  const results = getResultsByItemId(responses);
  const worst = worstSeverityByItem(observations);
  let earned = 0;
  let lost = 0;
  for (const { id, weight } of items) {
    const result = results.get(id);
    if (result === 'compliant') earned += weight;
    if (result === 'deficient') lost += weight * severityOf(worst.get(id)).factor;
  }
  return { earned, lost };
}

/**
 * 100 × compliant weight ÷ (compliant weight + deficient weight × severity factor).
 * @returns {number | null} Null when no item is compliant or deficient.
 */
export function scoreOf(content, items) {
  const { earned, lost } = pointsOf(content, items);
  return earned + lost === 0 ? null : (100 * earned) / (earned + lost);
}

export const formatScore = (score) => (score === null ? '—' : round(score, 1).toFixed(1));
