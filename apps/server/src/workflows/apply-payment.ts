import { appLinks, DAY, found, Refusal } from '@fullchair/domain';
import { z } from 'zod';
import type { PaymentRow } from '../db/tables/payments';
import { bookingDebt } from '../modules/bookings/debt';
import { loadPayment } from '../modules/payments/intents';
import { reconcile, reconcileQuietly } from '../modules/payments/reconcile';
import type { DebtLoader } from '../modules/payments/reconcile';
import { planDebt } from '../modules/plans/debt';
import type { Context } from '../platform/context';
import type { JobPayloads } from '../platform/jobs';
import { backToApp } from '../platform/pages';
import type { Pages } from '../platform/pages';
import { sign, unsign } from '../platform/signing';

const debtOf: DebtLoader = (tx, payment, business) =>
  (payment.bookingId ? bookingDebt : planDebt)(tx, payment, business);

/** Webhooks and the checks for stragglers run this. The return page runs the same routine. */
export async function applyPayment(
  ctx: Context,
  { paymentId }: JobPayloads['applyPayment'],
): Promise<void> {
  await reconcile(ctx, await loadPayment(ctx, paymentId), debtOf);
}

function screenOf(ctx: Context, { bookingId: id, payerId, returnTo }: PaymentRow): string {
  if (!id) return appLinks[returnTo ?? 'plan']();
  return `${appLinks.visit(payerId ? id : sign(ctx.settings, 'booking', id))}?returned=1`;
}

export const paymentReturnPage: Pages = (app, ctx) => {
  const params = z.object({ signed: z.string() });
  app.get('/return/payment/:signed', { schema: { params } }, async (request, reply) => {
    const payment = await loadPayment(
      ctx,
      found(unsign(ctx.settings, 'payment', request.params.signed)),
    );
    if (ctx.now() > payment.createdAt + DAY) throw new Refusal('link_expired');
    await reconcileQuietly(ctx, [payment], debtOf);
    return backToApp(reply, ctx.settings, payment.surface ?? 'web', screenOf(ctx, payment));
  });
};
