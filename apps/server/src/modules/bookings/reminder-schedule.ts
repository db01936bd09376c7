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

/** Keeps a booking's reminders in step with its confirmation, moves and outcome. */
export async function rescheduleReminders(
  tx: Context,
  before: BookingRow,
  after: BookingRow,
): Promise<void> {
  const start = getRemindedStart(after);
  if (start === getRemindedStart(before)) return;

  const dropped = await tx.db
    .delete(reminders)
    .where(eq(reminders.bookingId, after.id))
    .returning();
  for (const { id } of dropped) await dequeueJob(tx, 'sendReminder', { reminderId: id });
  if (start === null) return;

  const coming = after.reminderLeadHours
    .map((hours) => ({ bookingId: after.id, dueAt: start - hours * HOUR }))
    .filter(({ dueAt }) => dueAt > tx.now());
  if (coming.length === 0) return;
  const rows = await tx.db.insert(reminders).values(coming).returning();
  await enqueueJobs(
    tx,
    'sendReminder',
    rows.map(({ id, dueAt }) => ({ payload: { reminderId: id }, runAt: dueAt })),
  );
}
