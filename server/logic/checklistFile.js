import { isUtf8 } from 'node:buffer';
import {
  CHECKLIST_COLUMNS,
  columnNamed,
  findHeader,
  HEADER_SEARCH_ROWS,
} from '@toeboard/core/checklists/columns.js';
import { badRow, readChecklistRows } from '@toeboard/core/checklists/rows.js';
import { Problem } from '@toeboard/core/problems.js';
import chardet from 'chardet';
import { maxBy } from 'es-toolkit';
import { fileTypeFromBuffer } from 'file-type';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { unescapeCell, writeCsv } from '../reports/csv.js';

const SEPARATORS = [',', ';', '\t', '|'];
const FILE_KINDS = {
  xlsx: 'an Excel workbook',
  xlsm: 'an Excel workbook',
  cfb: 'an older Excel workbook or Office document',
  ods: 'an OpenDocument workbook',
  docx: 'a Word document',
};

const notCsv = (kind) =>
  new Problem('invalid_checklist', {
    message: `That is ${kind}, not a CSV file. Save the checklist as "CSV UTF-8" and upload that.`,
    rows: [],
  });

function nameKind({ ext, mime }) {
  const noun = mime.startsWith('image/') ? 'picture' : 'file';
  return FILE_KINDS[ext] ?? `a ${ext.toUpperCase()} ${noun}`;
}

/** The right separator is the one that yields our header. Title rows mislead Papa's own guess. */
function findLayout(text) {
  const layouts = SEPARATORS.map((delimiter) => ({
    delimiter,
    header: findHeader(Papa.parse(text, { delimiter, preview: HEADER_SEARCH_ROWS }).data),
  }));
  return maxBy(layouts, ({ header }) => header?.likeness ?? 0);
}

/**
 * Reads a built-in or uploaded checklist.
 * @param {Buffer} bytes
 * @returns {Promise<object[]>} Its items, in order and without ids.
 * @throws {Problem} `invalid_checklist` or `too_large`
 */
export async function readChecklistFile(bytes) {
  // chardet takes English UTF-8 with only a few signs such as ° for Latin-1.
  const encoding = isUtf8(bytes) ? 'utf-8' : chardet.detect(bytes);
  if (!iconv.encodingExists(encoding)) throw notCsv('data in an unknown encoding');
  const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');

  const { delimiter, header } = findLayout(text);
  // Asked only now, since a title such as "BMW plant" starts with the signature of a picture.
  if (!header?.cells.some(columnNamed)) {
    const type = await fileTypeFromBuffer(bytes);
    if (type) throw notCsv(nameKind(type));
  }

  const { data, errors } = Papa.parse(text, { delimiter, transform: unescapeCell });
  if (errors.length > 0) {
    throw badRow(
      errors[0].row + 1,
      'A quotation mark is out of place. Close each quoted cell, and double any mark inside it.',
    );
  }
  return readChecklistRows(data);
}

/** The file that `readChecklistFile` reads back as the same items. */
export const writeChecklistFile = (items) =>
  writeCsv(
    CHECKLIST_COLUMNS,
    items.map((item) => CHECKLIST_COLUMNS.map((column) => item[column])),
  );
