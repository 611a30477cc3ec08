import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { aSignature } from '@toeboard/core/test/support/records.js';
import { mapValues, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import supertest from 'supertest';
import { ROUTES } from '../controllers/routes.js';
import { createLog } from '../services/log.js';
import { mutationsOf } from './support/mutations.js';
import { anEmail } from './support/people.js';
import { submit } from './support/reports.js';
import { push } from './support/sync.js';
import { startTestServer } from './support/testServer.js';
import { aFullCompany } from './support/validRequests.js';

// For a longer search: SEED=7 RUNS=300 node --test server/test/randomInput.test.js
const SAMPLING = {
  seed: Number(process.env.SEED ?? 1),
  numRuns: Number(process.env.RUNS ?? 5),
  unbiased: true,
};

const faults = [];
const log = createLog('warn', { write: (line) => faults.push(JSON.parse(line)) });
// A random address must never be called.
const webhooks = { post: async () => {} };
const server = await startTestServer({ standIns: { log, webhooks } });
after(() => server.stop());

afterEach(async () => {
  await server.settle();
  assert.deepEqual(faults.splice(0), []);
});

const samplesOf = (parts, { ids }) => fc.sample(mutationsOf(parts, Object.values(ids)), SAMPLING);

const asText = (value) =>
  typeof value === 'string' ? value.toWellFormed() : (JSON.stringify(value) ?? '');
const asFields = (fields = {}) => mapValues(fields, (value) => [value].flat().map(asText));
const fill = (path, params) =>
  path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(asText(params[name])));

function asForm(request, { file, ...fields }) {
  request.field(asFields(fields));
  return Buffer.isBuffer(file) ? request.attach('file', file, 'a') : request.field('file', '');
}

function send(client, { method, path, upload }, { params, query, body }) {
  const request = client[method](fill(path, params)).query(asFields(query));
  return upload ? asForm(request, body) : request.send(body);
}

async function expectNoFault(request, input) {
  const { status } = await request;
  assert.ok(status < 500, `${request.url} failed on ${fc.stringify({ input, faults })}`);
}

test('every route answers its valid request, and no mutation of it causes a fault', async () => {
  const company = await aFullCompany(server);
  const routes = ROUTES.filter(
    (route) => route.params || route.query || route.body || route.upload,
  );

  for (const route of sortBy(routes, [({ method }) => method === 'delete'])) {
    const valid = await company.requestFor(route);
    const { ok, text } = await send(company.admin, route, valid);
    assert.ok(ok, `${route.method} ${route.path} answered ${text}`);
    for (const input of samplesOf(valid, company)) {
      await expectNoFault(send(company.admin, route, input), input);
    }
  }
});

test('whatever a push stores can be signed, sent, listed and exported', async () => {
  const company = await aFullCompany(server);
  const { admin, ids } = company;
  let sentCount = 0;

  for (const seed of fc.sample(fc.nat(), SAMPLING)) {
    const valid = { records: company.newRecords() };
    const [odd] = fc.sample(mutationsOf(valid, Object.values(ids)), { seed, numRuns: 1 });
    await push(admin, odd.records);
    const stored = await admin.get(`/inspections/${valid.records[0].id}`);
    if (stored.notFound) continue;

    const { inspection, records } = stored.body;
    await push(admin, [aSignature([inspection, ...records], { updatedAt: server.clock.now() })]);
    const signed = { inspection, contentHash: inspection.contentHash };
    if ((await submit(admin, signed, { format: 'docx', recipients: [anEmail()] })).ok) sentCount++;
  }

  assert.ok(sentCount > 0);
  for (const { method, path, params } of ROUTES) {
    if (method === 'get' && !params) await admin.ok.get(path);
  }
});

test('no mutation of a request to a fix page causes a fault', async () => {
  const company = await aFullCompany(server);
  const token = company.fixUrl.split('/').at(-1);
  const { sha256, photo: file, ids } = company;
  const reply = { file, kind: 'comment', name: 'A', note: 'B', formId: 'C', photoReceipt: sha256 };
  const item = { token, id: ids.actions };
  const pages = [
    ['get', '', { params: { token }, query: { sent: 'comment', item: item.id } }],
    ['get', '/photos/:sha256', { params: { token, sha256 } }],
    ['get', '/items/:id', { params: item }],
    ['post', '/items/:id', { params: item, body: reply }],
    ['get', '/reminders', { params: { token } }],
    ['post', '/reminders', { params: { token }, body: { reminders: 'on' } }],
  ];
  const visitor = {
    get: (path) => supertest(server.url).get(path),
    post: (path) => supertest(server.url).post(path).type('form'),
  };

  for (const [method, path, valid] of pages) {
    const route = { method, path: `/fix/:token${path}`, upload: valid.body === reply };
    assert.equal((await send(visitor, route, valid)).error, false);
    for (const input of samplesOf(valid, company)) {
      await expectNoFault(send(visitor, route, input), input);
    }
  }
});

test('half a character in a saved filter is dropped', async () => {
  const admin = await server.signUp();
  const filterJson = { site: 'Pier\ud800' };
  const schedule = { name: 'Pier', cadence: 'weekly', recipients: [anEmail()], filterJson };
  assert.deepEqual((await admin.ok.post('/schedules', schedule)).filterJson, { site: 'Pier' });
});

test('a list past its bound is refused without reading its entries', async () => {
  const admin = await server.signUp();
  const many = Array(100_000).fill(0);
  const records = [{ type: 'observation', contributingFactors: many }];
  const refusals = [
    (await admin.post('/schedules', { recipients: many })).body,
    (await admin.post('/auth/invite', { groupIds: many })).body,
    ...(await push(admin, records)),
  ];
  for (const { error } of refusals) assert.ok(Object.keys(error.fields).length < 10);
});

test('an id nested too deep to write back fails as one bad record', async () => {
  const admin = await server.signUp();
  const id = '['.repeat(100_000) + ']'.repeat(100_000);
  const body = `{"deviceId":"phone","records":[{"id":${id}}]}`;
  await admin
    .post('/sync')
    .type('json')
    .send(body)
    .expect(200, /"id":null,"status":"failed"/);
});
