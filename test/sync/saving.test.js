import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sealOf } from '@toeboard/core/inspections/seal.js';
import { anAction, anAnswer, anObservation, aPhoto } from '@toeboard/core/test/support/records.js';
import { pick } from 'es-toolkit';
import { uploadChecklist } from '../../server/test/support/checklists.js';
import { startTestServer } from '../../server/test/support/testServer.js';
import { aCrew, ALL_BACKED_UP } from '../support/crew.js';
import { Phone } from '../support/phone.js';

const server = await startTestServer();
after(() => server.stop());

test('work saved offline outlasts a restart, syncs, and comes back on a new device', async () => {
  const { admin, phone, inspection, items, onServer } = await aCrew(server);
  const finding = anObservation(inspection, { itemId: items[1].id, severity: 4 });
  phone.services.network.setConnected(false);
  await phone.save(inspection, anAnswer(inspection, items[0]));
  await phone.save(anAction(finding), finding, anAnswer(inspection, items[1], 'deficient'));
  await phone.restart();

  const expected = { status: 'in_progress', score: 25, answeredCount: 2, criticalCount: 1 };
  const summaryOf = (listed) => pick(listed, [...Object.keys(expected), 'syncState']);
  assert.deepEqual(summaryOf((await phone.list())[0]), { ...expected, syncState: 'local' });
  assert.equal((await phone.counts()).waitingCount, 5);

  phone.services.network.setConnected(true);
  await phone.sync();
  assert.deepEqual(await phone.counts(), ALL_BACKED_UP);
  assert.equal((await onServer(inspection)).inspection.score, 25);

  const [restored] = await (await Phone.of(server, admin)).list();
  assert.deepEqual(summaryOf(restored), { ...expected, syncState: 'synced' });
  assert.deepEqual(restored.actions, [{ status: 'open', dueDate: '2024-01-09' }]);
});

test('the seal made offline is the server’s, also of records saved with no time', async () => {
  const { phone, newInspection, onServer } = await aCrew(server);
  const inspection = newInspection({ startedAt: null });
  const finding = anObservation(inspection, { createdAt: null });
  await phone.save(inspection, finding);
  await phone.save({ ...finding, notes: ' Pasted\u0000 <6 ft & rising> 🚧 ' });
  const seal = sealOf(await phone.contentOf(inspection));

  await phone.sync();
  assert.equal((await onServer(inspection)).inspection.contentHash, seal);
});

test('partial edits made at once are all kept, and one bad edit saves none of its batch', async () => {
  const { phone, inspection, items } = await aCrew(server);
  const finding = anObservation(inspection);
  await phone.save(inspection, finding);
  await Promise.all([
    phone.edit(finding, { notes: 'Typed' }),
    phone.edit(finding, { severity: 1 }),
  ]);

  const batch = [anAnswer(inspection, items[0]), { ...finding, severity: 9 }];
  await assert.rejects(phone.save(...batch), { message: 'Choose a severity from 1 to 4' });
  const { observations, responses } = await phone.contentOf(inspection);
  assert.deepEqual(pick(observations[0], ['notes', 'severity']), { notes: 'Typed', severity: 1 });
  assert.deepEqual(responses, []);
});

test('an edit made while its record is being pushed goes next, without a conflict', async () => {
  const { phone, inspection, onServer } = await aCrew(server);
  await phone.save(inspection);
  phone.intercept(/POST \/sync/, async (deliver) => {
    phone.mend();
    await phone.edit(inspection, { siteName: 'Renamed meanwhile' });
    return deliver();
  });
  await phone.sync();
  assert.equal((await phone.contentOf(inspection)).inspection.siteName, 'Renamed meanwhile');

  await phone.sync();
  assert.equal((await onServer(inspection)).inspection.siteName, 'Renamed meanwhile');
  assert.deepEqual(await phone.counts(), ALL_BACKED_UP);
});

test('a deletion hides what is under it, and undoing it sends that too', async () => {
  const { phone, inspection, onServer } = await aCrew(server);
  const finding = anObservation(inspection);
  await phone.save(inspection, finding, aPhoto(finding));
  await phone.remove(finding);
  await phone.sync();
  assert.deepEqual((await phone.contentOf(inspection)).photos, []);
  assert.deepEqual((await onServer(inspection)).records, []);
  assert.deepEqual(await phone.counts(), ALL_BACKED_UP);

  await phone.edit(finding, { deleted: false });
  await phone.sync();
  assert.equal((await onServer(inspection)).inspection.photoCount, 1);
});

