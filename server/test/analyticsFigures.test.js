import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getPeriodStart } from '@toeboard/core/analytics/periods.js';
import { dateIn } from '@toeboard/core/dates.js';
import { listFindings } from '@toeboard/core/inspections/findings.js';
import { getSiteKey } from '@toeboard/core/inspections/sites.js';
import { summarizeInspection } from '@toeboard/core/inspections/summary.js';
import { countBy, groupBy, mapValues, mean, orderBy, round, sumBy } from 'es-toolkit';
import Papa from 'papaparse';
import { siteWalk, uploadChecklist } from './support/checklists.js';
import { pushHistory } from './support/history.js';
import { startTestServer } from './support/testServer.js';

const TIME_ZONE = 'Pacific/Auckland';
const server = await startTestServer({ now: '2027-01-20T12:00:00Z' });
after(() => server.stop());

const admin = await server.signUp({ plan: 'full', timeZone: TIME_ZONE });
const north = await admin.ok.post('/groups', { name: 'North', kind: 'user' });
const colleague = await server.addInspector(admin, { groupIds: [admin.group.id, north.id] });
const edges = await uploadChecklist(admin, [1, 2, 3, 4, 5]);
const newEdges = await uploadChecklist(admin, [5, 5, 1, 1], { replacesId: edges.id });
const walks = await pushHistory({
  seed: 20_270_107,
  count: 130,
  from: '2026-07-01T00:00:00Z',
  days: 180,
  unfinished: 0.1,
  inspectors: [admin, colleague],
  groups: [admin.group, north],
  checklists: [await siteWalk(admin), edges, newEdges],
  sites: [
    { siteName: 'Pier 4', client: 'Harbor Works' },
    { siteName: 'PIER4', client: 'harbor  works' },
    { siteName: 'Pier 4', client: '' },
    { siteName: 'Pier 40', client: 'Harbor Works' },
    { siteName: 'Mill Street', client: 'Northline' },
  ],
});

const completed = walks
  .filter(({ inspection }) => inspection.status === 'completed')
  .map((walk) => ({
    ...summarizeInspection(walk, walk.checklist.items),
    findings: listFindings(walk, walk.checklist.items),
    date: dateIn(walk.inspection.completedAt, TIME_ZONE),
    site: getSiteKey(walk.inspection),
    group: walk.inspection.groupId,
    inspector: walk.inspector.user.id,
    title: walk.checklist.title,
  }));

const standardOf = ({ item }) => item?.standardCode.split('(')[0];
const toCompare = (score) => score && round(score, 8);
const keyed = (rows, key, valueOf) => Object.fromEntries(rows.map((r) => [r[key], valueOf(r)]));
const scoresIn = (row) => [row.inspectionCount, toCompare(row.averageScore)];

function scoresOf(inspections) {
  const scores = inspections.flatMap(({ score }) => score ?? []);
  return [inspections.length, scores.length > 0 ? toCompare(mean(scores)) : null];
}

