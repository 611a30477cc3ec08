/** The observation that a screen's parameters name, stored or not, with what belongs to it. */
export function findingAt({ content, checklist }, { observationId, itemId }) {
  const observation = content.observations.find(({ id }) => id === observationId) ?? null;
  const ownItemId = observation ? observation.itemId : itemId;
  const belongs = (record) => record.observationId === observationId;
  return {
    observation,
    item: checklist.items.find(({ id }) => id === ownItemId) ?? null,
    photos: content.photos.filter(belongs),
    action: content.actions.find(belongs) ?? null,
  };
}
