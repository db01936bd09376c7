import { RefundStatus } from '@paypal/paypal-server-sdk';
import type { Refund } from '@paypal/paypal-server-sdk';
import type { RefundState } from '../../interfaces/payments';
import { WHOLE_RESOURCE } from './api';
import type { PayPalApi } from './api';
import { accepted, Refusal } from './errors';
import { toMoney } from './money';
import { paymentsOn } from './order-state';
import { tagFields, tagOn } from './tags';

const REFUSED: RefundState = { ref: null, status: 'failed' };

const STATUSES: Partial<Record<RefundStatus, RefundState['status']>> = {
  [RefundStatus.Completed]: 'succeeded',
  [RefundStatus.Failed]: 'failed',
  [RefundStatus.Cancelled]: 'failed',
};

function refundStateOf({ id, status }: Refund): RefundState {
  if (!id || !status) throw new Error('PayPal did not say what became of a refund');
  return { ref: id, status: STATUSES[status] ?? 'pending' };
}

export async function refundOrder(
  api: PayPalApi,
  { key, paymentRef, amountCents }: { key: string; paymentRef: string; amountCents: number },
): Promise<RefundState> {
  const order = accepted(await api.orders((orders) => orders.getOrder({ id: paymentRef })));
  if (!order.purchaseUnits) throw new Error(`PayPal sent only part of order ${paymentRef}`);
  const { captures, refunds } = paymentsOn(order);
  // The order remembers an earlier try for longer than PayPal remembers its request id.
  const earlier = refunds?.find((refund) => tagOn(refund)?.key === key);
  if (earlier) return refundStateOf(earlier);
  const captureId = captures?.[0]?.id;
  if (!captureId) return REFUSED;
  const answer = await api.payments((payments) =>
    payments.refundCapturedPayment({
      captureId,
      paypalRequestId: `refund:${key}`,
      prefer: WHOLE_RESOURCE,
      body: { amount: toMoney(amountCents), ...tagFields({ about: 'refund', key }) },
    }),
  );
  return answer instanceof Refusal ? REFUSED : refundStateOf(answer);
}

export async function readRefund(api: PayPalApi, ref: string): Promise<RefundState> {
  const answer = await api.payments((payments) => payments.getRefund({ refundId: ref }));
  return refundStateOf(accepted(answer));
}
