import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { anAction } from '@toeboard/core/test/support/records.js';
import { createLog } from '../services/log.js';
import {
  aParty,
  fixLinkIn,
  openLink,
  patchAction,
  raiseActions,
  readHistory,
  replyAt,
  submitToContact,
} from './support/actions.js';
import { siteWalk } from './support/checklists.js';
import { aJpeg, sha256Of } from './support/images.js';
import { storeSigned, submit } from './support/reports.js';
import { push } from './support/sync.js';
import { startTestServer } from './support/testServer.js';

const logged = [];
const log = createLog('info', { write: (line) => logged.push(line) });
const server = await startTestServer({ standIns: { log } });
after(() => server.stop());
const admin = await server.signUp({ plan: 'full' });
const inspector = await server.addInspector(admin);

const linksOf = (inspection) => `/inspections/${inspection.id}/fix-links`;
const nextLinkTo = async (email) => fixLinkIn(await server.inbox.waitFor(email));
const statesOf = async (inspection) =>
  (await inspector.ok.get(linksOf(inspection))).links.map(({ state }) => state);

async function sendLink(inspection, { responsibleEmail: email }) {
  await inspector.ok.post(linksOf(inspection), { role: 'party', email });
  return nextLinkTo(email);
}

async function subjectsTo(email) {
  await server.settle();
  return server.inbox.mailsTo(email).map(({ subject }) => subject);
}

test('nobody outside is mailed before submission; then each party is, once', async () => {
  const [apex, volt, done] = [aParty(), aParty('Volt Electric'), aParty()];
  const { inspection, actions } = await raiseActions(inspector, [
    apex,
    apex,
    volt,
    { ...done, status: 'closed', closeNote: 'Corrected on site.' },
  ]);
  assert.deepEqual(await subjectsTo(apex.responsibleEmail), []);

  await submitToContact(inspector, inspection);
  await submitToContact(inspector, inspection);

  assert.deepEqual(await subjectsTo(apex.responsibleEmail), [
    '2 safety items to fix at Riverside Tower',
  ]);
  assert.deepEqual(await subjectsTo(volt.responsibleEmail), [
    '1 safety item to fix at Riverside Tower',
  ]);
  assert.deepEqual(await subjectsTo(done.responsibleEmail), []);
  assert.deepEqual((await readHistory(inspector, actions[2])).slice(2).sort(), [
    `Sent to Sample Contact (${inspection.contactEmail})`,
    `Sent to Volt Electric (${volt.responsibleEmail})`,
  ]);
});

test('a party that was sent its link early is not sent the same items again with the report', async () => {
  const apex = aParty();
  const { inspection } = await raiseActions(inspector, [apex]);
  const url = await sendLink(inspection, apex);

  await submitToContact(inspector, inspection);

  assert.equal((await subjectsTo(apex.responsibleEmail)).length, 1);
  await openLink(url).expect(200);
});

test("a party's link reaches nothing beyond its own actions and their photos", async () => {
  const [ownPhoto, otherPhoto, farPhoto] = [await aJpeg(), await aJpeg(), await aJpeg()];
  const apex = aParty();
  const { inspection, actions } = await raiseActions(inspector, [
    { ...apex, title: 'Restore the rail', photo: ownPhoto },
    { ...aParty('Volt Electric'), title: 'Add a GFCI', photo: otherPhoto },
  ]);
  const elsewhere = await raiseActions(inspector, [
    { ...apex, title: 'Cover the hole', photo: farPhoto },
  ]);
  await submitToContact(inspector, inspection);
  const url = await nextLinkTo(apex.responsibleEmail);

  const { text } = await openLink(url).expect(200);
  assert.match(text, /Restore the rail/);
  assert.doesNotMatch(text, /GFCI|Volt|Cover the hole|contact-/);
  await openLink(url, `/photos/${sha256Of(ownPhoto)}`).expect('Content-Type', 'image/jpeg');
  await replyAt(url, actions[0], {
    photoReceipt: `${sha256Of(otherPhoto)}.${'0'.repeat(64)}`,
  }).expect(303);
  for (const photo of [otherPhoto, farPhoto])
    await openLink(url, `/photos/${sha256Of(photo)}`).expect(404);
  for (const action of [actions[1], elsewhere.actions[0]]) await replyAt(url, action).expect(404);
  await server.nobody.get('/actions').auth(url.split('/').at(-1), { type: 'bearer' }).expect(401);

  const contactUrl = await nextLinkTo(inspection.contactEmail);
  await openLink(contactUrl)
    .expect(/Add a GFCI/)
    .expect(/Restore the rail/);
  await replyAt(contactUrl, elsewhere.actions[0]).expect(404);
});

test('an action given to another party after submission is mailed to them, and leaves the old link', async () => {
  const [apex, crest] = [aParty(), aParty('Crest Roofing')];
  const { inspection, actions } = await raiseActions(inspector, [apex]);
  await submitToContact(inspector, inspection);
  const oldUrl = await nextLinkTo(apex.responsibleEmail);

  await patchAction(inspector, actions[0], crest);

  const { text } = await openLink(await nextLinkTo(crest.responsibleEmail)).expect(200);
  assert.ok(!text.includes(apex.responsibleEmail));
  await openLink(oldUrl).expect(410);
});

