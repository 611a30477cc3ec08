import { readFile } from 'node:fs/promises';
import { siteWalk, uploadChecklist } from '@toeboard/server/test/support/checklists.js';
import { anAddress, storeSigned } from '@toeboard/server/test/support/reports.js';
import { expectAccessible } from '../support/axe.js';
import { expect, test } from '../support/fixtures.js';

const press = (page, name, role = 'button') => page.getByRole(role, { name }).click();
const heading = (page, name) => page.getByRole('heading', { name });

test.beforeEach(async ({ server, admin }) => {
  server.clock.set('2027-03-17T12:00:00Z');
  const checklist = await uploadChecklist(admin, [2, 2]);
  const startedAt = '2027-03-10T12:00:00.000Z';
  const findings = [{ severity: 4, action: { title: 'Guard the edge', dueDate: '2027-03-10' } }];
  await storeSigned(admin, checklist, { siteName: 'Site A', startedAt, findings });
  await storeSigned(admin, checklist, { siteName: 'Site B', startedAt });
});

test('acceptance check 10: a site with no deficiencies shows that state', async ({ app }) => {
  await app.goto('/analytics');
  await expect(app.getByRole('button', { name: '1926.501 Fall protection' })).toBeVisible();
  await expect(app.getByRole('img', { name: 'Mar 10: 62.5' }).locator('svg')).toBeVisible();
  await expectAccessible(app);
  const [download] = await Promise.all([app.waitForEvent('download'), press(app, 'Export')]);
  expect(await readFile(await download.path(), 'utf8')).toContain('2027-03-10,Site A');

  await press(app, /^Site$/);
  await press(app, 'Site B', 'radio');
  await expect(heading(app, 'No deficiencies')).toBeVisible();
  await expect(heading(app, 'Top deficient standards')).toBeHidden();
  await app.reload();
  await expect(heading(app, 'No deficiencies')).toBeVisible();

  await press(app, 'Date range');
  await press(app, 'Custom range', 'radio');
  await app.getByLabel('First day', { exact: true }).fill('2027-03-11');
  await press(app, 'Apply');
  await expect(heading(app, 'No completed inspections in range')).toBeVisible();
});

test('the dashboard opens what it counts', async ({ app, admin }) => {
  const lastMonth = { siteName: 'Site C', startedAt: '2027-02-10T12:00:00.000Z' };
  await storeSigned(admin, await siteWalk(admin), lastMonth);
  await app.goto('/admin');
  await expect(app.getByRole('button', { name: '2 Inspections' })).toBeVisible();
  await expectAccessible(app);
  await press(app, '62.5 Avg. score · 1 critical');
  await expect(app.getByRole('button', { name: 'Date range: This month' })).toBeVisible();

  await app.goBack();
  await press(app, /^1 Overdue$/);
  await expect(app).toHaveURL(/\/actions\?overdue=true$/);
  await expect(app.getByText('Guard the edge')).toBeVisible();

  await app.goBack();
  await press(app, '2 Inspections');
  await expect(app.getByText('Site B', { exact: true })).toBeVisible();
  await expect(app.getByText('Site C', { exact: true })).toBeHidden();
  await press(app, /^All$/, 'radio');
  await expect(app.getByText('Site C', { exact: true })).toBeVisible();
});

test('an admin schedules a report for one site, sends it and deletes it', async ({
  app,
  server,
}) => {
  const email = anAddress();
  await app.goto('/admin/schedules');
  await press(app, 'Schedule a report');
  await app.getByLabel('Name', { exact: true }).fill('Site A weekly');
  await app.getByLabel('Site', { exact: true }).selectOption({ label: 'Site A' });
  await press(app, 'Save');
  await expect(app.getByText('Add at least one recipient')).toBeVisible();
  await expectAccessible(app);
  await app.getByLabel('Recipients', { exact: true }).fill(email);
  await press(app, 'Save');

  await press(app, 'Send now');
  const mail = await server.inbox.waitFor(email);
  expect(mail.text).toContain('Site: Site A\nAverage score: 25.0');

  await press(app, 'Edit Site A weekly');
  await press(app, 'Delete');
  await press(app, 'Delete schedule');
  await expect(heading(app, 'No scheduled reports')).toBeVisible();
});
