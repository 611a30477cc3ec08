import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { anObservation, aPhoto } from '@toeboard/core/test/support/records.js';
import { aJpeg } from '../../server/test/support/images.js';
import { startTestServer } from '../../server/test/support/testServer.js';
import { until } from '../../server/test/support/until.js';
import { aCrew, ALL_BACKED_UP } from '../support/crew.js';
import { answerWith, loseReply } from '../support/phone.js';

const server = await startTestServer();
after(() => server.stop());

test('a lost reply to a refresh signs nobody out, and requests that get a 401 share one', async () => {
  const { phone } = await aCrew(server);
  await phone.restart();
  phone.intercept(/refresh/, loseReply);
  assert.equal((await phone.trySync()).code, 'unreachable');

  phone.mend();
  await phone.sync();

  const expire = answerWith(401, { error: { code: 'unauthorized' } });
  phone.requests = [];
  phone.intercept(/GET/, (deliver) => (phone.sent(/refresh/).length > 0 ? deliver() : expire()));
  await phone.sync();
  assert.equal(phone.sent(/refresh/).length, 1);
});

test('after a sign-out, offline too, unsent work waits for its user', async () => {
  const { admin, phone, inspection, onServer } = await aCrew(server);
  phone.services.network.setConnected(false);
  await phone.save(inspection);
  await phone.device.session.signOut();

  phone.services.network.setConnected(true);
  await phone.restart();
  assert.equal(phone.workspace, null);
  assert.deepEqual(phone.sent(/refresh/), []);

  await phone.signIn(admin);
  await phone.sync();
  assert.equal((await onServer(inspection)).inspection.id, inspection.id);
});

test('a sign-out ends the session on the server', async () => {
  const { phone } = await aCrew(server);
  const refreshToken = await phone.services.tokenStore.read();
  await phone.device.session.signOut();
  await server.nobody.post('/auth/refresh', { refreshToken }).expect(401);
});

for (const [occasion, happen] of [
  ['the connection returns', (phone) => phone.device.connection.check()],
  ['the app next starts', (phone) => phone.restart()],
  ['someone signs in', (phone, admin) => phone.signIn(admin).then(phone.sync)],
]) {
  test(`a sign-out made offline ends the session on the server when ${occasion}`, async () => {
    const { admin, phone } = await aCrew(server);
    const { network, tokenStore } = phone.services;
    const refreshToken = await tokenStore.read();
    network.setConnected(false);
    await phone.device.session.signOut();

    network.setConnected(true);
    await happen(phone, admin);
    await until(async () => (await tokenStore.read()) !== refreshToken);
    await server.nobody.post('/auth/refresh', { refreshToken }).expect(401);
  });
}

test('a dead token signs the user out with a count of the work that waits for them', async () => {
  const { admin, phone, inspection, onServer } = await aCrew(server);
  await phone.save(inspection, anObservation(inspection));
  const password = 'a different password';
  await admin.ok.post('/account/password', { currentPassword: admin.password, password });

  await phone.restart();
  assert.equal((await phone.trySync()).code, 'unauthorized');
  assert.deepEqual(phone.device.session.state.getState(), {
    workspace: null,
    expired: { email: admin.user.email, unsentCount: 2 },
  });

  await phone.signIn({ ...admin, password });
  await phone.sync();
  assert.equal((await onServer(inspection)).records.length, 1);
});

test("another company's user on the same device sees and sends none of it", async () => {
  const { admin, phone, inspection } = await aCrew(server);
  const finding = anObservation(inspection);
  const sha256 = await phone.workspace.photos.store(await aJpeg());
  await phone.save(inspection, finding, aPhoto(finding, { sha256 }));
  const firstUsersSync = phone.workspace.sync;
  await phone.device.session.signOut();

  await phone.signIn(await server.signUp({ plan: 'full' }));
  await phone.sync();
  assert.deepEqual(await phone.list(), []);
  assert.deepEqual(await phone.counts(), ALL_BACKED_UP);
  await assert.rejects(phone.workspace.photos.uriOf(sha256), { code: 'not_found' });

  assert.equal((await firstUsersSync.now()).code, 'unauthorized');
  assert.deepEqual(phone.sent(/POST \/(sync|media)/), []);
  await admin.get(`/inspections/${inspection.id}`).expect(404);
});
