import { nameAndAddress } from '@toeboard/core/actions/details.js';
import { counted } from '@toeboard/core/words.js';
import { actionList, briefTitleOf } from './actionList.js';
import { composeMail } from './layout.js';

// Mail about corrective actions to a company's own users.

export function assignmentMail({ actions, assignerName, calendar, publicUrl }) {
  const [first] = actions;
  const isOne = actions.length === 1;
  const what = isOne ? 'a corrective action' : counted(actions.length, 'corrective action');
  const button = isOne
    ? { label: 'Open the action', url: `${publicUrl}/actions/${first.id}` }
    : { label: 'Open your actions', url: `${publicUrl}/actions` };
  return composeMail({
    subject: `Assigned to you: ${isOne ? briefTitleOf(first) : what}`,
    heading: `${assignerName} assigned you ${what}`,
    blocks: [...actionList(actions, calendar), { button }],
  });
}

/** Tells of a fix or a comment that came by link. */
export function replyMail({ view: { inspection, holder }, action, event, publicUrl }) {
  const words =
    event.kind === 'comment'
      ? { subject: 'New comment', did: 'left a comment', button: 'Open the action' }
      : { subject: 'Ready to verify', did: 'reported a fix', button: 'Verify the fix' };
  return composeMail({
    subject: `${words.subject}: ${briefTitleOf(action)}`,
    heading: `${event.authorName} ${words.did}`,
    blocks: [
      `“${event.text}”`,
      event.sha256 && { note: 'A photo came with it.' },
      {
        facts: [
          ['Action', action.title],
          ['Site', inspection.siteName],
          ['Link sent to', nameAndAddress(holder.name, holder.email)],
        ],
      },
      { button: { label: words.button, url: `${publicUrl}/actions/${action.id}` } },
    ],
  });
}
