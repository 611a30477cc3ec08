import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import supertest from 'supertest';
import {
  aParty,
  fixLinkIn,
  openLink,
  raiseActions,
  replyAt,
  submitToContact,
} from './support/actions.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(() => server.stop());
beforeEach(() => server.clock.set('2027-01-06T00:00Z'));

async function tickAt(moment, servers = [server]) {
  server.clock.set(moment);
  await Promise.all(servers.map((one) => one.runJob('queue-reminders')));
  await server.settle();
}

const remindersTo = (email) =>
  server.inbox.mailsTo(email).filter(({ subject }) => subject.startsWith('Reminder'));

for (const [timeZone, offset] of [
  ['America/Los_Angeles', '-08:00'],
  ['Pacific/Auckland', '+13:00'],
]) {
  test(`one digest goes out each morning in ${timeZone}, with two servers and after a restart`, async () => {
    const admin = await server.signUp({ plan: 'full', timeZone });
    await raiseActions(admin, [
      { dueDate: '2027-01-06' },
      { dueDate: '2027-01-07' },
      { dueDate: '2027-01-20' },
      { dueDate: '2027-01-01', status: 'closed', closeNote: 'Done.' },
    ]);
    const subjects = () => remindersTo(admin.user.email).map(({ subject }) => subject);

    await tickAt(`2027-01-07T06:55${offset}`);
    assert.deepEqual(subjects(), []);

    const second = await server.startAnother();
    await tickAt(`2027-01-07T07:00${offset}`, [server, second]);
    await second.stop();
    const restarted = await server.startAnother();
    await tickAt(`2027-01-07T09:00${offset}`, [restarted]);
    await restarted.stop();
    await tickAt(`2027-01-08T00:15${offset}`);
    assert.deepEqual(subjects(), ['Reminder: 1 corrective action overdue, 1 due today']);

    await tickAt(`2027-01-08T07:00${offset}`);
    assert.deepEqual(subjects().slice(1), ['Reminder: 2 corrective actions overdue']);
  });
}

test('a server that was down all morning catches up, except for a company that is new since noon', async () => {
  const admin = await server.signUp({ plan: 'full' });
  await raiseActions(admin, [{ dueDate: '2027-01-07' }]);
  server.clock.set('2027-01-07T13:00Z');
  const newcomer = await server.signUp({ plan: 'full' });
  await raiseActions(newcomer, [{ dueDate: '2027-01-07' }]);
  const counts = () => [admin, newcomer].map(({ user }) => remindersTo(user.email).length);

  await tickAt('2027-01-07T15:00Z');
  await tickAt('2027-01-07T15:01Z');
  assert.deepEqual(counts(), [1, 0]);

  await tickAt('2027-01-08T07:00Z');
  assert.deepEqual(counts(), [2, 1]);
});

test('an assignee hears of their own, and an admin only of overdue criticals', async () => {
  const admin = await server.signUp({ plan: 'full' });
  const [inspector, assignee] = [
    await server.addInspector(admin),
    await server.addInspector(admin),
  ];
  const assigneeId = assignee.user.id;
  await raiseActions(inspector, [
    { assigneeId, title: 'Shore the trench', severity: 4, dueDate: '2027-01-06' },
    { assigneeId, title: 'Tag out the lift', severity: 4, dueDate: '2027-01-07' },
    { assigneeId, title: 'Route the cords', severity: 3, dueDate: '2027-01-06' },
  ]);

  await tickAt('2027-01-07T07:00Z');
  assert.match(remindersTo(assignee.user.email)[0].text, /trench[^]*cords[^]*lift/);
  assert.match(remindersTo(admin.user.email)[0].text, /Shore the trench/);
  assert.doesNotMatch(remindersTo(admin.user.email)[0].text, /cords|lift/);
  assert.deepEqual(remindersTo(inspector.user.email), []);

  await admin.ok.patch(`/users/${assigneeId}`, { active: false });
  await tickAt('2027-01-08T07:00Z');
  assert.equal(remindersTo(assignee.user.email).length, 1);
  assert.equal(remindersTo(inspector.user.email).length, 1);
});

test('a user can turn reminders off and on again', async () => {
  const admin = await server.signUp({ plan: 'full' });
  await raiseActions(admin, [{}]);

  await admin.ok.put('/account/reminders', { enabled: false });
  await tickAt('2027-01-07T07:00Z');
  assert.deepEqual(await admin.ok.get('/account/reminders'), { enabled: false });
  assert.equal(remindersTo(admin.user.email).length, 0);

  await admin.ok.put('/account/reminders', { enabled: true });
  await tickAt('2027-01-08T07:00Z');
  assert.equal(remindersTo(admin.user.email).length, 1);
});

test('a party gets one digest for all that it has been sent and not yet fixed, until it opts out', async () => {
  const admin = await server.signUp({ plan: 'full' });
  const apex = aParty();
  const tower = await raiseActions(admin, [
    { ...apex, title: 'Restore the rail' },
    { ...apex, title: 'Cap the rebar' },
    { title: 'Post the permit' },
  ]);
  const garage = await raiseActions(admin, [{ ...apex, title: 'Cover the hole' }], {
    siteName: 'Mill Street Garage',
  });
  await raiseActions(admin, [{ ...apex, title: 'Not submitted yet' }]);
  await submitToContact(admin, tower.inspection);
  await replyAt(
    fixLinkIn(await server.inbox.waitFor(apex.responsibleEmail)),
    tower.actions[1],
  ).expect(303);
  await submitToContact(admin, garage.inspection);
  await server.settle();

  await tickAt('2027-01-07T07:00Z');
  const [digest] = remindersTo(apex.responsibleEmail);
  assert.equal(digest.subject, 'Reminder: 2 corrective actions overdue');
  assert.doesNotMatch(digest.text, /rebar|permit|Not submitted/);
  assert.match(remindersTo(tower.inspection.contactEmail)[0].text, /Post the permit/);
  assert.deepEqual(remindersTo(garage.inspection.contactEmail), []);

  await supertest(fixLinkIn(digest))
    .post('/reminders')
    .send('List-Unsubscribe=One-Click')
    .expect(200);
  await openLink(fixLinkIn(digest)).expect(200, /Reminders are off/);
  await tickAt('2027-01-08T07:00Z');
  assert.equal(remindersTo(apex.responsibleEmail).length, 1);
});
