import { expectAccessible } from '../support/axe.js';
import { expect, test } from '../support/fixtures.js';
import { button } from '../support/walk.js';

const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
const codeMailedTo = async (server, email) =>
  (await server.inbox.waitFor(email)).text.match(/\b\d{6}\b/)[0];

async function signOut(page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, 'Sign out').click();
}

test('a new company signs up, edits its profile, and finds support', async ({ page, server }) => {
  await page.goto('/');
  await button(page, 'Sign up').click();
  await expect(page).toHaveTitle('Sign up · Toeboard');
  await field(page, 'Company name').fill('Sample Audits');
  await field(page, 'Your name').fill('Sample Owner');
  await field(page, 'Email').fill('owner@sample-audits.example');
  await field(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toContainText('Use at least 8 characters');
  await expectAccessible(page);
  await field(page, 'Password').fill('a long password');
  await page.keyboard.press('Enter');
  await expect(page.getByText('No inspections yet')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/profile');
  await button(page, 'Edit').click();
  await field(page, 'Your name').fill('Sample Director');
  await button(page, 'Save').click();
  await expect(page.getByText('Sample Director')).toBeVisible();
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('a long password');
  await field(page, 'New password').fill('a longer password');
  await button(page, 'Save').click();
  await expect(page.getByText('Password changed')).toBeVisible();

  await page.goto('/support');
  await expect(page.getByRole('link', { name: 'Call support' })).toHaveAttribute(
    'href',
    /^tel:\+?\d+$/,
  );
  await expect(page.getByRole('link', { name: 'Email support' })).toHaveAttribute(
    'href',
    new RegExp(`^mailto:${server.settings.SUPPORT_EMAIL}`),
  );
});

test('sign-in explains what went wrong, then opens the address asked for', async ({
  page,
  admin,
}) => {
  await page.goto('/profile');
  await field(page, 'Email').fill(admin.user.email);
  await field(page, 'Password').fill('not the password');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText(/password/);

  await page.route('**/api/**', (route) => route.abort());
  await field(page, 'Password').fill(admin.password);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  await page.unrouteAll();
  await button(page, 'Retry').click();

  await expect(page).toHaveURL('/profile');
  await button(page, 'Go back').click();
  await expect(page).toHaveTitle('Inspections · Toeboard');
});

test('an emailed code signs in, and another resets the password', async ({
  page,
  server,
  admin,
}) => {
  const { email } = admin.user;
  await page.goto('/sign-in/code');
  await field(page, 'Email').fill(email);
  await button(page, 'Send code').click();
  await field(page, 'Code').fill(await codeMailedTo(server, email));
  await button(page, 'Sign in').click();
  await signOut(page);

  await field(page, 'Email').fill(email);
  await button(page, 'Forgot password?').click();
  await button(page, 'Send code').click();
  await field(page, 'Code').fill(await codeMailedTo(server, email));
  await field(page, 'New password').fill('a new password');
  await button(page, 'Save and sign in').click();

  await expect(page.getByText('No inspections yet')).toBeVisible();
  await server.nobody.post('/auth/signin', { email, password: 'a new password' }).expect(200);
});

test('an invited inspector lands in the company, with no Admin tab', async ({
  page,
  server,
  admin,
}) => {
  const email = `invited-${admin.user.email}`;
  await admin.ok.post('/auth/invite', { email, role: 'inspector', groupIds: [admin.group.id] });
  const { links } = await server.inbox.waitFor(email);

  await page.goto(links.find((link) => link.includes('code=')));
  await field(page, 'Your name').fill('Sample Inspector');
  await field(page, 'Password').fill('a long password');
  await button(page, 'Accept invitation').click();

  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByText(`Sample Inspector · ${admin.company.name}`)).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Admin' })).toBeHidden();
});
