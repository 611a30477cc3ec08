import { expect } from '@playwright/test';

/** Cuts the connection once the app and its checklists are on the device. */
export async function goOffline(page) {
  await page.goto('/sync');
  await page.getByRole('button', { name: 'Sync now' }).click();
  await expect(page.getByText('Sync finished.')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
  await page.context().setOffline(true);
  await expect(page.getByRole('status').filter({ hasText: 'Offline.' })).toBeVisible();
}
