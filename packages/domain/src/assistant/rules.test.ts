import { expect, test } from 'vitest';
import { addDays, MINUTE } from '../time/dates';
import { forecastBasis } from './forecast';
import { gapsWorthFilling, isDueSoon, isLapsed, isUnderpriced } from './rules';

const everyThreeWeeks = {
  completedCount: 3,
  noShowCount: 0,
  firstVisit: '2026-10-01',
  lastVisit: '2026-11-12',
};
const after = (days: number) => addDays(everyThreeWeeks.lastVisit, days);

test('a regular has lapsed beyond their interval and 14 days, while still a regular', () => {
  expect([35, 36, 90, 91].map((days) => isLapsed(everyThreeWeeks, after(days)))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test('a client is due from 7 days ahead, and stays due', () => {
  expect([13, 14, 60].map((days) => isDueSoon(everyThreeWeeks, after(days)))).toEqual([
    false,
    true,
    true,
  ]);
});

test('a gap is at least 30 minutes', () => {
  const span = (from: number, to: number) => ({ start: from * MINUTE, end: to * MINUTE });
  expect(gapsWorthFilling([span(0, 120)], [span(29, 90)])).toEqual([span(90, 120)]);
});

test('a price is low below 85% of a median of at least five', () => {
  expect(
    [84_99, 85_00].map((price) => isUnderpriced(price, { medianCents: 100_00, count: 5 })),
  ).toEqual([true, false]);
  expect(isUnderpriced(10_00, { medianCents: 100_00, count: 4 })).toBe(false);
});

test('the forecast leaves out months before the business began', () => {
  const standpoints = (openedOn: string) =>
    forecastBasis('2027-01-26', openedOn).pastMonths.map(({ standpoint }) => standpoint);
  expect(standpoints('2026-01-01')).toEqual(['2026-09-25', '2026-10-26', '2026-11-25']);
  expect([standpoints('2026-11-02'), standpoints('2027-01-01')]).toEqual([['2026-11-25'], []]);
});
