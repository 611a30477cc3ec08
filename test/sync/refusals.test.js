import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { anAnswer, anObservation, aPhoto } from '@toeboard/core/test/support/records.js';
import { range } from 'es-toolkit';
import { startTestServer } from '../../server/test/support/testServer.js';
import { aCrew, ALL_BACKED_UP } from '../support/crew.js';

const server = await startTestServer();
after(() => server.stop());

for (const moment of ['before its push', 'between a push and its pull']) {
  test(`work on a deleted inspection, saved ${moment}, stays readable until discarded`, async () => {
    const { phone, inspection, colleaguesPhone } = await aCrew(server);
    await phone.save(inspection);
    await phone.sync();
    const colleague = await colleaguesPhone();
    await colleague.remove(inspection);
    await colleague.sync();

    const finding = anObservation(inspection);
    if (moment === 'before its push') await phone.save(finding);
    else phone.intercept(/GET \/sync/, (deliver) => phone.save(finding).then(deliver));
    await phone.sync();
    await phone.workspace.records.retry(finding.id);

    const [{ error, records }] = (await phone.work()).refusals;
    assert.deepEqual([error.reason, records[0].notes], ['deleted', finding.notes]);
    assert.deepEqual(await phone.list(), []);

    await phone.workspace.records.discard([finding.id]);
    assert.deepEqual(await phone.counts(), ALL_BACKED_UP);
  });
}

test('a refused deletion comes back whole, and says why until dismissed', async () => {
  const { phone, inspection, colleaguesPhone, onServer } = await aCrew(server);
  await phone.save(inspection, anObservation(inspection));
  await phone.sync();
  const colleague = await colleaguesPhone();
  await colleague.edit(inspection, { status: 'completed' });
  await colleague.sync();

  server.clock.advance({ minutes: 1 });
  await phone.save(anObservation(inspection));
  await phone.remove(inspection);
  await phone.sync();
  assert.equal((await phone.contentOf(inspection)).observations.length, 2);
  assert.equal((await onServer(inspection)).records.length, 2);
  const [{ isDeletion, error }] = (await phone.work()).refusals;
  assert.deepEqual([isDeletion, error.reason], [true, 'completed']);

  await phone.workspace.records.discard([inspection.id]);
  assert.deepEqual(await phone.counts(), ALL_BACKED_UP);
  assert.equal((await phone.list())[0].status, 'completed');
});

test('a record over a limit fails with its children, holds up no other, and goes next month', async () => {
  const { phone, inspection, newInspection, items, onServer } = await aCrew(server, {
    plan: 'free',
  });
  const [allowed, over] = range(2).map(() => newInspection());
  const finding = anObservation(over);
  await phone.workspace.records.createOnServer(inspection);
  const toasts = [];
  phone.workspace.events.on('refusal', ({ code, details }) => toasts.push([code, details.counter]));

  await phone.save(allowed, anAnswer(allowed, items[0]), over, finding, aPhoto(finding));
  await phone.sync();
  await phone.save(anAnswer(over, items[0]));
  await phone.sync();
  assert.equal((await onServer(allowed)).inspection.answeredCount, 1);
  assert.deepEqual(await phone.counts(), { ...ALL_BACKED_UP, failedCount: 4 });
  assert.deepEqual(toasts, [['limit_reached', 'inspections']]);

  server.clock.advance({ days: 31 });
  await phone.sync();
  assert.equal((await onServer(over)).records.length, 3);
});

test('an inspection that the server is asked about first, and refuses, is not kept', async () => {
  const { phone, newInspection } = await aCrew(server);
  const outsider = await server.signUp();
  const misplaced = newInspection({ groupId: outsider.group.id });

  await assert.rejects(phone.workspace.records.createOnServer(misplaced), { code: 'not_found' });
  assert.deepEqual(await phone.list(), []);
});
