import Stripe from 'stripe';
import type { CardProvider, PayoutProvider } from '../../interfaces/payments';
import { abandonCheckout, captureCheckout, openCheckout } from './checkout';
import { loadPayment, toPaymentState } from './payment-state';
import { createStripePayouts } from './payouts';
import { readRefund, refundPayment } from './refunds';
import { chargeSavedCard, forgetCard } from './saved-cards';
import { verifyWebhook } from './webhooks';

interface StripeSettings {
  secretKey: string;
  /** One for each endpoint registered with Stripe. */
  webhookSecrets: string[];
}

/** A call times out after 8.5 seconds with its retry, within the app's own request timeout. */
const TIMEOUT_CONFIG: Stripe.StripeConfig = { timeout: 4000, maxNetworkRetries: 1 };

export function createStripe(
  { secretKey, webhookSecrets }: StripeSettings,
  sdkOptions: Stripe.StripeConfig = {},
): { card: CardProvider; payouts: PayoutProvider } {
  const stripe = new Stripe(secretKey, { ...TIMEOUT_CONFIG, telemetry: false, ...sdkOptions });
  const endpoint = { secrets: webhookSecrets, isLive: secretKey.includes('_live_') };
  return {
    card: {
      open: (request) => openCheckout(stripe, request),
      read: async (ref) => toPaymentState(stripe, await loadPayment(stripe, ref)),
      capture: ({ ref }) => captureCheckout(stripe, ref),
      abandon: (ref) => abandonCheckout(stripe, ref),
      chargeSaved: (request) => chargeSavedCard(stripe, request),
      forget: (cardRef) => forgetCard(stripe, cardRef),
      refund: (request) => refundPayment(stripe, request),
      readRefund: (ref) => readRefund(stripe, ref),
      verifyWebhook: (delivery) => verifyWebhook(stripe, endpoint, delivery),
    },
    payouts: createStripePayouts(stripe),
  };
}
