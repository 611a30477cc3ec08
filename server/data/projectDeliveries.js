export const findProjectDelivery = (db, id) => db('projectDeliveries').where({ id }).first();

/** @returns {Promise<{ id: string }[]>} */
export const insertProjectDeliveries = (db, deliveries) =>
  db('projectDeliveries').insert(deliveries, ['id']);

/** @param {'sent' | 'failed'} state */
export const endProjectDelivery = (db, id, state) =>
  db('projectDeliveries').where({ id }).update({ state });

/** @returns {Promise<{ id: string }[]>} */
export const requeueFailedDeliveries = (db, integrationId, now) =>
  db('projectDeliveries')
    .where({ integrationId, state: 'failed' })
    .update({ state: 'queued', queuedAt: now }, ['id']);
