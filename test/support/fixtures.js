import { test as base, expect } from '@playwright/test';
import { startTestServer } from '@toeboard/server/test/support/testServer.js';

export { expect };

// Chromium itself logs each request that is refused or finds no network. The app cannot stop that.
const isNetworkNote = (message) =>
  message.text().startsWith('Failed to load resource') &&
  (message.text().includes('net::ERR_') || /\/(api|fix)\//.test(message.location().url));

function watchConsole(context, complaints) {
  context.on('weberror', (thrown) => complaints.push(thrown.error().stack));
  context.on('console', (message) => {
    const isComplaint = ['error', 'warning'].includes(message.type()) && !isNetworkNote(message);
    if (isComplaint) complaints.push(`${message.text()} (${message.location().url})`);
  });
}

export const test = base.extend({
  /** The real server, serving the production build. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from here.
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: async ({ server }, use) => {
    await use(server.url);
    server.clock.reset();
    server.inbox.refuse = null;
  },

  /** Errors and warnings in the console of any page. One is enough to fail the test. */
  complaints: [
    async ({ context }, use) => {
      const complaints = [];
      watchConsole(context, complaints);
      await use(complaints);
      expect(complaints, 'The console stays silent').toEqual([]);
    },
    { auto: true },
  ],

  plan: ['full', { option: true }],

  /** The API client of a fresh company's admin. */
  admin: async ({ server, plan }, use) => use(await server.signUp({ plan })),

  /** Signs a page in as one of the server's test users, then closes the app. */
  signIn: ({ server }, use) =>
    use(async (page, { user, password }) => {
      await page.goto(`${server.url}/sign-in`);
      await page.getByLabel('Email', { exact: true }).fill(user.email);
      await page.getByLabel('Password', { exact: true }).fill(password);
      await page.getByRole('button', { name: 'Sign in', exact: true }).click();
      await page.getByRole('button', { name: 'New inspection' }).first().waitFor();
      await page.goto('about:blank');
    }),

  /** The page, signed in as `admin` and not opened yet. */
  app: async ({ page, admin, signIn }, use) => {
    await signIn(page, admin);
    await use(page);
  },

  /** Makes a page that shares nothing with the others, signed in as `person` if one is given. */
  newDevice: async ({ browser, complaints, signIn }, use) => {
    const contexts = [];
    await use(async (person) => {
      const context = await browser.newContext();
      contexts.push(context);
      watchConsole(context, complaints);
      const page = await context.newPage();
      if (person) await signIn(page, person);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
