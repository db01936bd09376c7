import { MAX_LOOKBOOK, Refusal } from '@fullchair/domain';
import type { LookbookItem, Request } from '@fullchair/domain';
import { and, desc, eq } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { only } from '../../db/rows';
import { lookbookItems } from '../../db/tables/trades';
import type { Context } from '../../platform/context';
import type { ProContext } from '../../platform/handlers';
import { withBusinessLock } from '../businesses/lock';
import { buildPhotoUrls, deletePhotos, resizePhoto, storePhoto } from '../photos/store';

export async function listLookbookItems(ctx: Context, businessId: string): Promise<LookbookItem[]> {
  const rows = await ctx.db
    .select()
    .from(lookbookItems)
    .where(eq(lookbookItems.businessId, businessId))
    .orderBy(desc(lookbookItems.position));
  return rows.map((item) => ({ ...item, photo: buildPhotoUrls(ctx.settings, item.photoId) }));
}

function isOwn({ business }: ProContext, id: string): SQL | undefined {
  return and(eq(lookbookItems.id, id), eq(lookbookItems.businessId, business.id));
}

export function listLookbook(ctx: ProContext): Promise<LookbookItem[]> {
  return listLookbookItems(ctx, ctx.business.id);
}

export async function addLookbookItem(
  ctx: ProContext,
  { image, caption }: Request<'addLookbookItem'>,
): Promise<void> {
  const photo = await resizePhoto(image);
  await withBusinessLock(ctx, ctx.business.id, async (tx, business) => {
    if ((await listLookbook(tx)).length >= MAX_LOOKBOOK)
      throw new Refusal('conflict', `A lookbook holds up to ${MAX_LOOKBOOK} photos.`);
    await tx.db
      .insert(lookbookItems)
      .values({ businessId: business.id, caption, photoId: await storePhoto(tx, photo) });
  });
}

export async function captionLookbookItem(
  ctx: ProContext,
  { id, caption }: Request<'captionLookbookItem'>,
): Promise<void> {
  await ctx.db.update(lookbookItems).set({ caption }).where(isOwn(ctx, id)).returning().then(only);
}

export async function removeLookbookItem(
  ctx: ProContext,
  { id }: Request<'removeLookbookItem'>,
): Promise<void> {
  const { photoId } = await ctx.db.select().from(lookbookItems).where(isOwn(ctx, id)).then(only);
  await deletePhotos(ctx, [photoId]);
}
