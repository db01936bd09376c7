import { Refusal } from '@fullchair/domain';
import type { Request } from '@fullchair/domain';
import { eq } from 'drizzle-orm';
import { clients } from '../db/tables/clients';
import { changeClients, loadOwnClient } from '../modules/clients/records';
import type { ProContext } from '../platform/handlers';
import { HISTORY_TABLES, PRIVATE_TABLES } from './client-tables';

export function removeClient(ctx: ProContext, { id }: Request<'removeClient'>): Promise<void> {
  return changeClients(ctx, async (tx) => {
    await loadOwnClient(tx, id);
    for (const table of HISTORY_TABLES) {
      if ((await tx.db.$count(table, eq(table.clientId, id))) > 0)
        throw new Refusal(
          'conflict',
          "A client with a booking, message or request can't be removed. You can merge or block them.",
        );
    }
    for (const table of PRIVATE_TABLES) await tx.db.delete(table).where(eq(table.clientId, id));
    await tx.db.delete(clients).where(eq(clients.id, id));
  });
}
