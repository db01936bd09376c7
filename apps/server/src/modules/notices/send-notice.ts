import { appLinks, formatDateTime, zonedTime } from '@fullchair/domain';
import type { EventType } from '@fullchair/domain';
import { eq } from 'drizzle-orm';
import { only } from '../../db/rows';
import { bookingEvents } from '../../db/tables/bookings';
import type { Context } from '../../platform/context';
import { sendEmail } from '../../platform/email';
import type { EmailContent } from '../../platform/email';
import type { JobPayloads } from '../../platform/jobs';
import { appUrl } from '../../platform/settings';
import { loadUser } from '../accounts/profile';
import { clientEmailOf, loadFile } from '../bookings/file';
import type { StoredFile } from '../bookings/file';
import { bookingLink } from '../bookings/links';
import { calendarInvite } from './calendar-file';
import { bindingTerms, bookingFacts, describeEmailReason } from './facts';
import { storiesOf } from './stories';

function calendarMethod(type: EventType, { booking }: StoredFile): 'REQUEST' | 'CANCEL' | null {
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
  const current = await loadFile(ctx, event.bookingId);
  const file = { ...current, booking: { ...current.booking, ...asItWas } };
  const { booking, business } = file;

  const email =
    side === 'pro' ? (await loadUser(ctx, business.ownerId)).email : clientEmailOf(file);
  const story = storiesOf(event, file)[side];
  if (!email || !story) return;

  const [heading, ...sentences] = story;
  const method = calendarMethod(event.type, file);
  const content: EmailContent = {
    subject: `${heading} · ${booking.serviceName}, ${formatDateTime(zonedTime(booking.start, business.timezone))}`,
    heading,
    paragraphs: [sentences.filter(Boolean).join(' ')],
    facts: bookingFacts(file),
    terms: side === 'client' && method === 'REQUEST' ? bindingTerms(file, ctx.now()) : undefined,
    action:
      side === 'pro'
        ? { label: 'Open the booking', url: appUrl(ctx.settings, appLinks.appointment(booking.id)) }
        : { label: 'Open your booking', url: bookingLink(ctx, booking.id) },
    reason: describeEmailReason(file, side),
  };
  const calendar = method ? calendarInvite(ctx, file, { side, email }, method) : undefined;
  await sendEmail(ctx, { key: `${booking.id}.${eventId}.${side}`, to: email, calendar }, content);
}
