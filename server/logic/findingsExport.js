import { dateIn } from '@toeboard/core/dates.js';
import { listFindings } from '@toeboard/core/inspections/findings.js';
import { groupBy } from 'es-toolkit';
import { listObservations, listOutcomes } from '../data/analytics.js';
import { findChecklist } from '../data/checklists.js';
import { tagIn, tagOf } from '../data/outcomes.js';
import { streamFindingsCsv } from '../reports/findingsCsv.js';
import { selectionFor } from './selection.js';

const PAGE_SIZE = 100;

function findingsOf({ deficiencies }, items, observations = []) {
  const tags = new Set(deficiencies.map(tagIn));
  const responses = items
    .filter((item) => tags.has(tagOf(item)))
    .map(({ id }) => ({ itemId: id, result: 'deficient' }));
  return listFindings({ responses, observations, photos: [], actions: [] }, items);
}

const isSelected = ({ item, severity }, selection) =>
  (!selection.severity || severity === selection.severity) &&
  (!selection.tags || (item && selection.tags.includes(tagOf(item))));

// Page by page, so that a slow download holds no connection.
async function* eachFinding(db, selection) {
  let place = {};
  while (place) {
    const page = await listOutcomes(db, selection, place, PAGE_SIZE);
    const ids = page.map(({ id }) => id);
    const observations = groupBy(await listObservations(db, ids), (one) => one.inspectionId);
    for (const outcome of page) {
      const { title, items } = await findChecklist(db, outcome.checklistId);
      const date = dateIn(outcome.completedAt, selection.timeZone);
      const inspection = { ...outcome, date, checklistTitle: title };
      for (const finding of findingsOf(outcome, items, observations[outcome.id])) {
        if (isSelected(finding, selection)) yield { finding, inspection };
      }
    }
    const last = page[PAGE_SIZE - 1];
    place = last && { afterTime: last.completedAt, afterId: last.id };
  }
}

/** @returns {Promise<import('node:stream').Readable>} Newest inspection first, worst finding first. */
export const exportFindings = async ({ db }, user, filter) =>
  streamFindingsCsv(eachFinding(db, await selectionFor(db, user, filter)));
