import { trendPeriods } from '@toeboard/core/analytics/periods.js';
import { standardKeyOf, standardOf } from '@toeboard/core/analytics/standards.js';
import { dateIn, momentOn } from '@toeboard/core/dates.js';
import { maxBy, orderBy, pick, sortBy, sumBy, uniqBy } from 'es-toolkit';
import {
  deficienciesByItem,
  deficienciesBySite,
  findSpan,
  inAnalysis,
  listInspectedSites,
  listRanking,
  listSeenChecklistIds,
  scoresByPeriod,
} from '../data/analytics.js';
import { findChecklists } from '../data/checklists.js';
import { tagOf } from '../data/outcomes.js';
import { selectionFor } from './selection.js';

/** How many inspections are selected and how they scored, in all and over time. */
export async function readScores(db, selection) {
  const { timeZone } = selection;
  const { first, last } = await findSpan(db, selection);
  const { unit, starts } = first
    ? trendPeriods(dateIn(first, timeZone), dateIn(last, timeZone))
    : { unit: 'day', starts: [] };
  const moments = starts.map((date) => momentOn(date, timeZone));
  const periods = await scoresByPeriod(db, selection, moments);

  const totalOf = (field) => sumBy(periods, (period) => period[field]);
  const points = sumBy(periods, ({ averageScore, scoredCount }) => averageScore * scoredCount);
  return {
    inspectionCount: totalOf('inspectionCount'),
    criticalCount: totalOf('criticalCount'),
    averageScore: totalOf('scoredCount') > 0 ? points / totalOf('scoredCount') : null,
    trendUnit: unit,
    trend: periods.map(({ period, averageScore, inspectionCount }) => ({
      date: starts[period - 1],
      averageScore,
      inspectionCount,
    })),
  };
}

/** Most deficient first. Each takes the spelling and section of its most deficient item. */
async function rankStandards(db, selection) {
  const rows = await deficienciesByItem(db, selection);
  const counts = new Map(rows.map(({ tag, count }) => [tag, count]));
  const byStandard = new Map();
  for (const item of selection.items.filter((one) => counts.has(tagOf(one)))) {
    const standard = standardOf(item);
    const key = standardKeyOf(standard);
    if (!byStandard.has(key)) byStandard.set(key, []);
    byStandard.get(key).push({ standard, section: item.section, count: counts.get(tagOf(item)) });
  }
  const standards = [...byStandard.values()].map((items) => ({
    ...maxBy(items, ({ count }) => count),
    count: sumBy(items, ({ count }) => count),
  }));
  return orderBy(standards, ['count', 'standard'], ['desc', 'asc']);
}

export const readAnalytics = ({ db }, user, { rankBy = 'site', ...filter }) =>
  inAnalysis(db, async (trx) => {
    const selection = await selectionFor(trx, user, filter);
    const topStandards = await rankStandards(trx, selection);
    return {
      ...(await readScores(trx, selection)),
      deficiencyCount: sumBy(topStandards, ({ count }) => count),
      topStandards,
      bySite: await deficienciesBySite(trx, selection),
      rankBy,
      ranking: await listRanking(trx, selection, rankBy),
    };
  });

/** The sites, checklists and standards that there is something to filter by. */
export async function readFilterChoices({ db }, user) {
  const checklists = await findChecklists(db, user.companyId, await listSeenChecklistIds(db, user));
  const newest = uniqBy(checklists, ({ seriesId }) => seriesId);
  const standards = checklists
    .flatMap(({ items }) => items)
    .map((item) => ({ standard: standardOf(item), section: item.section }));
  const { compare } = new Intl.Collator('en-US', { numeric: true });
  return {
    sites: await listInspectedSites(db, user),
    checklists: sortBy(newest, ['title']).map((one) => pick(one, ['seriesId', 'title'])),
    standards: uniqBy(standards, ({ standard }) => standardKeyOf(standard)).sort((one, other) =>
      compare(one.standard, other.standard),
    ),
  };
}
