import { appLinks, DAY, found, Refusal } from '@fullchair/domain';
import { z } from 'zod';
import type { PaymentRow } from '../db/tables/payments';
import { loadBookingTarget } from '../modules/bookings/payment-target';
import { loadPayment } from '../modules/payments/intents';
import { reconcile, tryReconcile } from '../modules/payments/reconcile';
import type { PaymentTargetLoader } from '../modules/payments/reconcile';
import { loadPlanTarget } from '../modules/plans/payment-target';
import type { Context } from '../platform/context';
import type { JobPayloads } from '../platform/jobs';
import { redirectToApp } from '../platform/pages';
import type { Pages } from '../platform/pages';
import { sign, unsign } from '../platform/signing';

const loadPaymentTarget: PaymentTargetLoader = (tx, payment, business) =>
  (payment.bookingId ? loadBookingTarget : loadPlanTarget)(tx, payment, business);

/** The job behind webhooks and polling. The return page also calls `reconcile`. */
export async function applyPayment(
  ctx: Context,
  { paymentId }: JobPayloads['applyPayment'],
): Promise<void> {
  await reconcile(ctx, await loadPayment(ctx, paymentId), loadPaymentTarget);
}

function getReturnPath(ctx: Context, { bookingId: id, payerId, returnTo }: PaymentRow): string {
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
    await tryReconcile(ctx, [payment], loadPaymentTarget);
    return redirectToApp(
      reply,
      ctx.settings,
      payment.surface ?? 'web',
      getReturnPath(ctx, payment),
    );
  });
};
