import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { after, afterEach, it } from 'node:test';
import { edited } from '@toeboard/core/test/support/records.js';
import { range } from 'es-toolkit';
import { mailReport } from '../logic/deliveries.js';
import { uploadChecklist } from './support/checklists.js';
import { anAddress, storeSigned, submit } from './support/reports.js';
import { push } from './support/sync.js';
import { startTestServer } from './support/testServer.js';
import { until } from './support/until.js';

// What is in a report has tests of its own. These need to choose its size, and to act while it prints.
const printAnything = async () => randomBytes(1000);
const printer = { print: printAnything, close() {} };
const server = await startTestServer({ standIns: { printer }, settings: { LOG_LEVEL: 'silent' } });
after(() => server.stop());
afterEach(() => {
  printer.print = printAnything;
  server.inbox.refuse = null;
  server.clock.reset();
});

async function ready({ plan = 'full', ...options } = {}) {
  const admin = await server.signUp({ plan: 'full' });
  const checklist = await uploadChecklist(admin, [2, 2]);
  const signed = await storeSigned(admin, checklist, options);
  await server.setPlan(admin, plan);
  const history = async () =>
    (await admin.ok.get(`/inspections/${signed.inspection.id}/submissions`)).submissions;
  return { admin, checklist, signed, history, contact: signed.inspection.contactEmail };
}

it('mails each recipient the kept file, with the score, the criticals and Reply-To', async () => {
  const notes = 'Open edge <6 ft & rising>';
  const { admin, signed, history } = await ready({ findings: [{ severity: 4, notes }] });
  const recipients = [anAddress(), anAddress()];
  const { fileKey, deliveries } = await submit(admin.ok, signed, { recipients });
  const kept = await admin.ok.download(`/media/${fileKey}`);

  for (const { id, email } of deliveries) {
    const mail = await server.inbox.waitFor(email);
    assert.equal(mail.subject, 'Safety inspection report: Riverside Tower, January 8, 2024');
    assert.equal(mail.messageId, `<${id}@127.0.0.1>`);
    assert.ok(mail.replyTo.includes(admin.user.email));
    assert.match(mail.text, /Score: 25\.0 out of 100\nFindings: 1 \(1 critical\)/);
    assert.ok(mail.text.includes(notes));
    assert.ok(mail.html.includes('Open edge &lt;6 ft &amp; rising&gt;'));
    assert.equal(mail.attachments[0].filename, 'Riverside-Tower-inspection-2024-01-08.pdf');
    assert.deepEqual(mail.attachments[0].content, kept);
  }
  await server.settle();
  assert.deepEqual(
    (await history())[0].deliveries.map(({ email, state }) => [email, state]),
    recipients.map((email) => [email, 'sent']),
  );
});

it('mails once when the same send reaches two servers five times each', async () => {
  const { admin, signed, contact, history } = await ready();
  const clients = [admin, admin.on(await server.startAnother())];
  const id = randomUUID();
  const replies = await Promise.all(
    range(10).map((n) => submit(clients[n % 2].ok, signed, { id })),
  );
  await server.settle();

  assert.equal(new Set(replies.map(({ fileKey }) => fileKey)).size, 1);
  assert.equal((await history()).length, 1);
  assert.equal(server.inbox.mailsTo(contact).length, 1);
});

it("does not answer with another inspection's submission for its id", async () => {
  const [one, other] = [await ready(), await ready()];
  const { id } = await submit(one.admin.ok, one.signed);
  await submit(other.admin, other.signed, { id }).expect(422);
  await submit(other.admin, one.signed, { id }).expect(404);
});

it('sends nothing if the inspection changes while its report is rendered', async () => {
  const { admin, signed, history } = await ready();
  printer.print = () =>
    push(admin, [edited(signed.inspection, { client: 'Other' })]).then(printAnything);

  const { body } = await submit(admin, signed).expect(409);
  assert.equal(body.error.code, 'changed');
  assert.deepEqual(await history(), []);
});

it('stores no file for a send that is refused after rendering', async () => {
  const { admin, signed } = await ready();
  const listMediaFiles = () => fs.readdir(server.settings.MEDIA_DIR, { recursive: true });
  const expectedFiles = await listMediaFiles();
  printer.print = () =>
    push(admin, [edited(signed.inspection, { client: 'Other' })]).then(printAnything);

  await submit(admin, signed).expect(409);
  assert.deepEqual(await listMediaFiles(), expectedFiles);
});

