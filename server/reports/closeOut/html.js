import { PALETTE } from '@toeboard/core/brand/palette.js';
import { html } from '@toeboard/core/html.js';
import { htmlDocument } from '@toeboard/core/reports/html/document.js';
import {
  badge,
  facts,
  figures,
  letterhead,
  lines,
  link,
  note,
  photo,
  section,
  table,
  titleBlock,
} from '@toeboard/core/reports/html/parts.js';
import { REPORT_STYLES } from '@toeboard/core/reports/html/reportStyles.js';
import { WORDING } from '@toeboard/core/reports/wording.js';

const STYLES = `${REPORT_STYLES}
.figures + .facts { margin-top: 1.4rem; }
td .badge { margin: 0.1rem 0.3rem 0.1rem 0; }
.finding h4 { margin: 1rem 0 0.3rem; font-weight: 600; break-after: avoid; }
.finding .facts { margin-top: 0.4rem; break-inside: avoid; }
.finding .facts div { margin-top: 0; padding: 0.35rem 0.6rem 0.35rem 0; }
.finding table { margin-top: 1rem; font-size: 0.92rem; }
.finding th, .finding td { padding-block: 0.3rem; }
.finding tr:last-child td { border-bottom: 0; }
td figure { display: block; margin-top: 0.3rem; }
td .picture img { max-height: 6rem; }
.compared { display: grid; grid-template-columns: 1fr 1fr; gap: 1.2rem; }
.compared figure { display: block; width: fit-content; }
.compared figure + figure { margin-top: 0.6rem; }
.compared img { max-height: 14rem; }
.compared > div > p { padding: 0.8rem 1rem; border-radius: 0.6rem; background: ${PALETTE.page}; }`;

const cover = (report, imageUrl) =>
  html`<section>
    ${letterhead(report.branding, report.printedOn, imageUrl)}
    ${titleBlock({ kind: report.title, title: report.siteName, subtitle: report.subtitle })}
    ${figures(report.figures)} ${facts(report.facts)}
  </section>`;

function summary({ findings }) {
  const rows = findings
    .filter(({ action }) => action)
    .map(({ number, severity, action }) => [
      number,
      action.title,
      action.responsible,
      badge(severity),
      action.due,
      action.badges.map(badge),
    ]);
  const headings = ['#', 'Action', 'Responsible', 'Severity', 'Due', 'Status'];
  const body =
    rows.length > 0
      ? table({ headings, widths: [6, 33, 17, 13, 10, 21], rows })
      : note(WORDING.noActions);
  return section(WORDING.actions, body);
}

const detail = (label, text) =>
  text &&
  html`<div>
    <dt>${label}</dt>
    <dd>${lines(text)}</dd>
  </div>`;

function beforeAndAfter({ photos: before, action }, imageUrl) {
  const after = action?.photos ?? [];
  const side = (heading, photos) =>
    html`<div>
      <h4>${heading}</h4>
      ${photos.length > 0 ? photos.map((one) => photo(one, imageUrl)) : note('No photo')}
    </div>`;
  return (
    before.length + after.length > 0 &&
    html`<div class="compared">${side('Before', before)} ${action && side('After', after)}</div>`
  );
}

// A comment's photo, or that of a fix that was sent back, stands small beside its entry.
const historyTable = (history, imageUrl) =>
  table({
    headings: ['When', 'History', 'By'],
    widths: [24, 52, 24],
    rows: history.map(({ when, headline, text, who, aside }) => [
      when,
      [
        text ? html`<strong>${headline}:</strong> ${lines(text)}` : headline,
        aside && photo(aside, imageUrl),
      ],
      who,
    ]),
  });

function findingCard(finding, imageUrl) {
  const { title, severity, question, citation, notes, action } = finding;
  return html`<article class="finding">
    <header>
      <h3>${title}</h3>
      ${[severity, ...(action?.badges ?? [])].map(badge)}
    </header>
    ${question && html`<p>${question}</p>`} ${citation && html`<p>${link(citation)}</p>`}
    <dl>
      ${detail('Observed', notes)}
      ${detail('Corrective action', action?.title ?? 'None was raised.')}
      ${detail('Close note', action?.closeNote)}
    </dl>
    ${action && facts(action.facts)} ${beforeAndAfter(finding, imageUrl)}
    ${action && historyTable(action.history, imageUrl)}
  </article>`;
}

export function closeOutHtml(report, imageUrl) {
  const cards = report.findings.map((finding) => findingCard(finding, imageUrl));
  return htmlDocument({
    title: `${report.title}: ${report.siteName}`,
    footer: report.footer,
    styles: STYLES,
    body: [
      cover(report, imageUrl),
      summary(report),
      cards.length > 0 && section(WORDING.findings, cards, 'new-page'),
    ],
  });
}
