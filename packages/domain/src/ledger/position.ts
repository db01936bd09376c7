import { feesAdded, NO_FEES, totalFees } from '../money/fees';
import type { Fees } from '../money/fees';
import { NO_PARTS, subtractParts, totalOf } from '../money/parts';
import type { Parts } from '../money/parts';

/** What a booking has earned and what that costs. A ledger entry is a change in it. */
export interface Position extends Parts, Fees {
  /** The part of all this that the pro took in cash, and so holds already. */
  cashCents: number;
  disputedCents: number;
}

export const NO_POSITION: Position = { ...NO_PARTS, ...NO_FEES, cashCents: 0, disputedCents: 0 };

export const LEDGER_KINDS = [
  'sale',
  'policy_fee',
  'fee_waiver',
  'no_show_undone',
  'refund',
  'dispute',
  'subscription',
  'transfer',
] as const;

export type LedgerKind = (typeof LEDGER_KINDS)[number];

export interface LedgerEntry extends Position {
  kind: LedgerKind;
  takingsCents: number;
  payableCents: number;
  /** A plan's price, which is charged to the pro's card and not taken from their balance. */
  subscriptionCents?: number;
}

export function takingsOf(position: Position): number {
  return totalOf(position) - position.disputedCents;
}

/** What the pro is left with, in the bank and in hand. */
export function proceedsOf(position: Position): number {
  return takingsOf(position) - totalFees(position);
}

export function positionChange(before: Position, after: Position): Position {
  return {
    ...subtractParts(after, before),
    ...feesAdded(before, after),
    cashCents: after.cashCents - before.cashCents,
    disputedCents: after.disputedCents - before.disputedCents,
  };
}

export function entryOf(kind: LedgerKind, change: Position): LedgerEntry {
  return {
    ...change,
    kind,
    takingsCents: takingsOf(change),
    payableCents: proceedsOf(change) - change.cashCents,
  };
}

export function transferEntry(amountCents: number): LedgerEntry {
  return { ...NO_POSITION, kind: 'transfer', takingsCents: 0, payableCents: -amountCents };
}

export function subscriptionEntry(subscriptionCents: number): LedgerEntry {
  return { ...entryOf('subscription', NO_POSITION), subscriptionCents };
}
