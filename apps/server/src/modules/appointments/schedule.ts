import { instantOf, proActions, Refusal, requireOpen } from '@fullchair/domain';
import type { Appointment, Availability, Request } from '@fullchair/domain';
import { eq } from 'drizzle-orm';
import { bookings } from '../../db/tables/bookings';
import type { ProContext } from '../../platform/handlers';
import { computeAvailability } from '../bookings/availability';
import { takeTime } from '../bookings/calendar-lock';
import { commitChange } from '../bookings/commit';
import { loadOwnFile } from '../bookings/file';
import { confirmBooking } from '../bookings/holds';
import { insertBooking } from '../bookings/insert';
import { computeDeal } from '../bookings/offer';
import { lengthOf, timesFrom } from '../bookings/times';
import { serviceOf } from '../businesses/services';
import { addClient, ownClient } from '../clients/records';
import { getAppointment } from './read';
import { checkProsChoice } from './warnings';

/** Notice and how far ahead are limits on clients, not on the pro. */
const PROS_HORIZON = { minNoticeHours: 0, maxAdvanceDays: 730 };

export async function getFreeTimes(
  ctx: ProContext,
  { serviceId, movingId, ...span }: Request<'getFreeTimes'>,
): Promise<Availability> {
  const { business } = ctx;
  const listed = await serviceOf(ctx, business.id, serviceId);
  const service = movingId
    ? { ...listed, ...lengthOf((await loadOwnFile(ctx, movingId)).booking) }
    : listed;
  return computeAvailability(
    ctx,
    {
      business,
      service,
      horizon: PROS_HORIZON,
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
  await takeTime(ctx, ctx.business.id, async (tx, business) => {
    if ((await tx.db.$count(bookings, eq(bookings.id, id))) > 0) return;
    const service = await serviceOf(tx, business.id, request.serviceId);
    const times = timesFrom(instantOf(date, time, business.timezone), service);
    const client = await ownClient(
      tx,
      ('id' in request.client ? request.client : await addClient(tx, request.client)).id,
    );
    const depositCents = askDeposit
      ? computeDeal({ service, business, client }, tx.now()).depositCents
      : 0;
    if (depositCents > 0 && !business.payoutsEnabled) throw new Refusal('payouts_not_ready');
    await checkProsChoice(tx, { times, schedule: service.schedule, confirmed });

    await insertBooking(tx, { business, client, account: null }, service, {
      id,
      ...times,
      source: 'manual',
      depositCents,
    });
    await confirmBooking(tx, await loadOwnFile(tx, id), 'pro');
  });
  return getAppointment(ctx, { id });
}

export async function moveAppointment(
  ctx: ProContext,
  { id, date, time, confirmed }: Request<'moveAppointment'>,
): Promise<Appointment> {
  await takeTime(ctx, ctx.business.id, async (tx, business) => {
    const file = await loadOwnFile(tx, id);
    const { booking } = file;
    const times = timesFrom(instantOf(date, time, business.timezone), lengthOf(booking));
    if (times.start === booking.start) return;
    requireOpen(proActions(file, tx.now()).move);
    const { schedule } = await serviceOf(tx, business.id, booking.serviceId);
    await checkProsChoice(tx, { times, schedule, confirmed, movingId: id });
    await commitChange(tx, file, {
      changes: { ...times, policyPaused: booking.acceptance !== null },
      events: [{ type: 'moved', actor: 'pro', detail: { movedFrom: booking.start } }],
    });
  });
  return getAppointment(ctx, { id });
}
