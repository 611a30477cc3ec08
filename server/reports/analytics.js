import { trendLabels } from '@toeboard/core/analytics/periods.js';
import { CADENCES } from '@toeboard/core/analytics/schedules.js';
import { siteLabels } from '@toeboard/core/analytics/scope.js';
import { describeStandard } from '@toeboard/core/analytics/standards.js';
import {
  describeRange,
  NO_DEFICIENCIES,
  NO_INSPECTIONS,
} from '@toeboard/core/analytics/wording.js';
import { html } from '@toeboard/core/html.js';
import { formatScore } from '@toeboard/core/inspections/score.js';
import { htmlDocument } from '@toeboard/core/reports/html/document.js';
import {
  bars,
  figures,
  letterhead,
  note,
  section,
  table,
  titleBlock,
} from '@toeboard/core/reports/html/parts.js';
import { formatCount, shortened } from '@toeboard/core/words.js';

/**
 * @typedef {object} AnalyticsReport
 * @property {string} name
 * @property {keyof typeof CADENCES} cadence
 * @property {{ from: string, to: string }} period
 * @property {{ label: string, value: string }[]} scope
 * @property {object} branding
 * @property {object} analytics As `GET /analytics` gives it.
 */

const MOST_BARS = 10;

export const totalsOf = ({ averageScore, inspectionCount, deficiencyCount, criticalCount }) => [
  { label: 'Average score', value: formatScore(averageScore) },
  { label: 'Inspections', value: formatCount(inspectionCount) },
  { label: 'Deficiencies', value: formatCount(deficiencyCount) },
  { label: 'Critical', value: formatCount(criticalCount), tone: criticalCount > 0 && 'danger' },
];

function countBars(rows, labels) {
  if (rows.length === 0) return note(NO_DEFICIENCIES);
  return bars(
    rows.slice(0, MOST_BARS).map(({ count }, index) => ({
      label: labels[index],
      percent: (100 * count) / rows[0].count,
      value: formatCount(count),
    })),
  );
}

function details(analytics) {
  const { trend, trendUnit, topStandards, bySite, ranking } = analytics;
  const scores = trendLabels(analytics).map((label, index) => ({
    label,
    percent: trend[index].averageScore ?? 0,
    value: formatScore(trend[index].averageScore),
  }));
  const places = ranking.map((site, index) => [
    index + 1,
    site.name,
    site.client,
    site.inspectionCount,
    site.criticalCount,
    formatScore(site.averageScore),
  ]);
  const headings = ['Rank', 'Site', 'Client', 'Inspections', 'Critical', 'Score'];
  const standardBars = countBars(topStandards, topStandards.map(describeStandard));
  return [
    section(`Score by ${trendUnit}`, bars(scores)),
    section('Top deficient standards', standardBars, 'whole'),
    section('Deficiencies by site', countBars(bySite, siteLabels(bySite)), 'whole'),
    section('Ranking', table({ headings, widths: [8, 32, 26, 14, 10, 10], rows: places })),
  ];
}

/** @param {AnalyticsReport} report */
export function analyticsHtml({ name, cadence, period, scope, branding, analytics }, imageUrl) {
  const dates = describeRange(period);
  const title = titleBlock({
    kind: `${CADENCES[cadence].label} safety report`,
    title: name,
    subtitle: scope.map(({ label, value }) => `${label}: ${value}`).join(' · ') || 'All sites',
  });
  const isEmpty = analytics.inspectionCount === 0;
  const totals = isEmpty ? note(NO_INSPECTIONS) : figures(totalsOf(analytics));
  return htmlDocument({
    title: `${name}, ${dates}`,
    footer: `${shortened(name, 60)} · ${dates}`,
    body: [
      html`<section>${letterhead(branding, dates, imageUrl)} ${title} ${totals}</section>`,
      !isEmpty && details(analytics),
    ],
  });
}
