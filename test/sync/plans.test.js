import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { anAnswer, anObservation, aPhoto } from '@toeboard/core/test/support/records.js';
import { aJpeg } from '@toeboard/server/test/support/images.js';
import { several } from '@toeboard/server/test/support/plans.js';
import { startTestServer } from '@toeboard/server/test/support/testServer.js';
import { omit } from 'es-toolkit';
import { aCrew, ALL_BACKED_UP } from '../support/crew.js';

const server = await startTestServer({ now: '2027-03-02T12:00:00Z' });
after(() => server.stop());

const undated = (record) => omit(record, ['startedAt', 'createdAt']);

test('a phone with a wrong clock works offline until its trial ends, and all of that work arrives', async () => {
  const { admin, phone, items, newInspection, onServer } = await aCrew(server, { plan: 'trial' });
  phone.clockErrorMs = 365 * 24 * 3_600_000;
  await phone.sync();
  phone.services.network.setConnected(false);
  await phone.trySync();

  server.clock.advance({ days: 13 });
  const sha256 = await phone.workspace.photos.store(await aJpeg());
  const inspections = several(3, newInspection);
  for (const inspection of inspections) {
    const finding = anObservation(inspection);
    const photos = several(6, () => aPhoto(finding, { sha256 }));
    await phone.save(...[inspection, finding, ...photos].map(undated));
  }

  server.clock.advance({ days: 2 });
  await assert.rejects(phone.save(anAnswer(inspections[0], items[0])), {
    message: 'Offline mode requires the full plan',
  });

  phone.services.network.setConnected(true);
  await phone.sync();
  assert.deepEqual(await phone.counts(), ALL_BACKED_UP);
  for (const inspection of inspections) {
    assert.equal((await onServer(inspection)).inspection.photoCount, 6);
  }
  const { plan, usage } = await admin.ok.get('/plan');
  assert.deepEqual([plan, usage.inspections], ['free', 0]);
});

test('on the free plan, what was set aside offline is saved at the next start, unless it was given up', async () => {
  const { phone, inspection, onServer } = await aCrew(server, { plan: 'free' });
  await phone.workspace.records.createOnServer(inspection);
  const kept = anObservation(inspection, { notes: 'Rail missing on level 4' });
  const givenUp = anObservation(inspection, { notes: 'A slip of the thumb' });
  phone.services.network.setConnected(false);
  for (const edit of [kept, givenUp]) await phone.workspace.records.setAside(edit);
  await phone.workspace.records.forgetSetAside(givenUp.id);

  await phone.restart();
  const notesOf = (records) => records.map(({ notes }) => notes);
  assert.deepEqual(notesOf((await phone.contentOf(inspection)).observations), [kept.notes]);

  phone.services.network.setConnected(true);
  await phone.sync();
  await phone.edit(kept, { notes: 'Rail missing on level 5' });
  await phone.restart();
  await phone.sync();
  assert.deepEqual(notesOf((await onServer(inspection)).records), ['Rail missing on level 5']);
});
