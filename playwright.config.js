import { defineConfig } from '@playwright/test';
import { findChromium } from '@toeboard/server/services/findChromium.js';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    permissions: ['camera', 'geolocation'],
    geolocation: { latitude: 41.2565, longitude: -95.9345 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(process.env.CHROMIUM_PATH),
      args: ['--use-fake-device-for-media-stream', '--disable-gpu'],
    },
  },
});
