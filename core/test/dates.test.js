import assert from 'node:assert/strict';
import { test } from 'node:test';
import { defaultDueDate, isOverdue } from '../actions/dueDates.js';
import { getPeriodStart } from '../analytics/periods.js';
import {
  addCalendarDays,
  countCalendarDays,
  dateIn,
  formatDate,
  formatLongDate,
  formatTime,
} from '../dates.js';

test("a moment has the date and time of the company's zone", () => {
  const moment = '2027-01-01T07:45:00.000Z';
  assert.equal(dateIn(moment, 'America/Los_Angeles'), '2026-12-31');
  assert.equal(dateIn(moment, 'Pacific/Auckland'), '2027-01-01');
  assert.equal(formatTime(moment, 'America/Los_Angeles'), '11:45 PM');
});

for (const deviceZone of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`calendar dates do not shift on a device in ${deviceZone}`, () => {
    process.env.TZ = deviceZone;
    assert.equal(addCalendarDays('2028-02-28', 1), '2028-02-29');
    assert.equal(addCalendarDays('2027-03-13', 2), '2027-03-15');
    assert.equal(countCalendarDays('2027-11-06', '2027-11-08'), 2);
    assert.equal(formatDate('2027-01-01', '2027-06-01'), 'Jan 1');
    assert.equal(formatDate('2026-12-31', '2027-06-01'), 'Dec 31, 2026');
    assert.equal(formatLongDate('2027-01-01'), 'January 1, 2027');
    assert.equal(getPeriodStart('2027-01-01', 'month', -1), '2026-12-01');
  });
}

test('calendar arithmetic is correct across a daylight saving change that skips midnight', () => {
  process.env.TZ = 'America/Santiago';
  assert.equal(addCalendarDays('2024-09-07', 1), '2024-09-08');
  assert.equal(addCalendarDays('2024-09-08', -1), '2024-09-07');
  assert.equal(countCalendarDays('2024-09-08', '2024-09-09'), 1);
});

test('the worse a finding, the sooner its action is due', () => {
  assert.deepEqual(
    [4, 3, 2, 1].map((severity) => defaultDueDate(severity, '2026-12-31')),
    ['2026-12-31', '2027-01-01', '2027-01-07', '2027-01-14'],
  );
});

test('an action is overdue from the day after its due date until it is closed', () => {
  const action = { status: 'in_progress', dueDate: '2027-01-07' };
  assert.equal(isOverdue(action, '2027-01-07'), false);
  assert.equal(isOverdue(action, '2027-01-08'), true);
  assert.equal(isOverdue({ ...action, status: 'closed' }, '2027-01-08'), false);
  assert.equal(isOverdue({ ...action, dueDate: null }, '2027-01-08'), false);
});
