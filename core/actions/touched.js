import { groupBy, sortBy } from 'es-toolkit';

/**
 * What one write does to one action.
 * @typedef {object} TouchedAction
 * @property {object | undefined} before Undefined if it is new.
 * @property {object} after
 * @property {object[]} events The history entries that the write adds, oldest first.
 */

const actionIdOf = ({ after }) => (after.type === 'correctiveAction' ? after.id : after.actionId);

/**
 * @param {import('../sync/InspectionChange.js').InspectionChange} change
 * @returns {TouchedAction[]} Without those that are deleted or hidden.
 */
export function touchedActions(change) {
  const edits = change.edits.filter((edit) => actionIdOf(edit) && edit.after.live);
  return Object.entries(groupBy(edits, actionIdOf)).map(([id, own]) => {
    const after = change.get(id);
    const { before } = own.find((edit) => edit.after.id === id) ?? { before: after };
    const events = own.flatMap((edit) => (edit.before || edit.after.id === id ? [] : edit.after));
    // An action's id follows from its finding, so one raised afresh lands on the old tombstone.
    const isRaisedAfresh = before?.deleted && events.some(({ kind }) => kind === 'created');
    return {
      before: isRaisedAfresh ? undefined : before,
      after,
      events: sortBy(events, ['createdAt']),
    };
  });
}
