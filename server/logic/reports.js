import {
  describeVisit,
  previousInspectionAmong,
} from '@toeboard/core/inspections/previousVisit.js';
import { buildReport, imagesOf } from '@toeboard/core/reports/model.js';
import { findChecklist } from '../data/checklists.js';
import { findContent } from '../data/records.js';
import { listUsers } from '../data/users.js';
import { listInspectionsAt } from '../data/visits.js';
import { renderReport } from '../reports/reportFile.js';
import { loadImages } from './reportImages.js';

async function findPreviousVisit(db, inspection) {
  const previous = previousInspectionAmong(await listInspectionsAt(db, inspection), inspection);
  const content = previous && (await findContent(db, previous.id));
  if (!content) return null;
  return describeVisit(content, (await findChecklist(db, content.inspection.checklistId)).items);
}

/**
 * Renders an inspection's report in memory.
 * @param {{ content: object, checklist: object, company: object, plan: string }} source
 * @returns {Promise<{ report: import('@toeboard/core/reports/model.js').Report, bytes: Buffer }>}
 */
export async function makeReport(services, source, { template, format }) {
  const { db, printer } = services;
  const { content, company } = source;
  const previousVisit = await findPreviousVisit(db, content.inspection);
  const people = await listUsers(db, company.id);
  const report = buildReport({ ...source, previousVisit, people, template });

  const images = await loadImages(services, company.id, imagesOf(report));
  const bytes = await renderReport(printer, { report, images, format });
  return { report, bytes };
}
