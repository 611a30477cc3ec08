import { WORDING } from '@toeboard/core/reports/wording.js';
import { Tab, TextRun } from 'docx';
import { chunk, compact } from 'es-toolkit';
import {
  badge,
  lines,
  grid,
  heading,
  isLong,
  link,
  note,
  paragraph,
  picture,
  subheading,
} from './parts.js';
import { COLORS } from './styles.js';

const PHOTO_BOX = { width: 325, height: 195 };

function photoRows(photos, pictures) {
  const cell = (photo) => ({
    children: compact([
      photo && paragraph(picture(pictures.get(photo), PHOTO_BOX, photo.description)),
      photo?.caption && paragraph(photo.caption, { style: 'Caption' }),
    ]),
  });
  const rows = chunk(photos, 2).map(([left, right]) => [cell(left), cell(right)]);
  return grid([50, 50], rows, { margins: { top: 80, left: 0, right: 100 } });
}

function finding({ title, badges, question, citation, details, photos }, pictures) {
  const hasPhotos = photos.length > 0;
  const detail = ({ label, text }, index) =>
    paragraph(
      [
        new TextRun({ children: [label, new Tab()], size: 18, color: COLORS.muted }),
        ...lines(text),
      ],
      {
        style: 'Detail',
        keepNext: !isLong(text) && (hasPhotos || index < details.length - 1),
      },
    );
  return [
    subheading(title),
    paragraph(
      badges.flatMap((each) => [badge(each), new TextRun('  ')]),
      { keepNext: true },
    ),
    question && paragraph(question, { keepNext: true }),
    citation?.label && paragraph(link(citation), { keepNext: true }),
    details.map(detail),
    hasPhotos && photoRows(photos, pictures),
  ];
}

export const findings = (report, pictures) => [
  heading(WORDING.findings),
  report.findings.length === 0 && note(WORDING.noFindings),
  report.findings.map((each) => finding(each, pictures)),
];
