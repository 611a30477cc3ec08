import { execFile } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import { promisify } from 'node:util';
import { serveWebApp } from '@toeboard/server/controllers/webApp.js';
import express from 'express';
import { expect, test } from '../support/fixtures.js';

test('a new version is offered, and a reload takes it even if the offer is ignored', async ({
  page,
}, testInfo) => {
  const site = testInfo.outputPath('site');
  await fs.cp('mobile/dist', site, { recursive: true });
  const shell = await fs.readFile(`${site}/index.html`, 'utf8');
  const host = express().use(serveWebApp(site)).listen(0, '127.0.0.1').unref();
  await once(host, 'listening');

  async function release(version) {
    await fs.writeFile(`${site}/index.html`, shell.replace('<html', `<html data-v="${version}"`));
    await promisify(execFile)('node', ['mobile/scripts/buildServiceWorker.js', site]);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(page.getByText('A new version of Toeboard is ready.')).toBeVisible();
  }

  async function expectVersion(version) {
    await expect(page.locator('html')).toHaveAttribute('data-v', version);
    await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  }

  await page.goto(`http://127.0.0.1:${host.address().port}/sign-in`);
  await page.evaluate(() => navigator.serviceWorker.ready);

  await release('2');
  await page.getByRole('button', { name: 'Update' }).click();
  await expectVersion('2');

  await release('3');
  await page.reload();
  await expectVersion('3');
  host.close();
});
