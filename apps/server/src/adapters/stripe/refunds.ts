import type Stripe from 'stripe';
import type { RefundState } from '../../interfaces/payments';
import { buildMetadata, findByKey } from './keys';
import { loadPayment } from './payment-state';
import { catchRefusal, isRefusal, MAX_PAGE_SIZE } from './requests';

const REFUSED: RefundState = { ref: null, status: 'failed' };

function toRefundState({ id: ref, status }: Stripe.Refund): RefundState {
  if (status === 'succeeded') return { ref, status };
  return { ref, status: status === 'failed' || status === 'canceled' ? 'failed' : 'pending' };
}

export async function refundPayment(
  stripe: Stripe,
  { key, paymentRef, amountCents }: { key: string; paymentRef: string; amountCents: number },
): Promise<RefundState> {
  const { intent } = await loadPayment(stripe, paymentRef);
  if (intent?.status !== 'succeeded') return REFUSED;
  const earlier = await findByKey(
    stripe.refunds.list({ payment_intent: intent.id, limit: MAX_PAGE_SIZE }),
    key,
  );
  if (earlier) return toRefundState(earlier);
  const response = await catchRefusal(
    stripe.refunds.create(
      { payment_intent: intent.id, amount: amountCents, metadata: buildMetadata(key) },
      { idempotencyKey: `refund:${key}` },
    ),
  );
  return isRefusal(response) ? REFUSED : toRefundState(response);
}

export async function readRefund(stripe: Stripe, ref: string): Promise<RefundState> {
  return toRefundState(await stripe.refunds.retrieve(ref));
}
