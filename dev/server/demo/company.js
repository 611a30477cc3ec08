import { updateCompany } from '@toeboard/server/data/companies.js';
import { foundCompany } from '@toeboard/server/logic/accounts.js';
import { createGroup } from '@toeboard/server/logic/groups.js';
import { uploadImage } from '@toeboard/server/logic/media.js';
import { createSchedule } from '@toeboard/server/logic/schedules.js';
import { addUser } from '@toeboard/server/logic/users.js';
import { seedHistory } from './history.js';
import { DEMO_ADMIN, DEMO_INSPECTOR } from './logins.js';
import { drawLogo } from './pictures/pictures.js';
import { GROUPS } from './sites.js';

const COLLEAGUE = { name: 'Sample Consultant', email: 'consultant@example.com' };

/** A company on the full plan, with a team, a logo and six months of work. */
export async function seedCompany(services, { passwordHash, timeZone }) {
  const { db, clock } = services;
  const loginOf = ({ name, email }) => ({ name, email, passwordHash });
  const admin = await foundCompany(services, {
    ...loginOf(DEMO_ADMIN),
    companyName: 'Sample Safety Consulting',
    timeZone,
  });
  const { companyId } = admin;
  const logo = await uploadImage(services, admin, await drawLogo());
  await updateCompany(db, companyId, { plan: 'full', logoSha256: logo.sha256 });

  const groups = await Promise.all(GROUPS.map((group) => createGroup(services, admin, group)));
  const groupIds = [...admin.groupIds, ...groups.map(({ id }) => id)];
  for (const person of [DEMO_INSPECTOR, COLLEAGUE]) {
    const place = { companyId, groupIds, role: 'inspector', createdAt: clock.now() };
    await addUser(db, { ...loginOf(person), ...place });
  }
  await createSchedule(services, admin, {
    name: 'Monthly safety review',
    cadence: 'monthly',
    recipients: [admin.email],
    filterJson: {},
  });
  await seedHistory(services, { companyId, timeZone });
}
