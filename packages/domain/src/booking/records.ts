import type { Position } from '../ledger/position';
import type { Parts } from '../money/parts';
import type { Plan } from '../plans/plans';
import type { FeePolicy } from '../policy/policy-fees';
import type { Term } from '../policy/wording';

export const BOOKING_STATUSES = [
  'booked',
  'checked_in',
  'completed',
  'cancelled',
  'late_cancelled',
  'no_show',
] as const;
export const BOOKING_SOURCES = ['online', 'manual', 'walk_in'] as const;
export const DEPOSIT_STATUSES = ['none', 'paid', 'refunded', 'kept'] as const;
export const ONLINE_METHODS = ['card', 'paypal'] as const;
export const PAYMENT_METHODS = [...ONLINE_METHODS, 'cash'] as const;
/** A payment of kind "card" is for nothing: it only saves a card. */
export const PAYMENT_KINDS = ['deposit', 'balance', 'fee', 'plan', 'card'] as const;
export const PAYMENT_STATUSES = ['pending', 'succeeded', 'failed', 'refunded'] as const;
export const DISPUTE_STATUSES = ['open', 'won', 'lost'] as const;
export const REFUND_STATUSES = ['pending', 'succeeded', 'failed'] as const;

export type DisputeStatus = (typeof DISPUTE_STATUSES)[number];
export type BookingStatus = (typeof BOOKING_STATUSES)[number];
export type DepositStatus = (typeof DEPOSIT_STATUSES)[number];
export type OnlineMethod = (typeof ONLINE_METHODS)[number];
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
export type PaymentKind = (typeof PAYMENT_KINDS)[number];

/**
 * What we mean to do with a payment next.
 * - open: wait for the payer to approve it.
 * - capturing: take the money.
 * - closing: tell the provider that it is no longer wanted.
 * - settled: nothing.
 */
export type PaymentStage = 'open' | 'capturing' | 'closing' | 'settled';

/** What a client agreed to, word for word. */
export interface Acceptance {
  at: number;
  via: 'account' | 'link';
  /** The booking's start as it then was. */
  start: number;
  terms: Term[];
  /** Null unless they agreed to a saved card. */
  cardTerms: string | null;
  lateCancelFeeCents: number;
  noShowFeeCents: number;
}

export interface BookingRecord {
  status: BookingStatus;
  source: (typeof BOOKING_SOURCES)[number];
  start: number;
  end: number;
  servicePriceCents: number;
  depositCents: number;
  policy: FeePolicy;
  /** Null on a hold. */
  confirmedAt: number | null;
  holdExpiresAt: number | null;
  acceptance: Acceptance | null;
  /** The pro moved it and the client has yet to accept the new time, so no fee or mark applies. */
  policyPaused: boolean;
  outcomeAt: number | null;
  /** The plan in force at the outcome. */
  plan: Plan | null;
  /** The final price or the policy fee. */
  billedCents: number;
  tipCents: number;
  taxCents: number;
  /** What the pro has since refunded or forgiven. */
  credited: Parts;
}

export interface PaymentRecord {
  id: string;
  method: PaymentMethod;
  kind: PaymentKind;
  stage: PaymentStage;
  amountCents: number;
  /** The part of `amountCents` that the payer added as a tip. */
  addedTipCents: number;
  /** Null until the money is collected. */
  paidAt: number | null;
  /** Every refund that was decided, whether or not the provider has finished it. */
  refundedCents: number;
  disputeStatus: DisputeStatus | null;
  /** Taken back by a dispute that is open or lost. */
  disputedCents: number;
  /** The part of `disputedCents` that was lost before the outcome, and so no longer counts as paid. */
  chargedBackCents: number;
}

/** All that the rules need to know about one booking. */
export interface BookingFile {
  booking: BookingRecord;
  business: { name: string; timezone: string; taxRatePct: number; payoutsEnabled: boolean };
  payments: readonly PaymentRecord[];
  card: { brand: string; last4: string } | null;
  /** Null unless the trade can't start without these. */
  paperwork: { isConsentSigned: boolean; isIdChecked: boolean } | null;
  /** The sum of the booking's ledger entries so far. */
  posted: Position;
}

export function isOpen({ status }: { status: BookingStatus }): boolean {
  return status === 'booked' || status === 'checked_in';
}

export function hasPolicyFee({ status }: { status: BookingStatus }): boolean {
  return status === 'late_cancelled' || status === 'no_show';
}

export function withBooking<File extends BookingFile>(
  file: File,
  changes: Partial<File['booking']>,
): File {
  return { ...file, booking: { ...file.booking, ...changes } };
}
