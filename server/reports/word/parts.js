import {
  ExternalHyperlink,
  HeadingLevel,
  ImageRun,
  Paragraph,
  ShadingType,
  Table,
  TableBorders,
  TableCell,
  TableLayoutType,
  TableRow,
  TextRun,
} from 'docx';
import { sum } from 'es-toolkit';
import { BLANK_PICTURE, pictureName } from './embedding.js';
import { COLORS, rule, TEXT_WIDTH } from './styles.js';

const NO_BREAK_SPACE = '\u00A0';
const CELL_MARGINS = { top: 90, bottom: 70, left: 100, right: 100 };

export const NEW_PAGE = { pageBreakBefore: true, spacing: { before: 0 } };

export const UNDERLINED = { borders: { bottom: rule(COLORS.line) } };

export const fill = (color) => ({ shading: { type: ShadingType.CLEAR, fill: color } });

export const lines = (text) =>
  text.split('\n').map((line, index) => new TextRun({ text: line, break: Math.min(index, 1) }));

/** @param {string | object | object[]} content Text, with its line breaks, or runs. */
export const paragraph = (content, options) =>
  new Paragraph({
    children: typeof content === 'string' ? lines(content) : [content].flat(),
    ...options,
  });

export const heading = (text, options) =>
  paragraph(text, { heading: HeadingLevel.HEADING_1, ...options });

export const subheading = (text, options) =>
  paragraph(text, { heading: HeadingLevel.HEADING_2, ...options });

export const note = (text, options) => paragraph(text, { style: 'Note', ...options });

export const badge = ({ label, tone }) =>
  new TextRun({
    text: ` ${label} `.replaceAll(' ', NO_BREAK_SPACE),
    bold: true,
    size: 18,
    color: COLORS[tone],
    ...fill(COLORS[`${tone}Tint`]),
  });

/** Plain text when there is no address. */
export function link({ label, url }) {
  if (!url) return new TextRun(label);
  // Word calls a whole file damaged over one address with a raw space in it.
  const { href } = new URL(url);
  return new ExternalHyperlink({
    link: href,
    children: [new TextRun({ text: label, style: 'Hyperlink' })],
  });
}

/** The largest size that has the image's aspect ratio and fits in `box`. */
export function scaleToFit({ width, height }, box) {
  const scale = Math.min(box.width / width, box.height / height);
  return { width: width * scale, height: height * scale };
}

/**
 * @param {import('../images.js').ReportImage} image Shown whole, as large as fits in `box`.
 * @param {{ width: number, height: number }} box In pixels, at 96 an inch.
 */
export function picture(image, box, description) {
  return new ImageRun({
    ...BLANK_PICTURE,
    transformation: scaleToFit(image, box),
    altText: { name: pictureName(image), description },
  });
}

/**
 * A table with no lines of its own. A page break splits a row only where a cell
 * says that it `maySplit`.
 * @param {number[]} widths Percents of the text width.
 * @param {import('docx').ITableCellOptions[][]} rows
 */
export function grid(widths, rows, { hasHeader = false, margins = CELL_MARGINS } = {}) {
  const columnWidths = widths.map((percent) => Math.round((TEXT_WIDTH * percent) / 100));
  const cell = (options, column) =>
    new TableCell({ width: { size: columnWidths[column], type: 'dxa' }, ...options });
  const row = (cells, index) =>
    new TableRow({
      children: cells.map(cell),
      cantSplit: !cells.some(({ maySplit }) => maySplit),
      ...(hasHeader && index === 0 && { tableHeader: true }),
    });
  return new Table({
    width: { size: sum(columnWidths), type: 'dxa' },
    layout: TableLayoutType.FIXED,
    borders: TableBorders.NONE,
    columnWidths,
    margins,
    rows: rows.map(row),
  });
}

const LONGEST_UNSPLIT_TEXT = 600;

/** Such text must be free to run over pages, or it is cut off or leaves a page nearly empty. */
export const isLong = (text) => text.length > LONGEST_UNSPLIT_TEXT;

/** A table of data, whose heading row repeats on each page. */
export function table({ headings, widths, rows }) {
  const head = (text) => ({
    children: [paragraph(new TextRun({ text, bold: true }), { style: 'Label', keepNext: true })],
    ...fill(COLORS.page),
    ...UNDERLINED,
  });
  const cell = (content) => ({
    children: [paragraph(content, { style: 'Cell' })],
    maySplit: isLong(content),
    ...UNDERLINED,
  });
  return grid(widths, [headings.map(head), ...rows.map((row) => row.map(cell))], {
    hasHeader: true,
  });
}
