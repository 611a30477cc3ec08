import { invalidField, Problem } from '@toeboard/core/problems.js';
import { pick, xor } from 'es-toolkit';
import { deleteInvitationsFrom } from '../data/invitations.js';
import { removeRecipient } from '../data/schedules.js';
import { deleteSessionsOf } from '../data/sessions.js';
import { insertUser, listUsers, updateUser } from '../data/users.js';
import { isActiveAdmin } from './actionStaff.js';
import { inCompanyWrite } from './companyWrite.js';
import { requireOwnGroups } from './groups.js';

const LAST_ADMIN = 'A company needs at least one admin. Make someone else an admin first';

const hasSameAccess = (one, other) =>
  one.role === other.role && xor(one.groupIds, other.groupIds).length === 0;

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

/** Changes any of a user's role, groups and being active. */
export const changeUser = (services, { companyId }, id, changes) =>
  inCompanyWrite(services, companyId, async ({ trx, stamp }) => {
    const users = await listUsers(trx, companyId);
    const before = users.find((user) => user.id === id);
    if (!before) throw new Problem('not_found');

    const after = { ...before, ...changes };
    await requireOwnGroups(trx, companyId, after.groupIds);
    if (!users.with(users.indexOf(before), after).some(isActiveAdmin)) {
      throw invalidField(after.active ? 'role' : 'active', LAST_ADMIN);
    }

    if (before.active && !after.active) {
      await deleteSessionsOf(trx, id);
      await removeRecipient(trx, after);
    }
    // Otherwise an admin on the way out could keep an invitation as a way back in.
    if (!isActiveAdmin(after)) await deleteInvitationsFrom(trx, after);
    // The stamp makes the user's devices pull afresh.
    const accessChangedAt = hasSameAccess(before, after) ? before.accessChangedAt : stamp;
    return presentUser(await updateUser(trx, id, { ...changes, accessChangedAt }));
  });
