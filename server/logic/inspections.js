import { canSeeInspection } from '@toeboard/core/inspections/access.js';
import { checkArchivable } from '@toeboard/core/inspections/archive.js';
import { Problem } from '@toeboard/core/problems.js';
import { openedInspection, toWire } from '@toeboard/core/sync/wire.js';
import { findInspection, searchInspections } from '../data/inspections.js';
import { findContent } from '../data/records.js';
import { inCompanyWrite } from './companyWrite.js';
import { writeRecords } from './records.js';

const PAGE_SIZE = 50;

/** The inspection's own record, if the user can see it. */
export async function requireInspection(db, user, id) {
  const inspection = await findInspection(db, user, id);
  if (!inspection) throw new Problem('not_found');
  return inspection;
}

/** The inspection's whole content, if the user can see it. */
export async function readInspection({ db }, user, id) {
  const content = await findContent(db, id);
  if (!content || !canSeeInspection(user, content.inspection)) throw new Problem('not_found');
  return content;
}

export const openInspection = async (services, user, id) =>
  openedInspection(await readInspection(services, user, id));

export async function listInspections({ db }, user, filter) {
  const found = await searchInspections(db, user, filter, PAGE_SIZE + 1);
  const inspections = found.slice(0, PAGE_SIZE).map(toWire);
  if (found.length <= PAGE_SIZE) return { inspections, next: null };

  const { startedAt, id } = inspections.at(-1);
  const onward = new URLSearchParams({ ...filter, afterTime: startedAt, afterId: id });
  return { inspections, next: `/inspections?${onward}` };
}

export const setArchived = (services, user, { id, archived }) =>
  inCompanyWrite(services, user.companyId, async (write) => {
    const inspection = await requireInspection(write.trx, user, id);
    checkArchivable(inspection);
    const archivedAt = archived ? (inspection.archivedAt ?? write.now.toISOString()) : null;
    const records = [{ type: 'inspection', id, archivedAt }];
    const change = await writeRecords(services, write, { inspectionId: id, user, records });
    return toWire(change.after.inspection);
  });
