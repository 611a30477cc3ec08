import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { anObservation, aPhoto } from '@toeboard/core/test/support/records.js';
import { range } from 'es-toolkit';
import { aJpeg } from '../../server/test/support/images.js';
import { startTestServer } from '../../server/test/support/testServer.js';
import { aCrew, ALL_BACKED_UP } from '../support/crew.js';
import { dropRequest, failWith500 } from '../support/phone.js';

const server = await startTestServer();
after(() => server.stop());

const UPLOAD = /POST \/media/;

async function aFindingToPhotograph() {
  const crew = await aCrew(server);
  const { phone, inspection } = crew;
  const finding = anObservation(inspection);
  await phone.save(inspection, finding);

  async function attach(bytes) {
    const sha256 = await phone.workspace.photos.store(bytes ?? (await aJpeg()));
    const photo = aPhoto(finding, { sha256 });
    await phone.save(photo);
    return photo;
  }
  return { ...crew, attach };
}

for (const [trouble, interceptor] of [
  ['fails', failWith500],
  ['times out while the server answers', dropRequest],
]) {
  test(`an upload that ${trouble} is retried three times, then waits for Retry`, async () => {
    const { phone, attach, colleaguesPhone } = await aFindingToPhotograph();
    const bytes = await aJpeg();
    const { sha256 } = await attach(bytes);
    phone.intercept(UPLOAD, interceptor);
    for (let pass = 0; pass < 6; pass += 1) await phone.trySync();
    assert.equal(phone.sent(UPLOAD).length, 4);

    phone.mend();
    await phone.restart();
    assert.deepEqual(await phone.counts(), { ...ALL_BACKED_UP, failedCount: 1 });
    await phone.workspace.uploads.retry(sha256);
    await phone.sync();

    const colleague = await colleaguesPhone();
    assert.equal(
      await colleague.workspace.photos.uriOf(sha256),
      `data:image/jpeg;base64,${bytes.toString('base64')}`,
    );
    colleague.services.network.setConnected(false);
    assert.match(await colleague.workspace.photos.uriOf(sha256, { small: true }), /^data:image/);
  });
}

test('no retry is spent while offline', async () => {
  const { phone, attach } = await aFindingToPhotograph();
  await attach();
  phone.services.network.setConnected(false);
  for (let pass = 0; pass < 6; pass += 1) {
    await assert.rejects(phone.workspace.uploads.sendWaiting(), { code: 'unreachable' });
  }

  phone.services.network.setConnected(true);
  await phone.sync();
  assert.deepEqual(await phone.counts(), ALL_BACKED_UP);
});

test('three photos taken and two removed make one upload, one file and a count of 1', async () => {
  const { phone, attach, inspection, onServer } = await aFindingToPhotograph();
  const [retained, ...removed] = await Promise.all(range(3).map(() => attach()));
  await Promise.all(removed.map(phone.remove));
  await phone.sync();

  assert.equal(phone.sent(UPLOAD).length, 1);
  assert.deepEqual(
    [...phone.services.files.stored.keys()],
    [phone.workspace.photos.nameOf(retained.sha256)],
  );
  assert.equal((await onServer(inspection)).inspection.photoCount, 1);
});

test('the file of a photo removed offline is retained until the server accepts the removal', async () => {
  const { phone, attach } = await aFindingToPhotograph();
  await phone.remove(await attach());

  await phone.workspace.photos.removeUnused();
  assert.equal(phone.services.files.stored.size, 1);
  await phone.sync();
  assert.equal(phone.services.files.stored.size, 0);
});

test('a removed photo that is picked again keeps its file until its new record is saved', async () => {
  const { phone, attach } = await aFindingToPhotograph();
  const bytes = await aJpeg();
  await phone.remove(await attach(bytes));
  server.clock.advance({ minutes: 1 });

  await phone.workspace.photos.store(bytes);
  await phone.sync();

  assert.equal(phone.services.files.stored.size, 1);
});

/** A phone with an unsent caption edit on a pending photo that a colleague has since removed. */
async function createRemovalConflict() {
  const { phone, attach, colleaguesPhone } = await aFindingToPhotograph();
  const photo = await attach();
  await phone.workspace.sync.exchangeRecords();
  const colleague = await colleaguesPhone();
  await phone.edit(photo, { caption: 'East edge' });
  server.clock.advance({ minutes: 1 });
  await colleague.remove(photo);
  await colleague.sync();
  return phone;
}

test("a photo that lost a conflict to a colleague's removal keeps its file", async () => {
  const phone = await createRemovalConflict();

  await phone.sync();

  assert.equal((await phone.counts()).conflictCount, 1);
  assert.equal(phone.services.files.stored.size, 1);
});

test('a photo keeps its file if the pull that carries its conflict copy fails', async () => {
  const phone = await createRemovalConflict();
  phone.intercept(/GET \/sync/, failWith500);

  await phone.trySync();

  assert.equal(phone.services.files.stored.size, 1);
});

test('the only copy of a photo is never cleaned away, however long it waits', async () => {
  const { phone, attach } = await aFindingToPhotograph();
  await attach();
  phone.intercept(UPLOAD, failWith500);
  for (let week = 0; week < 8; week += 1) {
    server.clock.advance({ days: 7 });
    await phone.trySync();
  }
  assert.equal(phone.services.files.stored.size, 1);
});

test('a file that the server refuses fails at once with the reason, and the next one goes', async () => {
  const { phone, attach, inspection, onServer } = await aFindingToPhotograph();
  await attach(Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'));
  const good = await attach();
  const fractions = [];
  phone.workspace.uploads.progress.subscribe(({ sha256, fraction }) => {
    if (sha256 === good.sha256) fractions.push(fraction);
  });
  await phone.sync();

  assert.match((await phone.work()).failedUploads[0].error.message, /JPEG/);
  assert.ok((await onServer(inspection)).records.find(({ id }) => id === good.id).remoteKey);
  assert.deepEqual([fractions[0], fractions.at(-1)], [0, 1]);
});

test('a slow upload does not hold up the next edit', async () => {
  const { phone, attach, inspection, onServer } = await aFindingToPhotograph();
  await attach();
  let siteNameDuringUpload;
  phone.intercept(UPLOAD, async (deliver) => {
    await phone.edit(inspection, { siteName: 'Sent first' });
    await phone.workspace.sync.exchangeRecords();
    siteNameDuringUpload = (await onServer(inspection)).inspection.siteName;
    return deliver();
  });
  await phone.sync();
  assert.equal(siteNameDuringUpload, 'Sent first');
});
