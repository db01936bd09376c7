import { proceedsOf } from '../ledger/position';
import type { Position } from '../ledger/position';
import { formatMoney, sumOf } from '../money/cents';
import { totalOf } from '../money/parts';
import type { Parts } from '../money/parts';
import type { Plan } from '../plans/plans';
import { Refusal } from '../refusals';
import { balanceOf, billOf, collectedPayments, nextPaymentKind, refundableOf } from './balance';
import { centsToCollect, collectionObstacles } from './decide';
import type { CollectionWay, Decision } from './decide';
import { earningsOf } from './earnings';
import { withBooking } from './records';
import type { BookingFile, BookingStatus, PaymentRecord } from './records';
import { settle } from './settle';

/** What a change means for the client's pocket. A confirmation sends these back. */
export interface Amounts {
  /** Of what was paid before. */
  keptCents: number;
  refundCents: number;
  /** The part of `refundCents` that was paid in cash, which the pro returns by hand. */
  cashRefundCents: number;
  cardCents: number;
  cashCents: number;
  owedCents: number;
}

export interface Breakdown extends Position {
  plan: Plan;
  proceedsCents: number;
}

export interface Quote {
  status: BookingStatus;
  bill: Parts;
  amounts: Amounts;
  writtenOffCents: number;
  /** What the pro has once the whole bill is collected. Null with no outcome. */
  breakdown: Breakdown | null;
  obstacles: Record<CollectionWay, string | null>;
}

export function breakdownOf(plan: Plan | null, position: Position): Breakdown | null {
  return plan && { ...position, plan, proceedsCents: proceedsOf(position) };
}

function paidInFull(file: BookingFile, way: CollectionWay): BookingFile {
  const { owedCents, processingCents } = balanceOf(file);
  const payment = (method: PaymentRecord['method'], amountCents: number): PaymentRecord => ({
    id: method,
    method,
    amountCents,
    addedTipCents: 0,
    kind: nextPaymentKind(file.booking),
    stage: 'settled',
    paidAt: Number.MAX_SAFE_INTEGER,
    refundedCents: 0,
    disputeStatus: null,
    disputedCents: 0,
    chargedBackCents: 0,
  });
  const rest =
    way === 'cash' ? payment('cash', centsToCollect(file, way)) : payment('card', owedCents);
  return { ...file, payments: [...file.payments, payment('card', processingCents), rest] };
}

/** A dry run of a decision through the same `settle` that would carry it out. */
export function quoteOf(before: BookingFile, { changes, collect }: Decision, now: number): Quote {
  const { file, refunds } = settle(withBooking(before, changes), now);
  const balance = balanceOf(file);
  const collected = centsToCollect(file, collect);
  const isRefund = file.booking.status === 'completed' && !changes.status;
  if (isRefund && balance.overpaidCents > balanceOf(before).overpaidCents) {
    throw Refusal.ofField(
      'serviceCents',
      `Part of that is disputed, so at most ${formatMoney(sumOf(collectedPayments(before), refundableOf))} can be refunded, tax included.`,
    );
  }
  const bill = billOf(file.booking);
  return {
    status: file.booking.status,
    bill,
    amounts: {
      keptCents: Math.min(balance.paidCents, totalOf(bill)),
      refundCents: sumOf([...refunds.values()], (cents) => cents),
      cashRefundCents: sumOf(file.payments, ({ id, method }) =>
        method === 'cash' ? (refunds.get(id) ?? 0) : 0,
      ),
      cardCents: collect === 'saved_card' ? collected : 0,
      cashCents: collect === 'cash' ? collected : 0,
      owedCents: collect === 'link' ? balance.owedCents : 0,
    },
    writtenOffCents: collect === 'cash' ? 0 : balance.writtenOffCents,
    breakdown: breakdownOf(file.booking.plan, earningsOf(paidInFull(file, collect)).position),
    obstacles: collectionObstacles(file, now),
  };
}

/** Refuses a decision whose amounts aren't the ones shown, or that can't be collected as asked. */
export function requireAsQuoted(quote: Quote, collect: CollectionWay, shown: Amounts): void {
  const names = Object.keys(quote.amounts) as (keyof Amounts)[];
  if (names.some((name) => quote.amounts[name] !== shown[name]))
    throw new Refusal('amount_changed');
  const obstacle = quote.obstacles[collect];
  if (obstacle && quote.amounts.cardCents > 0) throw new Refusal('action_closed', obstacle);
}
