import { addDays } from '@fullchair/domain';
import type { StandingFigure } from '@fullchair/domain';
import { and, desc, eq, gt, gte, isNotNull, ne, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { IS_OPEN_BOOKING, IS_OWING_BOOKING } from '../../db/booking-conditions';
import { first, only, total } from '../../db/rows';
import { bookings } from '../../db/tables/bookings';
import { ledgerEntries, transfers } from '../../db/tables/ledger';
import type { ProContext } from '../../platform/handlers';

export const BOOKING_SUMS: Record<'held' | 'owed', { cents: SQL<number>; where: SQL }> = {
  held: {
    cents: sql`bookings.paid_cents`,
    where: sql`${IS_OPEN_BOOKING} and deposit_status = 'paid'`,
  },
  owed: {
    cents: sql`bookings.owed_cents`,
    where: IS_OWING_BOOKING,
  },
};

/** The entries since the last transfer that really went, each of which carried the whole balance. */
export async function matchUntransferredEntries({
  db,
  business,
}: ProContext): Promise<SQL | undefined> {
  const last = await db
    .select({ id: ledgerEntries.id, date: ledgerEntries.date })
    .from(transfers)
    .innerJoin(ledgerEntries, eq(ledgerEntries.id, transfers.entryId))
    .where(and(eq(transfers.businessId, business.id), isNotNull(transfers.providerRef)))
    .orderBy(desc(transfers.entryId))
    .limit(1)
    .then(first);
  // The date only narrows the index scan. A change of zone can step it back by a day.
  const isLater =
    last && and(gt(ledgerEntries.id, last.id), gte(ledgerEntries.date, addDays(last.date, -1)));
  return and(
    eq(ledgerEntries.businessId, business.id),
    isLater,
    ne(ledgerEntries.kind, 'transfer'),
    ne(ledgerEntries.payableCents, 0),
  );
}

export async function getStandingFigures(ctx: ProContext): Promise<Record<StandingFigure, number>> {
  const overBookings = ({
    cents,
    where,
  }: (typeof BOOKING_SUMS)['held']): Promise<{ cents: number }> =>
    ctx.db
      .select({ cents: total(cents) })
      .from(bookings)
      .where(and(eq(bookings.businessId, ctx.business.id), where))
      .then(only);
  const [held, owed, onItsWay] = await Promise.all([
    overBookings(BOOKING_SUMS.held),
    overBookings(BOOKING_SUMS.owed),
    matchUntransferredEntries(ctx).then((where) =>
      ctx.db
        .select({ cents: total(ledgerEntries.payableCents) })
        .from(ledgerEntries)
        .where(where)
        .then(only),
    ),
  ]);
  return { held: held.cents, owed: owed.cents, onItsWay: onItsWay.cents };
}
