import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../time/dates';
import { billingPeriodAt } from './billing-period';
import { breakEvenCents, monthlyCost, plansByCost } from './compare';
import { PLANS } from './plans';

test.each([
  ['2027-01-31', '2027-01-31', '2027-01-31', '2027-02-28'],
  ['2027-01-31', '2027-02-27', '2027-01-31', '2027-02-28'],
  ['2027-01-31', '2027-02-28', '2027-02-28', '2027-03-31'],
  ['2027-01-31', '2027-03-30', '2027-02-28', '2027-03-31'],
  ['2027-01-31', '2028-02-28', '2028-01-31', '2028-02-29'],
  ['2028-02-29', '2029-02-28', '2029-02-28', '2029-03-29'],
])('anchored on %s, %s is in the period from %s to %s', (anchor, today, start, end) => {
  expect(billingPeriodAt({ anchor, today })).toEqual({ start, end });
});

test('periods hold their day and follow on with no gap', () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.nat(1500), (first, later) => {
      const anchor = addDays('2027-01-01', first);
      const today = addDays(anchor, later);
      const { start, end } = billingPeriodAt({ anchor, today });
      expect(start <= today && today < end).toBe(true);
      expect(billingPeriodAt({ anchor, today: end }).start).toBe(end);
    }),
    { seed: 2027, numRuns: 300 },
  );
});

test('a month is priced on each plan', () => {
  expect(PLANS.map((plan) => monthlyCost(plan, { serviceCents: 12_400_00 }))).toEqual([
    1426_00, 287_99, 275_99,
  ]);
});

test('the cheapest plan changes at the break-even points', () => {
  expect([breakEvenCents('foundation', 'momentum'), breakEvenCents('momentum', 'icon')]).toEqual([
    421_00, 10_000_00,
  ]);
  const cheapest = [0, 421_00, 422_00, 10_000_00, 10_002_00].map(
    (serviceCents) => plansByCost({ serviceCents })[0],
  );
  expect(cheapest).toEqual(['foundation', 'foundation', 'momentum', 'momentum', 'icon']);
});
