import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { byUrgency, filterActions } from '@toeboard/core/actions/lists.js';
import { addCalendarDays } from '@toeboard/core/dates.js';
import { range } from 'es-toolkit';
import Papa from 'papaparse';
import { raiseActions } from './support/actions.js';
import { startTestServer } from './support/testServer.js';

const NOW = '2027-01-07T12:00:00Z';
const server = await startTestServer({ now: NOW });
after(() => server.stop());

const CLOSED = { status: 'closed', closeNote: 'Done.' };
const titlesOf = (actions) => actions.map(({ title }) => title);
const list = async (user, filter) => titlesOf((await user.ok.get('/actions', filter)).actions);

const admin = await server.signUp({ plan: 'full' });
await raiseActions(admin, [
  { title: 'Rail', dueDate: '2027-01-07', severity: 4, assigneeId: admin.user.id },
  { title: 'Cords', dueDate: '2027-01-07', severity: 1, notes: '=SUM(A1) covers 100% of it' },
  { title: 'Ladder', dueDate: '2027-01-01', ...CLOSED },
]);
const garage = await raiseActions(
  admin,
  [
    {
      title: 'GFCI',
      dueDate: '2027-01-04',
      status: 'in_progress',
      responsibleParty: 'Volt Electric',
    },
    { title: 'Bay', dueDate: '2027-01-06' },
  ],
  { siteName: 'Mill Street Garage' },
);

test('each filter chooses the same actions on the server and on a device', async () => {
  const { actions } = await admin.ok.get('/actions');
  const cases = [
    [{}, ['GFCI', 'Bay', 'Rail', 'Cords', 'Ladder']],
    [{ status: 'open' }, ['Bay', 'Rail', 'Cords']],
    [{ overdue: true }, ['GFCI', 'Bay']],
    [{ assigneeId: admin.user.id }, ['Rail']],
    [{ assigneeId: 'none', status: 'open' }, ['Bay', 'Cords']],
    [{ dueFrom: '2027-01-04', dueTo: '2027-01-06' }, ['GFCI', 'Bay']],
    [{ site: 'mill  street garage' }, ['GFCI', 'Bay']],
    [{ site: actions[0].siteKey }, ['GFCI', 'Bay']],
    [{ site: 'Mill' }, []],
    [{ inspectionId: garage.inspection.id }, ['GFCI', 'Bay']],
    [{ search: 'garage VOLT' }, ['GFCI']],
    [{ search: '%' }, ['Cords']],
    [{ readyToVerify: true }, []],
  ];

  for (const [filter, expected] of cases) {
    assert.deepEqual(await list(admin, filter), expected);
    assert.deepEqual(titlesOf(filterActions(actions, filter, '2027-01-07')), expected);
  }
  assert.deepEqual(await admin.ok.get('/actions/counts'), { open: 3, in_progress: 1, closed: 1 });
  assert.match(actions[0].standardCode, /1926/);
});

test("a site with no client is not mixed with a client's site of that name", async () => {
  const owner = await server.signUp({ plan: 'full' });
  await raiseActions(owner, [{ title: 'Ours' }], { siteName: 'Yard', client: '' });
  await raiseActions(owner, [{ title: 'Theirs' }], { siteName: 'Yard', client: 'Northline' });
  const { actions } = await owner.ok.get('/actions');
  const filter = { site: actions.find(({ client }) => !client).siteKey };

  assert.deepEqual(await list(owner, filter), ['Ours']);
  assert.deepEqual(titlesOf(filterActions(actions, filter, '2027-01-07')), ['Ours']);
});

