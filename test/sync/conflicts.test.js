import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { anObservation } from '@toeboard/core/test/support/records.js';
import { startTestServer } from '../../server/test/support/testServer.js';
import { aCrew, ALL_BACKED_UP } from '../support/crew.js';
import { Phone } from '../support/phone.js';

const server = await startTestServer();
after(() => server.stop());

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

async function aSharedFinding(options) {
  const crew = await aCrew(server, options);
  const finding = anObservation(crew.inspection);
  await crew.phone.save(crew.inspection, finding);
  await crew.phone.sync();
  const notesOn = async (phone) => (await phone.contentOf(crew.inspection)).observations[0].notes;
  return { ...crew, finding, notesOn, colleague: await crew.colleaguesPhone() };
}

for (const firstToSync of ['loser', 'winner']) {
  test(`the later edit wins and the other's author is told, when the ${firstToSync} syncs first`, async () => {
    const { admin, phone, colleague, finding, notesOn } = await aSharedFinding();
    const told = [];
    phone.workspace.events.on('conflicts', (count) => told.push(count));
    await phone.edit(finding, { notes: 'Earlier' });
    server.clock.advance({ minutes: 1 });
    await colleague.edit(finding, { notes: 'Later' });

    if (firstToSync === 'loser') await phone.sync();
    for (const device of [colleague, phone, colleague, phone]) await device.sync();
    assert.deepEqual([await notesOn(phone), await notesOn(colleague)], ['Later', 'Later']);
    assert.deepEqual(await colleague.counts(), ALL_BACKED_UP);
    assert.deepEqual(told, [1]);
    assert.equal((await phone.list())[0].syncState, 'conflict');

    const [{ id, copy, winner, winnerName }] = (await phone.work()).conflicts;
    assert.deepEqual(
      [copy.notes, winner.notes, winnerName],
      ['Earlier', 'Later', 'Sample Colleague'],
    );

    const tablet = await Phone.of(server, admin);
    assert.equal((await tablet.counts()).conflictCount, 1);
    await phone.workspace.conflicts.dismiss(id);
    for (const device of [phone, tablet]) {
      await device.sync();
      assert.deepEqual(await device.counts(), ALL_BACKED_UP);
    }
  });
}

for (const [when, errorMs] of [
  ['a year ahead', YEAR_MS],
  ['in 1970', -Date.now()],
]) {
  test(`a clock ${when} loses no edit, beats no later one, and moves no plan`, async () => {
    const { admin, phone, colleague, finding, notesOn } = await aSharedFinding({ plan: 'trial' });
    const plan = await admin.ok.get('/plan');
    phone.clockErrorMs = errorMs;
    await phone.edit(finding, { notes: 'From the wrong time' });
    await phone.sync();
    await colleague.sync();
    assert.equal(await notesOn(colleague), 'From the wrong time');
    assert.deepEqual(phone.workspace.account.state.getState().plan, plan);

    await phone.restart();
    for (const [earlier, later] of [
      [phone, colleague],
      [colleague, phone],
    ]) {
      const notes = later === phone ? 'Mine, later' : 'Theirs, later';
      server.clock.advance({ minutes: 1 });
      await earlier.edit(finding, { notes: 'Earlier' });
      server.clock.advance({ minutes: 1 });
      await later.edit(finding, { notes });
      for (const device of [later, earlier, later]) await device.sync();
      assert.deepEqual([await notesOn(phone), await notesOn(colleague)], [notes, notes]);
    }
  });
}
