import type Stripe from 'stripe';
import type { CardDetails } from '../../interfaces/payments';
import { getId, requireExpanded } from './requests';

const BRAND_NAMES: Record<string, string> = {
  amex: 'American Express',
  cartes_bancaires: 'Cartes Bancaires',
  diners: 'Diners Club',
  discover: 'Discover',
  eftpos_au: 'Eftpos',
  jcb: 'JCB',
  link: 'Link',
  mastercard: 'Mastercard',
  unionpay: 'UnionPay',
  visa: 'Visa',
};

export function getSavedCard(
  intent: Stripe.PaymentIntent | Stripe.SetupIntent,
  session: Stripe.Checkout.Session | null,
): CardDetails | null {
  const method = requireExpanded(intent.payment_method);
  const customerRef = getId(session?.customer ?? intent.customer);
  const wasUsedOnce = session && intent.object === 'payment_intent' && !intent.setup_future_usage;
  if (!method?.card || !customerRef || wasUsedOnce) return null;
  return {
    ref: method.id,
    customerRef,
    brand: BRAND_NAMES[method.card.brand] ?? 'Card',
    last4: method.card.last4,
    expMonth: method.card.exp_month,
    expYear: method.card.exp_year,
  };
}
