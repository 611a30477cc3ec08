import { isOverdue } from '@toeboard/core/actions/dueDates.js';
import { statusBadgeOf } from '@toeboard/core/actions/status.js';
import { countCalendarDays, dateIn } from '@toeboard/core/dates.js';
import { severityOf } from '@toeboard/core/inspections/severity.js';
import { streamCsv } from './csv.js';

const createColumns = ({ today, timeZone }) => ({
  Action: (action) => action.title,
  Status: (action) => statusBadgeOf(action).label,
  'Due date': (action) => action.dueDate,
  'Days overdue': (action) =>
    isOverdue(action, today) ? countCalendarDays(action.dueDate, today) : null,
  Severity: (action) => severityOf(action.severity).label,
  Site: (action) => action.siteName,
  Client: (action) => action.client,
  Assignee: (action) => action.assigneeName,
  'Responsible party': (action) => action.responsibleParty,
  'Responsible email': (action) => action.responsibleEmail,
  Finding: (action) => action.notes,
  'Checklist item': (action) => action.question,
  Standard: (action) => action.standardCode,
  Inspector: (action) => action.inspectorName,
  'Closed on': ({ closedAt }) => closedAt && dateIn(closedAt, timeZone),
  'Closed by': (action) => action.closedByName,
  'Close note': (action) => action.closeNote,
});

/** @param {AsyncIterable<object>} actions As `GET /actions` gives them. */
export const streamActionsCsv = (actions, calendar) => streamCsv(createColumns(calendar), actions);
