import { eq } from 'drizzle-orm';
import { first } from '../../db/rows';
import { savedCards } from '../../db/tables/cards';
import type { PaymentRow } from '../../db/tables/payments';
import type { PaymentState } from '../../interfaces/payments';
import type { Context } from '../../platform/context';
import { savePayment } from './intents';
import { getPaymentProvider } from './providers';

async function chargeSavedCard(ctx: Context, payment: PaymentRow): Promise<PaymentState> {
  const { id: key, amountCents, description, chargedCardId } = payment;
  const card =
    chargedCardId &&
    (await ctx.db.select().from(savedCards).where(eq(savedCards.id, chargedCardId)).then(first));
  if (!card) return { status: 'closed', reason: 'declined' };
  const { ref, outcome } = await ctx.payments.card.chargeSaved({
    key,
    card,
    amountCents,
    description,
  });
  await savePayment(ctx, key, { providerRef: ref });
  return outcome;
}

/** Reads, captures or abandons `payment` by its stage, and returns the provider's state. Idempotent. */
export async function syncWithProvider(ctx: Context, payment: PaymentRow): Promise<PaymentState> {
  const { id: key, providerRef: ref, stage } = payment;
  const provider = getPaymentProvider(ctx, payment.method);

  if (ref === null) {
    if (stage === 'capturing') return chargeSavedCard(ctx, payment);
    // Nobody has been given its page, so nobody can have approved it.
    return stage === 'open' ? { status: 'awaiting' } : { status: 'closed', reason: 'abandoned' };
  }
  if (stage === 'closing') return provider.abandon(ref);

  const state = await provider.read(ref);
  const isUncaptured =
    state.status === 'awaiting' || state.status === 'declined' || state.status === 'approved';
  return stage === 'capturing' && isUncaptured ? provider.capture({ key, ref }) : state;
}
