import type { BookingEvent } from '@fullchair/domain';
import { and, eq } from 'drizzle-orm';
import { bookingEvents } from '../../db/tables/bookings';
import type { EventRow } from '../../db/tables/bookings';
import type { Context } from '../../platform/context';
import { enqueueJobs } from '../../platform/jobs';
import type { StoredBookingFile } from './booking-file';
import { listRecipients } from './recipients';

/** Adds to a booking's history, and queues the emails that tell each side. */
export async function recordEvents(
  tx: Context,
  file: StoredBookingFile,
  events: BookingEvent[],
): Promise<void> {
  if (events.length === 0) return;
  const { id: bookingId, start, end, sequence } = file.booking;
  const rows = await tx.db
    .insert(bookingEvents)
    .values(events.map((event) => ({ ...event, bookingId, at: tx.now() })))
    .returning();
  const notices = rows.flatMap((event) =>
    listRecipients({ event, batch: rows, file }).map((to) => ({
      payload: { eventId: event.id, to, start, end, sequence },
    })),
  );
  await enqueueJobs(tx, 'sendNotice', notices);
}

export async function wasRequested(
  ctx: Context,
  bookingId: string,
  requestId: string,
): Promise<boolean> {
  const same = and(eq(bookingEvents.bookingId, bookingId), eq(bookingEvents.requestId, requestId));
  return (await ctx.db.$count(bookingEvents, same)) > 0;
}

export function listEvents(ctx: Context, bookingId: string): Promise<EventRow[]> {
  return ctx.db
    .select()
    .from(bookingEvents)
    .where(eq(bookingEvents.bookingId, bookingId))
    .orderBy(bookingEvents.id);
}
