import { mediaKeyFor } from '@toeboard/core/media.js';
import { groupBy } from 'es-toolkit';
import { isShownTo, listAwaitingFile } from '../data/attachments.js';
import { findCompany } from '../data/companies.js';
import { isReportFor } from '../data/submissions.js';
import { inCompanyWrite } from './companyWrite.js';
import { writeRecords } from './records.js';

/** Gives a newly stored file's `remoteKey` to the records that arrived before it. */
export const linkUpload = (services, companyId, sha256) =>
  inCompanyWrite(services, companyId, async (write) => {
    const remoteKey = mediaKeyFor(companyId, sha256);
    const awaiting = await listAwaitingFile(write.trx, companyId, sha256);
    const byInspection = groupBy(awaiting, (record) => record.inspectionId);
    for (const [inspectionId, found] of Object.entries(byInspection)) {
      const records = found.map(({ type, id }) => ({ type, id, remoteKey }));
      await writeRecords(services, write, { inspectionId, records });
    }
  });

/** @param {{ sha256: string, uploaderIds: string[] }} file One of the user's own company. */
export const canReadFile = async (db, user, { sha256, uploaderIds }) =>
  user.role === 'admin' ||
  uploaderIds.includes(user.id) ||
  (await isShownTo(db, user, sha256)) ||
  (await isReportFor(db, user, mediaKeyFor(user.companyId, sha256))) ||
  (await findCompany(db, user.companyId)).logoSha256 === sha256;
