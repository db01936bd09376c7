import {
  datesFrom,
  DAY,
  isOpen,
  mergeIntervals,
  MINUTE,
  MINUTES_PER_DAY,
  minutesOf,
  openHours,
  overlaps,
  subtractIntervals,
  timeOf,
  zonedTime,
} from '@fullchair/domain';
import type {
  CalendarDay,
  DaySpan,
  Interval,
  LocalDate,
  Output,
  Request,
  Schedule,
} from '@fullchair/domain';
import { and, gt, lt, notInArray } from 'drizzle-orm';
import { bookings } from '../../db/tables/bookings';
import type { BlockRow } from '../../db/tables/bookings';
import type { ProContext } from '../../platform/handlers';
import { findAppointments, toAppointmentSummary } from '../appointments/read';
import type { AppointmentRow } from '../appointments/read';
import { listBusyTimes, toInterval } from '../bookings/busy';
import { listActiveServices } from '../businesses/services';
import { listBlocksDuring, toBlock } from './blocks';

const MIN_GAP_MS = 15 * MINUTE;

interface Contents {
  schedules: Schedule[];
  appointments: AppointmentRow[];
  blocks: BlockRow[];
  /** Includes buffers, and the extra time of a walk-in who overruns. */
  busy: Interval[];
}

export function listAppointmentsDuring(
  ctx: ProContext,
  { start, end }: Interval,
): Promise<AppointmentRow[]> {
  return findAppointments(
    ctx,
    and(
      gt(bookings.start, start - DAY),
      lt(bookings.start, end),
      gt(bookings.end, start),
      notInArray(bookings.status, ['cancelled', 'late_cancelled']),
    ),
  );
}

function toCalendarDay(ctx: ProContext, date: LocalDate, contents: Contents): CalendarDay {
  const { timezone } = ctx.business;
  const span = { timezone, from: date, days: 1 };
  const day = toInterval(span);
  const minuteOf = (instant: number): number =>
    instant >= day.end
      ? MINUTES_PER_DAY
      : minutesOf(timeOf(zonedTime(Math.max(instant, day.start), timezone)));
  const toSpan = ({ start, end }: Interval): DaySpan => ({
    startMin: minuteOf(start),
    endMin: minuteOf(end),
  });

  const hours = mergeIntervals(contents.schedules.flatMap((schedule) => openHours(schedule, span)));
  const appointments = contents.appointments.filter(({ booking }) => overlaps(booking, day));
  const blocks = contents.blocks.filter((block) => overlaps(block, day));
  const past = { start: day.start, end: Math.ceil(ctx.now() / MIN_GAP_MS) * MIN_GAP_MS };
  const drawn = appointments.map(({ booking: { start, end } }) => ({ start, end }));

  return {
    date,
    hours: hours.map(toSpan),
    gaps: subtractIntervals(hours, [past, ...drawn, ...contents.busy])
      .filter(({ start, end }) => end - start >= MIN_GAP_MS)
      .map(toSpan),
    blocks: blocks.map((block) => ({ ...toBlock(block, timezone), ...toSpan(block) })),
    appointments: appointments.map((row) => ({
      ...toAppointmentSummary(ctx, row),
      ...toSpan(row.booking),
      bufferEndMin: minuteOf(isOpen(row.booking) ? row.booking.busyUntil : row.booking.end),
    })),
  };
}

export async function getCalendar(
  ctx: ProContext,
  { from }: Request<'getCalendar'>,
): Promise<Output<'getCalendar'>> {
  const { id, timezone } = ctx.business;
  const days = 7;
  const within = toInterval({ timezone, from, days });
  const [services, appointments, blocks, busy] = await Promise.all([
    listActiveServices(ctx, id),
    listAppointmentsDuring(ctx, within),
    listBlocksDuring(ctx, within),
    listBusyTimes(ctx, [id], within),
  ]);
  const contents = {
    schedules: services.map(({ schedule }) => schedule),
    appointments,
    blocks,
    busy,
  };
  return datesFrom(from, days).map((date) => toCalendarDay(ctx, date, contents));
}
