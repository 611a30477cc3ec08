import { WORDING } from '@toeboard/core/reports/wording.js';
import { TextRun, VerticalAlignTable } from 'docx';
import { grid, heading, note, paragraph, picture, subheading } from './parts.js';
import { COLORS, rule } from './styles.js';

const PAD_BOX = { width: 280, height: 94 };
const TOGETHER = { keepNext: true, keepLines: true };

const pad = ({ name }, signature) => ({
  children: [
    signature
      ? paragraph(picture(signature, PAD_BOX, `Signature of ${name}`), TOGETHER)
      : note(WORDING.notSigned, TOGETHER),
  ],
  verticalAlign: VerticalAlignTable.CENTER,
  borders: { bottom: rule(COLORS.fieldBorder) },
});

const particulars = ({ name, role, signed }) => ({
  children: [
    paragraph(new TextRun({ text: name, bold: true }), { style: 'Cell', ...TOGETHER }),
    paragraph(role, { style: 'Cell', ...TOGETHER }),
    note(signed, TOGETHER),
  ],
});

export function signatures({ inspector, contact, scoring, seal }, pictures) {
  const row = (cellOf) => [
    cellOf(inspector),
    { children: [paragraph([], TOGETHER)] },
    cellOf(contact),
  ];
  const rows = [row((signer) => pad(signer, pictures.get(signer))), row(particulars)];
  return [
    heading(WORDING.signatures),
    grid([47, 6, 47], rows, { margins: { top: 100, left: 0, right: 0 } }),
    contact.svgPath && note(WORDING.receiptOnly, TOGETHER),
    subheading(WORDING.scoring),
    scoring.map((text) => paragraph(text, TOGETHER)),
    subheading(WORDING.seal),
    paragraph(WORDING.sealMeaning, TOGETHER),
    paragraph(seal, { style: 'Seal' }),
  ];
}
