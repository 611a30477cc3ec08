import { Readable } from 'node:stream';
import Papa from 'papaparse';

export const CSV_TYPE = 'text/csv; charset=utf-8';

const NEWLINE = '\r\n';
const ROWS_PER_CHUNK = 500;

// A spreadsheet runs a cell that starts with one of these signs, unless an apostrophe leads it.
// Text that already has such an apostrophe gets one more, so that `unescapeCell` is exact.
const FORMULA = /^'*[=+\-@\t\r]/;

const lines = (rows) => Papa.unparse(rows, { escapeFormulae: FORMULA, newline: NEWLINE }) + NEWLINE;

/** Undoes the apostrophe that keeps a cell from running as a formula. */
export const unescapeCell = (cell) =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;

/**
 * A whole CSV file. The byte order mark makes Excel read it as UTF-8.
 * @param {string[]} headings
 * @param {(string | number | null)[][]} rows
 */
export const writeCsv = (headings, rows) => Papa.BYTE_ORDER_MARK + lines([headings, ...rows]);

async function* generateChunks(columns, records) {
  yield writeCsv(Object.keys(columns), []);
  const cellGetters = Object.values(columns);
  const rows = [];
  for await (const record of records) {
    rows.push(cellGetters.map((getCell) => getCell(record)));
    if (rows.length === ROWS_PER_CHUNK) yield lines(rows.splice(0));
  }
  if (rows.length > 0) yield lines(rows);
}

/**
 * The same file as a stream, which reads `records` no faster than it is itself read.
 * @template T
 * @param {Record<string, (record: T) => string | number | null>} columns By heading, in order.
 * @param {Iterable<T> | AsyncIterable<T>} records
 */
export const streamCsv = (columns, records) =>
  Readable.from(generateChunks(columns, records), { objectMode: false });
