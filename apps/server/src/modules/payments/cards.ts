import { desc, eq, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { defineQuery } from '../../db/prepared';
import { only } from '../../db/rows';
import { savedCards } from '../../db/tables/cards';
import type { CardRow } from '../../db/tables/cards';
import type { CardDetails } from '../../interfaces/payments';
import type { Context } from '../../platform/context';
import { enqueueJobs } from '../../platform/jobs';
import type { JobPayloads } from '../../platform/jobs';

export function saveCard(tx: Context, card: CardDetails, payerId: string | null): Promise<CardRow> {
  const fresh = { ...card, savedAt: tx.now() };
  return tx.db
    .insert(savedCards)
    .values({ ...fresh, payerId })
    .onConflictDoUpdate({ target: savedCards.ref, set: fresh })
    .returning()
    .then(only);
}

const selectLatestCard = defineQuery((db) =>
  db
    .select({ customerRef: savedCards.customerRef })
    .from(savedCards)
    .where(eq(savedCards.payerId, sql.placeholder('userId')))
    .orderBy(desc(savedCards.savedAt))
    .limit(1),
);

export async function findCustomerRef(ctx: Context, userId: string): Promise<string | null> {
  const [card] = await selectLatestCard(ctx.db).execute({ userId });
  return card?.customerRef ?? null;
}

/** Removes cards here, and queues their removal at the provider. */
export async function dropCards(tx: Context, which: SQL | undefined): Promise<number> {
  const dropped = await tx.db
    .delete(savedCards)
    .where(which)
    .returning({ cardRef: savedCards.ref });
  await enqueueJobs(
    tx,
    'forgetCard',
    dropped.map((payload) => ({ payload })),
  );
  return dropped.length;
}

export function forgetCard(ctx: Context, { cardRef }: JobPayloads['forgetCard']): Promise<void> {
  return ctx.payments.card.forget(cardRef);
}
