import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import {
  anAction,
  anEvent,
  anObservation,
  aPhoto,
  deleted,
  edited,
} from '@toeboard/core/test/support/records.js';
import { countBy, identity, range } from 'es-toolkit';
import { aFreeCompany, several, verdictOf } from './support/plans.js';
import { anAddress } from './support/reports.js';
import { outcomesOf, pull, push } from './support/sync.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer({ now: '2027-03-10T12:00:00Z' });
const second = await server.startAnother();
after(() => server.stop());

/** Makes 20 requests at once, half through each server, and counts the verdicts. */
async function twentyAtOnce(admin, request) {
  const clients = [admin, admin.on(second)];
  const verdicts = range(20).map((index) => verdictOf(request(clients[index % 2])));
  return countBy(await Promise.all(verdicts), identity);
}

const preview = (client, { inspection }, id = randomUUID()) =>
  client.post(`/inspections/${inspection.id}/previews`, { id });

test('of 20 inspections started at once through two servers, exactly 2 are stored', async () => {
  const { admin, newInspection, tryPush, usage } = await aFreeCompany(server);
  const verdicts = await twentyAtOnce(admin, (client) => tryPush([newInspection()], client));

  assert.deepEqual(verdicts, { ok: 2, inspections: 18 });
  assert.equal((await pull(admin)).records.length, 2);
  assert.equal((await usage()).inspections, 2);
});

for (const [kind, counter, most] of [
  ['full', 'submissions', 2],
  ['courtesy', 'courtesySubmissions', 5],
]) {
  test(`of 20 ${kind} sends at once through two servers, exactly ${most} are mailed`, async () => {
    const { admin, storeSigned, send, usage } = await aFreeCompany(server);
    const signed = await storeSigned();
    const verdicts = await twentyAtOnce(admin, (client) => send(signed, { kind }, client));
    await server.settle();

    assert.deepEqual(verdicts, { ok: most, [counter]: 20 - most });
    assert.equal(server.inbox.mailsTo(signed.inspection.contactEmail).length, most);
    assert.deepEqual(await usage(), {
      inspections: 1,
      submissions: 0,
      courtesySubmissions: 0,
      [counter]: most,
    });
  });
}

test('of 20 photos or previews at once, exactly 5 pass, and the report can still be sent', async () => {
  const { admin, newInspection, tryPush, storeSigned, send } = await aFreeCompany(server);
  const inspection = newInspection();
  const finding = anObservation(inspection);
  await push(admin, [inspection, finding]);
  const signed = await storeSigned();

  assert.deepEqual(await twentyAtOnce(admin, (client) => tryPush([aPhoto(finding)], client)), {
    ok: 5,
    photos: 15,
  });
  assert.deepEqual(await twentyAtOnce(admin, (client) => preview(client, signed)), {
    ok: 5,
    previews: 15,
  });
  await send(signed).expect(200);
});

test('the last inspection, send and preview can be retried, and each counts once', async () => {
  const { admin, newInspection, tryPush, storeSigned, send, usage } = await aFreeCompany(server);
  const signed = await storeSigned();
  await send(signed).expect(200);
  await Promise.all(several(4, () => preview(admin.ok, signed)));
  const [inspection, id, recipients] = [newInspection(), randomUUID(), several(3, anAddress)];

  for (const retry of [
    (client) => tryPush([inspection], client),
    (client) => send(signed, { id, recipients }, client),
    (client) => preview(client, signed, id),
  ]) {
    assert.deepEqual(await twentyAtOnce(admin, retry), { ok: 20 });
  }
  assert.deepEqual(await usage(), { inspections: 2, submissions: 2, courtesySubmissions: 0 });
});

test('a push that would pass a limit saves nothing, and names what is over', async () => {
  const { admin, newInspection, tryPush, usage } = await aFreeCompany(server);
  const newest = newInspection({ startedAt: '2027-03-10T11:00:00.000Z' });
  const { body } = await tryPush([newest, ...several(2, newInspection)]).expect(403);

  assert.deepEqual(body.error, {
    code: 'limit_reached',
    message: 'Limit reached. The free plan allows 2 inspections per month.',
    counter: 'inspections',
    ids: [newest.id],
    month: '2027-03',
    resetsAt: '2027-04-01T00:00:00.000Z',
  });
  assert.deepEqual((await pull(admin)).records, []);
  assert.equal((await usage()).inspections, 0);
});

test('the company shares its inspections; deleting gives none back, and undoing costs none', async () => {
  const { admin, newInspection, tryPush, usage } = await aFreeCompany(server);
  const inspections = several(2, newInspection);
  const tombstone = deleted(inspections[0]);
  await push(admin, inspections);
  await push(admin, [tombstone]);

  const colleague = await server.addInspector(admin);
  assert.equal(await verdictOf(tryPush([newInspection()], colleague)), 'inspections');
  assert.deepEqual(outcomesOf(await push(admin, [edited(tombstone, { deleted: false })])), [
    'synced',
  ]);
  assert.equal((await usage()).inspections, 2);
});

test('what is refused for another reason costs nothing', async () => {
  const { admin, newInspection, storeSigned, send, usage } = await aFreeCompany(server);
  await push(admin, [newInspection({ checklistId: randomUUID() })]);
  await send(await storeSigned({ signers: [] })).expect(409);

  assert.deepEqual(await usage(), { inspections: 1, submissions: 0, courtesySubmissions: 0 });
});

test('an inspection holds 50 observations and 5 photos, and removing one frees its place', async () => {
  const { admin, newInspection, tryPush } = await aFreeCompany(server);
  const inspection = newInspection();
  const [pictured, plain, ...others] = several(50, () => anObservation(inspection));
  const photos = several(5, () => aPhoto(pictured));
  await push(admin, [inspection, pictured, plain, ...others, ...photos]);
  const verdictOn = (...records) => verdictOf(tryPush(records));

  assert.equal(await verdictOn(anObservation(inspection)), 'observations');
  assert.equal(await verdictOn(aPhoto(plain)), 'photos');
  assert.equal(await verdictOn(deleted(others[0]), anObservation(inspection)), 'ok');
  assert.equal(await verdictOn(deleted(photos[0]), aPhoto(plain)), 'ok');

  const action = anAction(plain);
  const closeOutPhotos = several(6, () => anEvent(action, { sha256: 'b'.repeat(64) }));
  assert.deepEqual(
    outcomesOf(await push(admin, [action, ...closeOutPhotos])),
    several(7, () => 'synced'),
  );

  const hidden = deleted(pictured);
  assert.equal(await verdictOn(hidden, aPhoto(plain)), 'ok');
  assert.equal(await verdictOn(edited(hidden, { deleted: false })), 'photos');
});

test('the trial and the full plan are counted, and never limited', async () => {
  for (const plan of ['trial', 'full']) {
    const { admin, newInspection, storeSigned, send, usage } = await aFreeCompany(server);
    await server.setPlan(admin, plan);
    await push(admin, several(3, newInspection));
    const signed = await storeSigned();
    await Promise.all(several(3, () => send(signed).expect(200)));
    await Promise.all(several(6, () => preview(admin.ok, signed)));

    assert.deepEqual(await usage(), { inspections: 4, submissions: 3, courtesySubmissions: 0 });
  }
});
