import { addDays, datesFrom, zonedTime } from '@fullchair/domain';
import type { Home } from '@fullchair/domain';
import { and, lte } from 'drizzle-orm';
import { IS_OPEN_BOOKING, IS_OWING_BOOKING } from '../../db/booking-conditions';
import { bookings } from '../../db/tables/bookings';
import type { ProContext } from '../../platform/handlers';
import { findAppointments, toAppointmentSummary } from '../appointments/read';
import type { AppointmentRow } from '../appointments/read';
import { toInterval } from '../bookings/busy';
import { getToday } from '../businesses/today';
import { sumTakingsByDay } from '../ledger/entries';
import { listAppointmentsDuring } from './days';

const TAKINGS_DAYS = 7;
const LIST_LIMIT = 30;

export async function getHome(ctx: ProContext): Promise<Home> {
  const { id, timezone } = ctx.business;
  const today = getToday(ctx);
  const day = toInterval({ timezone, from: today, days: 1 });
  const weekAgo = addDays(today, 1 - TAKINGS_DAYS);
  const isUnfinished = and(
    IS_OPEN_BOOKING,
    lte(bookings.start, day.start),
    lte(bookings.end, day.start),
  );

  const [appointments, unfinished, owing, takings] = await Promise.all([
    listAppointmentsDuring(ctx, day),
    findAppointments(ctx, isUnfinished, LIST_LIMIT),
    findAppointments(ctx, IS_OWING_BOOKING, LIST_LIMIT),
    sumTakingsByDay(ctx, id, weekAgo, today),
  ]);
  const byDate = new Map(takings.map((row) => [row.date, row]));
  const summaries = (rows: AppointmentRow[]): Home['appointments'] =>
    rows.map((row) => toAppointmentSummary(ctx, row));
  return {
    now: zonedTime(ctx.now(), timezone),
    appointments: summaries(appointments),
    unfinished: summaries(unfinished),
    owing: summaries(owing),
    tipCents: byDate.get(today)?.tipCents ?? 0,
    takings: datesFrom(weekAgo, TAKINGS_DAYS).map((date) => ({
      date,
      cents: byDate.get(date)?.cents ?? 0,
    })),
  };
}
