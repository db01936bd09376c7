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
import { listBusyTimes, toInterval } from './busy';
import type { Ignored } from './busy';
import type { Length } from './times';

/** The inputs that decide which slots are offered, for a new booking or for a move. */
export interface SlotQuery {
  business: Pick<BusinessRow, 'id' | 'timezone'>;
  service: Length & { schedule: Schedule };
  horizon: BookingHorizon;
  ignored: Ignored;
  /** A blocked client sees every day as full. */
  isBlocked: boolean;
}

async function listFreeStarts(
  ctx: Context,
  query: SlotQuery,
  from: LocalDate,
  days: number,
): Promise<number[]> {
  const { business, service, horizon, ignored, isBlocked } = query;
  if (isBlocked || days === 0) return [];
  const span = { timezone: business.timezone, from, days };
  const busy = await listBusyTimes(ctx, [business.id], toInterval(span), ignored);
  return offeredSlots({ ...service, ...span, busy, now: ctx.now() }, horizon);
}

export async function computeAvailability(
  ctx: Context,
  query: SlotQuery,
  asked: { from?: LocalDate; days: number },
): Promise<Availability> {
  const { timezone } = query.business;
  const today = localDate(ctx.now(), timezone);
  const from = asked.from ?? today;
  const daysLeft = Math.max(0, daysBetween(from, lastBookableDate(today, query.horizon)) + 1);
  const dates = datesFrom(from, Math.min(asked.days, daysLeft));

  const starts = await listFreeStarts(ctx, query, from, dates.length);
  return {
    today,
    nextFrom: daysLeft > asked.days ? addDays(from, asked.days) : null,
    days: dates.map((date) => ({
      date,
      starts: listZonedTimesOn(date, starts, timezone),
      hasHours: windowsOn(query.service.schedule, date).length > 0,
    })),
  };
}

/** Accepts exactly the starts that the picker would offer. */
export async function requireOffered(ctx: Context, query: SlotQuery, start: number): Promise<void> {
  const { business, service, horizon, isBlocked } = query;
  const from = localDate(start, business.timezone);
  if ((await listFreeStarts(ctx, query, from, 1)).includes(start)) return;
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
