import { DAY, HOUR, MINUTE } from '@fullchair/domain';
import { and, eq, gt, inArray, ne, or, sql } from 'drizzle-orm';
import { only } from '../db/rows';
import { users } from '../db/tables/accounts';
import { bookings } from '../db/tables/bookings';
import { businesses } from '../db/tables/businesses';
import { savedCards } from '../db/tables/cards';
import { payments, refunds } from '../db/tables/payments';
import { transferBalance } from '../modules/ledger/transfers';
import { isCardOf, securesBooking } from '../modules/visits/cards';
import type { Context } from '../platform/context';
import { enqueueJob } from '../platform/jobs';
import type { JobPayloads } from '../platform/jobs';
import { cancelOpenBookings } from './delete-account';
import { eraseAccount, isBookingOfAccount } from './erase-account';

/** Time for the last emails to go out while there is still an address. */
const MIN_ERASURE_DELAY_MS = 10 * MINUTE;

/** A refund that keeps failing needs no personal details, so erasure waits only this long for one. */
const MAX_REFUND_WAIT_MS = 30 * DAY;

async function hasUnsettledMoney(
  ctx: Context,
  userId: string,
  businessId: string | undefined,
): Promise<boolean> {
  const { db } = ctx;
  const theirBookings = db
    .select({ id: bookings.id })
    .from(bookings)
    .where(isBookingOfAccount(userId));
  const isTheirs = or(
    inArray(payments.bookingId, theirBookings),
    businessId ? eq(payments.businessId, businessId) : sql`false`,
  );
  const refunding = db
    .select({ id: refunds.paymentId })
    .from(refunds)
    .where(
      and(ne(refunds.status, 'succeeded'), gt(refunds.createdAt, ctx.now() - MAX_REFUND_WAIT_MS)),
    );
  const counts = await Promise.all([
    db.$count(payments, and(ne(payments.stage, 'settled'), isTheirs)),
    db.$count(payments, and(inArray(payments.id, refunding), isTheirs)),
    db.$count(savedCards, and(isCardOf(userId), securesBooking(ctx.now()))),
  ]);
  return counts.some((count) => count > 0);
}

export async function closeAccount(
  ctx: Context,
  { userId }: JobPayloads['closeAccount'],
): Promise<void> {
  const { user, business } = await ctx.db
    .select({ user: users, business: businesses })
    .from(users)
    .leftJoin(businesses, eq(businesses.ownerId, users.id))
    .where(eq(users.id, userId))
    .then(only);
  if (business) {
    await ctx.plans.cancelPlan(business.id);
    await cancelOpenBookings(ctx, eq(bookings.businessId, business.id), 'pro');
    await transferBalance(ctx, { businessId: business.id });
  }
  const earliest = (user.deletedAt ?? 0) + MIN_ERASURE_DELAY_MS;
  if (ctx.now() < earliest) return enqueueJob(ctx, 'closeAccount', { userId }, earliest);
  if (await hasUnsettledMoney(ctx, userId, business?.id))
    return enqueueJob(ctx, 'closeAccount', { userId }, ctx.now() + HOUR);
  await eraseAccount(ctx, user, business);
}
