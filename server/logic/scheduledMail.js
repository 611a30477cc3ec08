import { describeScope, scopeOptionsOf } from '@toeboard/core/analytics/scope.js';
import { planAt } from '@toeboard/core/plans/plan.js';
import { brandingOf } from '@toeboard/core/reports/branding.js';
import { REPORT_FORMATS, reportFileName } from '@toeboard/core/reports/formats.js';
import { findCompany } from '../data/companies.js';
import { listGroups } from '../data/groups.js';
import { findSchedule, setFailureReason } from '../data/schedules.js';
import { listUsers } from '../data/users.js';
import { analyticsMail } from '../mail/analytics.js';
import { analyticsHtml } from '../reports/analytics.js';
import { printPdf } from '../reports/pdf.js';
import { readAnalytics, readFilterChoices } from './analytics.js';
import { deliverMail, messageIdFor } from './mail.js';
import { loadImages } from './reportImages.js';

/** @returns {Promise<import('../reports/analytics.js').AnalyticsReport>} */
async function gatherReport(services, { companyId, name, cadence, filterJson }, period) {
  const { db, clock } = services;
  // Only admins make schedules, so one covers the whole company unless its filter says less.
  const reader = { companyId, role: 'admin' };
  const company = await findCompany(db, companyId);
  const options = scopeOptionsOf({
    ...(await readFilterChoices(services, reader)),
    groups: await listGroups(db, companyId),
    people: await listUsers(db, companyId),
  });
  return {
    name,
    cadence,
    period,
    scope: describeScope(filterJson, options),
    branding: brandingOf(company, planAt(company, clock.now())),
    analytics: await readAnalytics(services, reader, { ...filterJson, ...period }),
  };
}

/** The job behind a schedule. Whoever has been taken off it meanwhile gets nothing. */
export async function mailScheduledReport(services, { scheduleId, email, period }, { id }) {
  const schedule = await findSchedule(services.db, { id: scheduleId });
  if (!schedule?.recipients.includes(email)) return;

  const report = await gatherReport(services, schedule, period);
  const images = await loadImages(services, schedule.companyId, [report.branding.logo]);
  const attachment = {
    filename: reportFileName({ siteName: schedule.name, date: period.to }, 'pdf', 'to'),
    contentType: REPORT_FORMATS.pdf.mimeType,
    content: await printPdf(services.printer, (urlOf) => analyticsHtml(report, urlOf), images),
  };
  const mail = {
    ...analyticsMail(report),
    to: email,
    messageId: messageIdFor(services.config, id),
    attachments: [attachment],
  };
  await deliverMail(services, mail, (reason) =>
    setFailureReason(services.db, { scheduleId, email }, reason),
  );
}
