import fc from 'fast-check';
import { expect, test } from 'vitest';
import { NO_POSITION } from '../ledger/position';
import type { LedgerEntry } from '../ledger/position';
import { percentOf, sumOf } from '../money/cents';
import { totalFees } from '../money/fees';
import { NO_PARTS, totalOf } from '../money/parts';
import { PLAN_RATES, PLANS } from '../plans/plans';
import { Refusal } from '../refusals';
import { HOUR } from '../time/dates';
import { proActions, requireOpen } from './actions';
import { canAddTip, computeTipAfterPayment } from './added-tip';
import { amountDue, billOf, collectedPayments, keptOf, nextPaymentKind } from './balance';
import { centsToCollect, COLLECTION_WAYS, decide } from './decide';
import type { Command } from './decide';
import { quoteOf } from './quote';
import { DISPUTE_STATUSES, isOpen, withBooking } from './records';
import type { BookingFile, PaymentRecord } from './records';
import { settle } from './settle';
import { acceptanceOf } from './terms';

const start = Date.parse('2027-02-02T15:00:00Z');
const cents = fc.oneof(fc.nat(150_00), fc.nat(120));
const percent = fc.nat(100);

function buildFile(
  terms: Record<'price' | 'deposit' | 'late' | 'noShow' | 'tax', number>,
): BookingFile {
  const business = {
    name: 'Gloss',
    timezone: 'America/New_York',
    taxRatePct: terms.tax,
    payoutsEnabled: true,
  };
  const agreed = {
    start,
    servicePriceCents: terms.price,
    depositCents: Math.min(terms.deposit, terms.price),
    policy: { cancelWindowHours: 24, lateCancelFeePct: terms.late, noShowFeePct: terms.noShow },
  };
  const acceptance = acceptanceOf(
    { booking: agreed, business },
    { at: 0, via: 'account', withCard: true },
  );
  const unbilled = {
    outcomeAt: null,
    plan: null,
    billedCents: 0,
    tipCents: 0,
    taxCents: 0,
    credited: NO_PARTS,
  };
  return {
    booking: {
      ...agreed,
      ...unbilled,
      status: 'booked',
      end: start + HOUR,
      confirmedAt: 0,
      holdExpiresAt: null,
      acceptance,
      policyPaused: false,
      source: 'online',
    },
    business,
    payments: [],
    card: { brand: 'Visa', last4: '4242' },
    posted: NO_POSITION,
    paperwork: null,
  };
}

const files = fc
  .record({
    price: cents,
    deposit: cents,
    late: percent,
    noShow: percent,
    tax: fc.constantFrom(0, 8.875),
  })
  .map(buildFile);

const commands = fc.oneof<fc.Arbitrary<Command>[]>(
  fc.record({
    action: fc.constant('complete'),
    priceCents: cents,
    tipCents: fc.oneof(fc.constant(0), cents),
    collect: fc.constantFrom(...COLLECTION_WAYS),
  }),
  fc.record({ action: fc.constant('cancel'), askedBy: fc.constantFrom('client', 'pro') }),
  fc.record({ action: fc.constant('reduceFee'), feeCents: cents }),
  fc.record({ action: fc.constant('refund'), serviceCents: fc.nat(30_00), tipCents: fc.nat(100) }),
  fc.record({ action: fc.constantFrom('markNoShow', 'undoNoShow') }),
  fc.record({ action: fc.constantFrom('chargeCard', 'recordCash', 'forgive') }),
);

const steps = fc.oneof(
  { weight: 4, arbitrary: fc.record({ command: commands, plan: fc.constantFrom(...PLANS) }) },
  {
    weight: 2,
    arbitrary: fc.record({ approve: fc.constantFrom('card', 'paypal'), tipCents: cents }),
  },
  {
    weight: 4,
    arbitrary: fc.record({ resolve: fc.nat(), succeeds: fc.constantFrom(true, true, false) }),
  },
  {
    weight: 1,
    arbitrary: fc.record({ dispute: fc.nat(), status: fc.constantFrom(...DISPUTE_STATUSES) }),
  },
);

