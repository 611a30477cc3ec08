import { html } from '../../html.js';
import { WORDING } from '../wording.js';
import { badge, lines, link, note, photo, section } from './parts.js';

const detail = ({ label, text, isBrief }) =>
  html`<div class="${isBrief && 'brief'}">
    <dt>${label}</dt>
    <dd>${lines(text)}</dd>
  </div>`;

// A single photo stands beside the text. Several go in rows below it.
const finding = ({ title, badges, question, citation, details, photos }, imageUrl) =>
  html`<article class="finding">
    <header>
      <h3>${title}</h3>
      ${badges.map(badge)}
    </header>
    <div class="${photos.length === 1 ? 'beside' : 'below'}">
      <div>
        ${question && html`<p>${question}</p>`} ${citation && html`<p>${link(citation)}</p>`}
        <dl>${details.map(detail)}</dl>
      </div>
      <div class="photos">${photos.map((each) => photo(each, imageUrl))}</div>
    </div>
  </article>`;

export function findings(report, imageUrl) {
  if (report.findings.length === 0) return section(WORDING.findings, note(WORDING.noFindings));

  const cards = report.findings.map((each) => finding(each, imageUrl));
  return section(WORDING.findings, cards, 'new-page');
}
