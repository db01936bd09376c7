import {
  addDays,
  datesFrom,
  daysBetween,
  lastBookableDate,
  listZonedTimesOn,
  localDate,
  offeredSlots,
  Refusal,
  windowsOn,
} from '@fullchair/domain';
import type { Availability, BookingHorizon, LocalDate, Schedule } from '@fullchair/domain';
import type { BusinessRow } from '../../db/tables/businesses';
import type { Context } from '../../platform/context';
import { intervalOf, listBusyTimes } from './busy';
import type { Ignored } from './busy';
import type { Length } from './times';

/** Someone looking for a time: to book it, or to move a booking to it. */
export interface Seeker {
  business: Pick<BusinessRow, 'id' | 'timezone'>;
  service: Length & { schedule: Schedule };
  horizon: BookingHorizon;
  ignored: Ignored;
  /** A blocked client sees every day as full. */
  isBlocked: boolean;
}

async function freeStarts(
  ctx: Context,
  seeker: Seeker,
  from: LocalDate,
  days: number,
): Promise<number[]> {
  const { business, service, horizon, ignored, isBlocked } = seeker;
  if (isBlocked || days === 0) return [];
  const span = { timezone: business.timezone, from, days };
  const busy = await listBusyTimes(ctx, [business.id], intervalOf(span), ignored);
  return offeredSlots({ ...service, ...span, busy, now: ctx.now() }, horizon);
}

export async function computeAvailability(
  ctx: Context,
  seeker: Seeker,
  asked: { from?: LocalDate; days: number },
): Promise<Availability> {
  const { timezone } = seeker.business;
  const today = localDate(ctx.now(), timezone);
  const from = asked.from ?? today;
  const daysLeft = Math.max(0, daysBetween(from, lastBookableDate(today, seeker.horizon)) + 1);
  const dates = datesFrom(from, Math.min(asked.days, daysLeft));

  const starts = await freeStarts(ctx, seeker, from, dates.length);
  return {
    today,
    nextFrom: daysLeft > asked.days ? addDays(from, asked.days) : null,
    days: dates.map((date) => ({
      date,
      starts: listZonedTimesOn(date, starts, timezone),
      hasHours: windowsOn(seeker.service.schedule, date).length > 0,
    })),
  };
}

/** Accepts exactly the starts that the picker would offer. */
export async function requireOffered(ctx: Context, seeker: Seeker, start: number): Promise<void> {
  const { business, service, horizon, isBlocked } = seeker;
  const from = localDate(start, business.timezone);
  if ((await freeStarts(ctx, seeker, from, 1)).includes(start)) return;
  const emptyDay = {
    ...service,
    timezone: business.timezone,
    from,
    days: 1,
    busy: [],
    now: ctx.now(),
  };
  const wasOffered = !isBlocked && offeredSlots(emptyDay, horizon).includes(start);
  throw new Refusal(wasOffered ? 'slot_taken' : 'time_not_offered');
}