type Step = typeof steps extends fc.Arbitrary<infer Value> ? Value : never;

function addPayment(
  file: BookingFile,
  payment: Pick<PaymentRecord, 'method' | 'kind' | 'amountCents'> & Partial<PaymentRecord>,
  now: number,
): BookingFile {
  const state =
    payment.method === 'cash'
      ? { stage: 'settled' as const, paidAt: now }
      : { stage: 'capturing' as const, paidAt: null };
  const added = {
    addedTipCents: 0,
    ...payment,
    ...state,
    id: String(now),
    refundedCents: 0,
    disputeStatus: null,
    disputedCents: 0,
    chargedBackCents: 0,
  };
  return payment.amountCents === 0 ? file : { ...file, payments: [...file.payments, added] };
}

function updatePayment(
  file: BookingFile,
  candidates: readonly PaymentRecord[],
  index: number,
  change: (payment: PaymentRecord) => Partial<PaymentRecord>,
) {
  const picked = candidates[index % candidates.length];
  return {
    ...file,
    payments: file.payments.map((payment) =>
      payment === picked ? { ...payment, ...change(payment) } : payment,
    ),
  };
}

function applyStep(file: BookingFile, step: Step, now: number): BookingFile {
  if ('approve' in step) {
    const { kind = 'deposit', amountCents = 0 } = amountDue(file) ?? {};
    const addedTipCents = canAddTip(file) ? step.tipCents : 0;
    return addPayment(
      file,
      { kind, amountCents: amountCents + addedTipCents, addedTipCents, method: step.approve },
      now,
    );
  }
  if ('resolve' in step) {
    // A payment that was given up on can still turn out to have been captured.
    const unpaid = file.payments.filter(({ paidAt }) => paidAt === null);
    const payment = unpaid[step.resolve % unpaid.length];
    const tipCents =
      payment && step.succeeds ? computeTipAfterPayment(file, payment) : file.booking.tipCents;
    return updatePayment(withBooking(file, { tipCents }), unpaid, step.resolve, () => ({
      stage: 'settled',
      paidAt: step.succeeds ? now : null,
    }));
  }
  if ('dispute' in step) {
    const online = collectedPayments(file).filter(({ method }) => method !== 'cash');
    return updatePayment(file, online, step.dispute, ({ amountCents }) => ({
      disputeStatus: step.status,
      disputedCents: step.status === 'won' ? 0 : amountCents,
    }));
  }
  try {
    requireOpen(proActions(file, now)[step.command.action]);
    const decision = decide(file, step.command, { now, plan: step.plan, isTimeFree: now % 3 > 0 });
    const { amounts } = quoteOf(file, decision, now);
    const decided = withBooking(file, decision.changes);
    const method = decision.collect === 'cash' ? 'cash' : 'card';
    const collecting = addPayment(
      decided,
      {
        method,
        kind: nextPaymentKind(decided.booking),
        amountCents: centsToCollect(decided, decision.collect),
      },
      now,
    );
    expect(sumOf([...settle(collecting, now).refunds.values()], Number), 'the quote is kept').toBe(
      amounts.refundCents,
    );
    return collecting;
  } catch (error) {
    if (error instanceof Refusal) return file;
    throw error;
  }
}

