import { groupBy, keyBy, sortBy } from 'es-toolkit';
import { getItemsById } from '../checklists/itemsById.js';

/**
 * An observation, or an item marked deficient that has none yet.
 * @typedef {object} Finding
 * @property {number} number Its place in the report, from 1.
 * @property {object | null} observation
 * @property {object | null} item
 * @property {number | null} severity
 * @property {boolean} isDeficiency Its item is marked deficient, so it weighs on the score.
 * @property {object[]} photos
 * @property {object | null} action
 */

/**
 * @param {import('./content.js').InspectionContent} content
 * @returns {Finding[]} Worst first, then in the checklist's order.
 */
export function listFindings({ responses, observations, photos, actions }, items) {
  const itemsById = getItemsById(items);
  const photosByObservation = groupBy(photos, (photo) => photo.observationId);
  const actionByObservation = keyBy(actions, (action) => action.observationId);
  const observedItemIds = new Set(observations.map(({ itemId }) => itemId));
  const deficientItemIds = new Set(
    responses.filter(({ result }) => result === 'deficient').map(({ itemId }) => itemId),
  );

  const describe = (itemId, observation) => ({
    observation,
    item: itemsById.get(itemId) ?? null,
    severity: observation?.severity ?? null,
    isDeficiency: deficientItemIds.has(itemId),
    photos: photosByObservation[observation?.id] ?? [],
    action: actionByObservation[observation?.id] ?? null,
  });
  const findings = [
    ...observations.map((observation) => describe(observation.itemId, observation)),
    ...[...deficientItemIds]
      .filter((itemId) => !observedItemIds.has(itemId))
      .map((itemId) => describe(itemId, null)),
  ];

  return sortBy(findings, [
    ({ severity }) => -(severity ?? 0),
    ({ item }) => item?.order ?? Infinity,
  ]).map((finding, index) => ({ number: index + 1, ...finding }));
}
