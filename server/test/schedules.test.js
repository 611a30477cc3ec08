import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { uploadChecklist } from './support/checklists.js';
import { readPdf } from './support/documents.js';
import { anAddress, storeSigned } from './support/reports.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const second = await server.startAnother();
after(() => server.stop());

beforeEach(async () => {
  // The Wednesday before Chicago's clocks go forward.
  server.clock.set('2027-03-10T18:00:00Z');
  await server.db('scheduledReports').delete();
});

async function aSchedule(fields) {
  const admin = await server.signUp({ plan: 'full', timeZone: 'America/Chicago' });
  const body = { name: 'Safety review', cadence: 'weekly', recipients: [anAddress()], ...fields };
  return { admin, schedule: await admin.ok.post('/schedules', body) };
}

async function tickAt(moment) {
  server.clock.set(moment);
  await Promise.all([server, second, server, second].map((one) => one.runJob('run-schedules')));
  await server.settle();
}

const subjectsTo = (email) => server.inbox.mailsTo(email).map(({ subject }) => subject);
const nextRunOf = async (admin) => (await admin.ok.get('/schedules')).schedules[0].nextRunAt;

test('each recipient gets the filtered week once, on Monday at seven, from two servers', async () => {
  const recipients = [anAddress(), anAddress()];
  const { admin, schedule } = await aSchedule({ recipients, filterJson: { site: 'Pier <4>' } });
  const checklist = await uploadChecklist(admin, [2, 2]);
  const inspect = (siteName, startedAt, findings) =>
    storeSigned(admin, checklist, { siteName, startedAt, findings });
  await inspect('Pier <4>', '2027-03-09T15:00:00.000Z', [{ severity: 4 }]);
  await inspect('Pier <4>', '2027-03-08T04:00:00.000Z', []);
  await inspect('Mill Street', '2027-03-09T15:00:00.000Z', []);
  assert.equal(schedule.nextRunAt, '2027-03-15T12:00:00.000Z');

  await tickAt('2027-03-15T11:50:00Z');
  assert.deepEqual(recipients.flatMap(subjectsTo), []);
  await tickAt('2027-03-15T12:00:00Z');
  await tickAt('2027-03-15T12:01:00Z');
  for (const email of recipients) {
    assert.deepEqual(subjectsTo(email), ['Safety review: Mar 8 – Mar 14, 2027']);
  }
  assert.equal(await nextRunOf(admin), '2027-03-22T12:00:00.000Z');

  const [mail] = server.inbox.mailsTo(recipients[0]);
  assert.match(mail.text, /Average score: 25\.0\nInspections: 1\n/);
  const { text } = await readPdf(mail.attachments[0].content);
  for (const words of ['Site: Pier <4>', '25.0', '1926.501 Fall protection', 'Ranking']) {
    assert.ok(text.includes(words), words);
  }
  assert.ok(!text.includes('Mill Street'));
});

test('after downtime the latest missed report goes, once', async () => {
  const { admin, schedule } = await aSchedule({ cadence: 'monthly' });
  await tickAt('2027-06-03T20:00:00Z');
  await tickAt('2027-06-03T20:01:00Z');

  const [mail, ...others] = server.inbox.mailsTo(schedule.recipients[0]);
  assert.deepEqual([mail.subject, others], ['Safety review: May 1 – May 31, 2027', []]);
  assert.match(mail.text, /No completed inspections in range/);
  assert.equal(await nextRunOf(admin), '2027-07-01T12:00:00.000Z');
});

test('Send now leaves the next run alone; a new time zone or cadence moves it', async () => {
  const { admin, schedule } = await aSchedule();
  const path = `/schedules/${schedule.id}`;
  await admin.ok.post(`${path}/send`);
  const mail = await server.inbox.waitFor(schedule.recipients[0]);
  assert.equal(mail.subject, 'Safety review: Mar 1 – Mar 7, 2027');
  assert.equal(await nextRunOf(admin), schedule.nextRunAt);

  await admin.ok.patch('/company', { timeZone: 'Pacific/Auckland' });
  assert.equal(await nextRunOf(admin), '2027-03-14T18:00:00.000Z');
  await admin.ok.put(path, { ...schedule, cadence: 'monthly' });
  assert.equal(await nextRunOf(admin), '2027-03-31T18:00:00.000Z');

  await admin.ok.delete(path);
  await tickAt('2027-04-02T00:00:00Z');
  assert.deepEqual(subjectsTo(schedule.recipients[0]), [mail.subject]);
});

