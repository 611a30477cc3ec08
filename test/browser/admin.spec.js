import { uploadChecklist } from '@toeboard/server/test/support/checklists.js';
import { aJpeg } from '@toeboard/server/test/support/images.js';
import { anEmail } from '@toeboard/server/test/support/people.js';
import { storeSigned, submit } from '@toeboard/server/test/support/reports.js';
import { expectAccessible } from '../support/axe.js';
import { expect, test } from '../support/fixtures.js';
import { goOffline } from '../support/offline.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByLabel(name, { exact: true });
const widthOf = (image) => image.evaluate(({ naturalWidth }) => naturalWidth);

test('an admin invites someone into a new group, promotes them, then deactivates them', async ({
  app,
  server,
  newDevice,
}) => {
  await app.goto('/admin/groups');
  await button(app, 'New group').click();
  await field(app, 'Name').fill('Northline');
  await app.getByRole('radio', { name: 'Company group' }).click();
  await button(app, 'Save').click();
  await expect(app.getByRole('heading', { name: 'Company groups' })).toBeVisible();

  const email = anEmail('invited');
  await app.goto('/admin/team');
  await button(app, 'Invite someone').click();
  await field(app, 'Email').fill(email);
  await app.getByRole('checkbox', { name: 'Northline' }).click();
  await button(app, 'Send invitation').click();
  await server.inbox.waitFor(email);
  await button(app, 'Resend').click();
  const { links } = await server.inbox.waitFor(email);

  const phone = await newDevice();
  await phone.goto(links.find((link) => link.includes('code=')));
  await field(phone, 'Your name').fill('Sample Newcomer');
  await field(phone, 'Password').fill('a long password');
  await button(phone, 'Accept invitation').click();
  await expect(phone.getByText('No inspections yet')).toBeVisible();
  await expect(phone.getByRole('tab', { name: 'Admin' })).toBeHidden();

  await app.reload();
  const newcomer = button(app, /Sample Newcomer/);
  await expect(newcomer).toContainText('Inspector · Northline');
  await expectAccessible(app);
  await newcomer.click();
  await app.getByRole('radio', { name: 'Admin' }).click();
  await button(app, 'Save').click();
  await expect(newcomer).toContainText('Admin · All groups');
  await phone.reload();
  await expect(phone.getByRole('tab', { name: 'Admin' })).toBeVisible();

  await newcomer.click();
  await button(app, 'Deactivate').click();
  await button(app, 'Deactivate account').click();
  await expect(app.getByRole('heading', { name: 'Deactivated' })).toBeVisible();
  await phone.reload();
  await expect(button(phone, 'Sign in')).toBeVisible();

  await button(app, /Sample Admin/).click();
  await app.getByRole('radio', { name: 'Inspector' }).click();
  await button(app, 'Save').click();
  await button(app, 'Step down').click();
  await expect(app.getByText('A company needs at least one admin')).toBeVisible();
});

test("a branded report reaches the site's project, and an inspector's preview offline", async ({
  app,
  admin,
  server,
  newDevice,
}) => {
  const signed = await storeSigned(admin, await uploadChecklist(admin, [2]));
  await app.goto('/admin/branding');
  const chooser = app.waitForEvent('filechooser');
  await button(app, 'Choose a logo').click();
  const buffer = await aJpeg({ width: 500, height: 125 });
  await (await chooser).setFiles({ name: 'logo.jpg', mimeType: 'image/jpeg', buffer });
  await expect(button(app, 'Replace logo')).toBeVisible();

  await field(app, 'Cover letter').fill('Hello !');
  await app.keyboard.press('ArrowLeft');
  await button(app, 'Client').click();
  await expect(field(app, 'Cover letter')).toBeFocused();
  await app.keyboard.type(' team');
  await app.getByRole('tab', { name: 'Preview' }).click();
  await expect(app.frameLocator('iframe').getByText('Hello Sample Client team!')).toBeVisible();
  await button(app, 'Save').click();
  await expect(app.getByText('Branding saved')).toBeVisible();

  const phone = await newDevice(await server.addInspector(admin));
  await goOffline(phone);
  await phone.goto(`/inspections/${signed.inspection.id}/report?view=preview`);
  const preview = phone.frameLocator('iframe');
  await expect(preview.getByText('Hello Sample Builders team!')).toBeVisible();
  await expect.poll(() => widthOf(preview.locator('img').first())).toBe(500);

  const address = anEmail('project');
  await app.goto('/admin/integrations');
  await button(app, 'Connect a project').click();
  await field(app, 'Project').fill('Riverside, job 2041');
  await button(app, /Gets the reports of/).click();
  await app.getByRole('radio', { name: /Riverside Tower/ }).click();
  await field(app, 'Project’s email address').fill(address);
  await button(app, 'Connect and send a test').click();
  await expect(app.getByText('Connected', { exact: true })).toBeVisible();
  await server.inbox.waitFor(address);

  const { fileName } = await submit(admin.ok, signed, { format: 'docx' });
  expect((await server.inbox.waitFor(address)).attachments).toMatchObject([{ filename: fileName }]);
  await server.settle();
  await app.reload();
  await expect(app.getByText('1 sent')).toBeVisible();
  await expectAccessible(app);
  await button(app, 'Disconnect').click();
  await button(app, 'Disconnect project').click();
  await expect(app.getByText('No projects connected')).toBeVisible();
});
