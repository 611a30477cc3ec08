import { returningOne } from './rows.js';

const SHOWN = ['id', 'email', 'role', 'groupIds', 'expiresAt', 'failureReason'];

export const listInvitations = (db, companyId) =>
  db('invitations').where({ companyId }).select(SHOWN).orderBy('email');

/** Takes the place of the company's earlier invitation to that address. */
export const saveInvitation = (db, invitation) =>
  returningOne(
    db('invitations').insert(invitation).onConflict(['companyId', 'email']).merge(),
    SHOWN,
  );

export const findInvitation = (db, companyId, id) =>
  db('invitations').where({ companyId, id }).first(SHOWN);

export const updateInvitation = (db, id, changes) =>
  returningOne(db('invitations').where({ id }).update(changes));

/** Removes and gives the invitation that the code is good for. */
export const takeInvitation = (db, { email, codeHash }, now) =>
  returningOne(db('invitations').where({ email, codeHash }).where('expiresAt', '>', now).delete());

export const deleteInvitation = (db, companyId, id) =>
  db('invitations').where({ companyId, id }).delete();

export const deleteInvitationsFrom = (db, { companyId, id }) =>
  db('invitations').where({ companyId, invitedBy: id }).delete();
