import { CARD_RIGHT_DAYS, DAY, found, Refusal } from '@fullchair/domain';
import type { Request, SavedCard } from '@fullchair/domain';
import { and, desc, eq, getTableColumns, isNull, not, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { IS_OPEN_BOOKING } from '../../db/booking-conditions';
import { at } from '../../db/columns';
import { savedCards } from '../../db/tables/cards';
import { runInTransaction } from '../../platform/context';
import type { Context } from '../../platform/context';
import type { UserContext } from '../../platform/handlers';
import { dropCards } from '../payments/cards';

export function securesBooking(now: number): SQL<boolean> {
  return sql`exists (
    select from bookings
    where saved_card_id = saved_cards.id and start >= ${at(now - CARD_RIGHT_DAYS * DAY)}
      and (${IS_OPEN_BOOKING} or owed_cents > 0)
    union all
    select from payments where charged_card_id = saved_cards.id and stage = 'capturing')`;
}

/** Cards that someone saved while signed in, or that were typed in on a link to their booking. */
export function isCardOf(userId: string): SQL {
  return sql`saved_cards.id in (
    select id from saved_cards where payer_id = ${userId}
    union all
    select saved_card_id from clients join bookings on client_id = clients.id where user_id = ${userId})`;
}

export function listCards(ctx: UserContext): Promise<SavedCard[]> {
  const neededFor = sql<SavedCard['neededFor']>`case
    when ${securesBooking(ctx.now())} then 'booking'
    when exists (select from subscriptions where card_id = saved_cards.id and next_plan <> 'foundation') then 'plan'
  end`;
  return ctx.db
    .select({ ...getTableColumns(savedCards), neededFor })
    .from(savedCards)
    .where(isCardOf(ctx.user.id))
    .orderBy(desc(savedCards.savedAt));
}

export function removeCard(ctx: UserContext, { id }: Request<'removeCard'>): Promise<void> {
  return runInTransaction(ctx, async (tx) => {
    // Locking the row first makes the check below see a booking that was saving this card.
    await tx.db.select().from(savedCards).where(eq(savedCards.id, id)).for('update');
    const card = found((await listCards(tx)).find((own) => own.id === id));
    if (card.neededFor) throw new Refusal('card_in_use');
    await dropCards(tx, eq(savedCards.id, id));
  });
}

/** A card that came by link is never offered again, so it goes once nothing can be charged to it. */
export async function dropSpentLinkCards(ctx: Context): Promise<void> {
  await runInTransaction(ctx, (tx) =>
    dropCards(tx, and(isNull(savedCards.payerId), not(securesBooking(tx.now())))),
  );
}
