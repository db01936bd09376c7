import { zonedTime } from '@fullchair/domain';
import type { DesignRequest, Output } from '@fullchair/domain';
import { desc, eq } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { businesses, services } from '../../db/tables/businesses';
import type { BusinessRow, ServiceRow } from '../../db/tables/businesses';
import { clients } from '../../db/tables/clients';
import type { ClientRow } from '../../db/tables/clients';
import { designRequests } from '../../db/tables/trades';
import type { DesignRow } from '../../db/tables/trades';
import type { Context } from '../../platform/context';
import type { ProContext, UserContext } from '../../platform/handlers';
import { BOOKING_OF_QUOTE } from '../bookings/offer';
import { toProvider } from '../businesses/business';
import { buildPrivatePhotoUrls } from '../photos/store';

const LIST_LIMIT = 200;

export interface Design {
  design: DesignRow;
  business: BusinessRow;
  client: ClientRow;
  quote: ServiceRow | null;
  bookingId: string | null;
}

export function findDesigns(ctx: Context, matching: SQL | undefined): Promise<Design[]> {
  return ctx.db
    .select({
      design: designRequests,
      business: businesses,
      client: clients,
      quote: services,
      bookingId: BOOKING_OF_QUOTE,
    })
    .from(designRequests)
    .innerJoin(businesses, eq(businesses.id, designRequests.businessId))
    .innerJoin(clients, eq(clients.id, designRequests.clientId))
    .leftJoin(services, eq(services.id, designRequests.quoteId))
    .where(matching)
    .orderBy(desc(eq(designRequests.status, 'new')), desc(designRequests.sentAt))
    .limit(LIST_LIMIT);
}

function toDesignRequest(
  ctx: Context,
  { design, business, quote, bookingId }: Design,
): DesignRequest {
  return {
    ...design,
    bookingId,
    status: bookingId ? 'booked' : design.status,
    sentAt: zonedTime(design.sentAt, business.timezone),
    photos: design.photoIds.map((id) => buildPrivatePhotoUrls(ctx, id)),
    quote: quote && { ...quote, serviceId: quote.id, depositCents: quote.depositValue },
  };
}

export async function listSentDesigns(ctx: UserContext): Promise<Output<'listSentDesigns'>> {
  const rows = await findDesigns(ctx, eq(clients.userId, ctx.user.id));
  return rows.map((row) => ({
    ...toDesignRequest(ctx, row),
    provider: toProvider(ctx, row.business),
  }));
}

export async function listDesignRequests(ctx: ProContext): Promise<Output<'listDesignRequests'>> {
  const rows = await findDesigns(ctx, eq(designRequests.businessId, ctx.business.id));
  return rows.map((row) => ({
    ...toDesignRequest(ctx, row),
    clientId: row.client.id,
    clientName: row.client.name,
  }));
}
