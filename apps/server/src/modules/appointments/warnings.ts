import {
  contains,
  DAY,
  formatDate,
  isBeforeBookedDay,
  localDate,
  openHours,
  openSlots,
  Refusal,
  zonedTime,
} from '@fullchair/domain';
import type { Schedule } from '@fullchair/domain';
import { warnOnce } from '../../platform/confirmation';
import type { ProContext } from '../../platform/handlers';
import type { StoredBookingFile } from '../bookings/booking-file';
import { listBusyTimes } from '../bookings/busy';
import { getLength } from '../bookings/times';
import type { Times } from '../bookings/times';

export function warnIfEarly(file: StoredBookingFile, now: number, confirmed: string): void {
  const date = formatDate(zonedTime(file.booking.start, file.business.timezone), 'long');
  warnOnce(confirmed, [isBeforeBookedDay(file, now) && `This booking isn't until ${date}.`]);
}

interface ManualTime {
  times: Times;
  schedule: Schedule;
  confirmed: string;
  movingId?: string;
  isClientBlocked?: boolean;
}

/** A pro may pick any time after a warning, except one that another booking has. */
export async function checkManualTime(
  tx: ProContext,
  { times, schedule, confirmed, movingId, isClientBlocked = false }: ManualTime,
): Promise<void> {
  const { id, timezone } = tx.business;
  const requested = { start: times.start, end: times.busyUntil };
  const clashes = await listBusyTimes(tx, [id], requested, { bookingId: movingId });
  if (clashes.some(({ isBlock }) => !isBlock))
    throw new Refusal('slot_taken', 'That overlaps another booking or its buffer.');

  const day = { timezone, from: localDate(times.start, timezone), days: 1 };
  const isInHours = openHours(schedule, day).some((hours) => contains(hours, requested));
  const isOnGrid = openSlots({ ...day, ...getLength(times), schedule, busy: [], now: 0 }).includes(
    times.start,
  );
  warnOnce(confirmed, [
    isClientBlocked && 'You have blocked this client.',
    times.start < tx.now() && 'That time has passed.',
    times.start > tx.now() + 365 * DAY &&
      `It's over a year away, on ${formatDate(day.from, 'full')}.`,
    !isInHours && "It's outside this service's hours.",
    isInHours && !isOnGrid && "It's off your 15-minute grid.",
    clashes.length > 0 && 'It overlaps time that you blocked.',
  ]);
}