/** Checks the server's answer to `query` against a plain count of what the two tests let through. */
async function expectFigures(query, { inspection = () => true, finding = () => true }, as = admin) {
  const chosen = completed.filter(inspection);
  const findings = chosen.flatMap((one) =>
    one.findings.filter(finding).map((found) => ({ ...found, site: one.site })),
  );
  const deficiencies = findings.filter(({ isDeficiency }) => isDeficiency);
  const per = (keyOf, figuresOf) => mapValues(groupBy(chosen, keyOf), figuresOf);
  const criticalsOf = (some) => sumBy(some, (one) => one.criticalCount);
  assert.ok(deficiencies.length > 0, 'the case should have something to count');

  for (const rankBy of ['site', 'group', 'inspector']) {
    const answer = await as.ok.get('/analytics', { ...query, rankBy });
    const { trend, trendUnit, topStandards, bySite, ranking } = answer;
    assert.deepEqual(
      {
        totals: [...scoresIn(answer), answer.criticalCount, answer.deficiencyCount],
        trend: keyed(trend, 'date', scoresIn),
        topStandards: keyed(topStandards, 'standard', ({ count }) => count),
        bySite: keyed(bySite, 'site', ({ count }) => count),
        ranking: keyed(ranking, 'id', (row) => [...scoresIn(row), row.criticalCount]),
      },
      {
        totals: [...scoresOf(chosen), criticalsOf(chosen), deficiencies.length],
        trend: per(({ date }) => getPeriodStart(date, trendUnit), scoresOf),
        topStandards: countBy(deficiencies, standardOf),
        bySite: countBy(deficiencies, ({ site }) => site),
        ranking: per(
          (one) => one[rankBy],
          (some) => [...scoresOf(some), criticalsOf(some)],
        ),
      },
    );
    assert.deepEqual(trend, orderBy(trend, ['date'], ['asc']));
    assert.deepEqual(topStandards, orderBy(topStandards, ['count'], ['desc']));
    assert.deepEqual(bySite, orderBy(bySite, ['count'], ['desc']));
    assert.deepEqual(ranking, orderBy(ranking, [(r) => round(r.averageScore ?? -1, 1)], ['desc']));
  }

  const csv = await as.get('/analytics/findings.csv', query).expect(200);
  const { data: rows } = Papa.parse(csv.text, { header: true, skipEmptyLines: true });
  assert.deepEqual(
    countBy(rows, (row) => `${row.Standard} ${row.Deficiency}`),
    countBy(
      findings,
      (one) => `${one.item?.standardCode ?? ''} ${one.isDeficiency ? 'Yes' : 'No'}`,
    ),
  );
}

const [from, to] = [completed[0].date, completed[1].date].sort();
const inNorth = ({ group }) => group === north.id;
const isOfFalls = (finding) => standardOf(finding) === '29 CFR 1926.501';
const PARAGRAPH = '29 CFR 1926.501(b)(1)';

const CASES = {
  'no filter': [{}, {}],
  'a range of dates': [{ from, to }, { inspection: ({ date }) => date >= from && date <= to }],
  'a first day': [{ from: '2026-12-05' }, { inspection: ({ date }) => date >= '2026-12-05' }],
  'a last day': [{ to: '2026-09-15' }, { inspection: ({ date }) => date <= '2026-09-15' }],
  'a group': [{ groupId: north.id }, { inspection: inNorth }],
  "a site's name": [{ site: 'pier  4' }, { inspection: ({ site }) => site.startsWith('pier4\t') }],
  "one client's site": [
    { site: 'pier4\tharborworks' },
    { inspection: ({ site }) => site === 'pier4\tharborworks' },
  ],
  'a site with no client': [{ site: 'pier4\t' }, { inspection: ({ site }) => site === 'pier4\t' }],
  'a checklist, in all its versions': [
    { checklistId: newEdges.id },
    { inspection: ({ title }) => title === edges.title },
  ],
  'an inspector': [
    { inspectorId: colleague.user.id },
    { inspection: ({ inspector }) => inspector === colleague.user.id },
  ],
  'a standard': [{ standard: '29 CFR 1926.501' }, { finding: isOfFalls }],
  'one paragraph of a standard': [
    { standard: PARAGRAPH },
    { finding: ({ item }) => item?.standardCode === PARAGRAPH },
  ],
  'a severity': [{ severity: 1 }, { finding: ({ severity }) => severity === 1 }],
  'several filters together': [
    { groupId: north.id, standard: '29 CFR 1926.501', severity: 4 },
    { inspection: inNorth, finding: (finding) => isOfFalls(finding) && finding.severity === 4 },
  ],
};

for (const [name, [query, tests]] of Object.entries(CASES)) {
  test(`figures and export equal a plain recomputation for ${name}`, () =>
    expectFigures(query, tests));
}

test("an inspector's figures cover only their own groups", async () => {
  const northerner = await server.addInspector(admin, { groupIds: [north.id] });
  await expectFigures({}, { inspection: inNorth }, northerner);
  const others = await northerner.ok.get('/analytics', { groupId: admin.group.id });
  assert.equal(others.inspectionCount, 0);
});

test('another company sees none of it', async () => {
  const stranger = await server.signUp();
  const { inspectionCount, averageScore, trend, ranking } = await stranger.ok.get('/analytics');
  assert.deepEqual([inspectionCount, averageScore, trend, ranking], [0, null, [], []]);
  assert.deepEqual(await stranger.ok.get('/analytics/choices'), {
    sites: [],
    checklists: [],
    standards: [],
  });
});
