import { isDeepStrictEqual } from 'node:util';
import { HOLD_MINUTES, isCapturing, MAX_HOLDS, MINUTE, Refusal } from '@fullchair/domain';
import type { Deal, Output, Request } from '@fullchair/domain';
import { and, eq, sql } from 'drizzle-orm';
import { isActiveHoldOf } from '../../db/booking-conditions';
import { bindInstant, defineQuery } from '../../db/prepared';
import { bookings } from '../../db/tables/bookings';
import type { BookingRow } from '../../db/tables/bookings';
import type { UserContext } from '../../platform/handlers';
import { lockUser, requireName } from '../accounts/profile';
import { recordAnswers } from '../forms/responses';
import { requireOffered } from './availability';
import { loadBookingFile } from './booking-file';
import type { StoredBookingFile } from './booking-file';
import { withCalendarLock } from './calendar-lock';
import { confirmBooking, releaseHold } from './holds';
import { insertBooking } from './insert';
import { buildSlotQuery, loadListing, needsPayment, requireBookableDeal } from './offer';
import type { Listing } from './offer';
import { buildAcceptanceChange, openBookingPayPage, startPaying } from './paying';
import type { StartedPayment } from './paying';

interface Order {
  listing: Listing;
  start: number;
  deal: Deal;
}

const selectRepeatedBooking = defineQuery((db) =>
  db
    .select({ id: bookings.id })
    .from(bookings)
    .where(
      and(
        eq(bookings.businessId, sql.placeholder('businessId')),
        eq(bookings.start, bindInstant('start')),
        eq(bookings.serviceId, sql.placeholder('serviceId')),
        eq(bookings.bookedById, sql.placeholder('userId')),
        sql`status = 'booked'`,
      ),
    ),
);

const selectActiveHolds = defineQuery((db) =>
  db
    .select()
    .from(bookings)
    .where(isActiveHoldOf(sql.placeholder('userId'), bindInstant('now'))),
);

/** Throws unless `start` is available. For a repeated request, returns the existing booking's id. */
async function checkOrder(ctx: UserContext, { listing, start }: Order): Promise<string | null> {
  try {
    await requireOffered(ctx, buildSlotQuery(ctx, listing), start);
    return null;
  } catch (error) {
    const { businessId, id: serviceId } = listing.service;
    const [existing] = await selectRepeatedBooking(ctx.db).execute({
      businessId,
      serviceId,
      start,
      userId: ctx.user.id,
    });
    if (!existing) throw error;
    return existing.id;
  }
}

async function lockActiveHolds(tx: UserContext): Promise<BookingRow[]> {
  const userId = tx.user.id;
  // Holds at other businesses are under other business locks, so the user's row serializes them.
  await lockUser(tx, userId);
  return selectActiveHolds(tx.db).execute({ userId, now: tx.now() });
}

function matchesOrder(hold: BookingRow, { listing, start, deal }: Order): boolean {
  const { serviceId, servicePriceCents: priceCents, depositCents, policy } = hold;
  const heldDeal = { priceCents, depositCents, policy, needsCard: depositCents === 0 };
  return (
    serviceId === listing.service.id && hold.start === start && isDeepStrictEqual(heldDeal, deal)
  );
}

/** The client's hold on this very order, or else a new booking in place of any other with this pro. */
async function findOrCreateHold(tx: UserContext, order: Order): Promise<StoredBookingFile> {
  const { listing, start, deal } = order;
  const holds = await lockActiveHolds(tx);
  const earlier = holds.find(({ businessId }) => businessId === listing.business.id);
  if (earlier) {
    const file = await loadBookingFile(tx, earlier.id);
    if (matchesOrder(earlier, order)) return file;
    if (isCapturing(file))
      throw new Refusal('too_many_holds', 'Your last payment here is still going through.');
    await releaseHold(tx, file, 'client');
  } else if (needsPayment(deal) && holds.length >= MAX_HOLDS) {
    throw new Refusal('too_many_holds');
  }
  return insertBooking(tx, { ...listing, account: tx.user }, listing.service, {
    start,
    source: 'online',
    depositCents: deal.depositCents,
    bookedById: tx.user.id,
    guestName: tx.user.displayName,
    holdExpiresAt: tx.now() + HOLD_MINUTES * MINUTE,
  });
}

/** Throws `offer_changed` unless the current deal equals `request.deal`. */
async function loadOrder(ctx: UserContext, request: Request<'checkout'>): Promise<Order> {
  const listing = await loadListing(ctx, request.serviceId);
  const deal = requireBookableDeal(listing, ctx.now());
  if (!isDeepStrictEqual(deal, request.deal)) throw new Refusal('offer_changed');
  return { listing, deal, start: Date.parse(request.start) };
}

export async function checkout(
  ctx: UserContext,
  request: Request<'checkout'>,
): Promise<Output<'checkout'>> {
  requireName(ctx.user);
  const { method, surface } = request;

  // Checking before the lock lets most losers of a race fail without waiting for it.
  const unlockedOrder = await loadOrder(ctx, request);
  await checkOrder(ctx, unlockedOrder);
  const placed = await withCalendarLock(
    ctx,
    unlockedOrder.listing.business.id,
    async (tx): Promise<string | StartedPayment> => {
      // The service, policy or client record may have changed during the wait for the lock.
      const order = await loadOrder(tx, request);
      const repeated = await checkOrder(tx, order);
      if (repeated) return repeated;
      const file = await findOrCreateHold(tx, order);
      const intake = file.forms.find(({ kind }) => kind === 'intake');
      if (intake) await recordAnswers(tx, intake, request.intake, tx.user.displayName);
      if (needsPayment(order.deal)) {
        return isCapturing(file)
          ? file.booking.id
          : startPaying(tx, file, { method, surface, payerId: tx.user.id });
      }
      await confirmBooking(
        tx,
        file,
        'client',
        buildAcceptanceChange(file, { at: tx.now(), via: 'account', withCard: false }),
      );
      return file.booking.id;
    },
  );

  if (typeof placed === 'string') return { bookingId: placed, payUrl: null };
  // If the provider is down the hold still stands, and its screen offers another try.
  return {
    bookingId: placed.file.booking.id,
    payUrl: await openBookingPayPage(ctx, placed).catch(() => null),
  };
}
