import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, clockTime, DAY, MINUTE } from '../time/dates';
import { instantOf, timeOf, zonedTime } from '../time/zones';
import { overlaps, subtractIntervals } from './intervals';
import { openSlots } from './open-slots';
import type { SlotSearch } from './open-slots';
import { openHours, WEEKDAYS, windowsProblem } from './schedule';

const timezone = 'America/New_York';
const tuesday = (time: string) => instantOf('2027-02-02', time, timezone);
const daily = (...windows: [string, string][]) =>
  Object.fromEntries(
    WEEKDAYS.map((weekday) => [weekday, windows.map(([start, end]) => ({ start, end }))]),
  );

function slots(search: Partial<SlotSearch>) {
  return openSlots({
    timezone,
    schedule: {},
    durationMin: 60,
    bufferMin: 0,
    busy: [],
    from: '2027-02-02',
    days: 1,
    now: 0,
    ...search,
  });
}

const local = (starts: number[]) => starts.map((start) => timeOf(zonedTime(start, timezone)));
const utc = (starts: number[]) =>
  starts.map((start) => new Date(start).toISOString().slice(11, 16));

test('the service and its buffer must both fit', () => {
  const starts = local(
    slots({ schedule: daily(['09:00', '13:00']), durationMin: 120, bufferMin: 15 }),
  );
  expect([starts.length, starts[0], starts.at(-1)]).toEqual([8, '09:00', '10:45']);
});

test('busy time wholly inside a slot removes it', () => {
  const busy = [{ start: tuesday('17:40'), end: tuesday('17:50') }];
  expect(local(slots({ schedule: daily(['17:00', '19:00']), durationMin: 30, busy }))).toEqual([
    '17:00',
    '18:00',
    '18:15',
    '18:30',
  ]);
});

test('starts run from each window, in order, from now on', () => {
  const schedule = daily(['14:10', '15:25'], ['09:00', '10:30']);
  expect(local(slots({ schedule, now: tuesday('09:15') }))).toEqual([
    '09:15',
    '09:30',
    '14:10',
    '14:25',
  ]);
});

test('an afternoon keeps its wall-clock hours on the day that clocks change', () => {
  const starts = utc(slots({ schedule: daily(['13:00', '18:00']), from: '2027-03-14' }));
  expect([starts.length, starts[0], starts.at(-1)]).toEqual([17, '17:00', '21:00']);
});

test('a skipped edge moves forward, and a repeated one takes the earlier instant', () => {
  expect(local(slots({ schedule: daily(['02:30', '04:30']), from: '2027-03-14' }))).toEqual([
    '03:30',
  ]);
  expect(utc(slots({ schedule: daily(['01:30', '02:00']), from: '2027-11-07' }))).toEqual([
    '05:30',
    '05:45',
    '06:00',
  ]);
});

test.each([
  [
    [
      ['09:00', '12:00'],
      ['12:00', '24:00'],
    ],
    null,
  ],
  [
    [
      ['09:00', '12:00'],
      ['11:55', '14:00'],
    ],
    'These hours overlap.',
  ],
  [[['09:00', '09:00']], 'Hours must end after they start.'],
])('windows %j', (windows, problem) => {
  expect(windowsProblem(daily(...(windows as [string, string][]))[0]!)).toBe(problem);
});

const busyAround = (from: string) =>
  fc.array(
    fc
      .tuple(fc.integer({ min: 0, max: 4 * 1440 }), fc.integer({ min: 0, max: 300 }))
      .map(([offset, length]) => {
        const start = Date.parse(from) + offset * MINUTE - DAY / 2;
        return { start, end: start + length * MINUTE };
      }),
    { maxLength: 25 },
  );

const searches = fc
  .constantFrom('2027-02-01', '2027-03-13', '2027-04-03', '2027-10-02', '2027-11-06')
  .chain((from) =>
    fc.record({
      from: fc.constant(from),
      days: fc.constant(3),
      timezone: fc.constantFrom(timezone, 'Pacific/Honolulu', 'Australia/Lord_Howe'),
      schedule: fc
        .uniqueArray(fc.integer({ min: 0, max: 288 }), { minLength: 4, maxLength: 4 })
        .map((edges) => {
          const [a, b, c, d] = edges.sort((x, y) => x - y).map((edge) => clockTime(edge * 5));
          return daily([c!, d!], [a!, b!]);
        }),
      durationMin: fc.integer({ min: 3, max: 40 }).map((steps) => steps * 5),
      bufferMin: fc.constantFrom(0, 5, 30),
      busy: busyAround(from),
      now: fc.integer({ min: Date.parse(addDays(from, -1)), max: Date.parse(addDays(from, 2)) }),
    }),
  );

test('it agrees with trying every start against every busy time', () => {
  fc.assert(
    fc.property(searches, (search) => {
      const length = (search.durationMin + search.bufferMin) * MINUTE;
      const expected = openHours(search.schedule, search)
        .flatMap((hours) =>
          Array.from({ length: 101 }, (_, step) => hours.start + step * 15 * MINUTE).filter(
            (start) => start + length <= hours.end,
          ),
        )
        .filter((start) => start >= search.now)
        .filter(
          (start) =>
            !search.busy.some(
              (busy) => busy.start < busy.end && overlaps(busy, { start, end: start + length }),
            ),
        );
      expect(openSlots(search)).toEqual([...new Set(expected)].sort((a, b) => a - b));
    }),
    { seed: 2027, numRuns: 300 },
  );
});

test('subtracting leaves exactly the minutes that are open and not busy', () => {
  fc.assert(
    fc.property(
      busyAround('2027-02-01'),
      busyAround('2027-02-01'),
      fc.integer({ min: 0, max: 3 * 1440 }),
      (open, busy, minute) => {
        const instant = Date.parse('2027-02-01') + minute * MINUTE;
        const holds = (intervals: typeof open) =>
          intervals.some(({ start, end }) => start <= instant && instant < end);
        expect(holds(subtractIntervals(open, busy))).toBe(holds(open) && !holds(busy));
      },
    ),
    { seed: 2027, numRuns: 500 },
  );
});
