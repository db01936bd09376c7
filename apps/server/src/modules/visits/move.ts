import { clientActions, requireOpen, withBooking } from '@fullchair/domain';
import type { Availability, BookingTerms, Request, Visit } from '@fullchair/domain';
import type { Context } from '../../platform/context';
import type { PublicContext } from '../../platform/handlers';
import { computeAvailability, requireOffered } from '../bookings/availability';
import type { Seeker } from '../bookings/availability';
import { takeTime } from '../bookings/calendar-lock';
import { commitChange } from '../bookings/commit';
import type { StoredFile } from '../bookings/file';
import { loadVisitFile } from '../bookings/links';
import { lengthOf, timesFrom } from '../bookings/times';
import { currentTerms } from '../bookings/views';
import { serviceOf } from '../businesses/services';
import { acceptingAsIs } from './acceptance';
import { withVisitLock } from './lock';
import { getVisit } from './read';

async function moverOf(ctx: Context, { booking, business, client }: StoredFile): Promise<Seeker> {
  const { schedule } = await serviceOf(ctx, business.id, booking.serviceId);
  return {
    business,
    service: { schedule, ...lengthOf(booking) },
    horizon: business.policy,
    ignored: { bookingId: booking.id },
    isBlocked: client?.isBlocked ?? false,
  };
}

export async function getVisitTimes(
  ctx: PublicContext,
  { ref, ...span }: Request<'getVisitTimes'>,
): Promise<Availability> {
  return computeAvailability(ctx, await moverOf(ctx, await loadVisitFile(ctx, ref)), span);
}

export async function previewVisitMove(
  ctx: PublicContext,
  { ref, start }: Request<'previewVisitMove'>,
): Promise<BookingTerms> {
  return currentTerms(
    withBooking(await loadVisitFile(ctx, ref), { start: Date.parse(start) }),
    ctx.now(),
  );
}

export async function moveVisit(
  ctx: PublicContext,
  { ref, ...request }: Request<'moveVisit'>,
): Promise<Visit> {
  const start = Date.parse(request.start);
  const move = async (tx: Context, file: StoredFile): Promise<void> => {
    if (file.booking.start === start) return;
    requireOpen(clientActions(file, tx.now()).move);
    await requireOffered(tx, await moverOf(tx, file), start);
    const times = timesFrom(start, lengthOf(file.booking));
    const accepted = acceptingAsIs(tx, withBooking(file, times), ref);
    await commitChange(tx, file, {
      changes: { ...times, ...accepted.changes },
      events: [
        { type: 'moved', actor: 'client', detail: { movedFrom: file.booking.start } },
        ...accepted.events,
      ],
    });
  };
  await withVisitLock(ctx, ref, move, takeTime);
  return getVisit(ctx, { ref });
}
