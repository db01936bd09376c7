import { HOUR } from '@fullchair/domain';
import { eq } from 'drizzle-orm';
import { reminders } from '../../db/tables/bookings';
import type { BookingRow } from '../../db/tables/bookings';
import type { Context } from '../../platform/context';
import { dequeueJob, enqueueJobs } from '../../platform/jobs';

/** The start that the client should be reminded of, if any. */
function getRemindedStart({ status, confirmedAt, start }: BookingRow): number | null {
  return status === 'booked' && confirmedAt !== null ? start : null;
}

async function deleteReminders(tx: Context, bookingId: string): Promise<void> {
  const deleted = await tx.db
    .delete(reminders)
    .where(eq(reminders.bookingId, bookingId))
    .returning();
  for (const { id } of deleted) await dequeueJob(tx, 'sendReminder', { reminderId: id });
}

async function createReminders(tx: Context, booking: BookingRow): Promise<void> {
  const coming = booking.reminderLeadHours
    .map((hours) => ({ bookingId: booking.id, dueAt: booking.start - hours * HOUR }))
    .filter(({ dueAt }) => dueAt > tx.now());
  if (coming.length === 0) return;

  const rows = await tx.db.insert(reminders).values(coming).returning();
  await enqueueJobs(
    tx,
    'sendReminder',
    rows.map(({ id, dueAt }) => ({ payload: { reminderId: id }, runAt: dueAt })),
  );
}

/** Keeps a booking's reminders in step with its confirmation, moves and outcome. */
export async function rescheduleReminders(
  tx: Context,
  before: BookingRow,
  after: BookingRow,
): Promise<void> {
  const [previousStart, start] = [getRemindedStart(before), getRemindedStart(after)];
  if (start === previousStart) return;

  if (previousStart !== null) await deleteReminders(tx, after.id);
  if (start !== null) await createReminders(tx, after);
}