test("a bad schedule is refused by field, and another company's is not found", async () => {
  const { admin, schedule } = await aSchedule();
  const bad = { name: ' ', cadence: 'daily', recipients: [], filterJson: { severity: 5 } };
  const { body } = await admin.post('/schedules', bad).expect(422);
  assert.deepEqual(Object.keys(body.error.fields), [
    'name',
    'cadence',
    'recipients',
    'filterJson.severity',
  ]);

  const stranger = await server.signUp();
  await stranger.put(`/schedules/${schedule.id}`, schedule).expect(404);
  await stranger.post(`/schedules/${schedule.id}/send`).expect(404);
  await stranger.delete(`/schedules/${schedule.id}`).expect(404);
});

test("a schedule for a site with no client leaves out a client's site of that name", async () => {
  const { admin, schedule } = await aSchedule({ filterJson: { site: 'pier4\t' } });
  const checklist = await uploadChecklist(admin, [2, 2]);
  for (const client of ['', 'Northline']) {
    const startedAt = '2027-03-02T15:00:00.000Z';
    await storeSigned(admin, checklist, { siteName: 'Pier 4', client, startedAt });
  }
  await admin.ok.post(`/schedules/${schedule.id}/send`);
  assert.match((await server.inbox.waitFor(schedule.recipients[0])).text, /Inspections: 1\n/);
});

test("a deactivated user gets no more of the company's reports", async () => {
  const email = anAddress();
  const { admin, schedule } = await aSchedule({ recipients: [email] });
  const { user } = await server.addInspector(admin, { email });
  await admin.ok.patch(`/users/${user.id}`, { active: false });

  await tickAt('2027-03-15T12:00:00Z');
  assert.deepEqual(subjectsTo(email), []);
  assert.equal(await nextRunOf(admin), '2027-03-22T12:00:00.000Z');
  const { body } = await admin.post(`/schedules/${schedule.id}/send`).expect(422);
  assert.equal(body.error.message, 'Add at least one recipient');
});

/** Sends a schedule to two recipients, of whom the mail server refuses the first. */
async function sendWithRefusal() {
  const [refusedEmail, acceptedEmail] = [anAddress('site_office'), anAddress()];
  const { admin, schedule } = await aSchedule({ recipients: [refusedEmail, acceptedEmail] });
  server.inbox.refuse = ({ to }) => (to === refusedEmail ? 'No such mailbox' : null);
  await admin.ok.post(`/schedules/${schedule.id}/send`);
  await server.settle();
  server.inbox.refuse = null;
  return { admin, schedule, refusedEmail, acceptedEmail };
}

const getFailures = async (admin) => (await admin.ok.get('/schedules')).schedules[0].failures;

test('a schedule lists a refused recipient with the reason', async () => {
  const { admin, refusedEmail } = await sendWithRefusal();
  assert.deepEqual(await getFailures(admin), [
    { email: refusedEmail, reason: 'The mail server said: 550 No such mailbox' },
  ]);
});

test('a failure is cleared by the next accepted mail to that recipient', async () => {
  const { admin, schedule } = await sendWithRefusal();
  await admin.ok.post(`/schedules/${schedule.id}/send`);
  await server.settle();
  assert.deepEqual(await getFailures(admin), []);
});

test('a failure is not listed once its recipient is removed', async () => {
  const { admin, schedule, acceptedEmail } = await sendWithRefusal();
  await admin.ok.put(`/schedules/${schedule.id}`, { ...schedule, recipients: [acceptedEmail] });
  assert.deepEqual(await getFailures(admin), []);
});
