import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { dueBadgeOf, dueBucketOf, formatDueDate } from '../actions/dueDates.js';
import {
  addComment,
  addPhoto,
  changeAction,
  closeAction,
  correctOnSite,
  createAction,
  followFinding,
  reopenAction,
  sendBack,
  startAction,
  verifyFix,
} from '../actions/edits.js';
import { fixPhotosOf, historyOf } from '../actions/history.js';
import { byUrgency, countByStatus } from '../actions/lists.js';
import { parseRecord } from '../records/parse.js';
import { anAction, anEvent, anInspection, anObservation, MADE_AT } from './support/records.js';

const LOS_ANGELES = 'America/Los_Angeles';
const AUCKLAND = 'Pacific/Auckland';
const user = { id: randomUUID(), name: 'Sample Inspector' };

const at = (time, timeZone = LOS_ANGELES) => ({
  user,
  people: [user],
  now: new Date(time),
  timeZone,
  newId: randomUUID,
});
const NOON = at('2027-01-07T12:00-08:00');
const aFinding = (fields) => ({ observation: anObservation(anInspection(), fields) });

test('a new action takes the recommendation as its title, and its due date from the severity', () => {
  const raised = [4, 3, 2, 1].map(
    (severity) =>
      createAction(
        aFinding({ severity, recommendation: 'Add a rail\nand a toeboard.' }),
        {},
        NOON,
      )[0],
  );

  assert.deepEqual(
    raised.map(({ dueDate }) => dueDate),
    ['2027-01-07', '2027-01-08', '2027-01-14', '2027-01-21'],
  );
  assert.equal(raised[0].title, 'Add a rail and a toeboard.');
});

test("a critical raised at either edge of the day is due on the company's date", () => {
  const editors = [
    at('2027-01-07T00:15-08:00'),
    at('2027-01-07T23:45-08:00'),
    at('2027-01-07T00:15+13:00', AUCKLAND),
    at('2027-01-07T23:45+13:00', AUCKLAND),
  ];
  for (const editor of editors) {
    assert.equal(createAction(aFinding({ severity: 4 }), {}, editor)[0].dueDate, '2027-01-07');
  }
});

test('corrected on site raises and closes in one step, as records that can be pushed', () => {
  const records = correctOnSite(aFinding(), { sha256s: ['b'.repeat(64)] }, NOON);
  const [action, ...events] = records.map((record) =>
    parseRecord({ ...record, updatedAt: MADE_AT }),
  );

  assert.deepEqual([action.status, action.closeNote], ['closed', 'Corrected on site.']);
  assert.deepEqual(
    events.map(({ kind }) => kind),
    ['created', 'photo', 'closed'],
  );
});

test('a default title and date follow the finding, and chosen ones stay', () => {
  const before = aFinding({ severity: 1 });
  const after = {
    observation: { ...before.observation, severity: 4, recommendation: 'Stop work.' },
  };
  const [byDefault] = createAction(before, {}, NOON);
  const [chosen] = createAction(before, { title: 'Call the framer', dueDate: '2027-02-01' }, NOON);

  const [patch] = followFinding(byDefault, { before, after }, NOON);
  assert.deepEqual([patch.title, patch.dueDate], ['Stop work.', '2027-01-07']);
  assert.deepEqual(followFinding(chosen, { before, after }, NOON), []);
});

test('a note, reason or comment of only spaces is refused beside its field', () => {
  const action = anAction(aFinding().observation);
  const edits = [
    [closeAction, 'note'],
    [verifyFix, 'note'],
    [reopenAction, 'reason'],
    [sendBack, 'reason'],
    [addComment, 'text'],
  ];
  for (const [edit, field] of edits) {
    assert.throws(
      () => edit(action, { [field]: ' \n ' }, NOON),
      ({ details }) => field in details.fields,
    );
  }
});

