import { localDate } from '@fullchair/domain';
import type { LedgerEntry, LocalDate, Plan, Position } from '@fullchair/domain';
import { and, between, eq, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { defineQuery } from '../../db/prepared';
import { only, total } from '../../db/rows';
import type { BusinessRow } from '../../db/tables/businesses';
import { ledgerEntries } from '../../db/tables/ledger';
import type { Context } from '../../platform/context';

export const positionTotals: Record<keyof Position, SQL<number>> = {
  serviceCents: total(ledgerEntries.serviceCents),
  tipCents: total(ledgerEntries.tipCents),
  taxCents: total(ledgerEntries.taxCents),
  cashCents: total(ledgerEntries.cashCents),
  disputedCents: total(ledgerEntries.disputedCents),
  processingFeeCents: total(ledgerEntries.processingFeeCents),
  platformFeeCents: total(ledgerEntries.platformFeeCents),
  commissionCents: total(ledgerEntries.commissionCents),
};

/** A selection that sums entries into one for each kind, when grouped by `kind`. */
export const entryTotals = {
  ...positionTotals,
  kind: ledgerEntries.kind,
  takingsCents: total(ledgerEntries.takingsCents),
  payableCents: total(ledgerEntries.payableCents),
  subscriptionCents: total(ledgerEntries.subscriptionCents),
};

export async function postEntries(
  tx: Context,
  business: BusinessRow,
  about: { bookingId?: string; plan?: Plan | null },
  entries: LedgerEntry[],
): Promise<{ id: number }[]> {
  if (entries.length === 0) return [];
  const stamp = {
    ...about,
    businessId: business.id,
    at: tx.now(),
    date: localDate(tx.now(), business.timezone),
  };
  return tx.db
    .insert(ledgerEntries)
    .values(entries.map((entry) => ({ ...entry, ...stamp })))
    .returning({ id: ledgerEntries.id });
}

const selectBookingTotals = defineQuery((db) =>
  db
    .select(positionTotals)
    .from(ledgerEntries)
    .where(eq(ledgerEntries.bookingId, sql.placeholder('bookingId'))),
);

export function sumPostedEntries(ctx: Context, bookingId: string): Promise<Position> {
  return selectBookingTotals(ctx.db).execute({ bookingId }).then(only);
}

/** What the next transfer would carry. Fees on cash, refunds and disputes can make it negative. */
export async function getPayableBalance(ctx: Context, businessId: string): Promise<number> {
  const { cents } = await ctx.db
    .select({ cents: total(ledgerEntries.payableCents) })
    .from(ledgerEntries)
    .where(eq(ledgerEntries.businessId, businessId))
    .then(only);
  return cents;
}

export function isPostedBetween(
  businessId: string,
  from: LocalDate,
  to: LocalDate,
): SQL | undefined {
  return and(eq(ledgerEntries.businessId, businessId), between(ledgerEntries.date, from, to));
}

export function sumTakingsByDay(
  ctx: Context,
  businessId: string,
  from: LocalDate,
  to: LocalDate,
): Promise<{ date: LocalDate; cents: number; tipCents: number }[]> {
  return ctx.db
    .select({
      date: ledgerEntries.date,
      cents: total(ledgerEntries.takingsCents),
      tipCents: positionTotals.tipCents,
    })
    .from(ledgerEntries)
    .where(isPostedBetween(businessId, from, to))
    .groupBy(ledgerEntries.date);
}
