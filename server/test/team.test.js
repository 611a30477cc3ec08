import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { findUser } from '../data/users.js';
import { anEmail, PASSWORD } from './support/people.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(() => server.stop());
afterEach(() => server.clock.reset());

async function mailedLink(email) {
  const { links } = await server.inbox.waitFor(email);
  return new URL(links[0]);
}

async function invite(admin, fields) {
  const invitation = await admin.ok.post('/auth/invite', { email: anEmail('a+b'), ...fields });
  return { ...invitation, link: await mailedLink(invitation.email) };
}

const accept = (link, fields) =>
  server.nobody.post('/auth/accept', {
    ...Object.fromEntries(link.searchParams),
    name: 'Sample Newcomer',
    password: PASSWORD,
    ...fields,
  });

test("an invited person lands in the admin's company with the role and groups given, once", async () => {
  const admin = await server.signUp({ companyName: '<b>Sample & Sons</b>' });
  const group = await admin.ok.post('/groups', { name: 'West', kind: 'company' });
  const { link, email } = await invite(admin, { role: 'inspector', groupIds: [group.id] });
  assert.equal(link.origin + link.pathname, `${server.url}/accept-invite`);
  assert.doesNotMatch(server.inbox.mailsTo(email)[0].html, /<b>/);

  await accept(link, { email: anEmail() }).expect(422);
  const { body } = await accept(link, { role: 'admin' }).expect(200);
  assert.equal(body.company.id, admin.company.id);
  assert.deepEqual([body.user.role, body.user.groupIds], ['inspector', [group.id]]);

  await accept(link).expect(422);
  await admin.get('/invitations').expect({ invitations: [] });
  await admin.get('/users').expect({ users: [admin.user, body.user] });
  await admin.post('/auth/invite', { email }).expect(422);
});

test('an invitation lasts 7 days, and resending it replaces its code', async () => {
  const admin = await server.signUp();
  const { id, email, link } = await invite(admin);
  server.clock.advance({ days: 7 });
  await accept(link).expect(422);

  await admin.ok.post(`/invitations/${id}/resend`);
  const newLink = await mailedLink(email);
  server.clock.advance({ days: 6, hours: 23 });
  await accept(link).expect(422);
  await accept(newLink, { code: newLink.searchParams.get('code').toLowerCase() }).expect(200);
});

test('an invitation that the mail server refuses is listed with the reason', async (t) => {
  const admin = await server.signUp();
  const email = anEmail();
  server.inbox.refuse = ({ to }) => (to === email ? 'No such mailbox' : null);
  t.after(() => Object.assign(server.inbox, { refuse: null }));
  await admin.ok.post('/auth/invite', { email });
  await server.settle();

  const [{ failureReason }] = (await admin.ok.get('/invitations')).invitations;
  assert.equal(failureReason, 'The mail server said: 550 No such mailbox');
});

test('an invitation ends when it is revoked, or when its sender stops being an admin', async () => {
  const admin = await server.signUp();
  const leaver = await server.addInspector(admin, { role: 'admin' });
  const revoked = await invite(admin);
  const wayBack = await invite(leaver, { role: 'admin' });

  await admin.delete(`/invitations/${revoked.id}`).expect(204);
  await admin.ok.patch(`/users/${leaver.user.id}`, { role: 'inspector' });

  await accept(revoked.link).expect(422);
  await accept(wayBack.link).expect(422);
  await leaver.post('/auth/invite', { email: anEmail() }).expect(403);
});

test("another company's users, groups and invitations are out of an admin's reach", async () => {
  const [admin, stranger] = await Promise.all([server.signUp(), server.signUp()]);
  const invitation = await invite(admin);
  const groupIds = [admin.group.id];

  await stranger.patch(`/users/${admin.user.id}`, { active: false }).expect(404);
  await stranger.patch(`/groups/${admin.group.id}`, { name: 'Mine' }).expect(404);
  await stranger.post(`/invitations/${invitation.id}/resend`).expect(404);
  await stranger.delete(`/invitations/${invitation.id}`).expect(404);
  await stranger.patch(`/users/${stranger.user.id}`, { groupIds }).expect(422);
  await stranger.post('/auth/invite', { email: anEmail(), groupIds }).expect(422);
});

test('a deactivated user is out at their next request, and can be brought back', async () => {
  const admin = await server.signUp();
  const { user, refreshToken, get } = await server.addInspector(admin);
  const signIn = () =>
    server.nobody.post('/auth/signin', { email: user.email, password: PASSWORD });

  await admin.ok.patch(`/users/${user.id}`, { active: false });
  await get('/account').expect(401);
  await server.nobody.post('/auth/refresh', { refreshToken }).expect(401);
  await signIn().expect(401, /deactivated/);

  await admin.ok.patch(`/users/${user.id}`, { active: true });
  await signIn().expect(200);
});

test('a company keeps an admin, even when its last two step down at once on two servers', async () => {
  const first = await server.signUp();
  const second = await server.addInspector(first, { role: 'admin' });
  const stepDown = (admin) => admin.patch(`/users/${admin.user.id}`, { role: 'inspector' });

  const admins = [first, second.on(await server.startAnother())];
  const statuses = (await Promise.all(admins.map(stepDown))).map(({ status }) => status);
  assert.deepEqual(statuses.toSorted(), [200, 422]);

  const last = admins[statuses.indexOf(422)];
  await last.patch(`/users/${last.user.id}`, { active: false }).expect(422, /at least one admin/);
});

test('only a real change of role or groups stamps the user', async () => {
  const admin = await server.signUp();
  const { user } = await server.addInspector(admin);
  async function stampAfter(changes) {
    await admin.ok.patch(`/users/${user.id}`, changes);
    return (await findUser(server.db, user.id)).accessChangedAt;
  }

  assert.equal(await stampAfter({ role: 'inspector', groupIds: user.groupIds }), null);
  const leftGroup = await stampAfter({ groupIds: [] });
  assert.ok(leftGroup && (await stampAfter({ role: 'admin' })) > leftGroup);
});

test('groups are created and renamed, and no two share a name', async () => {
  const admin = await server.signUp();
  const { id } = await admin.ok.post('/groups', { name: 'West', kind: 'company' });
  await admin.post('/groups', { name: ' west ' }).expect(422, /already a group/);
  await admin.patch(`/groups/${id}`, { name: 'General' }).expect(422, /already a group/);
  await admin.patch(`/groups/${id}`, {}).expect(422);
  await admin.ok.patch(`/groups/${id}`, { name: 'East' });

  const { groups } = await admin.ok.get('/groups');
  assert.deepEqual(
    groups.map(({ name, kind }) => `${name} ${kind}`),
    ['East company', 'General user'],
  );
});

test("an admin changes the company's name and time zone, and nobody their own plan or role", async () => {
  const admin = await server.signUp();
  const inspector = await server.addInspector(admin);
  await admin.patch('/company', { timeZone: 'Mars/Olympus' }).expect(422);
  await admin.ok.patch('/company', { name: 'Renamed', timeZone: 'Pacific/Auckland', plan: 'full' });
  await inspector.ok.patch('/account', { name: 'New Name', role: 'admin' });

  const { company, user } = await inspector.ok.get('/account');
  assert.deepEqual(company, { ...admin.company, name: 'Renamed', timeZone: 'Pacific/Auckland' });
  assert.deepEqual(user, { ...inspector.user, name: 'New Name' });
});
