import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { changeAction, createAction } from '@toeboard/core/actions/edits.js';
import { anObservation } from '@toeboard/core/test/support/records.js';
import { startTestServer } from '../../server/test/support/testServer.js';
import { aCrew, ALL_BACKED_UP } from '../support/crew.js';
import { loseReply } from '../support/phone.js';

const server = await startTestServer({ now: '2027-01-07T20:00:00Z' });
after(() => server.stop());

function createEditor(phone) {
  const { user, people, company } = phone.workspace.account.state.getState();
  return { user, people, now: server.clock.now(), timeZone: company.timeZone, newId: randomUUID };
}

/** Two phones each create the action of one observation offline, `later` a day after `earlier`. */
async function createDuplicateActions(earlierDetails, laterDetails) {
  const { phone, inspection, colleaguesPhone } = await aCrew(server);
  const observation = anObservation(inspection);
  await phone.save(inspection, observation);
  await phone.sync();
  const phones = { earlier: phone, later: await colleaguesPhone() };

  async function saveNewAction(device, details) {
    const [action, ...events] = createAction({ observation }, details, createEditor(device));
    await device.save(action, ...events);
    return action;
  }
  const earlierAction = await saveNewAction(phones.earlier, earlierDetails);
  server.clock.advance({ days: 1 });
  const laterAction = await saveNewAction(phones.later, laterDetails);

  async function syncAll() {
    for (const device of [phones.earlier, phones.later, phones.earlier]) await device.sync();
  }

  async function assertConverged(field, expected) {
    await syncAll();
    for (const device of Object.values(phones)) {
      assert.deepEqual(await device.counts(), ALL_BACKED_UP);
      assert.equal((await device.contentOf(inspection)).actions[0][field], expected);
    }
  }
  return { phones, earlierAction, laterAction, syncAll, assertConverged };
}

for (const first of ['earlier', 'later']) {
  test(`two default actions merge to the earlier due date, when the ${first} syncs first`, async () => {
    const { phones, earlierAction, assertConverged } = await createDuplicateActions({}, {});
    await phones[first].sync();
    await assertConverged('dueDate', earlierAction.dueDate);
  });

  test(`a default action does not overwrite a responsible party, when the ${first} syncs first`, async () => {
    const { phones, assertConverged } = await createDuplicateActions(
      { responsibleParty: 'Apex' },
      {},
    );
    await phones[first].sync();
    await assertConverged('responsibleParty', 'Apex');
  });
}

test('a default action that is replayed after a lost reply causes no conflict', async () => {
  const { phones, assertConverged } = await createDuplicateActions(
    { responsibleParty: 'Apex' },
    {},
  );
  await phones.earlier.sync();
  phones.later.intercept(/POST \/sync/, loseReply);
  await phones.later.trySync();
  phones.later.mend();

  await assertConverged('responsibleParty', 'Apex');
});

test("a chosen due date counts as user input even if it equals that day's default", async () => {
  const { phones, earlierAction, laterAction, syncAll } = await createDuplicateActions(
    {},
    { responsibleParty: 'Apex' },
  );
  const { dueDate } = laterAction;
  server.clock.advance({ minutes: 1 });
  await phones.earlier.save(
    ...changeAction(earlierAction, { dueDate }, createEditor(phones.earlier)),
  );

  await syncAll();

  assert.equal((await phones.later.counts()).conflictCount, 1);
});

test('two new actions that both hold user input still conflict', async () => {
  const { phones, syncAll } = await createDuplicateActions(
    { responsibleParty: 'Apex' },
    { dueDate: '2030-01-01' },
  );
  await syncAll();
  assert.equal((await phones.earlier.counts()).conflictCount, 1);
});