test('an inspection reopened and deleted offline is deleted on the server', async () => {
  const { admin, phone, inspection } = await aCrew(server);
  await phone.save({ ...inspection, status: 'completed' });
  await phone.sync();
  await phone.edit(inspection, { status: 'draft', completedAt: null });
  await phone.remove(inspection);
  await phone.sync();

  await admin.get(`/inspections/${inspection.id}`).expect(404);
  assert.deepEqual(await phone.counts(), ALL_BACKED_UP);
});

test('when storage is full the message is plain, and nothing claims to be saved', async () => {
  const { phone, inspection, items } = await aCrew(server);
  await phone.save(inspection);
  for (const failingStep of [/INSERT INTO records/, /COMMIT/]) {
    phone.services.sqlite.failWrites((text) => failingStep.test(text));
    await assert.rejects(phone.save(anAnswer(inspection, items[0])), {
      message: 'Not saved. This device may be out of storage. Free some space and try again.',
    });
    assert.deepEqual((await phone.contentOf(inspection)).responses, []);
  }

  phone.services.sqlite.failWrites(null);
  await phone.save(anAnswer(inspection, items[0]));
  assert.equal((await phone.contentOf(inspection)).responses.length, 1);
});

test('items marked while a pull is being written are kept when the pull rolls back', async () => {
  const { admin, phone, inspection, newInspection, items } = await aCrew(server);
  await phone.save(inspection);
  await phone.sync();
  const pulled = newInspection();
  await admin.ok.post('/sync', { deviceId: 'office', records: [pulled] });

  let marks;
  phone.services.sqlite.failWrites((_, params) => {
    if (params?.$key !== 'cursor') return false;
    marks = items.map((item) => phone.save(anAnswer(inspection, item)));
    return true;
  });
  assert.equal((await phone.trySync()).code, 'storage');
  await Promise.all(marks);
  assert.equal((await phone.contentOf(inspection)).responses.length, 3);
  assert.equal(await phone.contentOf(pulled), null);

  phone.services.sqlite.failWrites(null);
  await phone.sync();
  assert.equal((await phone.list()).length, 2);
});

test('an offline inspection keeps its questions and score when a new version appears', async () => {
  const { admin, phone, checklist, inspection, items, onServer } = await aCrew(server);
  const answers = [anAnswer(inspection, items[0]), anAnswer(inspection, items[2], 'deficient')];
  await phone.save(inspection, ...answers);
  const next = await uploadChecklist(admin, [5], { replacesId: checklist.id });
  await phone.sync();
  assert.equal((await onServer(inspection)).inspection.score, 40);

  for (const device of [phone, await Phone.of(server, admin)]) {
    device.services.network.setConnected(false);
    const { checklists } = device.workspace;
    const custom = (await checklists.list()).filter(({ isCustom }) => isCustom);
    assert.deepEqual(custom, [pick(next, Object.keys(custom[0]))]);
    assert.deepEqual((await checklists.find(checklist.id)).items, items);
    assert.equal((await device.list())[0].score, 40);
  }
});

test('the list is searched by site or client, whatever the case, and filtered by status', async () => {
  const { phone, newInspection } = await aCrew(server);
  await phone.save(
    newInspection({ siteName: 'École 100%', client: 'North', status: 'completed' }),
    newInspection({ siteName: 'Depot', client: 'South Freight' }),
  );
  const sitesFor = async (filters) => (await phone.list(filters)).map(({ siteName }) => siteName);

  assert.deepEqual(await sitesFor({ search: 'éCOLE' }), ['École 100%']);
  assert.deepEqual(await sitesFor({ search: '%' }), ['École 100%']);
  assert.deepEqual(await sitesFor({ search: 'south  fr' }), ['Depot']);
  assert.deepEqual(await sitesFor({ status: 'draft' }), ['Depot']);
});

/** The topics that saving `edit` announces to queries, sorted. */
async function collectTopics(phone, edit) {
  const topics = [];
  const unsubscribe = phone.workspace.events.on('change', (change) =>
    topics.push(...change.topics),
  );
  await phone.save(edit);
  unsubscribe();
  return topics.sort();
}

test("a record's children are announced only when its deletion or restoration affects them", async () => {
  const { phone, inspection } = await aCrew(server);
  const observation = anObservation(inspection);
  await phone.save(inspection, observation, anAction(observation), aPhoto(observation));
  const key = pick(observation, ['type', 'id']);
  const allTypes = ['correctiveAction', 'observation', 'photo'];

  assert.deepEqual(await collectTopics(phone, { ...key, deleted: true }), allTypes);
  assert.deepEqual(await collectTopics(phone, { ...key, deleted: false }), allTypes);
  assert.deepEqual(await collectTopics(phone, { ...key, notes: 'Edited' }), ['observation']);
});
