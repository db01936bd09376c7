import {
  balanceOf,
  billOf,
  bookingTerms,
  isHold,
  isOpen,
  localDate,
  originalBill,
  percentOf,
  SECOND,
  zonedTime,
} from '@fullchair/domain';
import type { BookingDetail, BookingSummary, BookingTerms, MoneyMovement } from '@fullchair/domain';
import { inArray } from 'drizzle-orm';
import type { BookingRow } from '../../db/tables/bookings';
import { refunds } from '../../db/tables/payments';
import type { PaymentRow } from '../../db/tables/payments';
import type { Context } from '../../platform/context';
import { toFormResponse } from '../forms/responses';
import type { StoredBookingFile } from './booking-file';

export function toBookingSummary(
  booking: BookingRow,
  timezone: string,
  now: number,
): BookingSummary {
  const {
    id,
    serviceName,
    servicePriceCents,
    depositCents,
    depositStatus,
    owedCents,
    holdExpiresAt,
  } = booking;
  // A lapsed hold reads as released, whether or not a writer has got to it yet.
  const hasLapsed = (booking.heldUntil ?? Infinity) <= now;
  return {
    id,
    status: hasLapsed ? 'cancelled' : booking.status,
    serviceName,
    servicePriceCents,
    depositCents,
    depositStatus,
    paidCents: booking.paidCents,
    owedCents: hasLapsed ? 0 : owedCents,
    start: zonedTime(booking.start, timezone),
    end: zonedTime(booking.end, timezone),
    isConfirmed: booking.confirmedAt !== null,
    policyPaused: booking.policyPaused,
    isCapturePending:
      !hasLapsed && booking.heldUntil !== null && booking.heldUntil !== holdExpiresAt,
    holdSecondsLeft:
      isHold(booking) && !hasLapsed
        ? Math.max(0, Math.floor(((holdExpiresAt ?? now) - now) / SECOND))
        : null,
  };
}

function getChargeStatus({ paidAt, stage, failure }: PaymentRow): MoneyMovement['status'] | null {
  if (paidAt !== null) return 'succeeded';
  if (stage === 'capturing') return 'pending';
  return failure && 'failed';
}

function getDispute({
  disputeStatus: status,
  disputedCents,
}: PaymentRow): MoneyMovement['dispute'] {
  return status === 'open' || status === 'lost'
    ? { status, amountCents: disputedCents }
    : undefined;
}

/** Payments that were really tried, and refunds, oldest first. */
async function listMoneyMovements(
  ctx: Context,
  { payments, business }: StoredBookingFile,
): Promise<MoneyMovement[]> {
  const refunded = payments.filter(({ refundedCents }) => refundedCents > 0).map(({ id }) => id);
  const refundRows =
    refunded.length > 0
      ? await ctx.db.select().from(refunds).where(inArray(refunds.paymentId, refunded))
      : [];
  const charges = payments.flatMap((payment) => {
    const status = payment.amountCents > 0 ? getChargeStatus(payment) : null;
    const at = payment.paidAt ?? payment.createdAt;
    return status ? [{ ...payment, status, at, dispute: getDispute(payment) }] : [];
  });
  const returns = payments.flatMap(({ id, method }) =>
    refundRows
      .filter(({ paymentId }) => paymentId === id)
      .map((refund) => ({ ...refund, method, kind: 'refund' as const, at: refund.createdAt })),
  );
  return [...charges, ...returns]
    .sort((a, b) => a.at - b.at)
    .map((movement) => ({ ...movement, at: zonedTime(movement.at, business.timezone) }));
}

/** The policy as it applies now, with the deposit that is really held or asked for. */
export function getCurrentTerms(file: StoredBookingFile, now: number): BookingTerms {
  const { paidCents, processingCents, owedCents } = balanceOf(file);
  const depositCents = isOpen(file.booking)
    ? paidCents + processingCents + owedCents
    : file.booking.depositCents;
  return bookingTerms({ ...file, booking: { ...file.booking, depositCents } }, now);
}

export function hasCardTerms({ booking, card }: StoredBookingFile): boolean {
  return Boolean(card && booking.acceptance?.cardTerms);
}

export async function toBookingDetail(
  ctx: Context,
  file: StoredBookingFile,
): Promise<BookingDetail> {
  const { booking, business, card, payments } = file;
  const now = ctx.now();
  const { processingCents, writtenOffCents } = balanceOf(file);
  const isWaiting = booking.owedCents > 0 || isHold(booking);
  return {
    ...toBookingSummary(booking, business.timezone, now),
    serviceId: booking.serviceId,
    today: localDate(now, business.timezone),
    terms: getCurrentTerms(file, now),
    hasCardTerms: hasCardTerms(file),
    isPolicyAccepted: booking.acceptance !== null,
    card,
    originalBill: originalBill(booking),
    bill: billOf(booking),
    processingCents,
    writtenOffCents,
    expectedTaxCents: percentOf(booking.servicePriceCents, business.taxRatePct),
    paymentFailure: isWaiting ? (payments.at(-1)?.failure ?? null) : null,
    forms: file.forms.map((form) => toFormResponse(form, business.timezone)),
    movements: await listMoneyMovements(ctx, file),
    cancellation: booking.cancellation,
  };
}
