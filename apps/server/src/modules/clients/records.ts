import type { ClientInput, Output, Request } from '@fullchair/domain';
import { and, eq } from 'drizzle-orm';
import { only } from '../../db/rows';
import type { BusinessRow } from '../../db/tables/businesses';
import { clients } from '../../db/tables/clients';
import type { ClientRow } from '../../db/tables/clients';
import type { Context } from '../../platform/context';
import type { ProContext } from '../../platform/handlers';
import { withBusinessLock } from '../businesses/lock';
import { scheduleReview } from '../businesses/schedule-review';
import { toContact } from './contact';
import { linkAccounts } from './linking';

/** The only way to a record by its id, so no pro reaches another's. */
export function loadOwnClient(ctx: ProContext, id: string): Promise<ClientRow> {
  return ctx.db
    .select()
    .from(clients)
    .where(and(eq(clients.id, id), eq(clients.businessId, ctx.business.id)))
    .then(only);
}

export async function notifyClientsChanged(tx: Context, business: BusinessRow): Promise<void> {
  tx.live.publish([business.ownerId], 'bookings');
  await scheduleReview(tx, business);
}

export function changeClients<Result>(
  ctx: ProContext,
  work: (tx: ProContext) => Promise<Result>,
): Promise<Result> {
  return withBusinessLock(ctx, ctx.business.id, async (tx, business) => {
    await notifyClientsChanged(tx, business);
    return work(tx);
  });
}

export function addClient(ctx: ProContext, input: ClientInput): Promise<Output<'addClient'>> {
  const values = { ...toContact(input), businessId: ctx.business.id, createdAt: ctx.now() };
  return changeClients(ctx, async (tx) => {
    const { id } = await tx.db.insert(clients).values(values).returning().then(only);
    await linkAccounts(tx, eq(clients.id, id));
    return { id };
  });
}

export function editClient(
  ctx: ProContext,
  { id, isBlocked, ...changes }: Request<'editClient'>,
): Promise<void> {
  return changeClients(ctx, async (tx) => {
    const { name, phone, email, userId } = await loadOwnClient(tx, id);
    const contact = toContact({ name, phone: phone ?? '', email: email ?? '', ...changes });
    await tx.db
      .update(clients)
      .set({ ...contact, isBlocked })
      .where(eq(clients.id, id));
    await linkAccounts(tx, eq(clients.id, id));
    tx.live.publish([userId], 'bookings');
  });
}
