import {
  actionsCoveredBy,
  isSameHolder,
  linkHoldersOf,
  linkStateOf,
} from '@toeboard/core/actions/fixLinks.js';
import { isClosed } from '@toeboard/core/actions/status.js';
import { invalidField, Problem } from '@toeboard/core/problems.js';
import { findFixLink, listFixLinks, revokeFixTokens, updateFixLink } from '../data/fixLinks.js';
import { queueLinkMail } from './fixLinkAccess.js';
import { readInspection, requireInspection } from './inspections.js';
import { spendTry } from './rateLimits.js';

function describeHolder(holder, link, content, now) {
  const { id = null, sentAt = null, expiresAt = null, failure = '' } = link ?? {};
  const actionIds = actionsCoveredBy(holder, content).map((action) => action.id);
  return { id, ...holder, state: linkStateOf(link, now), failure, sentAt, expiresAt, actionIds };
}

/** Everyone who can hold a link to an inspection's actions, and how their link stands. */
export async function listLinkHolders(services, user, inspectionId) {
  const content = await readInspection(services, user, inspectionId);
  const links = await listFixLinks(services.db, inspectionId);
  return linkHoldersOf(content).map((holder) => {
    const link = links.find((one) => isSameHolder(one, holder));
    return describeHolder(holder, link, content, services.clock.now());
  });
}

/** Sends a link at a user's word: before the report too, and after a revocation. */
export async function sendFixLink(services, user, { inspectionId, ...wanted }) {
  const content = await readInspection(services, user, inspectionId);
  const holder = linkHoldersOf(content).find((one) => isSameHolder(one, wanted));
  if (!holder) {
    throw invalidField(
      'email',
      "A link goes only to the site contact or to an action's responsible party",
    );
  }
  const actions = actionsCoveredBy(holder, content).filter((action) => !isClosed(action));
  if (actions.length === 0) throw invalidField('email', 'All of their actions are closed');
  await spendTry(services, 'fixLink', user.companyId);

  const link = await services.db.transaction((trx) =>
    queueLinkMail(services, trx, { inspection: content.inspection, holder, actions }),
  );
  return describeHolder(holder, link, content, services.clock.now());
}

/** Ends every copy of a link that was mailed. Sending it again makes a new one. */
export async function revokeFixLink({ db, clock }, user, { inspectionId, linkId }) {
  await requireInspection(db, user, inspectionId);
  const link = await findFixLink(db, linkId);
  if (link?.inspectionId !== inspectionId) throw new Problem('not_found');

  const revokedAt = link.revokedAt ?? clock.now();
  await db.transaction(async (trx) => {
    await updateFixLink(trx, linkId, { revokedAt });
    await revokeFixTokens(trx, linkId, revokedAt);
  });
}
