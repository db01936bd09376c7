import { Refusal, serviceInput } from '@fullchair/domain';
import type { Request } from '@fullchair/domain';
import { and, eq } from 'drizzle-orm';
import { only } from '../../db/rows';
import { services } from '../../db/tables/businesses';
import { designRequests } from '../../db/tables/trades';
import type { DesignRow } from '../../db/tables/trades';
import type { ProContext } from '../../platform/handlers';
import { enqueueJob } from '../../platform/jobs';
import { withBusinessLock } from '../businesses/lock';
import { loadService } from '../businesses/services';
import { findDesigns } from './read';

function answerDesign(
  ctx: ProContext,
  id: string,
  decide: (tx: ProContext) => Promise<Partial<DesignRow>>,
): Promise<void> {
  const isThis = and(eq(designRequests.id, id), eq(designRequests.businessId, ctx.business.id));
  return withBusinessLock(ctx, ctx.business.id, async (tx) => {
    const { client, bookingId } = only(await findDesigns(tx, isThis));
    if (bookingId) throw new Refusal('conflict', 'This design has been booked already.');
    await tx.db
      .update(designRequests)
      .set(await decide(tx))
      .where(isThis);
    await enqueueJob(tx, 'sendDesignNotice', { designId: id });
    tx.live.publish([tx.user.id, client.userId], 'bookings');
  });
}

/** A quote is a service of its own, so the picker, checkout and deposits need no second path. */
export function quoteDesign(
  ctx: ProContext,
  { id, serviceId, reply, depositCents, ...terms }: Request<'quoteDesign'>,
): Promise<void> {
  return answerDesign(ctx, id, async (tx) => {
    const base = await loadService(tx, tx.business.id, serviceId);
    const quoted = serviceInput.safeParse({
      ...base,
      ...terms,
      depositType: 'fixed',
      depositValue: depositCents,
      active: false,
    });
    if (!quoted.success)
      throw Refusal.ofField('durationMin', `That doesn't fit in the hours of ${base.name}.`);
    const quote = await tx.db
      .insert(services)
      .values({
        ...quoted.data,
        businessId: base.businessId,
        nameKey: base.nameKey,
        removedAt: tx.now(),
      })
      .returning()
      .then(only);
    return { status: 'quoted', quoteId: quote.id, reply };
  });
}

export function declineDesign(
  ctx: ProContext,
  { id, reply }: Request<'declineDesign'>,
): Promise<void> {
  return answerDesign(ctx, id, async () => ({ status: 'declined', quoteId: null, reply }));
}
