import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { range } from 'es-toolkit';
import { createClient } from './support/client.js';
import { anEmail, PASSWORD } from './support/people.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(() => server.stop());
const { nobody } = server;

const newcomer = (fields) => ({
  companyName: 'Sample Safety',
  name: 'Sample Admin',
  email: anEmail(),
  password: PASSWORD,
  timeZone: 'America/Chicago',
  ...fields,
});
const signIn = ({ user }, fields) =>
  nobody.post('/auth/signin', { email: user.email, password: PASSWORD, ...fields });

test('signing up makes a free company, its admin and the group General', async () => {
  const session = await nobody.ok.post('/auth/signup', newcomer({ email: ' New@Example.com ' }));
  const { user, company, groups, people, support } = await createClient(server.url, session).ok.get(
    '/account',
  );

  assert.deepEqual(user, {
    id: session.user.id,
    companyId: company.id,
    email: 'new@example.com',
    name: 'Sample Admin',
    role: 'admin',
    groupIds: [groups[0].id],
    active: true,
  });
  assert.deepEqual([company.plan, company.timeZone], ['free', 'America/Chicago']);
  assert.equal(groups[0].name, 'General');
  assert.deepEqual(people, [user]);
  assert.equal(support.email, 'support@example.com');
});

test('each bad field of a sign-up is named', async () => {
  const input = { companyName: ' ', name: '\0', email: 'x', password: 'short', timeZone: '+05:00' };
  const { body } = await nobody.post('/auth/signup', input).expect(422);
  assert.deepEqual(Object.keys(body.error.fields), Object.keys(input));
});

test('the same sign-up sent three times at once makes one company', async () => {
  const input = newcomer({ companyName: 'Only Once' });
  const replies = await Promise.all(range(3).map(() => nobody.post('/auth/signup', input)));

  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 422, 422]);
  assert.equal((await server.db('companies').where({ name: 'Only Once' })).length, 1);
});

test('a wrong password and an unknown address get the same answer', async () => {
  const admin = await server.signUp();
  const wrong = await signIn(admin, { password: 'not the password' }).expect(401);
  await signIn(admin, { email: anEmail() }).expect(401, wrong.body);
  await signIn(admin, { email: admin.user.email.toUpperCase() }).expect(200);
});

test('a refresh whose reply was lost can be repeated, until the user signs out', async () => {
  const admin = await server.signUp();
  const { refreshToken } = admin;
  const { body: otherDevice } = await signIn(admin);

  await nobody.ok.post('/auth/refresh', { refreshToken });
  const refreshed = createClient(
    server.url,
    await nobody.ok.post('/auth/refresh', { refreshToken }),
  );
  await refreshed.get('/account').expect(200);

  await nobody.post('/auth/signout', { refreshToken }).expect(204);
  await nobody.post('/auth/refresh', { refreshToken }).expect(401);
  await refreshed.get('/account').expect(401);
  await createClient(server.url, otherDevice).get('/account').expect(200);
});

test('a session lasts a year from its last use', async (t) => {
  t.after(() => server.clock.reset());
  const { refreshToken, user } = await server.signUp();
  for (const [days, status] of [
    [300, 200],
    [300, 200],
    [366, 401],
  ]) {
    server.clock.advance({ days });
    await nobody.post('/auth/refresh', { refreshToken }).expect(status);
  }

  await server.runJob('forget-sessions');
  assert.deepEqual(await server.db('sessions').where({ userId: user.id }), []);
});

test('a browser keeps its refresh token in a cookie that no script can get at', async () => {
  const signedIn = await signIn(await server.signUp(), { useCookie: true });
  const [cookie] = signedIn.headers['set-cookie'];
  assert.match(cookie, /Path=\/api\/auth;.*HttpOnly; SameSite=Strict/);
  assert.equal(signedIn.body.refreshToken, undefined);

  const refreshed = await nobody
    .post('/auth/refresh', { useCookie: false })
    .set('Cookie', cookie)
    .expect(200);
  assert.equal(refreshed.body.refreshToken, undefined);

  await nobody
    .post('/auth/signout')
    .set('Cookie', cookie)
    .expect('Set-Cookie', /session=;/);
  await nobody.post('/auth/refresh').set('Cookie', cookie).expect(401);
});

test('a missing, mangled or unsigned token is refused', async () => {
  const { accessToken, refreshToken } = await server.signUp();
  const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${accessToken.split('.')[1]}.`;

  for (const token of [undefined, accessToken.slice(0, -5), unsigned, refreshToken]) {
    await createClient(server.url, { accessToken: token }).get('/account').expect(401);
  }
  await nobody.post('/auth/refresh').expect(401);
  await nobody.post('/auth/refresh').set('Cookie', 'toeboard_session=j:{"toString":1}').expect(401);
});
