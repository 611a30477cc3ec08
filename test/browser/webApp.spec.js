import { expect, test } from '../support/fixtures.js';

test('every screen has an address, and only files named by their content are cached for good', async ({
  page,
}) => {
  const document = await page.goto('/sign-in/code');
  await expect(page.locator('#root')).not.toBeEmpty();
  expect(document.headers()['cache-control']).toBe('no-cache');
  expect(document.headers()['content-security-policy']).toContain("script-src 'self'");

  const bundle = await page.request.get(
    await page.locator('script[src*="index-"]').first().getAttribute('src'),
  );
  expect(bundle.headers()).toMatchObject({
    'cache-control': 'public, max-age=31536000, immutable',
    'content-encoding': 'br',
  });

  const fromAnOlderBuild = await page.request.get('/_expo/static/js/web/index-gone.js');
  expect(fromAnOlderBuild.status()).toBe(404);
});
