import { transferEntry } from '@fullchair/domain';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { only } from '../../db/rows';
import { businesses } from '../../db/tables/businesses';
import { transfers } from '../../db/tables/ledger';
import type { TransferRow } from '../../db/tables/ledger';
import type { Context } from '../../platform/context';
import { enqueueJobs } from '../../platform/jobs';
import type { JobPayloads } from '../../platform/jobs';
import { loadBusiness } from '../businesses/business';
import { withBusinessLock } from '../businesses/lock';
import { syncPayoutAccount } from '../payments/payout-account';
import { getPayableBalance, postEntries } from './entries';

function listUnsentTransfers(ctx: Context, businessId: string): Promise<TransferRow[]> {
  return ctx.db
    .select()
    .from(transfers)
    .where(and(eq(transfers.businessId, businessId), isNull(transfers.providerRef)))
    .orderBy(transfers.entryId);
}

async function sendTransfer(
  ctx: Context,
  accountRef: string,
  { id, attempt, amountCents }: TransferRow,
): Promise<boolean> {
  const outcome = await ctx.payments.payouts.transfer({
    key: `${id}:${attempt}`,
    accountRef,
    amountCents,
  });
  // A refusal is replayed under its key, so the next run needs a new one.
  const changes =
    outcome.status === 'sent'
      ? { providerRef: outcome.ref, refusedBecause: null }
      : { attempt: attempt + 1, refusedBecause: outcome.reason };
  await ctx.db
    .update(transfers)
    .set(changes)
    .where(and(eq(transfers.id, id), eq(transfers.attempt, attempt)));
  return outcome.status === 'sent';
}

/** Sends a business its positive balance, and any earlier transfer that hasn't gone yet. */
export async function transferBalance(
  ctx: Context,
  { businessId }: JobPayloads['transferBalance'],
): Promise<void> {
  const { payoutAccountId: accountRef } = await loadBusiness(ctx, businessId);
  if (!accountRef || !(await syncPayoutAccount(ctx, { accountRef }))) return;

  await withBusinessLock(ctx, businessId, async (tx, business) => {
    const amountCents = await getPayableBalance(tx, businessId);
    if (amountCents <= 0) return;
    const entry = only(await postEntries(tx, business, {}, [transferEntry(amountCents)]));
    await tx.db
      .insert(transfers)
      .values({ businessId, entryId: entry.id, amountCents, createdAt: tx.now() });
    tx.live.publish([business.ownerId], 'business');
  });
  for (const transfer of await listUnsentTransfers(ctx, businessId)) {
    if (!(await sendTransfer(ctx, accountRef, transfer))) return;
  }
}

export async function queueTransfers(ctx: Context): Promise<void> {
  const connected = await ctx.db
    .select({ businessId: businesses.id })
    .from(businesses)
    .where(isNotNull(businesses.payoutAccountId));
  await enqueueJobs(
    ctx,
    'transferBalance',
    connected.map((payload) => ({ payload })),
  );
}
