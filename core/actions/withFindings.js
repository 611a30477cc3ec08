import { groupBy } from 'es-toolkit';
import { listFindings } from '../inspections/findings.js';

/**
 * An action's own fields, with those of its finding and its `events`.
 * @typedef {Omit<import('../inspections/findings.js').Finding, 'action'> & { events: object[] }} ActionInFull
 */

/**
 * @param {import('../inspections/content.js').InspectionContent} content
 * @returns {ActionInFull[]} In the report's order.
 */
export function withFindings(content, items) {
  const eventsByAction = groupBy(content.actionEvents, (event) => event.actionId);
  return listFindings(content, items)
    .filter(({ action }) => action)
    .map(({ action, ...finding }) => ({
      ...action,
      ...finding,
      events: eventsByAction[action.id] ?? [],
    }));
}