test('a site key and a site name with the same letters select different sites', async () => {
  const owner = await server.signUp({ plan: 'full' });
  await raiseActions(owner, [{ title: 'Rail' }], { siteName: 'Pier 4', client: 'East' });
  await raiseActions(owner, [{ title: 'Cord' }], { siteName: 'Pier 4 East', client: '' });
  const { actions } = await owner.ok.get('/actions');
  const cases = [
    [{ site: actions.find(({ title }) => title === 'Rail').siteKey }, ['Rail']],
    [{ site: 'pier4 east' }, ['Cord']],
  ];

  for (const [filter, expected] of cases) {
    assert.deepEqual(await list(owner, filter), expected);
    assert.deepEqual(titlesOf(filterActions(actions, filter, '2027-01-07')), expected);
  }
});

test('a filter that makes no sense is refused by name', async () => {
  const { body } = await admin.get('/actions', { status: 'done', dueTo: '2027-02-30' }).expect(422);
  assert.deepEqual(Object.keys(body.error.fields), ['status', 'dueTo']);
  await admin.get('/actions', { after: '1_2_3' }).expect(422);
});

test("the export has a row for each action, and people's text stays text", async () => {
  const { text } = await admin
    .get('/actions.csv', { status: 'open' })
    .expect('Content-Type', /text\/csv/);
  const { data } = Papa.parse(text, { header: true, skipEmptyLines: true });

  assert.deepEqual(
    data.map((row) => [row.Action, row['Days overdue'], row.Assignee]),
    [
      ['Bay', '1', ''],
      ['Rail', '', 'Sample Admin'],
      ['Cords', '', ''],
    ],
  );
  assert.equal(data[2].Finding, "'=SUM(A1) covers 100% of it");
});

test('nobody outside the group sees its actions, their export, links or close-out report', async () => {
  const group = await admin.ok.post('/groups', { name: 'North', kind: 'user' });
  const outsiders = [
    await server.addInspector(admin, { groupIds: [group.id] }),
    await server.signUp({ plan: 'full' }),
  ];
  const inspection = `/inspections/${garage.inspection.id}`;

  for (const outsider of outsiders) {
    assert.deepEqual(await list(outsider), []);
    assert.doesNotMatch((await outsider.get('/actions.csv')).text, /GFCI/);
    await outsider.get(`/actions/${garage.actions[0].id}`).expect(404);
    await outsider.get(`${inspection}/closeout.pdf`).expect(404);
    await outsider.get(`${inspection}/fix-links`).expect(404);
    await outsider
      .post(`${inspection}/fix-links`, { role: 'contact', email: garage.inspection.contactEmail })
      .expect(404);
  }
});

test('pages give every action once, in the order that a device sorts them', async () => {
  const owner = await server.signUp({ plan: 'full' });
  const wanted = range(210).map((n) => ({
    dueDate: addCalendarDays('2027-01-01', n % 3),
    severity: n % 5 || null,
    ...(n % 2 && { ...CLOSED, closedAt: `2027-01-0${(n % 3) + 1}T00:00:00Z` }),
  }));
  await raiseActions(owner, wanted);

  const all = [];
  for (let next = '/actions'; next;) {
    const page = await owner.ok.get(next);
    all.push(...page.actions);
    next = page.next;
  }

  assert.equal(all.length, 210);
  assert.equal(new Set(all.map(({ id }) => id)).size, 210);
  assert.deepEqual(all.toReversed().sort(byUrgency), all);
});

for (const [timeZone, offset] of [
  ['America/Los_Angeles', '-08:00'],
  ['Pacific/Auckland', '+13:00'],
]) {
  test(`an action turns overdue at midnight in ${timeZone}`, async (t) => {
    t.after(() => server.clock.set(NOW));
    const owner = await server.signUp({ plan: 'full', timeZone });
    await raiseActions(owner, [{ title: 'Rail', dueDate: '2027-01-08' }]);

    server.clock.set(`2027-01-08T23:58${offset}`);
    assert.deepEqual(await list(owner, { overdue: true }), []);
    server.clock.set(`2027-01-09T00:00${offset}`);
    assert.deepEqual(await list(owner, { overdue: true }), ['Rail']);
  });
}
