import {
  actionsCoveredBy,
  FIX_LINK_DAYS,
  hasLapsed,
  isSameHolder,
  linkHoldersOf,
} from '@toeboard/core/actions/fixLinks.js';
import { byUrgency } from '@toeboard/core/actions/lists.js';
import { withFindings } from '@toeboard/core/actions/withFindings.js';
import { Problem } from '@toeboard/core/problems.js';
import { addHours } from 'date-fns/addHours';
import { findChecklist } from '../data/checklists.js';
import { findCompany } from '../data/companies.js';
import { findFixLink, findFixToken, insertFixToken, upsertFixLink } from '../data/fixLinks.js';
import { findContent } from '../data/records.js';
import { listUsers } from '../data/users.js';
import { staffFor } from './actionStaff.js';
import { calendarOf } from './actions.js';
import { newToken, sha256Of } from './secrets.js';

/** Gives the holder a link that is good for the whole term from now. */
export const grantLink = (db, inspection, { role, email }, now) =>
  upsertFixLink(db, {
    companyId: inspection.companyId,
    inspectionId: inspection.id,
    role,
    email,
    expiresAt: addHours(now, FIX_LINK_DAYS * 24),
  });

/**
 * The job makes the token as it sends, so that none is ever in the queue.
 * @param {{ inspection: object, holder: object, actions: object[], event?: object }} mail With an
 *   `event`, it tells of that history entry. Without, it hands the actions over.
 */
export async function queueLinkMail({ jobs, clock }, trx, { inspection, holder, actions, event }) {
  const link = await grantLink(trx, inspection, holder, clock.now());
  const actionIds = actions.map(({ id }) => id);
  await jobs.queue(trx, 'mail-fix-link', { linkId: link.id, actionIds, eventId: event?.id });
  return link;
}

/** A new address for a link. Only its hash is kept. */
export async function mintFixUrl({ db, config }, link) {
  const token = newToken();
  await insertFixToken(db, { hash: sha256Of(token), linkId: link.id, expiresAt: link.expiresAt });
  return `${config.publicUrl}/fix/${token}`;
}

/**
 * All that a link reaches. Pages and mail are made from this and nothing else.
 * @typedef {object} LinkView
 * @property {object} link
 * @property {string} companyName
 * @property {{ name: string, email: string }} contact The user to turn to.
 * @property {boolean} isWorking The rest is there only while it is.
 * @property {{ name: string, email: string }} holder
 * @property {object} inspection
 * @property {import('@toeboard/core/actions/withFindings.js').ActionInFull[]} actions Most urgent first.
 * @property {{ timeZone: string, today: string }} calendar
 */

/**
 * @param {object} [token] The one that was presented, which may lapse before its link does.
 * @returns {Promise<LinkView>}
 */
export async function viewThrough({ db, clock }, link, token = link) {
  const { companyId, inspectionId } = link;
  const now = clock.now();
  const company = await findCompany(db, companyId);
  const content = await findContent(db, inspectionId);
  const [contact] = staffFor(content?.inspection ?? {}, await listUsers(db, companyId));
  const sender = { link, companyName: company.name, contact };

  const holder = content && linkHoldersOf(content).find((one) => isSameHolder(one, link));
  if (!holder || hasLapsed(link, now) || hasLapsed(token, now)) {
    return { ...sender, isWorking: false };
  }
  const { inspection } = content;
  const { items } = await findChecklist(db, inspection.checklistId);
  const reached = { ...content, actions: actionsCoveredBy(link, content) };
  const actions = withFindings(reached, items).sort(byUrgency);
  return {
    ...sender,
    isWorking: true,
    holder,
    inspection,
    actions,
    calendar: calendarOf(company, now),
  };
}

/** @throws {Problem} `not_found` for a token that was never made. */
export async function viewThroughToken(services, secret) {
  const token = await findFixToken(services.db, sha256Of(secret));
  if (!token) throw new Problem('not_found');
  return viewThrough(services, await findFixLink(services.db, token.linkId), token);
}
