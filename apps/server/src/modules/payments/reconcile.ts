import type { BusinessRow } from '../../db/tables/businesses';
import type { PaymentRow } from '../../db/tables/payments';
import type { PaymentState } from '../../interfaces/payments';
import type { Context } from '../../platform/context';
import { withBusinessLock } from '../businesses/lock';
import { loadPayment, savePayment, scheduleNextCheck } from './intents';
import { computePaymentChanges } from './progress';
import { syncWithProvider } from './provider-sync';

/** The booking or invoice that a payment is for, loaded under the business's lock. */
interface PaymentTarget {
  isDue: boolean;
  /** Updates the booking or invoice after the payment has changed. */
  apply(after: PaymentRow, state: PaymentState): Promise<unknown>;
}

export type PaymentTargetLoader = (
  tx: Context,
  payment: PaymentRow,
  business: BusinessRow,
) => Promise<PaymentTarget>;

function isSame(one: PaymentRow, other: PaymentRow): boolean {
  return (
    one.stage === other.stage &&
    one.status === other.status &&
    one.disputeStatus === other.disputeStatus
  );
}

/** Reads the provider's state and applies it, until there is nothing more to do for now. */
export async function reconcile(
  ctx: Context,
  payment: PaymentRow,
  loadTarget: PaymentTargetLoader,
): Promise<void> {
  if (payment.method === 'cash') return;
  const state = await syncWithProvider(ctx, payment);

  const next = await withBusinessLock(ctx, payment.businessId, async (tx, business) => {
    const current = await loadPayment(tx, payment.id);
    // Someone else applied an answer while we waited for ours, which may now be the older one.
    if (!isSame(current, payment)) return current;

    const target = await loadTarget(tx, current, business);
    const changes = computePaymentChanges(current, state, target.isDue, tx.now());
    const after = await scheduleNextCheck(
      tx,
      changes ? await savePayment(tx, current.id, changes) : current,
    );
    if (changes) await target.apply(after, state);
    return after.stage !== current.stage && after.stage !== 'settled' ? after : null;
  });
  if (next) await reconcile(ctx, next, loadTarget);
}

/** Reconciles during a request. An error is only logged, since each payment's job retries. */
export async function tryReconcile(
  ctx: Context,
  payments: PaymentRow[],
  loadTarget: PaymentTargetLoader,
): Promise<void> {
  for (const payment of payments) {
    await reconcile(ctx, payment, loadTarget).catch((err: unknown) =>
      ctx.log.error({ err }, 'payment left to its job'),
    );
  }
}
