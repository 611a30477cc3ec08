import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  changeAction,
  closeAction,
  reopenAction,
  startAction,
} from '@toeboard/core/actions/edits.js';
import { anEvent, edited, minutesAfter } from '@toeboard/core/test/support/records.js';
import {
  editorFor,
  patchAction,
  raiseActions,
  readAction,
  readHistory,
  saveEdits,
} from './support/actions.js';
import { push } from './support/sync.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer({ now: '2027-01-07T23:45-08:00' });
after(() => server.stop());
const admin = await server.signUp({ plan: 'full', timeZone: 'America/Los_Angeles' });
const inspector = await server.addInspector(admin);

const raise = async (fields = {}, user = admin) => (await raiseActions(user, [fields])).actions[0];
const CLOSED = { status: 'closed', closeNote: 'Rail is up.' };
const later = (action, fields, minutes) =>
  edited(action, { ...fields, updatedAt: minutesAfter(action.updatedAt, minutes) });

test("an action pushed without a title or date gets them, by the company's date", async () => {
  const inAuckland = await server.signUp({ plan: 'full', timeZone: 'Pacific/Auckland' });
  const bare = { severity: 4, title: '', dueDate: null };

  const here = await readAction(admin, await raise(bare));
  const there = await readAction(inAuckland, await raise(bare, inAuckland));

  assert.deepEqual([here.title, here.dueDate], ['Install a guardrail.', '2027-01-07']);
  assert.equal(there.dueDate, '2027-01-08');
});

test('closing needs a note, and the server says who closed it and when', async () => {
  const action = await raise();

  const refused = await patchAction(inspector, action, { status: 'closed', closeNote: '   ' });
  assert.equal(refused.error.fields.closeNote, 'Add a note that says how it was fixed');

  const claims = { closedByName: 'Someone Else', closedAt: '2099-01-01T00:00:00Z' };
  const { record } = await patchAction(inspector, action, { ...CLOSED, ...claims });
  assert.equal(record.closedByName, 'Sample Inspector');
  assert.match(record.closedAt, /^2027-01-08T07:/);
});

test('each reopening needs its own reason, in the record or in an entry sent with it', async () => {
  const action = await raise(CLOSED);
  const reopen = (fields) => patchAction(admin, action, { status: 'open', ...fields });

  assert.ok((await reopen()).error.fields.reopenReason);
  const { record } = await reopen({ reopenReason: 'It came loose.' });
  assert.deepEqual([record.closeNote, record.closedAt, record.closedByName], ['', null, '']);

  for (const kind of ['reopened', 'comment']) {
    await patchAction(admin, action, CLOSED);
    assert.equal((await reopen()).status, 'failed');
    const entry = anEvent(action, { kind, text: 'Loose again.', createdAt: null });
    await saveEdits(admin, [{ id: action.id, status: 'open' }, entry]);
    assert.equal((await readAction(admin, action)).status, 'open');
  }
});

test('a plain API client and the app leave the same history, with nothing twice', async () => {
  const details = {
    assigneeId: inspector.user.id,
    responsibleParty: 'Apex Framing',
    dueDate: '2027-02-01',
  };
  const byApi = await raise();
  for (const fields of [
    details,
    { status: 'in_progress' },
    CLOSED,
    { status: 'open', reopenReason: 'It came loose.' },
  ]) {
    server.clock.advance({ minutes: 1 });
    await patchAction(admin, byApi, fields);
  }
  const byApp = await raise();
  for (const [edit, ...input] of [
    [changeAction, details],
    [startAction],
    [closeAction, { note: 'Rail is up.' }],
    [reopenAction, { reason: 'It came loose.' }],
  ]) {
    server.clock.advance({ minutes: 1 });
    await saveEdits(admin, edit(byApp, ...input, editorFor(server, admin, [inspector.user])));
  }

  const expected = [
    'Raised: Due Jan 9, 2024',
    'Assigned to Sample Inspector',
    'Given to Apex Framing',
    'Due date moved to Feb 1, 2027',
    'Work started',
    'Closed: Rail is up.',
    'Reopened: It came loose.',
  ].map((line) => `${line} [Sample Admin]`);
  assert.deepEqual(await readHistory(admin, byApi), expected);
  assert.deepEqual(await readHistory(admin, byApp), expected);
});

test('comments made on two offline devices both survive, and so does the closure', async () => {
  const action = await raise();
  const comment = (text, minutes) =>
    anEvent(action, { text, createdAt: minutesAfter(action.updatedAt, minutes) });
  const fromTablet = [comment('Rails are on order.', 1), later(action, CLOSED, 3)];
  const fromLaptop = [comment('Framer is away.', 2), later(action, { dueDate: '2027-02-01' }, 4)];

  await push(inspector, fromTablet, 'tablet');
  await push(admin, fromLaptop, 'laptop');
  await push(admin, fromLaptop, 'laptop');

  const { status, closedByName } = await readAction(admin, action);
  assert.deepEqual([status, closedByName], ['closed', 'Sample Inspector']);
  assert.deepEqual((await readHistory(admin, action)).slice(1), [
    'Comment: Rails are on order. [Sample Inspector]',
    'Comment: Framer is away. [Sample Admin]',
    'Closed: Rail is up. [Sample Inspector]',
    'Due date moved to Feb 1, 2027 [Sample Admin]',
  ]);
});

test('when an edit loses its conflict, the history ends on what stands', async () => {
  const action = await raise();
  const entry = anEvent(action, { kind: 'rescheduled', text: 'Mar 1, 2027' });

  await push(admin, [later(action, { title: 'Guard the edge' }, 5)], 'laptop');
  await push(inspector, [later(action, { dueDate: '2027-03-01' }, 1), entry], 'tablet');

  assert.equal((await readHistory(admin, action)).at(-1), 'Due date moved to Jan 9, 2024');
});

test('a refused edit leaves no history, though a comment sent with it is kept', async () => {
  const action = await raise();
  const outsider = await server.addInspector(admin, { groupIds: [] });
  const assigning = changeAction(
    action,
    { assigneeId: outsider.user.id },
    editorFor(server, admin, [outsider.user]),
  );

  const [{ error }] = await saveEdits(admin, [...assigning, anEvent(action)]);

  assert.equal(error.fields.assigneeId, 'Choose someone who can see this inspection');
  assert.deepEqual((await readHistory(admin, action)).slice(1), [
    'Comment: Rails are on order. [Sample Admin]',
  ]);
});

test('a client cannot push a blank comment, or an entry that only the server writes', async () => {
  const action = await raise();
  const entries = [{ text: ' ' }, { kind: 'fix_reported' }, { kind: 'notified' }];

  const results = await push(
    admin,
    entries.map((fields) => anEvent(action, fields)),
  );

  assert.deepEqual(
    results.map(({ error }) => error.code),
    ['invalid', 'invalid', 'invalid'],
  );
});

test('an assignee gets one mail for what one push gives them, and none for their own doing', async () => {
  const assignee = await server.addInspector(admin);
  const assigneeId = assignee.user.id;

  await raiseActions(admin, [
    { assigneeId, title: 'Cap the rebar' },
    { assigneeId },
    { assigneeId, ...CLOSED },
  ]);
  await raise({ assigneeId }, assignee);
  await server.settle();

  const [mail, ...others] = server.inbox.mailsTo(assignee.user.email);
  assert.equal(mail.subject, 'Assigned to you: 2 corrective actions');
  assert.match(mail.text, /Cap the rebar\s+Riverside Tower · Serious/);
  assert.deepEqual(others, []);
});
