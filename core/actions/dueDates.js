import { addCalendarDays } from '../dates.js';
import { severityOf } from '../inspections/severity.js';

/** @param {string} today The date in the company's time zone. */
export const defaultDueDate = (severity, today) =>
  addCalendarDays(today, severityOf(severity).daysToFix);

export const isOverdue = (action, today) =>
  action.status !== 'closed' && action.dueDate !== null && action.dueDate < today;
