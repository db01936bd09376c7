import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE, startOfWeek } from './dates';
import { formatClock, formatInZone, formatTimeRange } from './format';
import { dateOf, instantOf, listZonedTimesOn, timeOf, TIMEZONES, zonedTime } from './zones';

test('a zoned time is the same instant, on the clock that Intl shows', () => {
  const minutes = fc.integer({ min: Date.UTC(2026, 0) / MINUTE, max: Date.UTC(2030, 0) / MINUTE });
  const nearChange = fc
    .tuple(fc.constantFrom('2027-03-14', '2027-11-07'), fc.nat(1440))
    .map(([date, minute]) => Date.parse(date) / MINUTE + minute);
  fc.assert(
    fc.property(
      fc.oneof(minutes, nearChange),
      fc.constantFrom(...TIMEZONES),
      (minute, timeZone) => {
        const instant = minute * MINUTE;
        const time = zonedTime(instant, timeZone);
        expect(Date.parse(time)).toBe(instant);
        expect(time.slice(0, 19).replace('T', ' ')).toBe(
          new Date(instant).toLocaleString('sv-SE', { timeZone }),
        );
        expect([instant, instant - 60 * MINUTE]).toContain(
          instantOf(dateOf(time), timeOf(time), timeZone),
        );
      },
    ),
    { seed: 2027, numRuns: 500 },
  );
});

test("times are written in the business's zone", () => {
  expect(formatInZone(Date.parse('2027-02-03T05:30:00Z'), 'America/Los_Angeles')).toBe(
    'Tue, Feb 2, 9:30 PM Pacific',
  );
  expect(formatTimeRange('2027-03-14T02:30:00-07:00', '2027-03-14T11:15:00-07:00')).toBe(
    '2:30 – 11:15 AM',
  );
  expect(formatTimeRange('2027-02-02T11:30:00-05:00', '2027-02-02T12:30:00-05:00')).toBe(
    '11:30 AM – 12:30 PM',
  );
  expect(formatClock('24:00')).toBe('12:00 AM');
});

test('weeks run from Monday to Sunday', () => {
  expect(['2027-01-04', '2027-01-10', '2027-01-11'].map(startOfWeek)).toEqual([
    '2027-01-04',
    '2027-01-04',
    '2027-01-11',
  ]);
});

test.each(['2027-02-02', '2027-03-14', '2027-11-07'])(
  'listZonedTimesOn equals zonedTime for every quarter hour of %s',
  (date) => {
    const instants = Array.from(
      { length: 3 * 96 },
      (_, index) => Date.parse(date) + (index - 96) * 15 * MINUTE,
    );
    for (const timezone of TIMEZONES) {
      const expected = instants
        .map((instant) => zonedTime(instant, timezone))
        .filter((time) => time.startsWith(date));
      expect(listZonedTimesOn(date, instants, timezone)).toEqual(expected);
    }
  },
);
