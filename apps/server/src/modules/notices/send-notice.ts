import { appLinks, formatDateTime, zonedTime } from '@fullchair/domain';
import type { EventType } from '@fullchair/domain';
import { eq } from 'drizzle-orm';
import { only } from '../../db/rows';
import { bookingEvents } from '../../db/tables/bookings';
import type { Context } from '../../platform/context';
import { sendEmail } from '../../platform/email';
import type { EmailContent } from '../../platform/email';
import type { JobPayloads } from '../../platform/jobs';
import { buildAppUrl } from '../../platform/settings';
import { loadUser } from '../accounts/profile';
import { getClientEmail, loadBookingFile } from '../bookings/booking-file';
import type { StoredBookingFile } from '../bookings/booking-file';
import { buildBookingLink } from '../bookings/links';
import { buildCalendarInvite } from './calendar-file';
import { describeEvent } from './event-texts';
import { describeEmailReason, getBindingTerms, listBookingFacts } from './facts';

function getCalendarMethod(
  type: EventType,
  { booking }: StoredBookingFile,
): 'REQUEST' | 'CANCEL' | null {
  if (type === 'booked' || type === 'moved') return 'REQUEST';
  const isLostTime = type === 'no_show_undone' && booking.status === 'cancelled';
  return type === 'cancelled' || type === 'late_cancelled' || isLostTime ? 'CANCEL' : null;
}

/** Emails one side about one event, with the booking's time as it was at that event. */
export async function sendNotice(
  ctx: Context,
  { eventId, to: side, ...asItWas }: JobPayloads['sendNotice'],
): Promise<void> {
  const event = await ctx.db
    .select()
    .from(bookingEvents)
    .where(eq(bookingEvents.id, eventId))
    .then(only);
  const current = await loadBookingFile(ctx, event.bookingId);
  const file = { ...current, booking: { ...current.booking, ...asItWas } };
  const { booking, business } = file;

  const email =
    side === 'pro' ? (await loadUser(ctx, business.ownerId)).email : getClientEmail(file);
  const eventText = describeEvent(event, file)[side];
  if (!email || !eventText) return;

  const [heading, ...sentences] = eventText;
  const method = getCalendarMethod(event.type, file);
  const content: EmailContent = {
    subject: `${heading} · ${booking.serviceName}, ${formatDateTime(zonedTime(booking.start, business.timezone))}`,
    heading,
    paragraphs: [sentences.filter(Boolean).join(' ')],
    facts: listBookingFacts(file),
    terms: side === 'client' && method === 'REQUEST' ? getBindingTerms(file, ctx.now()) : undefined,
    action:
      side === 'pro'
        ? {
            label: 'Open the booking',
            url: buildAppUrl(ctx.settings, appLinks.appointment(booking.id)),
          }
        : { label: 'Open your booking', url: buildBookingLink(ctx, booking.id) },
    reason: describeEmailReason(file, side),
  };
  const calendar = method ? buildCalendarInvite(ctx, file, { side, email }, method) : undefined;
  await sendEmail(ctx, { key: `${booking.id}.${eventId}.${side}`, to: email, calendar }, content);
}
