import { expect, test } from 'vitest';
import { addDays } from '../time/dates';
import { clientMarks } from './marks';
import { fold, initials, searchTerms } from './names';

const today = '2027-01-07';

function marks(completedCount: number, daysAgo: number, noShowCount = 0) {
  return clientMarks({
    completedCount,
    noShowCount,
    firstVisit: '2026-01-01',
    lastVisit: addDays(today, -daysAgo),
    today,
  });
}

test.each([
  [2, 0, false],
  [3, 0, true],
  [3, 90, true],
  [3, 91, false],
])('%i visits, the last %i days ago: Regular is %s', (visits, daysAgo, isRegular) => {
  expect(marks(visits, daysAgo).isRegular).toBe(isRegular);
});

test('the second no-show brings the mark', () => {
  expect([marks(5, 0, 1).isNoShow, marks(5, 0, 2).isNoShow]).toEqual([false, true]);
});

test('the interval is the mean gap between dated visits', () => {
  const client = {
    completedCount: 8,
    noShowCount: 0,
    firstVisit: '2026-06-04',
    lastVisit: '2026-12-17',
    today,
  };
  expect(clientMarks(client).avgIntervalDays).toBe(28);
  expect(clientMarks({ ...client, datedVisitCount: 3 }).avgIntervalDays).toBe(98);
  expect(clientMarks({ ...client, completedCount: 1 }).avgIntervalDays).toBeNull();
  expect(clientMarks({ ...client, firstVisit: null, lastVisit: null })).toMatchObject({
    avgIntervalDays: null,
    isRegular: false,
  });
});

test('names and numbers are compared without their decoration', () => {
  expect(fold('  ZOË  O’Hara ')).toBe(fold("Zoe O'hara"));
  expect(searchTerms('(512) 555-01')).toEqual(['51255501']);
  expect(['Marcus J. Bell', 'kim', '美咲'].map(initials)).toEqual(['MB', 'K', '美']);
});
