import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { BOUNDS } from '@toeboard/core/bounds.js';
import { administer } from '@toeboard/dev-server/databases.js';
import { createLog } from '../services/log.js';
import { startTestServer } from './support/testServer.js';
import { until } from './support/until.js';

const logged = [];
const log = createLog('info', { write: (line) => logged.push(line) });
const server = await startTestServer({ standIns: { log } });
after(() => server.stop());
const admin = await server.signUp();

test('a body that cannot be read is refused with a reason', async () => {
  const send = (body, headers = {}) => admin.post('/groups').type('json').set(headers).send(body);

  await send('{"name":').expect(422, /could not be read as JSON/);
  await send('[]').expect(422);
  await send('{}', { 'Content-Encoding': 'gzip' }).expect(422);
  await send('{}', { 'Content-Type': 'application/json; charset=klingon' }).expect(422);
  await send({ name: 'x'.repeat(BOUNDS.pushBytes) }).expect(413, /too_large/);
  await admin.post('/media').type('multipart/form-data; boundary=x').send('--x\r\ncut').expect(422);
});

test('a filter left blank is no filter', async () => {
  for (const path of ['/sync?since=', '/actions?status=&assigneeId=', '/inspections?status=']) {
    await admin.get(path).expect(200);
  }
});

test('an address that names nothing is not found', async () => {
  for (const path of ['/nothing', '/groups/12', '/groups/%00', '/groups/%E0%A4%A']) {
    await admin.patch(path, { name: 'West' }).expect(404, /not_found/);
  }
});

test('characters that PostgreSQL cannot store are dropped', async () => {
  const group = await admin.ok.post('/groups', { name: 'We\0st\ud800' });
  assert.equal(group.name, 'West');
});

test('rows come back in camelCase, with times and dates as text and jsonb untouched', async () => {
  const { rows } = await server.db.raw(`select
    timestamptz '2027-01-07 23:45:00.5-08' as signed_at, date '2027-01-07' as due_date,
    count(*) as logo_sha256, '{"in_progress": 1}'::jsonb as filter_json`);
  assert.deepEqual(rows, [
    {
      signedAt: '2027-01-08T07:45:00.500Z',
      dueDate: '2027-01-07',
      logoSha256: 1,
      filterJson: { in_progress: 1 },
    },
  ]);
});

test('without its database the server answers 503, and recovers by itself', async () => {
  const name = new URL(server.settings.DATABASE_URL).pathname.slice(1);
  await administer(`alter database ${name} allow_connections false`);
  await administer(
    'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
    [name],
  );
  await server.nobody.get('/health').expect(503, /unavailable/);
  await admin.get('/account').expect(503, /unavailable/);

  await administer(`alter database ${name} allow_connections true`);
  await until(async () => (await server.nobody.get('/health')).ok);
  await admin.get('/account').expect(200);
});

test('the log holds no password, token, code, fix link or value of a failed query', async () => {
  const { user, password, accessToken, refreshToken } = admin;
  await server.nobody.ok.post('/auth/signin', { email: user.email, password });
  await server.nobody.ok.post('/auth/refresh', { refreshToken });
  await fetch(`${server.url}/fix/PRIVATE`, { method: 'HEAD' });
  await fetch(`${server.url}/accept-invite?code=PRIVATE`, { method: 'HEAD' });
  await server
    .db('users')
    .insert({ passwordHash: 'PRIVATE' })
    .catch((err) => log.error({ err }));

  const text = logged.join('');
  assert.match(text, /"route":"\/auth\/signin","status":200/);
  assert.match(text, /violates not-null/);
  for (const secret of [password, accessToken, refreshToken, 'PRIVATE']) {
    assert.ok(!text.includes(secret), `The log holds ${secret}`);
  }
});
