import {
  aParty,
  fixLinkIn,
  raiseActions,
  readHistory,
  replyAt,
  submitToContact,
} from '@toeboard/server/test/support/actions.js';
import { aJpeg } from '@toeboard/server/test/support/images.js';
import { expectAccessible } from '../support/axe.js';
import { expect, test } from '../support/fixtures.js';

const asFile = (buffer) => ({ name: 'image.jpg', mimeType: 'image/jpeg', buffer });

async function aMailedLink(server, admin) {
  const apex = aParty();
  const { inspection, actions } = await raiseActions(admin, [
    { ...apex, title: 'Restore the rail', severity: 4, photo: await aJpeg() },
    { ...apex, title: 'Cover the hole' },
  ]);
  await submitToContact(admin, inspection);
  await server.settle();
  return { actions, url: fixLinkIn(await server.inbox.waitFor(apex.responsibleEmail)) };
}

test.describe('with scripts turned off', () => {
  test.use({ javaScriptEnabled: false });

  test('a party reports a fix, loses nothing to a bad file, and turns reminders off', async ({
    page,
    server,
    admin,
  }) => {
    const { url, actions } = await aMailedLink(server, admin);
    await page.goto(url);
    const rail = page.getByRole('article').filter({ hasText: 'Restore the rail' });

    await rail.getByText('Report a fix or comment').click();
    await rail.getByLabel('Your name').fill('José Núñez');
    await rail.getByLabel('Note').fill('Rail & toeboard are up.\nBoth sides.');
    await rail.getByLabel('Photo').setInputFiles(asFile(Buffer.from('no image')));
    await rail.getByRole('button', { name: 'Report as fixed' }).click();
    await expect(rail.getByText('not a JPEG, PNG or WebP')).toBeInViewport();

    await rail.getByLabel('Photo').setInputFiles(asFile(await aJpeg()));
    await rail.getByRole('button', { name: 'Report as fixed' }).click();
    await expect(page.getByRole('status')).toBeInViewport();
    await expect(rail.getByRole('img', { name: /^Fixed/ })).toBeVisible();
    expect((await readHistory(admin, actions[0])).at(-1)).toBe(
      'Reported fixed: Rail & toeboard are up.\nBoth sides. [José Núñez, by link]',
    );

    await page.getByRole('link', { name: 'Next item to fix' }).click();
    await expect(page.getByRole('textbox', { name: 'Your name' })).toHaveValue('José Núñez');
    await page.getByRole('button', { name: 'Turn reminders off' }).click();
    await expect(page.getByText('Reminders are off.')).toBeInViewport();
  });
});

test('the fix page is accessible in light and dark', async ({ page, server, admin }) => {
  const { url, actions } = await aMailedLink(server, admin);
  const { headers } = await replyAt(url, actions[0], { photo: await aJpeg() });
  await page.goto(headers.location);

  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }
});
