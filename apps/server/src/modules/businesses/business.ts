import { randomInt } from 'node:crypto';
import { appLinks, DEFAULT_POLICY, fold, localDate, zoneName } from '@fullchair/domain';
import type { Business, Policy, Provider, Request } from '@fullchair/domain';
import { and, eq, isNull } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import geohash from 'ngeohash';
import { first, only } from '../../db/rows';
import { businesses } from '../../db/tables/businesses';
import type { BusinessRow } from '../../db/tables/businesses';
import type { Context } from '../../platform/context';
import type { ProContext, UserContext } from '../../platform/handlers';
import { buildAppUrl } from '../../platform/settings';
import { requireName } from '../accounts/profile';
import { buildPhotoUrls, deletePhotos, resizePhoto, storePhoto } from '../photos/store';
import { withBusinessLock } from './lock';

type PublicFields = Pick<
  BusinessRow,
  'slug' | 'name' | 'trade' | 'address' | 'city' | 'timezone' | 'photoId'
>;

export function toProvider({ settings }: Context, business: PublicFields): Provider {
  const { slug, name, trade, address, city, timezone, photoId } = business;
  const photo = photoId ? buildPhotoUrls(settings, photoId) : null;
  return { slug, name, trade, address, city, photo, zoneName: zoneName(timezone) };
}

function toBusiness(ctx: Context, business: BusinessRow): Business {
  const bookingUrl = buildAppUrl(ctx.settings, appLinks.provider(business.slug));
  return { ...business, ...toProvider(ctx, business), bookingUrl };
}

function toSlug(name: string): string {
  return (fold(name).match(/[a-z0-9]+/g) ?? ['studio']).join('-').slice(0, 60);
}

export async function openBusiness(
  ctx: UserContext,
  details: Request<'createBusiness'>,
): Promise<Business> {
  requireName(ctx.user);
  const { name, lat, lng } = details;
  const ownerId = ctx.user.id;
  const values = {
    ...details,
    ownerId,
    nameKey: fold(name),
    geohash: geohash.encode(lat, lng),
    policy: DEFAULT_POLICY,
    createdAt: ctx.now(),
    openedOn: localDate(ctx.now(), details.timezone),
  };

  for (let slug = toSlug(name); ; slug = `${toSlug(name)}-${randomInt(10, 100_000)}`) {
    await ctx.db
      .insert(businesses)
      .values({ ...values, slug })
      .onConflictDoNothing();
    const business = await ctx.db
      .select()
      .from(businesses)
      .where(eq(businesses.ownerId, ownerId))
      .then(first);
    if (business) return toBusiness(ctx, business);
  }
}

export function loadBusiness(ctx: Context, id: string): Promise<BusinessRow> {
  return ctx.db.select().from(businesses).where(eq(businesses.id, id)).then(only);
}

export function isAtSlug(slug: string): SQL | undefined {
  return and(matchSlug(slug), isNull(businesses.closedAt));
}

/** Unlike `isAtSlug`, this also matches a closed business. */
export function matchSlug(slug: string): SQL {
  return eq(businesses.slug, slug.toLowerCase());
}

export function loadBusinessBySlug(ctx: Context, slug: string): Promise<BusinessRow> {
  return ctx.db.select().from(businesses).where(isAtSlug(slug)).then(only);
}

export async function getBusiness(ctx: ProContext): Promise<Business> {
  return toBusiness(ctx, ctx.business);
}

export async function saveBusiness(
  ctx: Context,
  id: string,
  changes: Partial<BusinessRow>,
): Promise<BusinessRow> {
  const business = await ctx.db
    .update(businesses)
    .set(changes)
    .where(eq(businesses.id, id))
    .returning()
    .then(only);
  ctx.live.publish([business.ownerId], 'business');
  return business;
}

/** `business` must have been read under its lock. */
export async function saveDetails(
  tx: Context,
  business: BusinessRow,
  changes: Partial<BusinessRow>,
): Promise<Business> {
  const { id, name, lat, lng } = { ...business, ...changes };
  const derived = { nameKey: fold(name), geohash: geohash.encode(lat, lng) };
  return toBusiness(tx, await saveBusiness(tx, id, { ...changes, ...derived }));
}

export async function setBusinessPhoto(
  ctx: ProContext,
  { image }: Request<'setBusinessPhoto'>,
): Promise<Business> {
  const photo = await resizePhoto(image);
  return withBusinessLock(ctx, ctx.business.id, async (tx, { id, photoId }) => {
    await deletePhotos(tx, [photoId]);
    return toBusiness(tx, await saveBusiness(tx, id, { photoId: await storePhoto(tx, photo) }));
  });
}

export async function getPolicy({ business }: ProContext): Promise<Policy> {
  return business.policy;
}

export async function updatePolicy(ctx: ProContext, policy: Policy): Promise<Policy> {
  await saveBusiness(ctx, ctx.business.id, { policy });
  return policy;
}
