import type Stripe from 'stripe';
import type { ChargeOutcome, PaymentState } from '../../interfaces/payments';
import { getSavedCard } from './card-details';
import { findDispute } from './disputes';
import { requireExpanded } from './requests';

interface StripePayment {
  /** Null for a charge on a saved card. */
  session: Stripe.Checkout.Session | null;
  /** Null until the payer submits the page, and on a page that only saves a card. */
  intent: Stripe.PaymentIntent | null;
}

/** What `toChargeOutcome` needs expanded, for an intent found at `prefix` in a reply. */
export function listIntentExpansions(prefix = ''): string[] {
  return [`${prefix}payment_method`, `${prefix}latest_charge`];
}

export function loadIntent(stripe: Stripe, id: string): Promise<Stripe.PaymentIntent> {
  return stripe.paymentIntents.retrieve(id, { expand: listIntentExpansions() });
}

export async function loadPayment(stripe: Stripe, ref: string): Promise<StripePayment> {
  if (ref.startsWith('pi_')) return { session: null, intent: await loadIntent(stripe, ref) };
  const session = await stripe.checkout.sessions.retrieve(ref, {
    expand: [...listIntentExpansions('payment_intent.'), 'setup_intent.payment_method'],
  });
  return { session, intent: requireExpanded(session.payment_intent) };
}

function getSetupIntent(session: Stripe.Checkout.Session | null): Stripe.SetupIntent | null {
  return session && requireExpanded(session.setup_intent);
}

function needsAuthentication({ last_payment_error: error }: Stripe.PaymentIntent): boolean {
  return [error?.code, error?.decline_code].includes('authentication_required');
}

/** For a payment that the payer can no longer act on. */
export async function toChargeOutcome(
  stripe: Stripe,
  { session, intent }: StripePayment,
): Promise<ChargeOutcome> {
  const setup = getSetupIntent(session);
  if (setup?.status === 'succeeded') {
    return { status: 'succeeded', card: getSavedCard(setup, session), dispute: null };
  }
  if (setup?.status === 'processing') return { status: 'processing' };
  if (!intent || intent.status === 'canceled') return { status: 'closed', reason: 'abandoned' };
  switch (intent.status) {
    case 'succeeded':
      return {
        status: 'succeeded',
        card: getSavedCard(intent, session),
        dispute: await findDispute(stripe, intent),
      };
    case 'processing':
      return { status: 'processing' };
    case 'requires_action':
      return { status: 'closed', reason: 'authentication_required' };
    case 'requires_payment_method':
      return {
        status: 'closed',
        reason: needsAuthentication(intent) ? 'authentication_required' : 'declined',
      };
    default:
      throw new Error(`Stripe left ${intent.id} at ${intent.status}`);
  }
}

export async function toPaymentState(
  stripe: Stripe,
  payment: StripePayment,
): Promise<PaymentState> {
  const { session, intent } = payment;
  if (intent?.status === 'requires_capture') return { status: 'approved' };
  if (isPageOpen(payment)) {
    const lastError = intent?.last_payment_error ?? getSetupIntent(session)?.last_setup_error;
    return { status: lastError ? 'declined' : 'awaiting' };
  }
  return toChargeOutcome(stripe, payment);
}

/** A session's status can trail its intent's, so an intent that has ended overrules it. */
export function isPageOpen({ session, intent }: StripePayment): boolean {
  const hasEnded = intent?.status === 'succeeded' || intent?.status === 'canceled';
  return session?.status === 'open' && !hasEnded;
}
