import { actionsCoveredBy, fixReplySchema, hasLapsed } from '@toeboard/core/actions/fixLinks.js';
import { isClosed } from '@toeboard/core/actions/status.js';
import { parseInput, Problem } from '@toeboard/core/problems.js';
import { deriveEventId } from '@toeboard/core/records/ids.js';
import { union } from 'es-toolkit';
import { findFixLink, updateFixLink } from '../data/fixLinks.js';
import { findContent } from '../data/records.js';
import { listUsers } from '../data/users.js';
import { replyMail } from '../mail/actions.js';
import { staffFor } from './actionStaff.js';
import { inCompanyWrite } from './companyWrite.js';
import { queueMail } from './mail.js';
import { readSmallCopy, uploadImage } from './media.js';
import { writeRecords } from './records.js';
import { isSameSecret, signMessage } from './secrets.js';

// What the holder of a working link can do. `view` is its LinkView.

/** Only a photo of one of the link's own findings, or from their history. */
export function readLinkedPhoto(services, { link, actions }, sha256) {
  const shown = actions.flatMap(({ photos, events }) => [...photos, ...events]);
  if (!shown.some((record) => record.sha256 === sha256 && record.remoteKey)) {
    throw new Problem('not_found');
  }
  return readSmallCopy(services, link.companyId, sha256);
}

// Signed, or a made-up receipt could attach, and so reveal, any photo of the company's.
const signReceipt = (config, link, sha256) =>
  `${sha256}.${signMessage(config, `photo:${link.id}:${sha256}`)}`;

function photoNamedBy(config, link, receipt) {
  const [sha256] = receipt.split('.');
  return isSameSecret(receipt, signReceipt(config, link, sha256)) ? sha256 : null;
}

/** Stores a photo and gives a receipt for it, which a form can hold on to through an error. */
export async function keepLinkedPhoto(services, { link }, bytes) {
  const { sha256 } = await uploadImage(services, { id: null, companyId: link.companyId }, bytes);
  return signReceipt(services.config, link, sha256);
}

async function tellStaff(services, trx, { view, action, event }) {
  const { link, inspection } = view;
  const people = await listUsers(trx, link.companyId);
  const mail = replyMail({ view, action, event, publicUrl: services.config.publicUrl });
  const mails = staffFor({ ...inspection, assigneeId: action.assigneeId }, people).map(
    ({ email }) => ({ to: email, replyTo: link.email, ...mail }),
  );
  await queueMail(services, trx, mails);
}

function reportFixed(action, now) {
  if (isClosed(action)) {
    const message = 'This item has already been closed. You can still send your note as a comment.';
    throw new Problem('locked', { message });
  }
  const { type, id } = action;
  return { type, id, status: 'in_progress', fixReportedAt: now.toISOString() };
}

/**
 * Reports a fix, or comments. The same form sent again counts once.
 * @param {{ actionId: string, formId: string, photoReceipt: string }} form With `fixReplySchema`'s.
 */
export async function replyByLink(services, view, { actionId, formId, photoReceipt, ...typed }) {
  const { kind, name, note } = parseInput(fixReplySchema, typed);
  const { id: linkId, companyId, inspectionId } = view.link;
  const sha256 = photoNamedBy(services.config, view.link, photoReceipt);
  const said = { kind, text: note, sha256, authorName: name, viaLink: true };
  const id = deriveEventId(actionId, JSON.stringify([linkId, formId, said]));
  const event = { type: 'actionEvent', id, actionId, ...said };

  await inCompanyWrite(services, companyId, async (write) => {
    // An upload can take minutes, so what the link reached when it began is read again.
    const link = await findFixLink(write.trx, linkId);
    const content = !hasLapsed(link, write.now) && (await findContent(write.trx, inspectionId));
    const action = content && actionsCoveredBy(link, content).find((one) => one.id === actionId);
    if (!action) throw new Problem('not_found');
    if (content.actionEvents.some((one) => one.id === id)) return;

    const records = kind === 'comment' ? [event] : [reportFixed(action, write.now), event];
    await writeRecords(services, write, { inspectionId, records });
    const answeredActionIds = union(link.answeredActionIds, [actionId]);
    await updateFixLink(write.trx, linkId, { visitorName: name, answeredActionIds });
    await tellStaff(services, write.trx, { view, action, event });
  });
}
