import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { WORKING_SET_SUBMITTED } from '@toeboard/core/sync/workingSet.js';
import { anObservation, MADE_AT, minutesAfter } from '@toeboard/core/test/support/records.js';
import { range } from 'es-toolkit';
import { inCompanyWrite } from '../../server/logic/companyWrite.js';
import { writeRecords } from '../../server/logic/records.js';
import { startTestServer } from '../../server/test/support/testServer.js';
import { aCrew, ALL_BACKED_UP } from '../support/crew.js';
import { dropRequest, Phone } from '../support/phone.js';

const server = await startTestServer();
after(() => server.stop());

test("a group's inspections arrive on joining it and go on leaving, but for unsent work", async () => {
  const { admin, newInspection } = await aCrew(server);
  const north = await admin.ok.post('/groups', { name: 'North', kind: 'user' });
  const [untouched, worked] = range(2).map(() => newInspection({ groupId: north.id }));
  await admin.ok.post('/sync', { deviceId: 'office', records: [untouched, worked] });
  const inspector = await server.addInspector(admin);
  const moveTo = (groupIds) => admin.ok.patch(`/users/${inspector.user.id}`, { groupIds });
  const phone = await Phone.of(server, inspector);
  assert.deepEqual(await phone.list(), []);

  await moveTo([north.id]);
  await phone.sync();
  assert.equal((await phone.list()).length, 2);

  const late = anObservation(worked, { notes: 'Written after the move' });
  await moveTo([admin.group.id]);
  await phone.save(late);
  await phone.sync();
  assert.equal(await phone.contentOf(untouched), null);
  const [kept] = (await phone.contentOf(worked)).observations;
  assert.deepEqual([kept.notes, kept.syncError.reason], [late.notes, 'out_of_reach']);

  await phone.workspace.records.discard([late.id]);
  assert.deepEqual(await phone.list(), []);
  assert.deepEqual(await phone.counts(), ALL_BACKED_UP);
});

test('more than a page of records from one transaction all arrive, despite a break', async () => {
  const { admin, phone, newInspection } = await aCrew(server);
  const records = range(250).map(() => newInspection());
  await admin.ok.post('/sync', { deviceId: 'office', records });

  let pageCount = 0;
  phone.intercept(/GET \/sync/, (deliver) => (++pageCount === 2 ? dropRequest() : deliver()));
  assert.equal((await phone.trySync()).code, 'unreachable');
  assert.ok((await phone.list()).length < 250);

  await phone.restart();
  await phone.sync();
  assert.equal((await phone.list()).length, 250);
  assert.equal(pageCount, 4, 'only the dropped page is asked for again');
});

test('an inspection started during a long first pull is backed up between pages, and stays', async () => {
  const { admin, inspection, newInspection } = await aCrew(server);
  const records = range(250).map(() => newInspection());
  await admin.ok.post('/sync', { deviceId: 'office', records });
  const phone = new Phone(server);
  await phone.restart();
  await phone.signIn(admin);

  phone.intercept(/GET \/sync$/, (deliver) => deliver().finally(() => phone.save(inspection)));
  await phone.sync();
  const methods = phone.sent(/ \/sync/).map(({ call }) => call.split(' ')[0]);
  assert.deepEqual(methods, ['GET', 'POST', 'GET', 'GET']);
  assert.equal((await phone.list()).length, 251);
});

test('an inspection older than the working set is fetched when opened, and then kept', async () => {
  const { admin, newInspection } = await aCrew(server);
  const inspections = range(WORKING_SET_SUBMITTED + 1).map((minute) =>
    newInspection({ status: 'completed', startedAt: minutesAfter(MADE_AT, minute) }),
  );
  const [oldest] = inspections;
  const records = [...inspections, anObservation(oldest)];
  await admin.ok.post('/sync', { deviceId: 'office', records });
  await inCompanyWrite(server.services, admin.company.id, async (write) => {
    for (const { type, id, startedAt: submittedAt } of inspections) {
      const patch = { inspectionId: id, records: [{ type, id, submittedAt }] };
      await writeRecords(server.services, write, patch);
    }
  });

  const phone = await Phone.of(server, admin);
  assert.equal(await phone.contentOf(oldest), null);
  await phone.workspace.inspections.recordsOf(oldest.id);
  assert.equal((await phone.contentOf(oldest)).observations.length, 1);

  await phone.workspace.inspections.setArchived(oldest.id, true);
  assert.equal((await phone.list({ archived: false })).length, WORKING_SET_SUBMITTED);
  assert.equal((await phone.list({ archived: true }))[0].id, oldest.id);
});
