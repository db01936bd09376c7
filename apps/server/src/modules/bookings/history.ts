import type { BookingEvent, EventType, Role } from '@fullchair/domain';
import { and, eq } from 'drizzle-orm';
import { bookingEvents } from '../../db/tables/bookings';
import type { EventRow } from '../../db/tables/bookings';
import type { Context } from '../../platform/context';
import { enqueueJobs } from '../../platform/jobs';
import { clientEmailOf } from './file';
import type { StoredFile } from './file';

const BOTH: Role[] = ['client', 'pro'];

const AUDIENCES = {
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
  refund_sent: ['client'],
  refund_failed: BOTH,
  dispute_open: ['pro'],
  dispute_won: ['pro'],
  dispute_lost: ['pro'],
  outcome_overdue: ['pro'],
} satisfies Partial<Record<EventType, Role[]>>;

export type EmailedEvent = keyof typeof AUDIENCES;

function audienceOf(
  { type, actor, detail }: EventRow,
  others: EventRow[],
  { booking }: StoredFile,
): Role[] {
  // One email tells it all: the confirmation is the deposit's receipt, and a receipt is the bill.
  if (type === 'paid' && others.some((event) => event.type === 'booked')) return [];
  if (type === 'completed' && (detail.amounts?.cardCents || detail.amounts?.cashCents)) return [];
  // Nobody needs telling of what they just watched happen.
  if (type === 'paid' && actor !== 'client') return ['client'];
  if (type === 'payment_failed' && actor === 'client') return [];
  if (type === 'booked' && booking.source === 'walk_in') return [];
  return type in AUDIENCES ? AUDIENCES[type as EmailedEvent] : [];
}

/** Adds to a booking's history, and queues the emails that tell each side. */
export async function recordEvents(
  tx: Context,
  file: StoredFile,
  events: BookingEvent[],
): Promise<void> {
  if (events.length === 0) return;
  const { id: bookingId, start, end, sequence } = file.booking;
  const rows = await tx.db
    .insert(bookingEvents)
    .values(events.map((event) => ({ ...event, bookingId, at: tx.now() })))
    .returning();
  const notices = rows.flatMap((event) =>
    audienceOf(event, rows, file)
      .filter((to) => to === 'pro' || clientEmailOf(file))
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

export function historyOf(ctx: Context, bookingId: string): Promise<EventRow[]> {
  return ctx.db
    .select()
    .from(bookingEvents)
    .where(eq(bookingEvents.bookingId, bookingId))
    .orderBy(bookingEvents.id);
}
