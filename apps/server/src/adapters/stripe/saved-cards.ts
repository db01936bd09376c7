import type Stripe from 'stripe';
import type { ChargeOutcome, SavedCardCharge } from '../../interfaces/payments';
import { findByKey, metadataFor } from './keys';
import { intentExpansions, loadIntent, outcomeOf } from './payment-state';
import { answerTo, CURRENCY, isRefusal, LARGEST_PAGE } from './requests';

async function createIntent(
  stripe: Stripe,
  { key, card, amountCents, description }: SavedCardCharge,
): Promise<Stripe.PaymentIntent | null> {
  const answer = await answerTo(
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
        metadata: metadataFor(key),
        expand: intentExpansions(),
      },
      { idempotencyKey: `charge:${key}` },
    ),
  );
  return isRefusal(answer) ? (answer.payment_intent ?? null) : answer;
}

export async function chargeSavedCard(
  stripe: Stripe,
  charge: SavedCardCharge,
): Promise<{ ref: string | null; outcome: ChargeOutcome }> {
  const earlier = await findByKey(
    stripe.paymentIntents.list({ customer: charge.card.customerRef, limit: LARGEST_PAGE }),
    charge.key,
  );
  const intent = await (earlier ? loadIntent(stripe, earlier.id) : createIntent(stripe, charge));
  if (!intent) return { ref: null, outcome: { status: 'closed', reason: 'declined' } };
  return { ref: intent.id, outcome: await outcomeOf(stripe, { session: null, intent }) };
}

/** Stripe refuses to detach a card that is unknown or detached already, which suits us too. */
export async function forgetCard(stripe: Stripe, cardRef: string): Promise<void> {
  await answerTo(stripe.paymentMethods.detach(cardRef));
}
