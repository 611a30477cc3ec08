import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assembleInspection } from '@toeboard/core/inspections/content.js';
import { sealOf } from '@toeboard/core/inspections/seal.js';
import { parentIdOf } from '@toeboard/core/records/types.js';
import { anAction, anObservation } from '@toeboard/core/test/support/records.js';
import { chunk, differenceBy, range, sortBy } from 'es-toolkit';
import { findRows } from '../../mobile/database/records.js';
import { findRecords } from '../../server/data/records.js';
import { startTestServer } from '../../server/test/support/testServer.js';
import { editFor, MISHAPS, stepsFor, versionOf } from '../support/chaos.js';
import { aCrew, ALL_BACKED_UP } from '../support/crew.js';
import { Phone } from '../support/phone.js';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEEDS = range(FIRST_SEED, FIRST_SEED + Number(process.env.SYNC_SEEDS ?? 10));
const SEEDS_A_CREW = 25;

const server = await startTestServer();
after(() => server.stop());

const flatten = (content) => Object.values(content).flat();
const shownOf = (records) => {
  const content = assembleInspection(records);
  return content.inspection.deleted ? [] : flatten(content);
};

/** A record that came back with an error also tells of the deletion that was refused. */
const versionsShownBy = (record) =>
  record.syncError && record.syncState === 'synced'
    ? [versionOf(record), versionOf({ ...record, deleted: true })]
    : [versionOf(record)];

/** Removing one's own unsent answer or action does not speak of a colleague's with the same id. */
async function takesBackOwnDraft(phone, { type, id, deleted }) {
  if (!deleted || !['itemResponse', 'correctiveAction'].includes(type)) return false;
  const rows = await phone.workspace.db.read((sql) => findRows(sql, [id]));
  return rows.get(id).serverRecord === null;
}

/** Plays a seed's steps. Gives every version that was saved, and those that a later edit saw. */
async function play(seed, phones, inspection, items) {
  const saved = [];
  const replaced = [];

  async function make(edit, phone) {
    const before = await phone.recordsOf(inspection);
    const shownIds = shownOf(before).map(({ id }) => id);
    const tombstones = before.filter((one) => one.deleted && shownIds.includes(parentIdOf(one)));
    const shown = { ...assembleInspection(before), items, tombstones };
    const change = editFor(edit, shown, `Edit ${saved.length}`);
    if (!change) return;

    await phone.save(change);
    const now = await phone.recordsOf(inspection);
    const isEdited = ({ id }) => id === change.id;
    const swept = differenceBy(shownOf(before), shownOf(now), ({ id }) => id);
    saved.push(now.find(isEdited));
    if (await takesBackOwnDraft(phone, change)) replaced.push(versionOf(change));
    const seen = [...before.filter(isEdited), ...swept].flatMap(versionsShownBy);
    replaced.push(...seen.filter((version) => version !== versionOf(saved.at(-1))));
  }

  async function syncThrough(legs, phone) {
    const waiting = { ...legs };
    phone.intercept(/ \/sync/, async (deliver, { method }) => {
      const { mishap = 'none', editMeanwhile } = waiting[method] ?? {};
      delete waiting[method];
      if (editMeanwhile) await make(editMeanwhile, phone);
      return MISHAPS[mishap](deliver);
    });
    await phone.workspace.sync.sendWork();
    phone.mend();
  }

  for (const step of stepsFor(seed)) {
    const phone = phones[step.phone];
    if (step.edit) await make(step.edit, phone);
    else if (step.sync) await syncThrough(step.sync, phone);
    else if (step.restart) await phone.restart();
    else phone.clockErrorMs = step.clockErrorMs;
  }
  return { saved, replaced };
}

/** A pull can uncover unsent work, so it takes a round with no push to know that all is in. */
async function settle(phones) {
  for (let round = 0; round < 10; round += 1) {
    for (const phone of phones) {
      phone.requests = [];
      assert.ifError(await phone.workspace.sync.sendWork());
    }
    const counts = await Promise.all(phones.map((phone) => phone.counts()));
    const isQuiet = phones.every((phone) => phone.sent(/POST \/sync/).length === 0);
    if (isQuiet && counts.every(({ waitingCount }) => waitingCount === 0)) return;
  }
  assert.fail('The phones never stopped pushing');
}

/** Clears a phone's Sync screen as its user would, and gives the versions that it showed. */
async function review(phone) {
  const { conflicts, refusals } = await phone.work();
  if (conflicts.length + refusals.length === 0) return [];

  const refused = refusals.flatMap(({ records }) => records);
  await phone.workspace.records.discard(refused.map(({ id }) => id));
  for (const { id } of conflicts) await phone.workspace.conflicts.dismiss(id);
  const versions = [...refused, ...conflicts.map(({ copy }) => copy)].flatMap(versionsShownBy);
  return [...versions, ...(await review(phone))];
}

async function assertSameAsServer(phone, inspection, { status, body }) {
  assert.deepEqual(await phone.counts(), ALL_BACKED_UP);
  const content = await phone.contentOf(inspection);
  if (status === 404) return assert.equal(content, null);

  const versionsOf = (records) =>
    sortBy(records, ['id']).map((record) => [versionOf(record), record.updatedAt]);
  const listed = (await phone.list()).find(({ id }) => id === inspection.id);
  assert.deepEqual(versionsOf(flatten(content)), versionsOf([body.inspection, ...body.records]));
  assert.equal(sealOf(content), body.inspection.contentHash);
  assert.deepEqual([listed.score, listed.status], [body.inspection.score, body.inspection.status]);
}

async function checkSeed(seed, phones, { admin, newInspection, items }) {
  const inspection = newInspection();
  const finding = anObservation(inspection);
  for (const phone of phones) phone.clockErrorMs = 0;
  await admin.ok.post('/sync', {
    deviceId: 'office',
    records: [inspection, finding, anAction(finding)],
  });
  await settle(phones);

  const { saved, replaced } = await play(seed, phones, inspection, items);
  await settle(phones);

  const shownToUsers = (await Promise.all(phones.map(review))).flat();
  const standing = (await findRecords(server.db, [inspection.id])).get(inspection.id);
  const accountedFor = new Set([...standing.map(versionOf), ...replaced, ...shownToUsers]);
  const isGone = ({ id }) => !standing.some((record) => record.id === id && record.live);
  const lost = saved.filter(
    (one) => !accountedFor.has(versionOf(one)) && !(one.deleted && isGone(one)),
  );
  assert.deepEqual(lost.map(versionOf), []);

  await settle(phones);
  const reply = await admin.get(`/inspections/${inspection.id}`);
  for (const phone of phones) await assertSameAsServer(phone, inspection, reply);
}

for (const seeds of chunk(SEEDS, SEEDS_A_CREW)) {
  test('three phones on a bad network converge, and lose no edit', async (t) => {
    const crew = await aCrew(server);
    const phones = [crew.phone, await Phone.of(server, crew.admin), await crew.colleaguesPhone()];
    for (const seed of seeds) await t.test(`seed ${seed}`, () => checkSeed(seed, phones, crew));
  });
}
