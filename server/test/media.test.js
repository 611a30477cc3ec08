import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { after, test } from 'node:test';
import { BOUNDS } from '@toeboard/core/bounds.js';
import { mediaKeyFor } from '@toeboard/core/media.js';
import { anObservation, aPhoto } from '@toeboard/core/test/support/records.js';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { storeFile } from '../logic/media.js';
import { aJpeg, sha256Of } from './support/images.js';
import { aCompany, push } from './support/sync.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } });
after(() => server.stop());

const filesOf = ({ company }) => fs.readdir(server.services.media.pathOf(company.id));
const aClearPng = (width, height) =>
  sharp({ create: { width, height, channels: 4, background: 'transparent' } })
    .png({ compressionLevel: 1 })
    .toBuffer();

async function smallCopyOf(user, bytes) {
  const { remoteKey } = await user.ok.upload('/media', bytes);
  return sharp(await user.ok.download(`/media/${remoteKey}`, { size: 'small' }));
}

test('the same photo sent five times at once is kept once, byte for byte, for its company alone', async () => {
  const [admin, stranger] = await Promise.all([server.signUp(), server.signUp()]);
  const photo = await aJpeg();
  const key = mediaKeyFor(admin.company.id, sha256Of(photo));

  const replies = await Promise.all(range(5).map(() => admin.ok.upload('/media', photo)));
  for (const { remoteKey } of replies) assert.equal(remoteKey, key);
  assert.deepEqual(await filesOf(admin), [sha256Of(photo), `${sha256Of(photo)}.small`]);

  await admin.download(`/media/${key}`).expect('Content-Type', 'image/jpeg').expect(200, photo);
  await stranger.get(`/media/${key}`).expect(404);
  await admin.get(`/media/${encodeURIComponent(`${admin.company.id}_../../secret`)}`).expect(404);
});

test('each who uploads a photo can read it back before a record shows it, and no other', async () => {
  const admin = await server.signUp();
  const [other, ...uploaders] = await Promise.all(range(3).map(() => server.addInspector(admin)));
  const photo = await aJpeg();
  for (const uploader of uploaders) {
    const { remoteKey } = await uploader.ok.upload('/media', photo);
    await uploader.download(`/media/${remoteKey}`).expect(200, photo);
    await other.get(`/media/${remoteKey}`).expect(404);
  }
});

test('a stored report cannot stand as a photo, nor be read by naming it as one', async () => {
  const { admin, newInspection } = await aCompany(server);
  const inspector = await server.addInspector(admin);
  const pdf = Buffer.from('%PDF-1.7');
  const report = await storeFile(server.services, admin.company.id, pdf, 'application/pdf');
  const inspection = newInspection();
  const finding = anObservation(inspection);
  await push(inspector, [inspection, finding, aPhoto(finding, { sha256: report.sha256 })]);

  await inspector.upload('/media', pdf).expect(422);
  await inspector.get(`/media/${report.remoteKey}`).expect(404);
  const { records } = await inspector.ok.get(`/inspections/${inspection.id}`);
  assert.equal(records.find(({ type }) => type === 'photo').remoteKey, null);
});

test('the small copy is upright and at most 800 pixels, however the camera was held', async () => {
  const admin = await server.signUp();
  for (const [orientation, size] of [
    [3, [800, 400]],
    [6, [400, 800]],
    [8, [400, 800]],
  ]) {
    const small = await smallCopyOf(admin, await aJpeg({ width: 2048, height: 1024, orientation }));
    const metadata = await small.metadata();
    assert.deepEqual([metadata.width, metadata.height, metadata.orientation], [...size, undefined]);
  }
});

test('what is clear in a logo is white in its small copy', async () => {
  const small = await smallCopyOf(await server.signUp(), await aClearPng(1, 1));
  assert.deepEqual([...(await small.raw().toBuffer())], [255, 255, 255]);
});

test('what could not be shown in a report is refused, whatever it is called', async () => {
  const admin = await server.signUp();
  const photo = await aJpeg();
  for (const [bytes, status, reason] of [
    ['\0\0\0\x18ftypheic\0\0\0\0mif1heic', 422, /HEIC/],
    ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 422, /not a JPEG/],
    [photo.subarray(0, -500), 422, /damaged/],
    ['', 422, /damaged/],
    [Buffer.alloc(BOUNDS.imageBytes + 1), 413, /20 MB/],
    [await aClearPng(8001, 8000), 413, /64 megapixels/],
  ]) {
    await admin.upload('/media', bytes, { filename: 'image.jpg' }).expect(status, reason);
  }
  await admin.post('/media', {}).expect(422, /Choose a file/);
});

test('a full disk is reported, leaves nothing half written, and the upload works later', async (t) => {
  const admin = await server.signUp();
  const photo = await aJpeg();
  const { writeFile } = fs;
  const fullDisk = t.mock.method(fs, 'writeFile', async (file, bytes) => {
    await writeFile(file, bytes.subarray(0, 10));
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  });

  await admin.upload('/media', photo).expect(503, /storage is full/);
  assert.deepEqual(await filesOf(admin), []);

  fullDisk.mock.restore();
  const { remoteKey } = await admin.ok.upload('/media', photo);
  await admin.download(`/media/${remoteKey}`).expect(200, photo);
});
