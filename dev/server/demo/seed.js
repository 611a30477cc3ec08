import { findUserByEmail } from '@toeboard/server/data/users.js';
import { hashPassword } from '@toeboard/server/logic/passwords.js';
import { seedCompany } from './company.js';
import { seedFreeCompany } from './freeCompany.js';
import { DEMO_ADMIN, DEMO_PASSWORD } from './logins.js';

/** Makes the demo data, unless an earlier start has. */
export async function seedDemo(services) {
  if (await findUserByEmail(services.db, DEMO_ADMIN.email)) return;

  const passwordHash = await hashPassword(DEMO_PASSWORD);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  await seedCompany(services, { passwordHash, timeZone });
  await seedFreeCompany(services, { passwordHash, timeZone });
}
