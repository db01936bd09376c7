import { formatTime, MINUTE, proActions, requireOpen, zonedTime } from '@fullchair/domain';
import type { Request } from '@fullchair/domain';
import { and, eq } from 'drizzle-orm';
import { only } from '../../db/rows';
import { walkIns } from '../../db/tables/trades';
import { warnOnce } from '../../platform/confirmation';
import type { ProContext } from '../../platform/handlers';
import { listBusyTimes } from '../bookings/busy';
import { withCalendarLock } from '../bookings/calendar-lock';
import { recordCheckIn } from '../bookings/commands';
import { confirmBooking } from '../bookings/holds';
import { insertBooking } from '../bookings/insert';
import { computeTimes } from '../bookings/times';
import { loadService } from '../businesses/services';
import { loadOwnClient } from '../clients/records';

export function startWalkIn(
  ctx: ProContext,
  { id, confirmed }: Request<'startWalkIn'>,
): Promise<void> {
  const isThis = and(eq(walkIns.id, id), eq(walkIns.businessId, ctx.business.id));
  return withCalendarLock(ctx, ctx.business.id, async (tx, business) => {
    const walkIn = await tx.db.select().from(walkIns).where(isThis).then(only);
    if (walkIn.status !== 'waiting') return;
    const service = await loadService(tx, business.id, walkIn.serviceId);
    const times = computeTimes(Math.floor(tx.now() / MINUTE) * MINUTE, service);

    const clashes = await listBusyTimes(tx, [business.id], {
      start: times.start,
      end: times.busyUntil,
    });
    const warnings = clashes
      .sort((a, b) => a.start - b.start)
      .map(
        ({ start, isBlock }) =>
          `It runs into your ${formatTime(zonedTime(start, business.timezone))} ${isBlock ? 'block' : 'booking'}.`,
      );
    warnOnce(confirmed, warnings);

    const client = walkIn.clientId ? await loadOwnClient(tx, walkIn.clientId) : null;
    const values = {
      ...times,
      source: 'walk_in',
      depositCents: 0,
      guestName: walkIn.name,
    } as const;
    const file = await confirmBooking(
      tx,
      await insertBooking(tx, { business, client, account: null }, service, values),
      'pro',
    );
    requireOpen(proActions(file, tx.now()).checkIn);
    await recordCheckIn(tx, file);
    await tx.db
      .update(walkIns)
      .set({ status: 'in_chair', bookingId: file.booking.id })
      .where(isThis);
  });
}
