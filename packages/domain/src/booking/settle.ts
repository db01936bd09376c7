import type { LedgerEntry } from '../ledger/position';
import { sumOf } from '../money/cents';
import { totalOf } from '../money/parts';
import {
  balanceOf,
  billOf,
  collectedDeposits,
  collectedPayments,
  isStillDue,
  keptOf,
  refundableOf,
} from './balance';
import { earningsOf, entriesToReach } from './earnings';
import type { Earnings } from './earnings';
import { isOpen } from './records';
import type { BookingFile, DepositStatus, PaymentRecord } from './records';

export interface Settlement<File extends BookingFile> extends Earnings {
  /** The file as it stands once the refunds and entries are recorded. */
  file: File;
  /** Cents to give back, by payment. */
  refunds: Map<string, number>;
  /** Payments that are open for an amount that is no longer due. */
  unwanted: string[];
  entries: LedgerEntry[];
  depositStatus: DepositStatus;
}

/** A dispute lost after the outcome is the pro's loss. One lost before it leaves that amount to pay. */
function applyChargebacks<File extends BookingFile>(file: File): File {
  const payments = file.payments.map((payment) => {
    const { disputeStatus, disputedCents, amountCents, refundedCents, chargedBackCents } = payment;
    const lostCents = disputeStatus === 'lost' ? disputedCents : 0;
    const limitCents = isOpen(file.booking) ? amountCents - refundedCents : chargedBackCents;
    return { ...payment, chargedBackCents: Math.min(lostCents, limitCents) };
  });
  return { ...file, payments };
}

function refundNewestFirst(payments: PaymentRecord[], cents: number): [string, number][] {
  let remaining = cents;
  return [...payments].reverse().flatMap((payment): [string, number][] => {
    const share = Math.min(remaining, refundableOf(payment));
    remaining -= share;
    return share > 0 ? [[payment.id, share]] : [];
  });
}

function refundsDue(file: BookingFile): Map<string, number> {
  const { overpaidCents } = balanceOf(file);
  const collected = collectedPayments(file);
  if (!isOpen(file.booking)) return new Map(refundNewestFirst(collected, overpaidCents));

  // An open booking holds nothing but its deposit, whichever payment came last.
  const extras = collected.filter(({ kind }) => kind !== 'deposit');
  const extraCents = sumOf(extras, keptOf);
  return new Map([
    ...refundNewestFirst(extras, extraCents),
    ...refundNewestFirst(collectedDeposits(file), overpaidCents - extraCents),
  ]);
}

function depositStatusOf(file: BookingFile): DepositStatus {
  const deposits = collectedDeposits(file);
  if (deposits.length === 0) return 'none';
  if (sumOf(deposits, keptOf) === 0) return 'refunded';
  return totalOf(billOf(file.booking)) > 0 ? 'kept' : 'paid';
}

/**
 * Everything that follows from a booking's bill and payments as they now stand. It looks only at
 * the present state, so events may come in any order, and settling twice changes nothing.
 */
export function settle<File extends BookingFile>(file: File, now: number): Settlement<File> {
  const before = applyChargebacks(file);
  const refunds = refundsDue(before);
  const refunded: File = {
    ...before,
    payments: before.payments.map((payment) => ({
      ...payment,
      refundedCents: payment.refundedCents + (refunds.get(payment.id) ?? 0),
    })),
  };
  const earnings = earningsOf(refunded);
  return {
    ...earnings,
    file: { ...refunded, posted: earnings.position },
    refunds,
    unwanted: refunded.payments
      .filter((payment) => payment.stage === 'open' && !isStillDue(refunded, payment, now))
      .map(({ id }) => id),
    entries: entriesToReach(refunded, earnings.position),
    depositStatus: depositStatusOf(refunded),
  };
}
