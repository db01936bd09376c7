import type { Role } from '@fullchair/domain';
import ical, { ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import { z } from 'zod';
import type { Email } from '../../interfaces/mail';
import type { Context } from '../../platform/context';
import type { Pages } from '../../platform/pages';
import { clientNameOf, isCancelled } from '../bookings/file';
import type { StoredFile } from '../bookings/file';
import { fileByToken } from '../bookings/links';

interface Reader {
  side: Role;
  email?: string;
}

/** One UID for the booking's whole life and a rising sequence, so calendars update it in place. */
function calendarFile(
  ctx: Context,
  file: StoredFile,
  { side, email }: Reader,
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
        ? `${clientNameOf(file)}: ${booking.serviceName}`
        : `${booking.serviceName} at ${business.name}`,
    location: `${business.address}, ${business.city}`,
    status: isEventCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    organizer: { name: 'Fullchair', email: ctx.settings.MAIL_FROM },
    attendees: email ? [{ email, rsvp: false }] : [],
  });
  return calendar.toString();
}

export function calendarInvite(
  ctx: Context,
  file: StoredFile,
  reader: Reader,
  method: 'REQUEST' | 'CANCEL',
): Email['calendar'] {
  return { method, content: calendarFile(ctx, file, reader, method, method === 'CANCEL') };
}

export const calendarFilePage: Pages = (app, ctx) => {
  app.get(
    '/ics/:token',
    { schema: { params: z.object({ token: z.string() }) } },
    async ({ params }, reply) => {
      const file = await fileByToken(ctx, 'calendar', params.token);
      const isEventCancelled = file.booking.confirmedAt === null || isCancelled(file.booking);
      return reply
        .type('text/calendar; charset=utf-8')
        .header('content-disposition', 'attachment; filename="booking.ics"')
        .send(calendarFile(ctx, file, { side: 'client' }, 'PUBLISH', isEventCancelled));
    },
  );
};
