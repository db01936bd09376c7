import { sumOf } from '@fullchair/domain';
import type Stripe from 'stripe';
import type { Dispute } from '../../interfaces/payments';
import { expanded, LARGEST_PAGE } from './requests';

function totalCents(disputes: Stripe.Dispute[]): number {
  return sumOf(disputes, ({ amount }) => amount);
}

/** A prevented dispute that withdrew funds was settled by paying the cardholder. */
function isLost({ status }: Stripe.Dispute): boolean {
  return status === 'lost' || status === 'prevented';
}

/** A charge can be disputed more than once. Those that we have not won are reported as one. */
export async function disputeOn(
  stripe: Stripe,
  intent: Stripe.PaymentIntent,
): Promise<Dispute | null> {
  if (!expanded(intent.latest_charge)?.disputed) return null;
  const { data } = await stripe.disputes.list({ payment_intent: intent.id, limit: LARGEST_PAGE });
  // An inquiry has no balance transaction: it is a question, and takes nothing from us.
  const withdrawn = data.filter((dispute) => dispute.balance_transactions.length > 0);
  if (withdrawn.length === 0) return null;
  const standing = withdrawn.filter(({ status }) => status !== 'won');
  if (standing.length === 0) return { status: 'won', amountCents: totalCents(withdrawn) };
  return { status: standing.every(isLost) ? 'lost' : 'open', amountCents: totalCents(standing) };
}
