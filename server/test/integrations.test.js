import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { pick } from 'es-toolkit';
import { Webhook } from 'standardwebhooks';
import supertest from 'supertest';
import { createWebhooks } from '../services/webhooks.js';
import { uploadChecklist } from './support/checklists.js';
import { createClient } from './support/client.js';
import { anEmail } from './support/people.js';
import { storeSigned, submit } from './support/reports.js';
import { startTestServer } from './support/testServer.js';
import { until } from './support/until.js';
import { loopbackWebhooks, startReceiver } from './support/webhookReceiver.js';

const server = await startTestServer({ standIns: { webhooks: loopbackWebhooks } });
after(() => server.stop());

async function aCompany(on = server) {
  const admin = await on.signUp({ plan: 'full' });
  const checklist = await uploadChecklist(admin, [2, 2]);
  const project = { projectRef: 'P-100', groupId: admin.group.id };
  return {
    admin,
    byEmail: (fields) => ({ ...project, provider: 'project_email', address: anEmail(), ...fields }),
    byWebhook: (address) => ({ ...project, provider: 'webhook', address }),
    connect: (body) => admin.ok.post('/integrations', body),
    newest: async () => (await admin.ok.get('/integrations')).integrations[0],
    async sendReport(fields, send) {
      const signed = await storeSigned(admin, checklist, fields);
      return { ...signed, ...(await submit(admin.ok, signed, { format: 'docx', ...send })) };
    },
  };
}

const filesMailedTo = ({ address }) =>
  server.inbox.mailsTo(address).flatMap(({ attachments }) => attachments);
const standingOf = (integration) => pick(integration, ['status', 'sentCount', 'waitingCount']);

