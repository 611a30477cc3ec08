import { invalidField } from '@toeboard/core/problems.js';
import { pick } from 'es-toolkit';
import { insertUser, listUsers } from '../data/users.js';

export const presentUser = (user) =>
  pick(user, ['id', 'companyId', 'email', 'name', 'role', 'groupIds', 'active']);

export async function addUser(trx, fields) {
  const user = await insertUser(trx, fields);
  if (!user) throw invalidField('email', 'That email already has an account. Sign in instead');
  return user;
}

export async function readUsers({ db }, user) {
  const users = await listUsers(db, user.companyId);
  return users.map(presentUser);
}
