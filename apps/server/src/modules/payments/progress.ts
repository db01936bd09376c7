import { DAY, HOUR, MINUTE, SECOND } from '@fullchair/domain';
import type { PaymentRow } from '../../db/tables/payments';
import type { PaymentState } from '../../interfaces/payments';

const PAY_PAGE_TTL_MS = 30 * MINUTE;
const POLL_INTERVAL_MS = 30 * SECOND;

// A dispute's webhook can be lost too. Card networks allow disputes for about 120 days.
const DISPUTE_CHECK_DAYS = [7, 30, 75, 125];

/** How a payment changes, given what its provider says. Null when it doesn't. */
export function computePaymentChanges(
  payment: PaymentRow,
  state: PaymentState,
  isDue: boolean,
  now: number,
): Partial<PaymentRow> | null {
  if (state.status === 'succeeded') {
    const disputeStatus = state.dispute?.status ?? null;
    const disputedCents = state.dispute && disputeStatus !== 'won' ? state.dispute.amountCents : 0;
    if (payment.paidAt === null) {
      return {
        stage: 'settled',
        status: 'succeeded',
        failure: null,
        paidAt: now,
        disputeStatus,
        disputedCents,
      };
    }
    const hasChanged =
      disputeStatus !== payment.disputeStatus || disputedCents !== payment.disputedCents;
    // Providers stop listing old disputes, which doesn't undo them.
    return hasChanged && state.dispute ? { disputeStatus, disputedCents } : null;
  }
  if (payment.paidAt !== null) return null;
  // An approval that lands after we gave up would tie up the payer's money for days.
  if (payment.stage === 'settled') return state.status === 'approved' ? { stage: 'closing' } : null;
  if (state.status === 'closed') {
    return {
      stage: 'settled',
      status: 'failed',
      failure: state.reason === 'abandoned' ? payment.failure : state.reason,
    };
  }
  if (payment.stage !== 'open') return null;
  if (state.status === 'processing' || (state.status === 'approved' && isDue)) {
    return { stage: 'capturing', status: 'pending', failure: null };
  }
  if (!isDue || now >= payment.createdAt + PAY_PAGE_TTL_MS) return { stage: 'closing' };
  return state.status === 'declined' && !payment.failure
    ? { status: 'failed', failure: 'declined' }
    : null;
}

/** When to ask the provider again, in case its webhook never comes. */
export function getNextCheckAt(payment: PaymentRow, now: number): number | null {
  const { stage, createdAt, paidAt, amountCents, disputeStatus } = payment;
  if (stage === 'open') return now + POLL_INTERVAL_MS;
  if (stage !== 'settled') return now + Math.min(HOUR, POLL_INTERVAL_MS + (now - createdAt) / 4);
  if (disputeStatus === 'open') return now + DAY;
  if (paidAt === null || amountCents === 0) return null;
  return (
    DISPUTE_CHECK_DAYS.map((days) => paidAt + days * DAY).find((checkAt) => checkAt > now) ?? null
  );
}