test("a history reads in the company's time, and shows only the photos of the fix that stood", () => {
  const [action, ...raised] = createAction(
    aFinding(),
    { assigneeId: user.id, responsibleParty: 'Apex Framing' },
    at('2027-01-06T23:54-08:00'),
  );
  const [first, second, closeOut] = ['1', '2', '3'].map((digit) => digit.repeat(64));
  const on = (time) => at(`2027-01-07T${time}-08:00`);
  const reported = (time, text, sha256) =>
    anEvent(action, {
      kind: 'fix_reported',
      text,
      sha256,
      authorName: 'Sample Foreman',
      viaLink: true,
      createdAt: on(time).now.toISOString(),
    });
  const events = [
    ...raised,
    ...changeAction(action, { dueDate: '2027-01-09' }, on('08:00')),
    ...startAction(action, on('09:00')),
    reported('10:00', 'Rail is up.', first),
    ...sendBack(action, { reason: 'No toeboard.' }, on('11:00')),
    reported('13:42', 'Toeboard too.', second),
    ...addPhoto(action, { sha256: closeOut }, on('14:00')),
    ...verifyFix(action, {}, on('15:00')),
  ]
    .filter(({ type }) => type === 'actionEvent')
    .reverse();

  const history = historyOf(events, { timeZone: LOS_ANGELES, today: '2027-01-07' });
  assert.deepEqual(
    history.map(({ headline, text, byline }) => [headline, text, byline]),
    [
      ['Raised', 'Due Jan 7, 2027', 'Sample Inspector · Jan 6, 11:54 PM'],
      ['Assigned to Sample Inspector', '', 'Sample Inspector · Jan 6, 11:54 PM'],
      ['Given to Apex Framing', '', 'Sample Inspector · Jan 6, 11:54 PM'],
      ['Due date moved to Jan 9, 2027', '', 'Sample Inspector · 8:00 AM'],
      ['Work started', '', 'Sample Inspector · 9:00 AM'],
      ['Reported fixed', 'Rail is up.', 'Sample Foreman, by link · 10:00 AM'],
      ['Sent back', 'No toeboard.', 'Sample Inspector · 11:00 AM'],
      ['Reported fixed', 'Toeboard too.', 'Sample Foreman, by link · 1:42 PM'],
      ['Close-out photo added', '', 'Sample Inspector · 2:00 PM'],
      ['Verified and closed', 'The reported fix was verified.', 'Sample Inspector · 3:00 PM'],
    ],
  );
  assert.deepEqual(fixPhotosOf(events), [second, closeOut]);
});

test('due dates are worded and grouped by how near they are', () => {
  const today = '2027-01-07';
  const read = (dueDate, fields) => {
    const action = { status: 'open', dueDate, ...fields };
    return [dueBadgeOf(action, { today, timeZone: AUCKLAND }).label, dueBucketOf(action, today)];
  };

  assert.deepEqual(read('2027-01-04'), ['3 days overdue', 'overdue']);
  assert.deepEqual(read('2027-01-06', { status: 'in_progress' }), ['1 day overdue', 'overdue']);
  assert.deepEqual(read('2027-01-07'), ['Due today', 'week']);
  assert.deepEqual(read('2027-01-08'), ['Due tomorrow', 'week']);
  assert.deepEqual(read('2027-01-13'), ['Due Jan 13', 'week']);
  assert.deepEqual(read('2027-01-14'), ['Due Jan 14', 'later']);
  assert.deepEqual(read('2027-01-04', { status: 'closed', closedAt: '2027-01-05T11:30:00.000Z' }), [
    'Closed Jan 6',
    'closed',
  ]);
  assert.equal(formatDueDate(today, today), 'Today, Jan 7');
});

test('the soonest due come first, the worst among equals, and the closed last', () => {
  const inOrder = [
    { id: 'e', status: 'open', dueDate: '2027-01-04', severity: 1 },
    { id: 'd', status: 'in_progress', dueDate: '2027-01-07', severity: 4 },
    { id: 'c', status: 'open', dueDate: '2027-01-07', severity: null },
    {
      id: 'b',
      status: 'closed',
      dueDate: '2027-01-02',
      severity: 1,
      closedAt: '2027-01-06T00:00:00.000Z',
    },
    {
      id: 'a',
      status: 'closed',
      dueDate: '2027-01-01',
      severity: 4,
      closedAt: '2027-01-05T00:00:00.000Z',
    },
  ];

  assert.deepEqual(inOrder.toReversed().sort(byUrgency), inOrder);
  assert.deepEqual(countByStatus(inOrder), { open: 2, in_progress: 1, closed: 2 });
});
