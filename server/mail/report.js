import { formatScore } from '@toeboard/core/inspections/score.js';
import { CRITICAL } from '@toeboard/core/inspections/severity.js';
import { counted, shortened } from '@toeboard/core/words.js';
import { composeMail } from './layout.js';

const LISTED_FINDINGS = 10;
const DETAIL_LENGTH = 240;

/** What a report's mail tells of it, as plain data that is kept with the submission. */
export const digestOf = (report, replyTo) => ({
  siteName: report.siteName,
  date: report.longDate,
  companyName: report.branding.companyName,
  inspectorName: report.inspector.name,
  replyTo: { name: replyTo.name, address: replyTo.email },
  summary: report.summary,
  criticals: report.findings
    .filter(({ severity }) => severity.level === CRITICAL)
    .slice(0, LISTED_FINDINGS)
    .map(({ title, notes, question }) => ({
      title,
      detail: shortened(notes || question, DETAIL_LENGTH),
    })),
});

function criticalBlocks({ criticals, summary: { criticalCount } }) {
  if (criticalCount === 0) return [];
  const unlisted = criticalCount - criticals.length;
  return [
    `${counted(criticalCount, 'critical finding needs', 'critical findings need')} attention now:`,
    { list: criticals },
    unlisted > 0 && { note: `The report has ${unlisted} more.` },
  ];
}

/**
 * @param {object} extras
 * @param {{ url: string, days: number } | false} extras.download A link in place of the file.
 * @param {object[]} [extras.closing] Blocks for this recipient alone.
 */
export function reportMail(digest, { download, closing = [] }) {
  const { siteName, date, companyName, inspectorName, replyTo, summary } = digest;
  const { score, findingCount, criticalCount, answeredCount, itemCount } = summary;
  const whereabouts = download ? 'The report is too large to attach.' : 'The report is attached.';
  const mail = composeMail({
    subject: `Safety inspection report: ${siteName}, ${date}`,
    heading: siteName,
    blocks: [
      `${inspectorName} of ${companyName} inspected this site on ${date}. ${whereabouts}`,
      download && { button: { label: 'Download the report', url: download.url } },
      download && { note: `The link works for ${download.days} days and needs no account.` },
      {
        facts: [
          ['Score', score === null ? 'Not scored' : `${formatScore(score)} out of 100`],
          ['Findings', findingCount === 0 ? 'None' : `${findingCount} (${criticalCount} critical)`],
          ['Items checked', `${answeredCount} of ${itemCount}`],
        ],
      },
      ...criticalBlocks(digest),
      ...closing,
    ],
    footer: `Reply to this email to reach ${replyTo.name}. Sent for ${companyName} with Toeboard.`,
  });
  return { ...mail, replyTo };
}
