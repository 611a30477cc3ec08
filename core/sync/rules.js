import { memoize } from 'es-toolkit';
import { reopenedWithReason } from '../actions/reopening.js';
import { BOUNDS } from '../bounds.js';
import { getItemsById } from '../checklists/itemsById.js';
import { canSeeGroup } from '../inspections/access.js';
import { isFinished } from '../inspections/status.js';
import { invalidField, Problem } from '../problems.js';
import { parentIdOf, RECORD_TYPES } from '../records/types.js';
import { createUuidV5Generator } from '../uuid/v5.js';
import { counted } from '../words.js';
import { refusal } from './refusals.js';

const MOST_OF = { observation: BOUNDS.observations, photo: BOUNDS.photos };

const nounFor = (record) => RECORD_TYPES[record.type].label.toLowerCase();

const getResponseIdGenerator = memoize((change) => createUuidV5Generator(change.id), {
  cache: new WeakMap(),
});

const isAdded = ({ stored, record }) => !record.deleted && (!stored || stored.deleted);

function parentStands({ change, record }) {
  const parentId = parentIdOf(record);
  if (!change.isLongGone(parentId)) return;
  let gone = change.get(parentId);
  while (!gone.deleted) gone = change.get(parentIdOf(gone));
  throw refusal('deleted', `The ${nounFor(gone)} that this belongs to has been deleted.`);
}

function notSubmitted({ change, record }) {
  if (!change.get(change.id)?.submittedAt) return;
  if (!RECORD_TYPES[record.type].outlivesSubmission) throw refusal('submitted');
  if (record.deleted) {
    throw refusal('submitted', 'The report has been submitted, so close this action instead.');
  }
}

function historyIsKept({ stored }) {
  if (stored && RECORD_TYPES[stored.type].appendOnly) throw refusal('append_only');
}

function deletedOnlyWhileUnfinished({ stored, record }) {
  if (record.type === 'inspection' && record.deleted && isFinished(stored)) {
    throw refusal('completed');
  }
}

function itemIsInChecklist({ change, record }) {
  if (record.itemId && !getItemsById(change.items).has(record.itemId)) {
    throw invalidField('itemId', "That item is not in this inspection's checklist");
  }
}

function answerHasDerivedId({ change, stored, record }) {
  if (stored || record.type !== 'itemResponse') return;
  const deriveResponseId = getResponseIdGenerator(change);
  if (record.id !== deriveResponseId(record.itemId)) {
    throw invalidField('id', "An answer's id is UUID v5 of its itemId in its inspectionId");
  }
}

function oneActionAnObservation(edit) {
  const { change, record } = edit;
  if (record.type !== 'correctiveAction' || !isAdded(edit)) return;
  const isRival = (other) =>
    other.type === record.type && other.observationId === record.observationId && !other.deleted;
  if (change.filter(isRival).length > 0) {
    throw invalidField('observationId', 'This observation already has a corrective action');
  }
}

// Checked only when the assignee changes, so that someone leaving never jams their old actions.
function assigneeCanSeeIt({ change, stored, record, people }) {
  if (!record.assigneeId || record.assigneeId === stored?.assigneeId) return;
  const assignee = people.find((person) => person.id === record.assigneeId);
  if (!assignee?.active || !canSeeGroup(assignee, change.get(change.id).groupId)) {
    throw invalidField('assigneeId', 'Choose someone who can see this inspection');
  }
}

function withinBounds(edit) {
  const { change, record } = edit;
  const most = MOST_OF[record.type];
  if (!most || change.size < most || !isAdded(edit)) return;
  if (change.filter(({ type, live }) => live && type === record.type).length >= most) {
    const message = `An inspection holds at most ${counted(most, nounFor(record))}.`;
    throw new Problem('too_large', { message });
  }
}

const RULES = [
  parentStands,
  historyIsKept,
  notSubmitted,
  deletedOnlyWhileUnfinished,
  itemIsInChecklist,
  answerHasDerivedId,
  oneActionAnObservation,
  assigneeCanSeeIt,
  reopenedWithReason,
  withinBounds,
];

/**
 * Refuses an edit that the inspection cannot take. A replay is no edit, and is not put to these.
 * @param {object} edit
 * @param {import('./InspectionChange.js').InspectionChange} edit.change
 * @param {object | undefined} edit.stored The version that stands.
 * @param {object} edit.record The one that was sent.
 * @param {object} edit.standing The one that would stand afterwards.
 * @param {object[]} edit.sent Every record of the same push.
 * @param {object[]} edit.people The company's users.
 * @throws {Problem}
 */
export function checkEdit(edit) {
  for (const rule of RULES) rule(edit);
}

/** Refuses a record that claims the id of a stored one without being the same thing. */
export function checkIdentity(stored, incoming) {
  if (stored.type !== incoming.type) throw invalidField('id', 'That id is already in use');
  for (const field of RECORD_TYPES[stored.type].fixed) {
    if (incoming[field] !== undefined && incoming[field] !== stored[field]) {
      throw invalidField(field, `The ${field} of this ${nounFor(stored)} cannot be changed`);
    }
  }
}
