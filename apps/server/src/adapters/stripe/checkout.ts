import type Stripe from 'stripe';
import type { ChargeOutcome, OpenRequest } from '../../interfaces/payments';
import { buildMetadata } from './keys';
import { isPageOpen, listIntentExpansions, loadPayment, toChargeOutcome } from './payment-state';
import { catchRefusal, CURRENCY, isRefusal } from './requests';

type SessionParams = Stripe.Checkout.SessionCreateParams;

const MAX_CUSTOM_TEXT_LENGTH = 1200;

function buildAmountParams({
  key,
  amountCents,
  description,
  cardTerms,
}: OpenRequest): SessionParams {
  const intent = { description, metadata: buildMetadata(key) };
  if (amountCents === 0) return { mode: 'setup', setup_intent_data: intent };
  const price = {
    currency: CURRENCY,
    unit_amount: amountCents,
    product_data: { name: description },
  };
  return {
    mode: 'payment',
    line_items: [{ quantity: 1, price_data: price }],
    payment_intent_data: {
      ...intent,
      capture_method: 'manual',
      setup_future_usage: cardTerms ? 'off_session' : undefined,
    },
  };
}

function buildPayerParams({ customerRef, payerEmail, amountCents }: OpenRequest): SessionParams {
  if (!customerRef) return { customer_creation: 'always', customer_email: payerEmail ?? undefined };
  if (amountCents === 0) return { customer: customerRef };
  return {
    customer: customerRef,
    // A card saved while paying is "limited", which Checkout hides unless asked.
    saved_payment_method_options: { allow_redisplay_filters: ['always', 'limited'] },
  };
}

function buildTermsParams({ cardTerms }: OpenRequest): SessionParams {
  if (!cardTerms) return {};
  const fits = cardTerms.length <= MAX_CUSTOM_TEXT_LENGTH;
  const message = fits
    ? cardTerms
    : `${[...cardTerms].slice(0, MAX_CUSTOM_TEXT_LENGTH - 1).join('')}…`;
  return { custom_text: { submit: { message } } };
}

/** Sets no `expires_at`: Stripe refuses a repeated key whose parameters have changed. */
export async function openCheckout(
  stripe: Stripe,
  request: OpenRequest,
): Promise<{ ref: string; url: string }> {
  const { id, url } = await stripe.checkout.sessions.create(
    {
      ...buildAmountParams(request),
      ...buildPayerParams(request),
      ...buildTermsParams(request),
      allowed_payment_method_types: ['card'],
      metadata: buildMetadata(request.key),
      success_url: request.returnUrl,
      cancel_url: request.returnUrl,
    },
    { idempotencyKey: `open:${request.key}` },
  );
  if (!url) throw new Error(`Stripe gave ${id} no page`);
  return { ref: id, url };
}

/** Each step is refused if the payer or a capture got there first, so each reads again. */
export async function abandonCheckout(stripe: Stripe, ref: string): Promise<ChargeOutcome> {
  let payment = await loadPayment(stripe, ref);
  if (isPageOpen(payment)) {
    await catchRefusal(stripe.checkout.sessions.expire(ref));
    payment = await loadPayment(stripe, ref);
  }
  if (payment.intent?.status === 'requires_capture') {
    await catchRefusal(stripe.paymentIntents.cancel(payment.intent.id));
    payment = await loadPayment(stripe, ref);
  }
  if (isPageOpen(payment)) throw new Error(`Stripe has not closed ${ref} yet`);
  return toChargeOutcome(stripe, payment);
}

/**
 * An intent can be captured only once, so each try takes a fresh idempotency key from the SDK.
 * Under a fixed key, one stored 500 would block the capture, and hold the slot, for a day.
 */
export async function captureCheckout(stripe: Stripe, ref: string): Promise<ChargeOutcome> {
  const payment = await loadPayment(stripe, ref);
  if (payment.intent?.status === 'requires_capture') {
    const intent = await catchRefusal(
      stripe.paymentIntents.capture(payment.intent.id, { expand: listIntentExpansions() }),
    );
    if (!isRefusal(intent)) return toChargeOutcome(stripe, { ...payment, intent });
  } else if (!isPageOpen(payment)) {
    return toChargeOutcome(stripe, payment);
  }
  const outcome = await abandonCheckout(stripe, ref);
  return outcome.status === 'closed' ? { status: 'closed', reason: 'declined' } : outcome;
}
