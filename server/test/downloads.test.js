import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { buildDownloadLink } from '../logic/downloads.js';
import { uploadChecklist } from './support/checklists.js';
import { storeSigned, submit } from './support/reports.js';
import { startTestServer } from './support/testServer.js';

const BROWSER_ACCEPT = 'text/html,application/xhtml+xml,application/xml;q=0.9,*/*;q=0.8';

const server = await startTestServer();
after(() => server.stop());
afterEach(() => server.clock.reset());
const admin = await server.signUp({ plan: 'full' });
const signed = await storeSigned(admin, await uploadChecklist(admin, [2]));

async function createDownloadLink() {
  const sender = await server.addInspector(admin);
  const { deliveries } = await submit(sender.ok, signed, { format: 'docx' });
  return { sender, url: buildDownloadLink(server.services.config, deliveries[0]).url };
}

async function fetchPage(url) {
  const response = await fetch(url, { headers: { accept: BROWSER_ACCEPT } });
  assert.match(response.headers.get('content-type'), /^text\/html/);
  return { status: response.status, html: await response.text() };
}

test('an expired link shows a page that names the sender and not the site', async () => {
  const { sender, url } = await createDownloadLink();
  server.clock.advance({ days: 91 });

  const { status, html } = await fetchPage(url);
  assert.equal(status, 410);
  assert.ok(html.includes(`mailto:${sender.user.email}`));
  assert.ok(!html.includes(signed.inspection.siteName));
});

test('an expired link names an admin if the sender is deactivated', async () => {
  const { sender, url } = await createDownloadLink();
  await admin.ok.patch(`/users/${sender.user.id}`, { active: false });
  server.clock.advance({ days: 91 });

  const { html } = await fetchPage(url);
  assert.ok(html.includes(`mailto:${admin.user.email}`));
});

for (const [defect, alterUrl] of Object.entries({
  'a truncated token': (url) => url.slice(0, -10),
  'no token': (url) => url.split('?')[0],
  'a malformed id': (url) => url.replace('/file', 'x/file'),
})) {
  test(`a link with ${defect} shows a page that names nobody`, async () => {
    const { url } = await createDownloadLink();

    const { status, html } = await fetchPage(alterUrl(url));
    assert.equal(status, 404);
    assert.match(html, /reply to\s+that email/);
    assert.doesNotMatch(html, /example\.com|Sample/);
  });
}

test('an expired link gives a JSON error to a client that does not ask for HTML', async () => {
  const { url } = await createDownloadLink();
  server.clock.advance({ days: 91 });

  const { error } = await (await fetch(url)).json();
  assert.equal(error.code, 'not_found');
});
