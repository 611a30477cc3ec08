import { pick, pickBy } from 'es-toolkit';
import { filterBySite, pageBy, visibleTo, withinReachOf } from './inspections.js';
import { SEVERITY, TAG } from './outcomes.js';
import { inSnapshot } from './records.js';

/**
 * A filter in the table's terms.
 * @typedef {object} Selection
 * @property {object} user
 * @property {string} [since] A moment, included.
 * @property {string} [until] A moment, left out.
 * @property {number[]} [tags] Of the items that cite the chosen standard.
 * @property {number} [severity]
 * @property {string[]} [checklistIds] Values, since PostgreSQL plans badly for a subquery.
 * @property {string} [site] And likewise `groupId` and `inspectorId`.
 */

const MOST_ROWS = 100;
const SCORES = 'count(*) as inspection_count, avg(score) as average_score';

// PostgreSQL cannot tell how few periods there are, or how many deficiencies. Left to itself it
// sorts every inspection, and has its workers hand over each deficiency instead of their counts.
const PLANNER_SETTINGS = `set local work_mem = '64MB'; set local parallel_tuple_cost = 1;
  set local min_parallel_table_scan_size = '2MB'; set local jit = off`;

/** Runs these queries so that their figures agree with each other. */
export const inAnalysis = (db, read) =>
  inSnapshot(db, async (trx) => {
    await trx.raw(PLANNER_SETTINGS);
    return read(trx);
  });

function outcomes(db, selection) {
  const { user, since = '-infinity', until = 'infinity', site, checklistIds } = selection;
  const query = db({ inspections: 'outcomes' })
    .modify(withinReachOf(user))
    .where('completedAt', '>=', since)
    .where('completedAt', '<', until)
    .where(pickBy(pick(selection, ['groupId', 'inspectorId']), Boolean));
  if (site) query.modify(filterBySite(site));
  if (checklistIds) query.whereIn('checklistId', checklistIds);
  return query;
}

function deficiencies(db, selection) {
  const { severity, tags } = selection;
  const each = outcomes(db, selection).select('siteKey', 'completedAt', {
    deficiency: db.raw('unnest(deficiencies)'),
  });
  const query = db.from(each.as('deficiencies'));
  if (severity) query.whereRaw(`${SEVERITY} = ?`, [severity]);
  if (tags) query.whereRaw(`${TAG} = any(?::bigint[])`, [tags]);
  return query;
}

/** Groups a query by site, and names each site as its latest inspection among those does. */
function perSite(db, { user }, query) {
  const sites = query.groupBy('siteKey').select('siteKey').max({ latestAt: 'completedAt' });
  const latest = db('outcomes')
    .select('id')
    .where({ companyId: user.companyId })
    .whereRaw('completed_at = sites.latest_at and site_key = sites.site_key')
    .limit(1);
  return db
    .from(sites.as('sites'))
    .joinRaw('cross join lateral ? as named', [
      db('inspections').select('siteName', 'client').where('id', latest).limit(1),
    ]);
}

/** When the first and the last of the selected inspections were completed. */
export const findSpan = (db, selection) =>
  outcomes(db, selection).min({ first: 'completedAt' }).max({ last: 'completedAt' }).first();

/** @param {string[]} starts The moments at which the periods begin; `period` counts from 1. */
export const scoresByPeriod = (db, selection, starts) =>
  outcomes(db, selection)
    .select(db.raw(`width_bucket(completed_at, ?::timestamptz[]) as period, ${SCORES}`, [starts]))
    .count({ scoredCount: 'score' })
    .sum({ criticalCount: 'criticalCount' })
    .groupBy('period')
    .orderBy('period');

export const deficienciesByItem = (db, selection) =>
  deficiencies(db, selection)
    .select({ tag: db.raw(TAG) })
    .count()
    .groupBy('tag');

export function deficienciesBySite(db, selection) {
  const counted =
    selection.severity || selection.tags
      ? deficiencies(db, selection).count()
      : outcomes(db, selection).select(db.raw('sum(cardinality(deficiencies)) as count'));
  const order = 'count desc, site_key';
  return perSite(db, selection, counted.orderByRaw(order).limit(MOST_ROWS))
    .where('count', '>', 0)
    .select({ site: 'siteKey' }, 'siteName', 'client', 'count')
    .orderByRaw(order);
}

// Scores that are shown alike are a tie, which fewer criticals and then more inspections win.
const BEST_FIRST = `round(average_score::numeric, 1) desc nulls last, critical_count,
  inspection_count desc, id`;
const RANKED = { group: ['groups', 'groupId'], inspector: ['users', 'inspectorId'] };

function contenders(db, selection, rankBy) {
  const scores = outcomes(db, selection)
    .select(db.raw(SCORES))
    .sum({ criticalCount: 'criticalCount' });
  if (rankBy === 'site') {
    return perSite(db, selection, scores).select({ id: 'siteKey', name: 'siteName' }, 'client');
  }
  const [table, column] = RANKED[rankBy];
  return db
    .from(scores.select(column).groupBy(column).as('scores'))
    .join(table, 'id', column)
    .select('id', 'name');
}

export const listRanking = (db, selection, rankBy) =>
  contenders(db, selection, rankBy)
    .select('averageScore', 'inspectionCount', 'criticalCount')
    .orderByRaw(BEST_FIRST)
    .limit(MOST_ROWS);

export const listInspectedSites = (db, user) =>
  perSite(db, { user }, outcomes(db, { user }))
    .select({ site: 'siteKey' }, 'siteName', 'client')
    .orderBy('siteKey');

/** The checklist versions with which a company has finished an inspection, newest first. */
export const listUsedChecklistIds = (db, companyId) =>
  db('checklists')
    .where((query) => query.where({ companyId }).orWhere({ companyId: null }))
    .whereRaw('id = ?', [
      // Unlike `exists`, this is always answered by one step into the index.
      db('outcomes')
        .select('checklistId')
        .where({ companyId })
        .whereRaw('checklist_id >= checklists.id')
        .orderBy('checklistId')
        .limit(1),
    ])
    .orderBy('version', 'desc')
    .pluck('id');

/** Likewise, of the inspections that the user can see. */
export const listSeenChecklistIds = (db, user) =>
  user.role === 'admin'
    ? listUsedChecklistIds(db, user.companyId)
    : db('checklists')
        .whereIn('id', outcomes(db, { user }).distinct('checklistId'))
        .orderBy('version', 'desc')
        .pluck('id');

/** A page of the selected inspections, newest first, with the names that an export shows. */
export function listOutcomes(db, selection, place, limit) {
  const page = outcomes(db, selection)
    .modify(pageBy('completedAt', 'desc', place))
    .limit(limit);
  return db
    .from(page.as('page'))
    .join('inspections', 'inspections.id', 'page.id')
    .join('groups', 'groups.id', 'page.groupId')
    .select('page.*', 'siteName', 'client', 'inspectorName', { groupName: 'groups.name' })
    .orderByRaw('page.completed_at desc, page.id desc');
}

export const listObservations = (db, inspectionIds) =>
  db('observations')
    .select('id', 'inspectionId', 'itemId', 'notes', 'severity', 'recommendation', {
      factors: db.raw(`array_to_string(contributing_factors, '; ')`),
    })
    .whereRaw('inspection_id = any(?) and live', [inspectionIds])
    .orderBy(['createdAt', 'id']);

export async function countStartedSince(db, user, since) {
  const [{ count }] = await db('inspections')
    .modify(visibleTo(user))
    .where('startedAt', '>=', since)
    .count();
  return count;
}
