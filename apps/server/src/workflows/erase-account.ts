import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { signInCodes, users } from '../db/tables/accounts';
import type { UserRow } from '../db/tables/accounts';
import { blocks, bookingEvents, bookings } from '../db/tables/bookings';
import { services } from '../db/tables/businesses';
import type { BusinessRow } from '../db/tables/businesses';
import { clientNotes, clients } from '../db/tables/clients';
import { formResponses, formTemplates } from '../db/tables/forms';
import { messages } from '../db/tables/messages';
import { payments } from '../db/tables/payments';
import { suggestions } from '../db/tables/suggestions';
import { designRequests, lookbookItems, walkIns } from '../db/tables/trades';
import { saveBusiness } from '../modules/businesses/business';
import { dropCards } from '../modules/payments/cards';
import { deletePhotos } from '../modules/photos/store';
import { isCardOf } from '../modules/visits/cards';
import { runInTransaction } from '../platform/context';
import type { Context } from '../platform/context';

// Bookings, payments and ledger entries stay, with nothing that names anyone, so totals don't change.

export function isBookingOfAccount(userId: string): SQL {
  return sql`bookings.id in (
    select own.id from clients join bookings as own on own.client_id = clients.id where user_id = ${userId}
    union all
    select id from bookings where booked_by_id = ${userId} and confirmed_at is null)`;
}

async function eraseBookings(tx: Context, which: SQL): Promise<void> {
  const ids = tx.db.select({ id: bookings.id }).from(bookings).where(which);
  // A signed consent is the pro's legal record, and is the one thing that stays.
  await tx.db
    .delete(formResponses)
    .where(and(inArray(formResponses.bookingId, ids), isNull(formResponses.signerName)));
  await tx.db
    .update(bookingEvents)
    .set({ detail: sql`${bookingEvents.detail} - 'reason'` })
    .where(inArray(bookingEvents.bookingId, ids));
  await tx.db
    .update(bookings)
    .set({
      guestName: '',
      bookedById: null,
      cancellation: sql`${bookings.cancellation} || '{"reason": ""}'`,
    })
    .where(which);
}

async function eraseRecords(tx: Context, which: SQL): Promise<void> {
  const ids = tx.db.select({ id: clients.id }).from(clients).where(which);
  const designs = await tx.db
    .delete(designRequests)
    .where(inArray(designRequests.clientId, ids))
    .returning();
  await deletePhotos(
    tx,
    designs.flatMap(({ photoIds }) => photoIds),
  );
  for (const table of [messages, clientNotes, suggestions])
    await tx.db.delete(table).where(inArray(table.clientId, ids));
  // The id keeps erased records from being taken for one another's duplicates.
  const nameKey = sql`'deleted client ' || ${clients.id}`;
  await tx.db
    .update(clients)
    .set({ name: 'Deleted client', nameKey, email: null, phone: null, nudges: false })
    .where(which);
}

async function eraseBusiness(tx: Context, { id, photoId }: BusinessRow): Promise<void> {
  await eraseBookings(tx, eq(bookings.businessId, id));
  await eraseRecords(tx, eq(clients.businessId, id));
  const lookbook = await tx.db.select().from(lookbookItems).where(eq(lookbookItems.businessId, id));
  await deletePhotos(tx, [photoId, ...lookbook.map((item) => item.photoId)]);
  for (const table of [suggestions, walkIns, blocks, formTemplates])
    await tx.db.delete(table).where(eq(table.businessId, id));

  // A business and its services are often named after their owner.
  await tx.db.update(payments).set({ description: '' }).where(eq(payments.businessId, id));
  await tx.db
    .update(services)
    .set({ name: 'Service', nameKey: '' })
    .where(eq(services.businessId, id));
  await tx.db
    .update(bookings)
    .set({
      serviceName: 'Service',
      acceptance: sql`${bookings.acceptance} || '{"cardTerms": null}'`,
    })
    .where(eq(bookings.businessId, id));
  await saveBusiness(tx, id, {
    name: 'Closed business',
    nameKey: '',
    slug: id,
    description: '',
    address: '',
    lat: 0,
    lng: 0,
    geohash: '',
    plan: 'foundation',
  });
}

export function eraseAccount(
  ctx: Context,
  user: UserRow,
  business: BusinessRow | null,
): Promise<void> {
  return runInTransaction(ctx, async (tx) => {
    await dropCards(tx, isCardOf(user.id));
    await eraseBookings(tx, isBookingOfAccount(user.id));
    await eraseRecords(tx, eq(clients.userId, user.id));
    await tx.db.update(clients).set({ userId: null }).where(eq(clients.userId, user.id));
    if (business) await eraseBusiness(tx, business);
    await tx.db.delete(signInCodes).where(eq(signInCodes.email, user.email ?? ''));
    await tx.db
      .update(users)
      .set({ email: null, displayName: '', nameKey: '' })
      .where(eq(users.id, user.id));
  });
}
