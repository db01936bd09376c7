import {
  CheckoutPaymentIntent,
  PatchOp,
  PayeePaymentMethodPreference,
  PaypalExperienceUserAction,
  PaypalWalletContextShippingPreference,
} from '@paypal/paypal-server-sdk';
import type { OrderRequest } from '@paypal/paypal-server-sdk';
import type { ChargeOutcome, OpenRequest, PaymentState } from '../../interfaces/payments';
import { WHOLE_RESOURCE } from './api';
import type { PayPalApi } from './api';
import { Refusal, requireAccepted } from './errors';
import { toMoney } from './money';
import { buildClosedInvoiceId, readOrder, toChargeOutcome } from './order-state';
import { buildTagFields } from './tags';

type ClosingReason = Extract<ChargeOutcome, { status: 'closed' }>['reason'];

const APPROVAL_LINKS = ['payer-action', 'approve'];
const CAPTURED_ISSUES = ['ORDER_ALREADY_CAPTURED', 'ORDER_ALREADY_COMPLETED'];

function buildOrderRequest({
  key,
  amountCents,
  description,
  returnUrl,
}: OpenRequest): OrderRequest {
  return {
    intent: CheckoutPaymentIntent.Capture,
    purchaseUnits: [
      { amount: toMoney(amountCents), description, ...buildTagFields({ about: 'payment', key }) },
    ],
    paymentSource: {
      paypal: {
        experienceContext: {
          returnUrl,
          cancelUrl: returnUrl,
          userAction: PaypalExperienceUserAction.PayNow,
          shippingPreference: PaypalWalletContextShippingPreference.NoShipping,
          // An eCheck would keep a slot waiting for days.
          paymentMethodPreference: PayeePaymentMethodPreference.ImmediatePaymentRequired,
        },
      },
    },
  };
}

export async function openOrder(
  api: PayPalApi,
  request: OpenRequest,
): Promise<{ ref: string; url: string }> {
  const { id, links } = requireAccepted(
    await api.orders((orders) =>
      orders.createOrder({
        body: buildOrderRequest(request),
        paypalRequestId: `open:${request.key}`,
      }),
    ),
  );
  const url = links?.find(({ rel }) => APPROVAL_LINKS.includes(rel))?.href;
  if (!id || !url) throw new Error(`PayPal gave payment ${request.key} no page`);
  return { ref: id, url };
}

function isOutcome(state: PaymentState): state is ChargeOutcome {
  return state.status === 'succeeded' || state.status === 'processing' || state.status === 'closed';
}

function isAlreadyCaptured(response: unknown): boolean {
  return response instanceof Refusal && CAPTURED_ISSUES.includes(response.issue);
}

async function readCaptured(api: PayPalApi, ref: string): Promise<ChargeOutcome> {
  const state = await readOrder(api, ref);
  if (!isOutcome(state)) throw new Error(`PayPal does not show the capture of order ${ref} yet`);
  return state;
}

async function closeOrder(
  api: PayPalApi,
  ref: string,
  reason: ClosingReason,
): Promise<ChargeOutcome> {
  const path = "/purchase_units/@reference_id=='default'/invoice_id";
  const response = await api.orders((orders) =>
    orders.patchOrder({
      id: ref,
      body: [{ op: PatchOp.Replace, path, value: buildClosedInvoiceId(ref) }],
    }),
  );
  if (isAlreadyCaptured(response)) return readCaptured(api, ref);
  const state = await readOrder(api, ref);
  const hasMoneyMoved = state.status === 'succeeded' || state.status === 'processing';
  return hasMoneyMoved ? state : { status: 'closed', reason };
}

export async function abandonOrder(api: PayPalApi, ref: string): Promise<ChargeOutcome> {
  const state = await readOrder(api, ref);
  return isOutcome(state) ? state : closeOrder(api, ref, 'abandoned');
}

export async function captureOrder(
  api: PayPalApi,
  { key, ref }: { key: string; ref: string },
): Promise<ChargeOutcome> {
  const state = await readOrder(api, ref);
  if (isOutcome(state)) return state;
  if (state.status !== 'approved') return closeOrder(api, ref, 'declined');
  const response = await api.orders((orders) =>
    orders.captureOrder({ id: ref, paypalRequestId: `capture:${key}`, prefer: WHOLE_RESOURCE }),
  );
  if (!(response instanceof Refusal)) return toChargeOutcome(response);
  if (isAlreadyCaptured(response)) return readCaptured(api, ref);
  const needsPayer = response.issue === 'PAYER_ACTION_REQUIRED';
  return closeOrder(api, ref, needsPayer ? 'authentication_required' : 'declined');
}
