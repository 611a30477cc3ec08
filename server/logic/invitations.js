import { randomInt } from 'node:crypto';
import { invalidField, Problem } from '@toeboard/core/problems.js';
import { addHours } from 'date-fns/addHours';
import { pick, range } from 'es-toolkit';
import { findCompany } from '../data/companies.js';
import {
  deleteInvitation,
  findInvitation,
  listInvitations,
  saveInvitation,
  takeInvitation,
  updateInvitation,
} from '../data/invitations.js';
import { findUser, findUserByEmail } from '../data/users.js';
import { invitationMail } from '../mail/accounts.js';
import { requireOwnGroups } from './groups.js';
import { deliverMail } from './mail.js';
import { hashPassword } from './passwords.js';
import { spendTry } from './rateLimits.js';
import { hashCode } from './secrets.js';
import { openSession } from './sessions.js';
import { addUser } from './users.js';

const DAYS = 7;
// Without 0, O, 1 and I, which are easily mistaken for one another.
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 12;

const newCode = () =>
  range(CODE_LENGTH)
    .map(() => ALPHABET[randomInt(ALPHABET.length)])
    .join('');

export const readInvitations = ({ db }, admin) => listInvitations(db, admin.companyId);

export async function invite(services, { id: invitedBy, companyId }, { email, role, groupIds }) {
  const { db, clock, jobs } = services;
  await spendTry(services, 'invite', companyId);
  await requireOwnGroups(db, companyId, groupIds);
  if (await findUserByEmail(db, email)) {
    throw invalidField('email', 'That email already has a Toeboard account');
  }

  const expiresAt = addHours(clock.now(), DAYS * 24);
  const fields = { companyId, invitedBy, email, role, groupIds, expiresAt };
  return db.transaction(async (trx) => {
    const invitation = await saveInvitation(trx, {
      ...fields,
      codeHash: null,
      failureReason: null,
    });
    await jobs.queue(trx, 'mail-invitation', { id: invitation.id });
    return invitation;
  });
}

/** Mails a new code, good for the full time. The old one stops working. */
export async function resendInvitation(services, admin, id) {
  const invitation = await findInvitation(services.db, admin.companyId, id);
  if (!invitation) throw new Problem('not_found');
  return invite(services, admin, invitation);
}

export async function revokeInvitation({ db }, admin, id) {
  if (!(await deleteInvitation(db, admin.companyId, id))) throw new Problem('not_found');
}

/** The code is made as it is mailed, so that it never waits in the queue unhashed. */
export async function mailInvitation(services, { id }) {
  const { config, db } = services;
  const code = newCode();
  const invitation = await updateInvitation(db, id, { codeHash: hashCode(config, code) });
  if (!invitation) return;

  const { email, role, companyId, invitedBy } = invitation;
  const [company, inviter] = await Promise.all([
    findCompany(db, companyId),
    findUser(db, invitedBy),
  ]);
  const url = `${config.publicUrl}/accept-invite?${new URLSearchParams({ email, code })}`;
  const names = { inviterName: inviter.name, companyName: company.name };
  const mail = {
    to: email,
    replyTo: inviter.email,
    ...invitationMail({ ...names, role, code, url, days: DAYS }),
  };
  await deliverMail(services, mail, (failureReason) => updateInvitation(db, id, { failureReason }));
}

export async function acceptInvitation(services, { email, code, name, password }) {
  await spendTry(services, 'acceptInvitation', email);
  const codeHash = hashCode(services.config, code);
  const passwordHash = await hashPassword(password);
  const now = services.clock.now();

  const user = await services.db.transaction(async (trx) => {
    const invitation = await takeInvitation(trx, { email, codeHash }, now);
    if (!invitation) {
      throw invalidField('code', 'That code is wrong or has expired. Ask for a new invitation');
    }
    const access = pick(invitation, ['companyId', 'role', 'groupIds']);
    return addUser(trx, { ...access, email, name, passwordHash, createdAt: now });
  });
  return openSession(services, user);
}
