import {
  bookingTerms,
  clientMarks,
  depositFor,
  localDate,
  percentOf,
  Refusal,
  SMALLEST_CHARGE_CENTS,
  zonedTime,
} from '@fullchair/domain';
import type { Availability, Deal, Offer, Request } from '@fullchair/domain';
import { and, eq, or, sql } from 'drizzle-orm';
import type { Placeholder, SQL } from 'drizzle-orm';
import { defineQuery } from '../../db/prepared';
import { businesses, services } from '../../db/tables/businesses';
import type { BusinessRow, ServiceRow } from '../../db/tables/businesses';
import { clients } from '../../db/tables/clients';
import type { ClientRow } from '../../db/tables/clients';
import type { PublicContext } from '../../platform/handlers';
import { toProvider } from '../businesses/business';
import { listServiceTemplates } from '../forms/responses';
import { listPaymentMethods } from '../payments/providers';
import { computeAvailability } from './availability';
import type { SlotQuery } from './availability';
import { getFeePolicy } from './insert';
import { computeTimes } from './times';

/** A service with its business, and the viewer's client record there. */
export interface Listing {
  service: ServiceRow;
  business: BusinessRow;
  client: ClientRow | null;
}

/** The join condition from a business to its client record for `userId`. A guest matches none. */
export function matchClientOfUser(userId: string | Placeholder | undefined): SQL | undefined {
  return userId
    ? and(eq(clients.businessId, businesses.id), eq(clients.userId, userId))
    : sql`false`;
}

/** The booking that a design request's quote led to, if it still stands. */
export const BOOKING_OF_QUOTE = sql<string | null>`(
  select id from bookings
  where client_id = design_requests.client_id and service_id = design_requests.quote_id
    and confirmed_at is not null and status not in ('cancelled', 'late_cancelled')
  limit 1)`;

const IS_VIEWERS_OPEN_QUOTE = sql`exists (
  select from design_requests
  where client_id = clients.id and quote_id = services.id and ${BOOKING_OF_QUOTE} is null)`;

const selectListing = defineQuery((db) =>
  db
    .select({ service: services, business: businesses, client: clients })
    .from(services)
    .innerJoin(businesses, eq(businesses.id, services.businessId))
    .leftJoin(clients, matchClientOfUser(sql.placeholder('userId')))
    .where(
      and(
        eq(services.id, sql.placeholder('serviceId')),
        or(services.active, IS_VIEWERS_OPEN_QUOTE),
      ),
    ),
);

export async function loadListing(ctx: PublicContext, serviceId: string): Promise<Listing> {
  const [listing] = await selectListing(ctx.db).execute({
    serviceId,
    userId: ctx.user?.id ?? null,
  });
  if (listing) return listing;
  throw new Refusal(
    'not_found',
    'This service or quote has been changed or withdrawn. Go back to see what is offered now.',
  );
}

export function buildSlotQuery(
  { user }: PublicContext,
  { service, business, client }: Listing,
): SlotQuery {
  return {
    service,
    business,
    horizon: business.policy,
    ignored: { holdsOf: user?.id },
    isBlocked: client?.isBlocked ?? false,
  };
}

export function computeDeal({ service, business, client }: Listing, now: number): Deal {
  const { priceCents } = service;
  const mustPrepay =
    business.policy.prepayAfterNoShows &&
    priceCents >= SMALLEST_CHARGE_CENTS &&
    client &&
    clientMarks({ ...client, today: localDate(now, business.timezone) }).isNoShow;
  const depositCents = mustPrepay ? priceCents : depositFor(service);
  const needsCard = depositCents === 0 && priceCents > 0 && business.policy.cardRequired;
  return { priceCents, depositCents, needsCard, policy: getFeePolicy(business) };
}

export function needsPayment({ depositCents, needsCard }: Deal): boolean {
  return depositCents > 0 || needsCard;
}

export function getUnbookableReason(business: BusinessRow, deal: Deal): string | null {
  if (business.payoutsEnabled || !needsPayment(deal)) return null;
  return `Needs a ${deal.needsCard ? 'card' : 'deposit'}, and ${business.name} can't take payments online yet.`;
}

export function requireBookableDeal(listing: Listing, now: number): Deal {
  const deal = computeDeal(listing, now);
  const reason = getUnbookableReason(listing.business, deal);
  if (reason) throw new Refusal('payouts_not_ready', reason);
  return deal;
}

export async function getAvailability(
  ctx: PublicContext,
  { serviceId, ...span }: Request<'getAvailability'>,
): Promise<Availability> {
  return computeAvailability(ctx, buildSlotQuery(ctx, await loadListing(ctx, serviceId)), span);
}

export async function getOffer(ctx: PublicContext, request: Request<'getOffer'>): Promise<Offer> {
  const listing = await loadListing(ctx, request.serviceId);
  const { service, business } = listing;
  const deal = requireBookableDeal(listing, ctx.now());
  const { start, end } = computeTimes(Date.parse(request.start), service);
  return {
    provider: toProvider(ctx, business),
    serviceName: service.name,
    start: zonedTime(start, business.timezone),
    end: zonedTime(end, business.timezone),
    deal,
    taxCents: percentOf(deal.priceCents, business.taxRatePct),
    terms: bookingTerms(
      { business, booking: { ...deal, start, servicePriceCents: deal.priceCents } },
      ctx.now(),
    ),
    intake:
      (await listServiceTemplates(ctx, business, service)).find(({ kind }) => kind === 'intake') ??
      null,
    methods: needsPayment(deal) ? listPaymentMethods(ctx, deal.depositCents) : [],
  };
}
