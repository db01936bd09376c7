import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney, parseMoney, percentOf } from './cents';
import { depositFor } from './deposit';
import { feesFor } from './fees';

test('a percentage rounds half up, exactly', () => {
  fc.assert(
    fc.property(fc.nat(100_000_000), fc.nat(100_000), (cents, thousandths) => {
      expect(BigInt(percentOf(cents, thousandths / 1000))).toBe(
        (BigInt(cents) * BigInt(thousandths) + 50_000n) / 100_000n,
      );
    }),
    { seed: 2027, numRuns: 1000 },
  );
});

test.each([
  ['foundation', 60_00, 0, [90, 0, 6_00]],
  ['momentum', 60_00, 0, [90, 30, 0]],
  ['icon', 60_00, 0, [90, 0, 0]],
  ['icon', 85_00, 0, [1_28, 0, 0]],
  ['foundation', 60_00, 40_00, [30, 0, 6_00]],
] as const)(
  'fees on %s for %i cents, %i of them in cash',
  (plan, serviceCents, cashCents, [processingFeeCents, platformFeeCents, commissionCents]) => {
    expect(feesFor({ plan, serviceCents, cashCents })).toEqual({
      processingFeeCents,
      platformFeeCents,
      commissionCents,
    });
  },
);

test('a deposit is fixed or a rounded share, and never above the price', () => {
  expect(depositFor({ priceCents: 45_50, depositType: 'percent', depositValue: 25 })).toBe(11_38);
  expect(depositFor({ priceCents: 15_00, depositType: 'fixed', depositValue: 20_00 })).toBe(15_00);
});

test.each([
  ['45', 45_00],
  [' $45.5 ', 45_50],
  ['.99', 99],
  ['19.', 19_00],
  ['12,50', 12_50],
  ['1,240', 1240_00],
  ['1,240.50', 1240_50],
  ['', null],
  ['.', null],
  ['-5', null],
  ['1.234', null],
  ['1e3', null],
  ['forty', null],
])('"%s" is typed for %s cents', (typed, cents) => {
  expect(parseMoney(typed)).toBe(cents);
});

test('any amount reads back as it is written', () => {
  fc.assert(
    fc.property(fc.nat(1e9), (cents) => void expect(parseMoney(formatMoney(cents))).toBe(cents)),
    { seed: 2027 },
  );
});
