import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatScore, scoreOf } from '../inspections/score.js';
import {
  aChecklist,
  anAnswer,
  anInspection,
  anObservation,
  contentOf,
  deleted,
} from './support/records.js';

const { items } = aChecklist([2, 2, 5]);
const inspection = anInspection();
const answers = (...results) => results.map((result, n) => anAnswer(inspection, items[n], result));
const observed = (item, severity) => anObservation(inspection, { itemId: item?.id, severity });
const score = (...records) =>
  formatScore(scoreOf(contentOf([inspection, ...records.flat()]), items));
const oneOfEach = answers('compliant', 'deficient');

test('a deficient item weighs 1, 1.5, 2 or 3 times its weight, by severity', () => {
  assert.deepEqual(
    [1, 2, 3, 4].map((severity) => score(oneOfEach, observed(items[1], severity))),
    ['50.0', '40.0', '33.3', '25.0'],
  );
});

test('an item counts once, at the worst of its standing observations', () => {
  const observations = [observed(items[1], 2), observed(items[1], 3), observed(items[1], 1)];
  assert.equal(score(oneOfEach, observations, deleted(observed(items[1], 4))), '33.3');
});

test('a deficient item with no severity yet counts at factor 1', () => {
  assert.equal(score(oneOfEach), '50.0');
  assert.equal(score(oneOfEach, observed(items[1], null)), '50.0');
});

test('an observation with no item, or on a compliant one, is not scored', () => {
  assert.equal(score(answers('compliant'), observed(null, 4), observed(items[0], 4)), '100.0');
});

test('N/A and unanswered items are left out', () => {
  assert.equal(score(answers('compliant', 'deficient', 'na')), '50.0');
  assert.equal(score(answers('deficient')), '0.0');
});

test('with nothing scored there is no score', () => {
  assert.equal(score(), '—');
  assert.equal(score(answers('na', 'na')), '—');
});
