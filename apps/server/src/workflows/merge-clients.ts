import { combineHistories, NO_HISTORY, Refusal } from '@fullchair/domain';
import type { Output, Request } from '@fullchair/domain';
import { and, eq, isNotNull } from 'drizzle-orm';
import { bookings } from '../db/tables/bookings';
import { clientNotes, clients } from '../db/tables/clients';
import type { ClientRow } from '../db/tables/clients';
import { getToday } from '../modules/businesses/today';
import { copyDistinctPairs } from '../modules/clients/duplicates';
import { changeClients, loadOwnClient } from '../modules/clients/records';
import { recountClients } from '../modules/clients/recount';
import { toClientSummary } from '../modules/clients/summary';
import type { ProContext } from '../platform/handlers';
import { HISTORY_TABLES, PRIVATE_TABLES } from './client-tables';

interface Pair {
  kept: ClientRow;
  other: ClientRow;
}

async function loadPair(ctx: ProContext, { id, otherId }: Request<'mergeClients'>): Promise<Pair> {
  const [kept, other] = [await loadOwnClient(ctx, id), await loadOwnClient(ctx, otherId)];
  if (kept.id === other.id) throw new Refusal('conflict', 'Pick two different records.');
  if (kept.userId && other.userId)
    throw new Refusal(
      'conflict',
      "These records belong to two different accounts, so they can't be merged.",
    );
  return { kept, other };
}

function mergeRecords({ kept, other }: Pair): ClientRow {
  return {
    ...kept,
    ...combineHistories(kept, other),
    userId: kept.userId ?? other.userId,
    phone: kept.phone ?? other.phone,
    email: kept.email ?? other.email,
    isBlocked: kept.isBlocked || other.isBlocked,
    nudges: kept.nudges && other.nudges,
    imported: combineHistories(kept.imported ?? NO_HISTORY, other.imported ?? NO_HISTORY),
    owedCents: kept.owedCents + other.owedCents,
    createdAt: Math.min(kept.createdAt, other.createdAt),
  };
}

/** What the kept record has no field for, so that the merge loses nothing that the pro wrote. */
function listDiscardedValues(pair: Pair): string[] {
  const { name, phone, email } = mergeRecords(pair);
  return [pair.other.name, pair.other.phone, pair.other.email]
    .filter((value) => value !== null)
    .filter((value) => ![name, phone, email].includes(value));
}

export async function previewMerge(
  ctx: ProContext,
  request: Request<'previewMerge'>,
): Promise<Output<'previewMerge'>> {
  const pair = await loadPair(ctx, request);
  const result = mergeRecords(pair);
  const unlinked = pair.kept.userId ? pair.other : pair.kept;
  const theirs = and(eq(bookings.clientId, unlinked.id), isNotNull(bookings.confirmedAt));
  return {
    merged: toClientSummary(result, getToday(ctx)),
    newlyVisibleBookings: result.userId ? await ctx.db.$count(bookings, theirs) : null,
  };
}

export function mergeClients(ctx: ProContext, request: Request<'mergeClients'>): Promise<void> {
  return changeClients(ctx, async (tx) => {
    const pair = await loadPair(tx, request);
    const result = mergeRecords(pair);
    const clientId = result.id;
    for (const table of [...HISTORY_TABLES, ...PRIVATE_TABLES])
      await tx.db.update(table).set({ clientId }).where(eq(table.clientId, pair.other.id));

    const extra = listDiscardedValues(pair).join(', ');
    if (extra)
      await tx.db
        .insert(clientNotes)
        .values({ clientId, text: `Merged with ${extra}`, at: tx.now() });
    await copyDistinctPairs(tx, pair.other.id, clientId);
    await tx.db.delete(clients).where(eq(clients.id, pair.other.id));
    await tx.db.update(clients).set(result).where(eq(clients.id, clientId));
    await recountClients(tx, [clientId]);
    tx.live.publish([result.userId], 'bookings');
    tx.live.publish([result.userId, tx.user.id], 'messages');
  });
}