it('keeps the other templates from the free plan', async () => {
  const { admin, signed } = await ready({ plan: 'free' });
  const { body } = await submit(admin, signed, { template: 'summary' }).expect(403);
  assert.equal(body.error.code, 'plan_required');
});

it("shows a report, its history and its mail only within the inspection's group", async () => {
  const { admin, signed } = await ready();
  const { fileKey, deliveries } = await submit(admin.ok, signed);
  const group = await admin.ok.post('/groups', { name: 'Elsewhere', kind: 'user' });
  const outsider = await server.addInspector(admin, { groupIds: [group.id] });
  const member = await server.addInspector(admin, { groupIds: [admin.group.id] });
  const path = `/inspections/${signed.inspection.id}`;

  await member.download(`/media/${fileKey}`).expect(200);
  await outsider.download(`/media/${fileKey}`).expect(404);
  await outsider.get(`${path}/submissions`).expect(404);
  await outsider.post(`${path}/previews`, { id: randomUUID() }).expect(404);
  await outsider.post(`/deliveries/${deliveries[0].id}/retry`, {}).expect(404);
  await submit(outsider, signed).expect(404);
});

it('shows a refused recipient as failed with the reason, and mails the corrected address', async () => {
  const { admin, signed, contact, history } = await ready();
  const [mistyped, corrected] = [anAddress(), anAddress()];
  server.inbox.refuse = ({ to }) => (to === mistyped ? 'No such mailbox' : null);
  await submit(admin.ok, signed, { recipients: [contact, mistyped] });
  await server.settle();

  const [sent, failed] = (await history())[0].deliveries;
  assert.deepEqual([sent.state, failed.state], ['sent', 'failed']);
  assert.match(failed.reason, /550 No such mailbox/);

  const correct = ({ id }) => admin.post(`/deliveries/${id}/retry`, { email: corrected });
  await correct(sent).expect(409);
  await correct(failed).expect(204);
  await correct(failed).expect(204);
  await server.settle();
  assert.deepEqual(
    (await history()).map(({ recipients }) => recipients),
    [[contact, corrected]],
  );
  assert.deepEqual(
    [contact, corrected].map((address) => server.inbox.mailsTo(address).length),
    [1, 1],
  );
});

it('keeps a mail queued while the mail server is away, fails it at the last try, and retries it', async () => {
  const { admin, signed, contact, history } = await ready();
  const delivery = async () => (await history())[0].deliveries[0];
  await server.inbox.stop();
  const [{ id }] = (await submit(admin.ok, signed)).deliveries;
  await until(async () => (await delivery()).reason);
  assert.equal((await delivery()).state, 'queued');

  await assert.rejects(mailReport(server.services, { deliveryId: id }, { isLastTry: true }));
  assert.equal((await delivery()).state, 'failed');

  await server.inbox.start();
  await admin.post(`/deliveries/${id}/retry`, {}).expect(204);
  assert.equal((await server.inbox.waitFor(contact)).attachments.length, 1);
});

it('attaches what fits in a mail of 10 MB, and links to a larger file for 90 days', async () => {
  const { admin, signed, contact } = await ready();
  async function mailOf(file) {
    printer.print = async () => file;
    await submit(admin.ok, signed);
    return server.inbox.waitFor(contact);
  }

  const full = await mailOf(randomBytes(7_230_000));
  assert.equal(full.attachments.length, 1);
  assert.ok(full.size < 10_000_000);

  const large = randomBytes(7_400_000);
  const { attachments, links } = await mailOf(large);
  const link = links.find((url) => url.includes('/deliveries/'));
  const download = await fetch(link);
  assert.deepEqual(attachments, []);
  assert.equal(download.headers.get('content-type'), 'application/pdf');
  assert.ok(large.equals(Buffer.from(await download.arrayBuffer())));
  assert.equal((await fetch(link.replace(/=.*/, `=${'0'.repeat(64)}`))).status, 404);
  server.clock.advance({ days: 91 });
  assert.equal((await fetch(link)).status, 404);
});
