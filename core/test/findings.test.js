import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listFindings } from '../inspections/findings.js';
import { getSiteKey } from '../inspections/sites.js';
import { statusOf } from '../inspections/status.js';
import { summarizeInspection } from '../inspections/summary.js';
import {
  aChecklist,
  anAction,
  anAnswer,
  anEvent,
  anInspection,
  anObservation,
  aPhoto,
  contentOf,
  deleted,
} from './support/records.js';

const { items } = aChecklist([1, 1, 1, 1, 1]);
const inspection = anInspection();
const low = anObservation(inspection, { itemId: items[0].id, severity: 1 });
const critical = anObservation(inspection, { itemId: items[1].id, severity: 4 });
const general = anObservation(inspection, { severity: 4 });
const removed = anObservation(inspection, { severity: 4 });
const content = contentOf([
  inspection,
  ...items.slice(0, 3).map((item) => anAnswer(inspection, item, 'deficient')),
  anAnswer(inspection, items[3], 'na'),
  ...[low, general, critical, aPhoto(critical), anAction(critical)],
  ...[deleted(removed), aPhoto(removed), anAction(removed), anEvent(anAction(removed))],
]);

test('findings are numbered worst first, then in the order of the checklist', () => {
  const rows = listFindings(content, items).map((finding) => [
    finding.number,
    finding.observation?.id,
    finding.item?.order,
    finding.isDeficiency,
    finding.photos.length,
    finding.action !== null,
  ]);
  assert.deepEqual(rows, [
    [1, critical.id, 2, true, 1, true],
    [2, general.id, undefined, false, 0, false],
    [3, low.id, 1, true, 0, false],
    [4, undefined, 3, true, 0, false],
  ]);
});

test('the summary counts nothing under a tombstone', () => {
  assert.deepEqual(content.actionEvents, []);
  assert.deepEqual(summarizeInspection(content, items), {
    status: 'in_progress',
    score: 0,
    itemCount: 5,
    answeredCount: 4,
    findingCount: 4,
    criticalCount: 2,
    photoCount: 1,
  });
});

test("status follows from content and the server's word, not from what a client claims", () => {
  const claimed = (status) => contentOf([{ ...inspection, status }]);
  assert.equal(statusOf(claimed('in_progress')), 'draft');
  assert.equal(statusOf(claimed('submitted')), 'completed');
  const submitted = { ...inspection, submittedAt: inspection.updatedAt };
  assert.equal(statusOf({ ...content, inspection: submitted }), 'submitted');
});

test('sites match on client and name, ignoring case and spacing', () => {
  const key = (siteName, client) => getSiteKey({ siteName, client });
  assert.equal(key('Pier  7', 'ACME'), key('pier7', ' Acme'));
  assert.notEqual(key('Pier 7', 'Acme'), key('Pier', '7 Acme'));
});
