import { assert, integer, property } from 'fast-check';
import { Settings } from 'luxon';

import {
  addDays,
  countDaysBetween,
  getLocalDate,
  getMsUntilNextDate,
  listMonthWeeks,
} from './localDates';

const HOUR_MS = 3_600_000;

afterEach(() => {
  Settings.defaultZone = 'system';
});

test.each([
  ['America/Los_Angeles', '2027-03-09'],
  ['Europe/Madrid', '2027-03-10'],
])('00:30 UTC on 10 March is, in %s, on %s', (zone, expected) => {
  Settings.defaultZone = zone;

  expect(getLocalDate(Date.parse('2027-03-10T00:30Z'))).toBe(expected);
});

test.each([
  ['2027-03-28T00:00+01:00', 23],
  ['2027-10-31T00:00+02:00', 25],
])('the day that starts at %s in Madrid lasts %i hours', (start, hourCount) => {
  Settings.defaultZone = 'Europe/Madrid';

  expect(getMsUntilNextDate(Date.parse(start))).toBe(hourCount * HOUR_MS);
});

test('countDaysBetween inverts addDays in a zone that skips a midnight', () => {
  Settings.defaultZone = 'America/Santiago';
  assert(
    property(integer({ min: -800, max: 800 }), (dayCount) => {
      expect(countDaysBetween('2027-09-05', addDays('2027-09-05', dayCount))).toBe(dayCount);
    }),
  );
});

test('a month is padded to whole weeks from Monday', () => {
  const dates = listMonthWeeks('2027-01-10').flat();

  expect(dates.slice(0, 5)).toEqual([null, null, null, null, '2027-01-01']);
  expect(dates.slice(-1)).toEqual(['2027-01-31']);
  expect(dates).toHaveLength(35);
});
