import { formatInZone, MAX_DEVICE_REMINDERS } from '@fullchair/domain';
import type { Reminder, Request } from '@fullchair/domain';
import { and, arrayContains, eq, gt } from 'drizzle-orm';
import { first } from '../../db/rows';
import { sessions } from '../../db/tables/accounts';
import { bookings, reminders } from '../../db/tables/bookings';
import { businesses } from '../../db/tables/businesses';
import { clients } from '../../db/tables/clients';
import type { Context } from '../../platform/context';
import { sendEmail } from '../../platform/email';
import type { EmailContent } from '../../platform/email';
import type { UserContext } from '../../platform/handlers';
import type { JobPayloads } from '../../platform/jobs';
import { getClientEmail, loadBookingFile } from '../bookings/booking-file';
import type { StoredBookingFile } from '../bookings/booking-file';
import { buildBookingLink } from '../bookings/links';
import { getCurrentTerms } from '../bookings/views';
import { describeEmailReason, getBindingTerms, listBookingFacts, listClientTasks } from './facts';

/** Email is skipped only for someone who turned it off and whose phone holds this very reminder. */
async function isDeliveredByDevice(
  ctx: Context,
  { account }: StoredBookingFile,
  reminderId: string,
): Promise<boolean> {
  if (!account || account.reminderEmails) return false;
  const holding = and(
    eq(sessions.userId, account.id),
    gt(sessions.expiresAt, ctx.now()),
    arrayContains(sessions.heldReminderIds, [reminderId]),
  );
  return (await ctx.db.$count(sessions, holding)) > 0;
}

function describeCancellation(file: StoredBookingFile, now: number): string {
  if (file.booking.policyPaused)
    return "Its time changed, and you haven't accepted that yet, so cancelling is free.";
  return getCurrentTerms(file, now).isInsideWindow
    ? 'Free cancellation has ended.'
    : 'You can still move or cancel it for free.';
}

function buildReminderEmail(ctx: Context, file: StoredBookingFile): EmailContent {
  const { booking, business } = file;
  return {
    subject: `Reminder: ${booking.serviceName}, ${formatInZone(booking.start, business.timezone)}`,
    heading: 'See you soon',
    paragraphs: [
      `Your booking at ${business.name} is coming up. ${describeCancellation(file, ctx.now())}`,
      ...listClientTasks(file),
    ],
    facts: listBookingFacts(file),
    terms: getBindingTerms(file, ctx.now()),
    action: { label: 'Open your booking', url: buildBookingLink(ctx, booking.id) },
    reason: describeEmailReason(file, 'client'),
  };
}

export async function sendReminder(
  ctx: Context,
  { reminderId }: JobPayloads['sendReminder'],
): Promise<void> {
  const isThis = eq(reminders.id, reminderId);
  const reminder = await ctx.db.select().from(reminders).where(isThis).then(first);
  if (!reminder) return;
  const file = await loadBookingFile(ctx, reminder.bookingId);
  const to = getClientEmail(file);
  const isStillAhead = file.booking.status === 'booked' && ctx.now() < file.booking.start;
  if (to && isStillAhead && !(await isDeliveredByDevice(ctx, file, reminderId))) {
    await sendEmail(ctx, { key: reminderId, to }, buildReminderEmail(ctx, file));
  }
  await ctx.db.delete(reminders).where(isThis);
}

export async function listReminders(ctx: UserContext): Promise<Reminder[]> {
  const rows = await ctx.db
    .select({
      id: reminders.id,
      bookingId: bookings.id,
      dueAt: reminders.dueAt,
      businessName: businesses.name,
    })
    .from(clients)
    .innerJoin(bookings, and(eq(bookings.clientId, clients.id), gt(bookings.start, ctx.now())))
    .innerJoin(reminders, and(eq(reminders.bookingId, bookings.id), gt(reminders.dueAt, ctx.now())))
    .innerJoin(businesses, eq(businesses.id, clients.businessId))
    .where(eq(clients.userId, ctx.user.id))
    .orderBy(reminders.dueAt)
    .limit(MAX_DEVICE_REMINDERS);
  return rows.map((row) => ({ ...row, dueAt: new Date(row.dueAt).toISOString() }));
}

export async function confirmReminders(
  ctx: UserContext,
  { ids }: Request<'confirmReminders'>,
): Promise<void> {
  await ctx.db.update(sessions).set({ heldReminderIds: ids }).where(eq(sessions.id, ctx.sessionId));
}
