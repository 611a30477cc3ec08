import { returningOne } from './rows.js';

/** All but the password's hash, which only `findPasswordHash` gives out. */
export const USER_COLUMNS = [
  'users.id',
  'companyId',
  'email',
  'name',
  'role',
  'groupIds',
  'active',
  'accessChangedAt',
];

export const findUser = (db, id) => db('users').where({ id }).first(USER_COLUMNS);

export const findUserByEmail = (db, email) => db('users').where({ email }).first(USER_COLUMNS);

export const listUsers = (db, companyId) =>
  db('users').where({ companyId }).select(USER_COLUMNS).orderByRaw('lower(name), email');

export async function findPasswordHash(db, email) {
  const user = await db('users').where({ email }).first('passwordHash');
  return user?.passwordHash;
}

/** Gives nothing if the email address is taken. */
export const insertUser = (db, user) =>
  returningOne(db('users').insert(user).onConflict('email').ignore(), USER_COLUMNS);

export const updateUser = (db, id, changes) =>
  returningOne(db('users').where({ id }).update(changes), USER_COLUMNS);
