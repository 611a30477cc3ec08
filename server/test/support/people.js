import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { memoize } from 'es-toolkit';
import { updateCompany } from '../../data/companies.js';
import { listGroups } from '../../data/groups.js';
import { foundCompany } from '../../logic/accounts.js';
import { hashPassword } from '../../logic/passwords.js';
import { openSession } from '../../logic/sessions.js';
import { addUser } from '../../logic/users.js';
import { createClient } from './client.js';

export const PASSWORD = 'correct horse battery';

export const anEmail = (who = 'person') => `${who}-${randomUUID().slice(0, 8)}@example.com`;

// Hashing is slow on purpose, so test users share their hashes.
const hashOf = memoize(hashPassword);

/** Makes companies and users through the server's own logic, and gives a client for each. */
export function createPeople(services, url) {
  const { db, clock } = services;

  async function clientFor(user, password) {
    const groups = await listGroups(db, user.companyId);
    const group = groups.find(({ id }) => id === user.groupIds[0]);
    const session = await openSession(services, user);
    return createClient(url, { ...session, group, password });
  }

  function setPlan({ user }, plan) {
    const trialEndsAt = plan === 'trial' ? addHours(clock.now(), 14 * 24) : null;
    return updateCompany(db, user.companyId, { plan, trialEndsAt });
  }

  async function signUp({ plan, password = PASSWORD, ...fields } = {}) {
    const user = await foundCompany(services, {
      companyName: 'Sample Safety',
      name: 'Sample Admin',
      email: anEmail('admin'),
      timeZone: 'UTC',
      passwordHash: await hashOf(password),
      ...fields,
    });
    if (plan) await setPlan({ user }, plan);
    return clientFor(user, password);
  }

  async function addInspector(admin, fields) {
    const user = await addUser(db, {
      companyId: admin.company.id,
      name: 'Sample Inspector',
      email: anEmail('inspector'),
      role: 'inspector',
      groupIds: [admin.group.id],
      passwordHash: await hashOf(PASSWORD),
      createdAt: clock.now(),
      ...fields,
    });
    return clientFor(user, PASSWORD);
  }

  return { signUp, addInspector, setPlan, nobody: createClient(url) };
}
