import { returningOne } from './rows.js';

export const findCompany = (db, id) => db('companies').where({ id }).first();

export const insertCompany = (db, company) => returningOne(db('companies').insert(company));

export const updateCompany = (db, id, changes) =>
  returningOne(db('companies').where({ id }).update(changes));
