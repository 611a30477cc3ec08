import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { editedFieldsOf } from '@toeboard/core/records/content.js';
import {
  anAction,
  anAnswer,
  anEvent,
  anObservation,
  aPhoto,
  aSignature,
  deleted,
  edited,
} from '@toeboard/core/test/support/records.js';
import { idsOf, outcomesOf } from '@toeboard/server/test/support/sync.js';
import { range, sortBy, unzip } from 'es-toolkit';
import { onBothServers } from '../support/bothServers.js';

const contentsOf = (records) => sortBy(records, ['id']).map(editedFieldsOf);

/** Pushes the first of each pair, and expects the second as its outcome. */
async function expectOutcomes(client, pairs) {
  const [records, expected] = unzip(pairs);
  const results = await client.push(records);
  assert.deepEqual(outcomesOf(results), expected);
  return results;
}

onBothServers((newCompany) => {
  it('takes a whole inspection in any order, gives it back unchanged, and ignores its replay', async () => {
    const { admin, items, newInspection } = await newCompany();
    const claims = { status: 'submitted', score: 100, inspectorId: randomUUID() };
    const inspection = newInspection({
      lat: 0,
      lng: -95.9345678,
      completedAt: '2024-01-08T16:00:00.000Z',
      ...claims,
    });
    const observation = anObservation(inspection, {
      itemId: items[1].id,
      severity: 4,
      notes: `Gap <6 ft & rising> 🚧 "it's" \\ ? $1`,
      contributingFactors: ['Training', '{a,"b"}'],
    });
    const action = anAction(observation, { assigneeId: admin.user.id });
    const answers = [anAnswer(inspection, items[0]), anAnswer(inspection, items[1], 'deficient')];
    const content = [
      inspection,
      ...answers,
      observation,
      aPhoto(observation),
      action,
      anEvent(action, { kind: 'created' }),
      anEvent(action, { kind: 'assigned', text: admin.user.name }),
    ];
    const signature = aSignature(content);
    const sent = [...content, signature].reverse();
    const synced = sent.map(({ id, updatedAt }) => ({ id, status: 'synced', updatedAt }));
    assert.deepEqual(await admin.push(sent), synced);

    const { status, score, inspectorId, contentHash } = (await admin.open(inspection)).inspection;
    assert.deepEqual(
      [status, score, inspectorId, contentHash],
      ['completed', 25, admin.user.id, signature.contentHash],
    );
    const { records, since } = await admin.pull();
    assert.deepEqual(contentsOf(records), contentsOf(sent));
    assert.ok(records.every((record) => !('receipts' in record || 'deviceId' in record)));

    assert.deepEqual(await admin.push(sent), synced);
    assert.deepEqual(await admin.push(sent, 'restored phone'), synced);
    assert.deepEqual((await admin.pull(since)).records, []);
  });

  it('refuses each bad record for its own reason, and takes the rest', async () => {
    const { admin, items, newInspection, addGroup, addInspector } = await newCompany();
    const outsider = await addInspector();
    const inspection = newInspection({ groupId: (await addGroup('North')).id });
    const [first, second, third] = range(3).map(() => anObservation(inspection));
    const action = anAction(first);
    const event = anEvent(action, { kind: 'created' });
    const photo = aPhoto(first);
    await admin.push([inspection, first, second, photo, action, event]);

    const nameless = newInspection({ siteName: '' });
    const results = await expectOutcomes(admin, [
      [anObservation(nameless), 'invalid'],
      [nameless, 'siteName'],
      [null, 'type'],
      [newInspection({ checklistId: randomUUID() }), 'checklistId'],
      [newInspection({ groupId: randomUUID() }), 'out_of_reach'],
      [anObservation(newInspection()), 'out_of_reach'],
      [aPhoto(inspection), 'out_of_reach'],
      [aPhoto(first, { id: second.id }), 'id'],
      [edited(inspection, { groupId: nameless.groupId }), 'groupId'],
      [edited(photo, { observationId: second.id }), 'observationId'],
      [anAnswer(inspection, items[0], 'na', { id: randomUUID() }), 'id'],
      [anAnswer(inspection, { id: randomUUID() }), 'itemId'],
      [anObservation(inspection, { itemId: randomUUID() }), 'itemId'],
      [anAction(first, { id: randomUUID() }), 'observationId'],
      [anAction(second, { assigneeId: outsider.user.id }), 'assigneeId'],
      [edited(event, { text: 'Rewritten' }), 'append_only'],
      [deleted(event), 'append_only'],
      [deleted(anObservation(inspection)), 'synced'],
      [third, 'synced'],
    ]);
    assert.equal(results[0].error.parentId, nameless.id);
    assert.deepEqual(
      contentsOf((await admin.pull()).records),
      contentsOf([inspection, first, second, third, photo, action, event]),
    );
  });

  it('locks a submitted inspection, but lets replays pass and its actions go on', async () => {
    const { admin, items, newInspection, markSubmitted } = await newCompany();
    const inspection = newInspection({ status: 'completed' });
    const observation = anObservation(inspection);
    const action = anAction(observation);
    await admin.push([inspection, observation]);
    await markSubmitted(inspection);

    const late = anObservation(inspection);
    const [refused] = await expectOutcomes(admin, [
      [edited(observation, { notes: 'Second thoughts' }), 'submitted'],
      [edited(inspection, { status: 'in_progress' }), 'submitted'],
      [deleted(inspection), 'submitted'],
      [anAnswer(inspection, items[0]), 'submitted'],
      [late, 'submitted'],
      [aPhoto(late), 'submitted'],
      [deleted(action), 'submitted'],
      ...[inspection, observation, action, anEvent(action)].map((record) => [record, 'synced']),
    ]);
    assert.deepEqual([refused.error.code, refused.record.notes], ['locked', observation.notes]);
  });

  it('deletes with one tombstone, and brings the children back when that is undone', async () => {
    const { admin, items, newInspection } = await newCompany();
    const inspection = newInspection({ status: 'completed' });
    const observation = anObservation(inspection);
    const all = [inspection, anAnswer(inspection, items[0]), observation, aPhoto(observation)];
    await admin.push(all);
    await expectOutcomes(admin, [[deleted(inspection), 'completed']]);

    const before = await admin.pull();
    const reopened = edited(inspection, { status: 'in_progress' });
    const tombstone = deleted(reopened);
    await admin.push([tombstone, reopened]);
    const { records, since } = await admin.pull(before.since);
    assert.deepEqual(
      records.map((record) => [record.id, record.deleted]),
      [[inspection.id, true]],
    );
    await assert.rejects(admin.open(inspection), { status: 404 });

    await expectOutcomes(admin, [
      [aPhoto(observation), 'deleted'],
      ...all.map((record) => [record, 'synced']),
    ]);
    assert.deepEqual((await admin.pull()).records, []);

    await admin.push([edited(tombstone, { deleted: false })]);
    assert.deepEqual(idsOf((await admin.pull(since)).records), idsOf(all));
  });

  it('lets one push replace an action, and add to an observation that it also deletes', async () => {
    const { admin, newInspection } = await newCompany();
    const inspection = newInspection();
    const [kept, dropped] = range(2).map(() => anObservation(inspection));
    await admin.push([inspection, kept, dropped, anAction(kept)]);

    const replacement = anAction(kept, { id: randomUUID() });
    const raised = anEvent(replacement, { kind: 'created' });
    const sent = [replacement, raised, deleted(anAction(kept)), deleted(dropped), aPhoto(dropped)];
    await expectOutcomes(
      admin,
      sent.map((record) => [record, 'synced']),
    );
    assert.deepEqual(
      idsOf((await admin.open(inspection)).records),
      idsOf([kept, replacement, raised]),
    );
  });

  it('refuses a push of more than 500 records whole', async () => {
    const { admin, newInspection } = await newCompany();
    await assert.rejects(admin.push(range(501).map(() => newInspection())), { status: 413 });
    assert.deepEqual((await admin.pull()).records, []);
  });
});
