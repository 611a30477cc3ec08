import { readFile } from 'node:fs/promises';
import { checklistCsv, SITE_WALK } from '@toeboard/server/test/support/checklists.js';
import { expectAccessible } from '../support/axe.js';
import { expect, test } from '../support/fixtures.js';

const press = (page, name) => page.getByRole('button', { name }).click();
const shown = (page, text) => page.getByText(text).filter({ visible: true });

async function importFile(page, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'CSV file')]);
  await chooser.setFiles({ name: 'Yard walk.csv', mimeType: 'text/csv', buffer });
  await expect(page.getByRole('button', { name: 'CSV file: Yard walk.csv' })).toBeVisible();
  await press(page, /^Import$/);
}

test('acceptance check 8: a weight of 9 on row 3 is named and nothing is imported', async ({
  app,
  admin,
}) => {
  const before = await admin.ok.get('/checklists');
  await app.goto('/admin');
  await press(app, 'Checklists');
  await press(app, 'Upload a checklist');
  await importFile(app, checklistCsv([2, 9, 2]));

  const refusal = app.getByRole('alert').filter({ hasText: 'Nothing was imported' });
  await expect(refusal).toContainText('Row 3: The weight is "9"');
  expect(await admin.ok.get('/checklists')).toEqual(before);
  await expectAccessible(app);

  await importFile(app, checklistCsv([2, 5, 2]));
  await expect(shown(app, 'Is edge 3 guarded?')).toBeVisible();
});

test('an admin copies a built-in checklist, revises the copy and retires it', async ({ app }) => {
  await app.goto('/admin/checklists');
  await press(app, SITE_WALK);
  await app.getByRole('searchbox', { name: 'Search items' }).fill('1926.1424');
  await expect(app.getByRole('link', { name: '1926.1424' })).toHaveAttribute('href', /ecfr\.gov/);
  await expectAccessible(app);
  const [download] = await Promise.all([app.waitForEvent('download'), press(app, 'Download')]);
  expect(download.suggestedFilename()).toBe('construction-site-walk-29-cfr-1926-v1.csv');

  await app.goBack();
  await press(app, 'Upload a checklist');
  await importFile(app, await readFile(await download.path()));
  await expect(shown(app, 'General · 60 items · Version 1')).toBeVisible();

  await press(app, 'New version');
  await importFile(app, checklistCsv([3]));
  await expect(shown(app, 'General · 1 item · Version 2')).toBeVisible();

  await press(app, 'Retire');
  await press(app, 'Retire checklist');
  await expect(app.getByRole('button', { name: SITE_WALK })).toBeVisible();
  await expect(app.getByRole('button', { name: 'Yard walk' })).toHaveCount(0);
});
