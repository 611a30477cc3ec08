export const findProjectDelivery = (db, id) => db('projectDeliveries').where({ id }).first();

/** @returns {Promise<{ id: string }[]>} */
export const insertProjectDeliveries = (db, deliveries) =>
  db('projectDeliveries').insert(deliveries, ['id']);

/** @param {'sent' | 'failed'} state */
export const endProjectDelivery = (db, id, state) =>
  db('projectDeliveries').where({ id }).update({ state });

/** @returns {Promise<{ id: string }[]>} */
export const requeueProjectDeliveries = (db, { integrationId, states }, now) =>
  db('projectDeliveries')
    .where({ integrationId })
    .whereIn('state', states)
    .update({ state: 'queued', queuedAt: now }, ['id']);
