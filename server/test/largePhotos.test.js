import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { uploadChecklist } from './support/checklists.js';
import { storeSigned, submit, uploadPhoto } from './support/reports.js';
import { aSitePhoto } from './support/sitePhotos.js';
import { startTestServer } from './support/testServer.js';

const PHOTO_COUNT = 50;
const MEGABYTE = 1_000_000;

const server = await startTestServer();
after(() => server.stop());
const admin = await server.signUp({ plan: 'full' });

/** The JPEG is encoded once. A different trailing byte gives each upload its own SHA-256. */
async function uploadLargePhotos() {
  const jpeg = await sharp(await aSitePhoto())
    .resize(3000)
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4' })
    .toBuffer();
  assert.ok(jpeg.length >= 5 * MEGABYTE, `The test JPEG has only ${jpeg.length} bytes`);
  return Promise.all(
    range(PHOTO_COUNT).map((index) => uploadPhoto(admin, Buffer.concat([jpeg, Buffer.of(index)]))),
  );
}

const findings = (await uploadLargePhotos()).map((photo) => ({ photos: [photo] }));
const signed = await storeSigned(admin, await uploadChecklist(admin, [2, 2]), { findings });

async function sendWithSizeLimit(maxBytes) {
  server.inbox.refuse = ({ size }) => (size > maxBytes ? 'Message too large' : null);
  await submit(admin.ok, signed);
  await server.settle();
  const { submissions } = await admin.ok.get(`/inspections/${signed.inspection.id}/submissions`);
  return submissions[0].deliveries[0];
}

test('a report with 50 photos of 5 MB arrives through a mail server that accepts 12 MB', async () => {
  const { email, state } = await sendWithSizeLimit(12 * MEGABYTE);

  assert.equal(state, 'sent');
  const [{ attachments }] = server.inbox.mailsTo(email);
  const embeddedJpegs = attachments[0].content.toString('latin1').match(/\/DCTDecode/g);
  assert.equal(embeddedJpegs.length, PHOTO_COUNT);
});

test('the same report shows as failed, with the reason, if the mail server accepts only 1 MB', async () => {
  const { state, reason } = await sendWithSizeLimit(MEGABYTE);

  assert.equal(state, 'failed');
  assert.match(reason, /Message too large/);
});
