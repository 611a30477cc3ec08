import { randomUUID } from 'node:crypto';
import { BOUNDS } from '@toeboard/core/bounds.js';
import { contactAddressOf, contactCorrection } from '@toeboard/core/inspections/contact.js';
import { Problem } from '@toeboard/core/problems.js';
import { REPORT_FORMATS } from '@toeboard/core/reports/formats.js';
import { findDelivery, findSubmission, moveDelivery } from '../data/submissions.js';
import { reportMail } from '../mail/report.js';
import { explainMailFailure, isRefusal } from '../services/mailer.js';
import { inCompanyWrite } from './companyWrite.js';
import { buildDownloadLink } from './downloads.js';
import { fixLinkForReport } from './fixLinkMail.js';
import { requireInspection } from './inspections.js';
import { messageIdFor } from './mail.js';
import { readFile } from './media.js';
import { writeRecords } from './records.js';

// Base64 makes a line of 78 bytes out of every 57, and the mail's own words need room too.
const LARGEST_ATTACHMENT = ((BOUNDS.mailBytes - 100_000) * 57) / 78;

const queuedFor = (email, now) => ({ email, state: 'queued', reason: '', queuedAt: now });

export const newDelivery = (email, now) => ({ id: randomUUID(), ...queuedFor(email, now) });

export const queueDeliveries = ({ jobs }, trx, deliveries) =>
  jobs.queue(
    trx,
    'mail-report',
    deliveries.map(({ id }) => ({ deliveryId: id })),
  );

/** The mail that carries a submission's file, or `link` in its place if the file is too large. */
export async function mailCarrying(services, submission, { link, closing }) {
  const { digest, fileKey, fileName, format } = submission;
  const content = await readFile(services, fileKey);
  const download = content.length > LARGEST_ATTACHMENT && link;
  const attachment = { filename: fileName, contentType: REPORT_FORMATS[format].mimeType, content };
  return {
    ...reportMail(digest, { download, closing }),
    attachments: download ? [] : [attachment],
  };
}

async function send(services, delivery, submission, closing) {
  const { config, mailer } = services;
  const link = buildDownloadLink(config, delivery);
  await mailer.send({
    ...(await mailCarrying(services, submission, { link, closing })),
    to: delivery.email,
    messageId: messageIdFor(config, delivery.id),
  });
}

/** The job that mails a report to one recipient, and records how that went. */
export async function mailReport(services, { deliveryId }, { isLastTry }) {
  const { db } = services;
  const delivery = await findDelivery(db, deliveryId);
  if (delivery.state !== 'queued') return;
  const submission = await findSubmission(db, delivery.submissionId);
  const { inspectionId } = submission;
  const fixLink = await fixLinkForReport(services, { inspectionId, email: delivery.email });

  try {
    await send(services, delivery, submission, fixLink?.blocks);
  } catch (error) {
    const reason = explainMailFailure(error);
    const state = isRefusal(error) || isLastTry ? 'failed' : 'queued';
    if (state === 'failed') await fixLink?.record(reason);
    await moveDelivery(db, delivery, { state, reason });
    if (isRefusal(error)) return;
    throw error;
  }
  await fixLink?.record();
  await moveDelivery(db, delivery, { state: 'sent', reason: '' });
}

/** Queues a failed mail again, to `email` if the address needed correcting. */
export const retryDelivery = (services, user, { id, email }) =>
  inCompanyWrite(services, user.companyId, async (write) => {
    const { trx } = write;
    const delivery = await findDelivery(trx, id);
    if (!delivery) throw new Problem('not_found');
    const { inspectionId } = await findSubmission(trx, delivery.submissionId);
    const inspection = await requireInspection(trx, user, inspectionId);

    const queued = queuedFor(email ?? delivery.email, services.clock.now());
    if (await moveDelivery(trx, { id, state: 'failed' }, queued)) {
      await queueDeliveries(services, trx, [delivery]);
      // A fix link goes only to the site contact, so a mistyped contact is corrected as well.
      if (delivery.email === contactAddressOf(inspection) && queued.email !== delivery.email) {
        const records = [
          { type: 'inspection', id: inspectionId, ...contactCorrection(inspection, queued.email) },
        ];
        await writeRecords(services, write, { inspectionId, user, records });
      }
    } else if (queued.email !== delivery.email) {
      throw new Problem('changed', {
        message: 'Only the address of a failed mail can be corrected.',
      });
    }
  });
