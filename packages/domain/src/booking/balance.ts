import { SMALLEST_CHARGE_CENTS, sumOf } from '../money/cents';
import { NO_PARTS, subtractParts, totalOf } from '../money/parts';
import type { Parts } from '../money/parts';
import { isCapturing, isHold, isLapsedHold, LAST_CHECK_ALLOWANCE } from './hold';
import { isOpen } from './records';
import type { BookingFile, BookingRecord, PaymentKind, PaymentRecord } from './records';

/** Where a client stands on one booking. */
interface Balance {
  /** Collected, less refunds. */
  paidCents: number;
  /** Being taken right now. */
  processingCents: number;
  owedCents: number;
  /** A remainder too small for any provider to charge. */
  writtenOffCents: number;
  /** Paid beyond the bill, and so due back. */
  overpaidCents: number;
}

export interface AmountDue {
  kind: PaymentKind;
  amountCents: number;
}

export function originalBill(booking: BookingRecord): Parts {
  const { billedCents, taxCents, tipCents } = booking;
  return { serviceCents: billedCents, taxCents, tipCents };
}

/** What the client should end up having paid. There is no bill before the outcome. */
export function billOf(booking: BookingRecord): Parts {
  return isOpen(booking) ? NO_PARTS : subtractParts(originalBill(booking), booking.credited);
}

export function keptOf(payment: PaymentRecord): number {
  return payment.amountCents - payment.refundedCents - payment.chargedBackCents;
}

/** Oldest first. */
export function collectedPayments<Payment extends PaymentRecord>(file: {
  payments: readonly Payment[];
}): Payment[] {
  return file.payments
    .filter(({ paidAt }) => paidAt !== null)
    .sort((a, b) => (a.paidAt ?? 0) - (b.paidAt ?? 0));
}

export function collectedDeposits(file: BookingFile): PaymentRecord[] {
  return collectedPayments(file).filter(({ kind }) => kind === 'deposit');
}

export function refundableOf(payment: PaymentRecord): number {
  return payment.disputedCents > 0 ? 0 : keptOf(payment);
}

function expectedCents(file: BookingFile): number {
  const { booking } = file;
  if (!isOpen(booking)) return totalOf(billOf(booking));
  return Math.min(booking.depositCents, sumOf(collectedDeposits(file), keptOf));
}

export function balanceOf(file: BookingFile): Balance {
  const paidCents = sumOf(collectedPayments(file), keptOf);
  const capturing = file.payments.filter(({ stage }) => stage === 'capturing');
  const processingCents = sumOf(capturing, ({ amountCents }) => amountCents);
  const expected = expectedCents(file);
  // A deposit is asked for once, even if part of it went back before a no-show was undone.
  const awaitsDeposit = isOpen(file.booking) && collectedDeposits(file).length === 0;
  const unpaid = awaitsDeposit ? file.booking.depositCents : expected - paidCents;
  const shortCents = Math.max(0, unpaid - processingCents);
  const writtenOffCents = shortCents < SMALLEST_CHARGE_CENTS ? shortCents : 0;
  return {
    paidCents,
    processingCents,
    owedCents: shortCents - writtenOffCents,
    writtenOffCents,
    overpaidCents: Math.max(0, paidCents - expected),
  };
}

export function nextPaymentKind(booking: BookingRecord): PaymentKind {
  if (isOpen(booking)) return 'deposit';
  return booking.status === 'completed' ? 'balance' : 'fee';
}

/** The one payment that the booking is waiting for. */
export function amountDue(file: BookingFile): AmountDue | null {
  const { booking } = file;
  if (isHold(booking) && booking.depositCents === 0 && !isCapturing(file)) {
    return { kind: 'card', amountCents: 0 };
  }
  const { owedCents } = balanceOf(file);
  return owedCents > 0 ? { kind: nextPaymentKind(booking), amountCents: owedCents } : null;
}

/** An approval is captured only if this holds, so a late or second one costs the payer nothing. */
export function isStillDue(file: BookingFile, payment: PaymentRecord, now: number): boolean {
  const due = amountDue(file);
  return (
    due?.kind === payment.kind &&
    due.amountCents === payment.amountCents - payment.addedTipCents &&
    !isLapsedHold(file, now - LAST_CHECK_ALLOWANCE)
  );
}
