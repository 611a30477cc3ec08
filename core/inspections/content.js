import { groupBy, sortBy } from 'es-toolkit';
import { parentIdOf } from '../records/types.js';

/**
 * One inspection as people see it: nothing deleted, and nothing whose parent is deleted.
 * @typedef {object} InspectionContent
 * @property {object} inspection
 * @property {object[]} responses
 * @property {object[]} observations Oldest first, as are photos and events.
 * @property {object[]} photos
 * @property {object[]} signatures Void ones too; see `validSignatures`.
 * @property {object[]} actions
 * @property {object[]} actionEvents
 */

const oldestFirst = (records) => sortBy(records, ['createdAt', 'id']);

function childrenOf(parents, candidates = []) {
  const parentIds = new Set(parents.map((parent) => parent.id));
  return candidates.filter((record) => !record.deleted && parentIds.has(parentIdOf(record)));
}

/**
 * @param {object[]} records The inspection's own record and all those under it, in any order.
 * @returns {InspectionContent}
 */
export function assembleInspection(records) {
  const byType = groupBy(records, (record) => record.type);
  const observations = childrenOf(byType.inspection, byType.observation);
  const actions = childrenOf(observations, byType.correctiveAction);
  return {
    inspection: byType.inspection[0],
    responses: childrenOf(byType.inspection, byType.itemResponse),
    observations: oldestFirst(observations),
    photos: oldestFirst(childrenOf(observations, byType.photo)),
    signatures: childrenOf(byType.inspection, byType.signature),
    actions,
    actionEvents: oldestFirst(childrenOf(actions, byType.actionEvent)),
  };
}
