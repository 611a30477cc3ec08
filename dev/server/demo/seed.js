import { updateCompany } from '@toeboard/server/data/companies.js';
import { findUserByEmail } from '@toeboard/server/data/users.js';
import { foundCompany } from '@toeboard/server/logic/accounts.js';
import { hashPassword } from '@toeboard/server/logic/passwords.js';
import { addUser } from '@toeboard/server/logic/users.js';
import { DEMO_ADMIN, DEMO_INSPECTOR, DEMO_PASSWORD } from './logins.js';

/** Makes the demo company, on the full plan, unless an earlier start has. */
export async function seedDemo(services) {
  const { db, clock } = services;
  if (await findUserByEmail(db, DEMO_ADMIN.email)) return;

  const passwordHash = await hashPassword(DEMO_PASSWORD);
  const loginOf = ({ name, email }) => ({ name, email, passwordHash });
  const { companyId, groupIds } = await foundCompany(services, {
    ...loginOf(DEMO_ADMIN),
    companyName: 'Sample Safety Consulting',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  await updateCompany(db, companyId, { plan: 'full' });
  await addUser(db, {
    ...loginOf(DEMO_INSPECTOR),
    companyId,
    groupIds,
    role: 'inspector',
    createdAt: clock.now(),
  });
}
