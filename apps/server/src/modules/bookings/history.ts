import type { BookingEvent, EventType, Role } from '@fullchair/domain';
import { and, eq } from 'drizzle-orm';
import { bookingEvents } from '../../db/tables/bookings';
import type { EventRow } from '../../db/tables/bookings';
import type { Context } from '../../platform/context';
import { enqueueJobs } from '../../platform/jobs';
import { getClientEmail } from './booking-file';
import type { StoredBookingFile } from './booking-file';

const BOTH: Role[] = ['client', 'pro'];

const RECIPIENTS_BY_EVENT = {
  booked: BOTH,
  moved: BOTH,
  cancelled: BOTH,
  late_cancelled: BOTH,
  no_show: BOTH,
  no_show_undone: BOTH,
  fee_reduced: BOTH,
  forgiven: BOTH,
  expired: BOTH,
  completed: ['client'],
  paid: BOTH,
  payment_failed: BOTH,
  refunded: ['client'],
  refund_sent: ['client'],
  refund_failed: BOTH,
  dispute_open: ['pro'],
  dispute_won: ['pro'],
  dispute_lost: ['pro'],
  outcome_overdue: ['pro'],
} satisfies Partial<Record<EventType, Role[]>>;

export type EmailedEvent = keyof typeof RECIPIENTS_BY_EVENT;

function listRecipients(
  { type, actor, detail, at }: EventRow,
  others: EventRow[],
  { booking, business }: StoredBookingFile,
): Role[] {
  // The confirmation doubles as the deposit's receipt, and a payment's receipt as the bill.
  if (type === 'paid' && others.some((event) => event.type === 'booked')) return [];
  if (type === 'completed' && (detail.amounts?.cardCents || detail.amounts?.cashCents)) return [];
  // An online refund is emailed as `refund_sent`, once the provider has made it.
  if (type === 'refunded' && !detail.amounts?.cashRefundCents) return [];
  // The side that was present has already seen the result.
  if (type === 'paid' && actor !== 'client') return ['client'];
  if (type === 'payment_failed' && actor === 'client') return [];
  // A pro hears nothing of a hold, or of the cancellations that closing their business causes.
  if (type === 'payment_failed' && booking.confirmedAt === null) return ['client'];
  if (type === 'cancelled' && business.closedAt !== null) return ['client'];
  if (type === 'booked' && (booking.source === 'walk_in' || booking.end <= at)) return [];
  return type in RECIPIENTS_BY_EVENT ? RECIPIENTS_BY_EVENT[type as EmailedEvent] : [];
}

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
    listRecipients(event, rows, file)
      .filter((to) => to === 'pro' || getClientEmail(file))
      .map((to) => ({ payload: { eventId: event.id, to, start, end, sequence } })),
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
