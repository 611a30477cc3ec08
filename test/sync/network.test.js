import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { BOUNDS } from '@toeboard/core/bounds.js';
import { anAction, anAnswer, anEvent, anObservation } from '@toeboard/core/test/support/records.js';
import { range } from 'es-toolkit';
import { backoffMs } from '../../mobile/sync/backoff.js';
import { syncInBackground } from '../../mobile/sync/device.js';
import { keepInSync, watchConnection } from '../../mobile/sync/schedule.js';
import { startTestServer } from '../../server/test/support/testServer.js';
import { until } from '../../server/test/support/until.js';
import { aCrew, ALL_BACKED_UP } from '../support/crew.js';
import { answerWith, dropRequest, failWith500 } from '../support/phone.js';

const server = await startTestServer();
after(() => server.stop());

test("a hotel's sign-in page marks nothing sent, moves no cursor and signs nobody out", async () => {
  const { admin, phone, inspection, newInspection } = await aCrew(server);
  await phone.save(inspection);
  await admin.ok.post('/sync', { deviceId: 'office', records: [newInspection()] });

  const portals = [
    answerWith(200, '<html>Welcome, guest</html>', 'text/html'),
    answerWith(200, {}),
    answerWith(401, '<html>Enter your room number</html>', 'text/html'),
  ];
  for (const portal of portals) {
    for (const calls of [/ \/sync/, /./]) {
      await phone.restart();
      phone.intercept(calls, portal);
      await assert.rejects(phone.workspace.sync.exchangeRecords(), { code: 'unreachable' });
      assert.equal(phone.isOnline, false);
      assert.equal((await phone.counts()).waitingCount, 1);
    }
  }
  for (const portal of portals) {
    phone.intercept(/GET \/sync/, portal);
    assert.equal((await phone.trySync()).code, 'unreachable');
  }

  phone.mend();
  await phone.sync();
  assert.equal((await phone.list()).length, 2);
});

test("a week's backlog goes in batches, and a record too big for the way fails alone", async () => {
  const { phone, inspection, onServer } = await aCrew(server);
  const noteOf = (length) => anObservation(inspection, { notes: 'é'.repeat(length) });
  await phone.save(inspection, ...range(600).map(() => noteOf(2000)));
  await phone.sync();
  const sizes = phone.sent(/POST \/sync/).map(({ data }) => Buffer.byteLength(data));
  assert.ok(Math.max(...sizes) < BOUNDS.pushBytes);

  const tooBig = noteOf(BOUNDS.noteLength);
  const proxyRefusal = answerWith(413, '<html>Too large</html>', 'text/html');
  phone.intercept(/POST \/sync/, (deliver, { data }) =>
    data.length > 9000 ? proxyRefusal() : deliver(),
  );
  await phone.save(noteOf(1), noteOf(2), tooBig, noteOf(3));
  await phone.sync();

  assert.equal((await onServer(inspection)).records.length, 603);
  const [{ records, error }] = (await phone.work()).refusals;
  assert.deepEqual([records.map(({ id }) => id), error.code], [[tooBig.id], 'too_large']);
});

test('no batch parts an action from its history', async () => {
  const { phone, inspection } = await aCrew(server);
  const findings = range(200).map(() => anObservation(inspection));
  const actions = findings.map((finding) => anAction(finding));
  const history = actions.flatMap((action) => [anEvent(action), anEvent(action)]);
  await phone.save(inspection, ...findings, ...actions, ...history);
  await phone.sync();

  const batches = phone.sent(/POST \/sync/).map(({ data }) => JSON.parse(data).records);
  assert.ok(batches.length > 1);
  for (const batch of batches) {
    const ids = batch.map(({ id }) => id);
    assert.ok(batch.every(({ actionId }) => !actionId || ids.includes(actionId)));
  }
});

test('a 5xx is not being offline: the work stays local and goes again by itself', async (t) => {
  const { phone, inspection } = await aCrew(server);
  await phone.save(inspection);
  phone.intercept(/POST \/sync/, failWith500);
  t.after(keepInSync(phone.workspace, phone.device.connection, phone.services));

  await until(() => phone.workspace.sync.state.getState().error);
  assert.equal(phone.isOnline, true);
  assert.deepEqual(await phone.counts(), { ...ALL_BACKED_UP, waitingCount: 1 });

  phone.mend();
  await until(async () => (await phone.counts()).waitingCount === 0);
});

