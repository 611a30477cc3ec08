import { anAnswer, anInspection } from '@toeboard/core/test/support/records.js';
import { uploadChecklist } from '@toeboard/server/test/support/checklists.js';
import { markSubmitted, push } from '@toeboard/server/test/support/sync.js';
import { expectAccessible } from '../support/axe.js';
import { expect, test } from '../support/fixtures.js';
import { button } from '../support/walk.js';

const card = (page, site) => page.getByRole('button', { name: new RegExp(`^${site}`) });

async function chooseFromMenu(page, site, command) {
  await button(page, `Options for ${site}`).click();
  await page.getByRole('dialog').getByRole('button', { name: command }).click();
}

test('Setup finds a checklist, takes the position, and asks before dropping what was typed', async ({
  app,
  admin,
}) => {
  await app.goto('/');
  await button(app, 'New inspection').click();
  await button(app, 'Start inspection').click();
  await expect(app.getByRole('alert')).toContainText(['Enter the site name', 'Choose a checklist']);
  await expectAccessible(app);

  await app.getByLabel('Site name').fill('Pier 4');
  await app.goBack();
  await button(app, 'Keep editing').click();
  await expect(app).toHaveURL('/inspections/new');

  await app.getByRole('button', { name: 'Choose a checklist' }).click();
  await button(app, 'Construction').click();
  await app.getByRole('searchbox').fill('walk site 1926');
  await expectAccessible(app);
  await app.getByRole('radio', { name: 'Construction site walk' }).click();
  await expect(app.getByText('Located by GPS')).toBeVisible();
  await button(app, 'Start inspection').click();

  await expect(app).toHaveURL(/inspections\/[\da-f-]{36}$/);
  await expect
    .poll(async () => (await admin.ok.get('/inspections')).inspections)
    .toMatchObject([{ siteName: 'Pier 4', lat: 41.2565, lng: -95.9345, locationSource: 'gps' }]);
  await app.goBack();
  await expect(card(app, 'Pier 4')).toContainText('Draft');
});

test('Home searches, filters, deletes with Undo, archives and brings back', async ({
  app,
  admin,
  server,
}) => {
  const checklist = await uploadChecklist(admin, [2, 2]);
  const place = { groupId: admin.group.id, checklistId: checklist.id };
  const draft = anInspection({ ...place, siteName: 'Pier 4' });
  const sent = anInspection({ ...place, siteName: 'Mill Street', status: 'completed' });
  await push(admin, [draft, sent, anAnswer(sent, checklist.items[0], 'compliant')]);
  await markSubmitted(server, admin, [sent]);

  await app.goto('/');
  await expect(card(app, 'Mill Street')).toContainText('100.0');
  await expectAccessible(app);
  await button(app, 'Search').click();
  await app.getByRole('searchbox').fill('pier');
  await expect(card(app, 'Mill Street')).toBeHidden();

  await chooseFromMenu(app, 'Pier 4', 'Delete');
  await button(app, 'Delete').click();
  await expect(app.getByText('No matching inspections')).toBeVisible();
  await button(app, 'Undo').click();
  await expect(card(app, 'Pier 4')).toBeVisible();
  await button(app, 'Close search').click();

  await app.getByRole('radio', { name: 'Submitted' }).click();
  await expect(card(app, 'Pier 4')).toBeHidden();
  await chooseFromMenu(app, 'Mill Street', 'Archive');
  await expect(app.getByText('No inspections with this status')).toBeVisible();

  await app.getByRole('radio', { name: 'Archived' }).click();
  await expect(app).toHaveURL('/?status=archived');
  await app.reload();
  await chooseFromMenu(app, 'Mill Street', 'Bring back');
  await expect(app.getByText('Nothing archived')).toBeVisible();
});
