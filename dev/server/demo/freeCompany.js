import { randomUUID } from 'node:crypto';
import { FREE_LIMITS, SEND_COUNTERS } from '@toeboard/core/plans/limits.js';
import { STANDARD_TEMPLATE } from '@toeboard/core/reports/templates.js';
import { foundCompany } from '@toeboard/server/logic/accounts.js';
import { submitReport } from '@toeboard/server/logic/submissions.js';
import { seedHistory } from './history.js';
import { DEMO_FREE_ADMIN } from './logins.js';
import { SITES } from './sites.js';

const SEND = { format: 'docx', template: STANDARD_TEMPLATE };

// Each finding has a photo, so today's inspection has room for one more.
const VISITS = [
  [32, 'school', 'submitted', { scaffold: 'closed' }],
  [
    0,
    'mill',
    'in_progress',
    { edge: 'open', debris: 'open', scaffold: 'open', roofAccess: 'open' },
  ],
].map(([daysAgo, name, status, fates]) => ({
  daysAgo,
  site: { ...SITES[name], group: 'General' },
  status,
  fates,
  send: SEND,
}));

/** A company on the free plan, with one left of each monthly counter. */
export async function seedFreeCompany(services, { passwordHash, timeZone }) {
  const { name, email } = DEMO_FREE_ADMIN;
  const companyName = 'Sample Roofing';
  const admin = await foundCompany(services, { name, email, passwordHash, companyName, timeZone });
  const [earlier] = await seedHistory(services, {
    companyId: admin.companyId,
    timeZone,
    visits: VISITS,
  });

  const { inspection, contentHash } = earlier;
  const again = {
    ...SEND,
    inspectionId: inspection.id,
    recipients: [inspection.contactEmail],
    contentHash,
  };
  for (const [kind, counter] of Object.entries(SEND_COUNTERS)) {
    for (let sent = 1; sent < FREE_LIMITS[counter].most; sent += 1) {
      await submitReport(services, admin, { ...again, kind, id: randomUUID() });
    }
  }
}
