import { billOf, toPage } from '@fullchair/domain';
import type { Output, Request } from '@fullchair/domain';
import { and, desc, eq, isNotNull } from 'drizzle-orm';
import { bookings } from '../../db/tables/bookings';
import type { ProContext } from '../../platform/handlers';
import { toBookingSummary } from '../bookings/views';
import { loadOwnClient } from '../clients/records';

const PAGE_SIZE = 25;

export async function listClientBookings(
  ctx: ProContext,
  { id, offset }: Request<'listClientBookings'>,
): Promise<Output<'listClientBookings'>> {
  await loadOwnClient(ctx, id);
  const rows = await ctx.db
    .select()
    .from(bookings)
    .where(and(eq(bookings.clientId, id), isNotNull(bookings.confirmedAt)))
    .orderBy(desc(bookings.start), bookings.id)
    .offset(offset)
    .limit(PAGE_SIZE + 1);
  const items = rows.map((booking) => ({
    ...toBookingSummary(booking, ctx.business.timezone, ctx.now()),
    serviceId: booking.serviceId,
    bill: billOf(booking),
  }));
  return toPage(items, offset, PAGE_SIZE);
}
