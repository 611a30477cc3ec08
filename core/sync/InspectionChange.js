import { mapValues } from 'es-toolkit';
import { assembleInspection } from '../inspections/content.js';
import { summarizeInspection } from '../inspections/summary.js';
import { haveSameContent } from '../records/content.js';
import { parentIdOf, RECORD_TYPES } from '../records/types.js';
import { nextVersion } from './merge.js';
import { initialServerFields } from './serverFields.js';

function blankRecord(type, now) {
  const { schema, madeAt } = RECORD_TYPES[type];
  const empties = mapValues(schema.shape, (field) => field.safeParse(null).data);
  return { ...empties, ...(madeAt && { [madeAt]: now }), deleted: false, receipts: [] };
}

/** One inspection's records as they were stored, and as one write leaves them. */
export class InspectionChange {
  #stored;
  #current;
  #before;
  #after;

  /**
   * @param {string} id The inspection's.
   * @param {import('./merge.js').StoredRecord[]} records All of its records; none if it is new.
   * @param {object[]} items Its checklist's.
   * @param {{ user: object | null, deviceId: string | null, now: string, stamp: string }} author
   */
  constructor(id, records, items, author) {
    this.id = id;
    this.items = items;
    this.author = author;
    this.#stored = new Map(records.map((record) => [record.id, record]));
    this.#current = new Map(this.#stored);
  }

  /** @returns {import('../inspections/content.js').InspectionContent | null} Null if it is new. */
  get before() {
    if (this.#stored.size === 0) return null;
    this.#before ??= assembleInspection([...this.#stored.values()]);
    return this.#before;
  }

  /** The content as it now stands, with its summary worked out afresh. */
  get after() {
    if (!this.#after) {
      const records = [...this.#current.values()];
      const content = assembleInspection(records);
      const inspection = { ...content.inspection, ...summarizeInspection(content, this.items) };
      // Any write stamps the inspection too, which is how a pull finds it.
      const { stamp } = this.author;
      if (records.some((record) => record.stamp === stamp)) inspection.stamp = stamp;
      this.#after = { ...content, inspection };
    }
    return this.#after;
  }

  /** Every record as it now stands, tombstones and what they hide included. */
  get records() {
    const { inspection } = this.after;
    return [...this.#current.values()].map((record) =>
      record.id === this.id ? inspection : record,
    );
  }

  /** The records to store: the inspection, those that changed, and those with a new receipt. */
  get unsaved() {
    return this.records.filter((record) => record !== this.#stored.get(record.id));
  }

  /** @returns {{ before: object | undefined, after: object }[]} One for each changed record. */
  get edits() {
    return this.filter((record) => record.stamp === this.author.stamp).map((record) => ({
      before: this.#stored.get(record.id),
      after: record,
    }));
  }

  get size() {
    return this.#current.size;
  }

  get(id) {
    return this.#current.get(id);
  }

  /** The version of a record from before this write; undefined if it is new. */
  getStored(id) {
    return this.#stored.get(id);
  }

  filter(predicate) {
    return [...this.#current.values()].filter(predicate);
  }

  /** Whether a record was under a tombstone, or was one, before this write and still is. */
  isLongGone(id) {
    return this.#stored.get(id)?.live === false && !this.get(id).live;
  }

  /**
   * Makes `record` the current version, and updates `live` on its descendants to match.
   * @param {object} record A new object: `live` and `stamp` are set on it in place.
   */
  put(record) {
    const previous = this.get(record.id);
    record.live = !record.deleted && (this.get(parentIdOf(record))?.live ?? true);
    record.stamp = this.author.stamp;
    const initialFields = previous ? null : initialServerFields(record.type, this.author.user);
    this.keep(initialFields ? Object.assign(initialFields, record) : record);

    if (previous && previous.live !== record.live) {
      const children = this.filter((child) => parentIdOf(child) === record.id);
      for (const child of children) this.put({ ...child });
    }
  }

  /** Stores a record without announcing it to any device. */
  keep(record) {
    this.#current.set(record.id, record);
    this.#after = undefined;
  }

  /**
   * Writes on the server's own authority: no rule is checked, and server fields may be set.
   * @param {{ type: string, id: string }} patch With the fields to set, on a stored or new record.
   */
  amend(patch) {
    const { user, now } = this.author;
    const previous = this.get(patch.id);
    const record = { ...(previous ?? blankRecord(patch.type, now)), ...patch };
    const isUnseenVersion = previous?.updatedAt !== this.#stored.get(patch.id)?.updatedAt;
    if (previous && (isUnseenVersion || haveSameContent(previous, record))) return this.put(record);

    this.put({
      ...record,
      updatedAt: nextVersion(previous?.updatedAt, now),
      deviceId: null,
      editedBy: user?.id ?? previous?.editedBy ?? null,
    });
  }
}
