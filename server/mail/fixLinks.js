import { FIX_LINK_DAYS } from '@toeboard/core/actions/fixLinks.js';
import { dateIn, formatLongDate } from '@toeboard/core/dates.js';
import { counted } from '@toeboard/core/words.js';
import { actionList, briefTitleOf } from './actionList.js';
import { composeMail } from './layout.js';

// Mail to the holder of a fix link. `view` is the link's LinkView.

const ABOUT_THE_LINK = `You need no account. The link works for ${FIX_LINK_DAYS} days, for anyone you pass it to.`;

const UPDATES = {
  sent_back: { subject: 'Sent back', did: 'checked this fix and sent it back' },
  reopened: { subject: 'Reopened', did: 'reopened this item' },
  comment: { subject: 'New comment', did: 'commented on this item' },
};

const footerOf = ({ companyName, contact }) =>
  `Sent with Toeboard for ${companyName}. Replies go to ${contact.name}.`;

export const fixLinkBlocks = (actions, url) => [
  { button: { label: `View ${counted(actions.length, 'item')} to fix`, url } },
  { note: `Report each fix there, with a note and a photo. ${ABOUT_THE_LINK}` },
];

export function handoverMail(view, actions, url) {
  const { companyName, inspection, holder, calendar } = view;
  const date = formatLongDate(dateIn(inspection.startedAt, calendar.timeZone));
  const heading = `${counted(actions.length, 'safety item')} to fix at ${inspection.siteName}`;
  const whose = (holder.role === 'party' && holder.name) || 'you';
  return composeMail({
    subject: heading,
    heading,
    blocks: [
      `${companyName} inspected ${inspection.siteName} on ${date}, and asks ${whose} to see to the following.`,
      ...actionList(actions, calendar),
      ...fixLinkBlocks(actions, url),
    ],
    footer: footerOf(view),
  });
}

export function updateMail(view, action, event, url) {
  const { subject, did } = UPDATES[event.kind];
  return composeMail({
    subject: `${subject}: ${briefTitleOf(action)}`,
    heading: `${event.authorName} ${did}`,
    blocks: [
      event.text && `“${event.text}”`,
      ...actionList([{ ...action, siteName: view.inspection.siteName }], view.calendar),
      { button: { label: 'View the item', url: `${url}#item-${action.id}` } },
      { note: ABOUT_THE_LINK },
    ],
    footer: footerOf(view),
  });
}
