import { isHold, isOpen, Refusal, sumOf } from '@fullchair/domain';
import type { Output, Quote, Request, Role } from '@fullchair/domain';
import { and, eq, gte, isNotNull } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { IS_OPEN_BOOKING, IS_OWING_BOOKING } from '../db/booking-conditions';
import { sessions, users } from '../db/tables/accounts';
import { bookings } from '../db/tables/bookings';
import { services } from '../db/tables/businesses';
import { passkeys } from '../db/tables/passkeys';
import { designRequests } from '../db/tables/trades';
import { loadBookingFile } from '../modules/bookings/booking-file';
import { buildQuote, executeCommand } from '../modules/bookings/commands';
import { releaseHold } from '../modules/bookings/holds';
import { saveBusiness } from '../modules/businesses/business';
import { withBusinessLock } from '../modules/businesses/lock';
import { getStandingFigures } from '../modules/money/standing';
import { isVisitOf } from '../modules/visits/read';
import { runInTransaction } from '../platform/context';
import type { Context } from '../platform/context';
import type { UserContext } from '../platform/handlers';
import { enqueueJob } from '../platform/jobs';

function listOpenBookings(
  ctx: Context,
  matching: SQL | undefined,
): Promise<{ id: string; businessId: string }[]> {
  return ctx.db
    .select({ id: bookings.id, businessId: bookings.businessId })
    .from(bookings)
    .where(and(IS_OPEN_BOOKING, matching));
}

function isComingVisit(ctx: UserContext): SQL | undefined {
  return and(isVisitOf(ctx), eq(bookings.status, 'booked'), gte(bookings.start, ctx.now()));
}

/** Cancels each open booking that matches, as one side would by hand. */
export async function cancelOpenBookings(
  ctx: Context,
  matching: SQL | undefined,
  askedBy: Role,
): Promise<void> {
  for (const { id, businessId } of await listOpenBookings(ctx, matching)) {
    const { plan } = await ctx.plans.getPlan(businessId);
    await withBusinessLock(ctx, businessId, async (tx) => {
      const file = await loadBookingFile(tx, id);
      if (isHold(file.booking)) await releaseHold(tx, file, askedBy);
      else if (isOpen(file.booking)) {
        const quoted = await buildQuote(tx, file, { action: 'cancel', askedBy }, plan);
        await executeCommand(tx, quoted, { actor: askedBy, shown: quoted.quote.amounts });
      }
    });
  }
}

export async function previewDeletion(ctx: UserContext): Promise<Output<'previewDeletion'>> {
  const quotes: Quote[] = [];
  for (const { id, businessId } of await listOpenBookings(
    ctx,
    and(isComingVisit(ctx), isNotNull(bookings.confirmedAt)),
  )) {
    const { plan } = await ctx.plans.getPlan(businessId);
    quotes.push(
      (
        await buildQuote(
          ctx,
          await loadBookingFile(ctx, id),
          { action: 'cancel', askedBy: 'client' },
          plan,
        )
      ).quote,
    );
  }
  const owing = await ctx.db
    .select({ owedCents: bookings.owedCents })
    .from(bookings)
    .where(and(isVisitOf(ctx), IS_OWING_BOOKING));
  const visits = {
    count: quotes.length,
    feeCents: sumOf(quotes, ({ bill }) => bill.serviceCents),
    refundCents: sumOf(quotes, ({ amounts }) => amounts.refundCents),
    owedCents: sumOf(owing, ({ owedCents }) => owedCents),
  };
  const { business } = ctx;
  if (!business) return { visits, business: null };
  const { held, onItsWay } = await getStandingFigures({ ...ctx, business });
  const open = await listOpenBookings(
    ctx,
    and(eq(bookings.businessId, business.id), isNotNull(bookings.confirmedAt)),
  );
  return {
    visits,
    business: { bookingCount: open.length, refundCents: held, balanceCents: onItsWay },
  };
}

/** Ends access at once. The `closeAccount` job settles the money, and then erases the data. */
export async function deleteAccount(
  requestCtx: UserContext,
  { shownFeeCents }: Request<'deleteAccount'>,
): Promise<void> {
  // One instant for the check and every cancellation, so no window can close between them.
  const now = requestCtx.now();
  const ctx = { ...requestCtx, now: () => now };
  const { user, business } = ctx;
  if ((await previewDeletion(ctx)).visits.feeCents !== shownFeeCents)
    throw new Refusal('amount_changed');
  await cancelOpenBookings(ctx, isComingVisit(ctx), 'client');

  await runInTransaction(ctx, async (tx) => {
    if (business) {
      await saveBusiness(tx, business.id, { isListed: false, closedAt: now });
      await tx.db
        .update(services)
        .set({ active: false })
        .where(eq(services.businessId, business.id));
      await tx.db
        .update(designRequests)
        .set({ status: 'declined', quoteId: null })
        .where(eq(designRequests.businessId, business.id));
    }
    await tx.db
      .update(users)
      .set({ deletedAt: now, nudges: false, messageEmails: false })
      .where(eq(users.id, user.id));
    await tx.db.delete(sessions).where(eq(sessions.userId, user.id));
    await tx.db.delete(passkeys).where(eq(passkeys.userId, user.id));
    await enqueueJob(tx, 'sendDeletionNotice', { userId: user.id });
    await enqueueJob(tx, 'closeAccount', { userId: user.id });
  });
  ctx.live.disconnect(user.id);
}
