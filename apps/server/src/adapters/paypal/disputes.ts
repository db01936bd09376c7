import { RefundStatus } from '@paypal/paypal-server-sdk';
import type { PaymentCollection } from '@paypal/paypal-server-sdk';
import { z } from 'zod';
import type { Dispute } from '../../interfaces/payments';
import type { PayPalApi } from './api';
import { requireAccepted } from './errors';
import { parseJson } from './json';
import { toCents } from './money';
import { parseTag } from './tags';

const money = z.object({ value: z.string() });
const disputeList = z.object({ items: z.array(z.object({ dispute_id: z.string() })).default([]) });
const disputeDetails = z.object({
  status: z.string(),
  dispute_life_cycle_stage: z.string().optional(),
  dispute_amount: money,
  dispute_outcome: z
    .object({ outcome_code: z.string().optional(), amount_refunded: money.optional() })
    .optional(),
});

const STATUS_BY_OUTCOME_CODE: Record<string, Dispute['status']> = {
  RESOLVED_BUYER_FAVOUR: 'lost',
  ACCEPTED: 'lost',
  RESOLVED_SELLER_FAVOUR: 'won',
  // PayPal repaid the buyer out of its own pocket.
  RESOLVED_WITH_PAYOUT: 'won',
  CANCELED_BY_BUYER: 'won',
  DENIED: 'won',
};

async function fetchDisputeResource<Shape>(
  api: PayPalApi,
  path: string,
  shape: z.ZodType<Shape>,
): Promise<Shape> {
  return shape.parse(
    parseJson(requireAccepted(await api.rest('GET', `/v1/customer/disputes${path}`))),
  );
}

function getUnrefundedCents({ captures = [], refunds = [] }: PaymentCollection): number {
  return refunds
    .filter((refund) => refund.status === RefundStatus.Completed)
    .filter((refund) => parseTag(refund)?.about === 'refund')
    .reduce((left, { amount }) => left - toCents(amount), toCents(captures[0]?.amount));
}

function toDispute(
  details: z.infer<typeof disputeDetails>,
  payments: PaymentCollection,
): Dispute | null {
  const outcome = details.status === 'RESOLVED' ? details.dispute_outcome : undefined;
  const status = STATUS_BY_OUTCOME_CODE[outcome?.outcome_code ?? ''] ?? 'open';
  const repaid = status === 'lost' ? outcome?.amount_refunded : undefined;
  const amountCents = toCents(repaid ?? details.dispute_amount);
  if (details.dispute_life_cycle_stage !== 'INQUIRY') return { status, amountCents };

  // An inquiry costs nothing unless it is conceded, and a refund of ours is on the ledger already.
  const concededCents = status === 'lost' ? Math.min(amountCents, getUnrefundedCents(payments)) : 0;
  return concededCents > 0 ? { status, amountCents: concededCents } : null;
}

/** PayPal lists cases newest first, and a new case on a payment supersedes the one before. */
export async function findDispute(
  api: PayPalApi,
  captureId: string,
  payments: PaymentCollection,
): Promise<Dispute | null> {
  const query = new URLSearchParams({ disputed_transaction_id: captureId });
  const { items } = await fetchDisputeResource(api, `?${query}`, disputeList);
  for (const { dispute_id: id } of items) {
    const details = await fetchDisputeResource(api, `/${encodeURIComponent(id)}`, disputeDetails);
    const dispute = toDispute(details, payments);
    if (dispute) return dispute;
  }
  return null;
}
