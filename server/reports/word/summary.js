import { actionsTable } from '@toeboard/core/reports/tables.js';
import { WORDING } from '@toeboard/core/reports/wording.js';
import { AlignmentType, TextRun, VerticalAlignTable } from 'docx';
import { chunk } from 'es-toolkit';
import {
  badge,
  fill,
  grid,
  heading,
  NEW_PAGE,
  note,
  paragraph,
  subheading,
  table,
  UNDERLINED,
} from './parts.js';
import { COLORS, TEXT_WIDTH } from './styles.js';

const SCORE_COLUMNS = [30, 61, 9];
const BAR_LENGTH = (TEXT_WIDTH * SCORE_COLUMNS[1]) / 100;

const centered = (content) => ({ children: [content], verticalAlign: VerticalAlignTable.CENTER });

const factCells = ({ label, value, tone }) =>
  [
    paragraph(label, { style: 'Label' }),
    paragraph(tone ? badge({ label: value, tone }) : value, { style: 'Cell' }),
  ].map((content) => ({ ...centered(content), ...UNDERLINED }));

// A shaded paragraph, indented from the right by what the score falls short.
const bar = (percent) =>
  paragraph([], {
    spacing: { after: 0, line: 120, lineRule: 'exact' },
    indent: { right: Math.round((BAR_LENGTH * (100 - Math.max(percent, 1))) / 100) },
    ...fill(percent > 0 ? COLORS.primary : COLORS.neutralTint),
  });

const scoreCells = ({ label, percent, value }) =>
  [
    paragraph(label, { style: 'Cell' }),
    bar(percent),
    paragraph(new TextRun({ text: value, bold: true }), {
      style: 'Cell',
      alignment: AlignmentType.RIGHT,
    }),
  ].map(centered);

export function summary(report) {
  const factRows = chunk(report.facts, 2).map((pair) => pair.flatMap(factCells));
  const scoreRows = report.sectionScores.map(scoreCells);
  const actions = actionsTable(report, { badge });
  return [
    heading(WORDING.summary, NEW_PAGE),
    grid([13, 37, 13, 37], factRows),
    scoreRows.length > 0 && [
      subheading(WORDING.sectionScores),
      grid(SCORE_COLUMNS, scoreRows, { margins: { top: 70, bottom: 70, left: 0, right: 0 } }),
    ],
    heading(WORDING.actions),
    actions.rows.length > 0 ? table(actions) : note(WORDING.noActions),
  ];
}
