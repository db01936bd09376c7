import { sumOf } from '@fullchair/domain';
import type Stripe from 'stripe';
import type { Dispute } from '../../interfaces/payments';
import { MAX_PAGE_SIZE, requireExpanded } from './requests';

function sumDisputedCents(disputes: Stripe.Dispute[]): number {
  return sumOf(disputes, ({ amount }) => amount);
}

/** A prevented dispute that withdrew funds was settled by paying the cardholder. */
function isLost({ status }: Stripe.Dispute): boolean {
  return status === 'lost' || status === 'prevented';
}

/** A charge can be disputed more than once. Those that we have not won are reported as one. */
export async function findDispute(
  stripe: Stripe,
  intent: Stripe.PaymentIntent,
): Promise<Dispute | null> {
  if (!requireExpanded(intent.latest_charge)?.disputed) return null;
  const { data } = await stripe.disputes.list({ payment_intent: intent.id, limit: MAX_PAGE_SIZE });
  // An inquiry has no balance transaction: it is a question, and takes nothing from us.
  const withdrawn = data.filter((dispute) => dispute.balance_transactions.length > 0);
  if (withdrawn.length === 0) return null;
  const standing = withdrawn.filter(({ status }) => status !== 'won');
  if (standing.length === 0) return { status: 'won', amountCents: sumDisputedCents(withdrawn) };
  return {
    status: standing.every(isLost) ? 'lost' : 'open',
    amountCents: sumDisputedCents(standing),
  };
}
