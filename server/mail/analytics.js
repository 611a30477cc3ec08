import { CADENCES } from '@toeboard/core/analytics/schedules.js';
import { describeRange, NO_INSPECTIONS } from '@toeboard/core/analytics/wording.js';
import { totalsOf } from '../reports/analytics.js';
import { composeMail } from './layout.js';

/** @param {import('../reports/analytics.js').AnalyticsReport} report */
export function analyticsMail({ name, cadence, period, scope, branding, analytics }) {
  const dates = describeRange(period);
  const isEmpty = analytics.inspectionCount === 0;
  const facts = [...scope, ...(isEmpty ? [] : totalsOf(analytics))];
  return composeMail({
    subject: `${name}: ${dates}`,
    heading: name,
    blocks: [
      `The safety report from ${branding.companyName} for ${dates} is attached.`,
      isEmpty && `${NO_INSPECTIONS}.`,
      facts.length > 0 && { facts: facts.map(({ label, value }) => [label, value]) },
    ],
    footer: `Sent every ${CADENCES[cadence].unit} with Toeboard. To stop it, ask an admin at ${branding.companyName}.`,
  });
}
