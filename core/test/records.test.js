import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pick } from 'es-toolkit';
import { v5 as uuidV5 } from 'uuid';
import { haveSameContent } from '../records/content.js';
import { deriveResponseId } from '../records/ids.js';
import { parseRecord } from '../records/parse.js';
import {
  aChecklist,
  anAction,
  anAnswer,
  anEvent,
  anInspection,
  anObservation,
  deleted,
  edited,
} from './support/records.js';

const inspection = anInspection();
const observation = anObservation(inspection);
const [item] = aChecklist().items;
const ENVELOPE = ['type', 'id', 'updatedAt'];

test("a field left out takes its empty default, and the server's own are dropped", () => {
  const sent = pick(observation, [...ENVELOPE, 'inspectionId']);
  assert.deepEqual(parseRecord({ ...sent, syncState: 'local', live: true, score: 100 }), {
    ...sent,
    baseUpdatedAt: null,
    deleted: false,
    itemId: null,
    notes: '',
    severity: null,
    contributingFactors: [],
    recommendation: '',
    createdAt: null,
  });
});

test('a bad record is refused with the field at fault', () => {
  const cases = [
    ['type', null],
    ['type', { ...inspection, type: 'constructor' }],
    ['id', { ...inspection, id: '1' }],
    ['siteName', { ...inspection, siteName: ' \u0000 ' }],
    ['lng', { ...inspection, lat: 0 }],
    ['lat', { ...inspection, lat: 91, lng: 0 }],
    ['severity', { ...observation, severity: 5 }],
    ['closeNote', anAction(observation, { status: 'closed', closeNote: '   ' })],
    ['kind', anEvent(anAction(observation), { kind: 'fix_reported' })],
    ['inspectionId', { ...pick(anAnswer(inspection, item), ENVELOPE), deleted: true }],
  ];
  for (const [field, record] of cases) {
    assert.throws(
      () => parseRecord(record),
      ({ code, details }) => code === 'invalid' && field in details.fields,
      field,
    );
  }
});

test('zero is a coordinate', () => {
  assert.equal(parseRecord({ ...inspection, lat: 0, lng: 0 }).lat, 0);
});

test('a record that is not valid can still be deleted', () => {
  assert.equal(parseRecord(deleted(observation, { severity: 9 })).deleted, true);
});

test("only a person's fields make two versions differ", () => {
  const isSameWith = (fields) => haveSameContent(inspection, edited(inspection, fields));
  assert.equal(isSameWith({ status: 'in_progress', score: 50 }), true);
  assert.equal(isSameWith({ status: 'completed' }), false);
  assert.equal(isSameWith({ client: 'Other' }), false);
  assert.equal(isSameWith({ deleted: true }), false);
});

test("an answer's id is UUID v5 of its item in the namespace of its inspection", () => {
  assert.equal(deriveResponseId(inspection.id, item.id), uuidV5(item.id, inspection.id));
});
