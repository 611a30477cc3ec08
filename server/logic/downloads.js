import { createHmac, timingSafeEqual } from 'node:crypto';
import { Problem } from '@toeboard/core/problems.js';
import { addDays } from 'date-fns/addDays';
import { findProjectDelivery } from '../data/projectDeliveries.js';
import { findDelivery, findSubmission } from '../data/submissions.js';

const LINK_DAYS = 90;

// Derived, not stored: it is the same at each try of the mail, and ends if the address is corrected.
const tokenOf = ({ authSecret }, { id, email = '' }) =>
  createHmac('sha256', authSecret).update(`download:${id}:${email}`).digest();

/** Where a recipient or a connected project, which has no account, fetches a report. */
export const downloadLinkFor = (config, delivery) => ({
  url: `${config.publicUrl}/api/deliveries/${delivery.id}/file?token=${tokenOf(config, delivery).toString('hex')}`,
  days: LINK_DAYS,
});

/** @param {{ id: string, token: string }} link The token is 64 hex digits. */
export async function openDownload({ db, config, clock, media }, { id, token }) {
  const delivery = (await findDelivery(db, id)) ?? (await findProjectDelivery(db, id));
  const isGood =
    delivery &&
    timingSafeEqual(Buffer.from(token, 'hex'), tokenOf(config, delivery)) &&
    clock.now() < addDays(delivery.queuedAt, LINK_DAYS);
  if (!isGood) {
    const message = 'This link is no longer valid. Reply to the email to ask for the report again.';
    throw new Problem('not_found', { message });
  }

  const { fileKey, fileName } = await findSubmission(db, delivery.submissionId);
  return { path: media.pathOf(fileKey), fileName };
}
