import { isCapturing } from '@fullchair/domain';
import type { Context } from '../../platform/context';
import { saveCard } from '../payments/cards';
import { tryReconcile } from '../payments/reconcile';
import type { PaymentTargetLoader } from '../payments/reconcile';
import { intendRefund } from '../payments/refunds';
import {
  findUnpaidInvoice,
  listUnsettledPlanPayments,
  recordPaid,
  reportFailure,
  saveSubscription,
} from './invoices';

export const loadPlanTarget: PaymentTargetLoader = async (tx, payment, business) => {
  const unpaid = await findUnpaidInvoice(tx, business.id);
  const invoice = unpaid?.id === payment.invoiceId ? unpaid : undefined;
  const isBeingPaid = isCapturing({ payments: await listUnsettledPlanPayments(tx, business.id) });
  return {
    isDue: payment.kind === 'card' || (invoice !== undefined && !isBeingPaid),
    async apply(after, state) {
      tx.live.publish([business.ownerId], 'business');
      const isAutomatic = after.payerId === null;
      if (state.status === 'closed' && isAutomatic && invoice) await reportFailure(tx, invoice);
      if (state.status !== 'succeeded' || payment.paidAt !== null) return;

      if (state.card && !isAutomatic) {
        await saveSubscription(tx, business.id, {
          cardId: (await saveCard(tx, state.card, after.payerId)).id,
        });
      }
      if (invoice) await recordPaid(tx, invoice);
      else if (after.amountCents > 0) await intendRefund(tx, after, after.amountCents);
    },
  };
};

export async function reconcilePlan(ctx: Context, businessId: string): Promise<void> {
  await tryReconcile(ctx, await listUnsettledPlanPayments(ctx, businessId), loadPlanTarget);
}
