import { formatDate } from '../dates.js';

export const NO_INSPECTIONS = 'No completed inspections in range';
export const NO_DEFICIENCIES = 'No deficiencies';

/** `Jan 4 – Jan 10`. Either end may be open, and the year of `today` goes unsaid. */
export function describeRange({ from, to }, today) {
  if (!to) return `Since ${formatDate(from, today)}`;
  if (!from) return `Until ${formatDate(to, today)}`;
  return `${formatDate(from, to)} – ${formatDate(to, today)}`;
}
