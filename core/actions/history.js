import { compact, sortBy, uniq } from 'es-toolkit';
import { dateIn, formatDate, formatTime } from '../dates.js';

const titled = (headline) => (text) => ({ headline, text });
const sentence = (say) => (text) => ({ headline: say(text), text: '' });

/** By kind of event. The server alone writes the last three. */
const WORDS = {
  created: titled('Raised'),
  comment: titled('Comment'),
  photo: titled('Close-out photo added'),
  retitled: titled('Title changed'),
  assigned: sentence((name) => (name ? `Assigned to ${name}` : 'Assignee removed')),
  delegated: sentence((party) => (party ? `Given to ${party}` : 'Responsible party removed')),
  rescheduled: sentence((date) => `Due date moved to ${date}`),
  started: titled('Work started'),
  changed: titled('Changed'),
  sent_back: titled('Sent back'),
  closed: titled('Closed'),
  reopened: titled('Reopened'),
  fix_reported: titled('Reported fixed'),
  notified: sentence((recipient) => `Sent to ${recipient}`),
  undelivered: titled('Email not delivered'),
};
const VERIFIED = titled('Verified and closed');

const TONES = {
  fix_reported: 'primary',
  closed: 'success',
  sent_back: 'warning',
  reopened: 'warning',
  undelivered: 'danger',
};

/** Sending back and reopening both say that what was done so far was not the fix. */
export const isRejection = ({ kind }) => kind === 'sent_back' || kind === 'reopened';

const inOrder = (events) => sortBy(events, [({ kind }) => kind !== 'created', 'createdAt', 'id']);

function whenOf(moment, { timeZone, today }) {
  const date = dateIn(moment, timeZone);
  const time = formatTime(moment, timeZone);
  return date === today ? time : `${formatDate(date, today)}, ${time}`;
}

/**
 * @typedef {object} HistoryEntry
 * @property {string} id
 * @property {string} kind
 * @property {string} tone
 * @property {string} headline `Reported fixed`, `Assigned to Sample Inspector`
 * @property {string} text A person's own words, or ''.
 * @property {string | null} sha256 Its photo.
 * @property {string} who `Apex Framing, by link`; '' for the server's own.
 * @property {string} when `1:42 PM` today, else with its date.
 * @property {string} byline Who and when.
 * @property {object} event The record itself.
 */

/**
 * One action's events in words, as the app, the fix page and the close-out report show them.
 * @param {{ timeZone: string, today?: string }} calendar Without `today`, every date is in full.
 * @returns {HistoryEntry[]} Oldest first.
 */
export function historyOf(events, calendar) {
  let awaitsVerifying = false;
  return inOrder(events).map((event) => {
    const { id, kind, sha256, authorName = '', viaLink } = event;
    const words = kind === 'closed' && awaitsVerifying ? VERIFIED : WORDS[kind];
    if (kind === 'fix_reported') awaitsVerifying = true;
    else if (kind === 'closed' || isRejection(event)) awaitsVerifying = false;

    const who = viaLink ? `${authorName}, by link` : authorName;
    const when = whenOf(event.createdAt, calendar);
    const byline = compact([who, when]).join(' · ');
    const tone = TONES[kind] ?? 'neutral';
    return { id, kind, tone, ...words(event.text), sha256, who, when, byline, event };
  });
}

/** @returns {string[]} The photos that show the fix, oldest first. A rejected fix's are left out. */
export function fixPhotosOf(events) {
  const ordered = inOrder(events);
  const current = ordered.slice(ordered.findLastIndex(isRejection) + 1);
  return uniq(compact(current.map(({ kind, sha256 }) => kind !== 'comment' && sha256)));
}
