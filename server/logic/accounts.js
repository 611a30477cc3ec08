import { insertCompany } from '../data/companies.js';
import { insertGroup, listGroups } from '../data/groups.js';
import { updateUser } from '../data/users.js';
import { readCompany } from './companies.js';
import { hashPassword } from './passwords.js';
import { spendTry } from './rateLimits.js';
import { openSession } from './sessions.js';
import { addUser, presentUser, readUsers } from './users.js';

/** Creates a company, its first group and its admin, and gives the admin. */
export function foundCompany({ db, clock }, { companyName, timeZone, name, email, passwordHash }) {
  const createdAt = clock.now();
  return db.transaction(async (trx) => {
    const company = { name: companyName, timeZone, changeClock: createdAt, createdAt };
    const { id: companyId } = await insertCompany(trx, company);
    const group = await insertGroup(trx, { companyId, name: 'General', kind: 'user' });
    const access = { companyId, role: 'admin', groupIds: [group.id] };
    return addUser(trx, { ...access, name, email, passwordHash, createdAt });
  });
}

export async function signUp(services, { password, ...details }, address) {
  await spendTry(services, 'signUp', address);
  const passwordHash = await hashPassword(password);
  return openSession(services, await foundCompany(services, { ...details, passwordHash }));
}

/** What a device keeps so that it can work offline. */
export async function readAccount(services, user) {
  const [company, groups, people] = await Promise.all([
    readCompany(services, user),
    listGroups(services.db, user.companyId),
    readUsers(services, user),
  ]);
  return { user: presentUser(user), company, groups, people, support: services.config.support };
}

export const changeProfile = async ({ db }, user, changes) =>
  presentUser(await updateUser(db, user.id, changes));
