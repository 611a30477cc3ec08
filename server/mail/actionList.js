import { dueBadgeOf } from '@toeboard/core/actions/dueDates.js';
import { isReadyToVerify, statusBadgeOf } from '@toeboard/core/actions/status.js';
import { severityOf } from '@toeboard/core/inspections/severity.js';
import { shortened } from '@toeboard/core/words.js';
import { compact } from 'es-toolkit';

const MOST_LISTED = 25;
const TITLE_LENGTH = 200;
const SUBJECT_TITLE_LENGTH = 60;

/** All that a mail's list needs of an action. */
export const LISTED_FIELDS = [
  'id',
  'title',
  'siteName',
  'severity',
  'status',
  'dueDate',
  'fixReportedAt',
];

export const briefTitleOf = ({ title }) => shortened(title, SUBJECT_TITLE_LENGTH);

const entryOf = (action, calendar) => ({
  title: shortened(action.title, TITLE_LENGTH),
  detail: compact([
    action.siteName,
    severityOf(action.severity).label,
    dueBadgeOf(action, calendar).label,
    isReadyToVerify(action) && statusBadgeOf(action).label,
  ]).join(' · '),
});

/** The blocks that list actions in a mail. The rest of a long list is only counted. */
export const actionList = (actions, calendar) => [
  { list: actions.slice(0, MOST_LISTED).map((action) => entryOf(action, calendar)) },
  actions.length > MOST_LISTED && { note: `And ${actions.length - MOST_LISTED} more.` },
];
