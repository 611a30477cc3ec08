import { compact, groupBy, partition } from 'es-toolkit';
import { resolveDuplicateAction } from '../actions/duplicates.js';
import { tellsOfAnEdit } from '../actions/eventKinds.js';
import { invalidField, Problem } from '../problems.js';
import { haveSameContent } from '../records/content.js';
import { parentIdOf, RECORD_TYPES } from '../records/types.js';
import { InspectionChange } from './InspectionChange.js';
import { conflictCopyOf } from './conflicts.js';
import { mergeRecord } from './merge.js';
import { refusal } from './refusals.js';
import { checkEdit, checkIdentity } from './rules.js';
import { orRefusal, toWire } from './wire.js';

/**
 * What a push is judged against.
 * @typedef {object} Known
 * @property {Map<string, object[]>} inspections By id, the stored records of each inspection that
 *   the push touches and the user can see.
 * @property {Set<string>} foreignIds The push's ids that are in use out of the user's reach.
 * @property {Map<string, object[]>} checklists By id, the items of each that the company may use.
 * @property {string[]} groupIds The groups that the user may add to.
 * @property {object[]} people The company's users; needed when the push names an assignee.
 * @property {string} timeZone The company's.
 */

function compareByUpdatedAt({ incoming: first }, { incoming: second }) {
  if (first.updatedAt === second.updatedAt) return 0;
  return first.updatedAt < second.updatedAt ? -1 : 1;
}

/** Oldest first, after the deletions: they free up capacity, unless the record is also edited. */
function sortEntriesOfOneType(entries) {
  const isEdited = (id) => entries.some(({ incoming }) => incoming.id === id && !incoming.deleted);
  const [deletions, others] = partition(
    entries.sort(compareByUpdatedAt),
    ({ incoming }) => incoming.deleted && !isEdited(incoming.id),
  );
  return [...deletions, ...others];
}

/** The order in which entries are applied: unreadable ones, then parents before children. */
function sortEntries(entries) {
  const entriesByType = groupBy(entries, ({ incoming }) => incoming?.type ?? 'unreadable');
  const sorted = entriesByType.unreadable ?? [];
  for (const type of Object.keys(RECORD_TYPES)) {
    sorted.push(...sortEntriesOfOneType(entriesByType[type] ?? []));
  }
  return sorted;
}

class Push {
  /** The change that holds each record. Answers are found through their inspection instead. */
  #homes = new Map();
  #refusals = new Map();

  constructor(known, author, sent) {
    this.known = known;
    this.author = author;
    this.sent = sent;
    for (const [id, records] of known.inspections) {
      const { checklistId } = records.find((record) => record.id === id);
      const change = new InspectionChange(id, records, known.checklists.get(checklistId), author);
      for (const record of records) this.#house(record, change);
    }
  }

  #house({ type, id }, change) {
    if (type !== 'itemResponse') this.#homes.set(id, change);
  }

  #start({ id, groupId, checklistId }) {
    if (!this.known.groupIds.includes(groupId)) {
      throw refusal('out_of_reach', "You don't have access to this inspection's group.");
    }
    const items = this.known.checklists.get(checklistId);
    if (!items) throw invalidField('checklistId', 'That checklist does not exist');
    return new InspectionChange(id, [], items, this.author);
  }

  #orphaned(parentId) {
    const { code, message, details } = this.#refusals.get(parentId) ?? {};
    if (!code) return refusal('out_of_reach');
    return new Problem(code, { message, reason: details.reason, parentId });
  }

  #merge(home, incoming) {
    const { foreignIds, people, timeZone } = this.known;
    const parentId = parentIdOf(incoming);
    const stored = home?.get(incoming.id);
    if (stored) checkIdentity(stored, incoming);
    else if (foreignIds.has(incoming.id) || foreignIds.has(parentId)) throw refusal('out_of_reach');
    else if (incoming.deleted) return {};
    else if (parentId && home?.get(parentId).type !== RECORD_TYPES[incoming.type].parent.type) {
      throw home ? refusal('out_of_reach') : this.#orphaned(parentId);
    } else if (tellsOfAnEdit(incoming) && this.#refusals.has(parentId)) {
      throw this.#orphaned(parentId);
    }

    const change = home ?? this.#start(incoming);
    const { user, deviceId, now } = this.author;
    const resolved = resolveDuplicateAction(stored, incoming, {
      change,
      sent: this.sent,
      timeZone,
    });
    const merged = mergeRecord(stored, resolved, { deviceId, userId: user.id, now });
    const isNewVersion = merged.record.updatedAt !== stored?.updatedAt;
    const wrote = merged.record !== stored;
    if (isNewVersion || (wrote && merged.loser)) {
      const { sent } = this;
      checkEdit({ change, stored, record: incoming, standing: merged.record, sent, people });
    }

    if (isNewVersion) change.put(merged.record);
    else change.keep(merged.record);
    this.#house(incoming, change);
    const conflict = merged.loser && conflictCopyOf(change, incoming, merged);
    return { change, conflict, wrote };
  }

  /** @param {import('./wire.js').PushEntry} entry */
  apply({ id, incoming, error }) {
    const change =
      incoming && (this.#homes.get(incoming.id) ?? this.#homes.get(parentIdOf(incoming)));
    const outcome = error ? { error } : orRefusal(() => this.#merge(change, incoming));
    if (outcome.error) this.#refusals.set(incoming?.id ?? id, outcome.error);
    outcome.change ??= change;
    return outcome;
  }
}

function resultOf({ id, incoming }, { change, conflict, error }) {
  const standing =
    change?.id === incoming?.id ? change?.after.inspection : change?.get(incoming.id);
  if (error) {
    return { id, status: 'failed', error: error.toJSON(), record: standing && toWire(standing) };
  }
  const { updatedAt } = standing ?? incoming;
  if (conflict) {
    return {
      id,
      status: 'conflict',
      updatedAt,
      record: toWire(standing),
      conflictCopy: conflict.copy,
    };
  }
  if (!standing || haveSameContent(standing, incoming)) return { id, status: 'synced', updatedAt };
  return { id, status: 'synced', updatedAt, record: toWire(standing) };
}

/**
 * Works out what a push does. One refused record holds up only the records under it.
 * @param {import('./wire.js').PushEntry[]} entries
 * @param {Known} known
 * @param {{ user: object, deviceId: string, now: string, stamp: string }} author
 * @returns {{ changes: InspectionChange[], conflicts: object[], results: () => object[] }} Ask for
 *   the results last, so that they tell of anything amended meanwhile.
 */
export function applyPush(entries, known, author) {
  const push = new Push(known, author, compact(entries.map((entry) => entry.incoming)));
  const outcomes = new Map();
  const changes = new Set();
  const conflicts = [];
  for (const entry of sortEntries(entries)) {
    const outcome = push.apply(entry);
    outcomes.set(entry, outcome);
    if (outcome.wrote) changes.add(outcome.change);
    if (outcome.wrote && outcome.conflict) conflicts.push(outcome.conflict);
  }
  return {
    changes: [...changes],
    conflicts,
    results: () => entries.map((entry) => resultOf(entry, outcomes.get(entry))),
  };
}
