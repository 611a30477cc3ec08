import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { deleted, edited } from '@toeboard/core/test/support/records.js';
import Papa from 'papaparse';
import { uploadChecklist } from './support/checklists.js';
import { storeSigned } from './support/reports.js';
import { markSubmitted, push } from './support/sync.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer({ now: '2027-01-20T12:00:00Z' });
after(() => server.stop());

async function aCompanyInDenver() {
  const admin = await server.signUp({ plan: 'full', timeZone: 'America/Denver' });
  const checklist = await uploadChecklist(admin, [2, 2, 2, 2]);
  return { admin, inspect: (fields) => storeSigned(admin, checklist, fields) };
}

test('the figures follow late edits, reopening, finishing again and archiving', async () => {
  const { admin, inspect } = await aCompanyInDenver();
  const { inspection, records } = await inspect({ findings: [{ severity: 1 }] });
  const observation = records.find(({ type }) => type === 'observation');
  async function criticalFigures() {
    const answer = await admin.ok.get('/analytics', { severity: 4 });
    return [answer.inspectionCount, answer.deficiencyCount, answer.averageScore];
  }
  assert.deepEqual(await criticalFigures(), [1, 0, 75]);

  const critical = edited(observation, { severity: 4 });
  await push(admin, [critical]);
  assert.deepEqual(await criticalFigures(), [1, 1, 50]);

  const reopened = edited(inspection, { status: 'in_progress', completedAt: null });
  await push(admin, [reopened, deleted(critical)]);
  assert.deepEqual(await criticalFigures(), [0, 0, null]);

  await push(admin, [edited(reopened, { status: 'completed', siteName: 'Pier 4' })]);
  await markSubmitted(server, admin, [inspection]);
  await admin.ok.put(`/inspections/${inspection.id}/archive`);
  assert.deepEqual(await criticalFigures(), [1, 0, 75]);
  const { sites } = await admin.ok.get('/analytics/choices');
  assert.deepEqual(sites, [
    { site: 'pier4\tsamplebuilders', siteName: 'Pier 4', client: 'Sample Builders' },
  ]);
});

test("the export dates a finding in the company's time, and keeps its text as text", async () => {
  const { admin, inspect } = await aCompanyInDenver();
  const notes = '=SUM(A1), "east"\nedge';
  await inspect({ startedAt: '2027-01-08T02:00:00.000Z', findings: [{ severity: 4, notes }] });

  const { text } = await admin.get('/analytics/findings.csv').expect(200);
  const [row] = Papa.parse(text, { header: true }).data;
  assert.deepEqual(
    [row.Date, row.Severity, row['Inspection score'], row.Group, row.Notes],
    ['2027-01-07', 'Critical', '50', 'General', `'${notes}`],
  );
});

test('a filter that makes no sense is refused by name, and an empty one is no filter', async () => {
  const { admin } = await aCompanyInDenver();
  const refused = async (query) =>
    Object.keys((await admin.get('/analytics', query).expect(422)).body.error.fields);
  assert.deepEqual(await refused({ from: '2027-02-01', to: '2027-01-01' }), ['to']);
  assert.deepEqual(await refused({ from: '2027-02-30', severity: 9 }), ['from', 'severity']);
  await admin.get('/analytics', { from: '', groupId: '', severity: '' }).expect(200);
});

test("the dashboard counts the company's own month, and its actions", async () => {
  const { admin, inspect } = await aCompanyInDenver();
  const due = (dueDate, fields) => ({ severity: 1, action: { dueDate, ...fields } });
  await inspect({
    startedAt: '2027-01-01T04:00:00.000Z',
    findings: [
      due('2027-01-20'),
      due('2027-01-19'),
      due('2027-01-19', { status: 'in_progress' }),
      due('2027-01-19', { status: 'closed', closeNote: 'Fixed.' }),
    ],
  });
  await inspect({ startedAt: '2027-01-01T08:00:00.000Z', findings: [{ severity: 4 }] });
  await inspect({ startedAt: '2027-01-19T08:00:00.000Z' });

  assert.deepEqual(await admin.ok.get('/dashboard'), {
    inspectionsThisMonth: 2,
    averageScore: 75,
    criticalCount: 1,
    openActions: 2,
    inProgressActions: 1,
    overdueActions: 2,
  });
});

test('a standard counts as one, however each checklist spells it', async () => {
  const admin = await server.signUp({ plan: 'full' });
  for (const code of ['29 CFR 1926.501(b)(1)', '29 CFR § 1926.501', '29 cfr 1926.501 (b) (4)']) {
    const file = `section,question,standardCode,standardUrl,weight\nFalls,Guarded?,${code},,5`;
    const checklist = await admin.ok.upload('/checklists', Buffer.from(file), { title: code });
    await storeSigned(admin, checklist, { findings: [{ severity: 4 }] });
  }

  const { standards } = await admin.ok.get('/analytics/choices');
  assert.equal(standards.length, 1);
  const { topStandards } = await admin.ok.get('/analytics', { standard: standards[0].standard });
  assert.deepEqual(
    topStandards.map(({ count }) => count),
    [3],
  );
});

test("an inspector's filters offer nothing from another group's inspections", async () => {
  const { admin, inspect } = await aCompanyInDenver();
  await inspect();
  const east = await admin.ok.post('/groups', { name: 'East' });
  const easterner = await server.addInspector(admin, { groupIds: [east.id] });
  const yard = await uploadChecklist(admin, [2], { title: 'Yard walk' });
  await storeSigned(admin, yard, { groupId: east.id, siteName: 'East yard' });

  const { sites, checklists } = await easterner.ok.get('/analytics/choices');
  assert.deepEqual(
    sites.map(({ siteName }) => siteName),
    ['East yard'],
  );
  assert.deepEqual(checklists, [{ seriesId: yard.seriesId, title: 'Yard walk' }]);
});
