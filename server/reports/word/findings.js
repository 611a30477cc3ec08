import { fitsOnePage } from '@toeboard/core/reports/pagination.js';
import { WORDING } from '@toeboard/core/reports/wording.js';
import { Tab, TextRun } from 'docx';
import {
  badge,
  heading,
  isLong,
  lines,
  link,
  NEW_PAGE,
  note,
  paragraph,
  subheading,
} from './parts.js';
import { buildPhotoTable } from './photos.js';
import { COLORS, rule } from './styles.js';

const DIVIDER = { border: { top: rule(COLORS.line, 6, 10) } };

// A single paragraph, because LibreOffice sometimes breaks the page inside a long keepNext chain.
function buildIntroduction({ badges, question, citation }) {
  const lineBreak = new TextRun({ break: 1 });
  const runs = [
    ...badges.flatMap((badgeProps) => [badge(badgeProps), new TextRun('  ')]),
    ...(question ? [lineBreak, ...lines(question)] : []),
    ...(citation?.label ? [lineBreak, link(citation)] : []),
  ];
  return paragraph(runs, { style: 'Introduction' });
}

function buildFinding(finding, pictures) {
  const { number, title, details, photos } = finding;
  const keepTogether = fitsOnePage(finding);
  const hasPhotos = photos.length > 0;
  const detail = ({ label, text }, index) =>
    paragraph(
      [
        new TextRun({ children: [label, new Tab()], size: 18, color: COLORS.muted }),
        ...lines(text),
      ],
      {
        style: 'Detail',
        keepLines: keepTogether,
        keepNext: (keepTogether || !isLong(text)) && (hasPhotos || index < details.length - 1),
      },
    );
  return [
    subheading(title, number > 1 && DIVIDER),
    buildIntroduction(finding),
    details.map(detail),
    hasPhotos && buildPhotoTable(photos, pictures, { keepTogether }),
  ];
}

export const buildFindings = (report, pictures) =>
  report.findings.length === 0
    ? [heading(WORDING.findings), note(WORDING.noFindings)]
    : [
        heading(WORDING.findings, NEW_PAGE),
        report.findings.map((finding) => buildFinding(finding, pictures)),
      ];