test('an action raised after submission is mailed to its party, and so is its reopening', async () => {
  const apex = aParty();
  const { inspection, records } = await storeSigned(inspector, await siteWalk(inspector), {
    findings: [{}],
  });
  await submitToContact(inspector, inspection);
  assert.doesNotMatch((await server.inbox.waitFor(inspection.contactEmail)).text, /\/fix\//);
  const action = anAction(
    records.find(({ type }) => type === 'observation'),
    apex,
  );

  await push(inspector, [action]);
  await openLink(await nextLinkTo(apex.responsibleEmail)).expect(200);
  await patchAction(inspector, action, { status: 'closed', closeNote: 'Rail is up.' });
  await patchAction(inspector, action, { status: 'open', reopenReason: 'It came loose.' });

  assert.match(
    (await server.inbox.waitFor(apex.responsibleEmail)).text,
    /reopened[^]*It came loose/,
  );
});

test('a revoked link says whom to contact, and only a user can send a new one', async () => {
  const apex = aParty();
  const { inspection, actions } = await raiseActions(inspector, [apex]);
  const url = await sendLink(inspection, apex);
  const { links } = await inspector.ok.get(linksOf(inspection));

  await inspector.delete(`${linksOf(inspection)}/${links[1].id}`).expect(204);

  const { text } = await openLink(url).expect(410);
  assert.ok(text.includes(`mailto:${inspector.user.email}`));
  assert.doesNotMatch(text, /Riverside|guardrail/);
  await replyAt(url, actions[0]).expect(410);
  assert.deepEqual(await statesOf(inspection), ['unsent', 'revoked']);

  await submitToContact(inspector, inspection);
  assert.equal((await subjectsTo(apex.responsibleEmail)).length, 1);
  await openLink(await sendLink(inspection, apex)).expect(200);
  await openLink(url).expect(410);
});

test('a link is good for 90 days', async (t) => {
  t.after(() => server.clock.reset());
  const apex = aParty();
  const { inspection } = await raiseActions(inspector, [apex]);
  const url = await sendLink(inspection, apex);

  server.clock.advance({ hours: 90 * 24 - 1 });
  await openLink(url).expect(200);
  server.clock.advance({ hours: 1 });
  await openLink(url).expect(410, /Sample Inspector/);
  assert.deepEqual(await statesOf(inspection), ['unsent', 'expired']);
  await openLink(`${server.url}/fix/never-made`).expect(404, /ask for a\s+new\s+one/);
});

test('a link goes only to the site contact or a party', async () => {
  const { inspection } = await raiseActions(inspector, [aParty()]);
  const { body } = await inspector
    .post(linksOf(inspection), { email: 'stranger@example.com' })
    .expect(422);
  assert.match(body.error.fields.email, /only to the site contact/);
});

test('a refused mail is shown as failed, and the history does not say that they were told', async () => {
  const apex = aParty();
  server.inbox.refuse = ({ to }) => (to === apex.responsibleEmail ? 'No such mailbox' : null);
  const { inspection, actions } = await raiseActions(inspector, [apex]);

  await inspector.ok.post(linksOf(inspection), { email: apex.responsibleEmail });
  await server.settle();

  assert.deepEqual(await statesOf(inspection), ['unsent', 'failed']);
  const history = (await readHistory(inspector, actions[0])).join('\n');
  assert.match(history, /Email not delivered: Apex Framing.*No such mailbox/);
  assert.doesNotMatch(history, /Sent to/);
});

test("correcting the site contact's mistyped address gets them their link, and rewrites nothing", async () => {
  const { inspection, actions } = await raiseActions(inspector, [{}]);
  server.inbox.refuse = ({ to }) => (to === inspection.contactEmail ? 'No such mailbox' : null);
  const { deliveries } = await submitToContact(inspector, inspection);
  await server.settle();
  const read = async () => (await inspector.ok.get(`/inspections/${inspection.id}`)).inspection;
  const submitted = await read();
  assert.deepEqual(await statesOf(inspection), ['failed']);

  await inspector.ok.post(`/deliveries/${deliveries[0].id}/retry`, { email: 'right@example.com' });

  await openLink(await nextLinkTo('right@example.com')).expect(200);
  await server.settle();
  assert.deepEqual(await read(), { ...submitted, correctedContactEmail: 'right@example.com' });
  assert.match(
    (await readHistory(inspector, actions[0])).join('\n'),
    /not delivered: Sample Contact.*No such mailbox\nSent to Sample Contact \(right@/,
  );
  const signed = { inspection, contentHash: submitted.contentHash };
  const copy = await submit(inspector.ok, signed, { kind: 'courtesy', format: 'docx' });
  assert.deepEqual(copy.recipients, ['right@example.com']);
});

test('a token is in no table, job or log line, and is not passed on by the browser', async () => {
  const apex = aParty();
  const { inspection, actions } = await raiseActions(inspector, [apex]);
  await submitToContact(inspector, inspection);
  const urls = [await nextLinkTo(apex.responsibleEmail), await nextLinkTo(inspection.contactEmail)];

  await openLink(urls[0])
    .expect('Referrer-Policy', 'no-referrer')
    .expect('Cache-Control', 'no-store');
  await replyAt(urls[1], actions[0]).expect(303);
  await server.settle();

  const tables = ['fixTokens', 'fixLinks', 'actionEvents', 'rateLimits', 'pgboss.job'];
  const kept = JSON.stringify([logged, await Promise.all(tables.map((name) => server.db(name)))]);
  assert.match(kept, /\/fix\/:token/);
  for (const url of urls) assert.ok(!kept.includes(url.split('/').at(-1)));
});
