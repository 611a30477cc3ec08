import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { countBy, range } from 'es-toolkit';
import { spendTry } from '../logic/rateLimits.js';
import { anEmail, PASSWORD } from './support/people.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(() => server.stop());
afterEach(() => server.clock.reset());
const { nobody } = server;
const NEW_PASSWORD = 'a newer password';

const signIn = ({ user }, secret, client = nobody) =>
  client.post('/auth/signin', { email: user.email, ...secret });
const statusCounts = async (requests) =>
  countBy(await Promise.all(requests), ({ status }) => status);

async function mailedCode({ user }, purpose) {
  await nobody.post('/auth/code', { email: user.email, purpose }).expect(204);
  const { text } = await server.inbox.waitFor(user.email);
  return text.match(/^\d{6}$/m)[0];
}

test('an emailed code signs in once, even if it is sent three times at once', async () => {
  const admin = await server.signUp();
  const code = await mailedCode(admin, 'signin');
  assert.deepEqual(await statusCounts(range(3).map(() => signIn(admin, { code }))), {
    200: 1,
    401: 2,
  });
});

test('a code lasts 15 minutes and 5 tries', async () => {
  const admin = await server.signUp();
  for (const { minutes, wrongTries, status } of [
    { minutes: 14, wrongTries: 4, status: 200 },
    { minutes: 15, wrongTries: 0, status: 401 },
    { minutes: 0, wrongTries: 5, status: 401 },
  ]) {
    const code = await mailedCode(admin, 'signin');
    server.clock.advance({ minutes });
    await Promise.all(range(wrongTries).map(() => signIn(admin, { code: 'wrong' }).expect(401)));
    await signIn(admin, { code }).expect(status);
  }
});

test('asking for a code does not tell who has an account, and cannot flood an inbox', async () => {
  const { user } = await server.signUp();
  const unknown = anEmail();
  for (const email of [user.email, unknown]) {
    const requests = range(6).map(() => nobody.post('/auth/code', { email }));
    assert.deepEqual(await statusCounts(requests), { 204: 5, 429: 1 });
  }
  await server.settle();
  assert.equal(server.inbox.mailsTo(user.email).length, 5);
  assert.equal(server.inbox.mailsTo(unknown).length, 0);
});

test('a reset needs a reset code, and signs out every other device', async () => {
  const admin = await server.signUp();
  const reset = (code) =>
    nobody.post('/auth/reset', { email: admin.user.email, code, password: NEW_PASSWORD });
  const signInCode = await mailedCode(admin, 'signin');

  await reset(signInCode).expect(401);
  await reset(await mailedCode(admin, 'reset')).expect(200, /accessToken/);

  await admin.get('/account').expect(401);
  await signIn(admin, { code: signInCode }).expect(401);
  await signIn(admin, { password: PASSWORD }).expect(401);
  await signIn(admin, { password: NEW_PASSWORD }).expect(200);
});

test('changing a password needs the current one, and keeps only this device signed in', async () => {
  const admin = await server.signUp();
  const { body: otherDevice } = await signIn(admin, { password: PASSWORD });
  const change = (currentPassword) =>
    admin.post('/account/password', { currentPassword, password: 'caf\u00e9 con leche' });

  await change('a guess').expect(422, /currentPassword/);
  await change(PASSWORD).expect(204);

  await admin.get('/account').expect(200);
  await nobody.post('/auth/refresh', otherDevice).expect(401);
  await signIn(admin, { password: 'cafe\u0301 con leche' }).expect(200);
});

test('an account takes 10 wrong passwords across all servers, and its owner can still use a code', async () => {
  const [admin, bystander] = await Promise.all([server.signUp(), server.signUp()]);
  const clients = [nobody, (await server.startAnother()).nobody];

  const guesses = range(14).map((n) => signIn(admin, { password: `guess ${n}` }, clients[n % 2]));
  assert.deepEqual(await statusCounts(guesses), { 401: 10, 429: 4 });

  await signIn(admin, { password: PASSWORD }).expect(429).expect('Retry-After', /^\d+$/);
  await signIn(bystander, { password: PASSWORD }).expect(200);
  await signIn(admin, { code: await mailedCode(admin, 'signin') }).expect(200);
});

test('one network address gets 30 sign-ups an hour, whatever it says it forwards for', async () => {
  const signUp = () =>
    nobody.post('/auth/signup', {
      companyName: 'Sample',
      name: 'Sample',
      email: anEmail(),
      password: PASSWORD,
    });
  await Promise.all(range(29).map(() => spendTry(server.services, 'signUp', '127.0.0.1')));

  await signUp().expect(200);
  await signUp()
    .set('X-Forwarded-For', '192.0.2.1')
    .expect(429, /rate_limited/);
});
