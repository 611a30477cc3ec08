import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { formatSeal } from '@toeboard/core/inspections/seal.js';
import { compact, range, round } from 'es-toolkit';
import sharp from 'sharp';
import { uploadChecklist } from './support/checklists.js';
import { readDocx, readPdf } from './support/documents.js';
import { aJpeg } from './support/images.js';
import { storeSigned, submit, uploadPhoto } from './support/reports.js';
import { aSitePhoto } from './support/sitePhotos.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(() => server.stop());
const admin = await server.signUp({ plan: 'full', timeZone: 'America/Los_Angeles' });
const checklist = await uploadChecklist(admin, Array(12).fill(2));
const PORTRAIT = { width: 300, height: 400 };

async function fileOf(signed, { user = admin, ...choices }) {
  const bytes = await user.ok.download(
    `/media/${(await submit(user.ok, signed, choices)).fileKey}`,
  );
  return { bytes, ...(await (choices.format === 'pdf' ? readPdf : readDocx)(bytes)) };
}

async function pixelOf(image, left, top) {
  const [red, green, blue] = await sharp(image)
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return { red, green, blue };
}

for (const format of ['pdf', 'docx']) {
  describe(`a ${format} report`, () => {
    it('has the parts of its template as headings, and a link for every item', async () => {
      const signed = await storeSigned(admin, checklist, { findings: [{ action: {} }] });
      const front = ['Riverside Tower', 'Summary', 'Score by section', 'Corrective actions'];
      const findings = ['Findings', '1. Fall protection'];
      const back = ['Signatures', 'How the score was reached', 'Seal'];
      const outlineOf = async (template) => (await fileOf(signed, { format, template })).outline;

      const { outline, links, text } = await fileOf(signed, { format });
      assert.deepEqual(outline, [...front, ...findings, 'Checklist', ...back]);
      assert.deepEqual(new Set(links), new Set(checklist.items.map((item) => item.standardUrl)));
      assert.ok(text.includes(formatSeal(signed.contentHash)));
      assert.deepEqual(await outlineOf('findings'), [...front, ...findings, ...back]);
      assert.deepEqual(await outlineOf('summary'), [...front, ...back]);
    });

    it('keeps pasted text as text', async () => {
      const siteName = 'Côte "B" </style> \\ {page}';
      const notes = 'Water\u0000 <6 ft & rising>\u000B at the façade 🚧';
      const signed = await storeSigned(admin, checklist, { siteName, findings: [{ notes }] });
      const { text, xml = '' } = await fileOf(signed, { format });

      assert.ok(text.includes(`Thank you for your time at ${siteName} on`));
      assert.ok(text.includes('Water <6 ft & rising> at the façade'));
      assert.doesNotMatch(xml, /\p{Cc}|<6|& /u);
    });

    it('shows photos with EXIF orientation 3, 6 and 8 upright and unstretched', async () => {
      const turned = (orientation) => aSitePhoto({ ...PORTRAIT, orientation });
      const photos = await Promise.all(
        [3, 6, 8].map(async (exif) => uploadPhoto(admin, await turned(exif))),
      );
      const file = await fileOf(await storeSigned(admin, checklist, { findings: [{ photos }] }), {
        format,
      });

      const portraits = file.images.filter(
        ({ width, height }) => round(width / height, 2) === 0.75,
      );
      assert.equal(portraits.length, 3);
      for (const { sha256 } of photos) {
        const copy = await admin.ok.download(`/media/${admin.company.id}_${sha256}?size=small`);
        const sky = await pixelOf(copy, 150, 10);
        assert.ok(sky.blue > 200, 'The sky is at the top');
        assert.ok((file.media ?? [file.bytes]).some((bytes) => bytes.includes(copy)));
      }
    });

    it("compares with the site's previous visit", async () => {
      const siteName = `Mill Street ${format}`;
      await storeSigned(admin, checklist, {
        siteName,
        startedAt: '2023-12-09T18:00:00.000Z',
        findings: [{}, {}],
      });
      const signed = await storeSigned(admin, checklist, {
        siteName: siteName.toUpperCase(),
        findings: [{}],
      });
      const { text } = await fileOf(signed, { format });

      assert.match(text, /84\.6 Score, up 13\.2/);
      assert.match(text, /December 9, 2023, scored 71\.4 Repeats 1 of 1/);
    });
  });
}

