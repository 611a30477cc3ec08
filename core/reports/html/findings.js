import { html } from '../../html.js';
import { fitsOnePage } from '../pagination.js';
import { WORDING } from '../wording.js';
import { badge, lines, link, note, photo, section } from './parts.js';

const detail = ({ label, text, isBrief }) =>
  html`<div class="${isBrief && 'brief'}">
    <dt>${label}</dt>
    <dd>${lines(text)}</dd>
  </div>`;

/** A finding that fits one page is not split, and a single photo is placed beside its text. */
function getLayoutClasses(finding) {
  if (!fitsOnePage(finding)) return 'stacked';
  return finding.photos.length === 1 ? 'beside whole' : 'stacked whole';
}

function card(finding, imageUrl) {
  const { title, badges, question, citation, details, photos } = finding;
  return html`<article class="finding ${getLayoutClasses(finding)}">
    <header>
      <h3>${title}</h3>
      ${badges.map(badge)}
    </header>
    <div class="body">
      <div>
        ${question && html`<p>${question}</p>`} ${citation && html`<p>${link(citation)}</p>`}
        <dl>${details.map(detail)}</dl>
      </div>
      <div class="photos ${photos.length > 2 && 'many'}">
        ${photos.map((each) => photo(each, imageUrl))}
      </div>
    </div>
  </article>`;
}

export function findings(report, imageUrl) {
  const cards = report.findings.map((finding) => card(finding, imageUrl));
  return section(WORDING.findings, cards.length > 0 ? cards : note(WORDING.noFindings));
}
