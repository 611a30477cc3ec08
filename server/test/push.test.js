import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  anAction,
  anAnswer,
  anObservation,
  aPhoto,
  deleted,
  edited,
} from '@toeboard/core/test/support/records.js';
import { chunk, range } from 'es-toolkit';
import { aCompany, idsOf, outcomesOf, pull, push } from './support/sync.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const second = await server.startAnother();
after(() => server.stop());

const onEitherServer = (client, n) => (n % 2 ? client : client.on(second));

test('the same push five times at once, then again, stores each record once', async () => {
  const { admin, items, newInspection } = await aCompany(server);
  const inspection = newInspection();
  const sent = [inspection, anAnswer(inspection, items[0]), anObservation(inspection)];

  const replies = await Promise.all(range(5).map((n) => push(onEitherServer(admin, n), sent)));
  const again = await push(admin, sent);

  assert.deepEqual(replies, Array(5).fill(again));
  const { records, conflicts } = await pull(admin);
  assert.deepEqual([idsOf(records), conflicts], [idsOf(sent), []]);
});

test('a device that pulls while eight others write through two servers misses nothing', async () => {
  const { admin, items, newInspection } = await aCompany(server, Array(64).fill(1));
  const shared = newInspection();
  await push(admin, [shared]);
  const sent = [shared];
  let isWriting = true;
  const writing = Promise.all(
    chunk(items, 8).map(async (share, n) => {
      for (const item of share) {
        const records = [anAnswer(shared, item), newInspection()];
        sent.push(...records);
        await push(onEitherServer(admin, n), records, `device ${n}`);
      }
    }),
  ).finally(() => (isWriting = false));

  const seen = new Map();
  let cursor;
  async function catchUp() {
    const { records, since } = await pull(admin, cursor);
    records.forEach((record) => seen.set(record.id, record));
    cursor = since;
  }
  while (isWriting) await catchUp();
  await writing;
  await catchUp();

  assert.deepEqual(idsOf([...seen.values()]), idsOf(sent));
  assert.equal(seen.get(shared.id).answeredCount, 64);
});

test("another company's ids give nothing away and overwrite nothing", async () => {
  const [ours, theirs] = [await aCompany(server), await aCompany(server)];
  const inspection = ours.newInspection();
  const observation = anObservation(inspection);
  const answer = anAnswer(inspection, ours.items[0]);
  await push(ours.admin, [inspection, observation, answer]);
  const before = await pull(ours.admin);

  const own = theirs.newInspection();
  const ownObservation = anObservation(own);
  await push(theirs.admin, [own, ownObservation]);
  const results = await push(theirs.admin, [
    edited(own, { id: inspection.id }),
    edited(observation, { inspectionId: own.id }),
    deleted(answer),
    aPhoto(observation),
    theirs.newInspection({ groupId: inspection.groupId }),
    theirs.newInspection({ checklistId: inspection.checklistId }),
    anAction(ownObservation, { assigneeId: ours.admin.user.id }),
  ]);

  assert.deepEqual(outcomesOf(results), [
    ...Array(5).fill('out_of_reach'),
    'checklistId',
    'assigneeId',
  ]);
  assert.ok(results.every((result) => !result.record));
  assert.deepEqual((await pull(ours.admin)).records, before.records);
  assert.deepEqual(idsOf((await pull(theirs.admin)).records), idsOf([own, ownObservation]));
  await theirs.admin.get(`/inspections/${inspection.id}`).expect(404);
  await theirs.admin.put(`/inspections/${inspection.id}/archive`).expect(404);
});

test("a device's clock a year ahead or in 1970 loses none of its edits and blocks nobody's", async () => {
  const { admin, newInspection } = await aCompany(server);
  const inspection = newInspection();
  await push(admin, [inspection]);
  let latest = await pull(admin);

  async function clientAfter(deviceId, base, updatedAt) {
    await push(admin, [edited(base, { client: deviceId, updatedAt })], deviceId);
    latest = await pull(admin, latest.since);
    return latest.records[0].client;
  }
  const nextYear = new Date(server.clock.now().getTime() + 366 * 86_400_000);
  assert.equal(await clientAfter('ahead', inspection, nextYear), 'ahead');
  server.clock.advance({ minutes: 1 });
  assert.equal(await clientAfter('right', inspection, server.clock.now()), 'right');
  assert.equal(await clientAfter('behind', latest.records[0], new Date(0)), 'behind');
});

test('a backlog over 2 MB is refused whole; in smaller batches only an overlong note fails', async () => {
  const { admin, newInspection } = await aCompany(server);
  const inspection = newInspection();
  const noted = (length) => anObservation(inspection, { notes: 'a'.repeat(length) });
  const records = [inspection, noted(10_001), ...range(220).map(() => noted(10_000))];

  const { body } = await admin.post('/sync', { deviceId: 'phone', records }).expect(413);
  assert.equal(body.error.code, 'too_large');
  const outcomes = [];
  for (const batch of chunk(records, 150)) outcomes.push(...outcomesOf(await push(admin, batch)));
  assert.deepEqual(outcomes, ['synced', 'notes', ...Array(220).fill('synced')]);
});

test('an inspection holds 2,000 observations and 2,000 photos, and a deletion frees a place', async () => {
  const { admin, newInspection } = await aCompany(server);
  const inspection = newInspection();
  const observations = range(2000).map(() => anObservation(inspection));
  const photos = observations.map((observation) => aPhoto(observation));
  for (const batch of chunk([inspection, ...observations, ...photos], 500))
    await push(admin, batch);

  const more = [anObservation(inspection), aPhoto(observations[0])];
  assert.deepEqual(outcomesOf(await push(admin, more)), ['too_large', 'too_large']);
  assert.deepEqual(
    outcomesOf(await push(admin, [...more, deleted(observations[1])])),
    Array(3).fill('synced'),
  );
});
