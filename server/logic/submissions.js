import { planForWork } from '@toeboard/core/plans/grace.js';
import { REPORT_FORMATS, reportFileName } from '@toeboard/core/reports/formats.js';
import {
  checkPhotosUploaded,
  checkReplay,
  checkSubmission,
  recipientsOf,
  submitsInspection,
} from '@toeboard/core/submissions/rules.js';
import { pick } from 'es-toolkit';
import { findChecklist } from '../data/checklists.js';
import { findCompany } from '../data/companies.js';
import { findSubmission, insertSubmission, listSubmissions } from '../data/submissions.js';
import { findUser } from '../data/users.js';
import { digestOf } from '../mail/report.js';
import { inCompanyWrite } from './companyWrite.js';
import { newDelivery, queueDeliveries } from './deliveries.js';
import { readInspection, requireInspection } from './inspections.js';
import { queueForProjects } from './integrationDelivery.js';
import { storeFile } from './media.js';
import { writeRecords } from './records.js';
import { makeReport } from './reports.js';
import { checkSendLimit, countSend } from './usage.js';

const present = ({ digest, ...submission }) => ({
  ...submission,
  recipients: submission.deliveries.map(({ email }) => email),
});

async function findReplayed(db, request) {
  const submission = await findSubmission(db, request.id);
  if (submission) checkReplay(submission, request);
  return submission;
}

/**
 * Checks every rule of sending, and gives what the report is made from. It runs before rendering,
 * to refuse early, and again in the transaction, where its answer holds.
 */
async function admit(db, { user, company, now }, request) {
  const content = await readInspection({ db }, user, request.inspectionId);
  const checklist = await findChecklist(db, content.inspection.checklistId);
  const plan = planForWork({ company, now }, request.queuedAt);
  checkSubmission(content, request, plan);
  checkPhotosUploaded(content, checklist.items);
  await checkSendLimit(db, { company, now }, request);
  return { content, checklist, company, plan };
}

/** All that follows from one send. It is committed together, or not at all. */
async function accept(services, write, { user, request, report, bytes }) {
  const { trx, company, now } = write;
  const { inspection } = (await admit(trx, { user, company, now }, request)).content;
  const inspector = await findUser(trx, inspection.inspectorId);
  // Stored only after the last check, so that a refused send leaves no file.
  const { mimeType } = REPORT_FORMATS[request.format];
  const file = await storeFile({ ...services, db: trx }, company.id, bytes, mimeType);
  const submission = {
    ...pick(request, ['id', 'inspectionId', 'kind', 'format', 'template', 'contentHash']),
    fileKey: file.remoteKey,
    fileName: reportFileName(report, request.format),
    senderId: user.id,
    digest: digestOf(report, inspector.active ? inspector : user),
    sentAt: now.toISOString(),
  };
  const deliveries = recipientsOf(request, inspection).map((email) => newDelivery(email, now));

  await insertSubmission(trx, submission, deliveries);
  await queueDeliveries(services, trx, deliveries);
  await countSend(write, request);
  if (submitsInspection(request, inspection)) {
    const records = [{ type: 'inspection', id: inspection.id, submittedAt: submission.sentAt }];
    await writeRecords(services, write, { inspectionId: inspection.id, user, records });
    await queueForProjects(services, trx, { inspection, submission });
  }
}

async function submit(services, user, request) {
  const { db, clock } = services;
  await requireInspection(db, user, request.inspectionId);
  const replayed = await findReplayed(db, request);
  if (replayed) return present(replayed);

  const company = await findCompany(db, user.companyId);
  const source = await admit(db, { user, company, now: clock.now() }, request);
  const { report, bytes } = await makeReport(services, source, request);
  return inCompanyWrite(services, company.id, async (write) => {
    const wasTakenMeanwhile = await findReplayed(write.trx, request);
    if (!wasTakenMeanwhile) await accept(services, write, { user, request, report, bytes });
    return present(await findSubmission(write.trx, request.id));
  });
}

const underway = new Map();

/** Sends a report, once for each id. A retry that arrives while it renders waits for that one. */
export function submitReport(services, user, request) {
  const key = [user.id, request.inspectionId, request.id].join();
  if (!underway.has(key)) {
    underway.set(
      key,
      submit(services, user, request).finally(() => underway.delete(key)),
    );
  }
  return underway.get(key);
}

export async function readHistory({ db }, user, inspectionId) {
  await requireInspection(db, user, inspectionId);
  return { submissions: (await listSubmissions(db, inspectionId)).map(present) };
}
