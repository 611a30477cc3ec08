import { z } from 'zod';
import { BOUNDS } from './bounds.js';
import { formatCount } from './words.js';

// PostgreSQL and Word refuse these, and UTF-8 cannot carry a lone surrogate. Stripping them here
// means that the phone and the server seal the same bytes.
const UNPRINTABLE = /(?![\t\n])[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu;
const stripUnprintable = (value) => value.replace(UNPRINTABLE, '');
const joinLines = (value) => value.replace(/[\t\n]+/g, ' ');
const tooLong = (max) => `Use at most ${formatCount(max)} characters`;
const IN_UTC = /\.\d{3}Z$/;
const BAD_EMAIL = 'Enter a valid email address';

/** Lets a field be left out or null, and gives it `empty` then. */
export const orEmpty = (schema, empty = null) =>
  schema.nullish().transform((value) => value ?? empty);

/** Text that may run over several lines. */
export const paragraphs = (max = BOUNDS.noteLength) =>
  z.string().overwrite(stripUnprintable).trim().max(max, tooLong(max));

/** One line of text, safe in a mail header. */
export const line = (max = BOUNDS.lineLength) => paragraphs(max).overwrite(joinLines);

/** Text whose outer spaces mean something. */
export const untrimmed = (max) => z.string().overwrite(stripUnprintable).max(max, tooLong(max));

/** Text that must not be missing or blank; `message` says what to enter. */
export const required = (schema, message) => z.string(message).pipe(schema.min(1, message));

export const id = (message = 'That is not a valid id') => z.uuid(message).toLowerCase();

export const email = () =>
  z.string(BAD_EMAIL).trim().toLowerCase().max(254, BAD_EMAIL).pipe(z.email(BAD_EMAIL));

/** An email address, or '' for none. */
export const optionalEmail = () =>
  orEmpty(z.string(BAD_EMAIL).trim(), '').pipe(z.union([z.literal(''), email()], BAD_EMAIL));

/** A moment, normalized to UTC with milliseconds so that two of them compare as strings. */
export const instant = () =>
  z.iso
    .datetime({ offset: true, error: 'Enter a valid date and time' })
    .transform((value) => (IN_UTC.test(value) ? value : new Date(value).toISOString()))
    .pipe(z.string().regex(/^[12]/, 'Enter a valid date and time'));

/** A day with no time zone, as `YYYY-MM-DD`. */
export const calendarDate = () =>
  z.iso.date('Enter a valid date').regex(/^[12]/, 'Enter a valid date');

export const sha256 = () => z.hash('sha256', { error: 'That is not a SHA-256 hash' }).toLowerCase();

/** SVG path data and nothing else, so that it can stand in a report's markup. */
export const drawing = () =>
  z
    .string()
    .trim()
    .max(BOUNDS.drawingLength, 'The drawing is too detailed. Clear it and draw again')
    .regex(/^(?:m[mlhvcsqtaze\d \n,.+-]*)?$/i, 'That is not a drawing');
