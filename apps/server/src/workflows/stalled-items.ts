import { HOUR } from '@fullchair/domain';
import { eq, sql } from 'drizzle-orm';
import { at } from '../db/columns';
import { refunds } from '../db/tables/payments';
import { runInTransaction } from '../platform/context';
import type { Context } from '../platform/context';
import { enqueueJob } from '../platform/jobs';

const STALLED_AFTER_MS = HOUR;

type StalledItem = {
  /** A `balance` is the untransferred balance of a closed business, and has that business's id. */
  kind: 'payment' | 'refund' | 'transfer' | 'balance';
  id: string;
  businessId: string;
  amountCents: number;
  state: string;
};

/** Lists money movements that have failed, or are unfinished after `STALLED_AFTER_MS`. */
export async function listStalledItems(ctx: Context): Promise<StalledItem[]> {
  const cutoff = at(ctx.now() - STALLED_AFTER_MS);
  const { rows } = await ctx.db.execute<StalledItem>(sql`
    select 'payment' as kind, id, business_id as "businessId", amount_cents as "amountCents",
      stage as state
    from payments where stage <> 'settled' and created_at < ${cutoff}
    union all
    select 'refund', refunds.id, business_id, refunds.amount_cents, refunds.status
    from refunds join payments on payments.id = payment_id
    where refunds.status <> 'succeeded' and dispute_status is distinct from 'lost'
      and (refunds.status = 'failed' or refunds.created_at < ${cutoff})
    union all
    select 'transfer', id, business_id, amount_cents, coalesce(refused_because, 'unsent')
    from transfers where provider_ref is null and (attempt > 0 or created_at < ${cutoff})
    union all
    select 'balance', businesses.id, businesses.id, sum(payable_cents)::int, 'business closed'
    from businesses join ledger_entries on business_id = businesses.id
    where closed_at < ${cutoff}
    group by businesses.id having sum(payable_cents) <> 0`);
  return rows;
}

/** Schedules the item's job to run now. The job is idempotent, so no money moves twice. */
export function retryStalledItem(
  ctx: Context,
  { kind, id, businessId }: StalledItem,
): Promise<void> {
  if (kind === 'payment') return enqueueJob(ctx, 'applyPayment', { paymentId: id });
  if (kind !== 'refund') return enqueueJob(ctx, 'transferBalance', { businessId });
  return runInTransaction(ctx, async (tx) => {
    await tx.db.update(refunds).set({ retryAt: tx.now() }).where(eq(refunds.id, id));
    await enqueueJob(tx, 'applyRefund', { refundId: id });
  });
}
