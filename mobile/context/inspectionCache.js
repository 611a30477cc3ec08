import { assembleInspection } from '@toeboard/core/inspections/content.js';
import { summarizeInspection } from '@toeboard/core/inspections/summary.js';
import { parentIdOf } from '@toeboard/core/records/types.js';
import { orRefusal } from '@toeboard/core/sync/wire.js';
import { isEqual, mapValues } from 'es-toolkit';
import { applyEdit, parentsFirst } from '../sync/edits.js';

export const INSPECTION_KEY = 'openInspection';

const haveSameElements = (list, other) =>
  list.length === other?.length && list.every((record, index) => record === other[index]);

/**
 * An open inspection as screens get it, or null if it is deleted. Whatever has not changed since
 * `previous` keeps its identity, so that rows drawn from it need not be drawn again.
 * @param {Map<string, object>} records By id, tombstones included.
 */
export function viewOf(records, checklist, previous) {
  const { inspection, ...childLists } = assembleInspection([...records.values()]);
  if (inspection.deleted) return null;

  const stableLists = mapValues(childLists, (list, name) =>
    haveSameElements(list, previous?.content[name]) ? previous.content[name] : list,
  );
  const content = { inspection, ...stableLists };
  return { records, content, checklist, summary: summarizeInspection(content, checklist.items) };
}

/** Lays records, as SQLite now holds them, over a view. */
export function showCommitted(view, committed) {
  const changed = committed.filter((record) => !isEqual(record, view.records.get(record.id)));
  if (changed.length === 0) return view;

  const records = new Map(view.records);
  for (const record of changed) records.set(record.id, record);
  return viewOf(records, view.checklist, view);
}

/** Shows edits before they are written. The write itself reports any that is not valid. */
export function showEdits(view, edits, author) {
  const edited = new Map();
  const latest = (id) => edited.get(id) ?? view.records.get(id);

  for (const edit of parentsFirst(edits)) {
    if (!latest(edit.id) && !latest(parentIdOf(edit))) continue;
    const { record, error } = orRefusal(() => ({
      record: applyEdit(latest(edit.id), edit, author),
    }));
    if (error) return view;
    if (record) edited.set(record.id, record);
  }
  return showCommitted(view, [...edited.values()]);
}
