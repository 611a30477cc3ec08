import { checkLimit } from '@toeboard/core/plans/limits.js';
import { insertPreview } from '../data/previews.js';
import { inCompanyWrite } from './companyWrite.js';
import { requireInspection } from './inspections.js';
import { writeRecords } from './records.js';

/** Counts one opening of a report. The same id again counts nothing. */
export const countPreview = (services, user, { inspectionId, id }) =>
  inCompanyWrite(services, user.companyId, async (write) => {
    const inspection = await requireInspection(write.trx, user, inspectionId);
    const isNew = await insertPreview(write.trx, { inspectionId, id });
    if (!isNew) return { previewCount: inspection.previewCount };
    checkLimit(write, { counter: 'previews', used: inspection.previewCount, ids: [id] });

    const previewCount = inspection.previewCount + 1;
    const records = [{ type: 'inspection', id: inspectionId, previewCount }];
    await writeRecords(services, write, { inspectionId, user, records });
    return { previewCount };
  });
