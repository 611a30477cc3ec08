import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { anObservation, aPhoto, edited } from '@toeboard/core/test/support/records.js';
import { setPlan } from '../logic/plans.js';
import { aJpeg } from './support/images.js';
import { aFreeCompany, createStoppedClock, several, verdictOf } from './support/plans.js';
import { uploadPhoto } from './support/reports.js';
import { outcomesOf, push } from './support/sync.js';
import { startTestServer } from './support/testServer.js';

const START = '2027-03-10T12:00:00.000Z';
const END = '2027-03-24T12:00:00.000Z';
const LAST_PAID_MOMENT = '2027-03-24T11:59:59.999Z';
const GRACE_END = '2027-04-23T12:00:00.000Z';

const clock = createStoppedClock(START);
const server = await startTestServer({ standIns: { clock } });
after(() => server.stop());

function aNewCompany() {
  clock.set(START);
  return aFreeCompany(server);
}

/** A company whose trial or full plan ran from START to END, which is now. */
async function aLapsedCompany(plan) {
  const company = await aNewCompany();
  const grant = (next) => setPlan(server.services, company.admin.company.id, next);
  await (plan === 'trial' ? company.admin.ok.post('/plan/trial') : grant('full'));
  clock.set(END);
  if (plan === 'full') await grant('free');
  return company;
}

test('an admin starts the one trial, which lasts 14 × 24 hours across a change of the clocks', async () => {
  process.env.TZ = 'America/Los_Angeles';
  const { admin } = await aNewCompany();
  await (await server.addInspector(admin)).post('/plan/trial').expect(403);
  const started = await admin.ok.post('/plan/trial');
  assert.deepEqual([started.plan, started.trialEndsAt], ['trial', END]);

  clock.set(LAST_PAID_MOMENT);
  assert.deepEqual(await admin.ok.post('/plan/trial'), started);

  clock.set(END);
  await admin.post('/plan/trial').expect(403);
  assert.equal((await admin.ok.get('/plan')).plan, 'free');

  for (const plan of ['full', 'free']) await setPlan(server.services, admin.company.id, plan);
  await admin.post('/plan/trial').expect(403);
});

for (const plan of ['trial', 'full']) {
  test(`work done offline on the ${plan} plan arrives whole after it ends, and is not counted`, async () => {
    const { admin, storeSigned, send, usage } = await aLapsedCompany(plan);
    const createdAt = LAST_PAID_MOMENT;
    const photo = await uploadPhoto(admin, await aJpeg(), { createdAt });
    const findings = [
      { createdAt, photos: several(6, () => photo) },
      ...several(50, () => ({ createdAt })),
    ];

    for (const startedAt of [START, START, LAST_PAID_MOMENT]) {
      const signed = await storeSigned({ startedAt, findings });
      await send(signed, { queuedAt: LAST_PAID_MOMENT, template: 'summary' }).expect(200);
      const { inspection } = await admin.ok.get(`/inspections/${signed.inspection.id}`);
      assert.deepEqual(
        [inspection.status, inspection.findingCount, inspection.photoCount],
        ['submitted', 51, 6],
      );
    }
    assert.deepEqual(await usage(), { inspections: 0, submissions: 0, courtesySubmissions: 0 });
  });

  test(`only work from inside the ${plan} plan's time is let through, and only for 30 days`, async () => {
    const { newInspection, tryPush } = await aLapsedCompany(plan);
    const threeFrom = (startedAt) =>
      verdictOf(tryPush(several(3, () => newInspection({ startedAt }))));

    assert.equal(await threeFrom('2027-03-10T11:59:59.999Z'), 'inspections');
    assert.equal(await threeFrom(END), 'inspections');
    clock.set(Date.parse(GRACE_END) - 1);
    assert.equal(await threeFrom(START), 'ok');
    clock.set(GRACE_END);
    assert.equal(await threeFrom(START), 'inspections');
  });
}

test('an inspection that is over its limits can be edited and sent, but not added to', async () => {
  const { admin, storeSigned, tryPush, send } = await aNewCompany();
  await admin.ok.post('/plan/trial');
  const photo = await uploadPhoto(admin, await aJpeg());
  const signed = await storeSigned({ findings: several(51, () => ({ photos: [photo] })) });
  const finding = signed.records.find(({ type }) => type === 'observation');
  clock.set(GRACE_END);

  assert.equal(await verdictOf(tryPush([anObservation(signed.inspection)])), 'observations');
  assert.equal(await verdictOf(tryPush([aPhoto(finding)])), 'photos');
  const edit = edited(signed.inspection, { contactName: 'Sample Foreman' });
  assert.deepEqual(outcomesOf(await push(admin, [edit])), ['synced']);
  await send(signed).expect(200);
});

test('admins are warned once, three days before the trial ends', async () => {
  const { admin } = await aNewCompany();
  const inspector = await server.addInspector(admin);
  await admin.ok.post('/plan/trial');
  async function subjectsBy(moment, { user }) {
    clock.set(moment);
    await server.runJob('warn-of-ending-trials');
    await server.settle();
    return server.inbox.mailsTo(user.email).map(({ subject }) => subject);
  }

  const warning = 'Your Toeboard trial ends on March 24';
  assert.deepEqual(await subjectsBy('2027-03-21T11:59:59.999Z', admin), []);
  assert.deepEqual(await subjectsBy('2027-03-21T12:00:00.000Z', admin), [warning]);
  assert.deepEqual(await subjectsBy(LAST_PAID_MOMENT, admin), [warning]);
  assert.deepEqual(await subjectsBy(LAST_PAID_MOMENT, inspector), []);
});

test('asking to upgrade mails support once, and grants nothing', async () => {
  const { admin } = await aNewCompany();
  await Promise.all(several(3, () => admin.ok.post('/plan/upgrade-request', { plan: 'full' })));
  await server.settle();

  const { plan, upgradeRequestedAt } = await admin.ok.get('/plan');
  assert.deepEqual([plan, upgradeRequestedAt], ['free', START]);
  const [mail, ...others] = server.inbox.mailsTo('support@example.com');
  assert.deepEqual(others, []);
  assert.equal(mail.replyTo, admin.user.email);
  assert.ok(mail.text.includes(`npm run plan -- "${admin.user.email}" full`));
});

test('support grants and ends the full plan with `npm run plan`', async () => {
  const { admin } = await aNewCompany();
  const command = path.join(import.meta.dirname, '../commands/plan.js');
  const env = { ...process.env, DATABASE_URL: server.settings.DATABASE_URL };
  const run = (...words) => promisify(execFile)(process.execPath, [command, ...words], { env });

  for (const plan of ['full', 'free']) {
    const { stdout } = await run(admin.user.email.toUpperCase(), plan);
    assert.equal(stdout, `Sample Safety is on the ${plan} plan.\n`);
    assert.equal((await admin.ok.get('/plan')).plan, plan);
  }
  await Promise.all([
    assert.rejects(run(admin.user.email, 'trial'), /Usage: npm run plan -- EMAIL full\|free/),
    assert.rejects(run('nobody@example.com', 'full'), /No user has the address/),
  ]);
});