it("draws a photo's marks into Word's copy, stretched over it, and leaves the original alone", async () => {
  const original = await aJpeg({ ...PORTRAIT, color: 'black' });
  const photo = await uploadPhoto(admin, original, {
    marks: 'M100 750 L900 750',
    caption: 'East edge',
  });
  const { media, text } = await fileOf(
    await storeSigned(admin, checklist, { findings: [{ photos: [photo] }] }),
    { format: 'docx' },
  );

  const [on, off] = [await pixelOf(media[0], 150, 300), await pixelOf(media[0], 150, 200)];
  assert.ok(on.red > on.green + 60 && off.red < 20);
  assert.ok(text.includes('East edge'));
  assert.deepEqual(await admin.ok.download(`/media/${admin.company.id}_${photo.sha256}`), original);
});

for (const count of [0, 1, 12]) {
  it(`prints ${count} findings with no blank page and no photo cut in two`, async () => {
    const photos = [
      await uploadPhoto(admin, await aJpeg(PORTRAIT)),
      await uploadPhoto(admin, await aJpeg()),
    ];
    const notes = (index) =>
      'The rail was taken down for a delivery. '.repeat(index % 5 ? index : 240);
    const findings = range(count).map((index) => ({
      notes: notes(index),
      photos: photos.slice(index % 2),
    }));
    const signed = await storeSigned(admin, checklist, { findings });
    const { pages, images, isTagged } = await fileOf(signed, { format: 'pdf' });

    assert.ok(isTagged);
    // An image that a page break cuts is drawn on both pages. The one more is the logo.
    assert.equal(images.length, findings.flatMap((finding) => finding.photos).length + 1);
    const footer = `Riverside Tower · January 8, 2024 · Seal ${formatSeal(signed.contentHash, 12)}`;
    pages.forEach((page, index) => {
      const pageNumber = `Page ${index + 1} of ${pages.length}`;
      assert.ok(page.text.includes(footer) && page.text.includes(pageNumber));
      const body = page.text.replace(footer, '').replace(pageNumber, '');
      assert.ok(page.images.length > 0 || body.length > 30, `${pageNumber} holds only "${body}"`);
    });
  });
}

it('prints the photos of a finding with a 900-character note on the page of its heading', async () => {
  const photo = await uploadPhoto(admin, await aJpeg());
  const notes = 'The rail was taken down for a delivery. '.repeat(23);
  const findings = range(12).map(() => ({ notes, photos: [photo, photo] }));
  const signed = await storeSigned(admin, checklist, { findings });
  const [, ...pagesAfterCover] = (await fileOf(signed, { format: 'pdf' })).pages;

  const countHeadings = ({ text }) => text.match(/\d+\. Fall protection/g)?.length ?? 0;
  assert.deepEqual(
    pagesAfterCover.map(({ images }) => images.length),
    pagesAfterCover.map((page) => 2 * countHeadings(page)),
  );
});

for (const [orientation, size, expectedCounts] of [
  ['portrait', PORTRAIT, [5]],
  ['landscape', { width: 400, height: 300 }, [3, 2]],
]) {
  it(`lays out five ${orientation} photos in Word in rows of ${expectedCounts.join(' and ')}`, async () => {
    const photo = await uploadPhoto(admin, await aJpeg(size));
    const findings = [{ photos: Array(5).fill(photo) }];
    const signed = await storeSigned(admin, checklist, { findings });
    const { xml } = await fileOf(signed, { format: 'docx' });

    const photoCounts = xml.split('</w:tr>').map((row) => row.match(/descr="Photo \d/g)?.length);
    assert.deepEqual(compact(photoCounts), expectedCounts);
  });
}
