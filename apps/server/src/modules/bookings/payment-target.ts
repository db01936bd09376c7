import {
  computeTipAfterPayment,
  found,
  isHold,
  isLapsedHold,
  isOpen,
  isStillDue,
  LAST_CHECK_ALLOWANCE,
} from '@fullchair/domain';
import type { BookingEvent } from '@fullchair/domain';
import type { PaymentRow } from '../../db/tables/payments';
import type { PaymentState } from '../../interfaces/payments';
import type { Context } from '../../platform/context';
import { saveCard } from '../payments/cards';
import { tryReconcile } from '../payments/reconcile';
import type { PaymentTargetLoader } from '../payments/reconcile';
import { loadBookingFile } from './booking-file';
import type { StoredBookingFile } from './booking-file';
import { commitChange } from './commit';
import { confirmBooking, releaseHold } from './holds';

function listTransitionEvents(before: PaymentRow, after: PaymentRow): BookingEvent[] {
  const { amountCents, method, disputeStatus, payUrl } = after;
  const about = { actor: payUrl ? 'client' : 'system', detail: { amountCents, method } } as const;
  const events: BookingEvent[] = [];
  if (before.paidAt === null && after.paidAt !== null && amountCents > 0)
    events.push({ ...about, type: 'paid' });
  if (before.failure === null && after.failure !== null) {
    // A capture can fail days after the payer has left the provider's page.
    const actor = before.stage === 'capturing' ? 'system' : about.actor;
    events.push({ ...about, actor, type: 'payment_failed' });
  }
  if (disputeStatus && disputeStatus !== before.disputeStatus) {
    const detail = {
      method,
      amountCents: after.disputedCents || before.disputedCents || amountCents,
    };
    events.push({ type: `dispute_${disputeStatus}`, actor: 'system', detail });
  }
  return events;
}

async function applyToBooking(
  tx: Context,
  held: StoredBookingFile,
  before: PaymentRow,
  after: PaymentRow,
  state: PaymentState,
): Promise<StoredBookingFile> {
  // Money that lands after the hold has gone finds a cancelled booking, and so is refunded.
  const isTooLate = isLapsedHold(held, tx.now() - LAST_CHECK_ALLOWANCE);
  const file = isTooLate ? await releaseHold(tx, held, 'system') : held;

  const isNewlyPaid = before.paidAt === null && state.status === 'succeeded';
  const securesBooking =
    isOpen(file.booking) && !file.card && (after.kind === 'deposit' || after.kind === 'card');
  const card =
    isNewlyPaid && securesBooking && state.card && (await saveCard(tx, state.card, after.payerId));
  const change = {
    changes: {
      ...(card && { savedCardId: card.id }),
      ...(isNewlyPaid && { tipCents: computeTipAfterPayment(file, after) }),
    },
    payments: [after],
    events: listTransitionEvents(before, after),
  };
  return isNewlyPaid && isHold(file.booking)
    ? confirmBooking(tx, file, 'client', change)
    : commitChange(tx, file, change);
}

export const loadBookingTarget: PaymentTargetLoader = async (tx, payment) => {
  const file = await loadBookingFile(tx, found(payment.bookingId));
  return {
    isDue: isStillDue(file, payment, tx.now()),
    apply: (after, state) => applyToBooking(tx, file, payment, after, state),
  };
};

export function reconcileNow(ctx: Context, { payments }: StoredBookingFile): Promise<void> {
  const unsettled = payments.filter(({ stage }) => stage === 'open' || stage === 'capturing');
  return tryReconcile(ctx, unsettled, loadBookingTarget);
}
