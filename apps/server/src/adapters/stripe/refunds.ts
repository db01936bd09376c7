import type Stripe from 'stripe';
import type { RefundState } from '../../interfaces/payments';
import { findByKey, metadataFor } from './keys';
import { loadPayment } from './payment-state';
import { answerTo, isRefusal, LARGEST_PAGE } from './requests';

const REFUSED: RefundState = { ref: null, status: 'failed' };

function refundStateOf({ id: ref, status }: Stripe.Refund): RefundState {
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
    stripe.refunds.list({ payment_intent: intent.id, limit: LARGEST_PAGE }),
    key,
  );
  if (earlier) return refundStateOf(earlier);
  const answer = await answerTo(
    stripe.refunds.create(
      { payment_intent: intent.id, amount: amountCents, metadata: metadataFor(key) },
      { idempotencyKey: `refund:${key}` },
    ),
  );
  return isRefusal(answer) ? REFUSED : refundStateOf(answer);
}

export async function readRefund(stripe: Stripe, ref: string): Promise<RefundState> {
  return refundStateOf(await stripe.refunds.retrieve(ref));
}
