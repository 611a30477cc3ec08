import { uploadChecklist } from '@toeboard/server/test/support/checklists.js';
import { aJpeg, sha256Of } from '@toeboard/server/test/support/images.js';
import sharp from 'sharp';
import { expectAccessible } from '../support/axe.js';
import { expect, test } from '../support/fixtures.js';
import {
  button,
  drawOn,
  openNewInspection,
  photoTiles,
  pickPhotos,
  takePhotos,
} from '../support/walk.js';

const HEIC = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

test.use({ permissions: [] });

test('with the camera denied, photos come from the gallery and can be marked up', async ({
  app,
  admin,
}) => {
  const { stored } = await openNewInspection(app, admin, await uploadChecklist(admin, [2]));
  const storedPhotos = async () => (await stored()).photos;
  await button(app, 'Add observation').click();
  await app.getByRole('textbox', { name: 'Notes' }).fill('Gate left open.');

  await button(app, 'Camera').click();
  await expect(app.getByText('Camera access is off')).toBeVisible();
  await app.reload();
  await expect(app.getByText('Camera access is off')).toBeVisible();
  await button(app, 'Go back').click();
  await expect(app.getByRole('textbox', { name: 'Notes' })).toHaveValue('Gate left open.');

  const sideways = await aJpeg({ width: 4000, height: 3000, orientation: 6 });
  await pickPhotos(app, sideways, HEIC, await aJpeg());
  await expect(photoTiles(app)).toHaveCount(2);
  await expect(app.getByText("That image couldn't be read").first()).toBeVisible();

  await photoTiles(app).first().click();
  await app.getByRole('textbox', { name: 'Caption' }).fill('North gate');
  const widthShown = async () =>
    (await app.getByRole('img', { name: 'North gate' }).boundingBox()).width;
  await expect.poll(widthShown).toBe(390);
  await button(app, 'Zoom in').click();
  await expect.poll(widthShown).toBe(780);
  await expectAccessible(app);
  await button(app, 'Mark up').click();
  await drawOn(app.getByRole('img', { name: 'Drawing area' }));
  await app.goBack();

  const uploaded = { remoteKey: expect.any(String) };
  await expect
    .poll(storedPhotos)
    .toMatchObject([
      { ...uploaded, caption: 'North gate', marks: expect.stringMatching(/^M150 500L.*L850 /) },
      uploaded,
    ]);
  const [photo] = await storedPhotos();
  const bytes = await admin.ok.download(`/media/${photo.remoteKey}`);
  expect(sha256Of(bytes)).toBe(photo.sha256);
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 1536, height: 2048 });
});

test('a picked photo shows at once, while it is still being resized', async ({ app, admin }) => {
  await app.addInitScript('OffscreenCanvas.prototype.convertToBlob = () => new Promise(() => {})');
  await openNewInspection(app, admin, await uploadChecklist(admin, [2]));
  await button(app, 'Add observation').click();
  await pickPhotos(app, await aJpeg());

  await expect(app.locator('[style*="blob:"]')).toBeVisible();
  await expect(photoTiles(app)).toHaveCount(0);
});

test("the browser's camera takes photos at the full size that is kept", async ({
  app,
  admin,
  context,
}) => {
  await context.grantPermissions(['camera']);
  const { stored } = await openNewInspection(app, admin, await uploadChecklist(admin, [2]));
  await button(app, 'Add observation').click();
  await takePhotos(app, 1);

  const uploadedKey = async () => (await stored()).photos[0]?.remoteKey;
  await expect.poll(uploadedKey).toBeTruthy();
  const bytes = await admin.ok.download(`/media/${await uploadedKey()}`);
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 2048, height: 1536 });
  const { dominant } = await sharp(bytes).stats();
  expect(dominant.g, "Chromium's test picture is green, not black").toBeGreaterThan(100);
});
