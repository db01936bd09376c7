import {
  amountDue,
  canAddTip,
  clientActions,
  localDate,
  toPage,
  zonedTime,
} from '@fullchair/domain';
import type { Output, Request, Visit } from '@fullchair/domain';
import { and, asc, desc, eq, gt, inArray, isNotNull, not } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { isActiveHoldOf, isUpcomingBooking } from '../../db/booking-conditions';
import { at } from '../../db/columns';
import { bookings } from '../../db/tables/bookings';
import { businesses } from '../../db/tables/businesses';
import { clients } from '../../db/tables/clients';
import type { PublicContext, UserContext } from '../../platform/handlers';
import { buildCalendarUrl, isLink, loadVisitFile } from '../bookings/links';
import { toBookingDetail, toBookingSummary } from '../bookings/views';
import { toProvider } from '../businesses/business';
import { listPaymentMethods } from '../payments/providers';

const PAGE_SIZE = 25;

export async function getVisit(ctx: PublicContext, { ref }: Request<'getVisit'>): Promise<Visit> {
  const file = await loadVisitFile(ctx, ref);
  const { acceptance, policyPaused } = file.booking;
  const due = file.business.payoutsEnabled && amountDue(file);
  const detail = await toBookingDetail(ctx, file);
  return {
    ...detail,
    forms: isLink(ref) ? detail.forms.map((form) => ({ ...form, answers: null })) : detail.forms,
    provider: toProvider(ctx, file.business),
    methods: due ? listPaymentMethods(ctx, due.amountCents) : [],
    canAddTip: canAddTip(file),
    lastTipCents: file.payments.at(-1)?.addedTipCents ?? 0,
    movedFrom:
      policyPaused && acceptance ? zonedTime(acceptance.start, file.business.timezone) : null,
    calendarUrl: buildCalendarUrl(ctx, file.booking.id),
    actions: clientActions(file, ctx.now()),
  };
}

/** The user's confirmed bookings and live holds. */
export function isVisitOf(ctx: UserContext): SQL {
  const confirmed = ctx.db
    .select({ id: bookings.id })
    .from(clients)
    .innerJoin(bookings, eq(bookings.clientId, clients.id))
    .where(and(eq(clients.userId, ctx.user.id), isNotNull(bookings.confirmedAt)));
  const held = ctx.db
    .select({ id: bookings.id })
    .from(bookings)
    .where(isActiveHoldOf(ctx.user.id, at(ctx.now())));
  return inArray(bookings.id, union(confirmed, held));
}

export async function listVisits(
  ctx: UserContext,
  { when, offset }: Request<'listVisits'>,
): Promise<Output<'listVisits'>> {
  const now = ctx.now();
  const isUpcoming = isUpcomingBooking(now);

  const rows = await ctx.db
    .select({ booking: bookings, business: businesses })
    .from(bookings)
    .innerJoin(businesses, eq(businesses.id, bookings.businessId))
    .where(and(isVisitOf(ctx), when === 'upcoming' ? isUpcoming : not(isUpcoming)))
    .orderBy(
      ...(when === 'upcoming'
        ? [asc(bookings.start)]
        : [desc(gt(bookings.owedCents, 0)), desc(bookings.start)]),
      bookings.id,
    )
    .offset(offset)
    .limit(PAGE_SIZE + 1);
  const visits = rows.map(({ booking, business }) => ({
    ...toBookingSummary(booking, business.timezone, now),
    provider: toProvider(ctx, business),
    today: localDate(now, business.timezone),
  }));
  return toPage(visits, offset, PAGE_SIZE);
}
