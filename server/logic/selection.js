import { citesStandard } from '@toeboard/core/analytics/standards.js';
import { addCalendarDays, momentOn } from '@toeboard/core/dates.js';
import { listUsedChecklistIds } from '../data/analytics.js';
import { findChecklists, listVersionIds } from '../data/checklists.js';
import { findCompany } from '../data/companies.js';
import { tagOf } from '../data/outcomes.js';

const listUsedChecklists = async (db, companyId) =>
  findChecklists(db, companyId, await listUsedChecklistIds(db, companyId));

/**
 * Turns an analytics filter into what the queries take.
 * @returns {Promise<import('../data/analytics.js').Selection & { timeZone: string, items: object[] }>}
 *   With every item that a deficiency of the company's can name.
 */
export async function selectionFor(db, user, { from, to, standard, ...filter }) {
  const { timeZone } = await findCompany(db, user.companyId);
  const checklists = await listUsedChecklists(db, user.companyId);
  const items = checklists.flatMap((checklist) => checklist.items);
  return {
    ...filter,
    user,
    timeZone,
    items,
    checklistIds: filter.checklistId && (await listVersionIds(db, filter.checklistId)),
    since: from && momentOn(from, timeZone),
    until: to && momentOn(addCalendarDays(to, 1), timeZone),
    tags: standard && items.filter((item) => citesStandard(item, standard)).map(tagOf),
  };
}
