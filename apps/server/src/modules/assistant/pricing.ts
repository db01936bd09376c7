import { formatMiles, formatPrice, isUnderpriced, PRICING } from '@fullchair/domain';
import { and, count, eq, gt, inArray, ne, sql } from 'drizzle-orm';
import { businesses, services } from '../../db/tables/businesses';
import { isWithin } from '../discovery/nearby';
import type { Finding, Review } from './findings';

export async function findLowPrices({ db, business, services: own }: Review): Promise<Finding[]> {
  // "Other" holds nothing alike, and a free service is free on purpose.
  const priced = own.filter(({ category, priceCents }) => category !== 'other' && priceCents > 0);
  const markets = await db
    .select({
      category: services.category,
      count: count(),
      medianCents: sql<number>`percentile_cont(0.5) within group (order by ${services.priceCents})`,
    })
    .from(businesses)
    .innerJoin(
      services,
      and(
        eq(services.businessId, businesses.id),
        eq(services.active, true),
        gt(services.priceCents, 0),
      ),
    )
    .where(
      and(
        eq(businesses.trade, business.trade),
        ne(businesses.id, business.id),
        isWithin(business, PRICING.withinKm),
        inArray(
          services.category,
          priced.map(({ category }) => category),
        ),
      ),
    )
    .groupBy(services.category);

  return priced.flatMap(({ id, name, category, priceCents }): Finding[] => {
    const market = markets.find((row) => row.category === category);
    if (!market || !isUnderpriced(priceCents, market)) return [];
    const median = formatPrice(Math.round(market.medianCents));
    return [
      {
        type: 'pricing',
        cause: `${id} at ${priceCents}`,
        serviceId: id,
        title: `${name} may be underpriced`,
        body: `You charge ${formatPrice(priceCents)}. The median of ${market.count} similar services within ${formatMiles(PRICING.withinKm)} is ${median}.`,
      },
    ];
  });
}
