import { DAY, HOUR, MINUTE } from '@fullchair/domain';
import { and, eq } from 'drizzle-orm';
import { first, only, total } from '../../db/rows';
import { refunds } from '../../db/tables/payments';
import type { PaymentRow, RefundRow } from '../../db/tables/payments';
import type { RefundState } from '../../interfaces/payments';
import type { Context } from '../../platform/context';
import { enqueueJob } from '../../platform/jobs';
import { savePayment } from './intents';
import { getPaymentProvider } from './providers';

// A bank can send a refund back up to about 30 days after it succeeded.
const LAST_CHECK_AFTER = 31 * DAY;

async function getStatusAfterRefunds(
  tx: Context,
  payment: PaymentRow,
): Promise<PaymentRow['status']> {
  const { returnedCents } = await tx.db
    .select({ returnedCents: total(refunds.amountCents, eq(refunds.status, 'succeeded')) })
    .from(refunds)
    .where(eq(refunds.paymentId, payment.id))
    .then(only);
  return returnedCents === payment.amountCents ? 'refunded' : 'succeeded';
}

/** Records a refund and queues it. Cash is handed back on the spot. */
export async function intendRefund(
  tx: Context,
  payment: PaymentRow,
  amountCents: number,
): Promise<void> {
  const isCash = payment.method === 'cash';
  const refund = await tx.db
    .insert(refunds)
    .values({
      paymentId: payment.id,
      amountCents,
      status: isCash ? 'succeeded' : 'pending',
      createdAt: tx.now(),
    })
    .returning()
    .then(only);
  const status = await getStatusAfterRefunds(tx, payment);
  await savePayment(tx, payment.id, { status, refundedCents: payment.refundedCents + amountCents });
  if (!isCash) await enqueueJob(tx, 'applyRefund', { refundId: refund.id });
}

/** Null when it isn't time to ask: a retry is still to come, or a dispute holds the money. */
export async function syncRefundWithProvider(
  ctx: Context,
  refund: RefundRow,
  payment: PaymentRow,
): Promise<RefundState | null> {
  const provider = getPaymentProvider(ctx, payment.method);
  if (refund.providerRef) return provider.readRefund(refund.providerRef);
  if (!payment.providerRef || payment.disputedCents > 0 || (refund.retryAt ?? 0) > ctx.now())
    return null;
  const key = `${refund.id}:${refund.attempt}`;
  return provider.refund({ key, paymentRef: payment.providerRef, amountCents: refund.amountCents });
}

/** Stores what the provider said, unless the refund has moved on since it was read. */
export async function recordRefundState(
  tx: Context,
  refund: RefundRow,
  payment: PaymentRow,
  { ref, status }: RefundState,
): Promise<RefundRow | undefined> {
  const retryAt = tx.now() + Math.min(7 * DAY, HOUR * 4 ** refund.attempt);
  const next =
    status === 'failed'
      ? { providerRef: null, attempt: refund.attempt + 1, retryAt }
      : { providerRef: ref };
  const after = await tx.db
    .update(refunds)
    .set({ status, ...next })
    .where(
      and(
        eq(refunds.id, refund.id),
        eq(refunds.attempt, refund.attempt),
        eq(refunds.status, refund.status),
      ),
    )
    .returning()
    .then(first);
  if (after)
    await savePayment(tx, payment.id, { status: await getStatusAfterRefunds(tx, payment) });
  return after;
}

export async function scheduleRefundCheck(
  ctx: Context,
  refund: RefundRow,
  payment: PaymentRow,
): Promise<void> {
  const now = ctx.now();
  const triedAt = refund.retryAt ?? refund.createdAt;
  const soon = now + Math.min(DAY, MINUTE + Math.max(0, now - triedAt) / 2);
  const runAt = {
    succeeded: triedAt + LAST_CHECK_AFTER,
    pending: soon,
    failed: Math.max(triedAt, soon),
  }[refund.status];
  if (runAt > now && payment.disputeStatus !== 'lost')
    await enqueueJob(ctx, 'applyRefund', { refundId: refund.id }, runAt);
}
