import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import {
  aFreeCompany,
  createStoppedClock,
  several,
  spendTheMonth,
  verdictOf,
} from './support/plans.js';
import { startTestServer } from './support/testServer.js';

const ALL_SPENT = { inspections: 2, submissions: 2, courtesySubmissions: 5 };
const NONE_SPENT = { inspections: 0, submissions: 0, courtesySubmissions: 0 };

const clock = createStoppedClock('2027-01-01T00:00:00Z');
const server = await startTestServer({ standIns: { clock } });
after(() => server.stop());

for (const [when, month, resetsAt, timeZone] of [
  ["a year's end", '2027-12', '2028-01-01T00:00:00.000Z', 'Pacific/Kiritimati'],
  ['the end of a leap February', '2028-02', '2028-03-01T00:00:00.000Z', 'America/Los_Angeles'],
]) {
  test(`at ${when}, usage resets on the millisecond, also in ${timeZone}`, async () => {
    process.env.TZ = timeZone;
    clock.set(`${month}-01T00:00:00.000Z`);
    const company = await aFreeCompany(server);
    const { admin, newInspection, tryPush, send } = company;
    await admin.ok.patch('/company', { timeZone });
    const signed = await spendTheMonth(company);
    const oneMoreOfEach = () =>
      Promise.all(
        [tryPush([newInspection()]), send(signed), send(signed, { kind: 'courtesy' })].map(
          verdictOf,
        ),
      );

    clock.set(Date.parse(resetsAt) - 1);
    const before = await admin.ok.get('/plan');
    assert.deepEqual([before.month, before.resetsAt, before.usage], [month, resetsAt, ALL_SPENT]);
    assert.deepEqual(await oneMoreOfEach(), Object.keys(ALL_SPENT));

    clock.set(resetsAt);
    const since = await admin.ok.get('/plan');
    assert.deepEqual([since.month, since.usage], [resetsAt.slice(0, 7), NONE_SPENT]);
    assert.deepEqual(since.earlierMonths, [{ month, ...ALL_SPENT }]);
    assert.deepEqual(await oneMoreOfEach(), ['ok', 'ok', 'ok']);
  });
}

test("work counts in the server's month, though the device says 1970 or next year", async () => {
  clock.set('2028-04-15T12:00:00Z');
  const { newInspection, tryPush, storeSigned, send, usage } = await aFreeCompany(server);
  const wrongTimes = ['1970-01-02T00:00:00.000Z', '2029-04-15T12:00:00.000Z'];
  for (const time of wrongTimes) {
    await send(await storeSigned({ startedAt: time, updatedAt: time }), { queuedAt: time }).expect(
      200,
    );
  }

  assert.deepEqual(await usage(), { ...ALL_SPENT, courtesySubmissions: 0 });
  for (const startedAt of wrongTimes) {
    assert.equal(await verdictOf(tryPush([newInspection({ startedAt })])), 'inspections');
  }
});

test("a server that was down over the 1st starts a new month, but not an inspection's previews", async () => {
  clock.set('2028-05-30T12:00:00Z');
  const inMay = await server.startAnother();
  const company = await aFreeCompany(inMay);
  const { inspection } = await spendTheMonth(company);
  const preview = (client) =>
    client.post(`/inspections/${inspection.id}/previews`, { id: randomUUID() });
  await Promise.all(several(5, () => preview(company.admin.ok)));
  await inMay.stop();

  clock.set('2028-06-03T08:00:00Z');
  const admin = company.admin.on(await server.startAnother());
  assert.deepEqual((await admin.ok.get('/plan')).usage, NONE_SPENT);
  assert.equal(await verdictOf(company.tryPush([company.newInspection()], admin)), 'ok');
  assert.equal(await verdictOf(preview(admin)), 'previews');
});
