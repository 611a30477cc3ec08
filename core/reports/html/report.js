import { html } from '../../html.js';
import { signatureSvg } from '../drawings.js';
import { actionsTable, checklistTables } from '../tables.js';
import { WORDING } from '../wording.js';
import { htmlDocument } from './document.js';
import { findings } from './findings.js';
import {
  badge,
  bars,
  facts,
  figures,
  letterhead,
  lines,
  link,
  note,
  section,
  table,
  titleBlock,
} from './parts.js';
import { REPORT_STYLES } from './reportStyles.js';

const paragraph = (text) => html`<p>${lines(text)}</p>`;
const subheading = (text) => html`<h3>${text}</h3>`;

function cover(report, imageUrl) {
  const { branding, inspector } = report;
  return html`<section>
    ${letterhead(branding, report.longDate, imageUrl)}
    ${report.isDraft && html`<p class="draft warning">${WORDING.draft}</p>`}
    ${titleBlock({ kind: report.title, title: report.siteName, subtitle: report.subtitle })}
    ${figures(report.figures)}
    <div class="letter">
      ${report.letter.map(paragraph)}
      <div class="whole">
        ${inspector.svgPath && signatureSvg(inspector)}
        <strong>${inspector.name}</strong><br />${branding.companyName}
      </div>
    </div>
  </section>`;
}

function summary(report) {
  const { sectionScores } = report;
  const scores = sectionScores.length > 0 && [
    subheading(WORDING.sectionScores),
    bars(sectionScores),
  ];
  const actions = actionsTable(report, { badge });
  return [
    section(WORDING.summary, [facts(report.facts), scores], 'new-page'),
    section(WORDING.actions, actions.rows.length > 0 ? table(actions) : note(WORDING.noActions)),
  ];
}

const checklist = (report) =>
  section(WORDING.checklist, checklistTables(report, { badge, link }).map(table));

const signer = (person) =>
  html`<div>
    <div class="pad">${person.svgPath ? signatureSvg(person) : note(WORDING.notSigned)}</div>
    <strong>${person.name}</strong>
    <div>${person.role}</div>
    ${note(person.signed)}
  </div>`;

const signatures = ({ inspector, contact, scoring, seal }) =>
  section(
    WORDING.signatures,
    [
      html`<div class="signers">${[inspector, contact].map(signer)}</div>`,
      contact.svgPath && note(WORDING.receiptOnly),
      subheading(WORDING.scoring),
      scoring.map(paragraph),
      subheading(WORDING.seal),
      paragraph(WORDING.sealMeaning),
      html`<p class="seal">${seal}</p>`,
    ],
    'whole',
  );

const PARTS = { cover, summary, findings, checklist, signatures };

/**
 * The one document that the preview shows, the phone prints and the server makes its PDF of.
 * @param {import('../model.js').Report} report
 * @param {(image: string) => string | undefined} imageUrl For each of `imagesOf(report)`.
 */
export const reportHtml = (report, imageUrl) =>
  htmlDocument({
    title: `${report.title}: ${report.siteName}`,
    footer: report.footer,
    styles: REPORT_STYLES,
    body: report.parts.map((part) => PARTS[part](report, imageUrl)),
  });
