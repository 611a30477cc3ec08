import { dueBadgeOf } from '@toeboard/core/actions/dueDates.js';
import { INTERNAL_EVENT_KINDS } from '@toeboard/core/actions/eventKinds.js';
import { fixPhotosOf, historyOf, isRejection } from '@toeboard/core/actions/history.js';
import { isClosed, isReadyToVerify, needsFixing } from '@toeboard/core/actions/status.js';
import { html } from '@toeboard/core/html.js';
import { severityOf } from '@toeboard/core/inspections/severity.js';
import { marksSvg } from '@toeboard/core/reports/drawings.js';
import { citationOf } from '@toeboard/core/reports/findings.js';
import { badge, lines, link } from '@toeboard/core/reports/html/parts.js';
import { compact } from 'es-toolkit';
import { replyForm } from './replyForm.js';

const REPORTED_FIXED = { label: 'Reported fixed', tone: 'primary' };

const isUploaded = ({ remoteKey }) => Boolean(remoteKey);

const photo = ({ sha256, marks, caption }, label, base) =>
  html`<figure>
    <figcaption>${label}</figcaption>
    <a class="frame" href="${base}/photos/${sha256}"
      ><span>
        <img src="${base}/photos/${sha256}" alt="${label}: ${caption || 'photo'}" loading="lazy" />
        ${marks && marksSvg(marks)}
      </span></a
    >
    ${caption && html`<p class="muted">${caption}</p>`}
  </figure>`;

function photos(action, base) {
  const found = action.photos.filter(isUploaded).map((one) => photo(one, 'Found', base));
  const arrived = action.events.filter((event) => !event.sha256 || isUploaded(event));
  const fixed = fixPhotosOf(arrived).map((sha256) => photo({ sha256 }, 'Fixed', base));
  return found.length + fixed.length > 0 && html`<div class="photos">${found}${fixed}</div>`;
}

function finding({ observation, item, title }) {
  const citation = item && citationOf(item);
  const paragraph = (label, text) =>
    text && text !== title && html`<p><strong>${label}:</strong> ${lines(text)}</p>`;
  return [
    paragraph('Observed', observation.notes),
    paragraph('Recommendation', observation.recommendation),
    citation?.label && html`<p class="citation">${link(citation)}</p>`,
  ];
}

const entry = ({ headline, text, byline, event }, base) =>
  html`<p><strong>${headline}${text && ':'}</strong> ${lines(text)}</p>
    <p class="muted">
      ${byline}
      ${isUploaded(event) && html`<a href="${base}/photos/${event.sha256}">View photo</a>`}
    </p>`;

/** The last word on the item stands in the open. All the rest is a tap away. */
function history(action, calendar, base) {
  const entries = historyOf(action.events, calendar)
    .filter(({ kind }) => !INTERNAL_EVENT_KINDS.includes(kind))
    .reverse();
  const verdict = entries.find(
    (one) => isRejection(one) || ['fix_reported', 'closed'].includes(one.kind),
  );
  const comment = entries.find((one) => one === verdict || one.kind === 'comment');
  const latest = compact([verdict, comment !== verdict && comment]);
  return html`${latest.map((one) => html`<div class="latest ${one.tone}">${entry(one, base)}</div>`)}
    <details class="history">
      <summary>History (${entries.length})</summary>
      <ol>
        ${entries.map((one) => html`<li>${entry(one, base)}</li>`)}
      </ol>
    </details>`;
}

function thanks(action, { companyName, actions }, { sent }) {
  if (sent.actionId !== action.id) return null;
  const text =
    sent.kind === 'comment'
      ? `Your comment was sent to ${companyName}.`
      : isReadyToVerify(action) &&
        `Thank you. ${companyName} has been told, and will verify the fix.`;
  const next = actions.find((other) => other !== action && needsFixing(other));
  const onward = next && html`<a href="#item-${next.id}">Next item to fix</a>`;
  return text && html`<p class="notice success" id="sent" role="status">${text} ${onward}</p>`;
}

/** @param {import('./page.js').PageState & { isOnlyTask: boolean }} state */
export function itemCard(action, view, state) {
  const draft = state.draft?.actionId === action.id ? state.draft : undefined;
  const party = view.link.role === 'contact' && action.responsibleParty;
  const standing = isReadyToVerify(action) ? REPORTED_FIXED : dueBadgeOf(action, view.calendar);
  return html`<article class="card" id="item-${action.id}">
    ${thanks(action, view, state)}
    <div>
      <p class="muted">
        ${compact([`Finding ${action.number}`, action.item?.section, party]).join(' · ')}
      </p>
      <h3>${action.title}</h3>
    </div>
    <div class="badges">${badge(severityOf(action.severity))} ${badge(standing)}</div>
    ${finding(action)} ${photos(action, state.base)} ${history(action, view.calendar, state.base)}
    ${(draft || !isClosed(action)) && replyForm(action, view, { ...state, draft })}
  </article>`;
}
