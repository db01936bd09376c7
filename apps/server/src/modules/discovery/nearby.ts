import { EARTH_RADIUS_KM } from '@fullchair/domain';
import type { Point } from '@fullchair/domain';
import { and, eq, like, lte, or, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import geohash from 'ngeohash';
import { businesses } from '../../db/tables/businesses';
import type { Context } from '../../platform/context';

const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;

/** A dense city fills a page from the first circle. The last is 50 miles. */
const RADII_KM = [2, 15, 80.5];

/** Every geohash cell that a circle touches, so a pro just over a cell's edge is never missed. */
export function cellsCovering({ lat, lng }: Point, radiusKm: number): string[] {
  const latSpan = radiusKm / KM_PER_DEGREE;
  const [south, north] = [Math.max(-90, lat - latSpan), Math.min(90, lat + latSpan)];
  const lngSpan = latSpan / Math.cos((Math.max(-south, north) * Math.PI) / 180);

  for (let precision = 5; precision > 0; precision--) {
    const centre = geohash.encode(lat, lng, precision);
    const [minLat, minLng, maxLat, maxLng] = geohash.decode_bbox(centre);
    if (maxLat - minLat >= latSpan && maxLng - minLng >= lngSpan)
      return [centre, ...geohash.neighbors(centre)];
  }
  return [''];
}

function buildDistanceKm({ lat, lng }: Point): SQL<number> {
  return sql`${2 * EARTH_RADIUS_KM} * asin(least(1, sqrt(
    sind((${businesses.lat} - ${lat}) / 2) ^ 2
    + cosd(${lat}) * cosd(${businesses.lat}) * sind((${businesses.lng} - ${lng}) / 2) ^ 2)))`;
}

export function isWithin(point: Point, radiusKm: number): SQL | undefined {
  const inCells = cellsCovering(point, radiusKm).map((cell) =>
    like(businesses.geohash, `${cell}%`),
  );
  return and(eq(businesses.isListed, true), or(...inCells), lte(buildDistanceKm(point), radiusKm));
}

/** The nearest listed businesses that match, widening the circle until there are enough. */
export async function findNearestBusinesses(
  ctx: Context,
  point: Point,
  matching: SQL | undefined,
  limit: number,
): Promise<{ id: string; distanceKm: number }[]> {
  let found: { id: string; distanceKm: number }[] = [];
  for (const radiusKm of RADII_KM) {
    found = await ctx.db
      .select({ id: businesses.id, distanceKm: buildDistanceKm(point).as('km') })
      .from(businesses)
      .where(and(isWithin(point, radiusKm), matching))
      .orderBy(sql`km`, businesses.id)
      .limit(limit);
    if (found.length === limit) break;
  }
  return found;
}
