import {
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
import { reconcileQuietly } from '../payments/reconcile';
import type { DebtLoader } from '../payments/reconcile';
import { commitChange } from './commit';
import { loadFile } from './file';
import type { StoredFile } from './file';
import { confirmBooking, releaseHold } from './holds';

function eventsBetween(before: PaymentRow, after: PaymentRow): BookingEvent[] {
  const { amountCents, method, disputeStatus, payUrl } = after;
  const about = { actor: payUrl ? 'client' : 'system', detail: { amountCents, method } } as const;
  const events: BookingEvent[] = [];
  if (before.paidAt === null && after.paidAt !== null && amountCents > 0)
    events.push({ ...about, type: 'paid' });
  if (before.failure === null && after.failure !== null)
    events.push({ ...about, type: 'payment_failed' });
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
  held: StoredFile,
  before: PaymentRow,
  after: PaymentRow,
  state: PaymentState,
): Promise<StoredFile> {
  // Money that lands after the hold has gone finds a cancelled booking, and so is refunded.
  const isTooLate = isLapsedHold(held, tx.now() - LAST_CHECK_ALLOWANCE);
  const file = isTooLate ? await releaseHold(tx, held, 'system') : held;

  const isNewlyPaid = before.paidAt === null && state.status === 'succeeded';
  const securesBooking =
    isOpen(file.booking) && !file.card && (after.kind === 'deposit' || after.kind === 'card');
  const card =
    isNewlyPaid && securesBooking && state.card && (await saveCard(tx, state.card, after.payerId));
  const change = {
    changes: card ? { savedCardId: card.id } : {},
    payments: [after],
    events: eventsBetween(before, after),
  };
  return isNewlyPaid && isHold(file.booking)
    ? confirmBooking(tx, file, 'client', change)
    : commitChange(tx, file, change);
}

export const bookingDebt: DebtLoader = async (tx, payment) => {
  const file = await loadFile(tx, found(payment.bookingId));
  return {
    isDue: isStillDue(file, payment, tx.now()),
    apply: (after, state) => applyToBooking(tx, file, payment, after, state),
  };
};

export function reconcileNow(ctx: Context, { payments }: StoredFile): Promise<void> {
  const unsettled = payments.filter(({ stage }) => stage === 'open' || stage === 'capturing');
  return reconcileQuietly(ctx, unsettled, bookingDebt);
}
