import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  anAnswer,
  anObservation,
  aPhoto,
  aSignature,
} from '@toeboard/core/test/support/records.js';
import { range } from 'es-toolkit';
import { aJpeg } from '../../server/test/support/images.js';
import { anEmail } from '../../server/test/support/people.js';
import { startTestServer } from '../../server/test/support/testServer.js';
import { aCrew, ALL_BACKED_UP } from '../support/crew.js';
import { dropRequest, failWith500 } from '../support/phone.js';

const server = await startTestServer();
after(() => server.stop());

/** A whole job, done on the phone and not yet synced. */
async function aSignedInspection() {
  const crew = await aCrew(server);
  const { phone, items } = crew;
  const inspection = crew.newInspection({ status: 'completed' });
  const finding = anObservation(inspection, { itemId: items[0].id });
  const photo = aPhoto(finding, { sha256: await phone.workspace.photos.store(await aJpeg()) });
  const records = [inspection, anAnswer(inspection, items[0], 'deficient'), finding, photo];
  const signature = aSignature(records);
  await phone.save(...records, signature);

  const recipient = anEmail();
  const { contentHash } = signature;
  const request = { kind: 'full', format: 'docx', recipients: [recipient], contentHash };
  const send = () =>
    phone.workspace.sends.send(inspection.id, request, phone.workspace.sync.sendWork);
  return { ...crew, inspection, finding, photo, recipient, send };
}

test('a send made offline outlasts a restart, and goes after its records and photos', async () => {
  const { phone, recipient, send } = await aSignedInspection();
  phone.services.network.setConnected(false);
  assert.equal(await send(), null);
  await phone.restart();
  assert.equal((await phone.work()).waiting[0].sendCount, 1);

  phone.services.network.setConnected(true);
  await phone.sync();
  assert.equal((await server.inbox.waitFor(recipient)).attachments.length, 1);
  assert.equal((await phone.list())[0].status, 'submitted');
  assert.deepEqual(await phone.counts(), ALL_BACKED_UP);
});

test('with a signal that carries nothing, a send is queued without waiting for a timeout', async () => {
  const { phone, send } = await aSignedInspection();
  phone.intercept(/./, dropRequest);
  await phone.device.connection.check();
  phone.intercept(/./, () => new Promise(() => {}));

  assert.equal(await send(), null);
  assert.equal((await phone.work()).waiting[0].sendCount, 1);
});

test('a push, upload and submit that arrive five times, then after a lost reply, count once', async () => {
  const { admin, phone, inspection, recipient, send, onServer } = await aSignedInspection();
  const repeated = new Set();
  phone.intercept(/POST/, async (deliver, { url }) => {
    if (repeated.has(url)) return deliver();
    repeated.add(url);
    return Promise.all(range(5).map(deliver)).then(dropRequest);
  });
  await send();
  while (await phone.trySync());
  await server.settle();

  assert.equal(repeated.size, 3);
  assert.equal((await onServer(inspection)).records.length, 4);
  assert.equal(server.inbox.mailsTo(recipient).length, 1);
  const { usage } = await admin.ok.get('/plan');
  assert.deepEqual(usage, { inspections: 1, submissions: 1, courtesySubmissions: 0 });
  assert.deepEqual(await phone.counts(), ALL_BACKED_UP);
});

test('a send names the photo that failed to upload, and goes once that is retried', async () => {
  const { phone, photo, recipient, send } = await aSignedInspection();
  phone.intercept(/POST \/media/, failWith500);
  assert.equal(await send(), null);
  while (await phone.trySync());
  const [{ error }] = (await phone.work()).failedSends;
  assert.deepEqual([error.code, error.ids], ['photos_pending', [photo.id]]);

  await assert.rejects(send(), { code: 'photos_pending' });
  assert.equal((await phone.work()).failedSends.length, 1, 'One refused to its face is not kept');

  phone.mend();
  await phone.workspace.uploads.retry(photo.sha256);
  await phone.sync();
  await server.inbox.waitFor(recipient);
  assert.deepEqual(await phone.counts(), ALL_BACKED_UP);
});

test('an edit that arrives after the submission is refused, and Discard puts back what was sent', async () => {
  const { phone, inspection, finding, send, colleaguesPhone } = await aSignedInspection();
  await phone.sync();
  const colleague = await colleaguesPhone();
  const findingShown = async () => (await colleague.contentOf(inspection)).observations[0];
  await colleague.edit(finding, { notes: 'Too late' });
  assert.equal((await send()).inspectionId, inspection.id);

  await colleague.sync();
  const refused = await findingShown();
  assert.deepEqual([refused.notes, refused.syncError.reason], ['Too late', 'submitted']);

  await colleague.workspace.records.discard([finding.id]);
  assert.equal((await findingShown()).notes, finding.notes);
});

test("a record that makes the server fail holds up no other inspection's photo or report", async () => {
  const { phone, inspection, newInspection, send } = await aSignedInspection();
  const troublesome = newInspection();
  await phone.save(troublesome);
  phone.intercept(/POST \/sync/, (deliver, { data }) =>
    data.includes(troublesome.id) ? failWith500() : deliver(),
  );

  assert.equal((await send()).kind, 'full');
  assert.equal((await phone.contentOf(inspection)).inspection.status, 'submitted');
});
