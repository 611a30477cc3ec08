import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { pick } from 'es-toolkit';
import sharp from 'sharp';
import { uploadChecklist } from './support/checklists.js';
import { readDocx, readPdf } from './support/documents.js';
import { aJpeg } from './support/images.js';
import { storeSigned, submit } from './support/reports.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

const LOGO_SIZE = { width: 500, height: 125 };

async function aBranding(admin) {
  const { sha256 } = await admin.ok.upload('/media', await aJpeg(LOGO_SIZE));
  return { logoSha256: sha256, coverLetterTemplate: 'Hello {client}: <b>{score}</b>.' };
}

async function reportsOf(admin) {
  const signed = await storeSigned(admin, await uploadChecklist(admin, [2]));
  const file = async (format) =>
    admin.ok.download(`/media/${(await submit(admin.ok, signed, { format })).fileKey}`);
  return {
    pdfCover: async () => (await readPdf(await file('pdf'))).pages[0],
    word: async () => readDocx(await file('docx')),
  };
}

test('the logo and the letter reach the PDF, the Word file and every inspector', async () => {
  const admin = await server.signUp({ plan: 'full' });
  const branding = await aBranding(admin);
  await admin.ok.put('/company/branding', branding);
  const reports = await reportsOf(admin);

  const [cover, word] = [await reports.pdfCover(), await reports.word()];
  for (const { text } of [cover, word])
    assert.match(text, /Hello Sample Builders: <b>100\.0<\/b>\./);
  assert.deepEqual(cover.images, [LOGO_SIZE]);
  assert.deepEqual((await sharp(word.media[0]).metadata()).autoOrient, LOGO_SIZE);

  const inspector = await server.addInspector(admin, { groupIds: [] });
  const { company } = await inspector.ok.get('/account');
  assert.deepEqual(pick(company, Object.keys(branding)), branding);
  await inspector.download(company.logoUrl.replace('/api', '')).expect(200);
});

test('branding needs the trial or the full plan, and is kept while there is neither', async () => {
  const admin = await server.signUp();
  const branding = await aBranding(admin);
  const reports = await reportsOf(admin);
  const { body } = await admin.put('/company/branding', branding).expect(403);
  assert.equal(body.error.code, 'plan_required');

  await admin.ok.post('/plan/trial');
  await admin.ok.put('/company/branding', branding);
  server.clock.advance({ days: 15 });
  await admin.put('/company/branding', branding).expect(403);
  const standard = await reports.pdfCover();
  assert.match(standard.text, /Dear Sample Contact,/);
  assert.deepEqual(standard.images, [{ width: 256, height: 256 }]);

  await server.setPlan(admin, 'full');
  const branded = await reports.pdfCover();
  assert.match(branded.text, /Hello Sample Builders/);
  assert.deepEqual(branded.images, [LOGO_SIZE]);
});

test("an unknown placeholder and another company's image are refused, and both can be cleared", async () => {
  const admin = await server.signUp({ plan: 'full' });
  const branding = await aBranding(admin);
  const refusalOf = async (fields) =>
    (await admin.put('/company/branding', { ...branding, ...fields }).expect(422)).body.error
      .fields;

  const { coverLetterTemplate } = await refusalOf({ coverLetterTemplate: 'Dear {name},' });
  assert.match(coverLetterTemplate, /^\{name\} is not a placeholder/);
  assert.match((await refusalOf(await aBranding(await server.signUp()))).logoSha256, /Upload/);

  await admin.ok.put('/company/branding', branding);
  const cleared = await admin.ok.put('/company/branding', { logoSha256: null });
  assert.deepEqual([cleared.logoUrl, cleared.coverLetterTemplate], [null, '']);
});
