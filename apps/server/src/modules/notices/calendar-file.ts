import type { Role } from '@fullchair/domain';
import ical, { ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import { z } from 'zod';
import type { Email } from '../../interfaces/mail';
import type { Context } from '../../platform/context';
import type { Pages } from '../../platform/pages';
import { getClientName, isCancelled } from '../bookings/booking-file';
import type { StoredBookingFile } from '../bookings/booking-file';
import { loadBookingFileByToken } from '../bookings/links';

interface Recipient {
  side: Role;
  email?: string;
}

/** One UID for the booking's whole life and a rising sequence, so calendars update it in place. */
function buildCalendarFile(
  ctx: Context,
  file: StoredBookingFile,
  { side, email }: Recipient,
  method: 'REQUEST' | 'CANCEL' | 'PUBLISH',
  isEventCancelled: boolean,
): string {
  const { booking, business } = file;
  const calendar = ical({
    prodId: '//Fullchair//Bookings//EN',
    method: ICalCalendarMethod[method],
  });
  calendar.createEvent({
    id: `${booking.id}@fullchair`,
    sequence: booking.sequence,
    stamp: new Date(ctx.now()),
    start: new Date(booking.start),
    end: new Date(booking.end),
    summary:
      side === 'pro'
        ? `${getClientName(file)}: ${booking.serviceName}`
        : `${booking.serviceName} at ${business.name}`,
    location: `${business.address}, ${business.city}`,
    status: isEventCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    organizer: { name: 'Fullchair', email: ctx.settings.MAIL_FROM },
    attendees: email ? [{ email, rsvp: false }] : [],
  });
  return calendar.toString();
}

export function buildCalendarInvite(
  ctx: Context,
  file: StoredBookingFile,
  recipient: Recipient,
  method: 'REQUEST' | 'CANCEL',
): Email['calendar'] {
  return { method, content: buildCalendarFile(ctx, file, recipient, method, method === 'CANCEL') };
}

export const calendarFilePage: Pages = (app, ctx) => {
  app.get(
    '/ics/:token',
    { schema: { params: z.object({ token: z.string() }) } },
    async ({ params }, reply) => {
      const file = await loadBookingFileByToken(ctx, 'calendar', params.token);
      const isEventCancelled = file.booking.confirmedAt === null || isCancelled(file.booking);
      return reply
        .type('text/calendar; charset=utf-8')
        .header('content-disposition', 'attachment; filename="booking.ics"')
        .send(buildCalendarFile(ctx, file, { side: 'client' }, 'PUBLISH', isEventCancelled));
    },
  );
};