test('a record that makes the server fail holds up only those under it', async () => {
  const { admin, phone, inspection, newInspection, onServer } = await aCrew(server);
  const [troublesome, ...sound] = range(20).map(() => anObservation(inspection));
  phone.intercept(/POST \/sync/, (deliver, { data }) =>
    data.includes(troublesome.id) ? failWith500() : deliver(),
  );
  await phone.save(inspection, troublesome, ...sound, anAction(troublesome));
  await admin.ok.post('/sync', { deviceId: 'office', records: [newInspection()] });

  assert.equal((await phone.trySync()).code, 'internal');
  assert.equal((await onServer(inspection)).records.length, sound.length);
  assert.equal((await phone.list()).length, 2);
  assert.deepEqual(await phone.counts(), { ...ALL_BACKED_UP, waitingCount: 2 });

  phone.mend();
  await phone.sync();
  assert.deepEqual(await phone.counts(), ALL_BACKED_UP);
});

test('a server that fails on every push is not sent the backlog piece by piece', async () => {
  const { phone, newInspection } = await aCrew(server);
  await phone.save(...range(20).map(() => newInspection()));
  phone.intercept(/POST \/sync/, failWith500);

  assert.equal((await phone.trySync()).code, 'internal');
  const batches = phone.sent(/POST \/sync/).map(({ data }) => JSON.parse(data).records.length);
  assert.deepEqual(batches, [20, 0]);
});

test('a backlog gets through a link that needs a minute for it, and sets no clock back', async (t) => {
  t.after(server.clock.reset);
  const { phone, inspection } = await aCrew(server);
  await phone.save(inspection, ...range(200).map(() => anObservation(inspection)));
  server.clock.advance({ hours: 1 });
  phone.intercept(/ \/sync/, (deliver, { timeout }) =>
    timeout < 60_000
      ? dropRequest()
      : deliver().finally(() => server.clock.advance({ minutes: 1 })),
  );

  await phone.sync();
  assert.deepEqual(await phone.counts(), ALL_BACKED_UP);
  assert.equal(phone.device.clock.offset.getState(), 0);
});

test('a server that answers /health but times out on a push still gets its backoff', async (t) => {
  const { phone, inspection } = await aCrew(server);
  const { connection } = phone.device;
  const { events, sync } = phone.workspace;
  const passEnd = () => new Promise((resolve) => events.on('passEnded', resolve));
  await phone.save(inspection);
  phone.intercept(/POST \/sync/, dropRequest);
  t.after(keepInSync(phone.workspace, connection, phone.services));

  const passesStarted = [];
  while (passesStarted.length < 2) {
    await passEnd();
    for (const isOnline of [false, true]) connection.online.setState(isOnline);
    passesStarted.push(sync.state.getState().passCount);
  }
  assert.deepEqual(passesStarted, [1, 0]);
});

test('the wait between tries doubles up to a limit, and differs between devices', () => {
  for (const [failureCount, most] of [
    [1, 2000],
    [2, 4000],
    [3, 8000],
    [2000, 60_000],
  ]) {
    const waits = range(20).map(() => backoffMs(failureCount, 60_000));
    assert.ok(waits.every((wait) => wait >= most / 2 && wait <= most));
    assert.ok(new Set(waits).size > 1);
  }
});

test('edits go out by themselves, and again when the connection returns', async (t) => {
  const { phone, inspection, items, onServer } = await aCrew(server);
  const { connection } = phone.device;
  const isBackedUp = async () => (await phone.counts()).waitingCount === 0;
  t.after(watchConnection(connection, phone.services));
  t.after(keepInSync(phone.workspace, connection, phone.services));
  await until(() => phone.workspace.sync.state.getState().passCount === 0);
  await phone.save(inspection);
  await until(isBackedUp);
  await until(() => phone.workspace.sync.state.getState().passCount === 0);

  phone.services.network.setConnected(false);
  await until(() => !phone.isOnline);
  await phone.save(anAnswer(inspection, items[0]));
  phone.services.network.setConnected(true);
  await until(isBackedUp);
  assert.equal((await onServer(inspection)).inspection.answeredCount, 1);
});

test("a free user works while the server answers, whatever the network's own guess", async (t) => {
  const { phone, inspection } = await aCrew(server, { plan: 'free' });
  let report;
  const network = {
    onChange(listener) {
      report = listener;
      return () => {};
    },
  };
  t.after(watchConnection(phone.device.connection, { ...phone.services, network }));
  await report({ isConnected: true, isInternetReachable: false });

  assert.equal(phone.isOnline, true);
  await phone.workspace.records.createOnServer(inspection);
  assert.equal((await phone.list())[0].syncState, 'synced');
});

test('the background task sends unsent work while the app is closed', async () => {
  const { phone, inspection, onServer } = await aCrew(server);
  await phone.save(inspection);
  await phone.device.close();

  assert.equal(await syncInBackground(phone.services), true);
  assert.equal((await onServer(inspection)).inspection.siteName, inspection.siteName);
});
