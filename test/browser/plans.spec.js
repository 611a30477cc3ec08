import { anObservation } from '@toeboard/core/test/support/records.js';
import { uploadChecklist } from '@toeboard/server/test/support/checklists.js';
import { aJpeg } from '@toeboard/server/test/support/images.js';
import { aFreeCompany, several, spendTheMonth } from '@toeboard/server/test/support/plans.js';
import { push } from '@toeboard/server/test/support/sync.js';
import { expectAccessible } from '../support/axe.js';
import { expect, test } from '../support/fixtures.js';
import { openNewInspection, photoTiles, pickPhotos } from '../support/walk.js';

test.use({ timezoneId: 'America/Los_Angeles' });

const button = (scope, name) => scope.getByRole('button', { name, exact: true }).first();
const meter = (page, name) => page.getByRole('progressbar', { name, exact: true });

let company;

test.beforeEach(async ({ server, page, signIn }) => {
  server.clock.set('2027-01-30T20:00:00Z');
  company = await aFreeCompany(server);
  await signIn(page, company.admin);
});

const countInspections = async () =>
  (await company.admin.ok.get('/inspections')).inspections.length;

test('acceptance check 1: with 2 inspections this month, New inspection shows the paywall', async ({
  page,
}) => {
  await push(company.admin, several(2, company.newInspection));
  await page.goto('/');
  await button(page, 'New inspection').click();

  const paywall = page.getByRole('dialog', { name: 'Limit reached' });
  await expect(paywall).toContainText(
    'Your company has used both free inspections for January. You get 2 more on Jan 31 at 4:00 PM your time.',
  );
  expect(await countInspections()).toBe(2);
  await expectAccessible(page);

  await button(paywall, 'Start 14-day trial').click();
  await expect(page.getByRole('heading', { name: 'Inspection setup' })).toBeVisible();
});

test('acceptance check 2: counters at their limits on the 30th read 0 on the 1st', async ({
  page,
  server,
}) => {
  await spendTheMonth(company);
  await page.goto('/plan');
  for (const name of ['Inspections: 2 of 2', 'Reports: 2 of 2', 'Courtesy copies: 5 of 5']) {
    await expect(meter(page, name)).toBeVisible();
  }

  server.clock.set('2027-02-01T00:00:00Z');
  await page.goto('/');
  await expect(page.getByText('Resets Feb 28 at 4:00 PM your time')).toBeVisible();
  await button(page, 'See plans').click();
  for (const name of ['Courtesy copies: 0 of 5', 'Inspections: 0 of 2', 'Reports: 0 of 2']) {
    await expect(meter(page, name)).toBeVisible();
  }
  await expect(page.getByText('2 inspections · 2 reports · 5 courtesy copies')).toBeVisible();
  await expectAccessible(page);
});

test('acceptance check 5: offline on the free plan, an inspection cannot be started', async ({
  page,
  context,
}) => {
  await push(company.admin, [company.newInspection()]);
  await page.goto('/');
  await expect(page.getByText('Riverside Tower')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'New inspection').click();

  await expect(
    page.getByRole('dialog', { name: 'Offline mode requires the full plan' }),
  ).toBeVisible();
  await button(page, 'OK').click();
  await expect(page.getByText('Riverside Tower')).toBeVisible();
  expect(await countInspections()).toBe(1);
});

test('a note typed offline outlives the app being closed', async ({ page, context }) => {
  const { admin } = company;
  const { stored } = await openNewInspection(page, admin, await uploadChecklist(admin, [2]));
  const notes = page.getByRole('textbox', { name: 'Notes' });
  await button(page, 'Add observation').click();
  await expect(notes).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
  await notes.fill('Rail missing on level 4');
  await expect(page.getByText('It is kept on this device')).toBeVisible();
  await page.goto('about:blank');

  await context.setOffline(false);
  await page.goto('/');
  await expect
    .poll(async () => (await stored()).observations)
    .toMatchObject([{ notes: 'Rail missing on level 4' }]);
});

test('an app left open rolls over by itself, even with no connection', async ({
  page,
  context,
}) => {
  await push(company.admin, several(2, company.newInspection));
  await page.clock.install();
  await page.goto('/');
  await expect(page.getByText('Riverside Tower')).toHaveCount(2);
  await expect(meter(page, 'Inspections: 2 of 2')).toBeVisible();

  await context.setOffline(true);
  await page.clock.fastForward('28:00:00');
  await expect(meter(page, 'Inspections: 0 of 2')).toBeVisible();
});

test('a pick of seven photos stops at five, and the trial lets the rest in', async ({ page }) => {
  const inspection = company.newInspection();
  const finding = anObservation(inspection);
  await push(company.admin, [inspection, finding]);
  await page.goto(`/inspections/${inspection.id}/observations/${finding.id}`);
  await expect(page.getByText('5 of 5 free photos left for this inspection')).toBeVisible();

  await pickPhotos(page, ...(await Promise.all(several(7, aJpeg))));
  await expect(page.getByRole('dialog', { name: 'Limit reached' })).toContainText('5 free photos');
  await expect(page.getByText('No free photos left for this inspection')).toBeVisible();
  await button(page, 'Start 14-day trial').click();
  await expect(photoTiles(page)).toHaveCount(7);
});
