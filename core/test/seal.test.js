import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { formatSeal, sealOf, validSignatures } from '../inspections/seal.js';
import {
  anAction,
  anAnswer,
  anEvent,
  anInspection,
  anObservation,
  aPhoto,
  aSignature,
  contentOf,
  MADE_AT,
  minutesAfter,
} from './support/records.js';

const uuid = (digit) => `00000000-0000-4000-8000-00000000000${digit}`;
const LATER = minutesAfter(MADE_AT, 5);

const inspection = anInspection({
  id: uuid(1),
  checklistId: uuid(2),
  siteName: 'Tour Élysée 🏗',
  lat: 41.2565,
  lng: -95.9345,
  locationSource: 'gps',
  locationAccuracy: 8,
});
const observation = anObservation(inspection, { id: uuid(4), itemId: uuid(3) });
const records = [
  inspection,
  anAnswer(inspection, { id: uuid(3) }, 'deficient'),
  anAnswer(inspection, { id: uuid(6) }, 'compliant'),
  observation,
  aPhoto(observation, { id: uuid(5) }),
];
const SEAL = 'd43b328f1ff07b0d4e3e4e9fc3c29849b40e6a344e417e41f94fbdf63e303a0b';

const sealWith = (type, fields) =>
  sealOf(contentOf(records.map((one) => (one.type === type ? { ...one, ...fields } : one))));

test('the seal of known content never changes, since stored signatures name it', () => {
  assert.equal(sealOf(contentOf(records)), SEAL);
  assert.equal(sealOf(contentOf(records.toReversed())), SEAL);
});

test('changing any sealed field changes the seal', () => {
  const changes = {
    inspection: {
      startedAt: LATER,
      siteName: 'Other',
      client: 'Other',
      lat: 41.256501,
      lng: 95.9345,
      locationSource: 'manual',
      locationAccuracy: 9,
      checklistId: randomUUID(),
    },
    itemResponse: { result: 'na', deleted: true },
    observation: {
      itemId: null,
      notes: 'Other',
      severity: 1,
      contributingFactors: ['Training'],
      recommendation: 'Other',
      createdAt: LATER,
      deleted: true,
    },
    photo: { sha256: 'b'.repeat(64), caption: 'East edge', marks: 'M1 1L9 9', deleted: true },
  };
  for (const [type, fields] of Object.entries(changes)) {
    for (const [field, value] of Object.entries(fields)) {
      assert.notEqual(sealWith(type, { [field]: value }), SEAL, `${type}.${field}`);
    }
  }
});

test("actions, signatures, the contact's details, status and sync times are outside the seal", () => {
  const action = anAction(observation);
  assert.equal(sealOf(contentOf([...records, action, anEvent(action), aSignature(records)])), SEAL);
  const unsealed = {
    contactName: 'Other',
    contactEmail: '',
    status: 'completed',
    updatedAt: LATER,
  };
  assert.equal(sealWith('inspection', { ...unsealed, lat: 41.25650004 }), SEAL);
});

test('a signature counts only with ink, and for the content that it was given', () => {
  const signed = aSignature(records);
  const again = aSignature(records, { id: randomUUID(), signedAt: LATER });
  const emptyPad = aSignature(records, { role: 'contact', svgPath: 'M10 10 M20 20' });

  assert.deepEqual(validSignatures([again, signed, emptyPad], SEAL), {
    inspector: again,
    contact: null,
  });
  assert.equal(validSignatures([signed], sealWith('observation', { severity: 1 })).inspector, null);
});

test('a seal is grouped for reading aloud', () => {
  assert.equal(formatSeal('7f3a91c20b44ffff', 12), '7F3A-91C2-0B44');
});
