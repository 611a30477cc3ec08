import { returningOne } from './rows.js';

export const findCompany = (db, id) => db('companies').where({ id }).first();

export const insertCompany = (db, company) => returningOne(db('companies').insert(company));

export const updateCompany = (db, id, changes) =>
  returningOne(db('companies').where({ id }).update(changes));

/** Marks the running trials that end by `endsBy` as warned, and gives those that were not yet. */
export const claimEndingTrials = (db, now, endsBy) =>
  db('companies')
    .where({ plan: 'trial', trialWarnedAt: null })
    .whereBetween('trialEndsAt', [now, endsBy])
    .update({ trialWarnedAt: now }, '*');
