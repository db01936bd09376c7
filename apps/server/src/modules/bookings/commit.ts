import type { BookingEvent, Settlement } from '@fullchair/domain';
import {
  balanceOf,
  DAY,
  found,
  heldUntil,
  isOpen,
  localDate,
  OUTCOME_WARNING_DAYS,
  settle,
  totalFees,
  withBooking,
} from '@fullchair/domain';
import { eq, sql } from 'drizzle-orm';
import type { BookingRow } from '../../db/tables/bookings';
import { businesses } from '../../db/tables/businesses';
import type { PaymentRow } from '../../db/tables/payments';
import { walkIns } from '../../db/tables/trades';
import type { Context } from '../../platform/context';
import { dequeueJob, enqueueJob } from '../../platform/jobs';
import { scheduleReview } from '../businesses/schedule-review';
import { recountClients } from '../clients/recount';
import { postEntries } from '../ledger/entries';
import { intendToClose, savePayment } from '../payments/intents';
import { intendRefund } from '../payments/refunds';
import { bookingWriter, isCancelled, withPayments } from './booking-file';
import type { StoredBookingFile } from './booking-file';
import { recordEvents } from './history';
import { rescheduleReminders } from './reminder-schedule';

export interface Change {
  changes?: Partial<BookingRow>;
  /** Payments that the caller has just written. */
  payments?: PaymentRow[];
  events?: BookingEvent[];
}

async function storePayments(
  tx: Context,
  file: StoredBookingFile,
  settlement: Settlement<StoredBookingFile>,
): Promise<void> {
  for (const payment of file.payments) {
    const refundCents = settlement.refunds.get(payment.id);
    const fees = settlement.feesByPayment.get(payment.id);
    const { chargedBackCents } = found(
      settlement.file.payments.find(({ id }) => id === payment.id),
    );
    if (chargedBackCents !== payment.chargedBackCents)
      await savePayment(tx, payment.id, { chargedBackCents });
    if (refundCents) await intendRefund(tx, payment, refundCents);
    if (fees && totalFees(fees) + totalFees(payment) > 0) await savePayment(tx, payment.id, fees);
  }
  for (const paymentId of settlement.unwanted) await intendToClose(tx, paymentId);
}

function deriveColumns(
  before: BookingRow,
  { file, depositStatus }: Settlement<StoredBookingFile>,
): Partial<BookingRow> {
  const { booking, business } = file;
  const isRevised = booking.start !== before.start || isCancelled(booking) !== isCancelled(before);
  const visitedAt = Math.min(booking.start, booking.outcomeAt ?? booking.start);
  const { paidCents, owedCents } = balanceOf(file);
  return {
    depositStatus,
    heldUntil: heldUntil(file),
    paidCents,
    owedCents,
    sequence: before.sequence + Number(isRevised),
    visitDate: booking.status === 'completed' ? localDate(visitedAt, business.timezone) : null,
  };
}

async function scheduleFollowUps(
  tx: Context,
  before: BookingRow,
  { booking: after, business }: StoredBookingFile,
): Promise<void> {
  const bookingId = after.id;
  if (after.heldUntil !== null && after.heldUntil !== before.heldUntil) {
    await enqueueJob(tx, 'endHold', { bookingId }, after.heldUntil);
  }
  const awaitedStart = (booking: BookingRow): number | null =>
    isOpen(booking) && booking.confirmedAt !== null ? booking.start : null;
  const start = awaitedStart(after);
  if (start !== awaitedStart(before)) {
    await scheduleReview(tx, business);
    if (start === null) await dequeueJob(tx, 'chaseOutcome', { bookingId });
    else await enqueueJob(tx, 'chaseOutcome', { bookingId }, start + OUTCOME_WARNING_DAYS * DAY);
  }
  await rescheduleReminders(tx, before, after);
}

async function recordOutcome(tx: Context, before: BookingRow, after: BookingRow): Promise<void> {
  if (isOpen(before) && isOpen(after)) return;
  if (after.clientId) await recountClients(tx, [after.clientId]);
  if (after.source === 'walk_in') {
    await tx.db
      .update(walkIns)
      .set({ status: after.status === 'completed' ? 'done' : 'left' })
      .where(eq(walkIns.bookingId, after.id));
  }
  if (after.status === 'completed' && before.status !== 'completed') {
    const completedBookingCount = sql`${businesses.completedBookingCount} + 1`;
    await tx.db
      .update(businesses)
      .set({ completedBookingCount })
      .where(eq(businesses.id, after.businessId));
  }
}

/**
 * The one way a booking changes. It stores the change with all that follows from it: refunds,
 * ledger entries, history, emails, reminders and totals. The caller holds the business's lock.
 */
export async function commitChange(
  tx: Context,
  before: StoredBookingFile,
  { changes = {}, payments = [], events = [] }: Change,
): Promise<StoredBookingFile> {
  const changed = withPayments(withBooking(before, changes), payments);
  const settlement = settle(changed, tx.now());
  const derived = deriveColumns(before.booking, settlement);
  const after = withBooking(settlement.file, derived);

  await bookingWriter.update(tx.db, after.booking.id, { ...changes, ...derived });
  await storePayments(tx, changed, settlement);
  const about = { bookingId: after.booking.id, plan: after.booking.plan ?? before.booking.plan };
  await postEntries(tx, after.business, about, settlement.entries);
  await recordEvents(tx, after, events);
  await scheduleFollowUps(tx, before.booking, after);
  await recordOutcome(tx, before.booking, after.booking);
  tx.live.publish([after.business.ownerId, after.account?.id], 'bookings');
  return after;
}
