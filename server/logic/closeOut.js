import { planAt } from '@toeboard/core/plans/plan.js';
import { Problem } from '@toeboard/core/problems.js';
import { brandingOf } from '@toeboard/core/reports/branding.js';
import { reportFileName } from '@toeboard/core/reports/formats.js';
import { findChecklist } from '../data/checklists.js';
import { findCompany } from '../data/companies.js';
import { listUsers } from '../data/users.js';
import { closeOutHtml } from '../reports/closeOut/html.js';
import { buildCloseOut } from '../reports/closeOut/model.js';
import { printPdf } from '../reports/pdf.js';
import { readInspection } from './inspections.js';
import { loadImages } from './reportImages.js';

/** What became of each of an inspection's findings, as it stands now. */
export async function printCloseOut(services, user, inspectionId) {
  const { db, clock, printer } = services;
  const content = await readInspection(services, user, inspectionId);
  const company = await findCompany(db, user.companyId);
  const now = clock.now();
  const plan = planAt(company, now);
  // It shows every finding, so it would otherwise be a report that the free plan never counts.
  if (plan === 'free' && !content.inspection.submittedAt) {
    const message = 'On the free plan, submit the report before you download its close-out report.';
    throw new Problem('plan_required', { message });
  }

  const closeOut = buildCloseOut({
    content,
    checklist: await findChecklist(db, content.inspection.checklistId),
    people: await listUsers(db, company.id),
    branding: brandingOf(company, plan),
    timeZone: company.timeZone,
    now,
  });
  const images = await loadImages(services, company.id, closeOut.images);
  const bytes = await printPdf(printer, (imageUrl) => closeOutHtml(closeOut, imageUrl), images);
  return { fileName: reportFileName(closeOut, 'pdf', 'close-out'), bytes };
}
