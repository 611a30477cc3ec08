import assert from 'node:assert/strict';
import { it } from 'node:test';
import {
  anAnswer,
  anObservation,
  aPhoto,
  deleted,
  edited,
  MADE_AT,
  minutesAfter,
} from '@toeboard/core/test/support/records.js';
import { aJpeg, sha256Of } from '@toeboard/server/test/support/images.js';
import { idsOf, outcomesOf } from '@toeboard/server/test/support/sync.js';
import { onBothServers } from '../support/bothServers.js';

onBothServers((newCompany) => {
  it('gives a later pull only what changed, with its inspection scored afresh', async () => {
    const { admin, items, newInspection } = await newCompany();
    const inspection = newInspection();
    const [good, bad] = [
      anAnswer(inspection, items[0]),
      anAnswer(inspection, items[1], 'deficient'),
    ];
    await admin.push([inspection, good, bad, anObservation(inspection)]);
    const { since } = await admin.pull();

    await admin.push([deleted(bad)]);
    const [head, ...changed] = (await admin.pull(since)).records;
    assert.deepEqual([head.score, head.updatedAt], [100, inspection.updatedAt]);
    assert.deepEqual(
      changed.map((record) => [record.id, record.deleted]),
      [[bad.id, true]],
    );
  });

  for (const order of ['before', 'after']) {
    it(`keeps one copy for the author of a loser that arrives ${order} the winner`, async () => {
      const { admin, items, newInspection, addInspector } = await newCompany();
      const inspector = await addInspector();
      const inspection = newInspection();
      const answer = anAnswer(inspection, items[0]);
      await admin.push([inspection, answer]);

      const pushes = [
        () => inspector.push([edited(answer, { result: 'na' })]),
        () =>
          admin.push([
            edited(answer, { result: 'deficient', updatedAt: minutesAfter(MADE_AT, 2) }),
          ]),
      ];
      const [first, second] = order === 'before' ? pushes : pushes.toReversed();
      await first();
      const [{ status, record, conflictCopy }] = await second();
      assert.deepEqual(
        [status, record.result, conflictCopy.result],
        ['conflict', 'deficient', 'na'],
      );

      const [replayed] = await pushes[0]();
      assert.equal(replayed.record.result, 'deficient');
      assert.equal(replayed.status, order === 'after' ? 'conflict' : 'synced', 'as at first');
      await pushes[1]();
      const { conflicts, since } = await inspector.pull();
      assert.deepEqual(
        conflicts.map(({ recordId, copy, winnerName }) => [recordId, copy.result, winnerName]),
        [[answer.id, 'na', admin.user.name]],
      );

      const path = `/conflicts/${conflicts[0].id}`;
      assert.deepEqual((await admin.pull()).conflicts, []);
      await assert.rejects(admin.http.delete(path), { status: 404 });
      await inspector.http.delete(path);
      await inspector.http.delete(path);
      assert.deepEqual((await inspector.pull(since)).conflicts, [
        { ...conflicts[0], dismissed: true },
      ]);
      assert.deepEqual((await inspector.pull()).conflicts, []);
    });
  }

  it("brings a group's older inspections to a user who joins it, and takes them away again", async () => {
    const { admin, newInspection, addGroup, addInspector, changeAccess } = await newCompany();
    const inspector = await addInspector();
    const { groupIds } = inspector.user;
    const north = await addGroup('North');
    const inspection = newInspection({ groupId: north.id });
    const observation = anObservation(inspection);
    await admin.push([inspection, observation]);
    const outside = await inspector.pull();
    assert.deepEqual([outside.reset, outside.records], [false, []]);

    await changeAccess(inspector, { groupIds: [north.id] });
    const joined = await inspector.pull(outside.since);
    assert.deepEqual(
      [joined.reset, idsOf(joined.records)],
      [true, idsOf([inspection, observation])],
    );
    assert.deepEqual(outcomesOf(await inspector.push([{ ...observation, notes: 'Mine' }])), [
      'conflict',
    ]);
    assert.equal((await inspector.pull(joined.since)).reset, false);

    await changeAccess(inspector, { groupIds });
    const left = await inspector.pull(joined.since);
    assert.deepEqual([left.reset, left.records, left.conflicts], [true, [], []]);
    await assert.rejects(inspector.open(inspection), { status: 404 });
    const late = await inspector.push([
      observation,
      aPhoto(observation),
      deleted(inspection),
      newInspection({ groupId: north.id }),
    ]);
    assert.deepEqual(outcomesOf(late), Array(4).fill('out_of_reach'));
    assert.ok(late.every((result) => !result.record));
  });

  it("fills in a photo's remoteKey whether its file comes before or after it", async () => {
    const { admin, newInspection } = await newCompany();
    const bytes = await aJpeg();
    const inspection = newInspection();
    const observation = anObservation(inspection);
    const photo = () => aPhoto(observation, { sha256: sha256Of(bytes) });
    const keysIn = ({ records }) =>
      records.filter(({ type }) => type === 'photo').map(({ remoteKey }) => remoteKey);
    await admin.push([inspection, observation, photo()]);
    const before = await admin.pull();
    assert.deepEqual(keysIn(before), [null]);

    const form = new FormData();
    form.append('file', new Blob([bytes]), 'image.jpg');
    const { remoteKey } = await admin.http.post('/media', form);
    await admin.push([photo()]);
    const after = await admin.pull(before.since);
    assert.deepEqual(keysIn(after), [remoteKey, remoteKey]);
    assert.ok(after.records.every((record) => record.updatedAt === MADE_AT));
  });

  it('archives a submitted inspection and brings it back, and no other', async () => {
    const { admin, newInspection, markSubmitted } = await newCompany();
    const inspection = newInspection({ status: 'completed' });
    await admin.push([inspection, newInspection()]);
    const path = `/inspections/${inspection.id}/archive`;
    const archived = async () =>
      idsOf((await admin.http.get('/inspections?archived=true')).inspections);
    await assert.rejects(admin.http.put(path), { status: 409 });

    await markSubmitted(inspection);
    const { since } = await admin.pull();
    const record = await admin.http.put(path);
    assert.deepEqual((await admin.pull(since)).records, [record]);
    assert.deepEqual(await archived(), [inspection.id]);

    assert.deepEqual(await admin.http.delete(path), { ...record, archivedAt: null });
    assert.deepEqual(await archived(), []);
  });
});
