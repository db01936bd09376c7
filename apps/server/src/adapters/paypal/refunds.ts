import { RefundStatus } from '@paypal/paypal-server-sdk';
import type { Refund } from '@paypal/paypal-server-sdk';
import type { RefundState } from '../../interfaces/payments';
import { WHOLE_RESOURCE } from './api';
import type { PayPalApi } from './api';
import { Refusal, requireAccepted } from './errors';
import { toMoney } from './money';
import { getPayments } from './order-state';
import { buildTagFields, parseTag } from './tags';

const REFUSED: RefundState = { ref: null, status: 'failed' };

const STATUSES: Partial<Record<RefundStatus, RefundState['status']>> = {
  [RefundStatus.Completed]: 'succeeded',
  [RefundStatus.Failed]: 'failed',
  [RefundStatus.Cancelled]: 'failed',
};

function toRefundState({ id, status }: Refund): RefundState {
  if (!id || !status) throw new Error('PayPal did not say what became of a refund');
  return { ref: id, status: STATUSES[status] ?? 'pending' };
}

export async function refundOrder(
  api: PayPalApi,
  { key, paymentRef, amountCents }: { key: string; paymentRef: string; amountCents: number },
): Promise<RefundState> {
  const order = requireAccepted(await api.orders((orders) => orders.getOrder({ id: paymentRef })));
  if (!order.purchaseUnits) throw new Error(`PayPal sent only part of order ${paymentRef}`);
  const { captures, refunds } = getPayments(order);
  // The order remembers an earlier try for longer than PayPal remembers its request id.
  const earlier = refunds?.find((refund) => parseTag(refund)?.key === key);
  if (earlier) return toRefundState(earlier);
  const captureId = captures?.[0]?.id;
  if (!captureId) return REFUSED;
  const response = await api.payments((payments) =>
    payments.refundCapturedPayment({
      captureId,
      paypalRequestId: `refund:${key}`,
      prefer: WHOLE_RESOURCE,
      body: { amount: toMoney(amountCents), ...buildTagFields({ about: 'refund', key }) },
    }),
  );
  return response instanceof Refusal ? REFUSED : toRefundState(response);
}

export async function readRefund(api: PayPalApi, ref: string): Promise<RefundState> {
  const response = await api.payments((payments) => payments.getRefund({ refundId: ref }));
  return toRefundState(requireAccepted(response));
}
