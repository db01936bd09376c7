import { Refusal } from '@fullchair/domain';
import type { Request } from '@fullchair/domain';
import { and, eq } from 'drizzle-orm';
import { bookings } from '../db/tables/bookings';
import { clients } from '../db/tables/clients';
import { messages } from '../db/tables/messages';
import { designRequests } from '../db/tables/trades';
import { loadUser } from '../modules/accounts/profile';
import { keepApart } from '../modules/clients/duplicates';
import { addRecordForAccount } from '../modules/clients/linking';
import { changeClients, loadOwnClient } from '../modules/clients/records';
import { recountClients } from '../modules/clients/recount';
import type { ProContext } from '../platform/handlers';

/** The account gets a record of its own, which also stops it from being linked here again. */
export function unlinkClient(ctx: ProContext, { id }: Request<'unlinkClient'>): Promise<void> {
  return changeClients(ctx, async (tx) => {
    const { userId, nudges } = await loadOwnClient(tx, id);
    if (!userId) throw new Refusal('conflict', "This record isn't linked to an account.");
    await tx.db.update(clients).set({ userId: null }).where(eq(clients.id, id));

    const account = await loadUser(tx, userId);
    const { id: clientId } = await addRecordForAccount(tx, tx.business.id, account, { nudges });
    await tx.db
      .update(bookings)
      .set({ clientId })
      .where(and(eq(bookings.clientId, id), eq(bookings.bookedById, userId)));
    // Only an account can have sent these, or read them in the app.
    for (const table of [designRequests, messages])
      await tx.db.update(table).set({ clientId }).where(eq(table.clientId, id));
    await keepApart(tx, { id, otherId: clientId });
    await recountClients(tx, [id, clientId]);
    tx.live.publish([userId], 'bookings');
  });
}
