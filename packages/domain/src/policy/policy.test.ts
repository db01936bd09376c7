import { expect, test } from 'vitest';
import { HOUR } from '../time/dates';
import { isLateCancel, splitPolicyFee, unsecuredFeeCents } from './policy-fees';
import { policyTerms } from './wording';
import type { TermsSubject } from './wording';

const start = Date.parse('2027-02-02T10:00:00-05:00');
const policy = { cancelWindowHours: 24, lateCancelFeePct: 50, noShowFeePct: 100 };
const when = { start, timezone: 'America/New_York', now: start - 48 * HOUR };

function wording(subject: Partial<TermsSubject>) {
  const terms = policyTerms({
    policy,
    priceCents: 60_00,
    depositCents: 20_00,
    withCard: true,
    when,
    ...subject,
  });
  return terms.map(({ title, detail }) => `${title}. ${detail}`);
}

test("exactly the window's length ahead is still free", () => {
  expect(isLateCancel({ start, now: start - 24 * HOUR, cancelWindowHours: 24 })).toBe(false);
  expect(isLateCancel({ start, now: start - 24 * HOUR + 1, cancelWindowHours: 24 })).toBe(true);
});

test('a fee comes from the deposit first', () => {
  expect(splitPolicyFee({ priceCents: 60_00, feePct: 25, depositCents: 20_00 })).toEqual({
    feeCents: 15_00,
    keptCents: 15_00,
    refundCents: 5_00,
    owedCents: 0,
  });
  expect(splitPolicyFee({ priceCents: 60_00, feePct: 50, depositCents: 20_00 })).toEqual({
    feeCents: 30_00,
    keptCents: 20_00,
    refundCents: 0,
    owedCents: 10_00,
  });
});

test('the policy reads in real dates and dollars', () => {
  expect(wording({})).toEqual([
    'Free until Mon, Feb 1, 10:00 AM. Move it, or cancel and get your $20 back.',
    'After that, $30. Your deposit, plus $10 on your card.',
    "If you don't show, $60. Your deposit, plus $40 on your card.",
  ]);
});

test.each<[string, Partial<TermsSubject>, string]>([
  [
    'before a time is picked',
    { when: null },
    'Free until 24 hours before. Move it, or cancel and get your $20 back.',
  ],
  ['with PayPal', { withCard: false }, 'After that, $30. Your deposit, plus $10 to pay by link.'],
  ['with no deposit', { depositCents: 0 }, 'After that, $30. Charged to your card.'],
  [
    'with a fee under the deposit',
    { policy: { ...policy, lateCancelFeePct: 25 } },
    'After that, $15. From your deposit. You get $5 back.',
  ],
  [
    'with a fee equal to it',
    { depositCents: 30_00 },
    'After that, $30. Your deposit, and nothing more.',
  ],
  [
    'with no fee',
    { policy: { ...policy, noShowFeePct: 0 } },
    "If you don't show, no fee. You get your $20 back.",
  ],
])('%s', (_, subject, line) => {
  expect(wording(subject)).toContain(line);
});

test('nothing is called free once the window has closed', () => {
  expect(wording({ when: { ...when, now: start - HOUR } })[0]).toBe(
    'If you cancel, $30. Your deposit, plus $10 on your card.',
  );
});

test('a fee is unsecured only with neither a deposit nor a card', () => {
  const service = { priceCents: 60_00, depositCents: 0 };
  expect(unsecuredFeeCents({ ...policy, cardRequired: false }, service)).toBe(60_00);
  expect(unsecuredFeeCents({ ...policy, cardRequired: true }, service)).toBe(0);
  expect(
    unsecuredFeeCents({ ...policy, cardRequired: false }, { ...service, depositCents: 5_00 }),
  ).toBe(0);
});
