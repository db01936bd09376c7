import type { BookingEvent } from '@fullchair/domain';
import { eq } from 'drizzle-orm';
import { only } from '../db/rows';
import { payments, refunds } from '../db/tables/payments';
import type { PaymentRow, RefundRow } from '../db/tables/payments';
import { loadBookingFile } from '../modules/bookings/booking-file';
import { commitChange } from '../modules/bookings/commit';
import { withBusinessLock } from '../modules/businesses/lock';
import {
  recordRefundState,
  scheduleRefundCheck,
  syncRefundWithProvider,
} from '../modules/payments/refunds';
import type { Context } from '../platform/context';
import type { JobPayloads } from '../platform/jobs';

function listTransitionEvents(
  before: RefundRow,
  after: RefundRow,
  { method }: PaymentRow,
): BookingEvent[] {
  const about = { actor: 'system', detail: { amountCents: after.amountCents, method } } as const;
  if (after.status === 'succeeded' && before.status !== 'succeeded')
    return [{ ...about, type: 'refund_sent' }];
  // People hear of the delay once, not at every retry.
  return after.status === 'failed' && before.attempt === 0
    ? [{ ...about, type: 'refund_failed' }]
    : [];
}

/** Sends a refund or reads how it went, and keeps at it until the money is back. */
export async function applyRefund(
  ctx: Context,
  { refundId }: JobPayloads['applyRefund'],
): Promise<void> {
  const { refund, payment } = await ctx.db
    .select({ refund: refunds, payment: payments })
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .where(eq(refunds.id, refundId))
    .then(only);
  const state = await syncRefundWithProvider(ctx, refund, payment);

  await withBusinessLock(ctx, payment.businessId, async (tx) => {
    const after = state ? await recordRefundState(tx, refund, payment, state) : refund;
    if (!after) return;
    await scheduleRefundCheck(tx, after, payment);
    if (!payment.bookingId) return;
    await commitChange(tx, await loadBookingFile(tx, payment.bookingId), {
      events: listTransitionEvents(refund, after, payment),
    });
  });
}
