import { settleActions } from '@toeboard/core/actions/settle.js';
import { canSeeGroup } from '@toeboard/core/inspections/access.js';
import { assembleInspection } from '@toeboard/core/inspections/content.js';
import { mediaKeyFor } from '@toeboard/core/media.js';
import { checkLimit } from '@toeboard/core/plans/limits.js';
import { monthOf } from '@toeboard/core/plans/months.js';
import { checkContentLimits, newInspectionIds } from '@toeboard/core/plans/pushLimits.js';
import { NO_USAGE } from '@toeboard/core/plans/standing.js';
import { Problem } from '@toeboard/core/problems.js';
import { InspectionChange } from '@toeboard/core/sync/InspectionChange.js';
import { nextVersion } from '@toeboard/core/sync/merge.js';
import { applyPush } from '@toeboard/core/sync/push.js';
import { pulledRecords, readPush } from '@toeboard/core/sync/wire.js';
import { partition } from 'es-toolkit';

/** One company's records, kept by the same rules from core as the real server's. */
export class RecordStore {
  /** By inspection id, its records: the inspection's own first. */
  #inspections = new Map();
  #conflicts = new Map();
  #clock = new Date(0).toISOString();
  /** The counts of each month, newest first. */
  months = [];

  constructor({ company, groups, people, checklists, media, now }) {
    Object.assign(this, { company, groups, people, checklists, media, now });
  }

  tick() {
    this.#clock = nextVersion(this.#clock, this.now().toISOString());
    return this.#clock;
  }

  get arrival() {
    return { company: this.company, now: this.now() };
  }

  /** Counts `ids` against this month, unless the plan refuses them. */
  spend(counter, ids) {
    const month = monthOf(this.now());
    if (this.months[0]?.month !== month) this.months.unshift({ month, ...NO_USAGE });
    checkLimit(this.arrival, { counter, used: this.months[0][counter], ids });
    this.months[0][counter] += ids.length;
  }

  #author(user, deviceId) {
    return { user, deviceId, now: this.now().toISOString(), stamp: this.tick() };
  }

  #itemsByChecklist() {
    return new Map(this.checklists.map(({ id, items }) => [id, items]));
  }

  #commit(change) {
    settleActions(change, { people: this.people, timeZone: this.company.timeZone });
    this.#inspections.set(change.id, change.records);
  }

  /** Fills in `remoteKey` on each record whose file has arrived. */
  linkFiles() {
    for (const [inspectionId, records] of this.#inspections) {
      const patches = records
        .filter(({ sha256, remoteKey }) => sha256 && !remoteKey)
        .map(({ type, id, sha256 }) => ({
          type,
          id,
          remoteKey: mediaKeyFor(this.company.id, sha256),
        }))
        .filter(({ remoteKey }) => this.media.has(remoteKey));
      if (patches.length > 0) this.write(inspectionId, patches);
    }
  }

  /** Writes trusted patches, as the server's own logic does, and gives the content after them. */
  write(inspectionId, patches) {
    const records = this.#inspections.get(inspectionId);
    const items = this.#itemsByChecklist().get(records[0].checklistId);
    const change = new InspectionChange(inspectionId, records, items, this.#author(null, null));
    patches.forEach((patch) => change.amend(patch));
    this.#commit(change);
    return change.after;
  }

  push(user, { deviceId, records }) {
    const [visible, foreign] = partition([...this.#inspections], ([, [inspection]]) =>
      canSeeGroup(user, inspection.groupId),
    );
    const known = {
      inspections: new Map(visible),
      foreignIds: new Set(foreign.flatMap(([, hidden]) => hidden.map(({ id }) => id))),
      checklists: this.#itemsByChecklist(),
      groupIds: this.groups.map(({ id }) => id).filter((id) => canSeeGroup(user, id)),
      people: this.people,
      timeZone: this.company.timeZone,
    };
    const author = this.#author(user, deviceId);
    const { changes, conflicts, results } = applyPush(readPush(records), known, author);
    checkContentLimits(this.arrival, changes);
    this.spend('inspections', newInspectionIds(this.arrival, changes));
    changes.forEach((change) => this.#commit(change));
    for (const conflict of conflicts) {
      this.#conflicts.set(conflict.id, { ...conflict, dismissed: false, stamp: author.stamp });
    }
    this.linkFiles();
    return { results: results(), serverTime: author.now };
  }

  /** Everything in one page: the working set is all that the user can see. */
  pull(user, cursor) {
    const reset = Boolean(cursor) && cursor < user.accessChangedAt;
    const since = reset ? undefined : cursor;
    const isNews = ({ stamp }) => !since || stamp > since;
    const records = [...this.#inspections.values()]
      .filter(([head]) => canSeeGroup(user, head.groupId) && (since ? isNews(head) : head.live))
      .flatMap(([inspection, ...children]) => pulledRecords(inspection, children.filter(isNews)));
    const conflicts = this.#conflictsOf(user)
      .filter((conflict) => (since ? isNews(conflict) : !conflict.dismissed))
      .map(({ userId, winnerId, stamp, ...conflict }) => ({
        ...conflict,
        winnerName: this.people.find(({ id }) => id === winnerId)?.name ?? '',
      }));
    const serverTime = this.now().toISOString();
    return { records, conflicts, next: null, since: this.#clock, reset, serverTime };
  }

  #conflictsOf(user) {
    return [...this.#conflicts.values()].filter(
      ({ userId, inspectionId }) =>
        userId === user.id && canSeeGroup(user, this.#inspections.get(inspectionId)[0].groupId),
    );
  }

  dismiss(user, id) {
    const conflict = this.#conflictsOf(user).find((candidate) => candidate.id === id);
    if (!conflict) throw new Problem('not_found');
    Object.assign(conflict, { dismissed: true, stamp: this.tick() });
  }

  /** The content of each inspection that the user can see. */
  contents(user) {
    return [...this.#inspections.values()]
      .filter(([inspection]) => inspection.live && canSeeGroup(user, inspection.groupId))
      .map(assembleInspection);
  }

  content(user, id) {
    const content = this.contents(user).find(({ inspection }) => inspection.id === id);
    if (!content) throw new Problem('not_found');
    return content;
  }
}
