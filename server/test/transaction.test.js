import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { runInTransaction } from '../data/transaction.js';
import { startTestServer } from './support/testServer.js';

const UNIQUE_VIOLATION = '23505';

let server;
const listValues = () => server.db('samples').pluck('value');

before(async () => {
  server = await startTestServer();
  await server.db.raw('create table samples (value int unique deferrable initially deferred)');
});
beforeEach(() => server.db('samples').truncate());
after(() => server.stop());

test('runInTransaction commits and returns the result of its callback', async () => {
  const result = await runInTransaction(server.db, async (trx) => {
    await trx('samples').insert({ value: 1 });
    return 'result';
  });

  assert.equal(result, 'result');
  assert.deepEqual(await listValues(), [1]);
});

test('runInTransaction rolls back when its callback throws', async () => {
  const transaction = runInTransaction(server.db, async (trx) => {
    await trx('samples').insert({ value: 1 });
    throw new Error('callback failed');
  });

  await assert.rejects(transaction, { message: 'callback failed' });
  assert.deepEqual(await listValues(), []);
});

test('runInTransaction rejects when COMMIT fails', async () => {
  const transaction = runInTransaction(server.db, (trx) =>
    trx('samples').insert([{ value: 1 }, { value: 1 }]),
  );

  await assert.rejects(transaction, { code: UNIQUE_VIOLATION });
});
