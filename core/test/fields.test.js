import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  calendarDate,
  drawing,
  email,
  instant,
  line,
  optionalEmail,
  paragraphs,
} from '../fields.js';

const accepted = (schema, values) => values.filter((value) => schema.safeParse(value).success);

test('pasted text loses its control characters and keeps what can be seen', () => {
  const pasted = ' Gap\u0000 <6 ft & rising>\u000c 🚧\r\n\ud83dSecond\tline\uffff ';
  assert.equal(paragraphs().parse(pasted), 'Gap <6 ft & rising> 🚧\nSecond\tline');
  assert.equal(line().parse(pasted), 'Gap <6 ft & rising> 🚧 Second line');
});

test('text cleaned on the phone is not changed again by the server, so both seal the same', () => {
  const unit = fc.constantFrom(...'a \t\n\r\0\u0085\u00a0\ufeff', '\ud83d', '\udea7');
  fc.assert(
    fc.property(fc.constantFrom(paragraphs(), line()), fc.string({ unit }), (schema, text) => {
      const cleaned = schema.parse(text);
      assert.ok(cleaned.isWellFormed());
      assert.equal(schema.parse(cleaned), cleaned);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('a note holds 10,000 characters', () => {
  assert.equal(paragraphs().parse('a'.repeat(10_000)).length, 10_000);
  assert.throws(() => paragraphs().parse('a'.repeat(10_001)), /Use at most 10,000 characters/);
});

test('moments become UTC with milliseconds', () => {
  for (const moment of [
    '2027-01-07T16:00:00-08:00',
    '2027-01-08T00:00:00Z',
    '2027-01-08T00:00:00.000Z',
    '2027-01-08T00:00:00.0004Z',
  ]) {
    assert.equal(instant().parse(moment), '2027-01-08T00:00:00.000Z');
  }
  assert.deepEqual(
    accepted(instant(), [
      '2027-01-07',
      '2027-01-07T16:00:00',
      '2027-02-30T00:00:00.000Z',
      '0000-01-01T00:00:00Z',
      '1000-01-01T00:00:00+14:00',
      0,
    ]),
    [],
  );
});

test('a calendar date must exist', () => {
  assert.deepEqual(accepted(calendarDate(), ['2028-02-29', '2027-02-29', '1/7/2027']), [
    '2028-02-29',
  ]);
});

test('an email address ignores case and cannot carry a header', () => {
  assert.equal(email().parse(' Contact@Example.COM '), 'contact@example.com');
  assert.deepEqual(
    accepted(optionalEmail(), [null, ' ', 'contact', 'a@example.com\nBcc: b@example.com']),
    [null, ' '],
  );
});

test('a drawing is path data and nothing else', () => {
  assert.deepEqual(accepted(drawing(), ['M1,2 l-3.5 4z', '', 'M1 2"/><script>', 'L1 2']), [
    'M1,2 l-3.5 4z',
    '',
  ]);
});
