import { tz, TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const ISO_DATE = 'yyyy-MM-dd';

/**
 * @param {Date | string | number} moment
 * @param {string} pattern A date-fns pattern.
 * @param {string} [timeZone] The device's own when left out.
 */
export const formatMoment = (moment, pattern, timeZone) =>
  format(moment, pattern, { in: timeZone && tz(timeZone) });

/** The calendar date that it is in `timeZone` at `moment`. */
export const dateIn = (moment, timeZone) => formatMoment(moment, ISO_DATE, timeZone);

/** The moment at which it is `hour` o'clock on `date` in `timeZone`. */
export function momentOn(date, timeZone, hour = 0) {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(new TZDate(year, month - 1, day, hour, timeZone)).toISOString();
}

// A calendar date (`YYYY-MM-DD`) is parsed and formatted in the system time zone. The result is
// the same in every zone and needs no Intl call, which is slow on phones.

export const addCalendarDays = (date, days) => format(addDays(parseISO(date), days), ISO_DATE);

export const countCalendarDays = (from, to) =>
  differenceInCalendarDays(parseISO(to), parseISO(from));

/** @param {string} pattern A date-fns pattern. */
export const formatCalendarDate = (date, pattern) => format(parseISO(date), pattern);

/** `Jan 7`, with the year unless it is that of `today`. */
export function formatDate(date, today) {
  const isThisYear = date.slice(0, 4) === today?.slice(0, 4);
  return formatCalendarDate(date, isThisYear ? 'MMM d' : 'MMM d, yyyy');
}

/** `January 7, 2027` */
export const formatLongDate = (date) => formatCalendarDate(date, 'MMMM d, yyyy');

/** `4:00 PM` */
export const formatTime = (moment, timeZone) => formatMoment(moment, 'h:mm a', timeZone);
