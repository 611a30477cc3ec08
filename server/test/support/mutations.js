import { isPlainObject } from 'es-toolkit';
import fc from 'fast-check';

const oneOf = fc.constantFrom;

const ODD_PIECE = fc.oneof(
  oneOf(' ', '\0', 'a\ud800', '\u202e\uffff', 'a\r\nBcc: b@example.com', '🦺', 'İß', '..'),
  oneOf('?', '??', ':a', '$1', "'", '"', '\\', '%_', '{a,b}', '{site}', '<b>&', '=1+1', 'NULL'),
);
const ODD_TEXT = fc.oneof(
  { weight: 4, arbitrary: fc.string({ unit: ODD_PIECE }) },
  oneOf('__proto__', 'constructor', 'toString'),
  oneOf(100, 300, 1000, 10_000).map((length) => '安'.repeat(length)),
  fc.string({ unit: 'binary' }),
);
const ODD_NUMBER = oneOf(0, 1, -1, 4, 0.5, 90, -180, 5e-324, 2 ** 31, 2 ** 53 - 1, 1e21, 1e308);
const ODD_DATE = oneOf('1000-01-01', '1582-10-10', '1883-11-18', '2024-02-29', '2999-12-31');
const ODD_TIME = oneOf('00:00:00Z', '00:00:00+23:59', '23:59:59.999999999-23:59', '12:00Z');
const ODD_ZONE = oneOf('Pacific/Kiritimati', 'Etc/GMT+12', 'asia/kathmandu', 'EST', 'Mars/Gale');
const ODD_EMAIL = oneOf("o'a+b", 'A', 'a'.repeat(240)).map((name) => `${name}@example.com`);
const ODD_DRAWING = oneOf('M', 'M1e999 -.', 'm0 0a0 0 0 0 0 0 0z');
const joined = (separator, ...parts) => fc.tuple(...parts).map((all) => all.join(separator));

const KINDS_OF_TEXT = [
  [/^[\da-f]{64}$/, fc.stringMatching(/^[\da-fA-F]{64}$/)],
  [/^[\d-]{10}$/, ODD_DATE],
  [/^[\d-]{10}T/, joined('T', ODD_DATE, ODD_TIME)],
  [/^\d+_/, joined('_', ODD_NUMBER, oneOf(0, -4), fc.uuid())],
  [/^America\//, ODD_ZONE],
  [/@/, ODD_EMAIL],
  [/^M\d/, ODD_DRAWING],
];

/** Odd values of the same kind as `value`, which stand a good chance of passing validation. */
function alike(value, ids) {
  if (Buffer.isBuffer(value)) return damaged(value);
  if (Array.isArray(value)) return fc.shuffledSubarray([...value, ...value]);
  if (typeof value === 'number') return ODD_NUMBER;
  if (typeof value === 'boolean') return fc.boolean();
  if (/^[\da-f-]{36}$/.test(value)) return fc.oneof(oneOf(...ids), fc.uuid());
  return KINDS_OF_TEXT.find(([pattern]) => pattern.test(value))?.[1] ?? ODD_TEXT;
}

const damaged = (bytes) =>
  fc
    .tuple(fc.nat(bytes.length), fc.uint8Array(), fc.nat(bytes.length))
    .map(([end, noise, start]) =>
      Buffer.concat([bytes.subarray(0, end), noise, bytes.subarray(start)]),
    );

const placesIn = (value, path = []) =>
  Array.isArray(value) || isPlainObject(value)
    ? Object.entries(value).flatMap(([key, inner]) => [
        { path: [...path, key], value: inner },
        ...placesIn(inner, [...path, key]),
      ])
    : [];

function replaced(whole, [key, ...rest], value) {
  if (key === undefined) return value;
  const copy = Array.isArray(whole) ? [...whole] : { ...whole };
  return Object.assign(copy, { [key]: replaced(whole?.[key], rest, value) });
}

/**
 * `parts` with a few of the values inside them replaced: mostly by their like, at times by anything.
 * @param {Record<string, object>} parts Such as a request's `params`, `query` and `body`.
 * @param {string[]} ids Of things that exist, to put in one another's places.
 */
export function mutationsOf(parts, ids) {
  const edits = placesIn(parts)
    .filter(({ path }) => path.length > 1)
    .map(({ path, value }) =>
      fc
        .oneof({ weight: 6, arbitrary: alike(value, ids) }, fc.jsonValue(), oneOf(null, undefined))
        .map((replacement) => [path, replacement]),
    );
  return fc
    .array(fc.oneof(...edits), { minLength: 1, maxLength: Math.ceil(edits.length / 5) })
    .map((chosen) => chosen.reduce((whole, edit) => replaced(whole, ...edit), parts));
}
