import fs from 'node:fs/promises';
import { updateCompany } from '@toeboard/server/data/companies.js';
import { siteWalk, uploadChecklist } from '@toeboard/server/test/support/checklists.js';
import { readPdf } from '@toeboard/server/test/support/documents.js';
import { aJpeg } from '@toeboard/server/test/support/images.js';
import { anAddress, storeSigned, uploadPhoto } from '@toeboard/server/test/support/reports.js';
import { aSitePhoto } from '@toeboard/server/test/support/sitePhotos.js';
import { expectAccessible } from '../support/axe.js';
import { expect, test } from '../support/fixtures.js';
import {
  answer,
  continueToReport,
  describeFinding,
  finish,
  photoTiles,
  pickPhotos,
  sign,
} from '../support/walk.js';

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const previewOf = (page) => page.getByTitle('Safety inspection report').contentFrame();
const openReport = (page, { inspection }) => page.goto(`/inspections/${inspection.id}/report`);
const expectSubmitted = (page) => expect(page.getByText('Report submitted')).toBeVisible();

/** From Home to the first item of a new inspection. */
async function startInspection(page, checklist, contactEmail) {
  await page.goto('/inspections/new');
  await page.getByLabel('Site name').fill('Mill Street Garage');
  await page.getByLabel('Site contact email').fill(contactEmail);
  await page.getByRole('button', { name: /^Checklist/ }).click();
  await page.getByRole('dialog').getByText(checklist.title, { exact: true }).click();
  await press(page, 'Start inspection');
}

test('acceptance check 6: Submit without an inspector signature is blocked, and leads to it', async ({
  app,
  admin,
}) => {
  const signed = await storeSigned(admin, await uploadChecklist(admin, [2]), { signers: [] });
  await openReport(app, signed);
  await press(app, 'Submit');

  await expect(app.getByRole('alert')).toContainText('Inspector signature required');
  expect(await admin.ok.get(`/inspections/${signed.inspection.id}/submissions`)).toEqual({
    submissions: [],
  });
  await expectAccessible(app);

  await press(app, 'Sign now');
  await sign(app, 'Inspector');
  await continueToReport(app);
  await expect(app.getByText('The site contact has not signed')).toBeVisible();
  await press(app, 'Submit');
  await expectSubmitted(app);
});

test('acceptance check 7: the recipient gets a PDF with the letter, logo, photos, recommendations and links', async ({
  app,
  admin,
  server,
}) => {
  const sizes = [
    { width: 600, height: 150 },
    { width: 800, height: 600 },
    { width: 600, height: 800 },
  ];
  const [logo, ...photos] = await Promise.all(
    sizes.map(async (size) => uploadPhoto(admin, await aJpeg(size))),
  );
  const coverLetterTemplate = 'Dear {contact}, here is our report on {site}.';
  await updateCompany(server.db, admin.company.id, {
    logoSha256: logo.sha256,
    coverLetterTemplate,
  });
  const checklist = await siteWalk(admin);
  const findings = photos.map((photo, index) => ({
    photos: [photo],
    recommendation: `Fit rail ${index + 1} first.`,
  }));
  const signed = await storeSigned(admin, checklist, { findings });

  await openReport(app, signed);
  await press(app, 'Preview');
  await expect(previewOf(app).getByText('Fit rail 1 first.')).toBeVisible();
  await press(app, 'Submit');
  await expectSubmitted(app);

  const [attachment] = (await server.inbox.waitFor(signed.inspection.contactEmail)).attachments;
  const { text, images, links } = await readPdf(attachment.content);
  expect(text).toContain('Dear Sample Contact, here is our report on Riverside Tower.');
  expect(images).toEqual(sizes);
  for (const { recommendation } of findings) expect(text).toContain(recommendation);
  for (const { standardUrl } of checklist.items) expect(links).toContain(standardUrl);

  const downloading = app.waitForEvent('download');
  await press(app, 'Download');
  expect(attachment.content.equals(await fs.readFile(await (await downloading).path()))).toBe(true);
});

