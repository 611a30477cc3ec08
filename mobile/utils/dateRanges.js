import { getPeriodStart, previousPeriod } from '@toeboard/core/analytics/periods.js';
import { addCalendarDays } from '@toeboard/core/dates.js';

const since = (unit, offset) => (today) => ({ from: getPeriodStart(today, unit, offset) });

/** The ready-made choices of dates. Each `on(today)` gives its `from` and `to`, where it has them. */
export const DATE_RANGES = {
  'this-month': { label: 'This month', on: since('month') },
  'last-month': { label: 'Last month', on: (today) => previousPeriod(today, 'month') },
  '30-days': { label: 'Last 30 days', on: (today) => ({ from: addCalendarDays(today, -29) }) },
  '3-months': { label: 'Last 3 months', on: since('month', -2) },
  '6-months': { label: 'Last 6 months', on: since('month', -5) },
  '12-months': { label: 'Last 12 months', on: since('month', -11) },
  all: { label: 'All time', on: () => ({}) },
};

export const DEFAULT_RANGE = '6-months';
export const CUSTOM_RANGE = 'custom';
