import { PALETTE } from '@toeboard/core/brand/palette.js';
import { BorderStyle } from 'docx';
import { mapValues } from 'es-toolkit';

// Word measures the page in twentieths of a point, type in half points and rules in eighths.

export const COLORS = mapValues(PALETTE, (color) => color.slice(1));

export const PAGE = {
  size: { width: 12240, height: 15840 },
  margin: { top: 864, bottom: 1224, left: 1008, right: 1008, footer: 560 },
};
export const TEXT_WIDTH = PAGE.size.width - PAGE.margin.left - PAGE.margin.right;

export const rule = (color, size = 6, space = 0) => ({
  style: BorderStyle.SINGLE,
  color,
  size,
  space,
});

const heading = (size, paragraph) => ({
  run: { size, bold: true, color: COLORS.text },
  paragraph: { keepNext: true, keepLines: true, ...paragraph },
});

const style = (id, run, paragraph) => ({
  id,
  name: id,
  basedOn: 'Normal',
  quickFormat: true,
  run,
  paragraph,
});

export const STYLES = {
  default: {
    document: {
      run: { font: 'Arial', size: 20, color: COLORS.text, language: { value: 'en-US' } },
      paragraph: { spacing: { after: 80, line: 271, lineRule: 'auto' } },
    },
    title: heading(56, { spacing: { after: 100, line: 240, lineRule: 'auto' } }),
    heading1: heading(30, {
      outlineLevel: 0,
      spacing: { before: 440, after: 220 },
      border: { bottom: rule(COLORS.primary, 12, 5) },
    }),
    heading2: heading(23, { outlineLevel: 1, spacing: { before: 340, after: 100 } }),
    hyperlink: { run: { color: COLORS.primary, underline: {} } },
  },
  paragraphStyles: [
    { id: 'Normal', name: 'Normal', quickFormat: true },
    style('Letterhead', { size: 30, bold: true }, { spacing: { after: 0 } }),
    style('Overline', { size: 23, color: COLORS.muted }, { spacing: { before: 760 } }),
    style('Subtitle', { size: 23 }, { spacing: { after: 440 } }),
    style('Figure', { size: 42, bold: true }, { spacing: { after: 0 } }),
    style(
      'Letter',
      { size: 22 },
      { spacing: { before: 240, after: 0, line: 300, lineRule: 'auto' } },
    ),
    style(
      'Introduction',
      {},
      { keepNext: true, keepLines: true, spacing: { line: 320, lineRule: 'auto' } },
    ),
    style('Detail', {}, { indent: { left: 1900, hanging: 1900 }, spacing: { after: 50 } }),
    style('Cell', {}, { spacing: { after: 0 } }),
    style('Label', { size: 18, color: COLORS.muted }, { spacing: { after: 0 } }),
    style('Note', { color: COLORS.muted }),
    style('Caption', { size: 17, color: COLORS.muted }, { spacing: { after: 0 } }),
    style('Seal', { font: 'Courier New', size: 18 }),
    style(
      'Footer',
      { size: 16, color: COLORS.muted },
      { border: { top: rule(COLORS.line, 6, 6) } },
    ),
  ],
};
