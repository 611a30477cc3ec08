import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { anAction, anAnswer, anEvent, anObservation } from '@toeboard/core/test/support/records.js';
import { range, uniq } from 'es-toolkit';
import { aCompany, idsOf, markSubmitted, pull, push } from './support/sync.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

test('more inspections than a page holds, changed in one transaction, all arrive', async () => {
  const { admin, newInspection } = await aCompany(server);
  const { since } = await pull(admin);
  const sent = range(250).map(() => newInspection());
  await push(admin, sent);

  for (const { pages, records } of [await pull(admin, since), await pull(admin, '')]) {
    assert.equal(pages.length, 3);
    assert.deepEqual(idsOf(records), idsOf(sent));
  }
});

test('a page is bounded in records, and never splits an inspection', async () => {
  const { admin, items, newInspection } = await aCompany(server, Array(450).fill(1));
  for (const inspection of range(12).map(() => newInspection())) {
    await push(admin, [inspection, ...items.map((item) => anAnswer(inspection, item))]);
  }

  const { pages } = await pull(admin);
  assert.deepEqual(
    pages.map(({ records }) => records.length),
    [11 * 451, 451],
  );
});

for (const kind of ['first', 'later']) {
  test(`nothing is lost when inspections change between the pages of a ${kind} pull`, async () => {
    const { admin, newInspection } = await aCompany(server);
    const since = kind === 'later' ? (await pull(admin)).since : undefined;
    const inspections = range(120).map(() => newInspection());
    const [early, late] = range(2).map(() => inspections.map((one) => anObservation(one)));
    await push(admin, [...inspections, ...early]);

    let page = await admin.ok.get('/sync', { since });
    const seen = page.records;
    await push(admin, late);
    while (page.next) {
      page = await admin.ok.get(page.next);
      seen.push(...page.records);
    }
    seen.push(...(await pull(admin, page.since)).records);

    assert.deepEqual(uniq(idsOf(seen)), idsOf([...inspections, ...early, ...late]));
  });
}

test('a change of access between pages starts the pull afresh', async () => {
  const { admin, newInspection } = await aCompany(server);
  const inspector = await server.addInspector(admin);
  const north = await admin.ok.post('/groups', { name: 'North', kind: 'user' });
  await push(
    admin,
    range(101).map(() => newInspection()),
  );

  const { next } = await inspector.ok.get('/sync');
  await admin.ok.patch(`/users/${inspector.user.id}`, { groupIds: [north.id] });
  const page = await inspector.ok.get(next);
  assert.deepEqual([page.reset, page.records, page.next], [true, [], null]);
});

test('a first pull brings the working set, and an older inspection comes whole when it changes', async () => {
  const { admin, items, newInspection } = await aCompany(server);
  function withAction(fields) {
    const inspection = newInspection();
    const observation = anObservation(inspection);
    const action = anAction(observation, fields);
    return {
      inspection,
      action,
      all: [inspection, anAnswer(inspection, items[0]), observation, action],
    };
  }
  const CLOSED = { status: 'closed', closeNote: 'Rail fitted' };
  const [unsubmitted, oldOpen, oldClosed, recent] = [CLOSED, {}, CLOSED, CLOSED].map(withAction);
  const others = range(199).map(() => newInspection());
  const workingSet = [...unsubmitted.all, ...oldOpen.all, ...recent.all, ...others];
  await push(admin, [...workingSet, ...oldClosed.all]);
  await markSubmitted(server, admin, [
    oldOpen.inspection,
    oldClosed.inspection,
    recent.inspection,
    ...others,
  ]);
  // The server adds history of its own to each action.
  const sentIdsIn = ({ records }) =>
    idsOf(records.filter(({ kind }) => !kind || kind === 'comment'));

  const first = await pull(admin);
  assert.deepEqual(sentIdsIn(first), idsOf(workingSet));

  const comments = [anEvent(oldClosed.action), anEvent(recent.action)];
  await push(admin, comments);
  assert.deepEqual(
    sentIdsIn(await pull(admin, first.since)),
    idsOf([...oldClosed.all, recent.inspection, ...comments]),
  );
});

test('a cursor that is not one is refused', async () => {
  const { admin } = await aCompany(server);
  await admin.get('/sync', { since: 'yesterday' }).expect(422);
  await admin.get('/sync', { afterId: admin.user.id }).expect(422);
});
