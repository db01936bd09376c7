import { isDeepStrictEqual } from 'node:util';
import { HOLD_MINUTES, isCapturing, MAX_HOLDS, MINUTE, Refusal } from '@fullchair/domain';
import type { Deal, Output, Request } from '@fullchair/domain';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { first } from '../../db/rows';
import { users } from '../../db/tables/accounts';
import { bookings } from '../../db/tables/bookings';
import type { BookingRow } from '../../db/tables/bookings';
import type { UserContext } from '../../platform/handlers';
import { requireName } from '../accounts/profile';
import { recordAnswers } from '../forms/responses';
import { requireOffered } from './availability';
import { insertBooking, takeTime } from './door';
import { loadFile } from './file';
import type { StoredFile } from './file';
import { confirmBooking, releaseHold } from './holds';
import { bookableDeal, loadListing, needsPayment, seekerOf } from './offer';
import type { Listing } from './offer';
import { accepting, payUrlFor, startPaying } from './paying';
import type { StartedPayment } from './paying';

interface Order {
  listing: Listing;
  start: number;
  deal: Deal;
}

/** Checks that the time can be had. If a double tap has booked it already, returns that booking's id. */
async function checkOrder(ctx: UserContext, { listing, start }: Order): Promise<string | null> {
  try {
    await requireOffered(ctx, seekerOf(ctx, listing), start);
    return null;
  } catch (refusal) {
    const own = await ctx.db
      .select({ id: bookings.id })
      .from(bookings)
      .where(
        and(
          eq(bookings.businessId, listing.business.id),
          eq(bookings.start, start),
          eq(bookings.serviceId, listing.service.id),
          eq(bookings.bookedById, ctx.user.id),
          eq(bookings.status, 'booked'),
        ),
      )
      .then(first);
    if (!own) throw refusal;
    return own.id;
  }
}

async function liveHolds(tx: UserContext): Promise<BookingRow[]> {
  // Holds with other pros are under other locks, so the account's own row orders them.
  await tx.db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, tx.user.id))
    .for('no key update');
  return tx.db
    .select()
    .from(bookings)
    .where(
      and(
        eq(bookings.bookedById, tx.user.id),
        isNull(bookings.confirmedAt),
        gt(bookings.heldUntil, tx.now()),
      ),
    );
}

function isFor(hold: BookingRow, { listing, start, deal }: Order): boolean {
  const { serviceId, servicePriceCents: priceCents, depositCents, policy } = hold;
  const heldDeal = { priceCents, depositCents, policy, needsCard: depositCents === 0 };
  return (
    serviceId === listing.service.id && hold.start === start && isDeepStrictEqual(heldDeal, deal)
  );
}

/** The client's hold on this very order, or else a new booking in place of any other with this pro. */
async function holdFor(tx: UserContext, order: Order): Promise<StoredFile> {
  const { listing, start, deal } = order;
  const holds = await liveHolds(tx);
  const earlier = holds.find(({ businessId }) => businessId === listing.business.id);
  if (earlier) {
    const file = await loadFile(tx, earlier.id);
    if (isFor(earlier, order)) return file;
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

export async function checkout(
  ctx: UserContext,
  request: Request<'checkout'>,
): Promise<Output<'checkout'>> {
  requireName(ctx.user);
  const { method, surface } = request;
  const listing = await loadListing(ctx, request.serviceId);
  const order = {
    listing,
    start: Date.parse(request.start),
    deal: bookableDeal(listing, ctx.now()),
  };
  if (!isDeepStrictEqual(order.deal, request.deal)) throw new Refusal('offer_changed');

  // Checking first lets most losers of a race leave without queueing for the lock.
  await checkOrder(ctx, order);
  const placed = await takeTime(
    ctx,
    listing.business.id,
    async (tx): Promise<string | StartedPayment> => {
      const repeated = await checkOrder(tx, order);
      if (repeated) return repeated;
      const file = await holdFor(tx, order);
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
        accepting(file, { at: tx.now(), via: 'account', withCard: false }),
      );
      return file.booking.id;
    },
  );

  if (typeof placed === 'string') return { bookingId: placed, payUrl: null };
  // If the provider is down the hold still stands, and its screen offers another try.
  return {
    bookingId: placed.file.booking.id,
    payUrl: await payUrlFor(ctx, placed).catch(() => null),
  };
}
