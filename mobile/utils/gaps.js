import { getResultsByItemId } from '@toeboard/core/inspections/results.js';
import { sectionsOf } from '@toeboard/core/inspections/sections.js';
import { unansweredIn } from './checklistRows.js';

/** What an inspection still lacks: severities, which it needs, and answers, which it can go without. */
export function gapsOf({ responses }, items, findings) {
  const results = getResultsByItemId(responses);
  return {
    unrated: findings.filter(({ isDeficiency, severity }) => isDeficiency && severity === null),
    unanswered: sectionsOf(items)
      .map((section) => ({ name: section.name, items: unansweredIn(section, results) }))
      .filter((section) => section.items.length > 0),
  };
}
