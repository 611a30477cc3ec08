import { add } from 'date-fns/add';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { addCalendarDays, countCalendarDays, dateIn, formatCalendarDate } from '../dates.js';

/** @typedef {'day' | 'week' | 'month' | 'year'} Unit Weeks start on Monday. */

// A trend is drawn in the first unit whose `upToDays` covers it.
const UNITS = {
  day: { startOf: startOfDay, upToDays: 31, pattern: 'MMM d' },
  week: { startOf: startOfISOWeek, upToDays: 100, pattern: 'MMM d' },
  month: { startOf: startOfMonth, upToDays: 1100, pattern: 'MMM' },
  year: { startOf: startOfYear, upToDays: Infinity, pattern: 'yyyy' },
};

/** The first day of the period that holds `date`, or of the one `offset` periods on. */
export const getPeriodStart = (date, unit, offset = 0) =>
  dateIn(add(UNITS[unit].startOf(parseISO(date)), { [`${unit}s`]: offset }));

/** The last whole period before the one that holds `date`. */
export const previousPeriod = (date, unit) => ({
  from: getPeriodStart(date, unit, -1),
  to: addCalendarDays(getPeriodStart(date, unit), -1),
});

/** @returns {{ unit: Unit, starts: string[] }} The periods of a trend between two dates. */
export function trendPeriods(first, last) {
  const days = countCalendarDays(first, last);
  const unit = Object.keys(UNITS).find((name) => days < UNITS[name].upToDays);
  const starts = [];
  for (
    let start = getPeriodStart(first, unit);
    start <= last;
    start = getPeriodStart(start, unit, 1)
  ) {
    starts.push(start);
  }
  return { unit, starts };
}

/** A short name for each point of a trend. Months get their year once a name could come twice. */
export function trendLabels({ trend, trendUnit }) {
  const needsYear =
    trendUnit === 'month' && countCalendarDays(trend[0].date, trend.at(-1).date) >= 365;
  const pattern = needsYear ? 'MMM yyyy' : UNITS[trendUnit].pattern;
  return trend.map(({ date }) => formatCalendarDate(date, pattern));
}
