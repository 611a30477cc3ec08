import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addComment, sendBack, verifyFix } from '@toeboard/core/actions/edits.js';
import { isReadyToVerify } from '@toeboard/core/actions/status.js';
import { BOUNDS } from '@toeboard/core/bounds.js';
import { edited } from '@toeboard/core/test/support/records.js';
import { range } from 'es-toolkit';
import {
  aParty,
  editorFor,
  fixLinkIn,
  openLink,
  patchAction,
  raiseActions,
  readAction,
  readHistory,
  replyAt,
  saveEdits,
} from './support/actions.js';
import { aJpeg, sha256Of } from './support/images.js';
import { push } from './support/sync.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(() => server.stop());
const admin = await server.signUp({ plan: 'full' });

/** A new inspector's action, whose party has just been sent its link. */
async function aLinkedAction() {
  const inspector = await server.addInspector(admin);
  const {
    inspection,
    actions: [action],
  } = await raiseActions(inspector, [aParty()]);
  await inspector.ok.post(`/inspections/${inspection.id}/fix-links`, {
    email: action.responsibleEmail,
  });
  const url = fixLinkIn(await server.inbox.waitFor(action.responsibleEmail));
  await server.settle();
  const save = (edit, input) =>
    saveEdits(inspector, edit(action, input, editorFor(server, inspector)));
  return { inspector, inspection, action, url, save };
}

const saidOn = async (action) =>
  (await readHistory(admin, action)).slice(2).filter((line) => !line.startsWith('Sent to'));

test('a fix is reported by link, sent back, reported again and verified', async () => {
  const { inspector, inspection, action, url, save } = await aLinkedAction();
  const toVerify = async () =>
    (await inspector.ok.get('/actions', { readyToVerify: true, inspectionId: inspection.id }))
      .actions;

  await replyAt(url, action, { photo: await aJpeg() }).expect(303);
  assert.equal(
    (await server.inbox.waitFor(inspector.user.email)).subject,
    'Ready to verify: Install a guardrail.',
  );
  assert.equal((await toVerify())[0].status, 'in_progress');

  await save(sendBack, { reason: 'The toeboard is missing.' });
  const returned = await server.inbox.waitFor(action.responsibleEmail);
  assert.match(returned.text, /sent it back[^]*The toeboard is missing/);
  assert.deepEqual(await toVerify(), []);

  await replyAt(fixLinkIn(returned), action, { note: 'Toeboard added.' }).expect(303);
  await save(verifyFix, {});

  assert.deepEqual(await saidOn(action), [
    'Reported fixed: The rail is back up. [Sample Foreman, by link]',
    'Sent back: The toeboard is missing. [Sample Inspector]',
    'Reported fixed: Toeboard added. [Sample Foreman, by link]',
    'Verified and closed: The reported fix was verified. [Sample Inspector]',
  ]);
  await openLink(url).expect(200, /Nothing left to fix/);
});

test('opening a link changes nothing', async () => {
  const { url } = await aLinkedAction();
  const { since } = await admin.ok.get('/sync');

  await openLink(url).expect(200);

  assert.deepEqual((await admin.ok.get('/sync', { since })).records, []);
});

test('a comment by link stays text, leaves the status alone, and its answer is mailed back', async () => {
  const { inspector, action, url, save } = await aLinkedAction();

  await replyAt(url, action, { kind: 'comment', note: 'Is <b>6 ft</b> enough?' }).expect(303);
  assert.match((await server.inbox.waitFor(inspector.user.email)).html, /Is &lt;b&gt;6 ft/);
  await openLink(url).expect(200, /Is &lt;b&gt;6 ft/);
  assert.equal((await readAction(admin, action)).status, 'open');

  await save(addComment, { text: 'Run it the whole way.' });
  assert.match((await server.inbox.waitFor(action.responsibleEmail)).text, /Run it the whole way/);
});

test('the same form sent five times at once counts once', async () => {
  const { inspector, action, url } = await aLinkedAction();
  const form = { formId: 'one showing', photo: await aJpeg() };

  await Promise.all(range(5).map(() => replyAt(url, action, form).expect(303)));
  await server.settle();

  assert.equal((await saidOn(action)).length, 1);
  assert.equal(server.inbox.mailsTo(inspector.user.email).length, 1);
});

test('a file that is no image, or too large, is refused with the text still in the form', async () => {
  const { action, url } = await aLinkedAction();
  const refusals = [
    [Buffer.from('%PDF-1.7'), 422, /not a JPEG, PNG or WebP/],
    [Buffer.alloc(BOUNDS.imageBytes + 1), 413, /at most 20 MB/],
  ];

  for (const [photo, status, reason] of refusals) {
    const { text } = await replyAt(url, action, { photo }).expect(status, reason);
    assert.match(text, /value="Sample Foreman"[^]*>The rail is back up.<\/textarea/);
  }
  assert.deepEqual(await saidOn(action), []);
});

test('a blank note is refused, and its photo need not be chosen again', async () => {
  const { action, url } = await aLinkedAction();
  const photo = await aJpeg();

  const { text } = await replyAt(url, action, { note: '  ', photo }).expect(
    422,
    /Say what was done, or write/,
  );
  const [, photoReceipt] = /name="photoReceipt" value="(.+?)"/.exec(text);
  await replyAt(url, action, { photoReceipt }).expect(303);

  await openLink(url, `/photos/${sha256Of(photo)}`).expect(200);
});

test('a fix reported after the closure reopens nothing, and can be sent as a comment', async () => {
  const { action, url } = await aLinkedAction();
  await patchAction(admin, action, { status: 'closed', closeNote: 'Seen on site.' });

  await replyAt(url, action).expect(409, /already been closed[^]*The rail is back up/);
  await replyAt(url, action, { kind: 'comment' }).expect(303);

  assert.equal((await readAction(admin, action)).status, 'closed');
});

test('an offline edit that never saw the reported fix leaves it ready to verify', async () => {
  const { inspector, action, url } = await aLinkedAction();
  await replyAt(url, action).expect(303);
  server.clock.advance({ minutes: 1 });

  await push(inspector, [edited(action, { dueDate: '2030-01-01', updatedAt: server.clock.now() })]);

  const stored = await readAction(admin, action);
  assert.equal(stored.dueDate, '2030-01-01');
  assert.ok(isReadyToVerify(stored));
});
