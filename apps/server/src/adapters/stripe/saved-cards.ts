import type Stripe from 'stripe';
import type { ChargeOutcome, SavedCardCharge } from '../../interfaces/payments';
import { buildMetadata, findByKey } from './keys';
import { listIntentExpansions, loadIntent, toChargeOutcome } from './payment-state';
import { catchRefusal, CURRENCY, isRefusal, MAX_PAGE_SIZE } from './requests';

async function createIntent(
  stripe: Stripe,
  { key, card, amountCents, description }: SavedCardCharge,
): Promise<Stripe.PaymentIntent | null> {
  const response = await catchRefusal(
    stripe.paymentIntents.create(
      {
        amount: amountCents,
        currency: CURRENCY,
        customer: card.customerRef,
        payment_method: card.ref,
        allowed_payment_method_types: ['card'],
        off_session: true,
        confirm: true,
        description,
        metadata: buildMetadata(key),
        expand: listIntentExpansions(),
      },
      { idempotencyKey: `charge:${key}` },
    ),
  );
  return isRefusal(response) ? (response.payment_intent ?? null) : response;
}

export async function chargeSavedCard(
  stripe: Stripe,
  charge: SavedCardCharge,
): Promise<{ ref: string | null; outcome: ChargeOutcome }> {
  const earlier = await findByKey(
    stripe.paymentIntents.list({ customer: charge.card.customerRef, limit: MAX_PAGE_SIZE }),
    charge.key,
  );
  const intent = await (earlier ? loadIntent(stripe, earlier.id) : createIntent(stripe, charge));
  if (!intent) return { ref: null, outcome: { status: 'closed', reason: 'declined' } };
  return { ref: intent.id, outcome: await toChargeOutcome(stripe, { session: null, intent }) };
}

/** Stripe refuses to detach a card that is unknown or detached already, which suits us too. */
export async function forgetCard(stripe: Stripe, cardRef: string): Promise<void> {
  await catchRefusal(stripe.paymentMethods.detach(cardRef));
}
