import { randomUUID } from 'node:crypto';
import {
  addComment,
  closeAction,
  sendBack,
  startAction,
  verifyFix,
} from '@toeboard/core/actions/edits.js';
import { listFixLinks } from '@toeboard/server/data/fixLinks.js';
import { findContent } from '@toeboard/server/data/records.js';
import { viewThrough } from '@toeboard/server/logic/fixLinkAccess.js';
import { keepLinkedPhoto, replyByLink } from '@toeboard/server/logic/fixReplies.js';
import { save } from './past.js';

const REPORTED_BY_LINK = ['reported', 'verified', 'sentBack'];

/** By an action's fate, the inspector's last word on it. */
const LAST_WORDS = {
  started: (action, _fix, editor) => [
    ...startAction(action, editor),
    ...addComment(action, { text: 'A crew is booked for this week.' }, editor),
  ],
  sentBack: (action, _fix, editor) =>
    sendBack(action, { reason: 'The far end is still open. Please finish it.' }, editor),
  verified: (action, _fix, editor) => verifyFix(action, {}, editor),
  closed: closeAction,
};

async function reportByLink(past, inspection, { action, hazard }, pictures) {
  const links = await listFixLinks(past.db, inspection.id);
  const link = links.find(({ email }) => email === action.responsibleEmail);
  const view = await viewThrough(past, link);
  await replyByLink(past, view, {
    actionId: action.id,
    formId: randomUUID(),
    photoReceipt: await keepLinkedPhoto(past, view, pictures[hazard.scene].fixedBytes),
    kind: 'fix_reported',
    name: action.responsibleParty,
    note: hazard.fix,
  });
  await past.runJobs();
}

/** Over the day after a report, brings each of its actions to its fate. */
export async function followUp(past, { inspection, raised }, { editor, pictures }) {
  past.clock.advance({ hours: 22 });
  for (const one of raised.filter(({ fate }) => REPORTED_BY_LINK.includes(fate))) {
    await reportByLink(past, inspection, one, pictures);
  }

  past.clock.advance({ hours: 5 });
  const later = { ...editor, now: past.clock.now() };
  const { actions } = await findContent(past.db, inspection.id);
  const records = raised
    .filter(({ fate }) => LAST_WORDS[fate])
    .flatMap(({ action: { id }, hazard, fate }) => {
      const action = actions.find((one) => one.id === id);
      const fix = { note: hazard.fix, sha256s: [pictures[hazard.scene].fixed] };
      const [patch, ...events] = LAST_WORDS[fate](action, fix, later);
      return [{ ...action, ...patch, baseUpdatedAt: action.updatedAt }, ...events];
    });
  await save(past, editor.user, records);
}
