import type { Actor } from '@fullchair/domain';
import { and, eq, lte, sql } from 'drizzle-orm';
import { bindInstant, defineQuery } from '../../db/prepared';
import { bookings } from '../../db/tables/bookings';
import type { Context } from '../../platform/context';
import { ensureRecordOfAccount } from '../clients/linking';
import { loadBookingFile } from './booking-file';
import type { StoredBookingFile } from './booking-file';
import { commitChange } from './commit';
import type { Change } from './commit';

/** Confirms a booking along with `change`. Only now does a new client get a record. */
export async function confirmBooking(
  tx: Context,
  file: StoredBookingFile,
  actor: Actor,
  change: Change = {},
): Promise<StoredBookingFile> {
  const { business, account } = file;
  const client =
    file.client ?? (account && (await ensureRecordOfAccount(tx, business.id, account)));
  const who = client && { clientId: client.id, guestName: '' };
  return commitChange(
    tx,
    { ...file, client },
    {
      ...change,
      changes: { ...change.changes, ...who, confirmedAt: tx.now() },
      events: [...(change.events ?? []), { type: 'booked', actor }],
    },
  );
}

export function releaseHold(
  tx: Context,
  file: StoredBookingFile,
  actor: Actor,
): Promise<StoredBookingFile> {
  return commitChange(tx, file, {
    changes: { status: 'cancelled' },
    events: [{ type: 'released', actor }],
  });
}

const selectExpiredHolds = defineQuery((db) =>
  db
    .select({ id: bookings.id })
    .from(bookings)
    .where(
      and(
        eq(bookings.businessId, sql.placeholder('businessId')),
        lte(bookings.heldUntil, bindInstant('now')),
      ),
    ),
);

export async function releaseLapsedHolds(tx: Context, businessId: string): Promise<void> {
  const expiredHolds = await selectExpiredHolds(tx.db).execute({ businessId, now: tx.now() });
  for (const { id } of expiredHolds) await releaseHold(tx, await loadBookingFile(tx, id), 'system');
}
