import { expect } from '@playwright/test';
import { assembleInspection } from '@toeboard/core/inspections/content.js';
import { anInspection } from '@toeboard/core/test/support/records.js';

// Screens underneath stay in the page, hidden. Roles leave them out, so these go by role.
export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const radio = (scope, name) => scope.getByRole('radio', { name });

export const photoTiles = (page) => page.getByRole('button', { name: /^Photo \d+/ });

/** The three answers of an item. */
export const answersOf = (page, { question }) =>
  page.getByRole('radiogroup', { name: question, exact: true });

export const liveScore = (page) => page.getByRole('group', { name: /^Score/ });

/** @param {'Compliant' | 'Deficient' | 'N/A'} result Deficient opens the Observation Editor. */
export const answer = (page, item, result) => radio(answersOf(page, item), result).click();

/** Opens the Checklist Run of a new inspection. `stored()` reads its content from the server. */
export async function openNewInspection(page, user, checklist) {
  const inspection = anInspection({ groupId: user.group.id, checklistId: checklist.id });
  const path = `/inspections/${inspection.id}`;
  await user.ok.post('/sync', { deviceId: 'setup', records: [inspection] });
  await page.goto(path);

  async function stored() {
    const reply = await user.ok.get(path);
    return assembleInspection([reply.inspection, ...reply.records]);
  }
  return { inspection, stored };
}

/** Scrolls the checklist as a person would, until an item is in the upper half of the screen. */
export async function scrollDownTo(page, item) {
  const { width, height } = page.viewportSize();
  await expect(liveScore(page)).toBeVisible();
  await page.mouse.move(width / 2, height / 2);

  async function isReached() {
    const [top = Infinity] = await answersOf(page, item).evaluateAll((found) =>
      found.map((answers) => answers.getBoundingClientRect().top),
    );
    if (top > height / 2) await page.mouse.wheel(0, height / 6);
    return top <= height / 2;
  }
  await expect.poll(isReached, { intervals: [30] }).toBe(true);
}

export async function jumpToSection(page, name) {
  await page.getByRole('button', { name: /Jump to a section$/ }).click();
  await page.getByRole('group', { name: 'Sections' }).getByRole('button', { name }).click();
}

/** @param {'Compliant' | 'N/A'} result */
export async function markTheRest(page, section, result) {
  await button(page, `Mark the rest of ${section}`).first().click();
  await page.getByRole('dialog').getByRole('button', { name: result }).click();
}

/** In the editor: opens the camera, takes `count` photos and comes back. */
export async function takePhotos(page, count) {
  await expect(button(page, 'Camera')).toBeVisible();
  const before = await photoTiles(page).count();
  await button(page, 'Camera').click();
  for (let taken = 1; taken <= count; taken++) {
    await button(page, 'Take photo').click();
    await expect(photoTiles(page)).toHaveCount(before + taken);
  }
  await button(page, 'Done').click();
  await expect(button(page, 'Gallery')).toBeVisible();
}

/** In the editor: picks these JPEGs from the gallery. */
export async function pickPhotos(page, ...jpegs) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Gallery').click();
  const chooser = await choosing;
  await chooser.setFiles(
    jpegs.map((buffer) => ({ name: 'image.jpg', mimeType: 'image/jpeg', buffer })),
  );
}

/** Fills in the open editor and leaves it. `severity` is its label. */
export async function describeFinding(page, { severity, notes, photos = 0 }) {
  if (photos > 0) await takePhotos(page, photos);
  if (severity) await radio(page, severity).click();
  if (notes) {
    const field = page.getByRole('textbox', { name: 'Notes' });
    await field.click();
    await field.fill(notes);
  }
  await button(page, 'Done').click();
}

/** From the Checklist Run to Signatures. */
export async function finish(page) {
  await button(page, 'Finish').click();
  await button(page, 'Finish and sign').click();
}

/** @param {'Inspector' | 'Site contact'} signer */
export const signaturePad = (page, signer) =>
  page.getByRole('img', { name: `${signer} signature pad` });

/** Draws one wavy stroke across a signature pad or a photo. */
export async function drawOn(surface) {
  const { mouse } = surface.page();
  await surface.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await surface.boundingBox();
  const moveTo = (step) =>
    mouse.move(x + width * (0.15 + step * 0.035), y + height * (0.5 + 0.25 * Math.sin(step)));
  await moveTo(0);
  await mouse.down();
  for (let step = 1; step <= 20; step++) await moveTo(step);
  await mouse.up();
}

export async function sign(page, signer) {
  await drawOn(signaturePad(page, signer));
  await expect(button(page, `Clear ${signer.toLowerCase()} signature`)).toBeEnabled();
}

export const continueToReport = (page) => button(page, 'Continue to report').click();
