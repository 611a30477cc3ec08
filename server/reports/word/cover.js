import { AlignmentType, TextRun, VerticalAlignTable } from 'docx';
import { fill, grid, paragraph, picture } from './parts.js';
import { COLORS, rule } from './styles.js';

const LOGO_BOX = { width: 186, height: 54 };
const SIGNATURE_BOX = { width: 220, height: 74 };
const PIXELS_PER_PERCENT = 6.8;

function letterhead({ branding, longDate }, logo) {
  const logoPixels = Math.min(LOGO_BOX.width, (LOGO_BOX.height * logo.width) / logo.height);
  const logoWidth = logoPixels / PIXELS_PER_PERCENT + 2;
  const cells = [
    paragraph(picture(logo, LOGO_BOX, 'Logo'), { style: 'Cell' }),
    paragraph(branding.companyName, { style: 'Letterhead' }),
    paragraph(longDate, { style: 'Label', alignment: AlignmentType.RIGHT }),
  ].map((content) => ({
    children: [content],
    verticalAlign: VerticalAlignTable.CENTER,
    borders: { bottom: rule(COLORS.primary, 12) },
  }));
  return grid([logoWidth, 80 - logoWidth, 20], [cells], {
    margins: { left: 0, right: 0, bottom: 240 },
  });
}

function figure({ value, label, tone }) {
  const color = COLORS[tone ?? 'text'];
  const gap = rule(COLORS.card, 48);
  return {
    children: [
      paragraph(new TextRun({ text: value, color }), { style: 'Figure' }),
      paragraph(new TextRun({ text: label, color }), { style: 'Cell' }),
    ],
    borders: { left: gap, right: gap },
    ...fill(tone ? COLORS[`${tone}Tint`] : COLORS.page),
  };
}

export function cover(report, pictures) {
  const { branding, inspector } = report;
  const signature = pictures.get(inspector);
  const lastParagraph = report.letter.length - 1;
  return [
    letterhead(report, pictures.get(branding)),
    paragraph(report.title, { style: 'Overline' }),
    paragraph(report.siteName, { style: 'Title' }),
    paragraph(report.subtitle, { style: 'Subtitle' }),
    grid([25, 25, 25, 25], [report.figures.map(figure)], {
      margins: { top: 220, bottom: 200, left: 240, right: 100 },
    }),
    report.letter.map((text, index) =>
      paragraph(text, {
        style: 'Letter',
        keepNext: index === lastParagraph,
        ...(index === 0 && { spacing: { before: 560 } }),
      }),
    ),
    signature &&
      paragraph(picture(signature, SIGNATURE_BOX, `Signature of ${inspector.name}`), {
        keepNext: true,
      }),
    paragraph(
      [
        new TextRun({ text: inspector.name, bold: true }),
        new TextRun({ text: branding.companyName, break: 1 }),
      ],
      { style: 'Letter', keepLines: true, spacing: { before: 0 } },
    ),
  ];
}
