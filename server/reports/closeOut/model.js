import { dueBadgeOf, isOverdue } from '@toeboard/core/actions/dueDates.js';
import { fixPhotosOf, historyOf } from '@toeboard/core/actions/history.js';
import {
  isClosed,
  isReadyToVerify,
  needsFixing,
  statusBadgeOf,
} from '@toeboard/core/actions/status.js';
import { countCalendarDays, dateIn, formatDate, formatLongDate } from '@toeboard/core/dates.js';
import { listFindings } from '@toeboard/core/inspections/findings.js';
import { footerSiteOf, formatSigningTime } from '@toeboard/core/reports/facts.js';
import { describeFindings } from '@toeboard/core/reports/findings.js';
import { counted } from '@toeboard/core/words.js';
import { compact, groupBy, uniq, zipWith } from 'es-toolkit';

const hasItsFile = ({ sha256, remoteKey }) => !sha256 || Boolean(remoteKey);

function closureFacts({ dueDate, closedAt, closedByName }, timeZone) {
  const closedOn = dateIn(closedAt, timeZone);
  const daysLate = countCalendarDays(dueDate, closedOn);
  const timing = daysLate > 0 ? `${counted(daysLate, 'day')} late` : 'on time';
  return [
    { label: 'Closed', value: `${formatDate(closedOn)}, ${timing}` },
    { label: 'Closed by', value: closedByName },
  ];
}

function evidenceOf(events, timeZone) {
  const ofTheFix = fixPhotosOf(events.filter(hasItsFile));
  const asideOf = ({ event, sha256, headline }) =>
    event.remoteKey && !ofTheFix.includes(sha256) && { image: sha256, description: headline };
  return {
    photos: ofTheFix.map((image) => ({ image, description: 'The fix' })),
    history: historyOf(events, { timeZone }).map((entry) => ({ ...entry, aside: asideOf(entry) })),
  };
}

function describeAction(action, events, { people, calendar }) {
  const { timeZone, today } = calendar;
  const assignee = people.find(({ id }) => id === action.assigneeId)?.name;
  const status = statusBadgeOf(action);
  return {
    title: action.title,
    responsible: action.responsibleParty || assignee || 'Unassigned',
    due: formatDate(action.dueDate, today),
    badges: isClosed(action)
      ? [dueBadgeOf(action, calendar)]
      : compact([status, isOverdue(action, today) && dueBadgeOf(action, calendar)]),
    facts: [
      { label: 'Responsible', value: action.responsibleParty || action.responsibleEmail || '—' },
      { label: 'Assignee', value: assignee ?? 'Unassigned' },
      { label: 'Due', value: formatDate(action.dueDate) },
      { label: 'Status', value: status.label },
      ...(isClosed(action) ? closureFacts(action, timeZone) : []),
    ],
    closeNote: isClosed(action) ? action.closeNote : '',
    ...evidenceOf(events, timeZone),
  };
}

function figuresOf(actions, today) {
  const count = (test) => actions.filter(test).length;
  const overdue = count((action) => isOverdue(action, today));
  const isDone = actions.length > 0 && actions.every(isClosed);
  return [
    {
      label: 'Closed',
      value: `${count(isClosed)} of ${actions.length}`,
      tone: isDone ? 'success' : 'primary',
    },
    { label: 'Still to fix', value: count(needsFixing) },
    { label: 'Ready to verify', value: count(isReadyToVerify) },
    { label: 'Overdue', value: overdue, tone: overdue > 0 && 'danger' },
  ];
}

/** Everything that a close-out report says. Its findings are numbered as in the inspection's report. */
export function buildCloseOut({ content, checklist, people, branding, timeZone, now }) {
  const { inspection } = content;
  const calendar = { timeZone, today: dateIn(now, timeZone) };
  const date = dateIn(inspection.startedAt, timeZone);
  const eventsByAction = groupBy(content.actionEvents, (event) => event.actionId);
  const printable = { ...content, photos: content.photos.filter(hasItsFile) };
  const findings = zipWith(
    describeFindings(printable, checklist.items, { previousVisit: null, people, date }),
    listFindings(content, checklist.items),
    (finding, { action }) => ({
      ...finding,
      action: action && describeAction(action, eventsByAction[action.id], { people, calendar }),
    }),
  );
  const photos = [...content.photos, ...content.actionEvents].filter(({ remoteKey }) => remoteKey);
  const printedOn = formatLongDate(calendar.today);

  return {
    title: 'Close-out report',
    siteName: inspection.siteName,
    subtitle: compact([inspection.client, checklist.title]).join(' · '),
    date,
    printedOn,
    branding,
    figures: figuresOf(content.actions, calendar.today),
    facts: [
      { label: 'Inspected', value: formatLongDate(date) },
      { label: 'Inspector', value: inspection.inspectorName },
      { label: 'Site contact', value: inspection.contactName || '—' },
      { label: 'As of', value: formatSigningTime(now, timeZone) },
    ],
    findings,
    images: uniq([branding.logo, ...photos.map(({ sha256 }) => sha256)]),
    footer: `${footerSiteOf(inspection)} · Close-out as of ${printedOn}`,
  };
}
