import { nameAndAddress } from '@toeboard/core/actions/details.js';
import { isSameHolder } from '@toeboard/core/actions/fixLinks.js';
import { isClosed } from '@toeboard/core/actions/status.js';
import { contactAddressOf } from '@toeboard/core/inspections/contact.js';
import { deriveEventId } from '@toeboard/core/records/ids.js';
import { findFixLink, listFixLinks, updateFixLink } from '../data/fixLinks.js';
import { findContent } from '../data/records.js';
import { fixLinkBlocks, handoverMail, updateMail } from '../mail/fixLinks.js';
import { explainMailFailure, isRefusal } from '../services/mailer.js';
import { inCompanyWrite } from './companyWrite.js';
import { grantLink, mintFixUrl, viewThrough } from './fixLinkAccess.js';
import { messageIdFor } from './mail.js';
import { writeRecords } from './records.js';

/** Puts who was told, or could not be, in each action's history. `cause` keeps it to one entry. */
function recordDelivery(services, { link, holder }, { actions, cause, failure = '' }) {
  const recipient = nameAndAddress(holder.name, holder.email);
  const entry = failure
    ? { kind: 'undelivered', text: `${recipient}: ${failure}` }
    : { kind: 'notified', text: recipient };
  const records = actions.map(({ id }) => ({
    type: 'actionEvent',
    id: deriveEventId(id, `${entry.kind} ${cause}`),
    actionId: id,
    ...entry,
  }));
  return inCompanyWrite(services, link.companyId, async (write) => {
    await updateFixLink(write.trx, link.id, { failure, sentAt: failure ? null : write.now });
    await writeRecords(services, write, { inspectionId: link.inspectionId, records });
  });
}

/** The job behind `queueLinkMail`. What was closed, moved or revoked meanwhile is not sent. */
export async function mailFixLink(services, { linkId, actionIds, eventId }, { id, isLastTry }) {
  const view = await viewThrough(services, await findFixLink(services.db, linkId));
  if (!view.isWorking) return;
  const actions = view.actions.filter(
    (action) => actionIds.includes(action.id) && !isClosed(action),
  );
  if (actions.length === 0) return;

  const url = await mintFixUrl(services, view.link);
  const event = actions[0].events.find((one) => one.id === eventId);
  const mail = event ? updateMail(view, actions[0], event, url) : handoverMail(view, actions, url);
  let failure;
  try {
    const messageId = messageIdFor(services.config, id);
    await services.mailer.send({
      to: view.link.email,
      replyTo: view.contact.email,
      messageId,
      ...mail,
    });
  } catch (error) {
    if (!isRefusal(error) && !isLastTry) throw error;
    failure = explainMailFailure(error);
  }
  await recordDelivery(services, view, { actions, cause: id, failure });
}

/**
 * The site contact's link, for the mail that carries their report. Null for any other recipient,
 * before submission, with nothing left to fix, and once the link has been revoked.
 * @returns {Promise<{ blocks: object[], record: (failure?: string) => Promise<void> } | null>}
 */
export async function fixLinkForReport(services, { inspectionId, email }) {
  const { db, clock } = services;
  const content = await findContent(db, inspectionId);
  if (!content?.inspection.submittedAt || contactAddressOf(content.inspection) !== email)
    return null;
  const { inspection } = content;
  const holder = { role: 'contact', email, name: inspection.contactName };
  const actions = content.actions.filter((action) => !isClosed(action));
  const earlier = (await listFixLinks(db, inspectionId)).find((one) => isSameHolder(one, holder));
  if (actions.length === 0 || earlier?.revokedAt) return null;

  const link = await grantLink(db, inspection, holder, clock.now());
  return {
    blocks: fixLinkBlocks(actions, await mintFixUrl(services, link)),
    record: (failure) =>
      recordDelivery(services, { link, holder }, { actions, cause: `report ${email}`, failure }),
  };
}
