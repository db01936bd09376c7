import { instantOf, proActions, Refusal, requireOpen } from '@fullchair/domain';
import type { Appointment, Availability, Request } from '@fullchair/domain';
import { eq } from 'drizzle-orm';
import { bookings } from '../../db/tables/bookings';
import type { ProContext } from '../../platform/handlers';
import { computeAvailability } from '../bookings/availability';
import { loadOwnBookingFile } from '../bookings/booking-file';
import { withCalendarLock } from '../bookings/calendar-lock';
import { commitChange } from '../bookings/commit';
import { confirmBooking } from '../bookings/holds';
import { insertBooking } from '../bookings/insert';
import { computeDeal } from '../bookings/offer';
import { computeTimes, getLength } from '../bookings/times';
import { loadService } from '../businesses/services';
import { addClient, loadOwnClient } from '../clients/records';
import { getAppointment } from './read';
import { checkManualTime } from './warnings';

/** Notice and how far ahead are limits on clients, not on the pro. */
const PRO_HORIZON = { minNoticeHours: 0, maxAdvanceDays: 730 };

export async function getFreeTimes(
  ctx: ProContext,
  { serviceId, movingId, ...span }: Request<'getFreeTimes'>,
): Promise<Availability> {
  const { business } = ctx;
  const listed = await loadService(ctx, business.id, serviceId);
  const service = movingId
    ? { ...listed, ...getLength((await loadOwnBookingFile(ctx, movingId)).booking) }
    : listed;
  return computeAvailability(
    ctx,
    {
      business,
      service,
      horizon: PRO_HORIZON,
      ignored: { bookingId: movingId },
      isBlocked: false,
    },
    span,
  );
}

export async function addAppointment(
  ctx: ProContext,
  request: Request<'addAppointment'>,
): Promise<Appointment> {
  const { requestId: id, date, time, askDeposit, confirmed } = request;
  await withCalendarLock(ctx, ctx.business.id, async (tx, business) => {
    if ((await tx.db.$count(bookings, eq(bookings.id, id))) > 0) return;
    const service = await loadService(tx, business.id, request.serviceId);
    const times = computeTimes(instantOf(date, time, business.timezone), service);
    const client = await loadOwnClient(
      tx,
      ('id' in request.client ? request.client : await addClient(tx, request.client)).id,
    );
    const depositCents = askDeposit
      ? computeDeal({ service, business, client }, tx.now()).depositCents
      : 0;
    if (depositCents > 0 && !business.payoutsEnabled) throw new Refusal('payouts_not_ready');
    await checkManualTime(tx, {
      times,
      schedule: service.schedule,
      confirmed,
      isClientBlocked: client.isBlocked,
    });

    await insertBooking(tx, { business, client, account: null }, service, {
      id,
      ...times,
      source: 'manual',
      depositCents,
    });
    await confirmBooking(tx, await loadOwnBookingFile(tx, id), 'pro');
  });
  return getAppointment(ctx, { id });
}

export async function moveAppointment(
  ctx: ProContext,
  { id, date, time, confirmed }: Request<'moveAppointment'>,
): Promise<Appointment> {
  await withCalendarLock(ctx, ctx.business.id, async (tx, business) => {
    const file = await loadOwnBookingFile(tx, id);
    const { booking } = file;
    const times = computeTimes(instantOf(date, time, business.timezone), getLength(booking));
    if (times.start === booking.start) return;
    requireOpen(proActions(file, tx.now()).move);
    const { schedule } = await loadService(tx, business.id, booking.serviceId);
    await checkManualTime(tx, { times, schedule, confirmed, movingId: id });
    await commitChange(tx, file, {
      changes: { ...times, policyPaused: booking.acceptance !== null },
      events: [{ type: 'moved', actor: 'pro', detail: { movedFrom: booking.start } }],
    });
  });
  return getAppointment(ctx, { id });
}
