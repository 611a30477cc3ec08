import { pickBy } from 'es-toolkit';
import { dateIn } from '../dates.js';
import { parseInput } from '../problems.js';
import { deriveActionId } from '../records/ids.js';
import { defaultsFor } from './defaults.js';
import { asRaised, DETAILS, hasChanged, raisedEntry } from './details.js';
import { closeSchema, commentSchema, reopenSchema, sendBackSchema } from './schemas.js';

// What a person can do to an action. Each gives the records to save together: the action's patch,
// if it changes, then the history entries that tell of it. A blank note or reason throws `invalid`.

/**
 * Who is editing, and when.
 * @typedef {object} Editor
 * @property {{ id: string, name: string }} user
 * @property {{ id: string, name: string }[]} people The company's users.
 * @property {Date} now
 * @property {string} timeZone The company's.
 * @property {() => string} newId
 */

const CORRECTED_ON_SITE = 'Corrected on site.';
export const VERIFIED = 'The reported fix was verified.';

// A millisecond apart, so that they keep their order wherever they are sorted.
const eventsOf = (action, entries, { user, now, newId }) =>
  entries.map((entry, index) => ({
    type: 'actionEvent',
    id: newId(),
    actionId: action.id,
    text: '',
    sha256: null,
    authorId: user.id,
    authorName: user.name,
    createdAt: new Date(now.getTime() + index).toISOString(),
    ...entry,
  }));

const edit = (action, fields, entries, editor) => [
  { type: 'correctiveAction', id: action.id, ...fields },
  ...eventsOf(action, entries, editor),
];

const changedDetails = (before, after, { people }) =>
  DETAILS.filter((detail) => hasChanged(detail, before, after)).map(({ kind, textOf }) => ({
    kind,
    text: textOf(after, people),
  }));

function closing({ note, sha256s = [] }, { user, now }) {
  const { note: closeNote } = parseInput(closeSchema, { note });
  const closedAt = now.toISOString();
  return {
    fields: { status: 'closed', closeNote, closedAt, closedByName: user.name, reopenReason: '' },
    entries: [
      ...sha256s.map((sha256) => ({ kind: 'photo', sha256 })),
      { kind: 'closed', text: closeNote },
    ],
  };
}

function raising(finding, details, editor) {
  const raised = asRaised({
    id: deriveActionId(finding.observation.id),
    observationId: finding.observation.id,
    ...defaultsFor(finding, dateIn(editor.now, editor.timeZone)),
    ...pickBy(details, Boolean),
  });
  const fields = { ...raised, ...pickBy(details, Boolean) };
  return { fields, entries: [raisedEntry(raised), ...changedDetails(raised, fields, editor)] };
}

/**
 * @param {{ observation: object, item?: object | null }} finding
 * @param {object} details Any of `title, dueDate, assigneeId, responsibleParty, responsibleEmail`.
 * @param {Editor} editor
 */
export function createAction(finding, details, editor) {
  const { fields, entries } = raising(finding, details, editor);
  return edit(fields, fields, entries, editor);
}

/** @param {{ note: string, sha256s?: string[] }} closure With any close-out photos. */
export function closeAction(action, closure, editor) {
  const { fields, entries } = closing(closure, editor);
  return edit(action, fields, entries, editor);
}

/** Closes a finding's action at once, and raises it first if `finding.action` is not there yet. */
export function correctOnSite(finding, { note = CORRECTED_ON_SITE, sha256s }, editor) {
  if (finding.action) return closeAction(finding.action, { note, sha256s }, editor);
  const raised = raising(finding, {}, editor);
  const closed = closing({ note, sha256s }, editor);
  const fields = { ...raised.fields, ...closed.fields };
  return edit(fields, fields, [...raised.entries, ...closed.entries], editor);
}

/** Assigns, moves the date, names the party or retitles. Gives nothing if nothing would change. */
export function changeAction(action, details, editor) {
  const entries = changedDetails(action, { ...action, ...details }, editor);
  return entries.length === 0 ? [] : edit(action, details, entries, editor);
}

/** After a finding is edited, moves its action's title and date along, unless a person chose them. */
export function followFinding(action, { before, after }, editor) {
  const today = dateIn(editor.now, editor.timeZone);
  const previous = defaultsFor(before, today);
  const isUntouched = (_, field) => action[field] === previous[field];
  return changeAction(action, pickBy(defaultsFor(after, today), isUntouched), editor);
}

export const startAction = (action, editor) =>
  edit(action, { status: 'in_progress' }, [{ kind: 'started' }], editor);

export const addComment = (action, comment, editor) =>
  eventsOf(action, [{ kind: 'comment', ...parseInput(commentSchema, comment) }], editor);

/** @param {{ sha256: string, id?: string }} photo */
export const addPhoto = (action, photo, editor) =>
  eventsOf(action, [{ kind: 'photo', ...photo }], editor);

export const verifyFix = (action, { note = VERIFIED, sha256s }, editor) =>
  closeAction(action, { note, sha256s }, editor);

export function sendBack(action, input, editor) {
  const { reason } = parseInput(sendBackSchema, input);
  const fields = { status: 'open', fixReportedAt: null };
  return edit(action, fields, [{ kind: 'sent_back', text: reason }], editor);
}

/** What reopening takes off an action. Its history keeps all of it. */
export const REOPENED = { closeNote: '', closedAt: null, closedByName: '', fixReportedAt: null };

export function reopenAction(action, input, editor) {
  const { reason } = parseInput(reopenSchema, input);
  const fields = { ...REOPENED, status: 'open', reopenReason: reason };
  return edit(action, fields, [{ kind: 'reopened', text: reason }], editor);
}
