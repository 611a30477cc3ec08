import { id as idSchema } from '@toeboard/core/fields.js';
import { addDays } from 'date-fns/addDays';
import { findCompany } from '../data/companies.js';
import { findProjectDelivery } from '../data/projectDeliveries.js';
import { findDelivery, findSubmission } from '../data/submissions.js';
import { findUser, listUsers } from '../data/users.js';
import { listActiveAdmins } from './actionStaff.js';
import { isSameSecret, signMessage } from './secrets.js';

const LINK_DAYS = 90;

// Derived, not stored: it is the same at each try of the mail, and ends if the address is corrected.
const deriveToken = (config, { id, email = '' }) => signMessage(config, `download:${id}:${email}`);

/** Where a recipient or a connected project, which has no account, fetches a report. */
export const buildDownloadLink = (config, delivery) => ({
  url: `${config.publicUrl}/api/deliveries/${delivery.id}/file?token=${deriveToken(config, delivery)}`,
  days: LINK_DAYS,
});

/** The contact is the user who sent the report, or an admin if that user is deactivated. */
async function findSender(db, { senderId }) {
  const user = await findUser(db, senderId);
  const company = await findCompany(db, user.companyId);
  const [contact] = user.active ? [user] : listActiveAdmins(await listUsers(db, company.id));
  return { companyName: company.name, contact };
}

/**
 * @param {{ id: string, token: string }} link
 * @returns {Promise<{ file: { path: string, name: string } } | { sender: object } | null>} The
 *   `file` of a valid link, the `sender` of an expired one, or null for an unknown one.
 */
export async function findDownload({ db, config, clock, media }, { id, token }) {
  if (!idSchema().safeParse(id).success) return null;
  const delivery = (await findDelivery(db, id)) ?? (await findProjectDelivery(db, id));
  if (!delivery || !isSameSecret(token, deriveToken(config, delivery))) return null;

  const submission = await findSubmission(db, delivery.submissionId);
  const isExpired = clock.now() >= addDays(delivery.queuedAt, LINK_DAYS);
  if (isExpired) return { sender: await findSender(db, submission) };
  return { file: { path: media.pathOf(submission.fileKey), name: submission.fileName } };
}
