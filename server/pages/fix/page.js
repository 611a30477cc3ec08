import { isClosed, isReadyToVerify, needsFixing } from '@toeboard/core/actions/status.js';
import { dateIn, formatLongDate } from '@toeboard/core/dates.js';
import { html } from '@toeboard/core/html.js';
import { counted } from '@toeboard/core/words.js';
import { page } from '../layout.js';
import { itemCard } from './item.js';

const GROUPS = [
  ['To fix', needsFixing],
  ['Waiting to be verified', isReadyToVerify],
  ['Closed', isClosed],
];

const STILL_MAILED = { party: 'new and returned items', contact: 'returned items' };

function introduction(title, { inspection, holder, actions, calendar }) {
  const date = formatLongDate(dateIn(inspection.startedAt, calendar.timeZone));
  const done = actions.filter((action) => !needsFixing(action)).length;
  return html`<h1>${title}</h1>
    <div>
      <p><strong>${inspection.siteName}</strong>${holder.name && ` · For ${holder.name}`}</p>
      <p class="muted">Inspected ${date} by ${inspection.inspectorName}</p>
    </div>
    <div>
      <progress value="${done}" max="${actions.length}" aria-labelledby="done"></progress>
      <p class="muted" id="done">${done} of ${actions.length} reported fixed or closed</p>
    </div>`;
}

const help = ({ contact, link }, { base, hasReminders }) =>
  html`<h2>Questions and reminders</h2>
    <form class="card" id="reminders" method="post" action="${base}/reminders">
      <p>Ask ${contact.name} at <a href="mailto:${contact.email}">${contact.email}</a>.</p>
      <p>
        <strong>Reminders are ${hasReminders ? 'on' : 'off'}.</strong>
        ${
          hasReminders
            ? `While something is due, ${link.email} gets at most one a day.`
            : `${link.email} still hears of ${STILL_MAILED[link.role]}.`
        }
      </p>
      <button class="button" name="reminders" value="${hasReminders ? 'off' : 'on'}">
        Turn reminders ${hasReminders ? 'off' : 'on'}
      </button>
    </form>`;

/**
 * @typedef {object} PageState
 * @property {string} base The page's own path.
 * @property {string} formId New at each showing, so that a form sent twice is known.
 * @property {boolean} hasReminders
 * @property {{ kind: string, actionId: string }} sent What has just been sent, if anything.
 * @property {object} [draft] A form that was refused, as it was typed, with its `problem`.
 */

/**
 * @param {import('../../logic/fixLinkAccess.js').LinkView} view
 * @param {PageState} state
 */
export function fixPage(view, state) {
  const left = view.actions.filter(needsFixing).length;
  const title = left === 0 ? 'Nothing left to fix' : `${counted(left, 'item')} to fix`;
  const groups = GROUPS.map(([heading, belongs]) => {
    const cards = view.actions.filter(belongs).map((action) => {
      const isOnlyTask = left === 1 && needsFixing(action);
      return itemCard(action, view, { ...state, isOnlyTask });
    });
    return cards.length > 0 && [html`<h2>${heading}</h2>`, cards];
  });
  return page({
    title: `${title}: ${view.inspection.siteName}`,
    sender: view.companyName,
    body: [introduction(title, view), groups, help(view, state)],
  });
}
