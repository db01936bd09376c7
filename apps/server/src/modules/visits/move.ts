import { clientActions, requireOpen, withBooking } from '@fullchair/domain';
import type { Availability, BookingTerms, Request, Visit } from '@fullchair/domain';
import type { Context } from '../../platform/context';
import type { PublicContext } from '../../platform/handlers';
import { computeAvailability, requireOffered } from '../bookings/availability';
import type { SlotQuery } from '../bookings/availability';
import type { StoredBookingFile } from '../bookings/booking-file';
import { withCalendarLock } from '../bookings/calendar-lock';
import { commitChange } from '../bookings/commit';
import { loadVisitFile } from '../bookings/links';
import { computeTimes, getLength } from '../bookings/times';
import { getCurrentTerms } from '../bookings/views';
import { loadService } from '../businesses/services';
import { buildReacceptanceChange } from './acceptance';
import { withVisitLock } from './lock';
import { getVisit } from './read';

async function buildMoveSlotQuery(
  ctx: Context,
  { booking, business, client }: StoredBookingFile,
): Promise<SlotQuery> {
  const { schedule } = await loadService(ctx, business.id, booking.serviceId);
  return {
    business,
    service: { schedule, ...getLength(booking) },
    horizon: business.policy,
    ignored: { bookingId: booking.id },
    isBlocked: client?.isBlocked ?? false,
  };
}

export async function getVisitTimes(
  ctx: PublicContext,
  { ref, ...span }: Request<'getVisitTimes'>,
): Promise<Availability> {
  return computeAvailability(
    ctx,
    await buildMoveSlotQuery(ctx, await loadVisitFile(ctx, ref)),
    span,
  );
}

export async function previewVisitMove(
  ctx: PublicContext,
  { ref, start }: Request<'previewVisitMove'>,
): Promise<BookingTerms> {
  return getCurrentTerms(
    withBooking(await loadVisitFile(ctx, ref), { start: Date.parse(start) }),
    ctx.now(),
  );
}

export async function moveVisit(
  ctx: PublicContext,
  { ref, ...request }: Request<'moveVisit'>,
): Promise<Visit> {
  const start = Date.parse(request.start);
  const move = async (tx: Context, file: StoredBookingFile): Promise<void> => {
    if (file.booking.start === start) return;
    requireOpen(clientActions(file, tx.now()).move);
    await requireOffered(tx, await buildMoveSlotQuery(tx, file), start);
    const times = computeTimes(start, getLength(file.booking));
    const accepted = buildReacceptanceChange(tx, withBooking(file, times), ref);
    await commitChange(tx, file, {
      changes: { ...times, ...accepted.changes },
      events: [
        { type: 'moved', actor: 'client', detail: { movedFrom: file.booking.start } },
        ...accepted.events,
      ],
    });
  };
  await withVisitLock(ctx, ref, move, withCalendarLock);
  return getVisit(ctx, { ref });
}
