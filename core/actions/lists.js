import { countBy, mapValues } from 'es-toolkit';
import { z } from 'zod';
import { calendarDate, id, line } from '../fields.js';
import { getSiteKeyPrefix, siteFilter } from '../inspections/sites.js';
import { isOverdue } from './dueDates.js';
import { actionStatus } from './schemas.js';
import { ACTION_STATUSES, isClosed, isReadyToVerify } from './status.js';

/**
 * An action's own fields, with these of its finding and site.
 * @typedef {object} ActionRow
 * @property {string} inspectionId
 * @property {string} siteName
 * @property {string} client
 * @property {string} siteKey
 * @property {number | null} severity
 * @property {string} notes
 */

/** The `assigneeId` filter for actions that nobody has. */
export const UNASSIGNED = 'none';

export const actionFilterSchema = z
  .object({
    status: actionStatus(),
    assigneeId: z.union([z.literal(UNASSIGNED), id()], 'That is not a valid id'),
    dueFrom: calendarDate(),
    dueTo: calendarDate(),
    overdue: z.stringbool(),
    readyToVerify: z.stringbool(),
    inspectionId: id(),
    site: siteFilter(),
    search: line(),
  })
  .partial();

/** Each of these must be in the title, the party, the notes, the site or the client. */
export const searchWordsOf = (search) => search.toLowerCase().match(/\S+/g) ?? [];

const TESTS = {
  status: (status) => (row) => row.status === status,
  assigneeId: (assigneeId) => (row) => (row.assigneeId ?? UNASSIGNED) === assigneeId,
  dueFrom: (date) => (row) => row.dueDate >= date,
  dueTo: (date) => (row) => row.dueDate <= date,
  overdue: (_, today) => (row) => isOverdue(row, today),
  readyToVerify: () => isReadyToVerify,
  inspectionId: (inspectionId) => (row) => row.inspectionId === inspectionId,
  site(site) {
    const prefix = getSiteKeyPrefix(site);
    return ({ siteKey }) => (prefix ? siteKey.startsWith(prefix) : siteKey === site);
  },
  search(search) {
    const words = searchWordsOf(search);
    return ({ title, responsibleParty, notes, siteName, client }) => {
      const text = [title, responsibleParty, notes, siteName, client].join(' ').toLowerCase();
      return words.every((word) => text.includes(word));
    };
  },
};

/**
 * The rows that pass every filter that is set, as `GET /actions` would choose them.
 * @param {ActionRow[]} rows
 */
export function filterActions(rows, filter, today) {
  const tests = Object.keys(TESTS)
    .filter((name) => filter[name])
    .map((name) => TESTS[name](filter[name], today));
  return rows.filter((row) => tests.every((passes) => passes(row)));
}

const NEVER = '9999';
const ascending = (one, other) => Number(one > other) - Number(one < other);

/** A comparator: soonest due first, then worst first. Closed ones follow, latest first. */
export const byUrgency = (one, other) =>
  isClosed(one) - isClosed(other) ||
  (isClosed(one)
    ? ascending(other.closedAt, one.closedAt)
    : ascending(one.dueDate ?? NEVER, other.dueDate ?? NEVER)) ||
  (other.severity ?? 0) - (one.severity ?? 0) ||
  ascending(one.id, other.id);

export const NO_ACTIONS = mapValues(ACTION_STATUSES, () => 0);

/** @returns {{ open: number, in_progress: number, closed: number }} */
export const countByStatus = (rows) => ({ ...NO_ACTIONS, ...countBy(rows, (row) => row.status) });
