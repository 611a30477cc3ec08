import { listFindings } from '@toeboard/core/inspections/findings.js';
import { getSiteKey } from '@toeboard/core/inspections/sites.js';
import { isFinished } from '@toeboard/core/inspections/status.js';
import { isEqual } from 'es-toolkit';

// An outcome is the narrow row that analytics reads of a finished inspection. Each deficiency is one
// number in it, which is far cheaper to write and to count than a row each: its item's tag, then
// three bits of severity.

/** The first 48 bits of an item's id, which tell it from the other items of one company. */
export const tagOf = ({ id }) => parseInt(id.slice(0, 8) + id.slice(9, 13), 16);

const pack = ({ item, severity }) => tagOf(item) * 8 + (severity ?? 0);

export const tagIn = (deficiency) => Math.floor(deficiency / 8);
export const TAG = 'deficiency >> 3';
export const SEVERITY = 'deficiency & 7';

const isCounted = (content) => content && isFinished(content.inspection) && content.inspection.live;

function outcomeOf(content, items) {
  const { inspection } = content;
  return {
    id: inspection.id,
    company_id: inspection.companyId,
    group_id: inspection.groupId,
    checklist_id: inspection.checklistId,
    inspector_id: inspection.inspectorId,
    completed_at: isCounted(content) ? inspection.completedAt : null,
    score: inspection.score,
    critical_count: inspection.criticalCount,
    site_key: getSiteKey(inspection),
    deficiencies: listFindings(content, items)
      .filter(({ isDeficiency }) => isDeficiency)
      .map(pack),
  };
}

/** The `outcomes` rows that a change calls for: none unless it alters what analytics shows. */
export function outcomeRows({ before, after, items }) {
  if (!isCounted(before) && !isCounted(after)) return [];
  const outcome = outcomeOf(after, items);
  return before && isEqual(outcome, outcomeOf(before, items)) ? [] : [outcome];
}

/** The part of a statement that stores such rows, given as one JSON binding. */
export const UPSERT_OUTCOMES = `
  insert into outcomes select * from jsonb_populate_recordset(null::outcomes, ?)
  on conflict (id) do update set
    completed_at = excluded.completed_at, score = excluded.score, site_key = excluded.site_key,
    critical_count = excluded.critical_count, deficiencies = excluded.deficiencies`;
