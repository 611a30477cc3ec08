import { compact, pickBy } from 'es-toolkit';
import { dateIn } from '../dates.js';
import { deriveEventId } from '../records/ids.js';
import { defaultsFor } from './defaults.js';
import { asRaised, DETAILS, hasChanged, raisedEntry } from './details.js';
import { REOPENED } from './edits.js';
import { isClosed, isReadyToVerify } from './status.js';
import { touchedActions } from './touched.js';

function missingDetails(change, { before, after }, timeZone) {
  if (after.title && after.dueDate) return {};
  const observation = change.get(after.observationId);
  const item = change.items.find(({ id }) => id === observation.itemId);
  const known = before ?? defaultsFor({ observation, item }, dateIn(change.author.now, timeZone));
  return { title: after.title || known.title, dueDate: after.dueDate ?? known.dueDate };
}

function closureOf({ before, after }, { user, now }) {
  const isSameClosure =
    before && isClosed(before) && [null, before.closedAt].includes(after.closedAt);
  if (isSameClosure) return { closedAt: before.closedAt, reopenReason: '' };
  return {
    closedAt: after.closedAt && after.closedAt <= now ? after.closedAt : after.updatedAt,
    closedByName: user?.name ?? after.closedByName,
    // Or the last reason would pass for the next one.
    reopenReason: '',
  };
}

function standingOf(touched, author) {
  const { before, after, events } = touched;
  if (isClosed(after)) return closureOf(touched, author);
  if (before && isClosed(before)) return REOPENED;

  const rejectsThisFix = ({ kind, createdAt }) =>
    kind === 'sent_back' && createdAt >= after.fixReportedAt;
  const isOpen = after.status === 'open' || (after.fixReportedAt && events.some(rejectsThisFix));
  return { closedAt: null, ...(isOpen && { status: 'open', fixReportedAt: null }) };
}

function statusEntry(before, after) {
  if (isClosed(after)) {
    if (!isClosed(before) || before.closedAt !== after.closedAt) {
      return { kind: 'closed', text: after.closeNote };
    }
    const isReworded = before.closeNote !== after.closeNote;
    return isReworded && { kind: 'changed', text: `The close note now reads: ${after.closeNote}` };
  }
  if (isClosed(before)) return { kind: 'reopened', text: after.reopenReason };
  if (before.status === after.status || isReadyToVerify(after)) return null;
  if (after.status === 'in_progress') return { kind: 'started' };
  return isReadyToVerify(before)
    ? { kind: 'sent_back' }
    : { kind: 'changed', text: 'Moved back to Open' };
}

/**
 * The entries that a write's own events leave untold. An event can also tell of an edit that lost
 * its conflict or was refused; a correction then says what stands.
 */
function untoldEntries({ before, after, events }, people) {
  const previous = before ?? asRaised(after);
  const lastOf = (...kinds) => events.findLast(({ kind }) => kinds.includes(kind));
  const unlessTold = (entry) => entry && !lastOf(entry.kind) && entry;

  const details = DETAILS.map((detail) => {
    const told = lastOf(detail.kind);
    const isChanged = hasChanged(detail, previous, after);
    if (!told && !isChanged) return null;
    const text = detail.textOf(after, people);
    return told?.text !== text && { kind: detail.kind, text, isCorrection: !isChanged };
  });
  const stayedClosed = isClosed(after) && lastOf('closed', 'reopened')?.kind === 'reopened';
  return compact([
    !before && unlessTold(raisedEntry(after)),
    ...details,
    unlessTold(statusEntry(previous, after)) ||
      (stayedClosed && { kind: 'closed', text: after.closeNote, isCorrection: true }),
  ]);
}

function addHistory(change, action, entries) {
  const { now, stamp } = change.author;
  entries.forEach(({ isCorrection, ...entry }, index) =>
    change.amend({
      type: 'actionEvent',
      id: deriveEventId(action.id, `${entry.kind} ${stamp}`),
      actionId: action.id,
      createdAt: new Date(Date.parse(action.updatedAt) + index).toISOString(),
      ...entry,
      ...(isCorrection && { authorId: null, authorName: '', createdAt: now }),
    }),
  );
}

/**
 * Completes the actions that a write touches: a missing title or due date, who closed it and when,
 * and history for whatever the write did not itself describe.
 * @param {import('../sync/InspectionChange.js').InspectionChange} change
 * @param {{ people: object[], timeZone: string }} company
 */
export function settleActions(change, { people, timeZone }) {
  for (const touched of touchedActions(change)) {
    const { type, id } = touched.after;
    const fields = pickBy(
      { ...missingDetails(change, touched, timeZone), ...standingOf(touched, change.author) },
      (value, field) => value !== touched.after[field],
    );
    if (Object.keys(fields).length > 0) change.amend({ type, id, ...fields });

    const after = change.get(id);
    addHistory(change, after, untoldEntries({ ...touched, after }, people));
  }
}