test.describe('with location denied', () => {
  test.use({ permissions: [] });

  test('acceptance check 11: the inspection has no coordinates, and its report says so', async ({
    app,
    admin,
    server,
  }) => {
    const checklist = await uploadChecklist(admin, [2]);
    const contact = anAddress();
    await startInspection(app, checklist, contact);
    await answer(app, checklist.items[0], 'Compliant');
    await finish(app);
    await sign(app, 'Inspector');
    await continueToReport(app);
    await press(app, 'Preview');
    await expect(previewOf(app).getByText('Location not captured')).toBeVisible();
    await press(app, 'Submit');

    const { attachments } = await server.inbox.waitFor(contact);
    expect((await readPdf(attachments[0].content)).text).toContain('Location not captured');
    expect((await admin.ok.get('/inspections')).inspections).toMatchObject([
      { lat: null, lng: null },
    ]);
  });
});

test('offline, turned photos preview upright, and the report waits for the connection', async ({
  app,
  admin,
  server,
  context,
}) => {
  const checklist = await uploadChecklist(admin, [2]);
  const contact = anAddress();
  await startInspection(app, checklist, contact);
  await answer(app, checklist.items[0], 'Deficient');
  await app.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  const turned = [3, 6, 8].map((orientation) =>
    aSitePhoto({ width: 300, height: 400, orientation }),
  );
  await pickPhotos(app, ...(await Promise.all(turned)));
  await expect(photoTiles(app)).toHaveCount(3);
  await describeFinding(app, { severity: 'Critical', notes: 'Open edge' });
  await finish(app);
  await sign(app, 'Inspector');
  await continueToReport(app);

  await press(app, 'Preview');
  const shapes = () =>
    previewOf(app)
      .getByAltText(/^Photo/)
      .evaluateAll((images) => images.map(({ width, height }) => width / height));
  await expect.poll(shapes).toEqual([0.75, 0.75, 0.75]);
  await press(app, 'Submit');
  await expect(app.getByText('Not sent yet')).toBeVisible();
  await expect(app.getByText('3 photos left to upload')).toBeVisible();

  await context.setOffline(false);
  await expectSubmitted(app);
  const { attachments } = await server.inbox.waitFor(contact);
  expect((await readPdf(attachments[0].content)).images).toHaveLength(4);
});

test('a change of template is the same preview; the contact can be added late, and corrected', async ({
  app,
  admin,
  server,
}) => {
  const signed = await storeSigned(admin, await uploadChecklist(admin, [2]), { contactEmail: '' });
  const { id } = signed.inspection;
  const [contactEmail, corrected] = [anAddress(), anAddress()];
  server.inbox.refuse = ({ to }) => (to === contactEmail ? 'No such mailbox' : null);
  await openReport(app, signed);
  await press(app, 'Preview');
  const headings = previewOf(app).getByRole('heading', { level: 2 });
  await expect(headings).toHaveCount(5);
  await app.getByRole('radio', { name: 'Summary' }).click();
  await expect(headings).toHaveText(['Summary', 'Corrective actions', 'Signatures']);
  await press(app, 'Go back');

  await press(app, "Add the contact's email");
  await app.getByLabel('Email', { exact: true }).fill(contactEmail);
  await press(app, 'Save');
  const recipients = app.getByRole('button', { name: /^Remove / });
  await expect(recipients).toContainText(contactEmail);

  await press(app, 'Send courtesy copy');
  await expect(app.getByText('Summary courtesy copy, PDF')).toBeVisible();
  await expect(app.getByRole('group', { name: contactEmail })).toContainText(
    /Failed.*No such mailbox/,
  );
  await press(app, 'Correct address');
  await app.getByLabel('Email', { exact: true }).fill(corrected);
  await press(app, 'Send');
  await expect(app.getByRole('group', { name: corrected })).toContainText('Sent');
  await expect(recipients).toContainText(corrected);
  const { inspection } = await admin.ok.get(`/inspections/${id}`);
  expect(inspection).toMatchObject({ status: 'completed', previewCount: 1 });
});
