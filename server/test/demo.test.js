import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { INSPECTION_STATUSES } from '@toeboard/core/inspections/status.js';
import { DEMO_INSPECTOR, DEMO_PASSWORD } from '@toeboard/dev-server/demo/logins.js';
import { seedDemo } from '@toeboard/dev-server/demo/seed.js';
import { createClient } from './support/client.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer({ now: '2027-01-20T12:00:00Z' });
after(() => server.stop());

test('the demo company has six months of work in every state, and is made only once', async () => {
  await seedDemo(server.services);
  const login = { email: DEMO_INSPECTOR.email, password: DEMO_PASSWORD };
  const { ok } = createClient(server.url, await server.nobody.ok.post('/auth/signin', login));

  const { inspections } = await ok.get('/inspections');
  assert.deepEqual(
    new Set(inspections.map(({ status }) => status)),
    new Set(Object.keys(INSPECTION_STATUSES)),
  );
  for (const filter of ['status=open', 'status=closed', 'overdue=true', 'readyToVerify=true']) {
    assert.notDeepEqual((await ok.get(`/actions?${filter}`)).actions, [], filter);
  }
  const analytics = await ok.get('/analytics');
  assert.ok(analytics.trend.length >= 6);
  assert.ok(server.inbox.mails.some(({ text }) => text.includes('/fix/')));

  await seedDemo(server.services);
  assert.equal((await ok.get('/analytics')).inspectionCount, analytics.inspectionCount);
});
