import { NO_ACTIONS } from '@toeboard/core/actions/lists.js';
import { dateIn } from '@toeboard/core/dates.js';
import { Problem } from '@toeboard/core/problems.js';
import { keyBy, memoize, pick } from 'es-toolkit';
import { beyond, countActions, findAction, placeOf, selectActions } from '../data/actions.js';
import { findChecklist } from '../data/checklists.js';
import { findCompany } from '../data/companies.js';
import { streamActionsCsv } from '../reports/actionsCsv.js';

const PAGE_SIZE = 100;
const EXPORT_PAGE_SIZE = 2000;
const NO_ITEM = { section: '', question: '', standardCode: '', standardUrl: '' };

const itemsById = memoize((items) => keyBy(items, (item) => item.id), { cache: new WeakMap() });

/** The company's time zone, and the date that it is there. */
export const calendarOf = ({ timeZone }, now) => ({ timeZone, today: dateIn(now, timeZone) });

export const calendarFor = async ({ db, clock }, user) =>
  calendarOf(await findCompany(db, user.companyId), clock.now());

async function present(db, { urgency, ...row }) {
  const { items } = await findChecklist(db, row.checklistId);
  const item = itemsById(items)[row.itemId] ?? NO_ITEM;
  return { type: 'correctiveAction', ...row, ...pick(item, Object.keys(NO_ITEM)) };
}

async function readPage(db, user, { filter, today, after, size }) {
  const rows = await selectActions(db, user, filter, today)
    .modify(beyond(after))
    .limit(size + 1);
  const actions = [];
  for (const row of rows.slice(0, size)) actions.push(await present(db, row));
  return { actions, end: rows.length > size ? placeOf(rows[size - 1]) : null };
}

export async function listActions(services, user, { after, ...filter }) {
  const { today } = await calendarFor(services, user);
  const page = { filter, today, after, size: PAGE_SIZE };
  const { actions, end } = await readPage(services.db, user, page);
  const next = end && `/actions?${new URLSearchParams({ ...filter, after: end.join('_') })}`;
  return { actions, next };
}

export async function readAction({ db }, user, id) {
  const row = await findAction(db, user, id);
  if (!row) throw new Problem('not_found');
  return present(db, row);
}

export async function countActionsByStatus(services, user, filter) {
  const { today } = await calendarFor(services, user);
  const rows = await countActions(services.db, user, filter, today);
  return { ...NO_ACTIONS, ...Object.fromEntries(rows.map(({ status, count }) => [status, count])) };
}

// Page by page, so that a slow download holds no connection.
async function* eachAction(db, user, filter, today) {
  let after;
  do {
    const page = await readPage(db, user, { filter, today, after, size: EXPORT_PAGE_SIZE });
    yield* page.actions;
    after = page.end;
  } while (after);
}

/** @returns {Promise<import('node:stream').Readable>} */
export async function exportActions(services, user, filter) {
  const calendar = await calendarFor(services, user);
  return streamActionsCsv(eachAction(services.db, user, filter, calendar.today), calendar);
}
