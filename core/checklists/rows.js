import { BOUNDS } from '../bounds.js';
import { Problem } from '../problems.js';
import { counted } from '../words.js';
import {
  CHECKLIST_COLUMNS,
  columnNamed,
  findHeader,
  isFilled,
  REQUIRED_COLUMNS,
} from './columns.js';
import { checklistRowSchema } from './schemas.js';

const FIRST_SECTION = 'General';
const QUOTE_LENGTH = 60;
const QUOTED_HEADINGS = 12;

/** Refuses a file for one fault, at `row` as a spreadsheet numbers it. */
export const badRow = (row, message) =>
  new Problem('invalid_checklist', { message, rows: [{ row, message }] });

function quote(cell) {
  const text = cell.trim();
  return `"${text.slice(0, QUOTE_LENGTH)}${text.length > QUOTE_LENGTH ? '…' : ''}"`;
}

/** @returns {(string | undefined)[]} The column at each position of the header. */
function readColumns({ index, cells }) {
  const columns = cells.map(columnNamed);

  const missing = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
  if (missing.length > 0) {
    const found = cells.filter(isFilled).slice(0, QUOTED_HEADINGS).map(quote);
    throw badRow(
      index + 1,
      `The file needs the columns ${REQUIRED_COLUMNS.join(', ')}. ` +
        `Found: ${found.join(', ') || 'none'}. Missing: ${missing.join(', ')}.`,
    );
  }

  const repeated = columns.find((column, at) => column && columns.indexOf(column) < at);
  if (repeated) throw badRow(index + 1, `There are two ${repeated} columns. Remove one.`);
  return columns;
}

function describe({ path: [column], message }, values) {
  const found = isFilled(values[column]) ? quote(values[column]) : 'empty';
  return `The ${column} is ${found}. ${message}.`;
}

/** @returns {{ item: object } | { message: string }} */
function readRow(cells, columns) {
  // An unquoted separator pushes the rest of a row to the right, and would cut its text short.
  const stray = cells.slice(columns.length).find(isFilled);
  if (stray) {
    return {
      message: `${quote(stray)} stands past the last column. Put quotes around text that has a comma.`,
    };
  }

  const values = Object.fromEntries(
    CHECKLIST_COLUMNS.map((column) => [column, cells[columns.indexOf(column)] ?? '']),
  );
  const { data: item, error } = checklistRowSchema.safeParse(values);
  return { item, message: error?.issues.map((issue) => describe(issue, values)).join(' ') };
}

/**
 * Turns the cells of a checklist file into items, all or none.
 * @param {string[][]} rows Every row, blank ones too, so that numbers match the spreadsheet's.
 * @throws {Problem} `invalid_checklist` with every bad row, or `too_large`.
 */
export function readChecklistRows(rows) {
  if (!rows.some((cells) => cells.some(isFilled))) throw badRow(1, 'The file is empty.');
  const header = findHeader(rows);
  const columns = readColumns(header);

  const body = rows.flatMap((cells, index) =>
    index > header.index && cells.some(isFilled) ? { row: index + 1, cells } : [],
  );
  if (body.length === 0) throw badRow(header.index + 2, 'Add a question below the header.');
  if (body.length > BOUNDS.checklistRows) {
    const most = counted(BOUNDS.checklistRows, 'item');
    throw new Problem('too_large', {
      message: `A checklist holds at most ${most}. This file has ${counted(body.length, 'row')}.`,
    });
  }

  const items = [];
  const faults = [];
  for (const { row, cells } of body) {
    const { item, message } = readRow(cells, columns);
    if (message) faults.push({ row, message });
    else items.push({ ...item, section: item.section || items.at(-1)?.section || FIRST_SECTION });
  }
  if (faults.length > 0) throw new Problem('invalid_checklist', { rows: faults });
  return items;
}
