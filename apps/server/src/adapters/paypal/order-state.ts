import { CaptureStatus, OrderStatus } from '@paypal/paypal-server-sdk';
import type { Order, PaymentCollection } from '@paypal/paypal-server-sdk';
import type { ChargeOutcome, PaymentState } from '../../interfaces/payments';
import type { PayPalApi } from './api';
import { findDispute } from './disputes';
import { nullIfMissing } from './errors';

/** PayPal can't cancel an order. This invoice id tells all our processes never to capture it. */
export function buildClosedInvoiceId(ref: string): string {
  return `closed:${ref}`;
}

export function getPayments(order: Order): PaymentCollection {
  return order.purchaseUnits?.[0]?.payments ?? {};
}

/** A completed order can hold a declined payment, so only its capture tells. */
export function toChargeOutcome(order: Order): ChargeOutcome {
  switch (getPayments(order).captures?.[0]?.status) {
    case CaptureStatus.Completed:
    case CaptureStatus.PartiallyRefunded:
    case CaptureStatus.Refunded:
      return { status: 'succeeded', card: null, dispute: null };
    case CaptureStatus.Pending:
      return { status: 'processing' };
    case CaptureStatus.Declined:
    case CaptureStatus.Failed:
      return { status: 'closed', reason: 'declined' };
    default:
      throw new Error(`PayPal did not say what became of order ${order.id}`);
  }
}

function toPaymentState(ref: string, order: Order): PaymentState {
  if (order.status === OrderStatus.Completed) return toChargeOutcome(order);
  const isMarkedClosed = order.purchaseUnits?.[0]?.invoiceId === buildClosedInvoiceId(ref);
  if (isMarkedClosed || order.status === OrderStatus.Voided) {
    return { status: 'closed', reason: 'abandoned' };
  }
  if (!order.status) throw new Error(`PayPal gave order ${ref} no status`);
  return { status: order.status === OrderStatus.Approved ? 'approved' : 'awaiting' };
}

export async function readOrder(api: PayPalApi, ref: string): Promise<PaymentState> {
  const order = nullIfMissing(await api.orders((orders) => orders.getOrder({ id: ref })));
  // PayPal drops an order that is not captured within a few hours.
  if (!order) return { status: 'closed', reason: 'abandoned' };
  const state = toPaymentState(ref, order);
  const payments = getPayments(order);
  const captureId = payments.captures?.[0]?.id;
  if (state.status !== 'succeeded' || !captureId) return state;
  return { ...state, dispute: await findDispute(api, captureId, payments) };
}
