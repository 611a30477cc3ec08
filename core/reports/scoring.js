import { round, sortBy } from 'es-toolkit';
import { formatScore, pointsOf, scoreOf } from '../inspections/score.js';
import { SEVERITIES } from '../inspections/severity.js';
import { counted } from '../words.js';

/** `up 8.2`. The change is that between the printed scores, so the reader's own sum agrees. */
function changeBetween(before, after) {
  const change = round(after, 1) - round(before, 1);
  if (change === 0) return 'unchanged';
  return `${change > 0 ? 'up' : 'down'} ${formatScore(Math.abs(change))}`;
}

/** @returns {import('./facts.js').Fact[]} The four figures on the cover. */
export function figuresOf(summary, previousVisit) {
  const { score, findingCount, criticalCount, answeredCount, itemCount } = summary;
  const before = previousVisit?.score ?? null;
  const isComparable = score !== null && before !== null;
  return [
    {
      value: formatScore(score),
      label: isComparable ? `Score, ${changeBetween(before, score)}` : 'Score',
    },
    { value: String(findingCount), label: findingCount === 1 ? 'Finding' : 'Findings' },
    { value: String(criticalCount), label: 'Critical', ...(criticalCount && { tone: 'danger' }) },
    { value: `${answeredCount}/${itemCount}`, label: 'Items checked' },
  ];
}

/** @returns {{ label: string, percent: number, value: string }[]} Scored sections, weakest first. */
export function sectionScoresOf(content, sections) {
  const scored = sections
    .map(({ name, items }) => ({ label: name, percent: scoreOf(content, items) }))
    .filter(({ percent }) => percent !== null);
  return sortBy(scored, ['percent']).map((bar) => ({ ...bar, value: formatScore(bar.percent) }));
}

const FACTORS = SEVERITIES.map(({ label, factor }) => `${label} ×${factor}`).join(', ');
const METHOD = `Each item has a weight from 1 to 5. A compliant item earns its weight. A deficient item loses its weight times the factor of its worst finding: ${FACTORS}. Items marked N/A or not checked are left out.`;

/** @returns {string[]} Paragraphs from which a reader can work the score out again. */
export function explainScore(content, items) {
  const score = scoreOf(content, items);
  if (score === null) return [METHOD, 'No item was compliant or deficient, so there is no score.'];

  const { earned, lost } = pointsOf(content, items);
  const sum = `100 × ${earned} ÷ (${earned} + ${lost}) = ${formatScore(score)}`;
  return [METHOD, `This site earned ${counted(earned, 'point')} and lost ${lost}: ${sum}.`];
}
