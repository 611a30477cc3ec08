import { returningOne } from './rows.js';

export const listGroups = (db, companyId) =>
  db('groups').where({ companyId }).orderByRaw('lower(name)');

export const insertGroup = (db, group) => returningOne(db('groups').insert(group));

export const updateGroup = (db, companyId, id, changes) =>
  returningOne(db('groups').where({ companyId, id }).update(changes));
