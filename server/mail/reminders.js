import { isOverdue } from '@toeboard/core/actions/dueDates.js';
import { counted } from '@toeboard/core/words.js';
import { compact, partition, uniqBy } from 'es-toolkit';
import { actionList } from './actionList.js';
import { composeMail } from './layout.js';

/** `2 corrective actions overdue, 1 due today` */
function headlineOf(actions, today) {
  const distinct = uniqBy(actions, ({ id }) => id);
  const [overdue, due] = partition(distinct, (action) => isOverdue(action, today));
  if (overdue.length === 0) return `${counted(due.length, 'corrective action')} due today`;
  const late = `${counted(overdue.length, 'corrective action')} overdue`;
  return due.length === 0 ? late : `${late}, ${due.length} due today`;
}

// RFC 8058: a mail program's own Unsubscribe button posts to this address.
const unsubscribeHeaders = (url) => ({
  'List-Unsubscribe': `<${url}/reminders>`,
  'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
});

/**
 * One person's reminders for the day.
 * @param {object} digest
 * @param {object[]} digest.own The actions that a user looks after.
 * @param {object[]} digest.critical Other people's overdue criticals, for an admin.
 * @param {{ actions: object[], url: string }[]} digest.sites What they have to fix, by link.
 */
export function digestMail({ companyName, own, critical, sites, calendar, publicUrl }) {
  const isUser = own.length + critical.length > 0;
  const all = [...own, ...critical, ...sites.flatMap((site) => site.actions)];
  const heading = headlineOf(all, calendar.today);
  const part = (lead, actions) =>
    actions.length > 0 ? [lead, ...actionList(actions, calendar)] : [];

  const mail = composeMail({
    subject: `Reminder: ${heading}`,
    heading,
    blocks: [
      ...part('Yours to follow up:', own),
      ...part('Critical and overdue elsewhere in your company:', critical),
      isUser && { button: { label: 'Open corrective actions', url: `${publicUrl}/actions` } },
      ...sites.flatMap(({ actions, url }) => [
        ...part(`${companyName} is waiting to hear about:`, actions),
        { button: { label: 'Report a fix', url } },
      ]),
    ],
    footer: compact([
      `Sent with Toeboard for ${companyName}, at most once a day.`,
      isUser && 'You can turn reminders off in the app, under More.',
      !isUser && 'To turn reminders off, use the button at the foot of the linked page.',
    ]).join(' '),
  });
  return { ...mail, headers: sites.length > 0 ? unsubscribeHeaders(sites[0].url) : {} };
}
