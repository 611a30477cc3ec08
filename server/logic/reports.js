import {
  describeVisit,
  previousInspectionAmong,
} from '@toeboard/core/inspections/previousVisit.js';
import { REPORT_FORMATS, reportFileName } from '@toeboard/core/reports/formats.js';
import { buildReport, imagesOf } from '@toeboard/core/reports/model.js';
import { findChecklist } from '../data/checklists.js';
import { findContent } from '../data/records.js';
import { listUsers } from '../data/users.js';
import { listInspectionsAt } from '../data/visits.js';
import { renderReport } from '../reports/reportFile.js';
import { storeFile } from './media.js';
import { loadImages } from './reportImages.js';

async function findPreviousVisit(db, inspection) {
  const previous = previousInspectionAmong(await listInspectionsAt(db, inspection), inspection);
  const content = previous && (await findContent(db, previous.id));
  if (!content) return null;
  return describeVisit(content, (await findChecklist(db, content.inspection.checklistId)).items);
}

/**
 * Renders an inspection's report and keeps the file.
 * @param {{ content: object, checklist: object, company: object, plan: string }} source
 */
export async function makeReport(services, source, { template, format }) {
  const { db, printer } = services;
  const { content, company } = source;
  const previousVisit = await findPreviousVisit(db, content.inspection);
  const people = await listUsers(db, company.id);
  const report = buildReport({ ...source, previousVisit, people, template });

  const images = await loadImages(services, company.id, imagesOf(report));
  const bytes = await renderReport(printer, { report, images, format });
  const { remoteKey } = await storeFile(
    services,
    company.id,
    bytes,
    REPORT_FORMATS[format].mimeType,
  );
  return { report, fileKey: remoteKey, fileName: reportFileName(report, format) };
}