test("a project is mailed each submitted report of its site or group once, and nobody else's", async () => {
  const { admin, byEmail, connect, sendReport } = await aCompany();
  const east = await admin.ok.post('/groups', { name: 'East' });
  const tower = { siteName: 'Harbor Tower', client: 'Northline' };
  const site = await connect(
    byEmail({ groupId: null, siteName: 'harbor  TOWER', client: 'northline' }),
  );
  const group = await connect(byEmail({ groupId: east.id }));
  await connect(byEmail({ groupId: east.id, address: group.address, projectRef: 'East wing' }));
  assert.equal(site.status, 'connected');
  assert.match((await server.inbox.waitFor(site.address)).subject, /connection test: P-100/);

  const atSite = await sendReport({ ...tower, findings: [{ severity: 3, action: {} }] });
  await submit(admin.ok, atSite, { format: 'docx' });
  const inGroup = await sendReport({ ...tower, client: 'Southline', groupId: east.id });
  await sendReport(tower, { kind: 'courtesy' });
  await (await aCompany()).sendReport(tower);
  await server.settle();

  for (const [project, { fileKey }] of [
    [site, atSite],
    [group, inGroup],
  ]) {
    const files = filesMailedTo(project).map(({ content }) => content);
    assert.deepEqual(files, [await admin.ok.download(`/media/${fileKey}`)]);
  }
  assert.doesNotMatch((await server.inbox.waitFor(site.address)).text, /\/fix\//);
});

test('a refused mail shows as an error, and a good test sends what the project missed', async () => {
  const { admin, byEmail, connect, newest, sendReport } = await aCompany();
  const project = await connect(byEmail());
  server.inbox.refuse = ({ to }) => (to === project.address ? 'Project is archived' : null);
  await sendReport();
  await server.settle();
  assert.deepEqual(standingOf(await newest()), { status: 'error', sentCount: 0, waitingCount: 1 });
  const tested = await admin.ok.post(`/integrations/${project.id}/test`);
  assert.match(tested.reason, /Project is archived/);

  server.inbox.refuse = null;
  await admin.ok.post(`/integrations/${project.id}/test`);
  await server.settle();
  assert.deepEqual(standingOf(await newest()), {
    status: 'connected',
    sentCount: 1,
    waitingCount: 0,
  });
  assert.equal(filesMailedTo(project).length, 1);
});

test('a webhook gets signed events and a link to the report, until it is disconnected', async (t) => {
  const { admin, byWebhook, connect, sendReport } = await aCompany();
  const receiver = await startReceiver(t);
  const { id, secret } = await connect(byWebhook(receiver.url));
  const sent = await sendReport({ findings: [{ severity: 4 }] });
  await server.settle();

  const [tested, { type, data }] = receiver.requests.map(({ body, headers }) =>
    new Webhook(secret).verify(body, headers),
  );
  assert.deepEqual(
    [tested.type, type, data.projectRef],
    ['integration.test', 'report.submitted', 'P-100'],
  );
  assert.deepEqual(data.inspection, {
    ...pick(sent.inspection, ['id', 'siteName', 'client', 'startedAt', 'completedAt']),
    inspectorName: admin.user.name,
    score: 25,
    findingCount: 1,
    criticalCount: 1,
  });
  const link = new URL(data.report.url);
  const download = () => supertest(link.origin).get(link.pathname + link.search);
  const { body } = await download().responseType('blob').expect(200);
  assert.deepEqual(body, await admin.ok.download(`/media/${sent.fileKey}`));

  await admin.ok.delete(`/integrations/${id}`);
  await download().expect(404);
  await sendReport();
  await server.settle();
  assert.equal(receiver.requests.length, 2);
});

test('a failing webhook shows its reason, and is tried again under the same id', async (t) => {
  const { byWebhook, connect, newest, sendReport } = await aCompany();
  const receiver = await startReceiver(t);
  await connect(byWebhook(receiver.url));
  receiver.status = 503;
  await sendReport();
  await until(async () => (await newest()).status === 'error');
  assert.equal((await newest()).reason, 'The address answered with status 503.');

  receiver.status = 200;
  await until(async () => (await newest()).status === 'connected');
  const ids = receiver.requests.slice(1).map(({ headers }) => headers['webhook-id']);
  assert.ok(ids.length > 1);
  assert.equal(new Set(ids).size, 1);
});

test('a good test does not leave a report waiting for a distant retry', async (t) => {
  const { admin, byWebhook, connect, newest, sendReport } = await aCompany();
  const receiver = await startReceiver(t, { status: 503 });
  const { id } = await connect(byWebhook(receiver.url));
  await sendReport();
  const postponeRetry = () =>
    server
      .db('pgboss.job')
      .where({ name: 'deliver-to-project', state: 'retry' })
      .update({ startAfter: '2999-01-01' });
  await until(postponeRetry);

  receiver.status = 200;
  await admin.ok.post(`/integrations/${id}/test`);
  await server.settle();
  assert.equal((await newest()).sentCount, 1);
});

test('a test made while a report is on its way does not send it again', async (t) => {
  const { admin, byWebhook, connect, sendReport } = await aCompany();
  const receiver = await startReceiver(t);
  const { id } = await connect(byWebhook(receiver.url));
  const { post } = loopbackWebhooks;
  t.mock.method(loopbackWebhooks, 'post').mock.mockImplementationOnce(async (...report) => {
    await admin.ok.post(`/integrations/${id}/test`);
    await until(async () => {
      const jobs = server.db('pgboss.job').where({ name: 'deliver-to-project' });
      return (await jobs.whereIn('state', ['created', 'active'])).length === 1;
    });
    await post(...report);
  });

  await sendReport();
  await server.settle();
  const types = receiver.requests.map(({ body }) => JSON.parse(body).type);
  assert.deepEqual(types, ['integration.test', 'integration.test', 'report.submitted']);
});

test('a redirect is an error, and is not followed', async (t) => {
  const { byWebhook, connect } = await aCompany();
  const target = await startReceiver(t);
  const receiver = await startReceiver(t, { status: 307, headers: { location: target.url } });
  const { status, reason } = await connect(byWebhook(receiver.url));
  assert.equal(status, 'error');
  assert.match(reason, /redirects/);
  assert.equal(target.connectionCount, 0);
});

test('the server as shipped refuses a private address, however it is written', async (t) => {
  const shipped = await startTestServer();
  t.after(() => shipped.stop());
  const { admin, byWebhook, newest } = await aCompany(shipped);
  const receiver = await startReceiver(t);

  for (const host of ['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]']) {
    const address = `https://${host}:${receiver.port}/`;
    const { body } = await admin.post('/integrations', byWebhook(address)).expect(422);
    assert.match(body.error.fields.address, /private/, host);
  }
  assert.equal(receiver.connectionCount, 0);
  assert.equal(await newest(), undefined);
});

test('an address that has turned private since it was connected gets nothing', async (t) => {
  const { admin, byWebhook, connect, newest, sendReport } = await aCompany();
  const receiver = await startReceiver(t);
  const { id } = await connect(byWebhook(receiver.url));

  t.mock.method(loopbackWebhooks, 'post', createWebhooks().post);
  await sendReport();
  await until(async () => (await newest()).status === 'error');
  const { reason } = await newest();
  await admin.ok.delete(`/integrations/${id}`);
  assert.match(reason, /private/);
  assert.equal(receiver.connectionCount, 1);
});

test('a connection needs a project, a good address, and one site or group of its own', async (t) => {
  const { admin, byEmail, byWebhook } = await aCompany();
  const stranger = await server.signUp();
  const { url } = await startReceiver(t);
  const cases = [
    ['projectRef', byEmail({ projectRef: ' ' })],
    ['address', byEmail({ address: 'docs' })],
    ['address', byWebhook(url.replace('https', 'http'))],
    ['provider', byEmail({ provider: 'fax' })],
    ['groupId', byEmail({ groupId: null })],
    ['groupId', byEmail({ siteName: 'Harbor Tower' })],
    ['groupId', byEmail({ groupId: stranger.group.id })],
  ];
  for (const [field, input] of cases) {
    const { body } = await admin.post('/integrations', input).expect(422);
    assert.deepEqual(Object.keys(body.error.fields), [field]);
  }
});

test('the database does not hold a signing secret in plain text', async (t) => {
  const { byWebhook, connect, newest } = await aCompany();
  const { id, secret } = await connect(byWebhook((await startReceiver(t)).url));

  const row = await server.db('integrations').where({ id }).first();
  assert.ok(!JSON.stringify(row).includes(secret.replace('whsec_', '')));
  assert.equal((await newest()).secret, secret);
});

/** Connects a webhook, then changes AUTH_SECRET until test `t` ends and signs the admin in again. */
async function connectThenChangeAuthSecret(t) {
  const { admin, byWebhook, connect } = await aCompany();
  const receiver = await startReceiver(t);
  const integration = await connect(byWebhook(receiver.url));

  const { config } = server.services;
  const { authSecret } = config;
  config.authSecret = randomUUID();
  t.after(() => Object.assign(config, { authSecret }));
  const session = await admin.ok.post('/auth/refresh', pick(admin, ['refreshToken']));
  return { admin: createClient(server.url, { ...admin, ...session }), receiver, integration };
}

test('a webhook shows an error after AUTH_SECRET changes', async (t) => {
  const { admin } = await connectThenChangeAuthSecret(t);

  const [{ status, secret, reason }] = (await admin.ok.get('/integrations')).integrations;
  assert.deepEqual({ status, secret }, { status: 'error', secret: null });
  assert.match(reason, /signing secret can no longer be read/);
});

test('after AUTH_SECRET changes, reports wait until a test issues a new signing secret', async (t) => {
  const { admin, receiver, integration } = await connectThenChangeAuthSecret(t);
  const signed = await storeSigned(admin, await uploadChecklist(admin, [2]));
  await submit(admin.ok, signed, { format: 'docx' });
  await server.settle();
  assert.equal(receiver.requests.length, 1);

  const { secret } = await admin.ok.post(`/integrations/${integration.id}/test`);
  const findReport = () => receiver.requests.find(({ body }) => body.includes('report.submitted'));
  await until(findReport);
  const { body, headers } = findReport();
  assert.equal(new Webhook(secret).verify(body, headers).data.inspection.id, signed.inspection.id);
});
