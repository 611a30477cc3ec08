import { compact, uniq } from 'es-toolkit';
import { dateIn, formatLongDate } from '../dates.js';
import { RESULTS } from '../inspections/results.js';
import { formatScore } from '../inspections/score.js';
import { formatSeal, sealOf, validSignatures } from '../inspections/seal.js';
import { sectionsOf } from '../inspections/sections.js';
import { isFinished } from '../inspections/status.js';
import { summarizeInspection } from '../inspections/summary.js';
import { brandingOf } from './branding.js';
import { fillLetter, standardLetter } from './coverLetter.js';
import { factsOf, footerSiteOf, formatSigningTime } from './facts.js';
import { citationOf, describeFindings } from './findings.js';
import { explainScore, figuresOf, sectionScoresOf } from './scoring.js';
import { REPORT_TEMPLATES, STANDARD_TEMPLATE } from './templates.js';

const NOT_CHECKED = { label: 'Not checked', tone: 'warning' };
const FOOTER_SEAL_DIGITS = 12;

function answersBySection({ responses }, sections) {
  const results = new Map(responses.map(({ itemId, result }) => [itemId, RESULTS[result]]));
  return sections.map(({ name, items }) => ({
    name,
    items: items.map((item) => ({
      question: item.question,
      citation: citationOf(item),
      result: results.get(item.id) ?? NOT_CHECKED,
    })),
  }));
}

const describeSigner = (role, expectedName, signature, timeZone) => ({
  role,
  name: signature?.signerName || expectedName,
  svgPath: signature?.svgPath ?? '',
  signed: signature?.signedAt ? formatSigningTime(signature.signedAt, timeZone) : '',
});

function writeLetter({ branding, inspection, summary, longDate }) {
  const outcome = { isScored: summary.score !== null, hasFindings: summary.findingCount > 0 };
  return fillLetter(branding.letter || standardLetter(outcome), {
    company: branding.companyName,
    client: inspection.client || inspection.siteName,
    site: inspection.siteName,
    contact: inspection.contactName || 'site team',
    inspector: inspection.inspectorName,
    date: longDate,
    score: formatScore(summary.score),
  });
}

/**
 * Everything a report says, in the words it is printed in. The preview, the PDF, the Word file and
 * the mail only lay this out, so they cannot disagree.
 * @param {object} source
 * @param {import('../inspections/content.js').InspectionContent} source.content
 * @param {{ title: string, items: object[] }} source.checklist
 * @param {object} source.company
 * @param {'free' | 'trial' | 'full'} source.plan
 * @param {import('../inspections/previousVisit.js').Visit | null} [source.previousVisit]
 * @param {{ id: string, name: string }[]} [source.people] To name the assignees of actions.
 * @param {keyof typeof REPORT_TEMPLATES} [source.template]
 */
export function buildReport({
  content,
  checklist,
  company,
  plan,
  previousVisit = null,
  people = [],
  template = STANDARD_TEMPLATE,
}) {
  const { inspection } = content;
  const { timeZone } = company;
  const date = dateIn(inspection.startedAt, timeZone);
  const longDate = formatLongDate(date);
  const branding = brandingOf(company, plan);
  const summary = summarizeInspection(content, checklist.items);
  const sections = sectionsOf(checklist.items);
  const findings = describeFindings(content, checklist.items, { previousVisit, people, date });
  const seal = sealOf(content);
  const { inspector, contact } = validSignatures(content.signatures, seal);

  return {
    parts: REPORT_TEMPLATES[template].parts,
    title: 'Safety inspection report',
    isDraft: !isFinished(inspection) || !inspector,
    siteName: inspection.siteName,
    subtitle: compact([inspection.client, checklist.title]).join(' · '),
    date,
    longDate,
    branding,
    summary,
    figures: figuresOf(summary, previousVisit),
    letter: writeLetter({ branding, inspection, summary, longDate }),
    facts: factsOf({ inspection, findings, previousVisit, timeZone }),
    sectionScores: sectionScoresOf(content, sections),
    findings,
    checklist: answersBySection(content, sections),
    inspector: describeSigner('Inspector', inspection.inspectorName, inspector, timeZone),
    contact: describeSigner('Site contact', inspection.contactName, contact, timeZone),
    scoring: explainScore(content, checklist.items),
    seal: formatSeal(seal),
    footer: [
      footerSiteOf(inspection),
      longDate,
      `Seal ${formatSeal(seal, FOOTER_SEAL_DIGITS)}`,
    ].join(' · '),
  };
}

/** @typedef {ReturnType<typeof buildReport>} Report */

/** The photos that a report's template shows. */
export const photosOf = ({ parts, findings }) =>
  parts.includes('findings') ? findings.flatMap(({ photos }) => photos) : [];

/** @returns {string[]} The names of the logo and of each photo shown. */
export const imagesOf = (report) =>
  uniq([report.branding.logo, ...photosOf(report).map(({ image }) => image)]);
