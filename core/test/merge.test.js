import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseRecord } from '../records/parse.js';
import { mergeRecord } from '../sync/merge.js';
import {
  anAction,
  anInspection,
  anObservation,
  edited,
  MADE_AT,
  minutesAfter,
} from './support/records.js';

const YEAR = 365 * 24 * 60;
const at = (minute) => minutesAfter(MADE_AT, minute);
const first = anObservation(anInspection());
const note = (notes, minute, base = first) => edited(base, { notes, updatedAt: at(minute) });

/** One record on a server whose clock reads an hour after it was made, and runs on. */
function storedAs(original = first) {
  let minute = 60;
  const server = {
    push(deviceId, incoming) {
      const now = at(minute++);
      const merged = mergeRecord(server.record, parseRecord(incoming), {
        deviceId,
        userId: `user of ${deviceId}`,
        now,
      });
      server.record = merged.record;
      return merged;
    },
    /** The notes that stand after a push, and those that lost. */
    notesAfter(deviceId, incoming) {
      const { record, loser } = server.push(deviceId, incoming);
      return [record.notes, loser?.notes];
    },
  };
  server.push('origin', original);
  return server;
}

test('an edit of the stored version is saved, even from 1970, and the version moves on', () => {
  const server = storedAs();
  assert.deepEqual(server.notesAfter('a', note('A', -54 * YEAR)), ['A', undefined]);
  assert.ok(server.record.updatedAt > first.updatedAt);
});

test('in a conflict the later edit wins, whichever arrives first', () => {
  const edits = [
    ['a', note('A', 1)],
    ['b', note('B', 2)],
  ];
  for (const [earlier, later] of [edits, edits.toReversed()]) {
    const server = storedAs();
    server.push(...earlier);
    const { record, loser } = server.push(...later);
    assert.deepEqual([record.notes, loser.notes, loser.editedBy], ['B', 'A', 'user of a']);
  }
});

test('on a tie the stored version stays, and equal content is no conflict', () => {
  const server = storedAs();
  server.push('a', note('A', 1));
  assert.deepEqual(server.notesAfter('b', note('B', 1)), ['A', 'B']);
  assert.deepEqual(server.notesAfter('c', note('A', 2)), ['A', undefined]);
  assert.equal(server.record.updatedAt, at(1));
});

test("one device's edits never conflict, and its later one stands", () => {
  const server = storedAs();
  server.push('a', note('First', 1));
  assert.deepEqual(server.notesAfter('a', note('Third', 3)), ['Third', undefined]);
  assert.deepEqual(server.notesAfter('a', note('Second', 2)), ['Third', undefined]);
});

test('a replay changes nothing, whether the edit won, lost or agreed', () => {
  const server = storedAs();
  const pushes = [
    ['a', note('A', YEAR)],
    ['b', note('B', 2)],
    ['c', note('A', YEAR)],
  ];
  pushes.forEach((push) => server.push(...push));
  const { record } = server.push('d', note('D', 64, server.record));

  for (const push of pushes) assert.deepEqual(server.push(...push), { record });
});

test('a clock a year ahead is pulled back, so later edits by others still win', () => {
  const server = storedAs();
  assert.equal(server.push('a', note('A', YEAR)).record.updatedAt, at(61));
  assert.deepEqual(server.notesAfter('b', note('B', 62)), ['B', 'A']);
});

test('a device whose clock was put right can still edit, though it missed the reply', () => {
  const server = storedAs();
  server.push('a', note('Ahead', YEAR));
  assert.deepEqual(server.notesAfter('a', note('Right', 62)), ['Right', undefined]);
});

test('a tombstone keeps what it hides, and loses to a later edit', () => {
  const server = storedAs();
  assert.equal(server.push('a', edited(first, { deleted: true })).record.notes, first.notes);
  const { record, loser } = server.push('b', note('B', 2));
  assert.deepEqual([record.deleted, loser.deleted], [false, true]);
});

test('an action stays closed against any edit made without seeing the closure', () => {
  const action = anAction(first);
  const close = ['a', edited(action, { status: 'closed', closeNote: 'Rail fitted' })];
  const retitle = (minute) => [
    'b',
    edited(action, { title: `At ${minute}`, updatedAt: at(minute) }),
  ];

  for (const pushes of [
    [close, retitle(2), retitle(3)],
    [retitle(2), close, retitle(3)],
    [retitle(3), close],
  ]) {
    const server = storedAs(action);
    pushes.forEach((push) => server.push(...push));
    const { status, closeNote, title } = server.record;
    assert.deepEqual([status, closeNote, title], ['closed', 'Rail fitted', 'At 3']);
  }
});

test('times left out are taken from the edit, once', () => {
  const bare = anInspection({ startedAt: null, status: 'completed' });
  const { record } = storedAs(bare).push('a', edited(bare, { client: 'Other' }));
  assert.deepEqual([record.startedAt, record.completedAt], [MADE_AT, MADE_AT]);
});
