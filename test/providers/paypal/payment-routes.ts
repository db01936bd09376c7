import { z } from 'zod';
import { ok } from '../loopback';
import type { Call, Reply, Routes } from '../loopback';
import { MALFORMED, NOT_FOUND, orderBody, unprocessable, written } from './http';
import { centsOf, keptCents, newId } from './store';
import type { Order, PayPalStore, Refund } from './store';

const label = z.string().min(1).max(127);
const labelled = z.object({
  amount: z.object({ currency_code: z.literal('USD'), value: z.string().regex(/^\d+\.\d\d$/) }),
  invoice_id: label.optional(),
  custom_id: label.optional(),
});
const newOrder = z.object({
  intent: z.literal('CAPTURE'),
  purchase_units: z.tuple([labelled]),
  payment_source: z.object({
    paypal: z.object({
      experience_context: z.object({ return_url: z.url(), cancel_url: z.url() }),
    }),
  }),
});
const invoicePatch = z.tuple([
  z.object({
    op: z.literal('replace'),
    path: z.literal("/purchase_units/@reference_id=='default'/invoice_id"),
    value: label,
  }),
]);

function patch(call: Call, order: Order): Reply {
  const [change] = invoicePatch.parse(JSON.parse(call.body));
  if (order.status === 'COMPLETED') return unprocessable('ORDER_ALREADY_COMPLETED');
  order.unit.invoice_id = change.value;
  return { status: 204 };
}

function capture(call: Call, order: Order): Reply {
  if (order.status === 'COMPLETED') return unprocessable('ORDER_ALREADY_CAPTURED');
  if (order.status !== 'APPROVED') return unprocessable('ORDER_NOT_APPROVED');
  if (order.onCapture === 'failed') return unprocessable('INSTRUMENT_DECLINED');
  const status = order.onCapture === 'pending' ? 'PENDING' : 'COMPLETED';
  order.capture = { ...order.unit, id: newId(), status };
  order.status = 'COMPLETED';
  return written(call, orderBody(order));
}

export function paymentRoutes(store: PayPalStore): Routes {
  type Handle = (call: Call, order: Order) => Reply;
  const finding =
    (find: (id: string) => Order | undefined) => (handle: Handle) => (call: Call, id: string) => {
      const order = find(id);
      return order ? handle(call, order) : NOT_FOUND;
    };
  const byOrder = finding((id) => store.orders[id]);
  const byCapture = finding((id) => store.orderCapturedAs(id));

  function create(call: Call): Reply {
    const unit = newOrder.safeParse(JSON.parse(call.body)).data?.purchase_units[0];
    if (!unit) return MALFORMED;
    const id = newId();
    store.orders[id] = { id, status: 'PAYER_ACTION_REQUIRED', unit, refunds: [], disputes: [] };
    return written(call, orderBody(store.orders[id]));
  }

  function refund(call: Call, order: Order): Reply {
    const request = labelled.parse(JSON.parse(call.body));
    if (store.refundPolicy === 'refused') return unprocessable('REFUND_FAILED_INSUFFICIENT_FUNDS');
    if (keptCents(order) === 0) return unprocessable('CAPTURE_FULLY_REFUNDED');
    if (centsOf(request) > keptCents(order)) return unprocessable('REFUND_AMOUNT_EXCEEDED');
    const status = store.refundPolicy === 'pending' ? 'PENDING' : 'COMPLETED';
    const made: Refund = { ...request, id: newId(), status };
    order.refunds.push(made);
    store.captureOf(order.id).status = keptCents(order) > 0 ? 'PARTIALLY_REFUNDED' : 'REFUNDED';
    return written(call, made);
  }

  return {
    'POST /v2/checkout/orders': create,
    'GET /v2/checkout/orders/:id': byOrder((_call, order) => ok(orderBody(order))),
    'PATCH /v2/checkout/orders/:id': byOrder(patch),
    'POST /v2/checkout/orders/:id/capture': byOrder(capture),

    'GET /v2/payments/captures/:id': byCapture((_call, order) => ok(order.capture)),
    'POST /v2/payments/captures/:id/refund': byCapture(refund),
    'GET /v2/payments/refunds/:id': (_call, id) => ok(store.refund(id)),

    // The list holds summaries, without outcomes.
    'GET /v1/customer/disputes': ({ query }) => {
      const disputes = store.orderCapturedAs(query.get('disputed_transaction_id'))?.disputes ?? [];
      return ok({ items: disputes.map(({ dispute_id, status }) => ({ dispute_id, status })) });
    },
    'GET /v1/customer/disputes/:id': (_call, id) => {
      const disputes = Object.values(store.orders).flatMap((order) => order.disputes);
      return ok(disputes.find((dispute) => dispute.dispute_id === id));
    },
  };
}
