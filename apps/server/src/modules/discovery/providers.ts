import { localDate, policyTerms, Refusal, toPage } from '@fullchair/domain';
import type { OfferedService, Output, ProviderProfile, Request } from '@fullchair/domain';
import { and, eq, inArray } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { businesses, services } from '../../db/tables/businesses';
import { clients } from '../../db/tables/clients';
import type { PublicContext } from '../../platform/handlers';
import {
  computeDeal,
  getUnbookableReason,
  matchClientOfUser,
  needsPayment,
} from '../bookings/offer';
import type { Listing } from '../bookings/offer';
import { isAtSlug, toProvider } from '../businesses/business';
import { listLookbookItems } from '../lookbook/lookbook';
import { findNearestBusinesses } from './nearby';
import { findNextStarts } from './next-starts';
import { matchSearchTerm, parseSearch, scoreService } from './search';

const PAGE_SIZE = 20;

interface Menu extends Omit<Listing, 'service'> {
  listings: Listing[];
}

async function loadMenus(ctx: PublicContext, which: SQL | undefined): Promise<Menu[]> {
  const rows = await ctx.db
    .select({ business: businesses, client: clients })
    .from(businesses)
    .leftJoin(clients, matchClientOfUser(ctx.user?.id))
    .where(which);
  const offered = await ctx.db
    .select()
    .from(services)
    .where(
      and(
        inArray(
          services.businessId,
          rows.map(({ business }) => business.id),
        ),
        eq(services.active, true),
      ),
    )
    .orderBy(services.position);
  return rows.map((row) => ({
    ...row,
    listings: offered
      .filter(({ businessId }) => businessId === row.business.id)
      .map((service) => ({ ...row, service })),
  }));
}

function toOfferedService(listing: Listing, now: number): OfferedService {
  const deal = computeDeal(listing, now);
  return {
    ...listing.service,
    depositCents: deal.depositCents,
    closedBecause: getUnbookableReason(listing.business, deal),
  };
}

/** The service for a card: the best match for the search, and one that can be booked if there is one. */
function pickFeaturedListing(
  { listings }: Menu,
  terms: string[],
  now: number,
): Listing | undefined {
  const score = (listing: Listing): number =>
    2 * scoreService(listing.service, terms) +
    Number(toOfferedService(listing, now).closedBecause === null);
  return listings.toSorted((a, b) => score(b) - score(a))[0];
}

export async function discover(
  ctx: PublicContext,
  { trade, search, offset, ...point }: Request<'discover'>,
): Promise<Output<'discover'>> {
  const now = ctx.now();
  const terms = parseSearch(search);
  const matching = and(trade && eq(businesses.trade, trade), ...terms.map(matchSearchTerm));
  const nearest = await findNearestBusinesses(ctx, point, matching, offset + PAGE_SIZE + 1);
  const page = toPage(nearest.slice(offset), offset, PAGE_SIZE);

  const menus = await loadMenus(
    ctx,
    inArray(
      businesses.id,
      page.items.map(({ id }) => id),
    ),
  );
  const cards = page.items.flatMap(({ id, distanceKm }) => {
    const menu = menus.find(({ business }) => business.id === id);
    const listing = menu && pickFeaturedListing(menu, terms, now);
    return listing ? [{ listing, distanceKm, service: toOfferedService(listing, now) }] : [];
  });
  const bookable = cards.filter(
    ({ listing, service }) => service.closedBecause === null && !listing.client?.isBlocked,
  );
  const starts = await findNextStarts(
    ctx,
    bookable.map(({ listing }) => listing),
  );

  const items = cards.map(({ listing: { business }, ...card }) => ({
    ...card,
    ...toProvider(ctx, business),
    today: localDate(now, business.timezone),
    nextStarts: starts.get(business.id) ?? [],
  }));
  return { ...page, items };
}

export async function getProvider(
  ctx: PublicContext,
  { slug }: Request<'getProvider'>,
): Promise<ProviderProfile> {
  const [menu] = await loadMenus(ctx, isAtSlug(slug));
  if (!menu) throw new Refusal('not_found', 'This business has closed, or the link is wrong.');
  const { business, listings } = menu;
  return {
    ...toProvider(ctx, business),
    description: business.description,
    lookbook: await listLookbookItems(ctx, business.id),
    services: listings.map((listing) => {
      const deal = computeDeal(listing, ctx.now());
      return {
        ...toOfferedService(listing, ctx.now()),
        terms: policyTerms({ ...deal, withCard: needsPayment(deal), when: null }),
      };
    }),
  };
}
