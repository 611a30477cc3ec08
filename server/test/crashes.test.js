import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { aSignedInspection } from '@toeboard/core/test/support/signedInspection.js';
import { queueMail } from '../logic/mail.js';
import { uploadChecklist } from './support/checklists.js';
import { aJpeg } from './support/images.js';
import { anEmail } from './support/people.js';
import { aSend, storeSigned } from './support/reports.js';
import { startServerProcess } from './support/serverProcess.js';
import { startTestServer } from './support/testServer.js';
import { until } from './support/until.js';

// This one only answers requests. The jobs are left to the real processes that the tests start.
const server = await startTestServer();
await server.services.jobs.stop();
after(() => server.stop());
const { db, inbox } = server;

async function startProcess(t) {
  const started = await startServerProcess(server.settings);
  t.after(() => started.stop());
  return started;
}

async function aCustomer() {
  const admin = await server.signUp({ plan: 'full' });
  return { admin, checklist: await uploadChecklist(admin) };
}

const blockedQueries = () =>
  db('pgStatActivity').whereRaw("datname = current_database() and wait_event_type = 'Lock'");

test('a push, an upload and a send that are killed half done count once when repeated', async (t) => {
  const [pusher, sender] = [await aCustomer(), await aCustomer()];
  const { records } = aSignedInspection(pusher.checklist, { groupId: pusher.admin.group.id });
  const signed = await storeSigned(sender.admin, sender.checklist);
  const send = aSend(signed, { format: 'docx' });
  const photo = await aJpeg();
  const requestsTo = (target) => [
    pusher.admin.on(target).ok.upload('/media', photo),
    pusher.admin.on(target).ok.post('/sync', { deviceId: 'phone', records }),
    sender.admin.on(target).ok.post(`/inspections/${signed.inspection.id}/submit`, send),
  ];

  const doomed = await startProcess(t);
  await db.transaction(async (trx) => {
    await trx.raw('lock table usage_counters, media in share mode');
    const attempts = Promise.any(requestsTo(doomed));
    await until(async () => (await blockedQueries()).length === 3);
    await Promise.all([doomed.stop('SIGKILL'), assert.rejects(attempts)]);
  });
  const [{ remoteKey }] = await Promise.all(requestsTo(server));

  assert.deepEqual(await pusher.admin.ok.download(`/media/${remoteKey}`), photo);
  assert.equal((await pusher.admin.ok.get('/plan')).usage.inspections, 1);
  assert.equal((await sender.admin.ok.get('/plan')).usage.submissions, 1);
  assert.equal((await db('pgboss.job').where({ name: 'mail-report' })).length, 1);
});

test("the next process takes over a killed one's mail, and runs the timetable", async (t) => {
  const [to, manager] = [anEmail(), anEmail()];
  const doomed = await startProcess(t);
  // The inbox has the whole mail by now, but has yet to say so.
  inbox.refuse = (mail) => void (mail.to === to && doomed.stop('SIGKILL'));
  await queueMail(server.services, db, { to, subject: 'Hello' });
  const first = await inbox.waitFor(to);

  const admin = await server.signUp({ plan: 'full' });
  await admin.ok.post('/schedules', { name: 'Sites', cadence: 'weekly', recipients: [manager] });
  // As if a long time had passed.
  await db('scheduledReports').update({ nextRunDate: '2024-01-08' });
  await db('pgboss.job').whereNot({ name: 'mail' }).delete();
  await db('pgboss.job').update({ startedOn: '2024-01-08' });
  await db('pgboss.version').update({ cronOn: null, maintainedOn: null });
  await startProcess(t);

  await until(() => inbox.mailsTo(to).length === 2 && inbox.mailsTo(manager).length === 1);
  assert.equal((await inbox.waitFor(to)).messageId, first.messageId);
});
