import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import path from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { databaseUrlFor, dropDatabase, ensureDatabase } from '@toeboard/dev-server/databases.js';
import { SERVER_ENTRY, startServerProcess } from './support/serverProcess.js';
import { startTestServer } from './support/testServer.js';
import { until } from './support/until.js';

const server = await startTestServer();
after(() => server.stop());

const MIGRATE = path.join(import.meta.dirname, '../commands/migrate.js');
const run = (program, settings) =>
  promisify(execFile)(process.execPath, [program], { env: { ...process.env, ...settings } });

test('a missing or bad setting stops the start with its name, and not its value', async () => {
  const faults = {
    AUTH_SECRET: 'hunter2',
    SMTP_URL: '',
    PORT: 'eighty',
    CHROMIUM_PATH: '/no/such',
  };
  const { code, stderr } = await run(SERVER_ENTRY, { ...server.settings, ...faults }).catch(
    (error) => error,
  );

  assert.equal(code, 1);
  assert.deepEqual(stderr.match(/^\S+/gm), Object.keys(faults));
  assert.doesNotMatch(stderr, /hunter2/);
});

test('a new database must be migrated first, and migrating twice does no harm', async (t) => {
  const DATABASE_URL = databaseUrlFor(`toeboard_test_${randomUUID().slice(0, 8)}`);
  await ensureDatabase(DATABASE_URL);
  t.after(() => dropDatabase(DATABASE_URL));

  await assert.rejects(run(SERVER_ENTRY, { ...server.settings, DATABASE_URL }), /npm run migrate/);
  await run(MIGRATE, { DATABASE_URL });
  assert.match((await run(MIGRATE, { DATABASE_URL })).stdout, /up to date/);
});

test('on SIGTERM the server finishes the request that it has begun, then exits', async (t) => {
  const { accessToken } = await server.signUp();
  const production = await startServerProcess(server.settings);
  t.after(() => production.stop('SIGKILL'));

  const slow = request(`${production.url}/api/groups`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${accessToken}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(slow, 'continue');
  const exitCode = production.stop('SIGTERM');
  await until(() => production.log.some(({ msg }) => /finishing/.test(msg)));
  const [response] = await once(slow.end('{"name":"West"}'), 'response');

  assert.equal(response.resume().statusCode, 200);
  assert.equal(await exitCode, 0);
});
