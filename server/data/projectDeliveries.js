import { returningOne } from './rows.js';

/** @typedef {{ id: string, round: number }} Turn What gives one job the right to send. */
const TURN = ['id', 'round'];

export const findProjectDelivery = (db, id) => db('projectDeliveries').where({ id }).first();

/** @returns {Promise<Turn[]>} */
export const insertProjectDeliveries = (db, deliveries) =>
  db('projectDeliveries').insert(deliveries, TURN);

/** Gives the delivery if the turn still holds. Until this try ends, it is not queued afresh. */
export const startProjectDelivery = (db, turn) =>
  returningOne(
    db('projectDeliveries')
      .where(turn)
      .whereIn('state', ['queued', 'retrying'])
      .update({ state: 'queued' }),
  );

/** @param {'sent' | 'retrying' | 'failed'} state */
export const endProjectDelivery = (db, id, state) =>
  db('projectDeliveries').where({ id }).update({ state });

/** @returns {Promise<Turn[]>} */
export const requeueProjectDeliveries = (db, { integrationId, states }, now) =>
  db('projectDeliveries')
    .where({ integrationId })
    .whereIn('state', states)
    .update({ state: 'queued', queuedAt: now, round: db.raw('round + 1') }, TURN);
