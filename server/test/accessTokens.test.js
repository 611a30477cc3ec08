import assert from 'node:assert/strict';
import { test } from 'node:test';
import { milliseconds } from 'date-fns/milliseconds';
import { readSessionId, signAccessToken } from '../logic/accessTokens.js';

const config = { authSecret: 'first secret' };

async function createVerifiedToken() {
  const token = await signAccessToken(config, 'session-id');
  assert.equal(await readSessionId(config, token), 'session-id');
  return token;
}

test('a verified token is rejected after it expires', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.parse('2027-01-01T00:00:00Z') });
  const token = await createVerifiedToken();

  t.mock.timers.tick(milliseconds({ hours: 1 }));

  await assert.rejects(readSessionId(config, token), { code: 'unauthorized' });
});

test('a verified token is rejected under another secret', async () => {
  const token = await createVerifiedToken();

  await assert.rejects(readSessionId({ authSecret: 'second secret' }, token), {
    code: 'unauthorized',
  });
});
