import assert from 'node:assert/strict';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import JSZip from 'jszip';
import { readChecklistFile, writeChecklistFile } from '../logic/checklistFile.js';
import { streamCsv, writeCsv } from '../reports/csv.js';
import { aJpeg } from './support/images.js';

const HEADER = 'section,question,standardCode,standardUrl,weight';
const PLAIN = `${HEADER}
Café,"Is the cook’s 12"" slicer guarded, clean and dry?",Rule § 4,https://example.com/4,5
Café,Is the floor dry?,,,1
`;
const UNCITED = { section: 'Café', standardCode: '', standardUrl: '', recommendation: '' };
const ITEMS = [
  {
    ...UNCITED,
    question: 'Is the cook’s 12" slicer guarded, clean and dry?',
    standardCode: 'Rule § 4',
    standardUrl: 'https://example.com/4',
    weight: 5,
  },
  { ...UNCITED, question: 'Is the floor dry?', weight: 1 },
];

const read = (content) => readChecklistFile(Buffer.from(content));
const refusalOf = (content) =>
  read(content).then(
    () => assert.fail('The file was accepted'),
    (problem) => problem.toJSON(),
  );
const separatedBy = (separator) => PLAIN.replace(/,(?! )/g, separator);

const SAME_CHECKLIST = {
  'plain UTF-8': PLAIN,
  'a byte order mark and Windows line ends': `\uFEFF${PLAIN.replaceAll('\n', '\r\n')}`,
  'Windows-1252': iconv.encode(PLAIN, 'windows-1252'),
  'UTF-16 and tabs': iconv.encode(separatedBy('\t'), 'utf-16'),
  'semicolons, a decimal comma and empty rows': `${separatedBy(';').replace(';5', ';5,0')};;;;\n\n`,
  'a title that starts like a picture file': `BMW plant canteen\n\n${PLAIN}`,
  'loose headings': PLAIN.replace(
    HEADER,
    ' SECTION,Question,Standard Code,standard_url,Weight,Owner',
  ),
  'merged section cells': PLAIN.replace('Café,Is the floor', ',Is the floor'),
};
for (const [kind, content] of Object.entries(SAME_CHECKLIST)) {
  test(`reads a file with ${kind}`, async () => assert.deepEqual(await read(content), ITEMS));
}

test('keeps a lone degree sign in an English UTF-8 file', async () => {
  const question = 'Is the water in the tank at the end of the line at 95°F?';
  const [item] = await read(`${HEADER}\nA,${question},,,1`);
  assert.equal(item.question, question);
});

test('takes columns in any order, and starts in the section General', async () => {
  const items = await read(
    'weight,standardUrl,standardCode,question,section\n1.0,,,Is the floor dry?,',
  );
  assert.deepEqual(items, [{ ...ITEMS[1], section: 'General' }]);
});

test('names every bad row as a spreadsheet numbers it, with the value found', async () => {
  const lines = [
    'Yard walk',
    HEADER,
    'A,"Two\nlines?",,,3',
    '',
    'A, ,,,3',
    'A,B?,,http://example.com,3',
    'A,B?,,javascript:x,2.5',
    'A,B?,,,3,tidy',
  ];
  assert.deepEqual((await refusalOf(lines.join('\n'))).rows, [
    { row: 5, message: 'The question is empty. Enter a question.' },
    { row: 6, message: 'The standardUrl is "http://example.com". Enter a full https link.' },
    {
      row: 7,
      message:
        'The standardUrl is "javascript:x". Enter a full https link. The weight is "2.5". Enter a whole number from 1 to 5.',
    },
    {
      row: 8,
      message: '"tidy" stands past the last column. Put quotes around text that has a comma.',
    },
  ]);
});

for (const [kind, content, row, message] of [
  ['nothing in it', '', 1, /empty/],
  ['only a header', HEADER, 2, /Add a question/],
  ['other columns', 'Item;Notes\n1;Horn', 1, /needs the columns section, .*Found: "Item", "Notes"/],
  ['a column twice', `${HEADER},Weight\nA,B?,,,1,5`, 1, /two weight columns/],
  ['a quote left open', `${HEADER}\nA,B?,,,1\nA,"C?,,,1\nA,D?,,,1`, 3, /quotation mark/],
]) {
  test(`says what is wrong with a file that has ${kind}`, async () => {
    const [fault] = (await refusalOf(content)).rows;
    assert.equal(fault.row, row);
    assert.match(fault.message, message);
  });
}

test('refuses a workbook or a picture by name', async () => {
  const type = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet.main+xml';
  const workbook = await new JSZip()
    .file('[Content_Types].xml', `<Types><Override ContentType="${type}"/></Types>`)
    .generateAsync({ type: 'nodebuffer' });
  assert.match((await refusalOf(workbook)).message, /an Excel workbook, not a CSV file/);
  assert.match((await refusalOf(await aJpeg())).message, /a JPG picture, not a CSV file/);
});

test('any bytes are refused with a reason', () =>
  fc.assert(
    fc.asyncProperty(fc.uint8Array(), async (bytes) => {
      assert.equal((await refusalOf(bytes)).code, 'invalid_checklist');
    }),
  ));

test('what is written reads back to the letter', () => {
  const cell = fc
    .string({ unit: fc.constantFrom(...`=+-@'",;| añ§😀`) })
    .map((value) => value.trim())
    .filter(Boolean);
  const item = fc
    .record({ section: cell, question: cell, standardCode: cell })
    .map((cells) => ({ ...ITEMS[0], ...cells, recommendation: `${cells.question}\n- Sweep` }));
  return fc.assert(
    fc.asyncProperty(fc.array(item, { minLength: 1 }), async (items) => {
      assert.deepEqual(await read(writeChecklistFile(items)), items);
    }),
  );
});

test('no exported text runs as a formula, and numbers stay numbers', () => {
  const csv = writeCsv(['A'], [['=1+1\n2', '+1', '-1', '@A', -1, null]]);
  assert.equal(csv, `\uFEFFA\r\n"'=1+1\n2","'+1","'-1","'@A",-1,\r\n`);
});

test('a streamed export is the same file', async () => {
  const numbers = Array.from({ length: 1201 }, (_, index) => index);
  const toRow = (number) => [number, `=${number}`];
  const columns = { A: (number) => number, B: (number) => `=${number}` };
  const streamed = await text(streamCsv(columns, numbers).setEncoding('utf8'));
  assert.equal(streamed, writeCsv(['A', 'B'], numbers.map(toRow)));
});
