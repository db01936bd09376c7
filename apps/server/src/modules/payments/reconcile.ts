import type { BusinessRow } from '../../db/tables/businesses';
import type { PaymentRow } from '../../db/tables/payments';
import type { PaymentState } from '../../interfaces/payments';
import type { Context } from '../../platform/context';
import { withBusinessLock } from '../businesses/lock';
import { askProvider } from './ask-provider';
import { followUp, loadPayment, savePayment } from './intents';
import { advance } from './progress';

/** What a payment is for, loaded under the business's lock. */
interface Debt {
  isDue: boolean;
  /** Carries a change in the payment through to what it is for. */
  apply(after: PaymentRow, state: PaymentState): Promise<unknown>;
}

export type DebtLoader = (tx: Context, payment: PaymentRow, business: BusinessRow) => Promise<Debt>;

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
  loadDebt: DebtLoader,
): Promise<void> {
  if (payment.method === 'cash') return;
  const state = await askProvider(ctx, payment);

  const next = await withBusinessLock(ctx, payment.businessId, async (tx, business) => {
    const current = await loadPayment(tx, payment.id);
    // Someone else applied an answer while we waited for ours, which may now be the older one.
    if (!isSame(current, payment)) return current;

    const debt = await loadDebt(tx, current, business);
    const changes = advance(current, state, debt.isDue, tx.now());
    const after = await followUp(
      tx,
      changes ? await savePayment(tx, current.id, changes) : current,
    );
    if (changes) await debt.apply(after, state);
    return after.stage !== current.stage && after.stage !== 'settled' ? after : null;
  });
  if (next) await reconcile(ctx, next, loadDebt);
}

/** For someone who is waiting: a failure is only logged, since each payment's job will try again. */
export async function reconcileQuietly(
  ctx: Context,
  payments: PaymentRow[],
  loadDebt: DebtLoader,
): Promise<void> {
  for (const payment of payments) {
    await reconcile(ctx, payment, loadDebt).catch((err: unknown) =>
      ctx.log.error({ err }, 'payment left to its job'),
    );
  }
}
