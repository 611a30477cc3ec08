import { looseName, getSiteKeyPrefix } from '@toeboard/core/inspections/sites.js';
import { INSPECTIONS, selectRecords } from './recordTables.js';

/** Narrows a query on `inspections` to the user's company and groups, deleted ones included. */
export const withinReachOf = (user) => (query) => {
  query.where('inspections.companyId', user.companyId);
  if (user.role !== 'admin') query.whereIn('inspections.groupId', user.groupIds);
};

/** Narrows a query on `inspections` to those that the user can see. */
export const visibleTo = (user) => (query) =>
  query.modify(withinReachOf(user)).where('inspections.deleted', false);

/** @param {string} site A site's name, whoever the client, or one site's key. */
export const filterBySite = (site) => (query) => {
  const prefix = getSiteKeyPrefix(site);
  if (prefix) query.whereRaw('starts_with(site_key, ?)', [prefix]);
  else query.where('siteKey', site);
};

export const findInspection = (db, user, id) =>
  selectRecords(db, INSPECTIONS).modify(visibleTo(user)).where({ id }).first();

/**
 * Orders by a moment and then id, and goes on from where the page before ended.
 * @param {{ afterTime?: string, afterId?: string }} place
 */
export const pageBy =
  (column, direction, { afterTime, afterId }) =>
  (query) => {
    query.orderBy(column, direction).orderBy('id', direction);
    if (!afterId) return;
    const beyond = direction === 'asc' ? '>' : '<';
    query.whereRaw(`(??, id) ${beyond} (?, ?)`, [column, afterTime, afterId]);
  };

/** Newest first. Each word of `search` must be in the site, the client or the inspector's name. */
export function searchInspections(db, user, criteria, limit) {
  const { search = '', status, archived, startedFrom, ...place } = criteria;
  const query = selectRecords(db, INSPECTIONS)
    .modify(visibleTo(user))
    .modify(pageBy('startedAt', 'desc', place))
    .limit(limit);
  if (status) query.where({ status });
  if (startedFrom) query.where('startedAt', '>=', startedFrom);
  if (archived !== undefined) query.where('archivedAt', archived ? 'is not' : 'is', null);
  for (const word of search.match(/\S+/g) ?? []) {
    query.whereRaw(`strpos(site_key || ' ' || lower(inspector_name), ?) > 0`, [looseName(word)]);
  }
  return query;
}
