import { memoize } from 'es-toolkit';
import { addCalendarDays, countCalendarDays, dateIn, formatDate } from '../dates.js';
import { severityOf } from '../inspections/severity.js';
import { counted } from '../words.js';
import { isClosed } from './status.js';

// Everywhere here, `today` is the date in the company's time zone.

/** The headings of a list in urgency order. */
export const DUE_BUCKETS = {
  overdue: { label: 'Overdue', tone: 'danger' },
  week: { label: 'Due this week', tone: 'neutral' },
  later: { label: 'Later', tone: 'neutral' },
  closed: { label: 'Closed', tone: 'success' },
};

export const defaultDueDate = (severity, today) =>
  addCalendarDays(today, severityOf(severity).daysToFix);

export const isOverdue = (action, today) =>
  !isClosed(action) && action.dueDate !== null && action.dueDate < today;

/** "This week" is the seven days that start today. */
export const weekEndOf = memoize((today) => addCalendarDays(today, 6));

/** @returns {keyof typeof DUE_BUCKETS} */
export function dueBucketOf(action, today) {
  if (isClosed(action)) return 'closed';
  if (isOverdue(action, today)) return 'overdue';
  return action.dueDate !== null && action.dueDate <= weekEndOf(today) ? 'week' : 'later';
}

const NEAR_DAYS = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** `Today, Jan 7` or `Jan 21` */
export function formatDueDate(dueDate, today) {
  const day = NEAR_DAYS[countCalendarDays(today, dueDate)];
  return day ? `${day}, ${formatDate(dueDate, today)}` : formatDate(dueDate, today);
}

/**
 * `3 days overdue`, `Due today`, `Due Jan 10` or `Closed Jan 8`
 * @returns {{ label: string, tone: string }}
 */
export function dueBadgeOf(action, { today, timeZone }) {
  const { dueDate, closedAt } = action;
  if (isClosed(action)) {
    return { label: `Closed ${formatDate(dateIn(closedAt, timeZone), today)}`, tone: 'success' };
  }
  if (dueDate === null) return { label: 'No due date', tone: 'neutral' };

  const days = countCalendarDays(today, dueDate);
  if (days < 0) return { label: `${counted(-days, 'day')} overdue`, tone: 'danger' };
  const day = NEAR_DAYS[days]?.toLowerCase() ?? formatDate(dueDate, today);
  return { label: `Due ${day}`, tone: 'neutral' };
}
