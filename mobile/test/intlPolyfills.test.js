import { momentOn } from '@toeboard/core/dates.js';
import { formatSigningTime } from '@toeboard/core/reports/facts.js';
import { formatCount } from '@toeboard/core/words.js';
import { attempt } from 'es-toolkit';
import { timeZoneOptions } from '../utils/timeZones.js';

const DEVICE_TIME_ZONE = 'America/Denver';

/** The worst case of Hermes's implementation: it knows no time zone but the device's own. */
class DeviceDateTimeFormat {
  constructor(_locale, { timeZone } = {}) {
    if (timeZone) throw new RangeError(`Invalid timeZone: ${timeZone}`);
  }

  resolvedOptions() {
    return { locale: 'en-US', timeZone: DEVICE_TIME_ZONE };
  }
}

beforeAll(() => {
  Intl.DateTimeFormat = DeviceDateTimeFormat;
  jest.requireActual('../services/intlPolyfills.js');
});

test.each([
  ['America/Los_Angeles', 'December 31, 2026 at 11:45 PM PST'],
  ['America/Indianapolis', 'January 1, 2027 at 2:45 AM EST'],
  ['UTC', 'January 1, 2027 at 7:45 AM UTC'],
  ['Europe/Kyiv', 'January 1, 2027 at 9:45 AM GMT+2'],
  ['Asia/Kolkata', 'January 1, 2027 at 1:15 PM GMT+5:30'],
  ['Pacific/Auckland', 'January 1, 2027 at 8:45 PM GMT+13'],
])('a timestamp is formatted in %s', (timeZone, expected) => {
  expect(formatSigningTime('2027-01-01T07:45:00.000Z', timeZone)).toBe(expected);
});

test('the start of a day follows daylight saving time', () => {
  expect(momentOn('2027-03-14', 'America/Los_Angeles')).toBe('2027-03-14T08:00:00.000Z');
  expect(momentOn('2027-03-15', 'America/Los_Angeles')).toBe('2027-03-15T07:00:00.000Z');
});

test('every time zone that a company can choose is supported', () => {
  const unsupported = timeZoneOptions('UTC').filter(({ value: timeZone }) => {
    const [error] = attempt(
      () => new Intl.DateTimeFormat('en-US', { timeZone, dateStyle: 'short' }),
    );
    return error !== null;
  });
  expect(unsupported).toEqual([]);
});

test("the default time zone, which sign-up sends, is still the device's", () => {
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(DEVICE_TIME_ZONE);
});

test('counts keep their thousands separators', () => {
  expect(formatCount(10_000)).toBe('10,000');
});