function expectEveryCentAccountedFor(file: BookingFile, ledger: LedgerEntry[]) {
  const { booking } = file;
  const posted = (name: Exclude<keyof LedgerEntry, 'kind'>) =>
    sumOf(ledger, (entry) => entry[name]);
  const online = collectedPayments(file).filter(({ method }) => method !== 'cash');
  const undisputed = sumOf(
    online.filter(({ disputedCents }) => disputedCents === 0),
    keptOf,
  );
  const held = isOpen(booking) ? undisputed : 0;

  expect(
    held + sumOf(ledger, totalFees) + posted('payableCents'),
    "what isn't refunded or disputed is held, a fee or the pro's",
  ).toBe(undisputed);
  expect(held).toBeLessThanOrEqual(booking.depositCents);
  expect(posted('payableCents'), 'nothing uncollected is payable').toBeLessThanOrEqual(
    undisputed - held,
  );
  expect(posted('takingsCents')).toBeLessThanOrEqual(totalOf(billOf(booking)));
  expect(
    Math.min(...Object.values(billOf(booking)), ...file.payments.map(keptOf)),
  ).toBeGreaterThanOrEqual(0);

  const service = posted('serviceCents');
  const rates = PLAN_RATES[booking.plan ?? 'icon'];
  expect(service, 'no tip or tax counts as service money').toBeLessThanOrEqual(
    billOf(booking).serviceCents,
  );
  expect(posted('commissionCents')).toBe(percentOf(service, rates.commissionPct));
  expect(posted('platformFeeCents')).toBe(percentOf(service, rates.platformFeePct));
  expect(posted('processingFeeCents')).toBeLessThanOrEqual(percentOf(service, 1.5));
  if (posted('cashCents') === 0) expect(posted('processingFeeCents')).toBe(percentOf(service, 1.5));
}

test('every cent is accounted for after any run of payments, cash, refunds, disputes and outcomes', () => {
  const kindsSeen = new Set<string>();
  fc.assert(
    fc.property(files, fc.array(steps, { minLength: 8, maxLength: 25 }), (initial, run) => {
      const ledger: LedgerEntry[] = [];
      run.reduce((file, step, index) => {
        const now = start + HOUR + index;
        const settlement = settle(applyStep(file, step, now), now);
        ledger.push(...settlement.entries);
        expectEveryCentAccountedFor(settlement.file, ledger);
        expect(sumOf([...settlement.feesByPayment.values()], totalFees)).toBe(
          sumOf(ledger, totalFees),
        );
        expect(settle(settlement.file, now), 'settling twice changes nothing').toMatchObject({
          entries: [],
          refunds: new Map(),
        });
        return settlement.file;
      }, initial);
      for (const { kind } of ledger) kindsSeen.add(kind);
    }),
    { seed: 2027, numRuns: 400 },
  );
  expect([...kindsSeen].sort()).toEqual([
    'dispute',
    'fee_waiver',
    'no_show_undone',
    'policy_fee',
    'refund',
    'sale',
  ]);
});

test.each([
  [5_00, 5_00],
  [20, 20],
  [20_30, 20_00],
])(
  'with 30 cents of $20.30 written off, a refund of %i cents returns %i',
  (serviceCents, expectedCents) => {
    const at = { now: start + HOUR, plan: 'icon', isTimeFree: false } as const;
    const booked = addPayment(
      buildFile({ price: 20_30, deposit: 20_00, late: 50, noShow: 100, tax: 0 }),
      { method: 'cash', kind: 'deposit', amountCents: 20_00 },
      start,
    );
    const completed = withBooking(booked, {
      status: 'completed',
      billedCents: 20_30,
      plan: at.plan,
    });

    const decision = decide(completed, { action: 'refund', serviceCents, tipCents: 0 }, at);

    expect(quoteOf(completed, decision, at.now).amounts.refundCents).toBe(expectedCents);
  },
);

test('a tip that is captured after its balance was paid another way stays off the bill', () => {
  const completed = withBooking(
    buildFile({ price: 60_00, deposit: 0, late: 50, noShow: 100, tax: 0 }),
    { status: 'completed', billedCents: 60_00 },
  );
  const paidInCash = addPayment(
    completed,
    { method: 'cash', kind: 'balance', amountCents: 60_00 },
    start,
  );
  const file = addPayment(
    paidInCash,
    { method: 'card', kind: 'balance', amountCents: 70_00, addedTipCents: 10_00 },
    start + 1,
  );

  expect(computeTipAfterPayment(file, file.payments[1]!)).toBe(0);
});
