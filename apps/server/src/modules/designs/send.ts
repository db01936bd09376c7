import { DAY, Refusal } from '@fullchair/domain';
import type { Output, Request } from '@fullchair/domain';
import { only } from '../../db/rows';
import { designRequests } from '../../db/tables/trades';
import type { UserContext } from '../../platform/handlers';
import { enqueueJob } from '../../platform/jobs';
import { consumeRateLimit } from '../../platform/rate-limit';
import type { RateLimit } from '../../platform/rate-limit';
import { requireName } from '../accounts/profile';
import { loadBusinessBySlug } from '../businesses/business';
import { withBusinessLock } from '../businesses/lock';
import { ensureRecordOfAccount } from '../clients/linking';
import { resizePhoto, storePhoto } from '../photos/store';

const REQUESTS_PER_USER: RateLimit = { name: 'design requests', max: 10, windowMs: DAY };

export async function sendDesignRequest(
  ctx: UserContext,
  { slug, images, ...brief }: Request<'sendDesignRequest'>,
): Promise<Output<'sendDesignRequest'>> {
  requireName(ctx.user);
  const { id: businessId } = await loadBusinessBySlug(ctx, slug);
  await consumeRateLimit(ctx, REQUESTS_PER_USER, ctx.user.id);
  const photos = await Promise.all(images.map(resizePhoto));

  return withBusinessLock(ctx, businessId, async (tx, business) => {
    const client = await ensureRecordOfAccount(tx, businessId, tx.user);
    if (business.trade !== 'tattoo_artist' || client.isBlocked)
      throw new Refusal('conflict', `${business.name} isn't taking design requests.`);
    const photoIds: string[] = [];
    for (const photo of photos) photoIds.push(await storePhoto(tx, { ...photo, isPrivate: true }));
    const { id } = await tx.db
      .insert(designRequests)
      .values({ ...brief, businessId, clientId: client.id, photoIds, sentAt: tx.now() })
      .returning()
      .then(only);
    await enqueueJob(tx, 'sendDesignNotice', { designId: id });
    tx.live.publish([business.ownerId], 'bookings');
    return { id };
  });
}
