import { wallClock } from './dates';
import type { LocalDate } from './dates';
import { timeOf, zonedTime, zoneName } from './zones';
import type { ZonedTime } from './zones';

const DATE_STYLES = {
  day: 'ddd, MMM D',
  long: 'dddd, MMMM D',
  short: 'MMM D',
  full: 'MMM D, YYYY',
  weekday: 'dddd',
  shortWeekday: 'ddd',
  dayOfMonth: 'D',
  month: 'MMMM',
  shortMonth: 'MMM',
  monthAndYear: 'MMMM YYYY',
  year: 'YYYY',
} as const;

type DateStyle = keyof typeof DATE_STYLES;

export function formatDate(date: LocalDate | ZonedTime, style: DateStyle = 'day'): string {
  return wallClock(date).format(DATE_STYLES[style]);
}

/** "21:30" to "9:30 PM". */
export function formatClock(time: string): string {
  return wallClock(`2000-01-01T${time}`).format('h:mm A');
}

export function formatTime(time: ZonedTime): string {
  return formatClock(timeOf(time));
}

export function formatDateTime(time: ZonedTime): string {
  return `${formatDate(time)}, ${formatTime(time)}`;
}

/** "10:00 – 11:15 AM": the first half names its part of the day only if the second's differs. */
export function formatTimeRange(start: ZonedTime, end: ZonedTime): string {
  const [from, to] = [formatTime(start), formatTime(end)];
  return `${from.slice(-2) === to.slice(-2) ? from.slice(0, -3) : from} – ${to}`;
}

/** "Tue, Feb 2, 9:30 PM Pacific", for readers whose own zone we can't know. */
export function formatInZone(instant: number, timezone: string): string {
  return `${formatDateTime(zonedTime(instant, timezone))} ${zoneName(timezone)}`;
}

export function formatDuration(minutes: number): string {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  if (hours === 0) return `${rest} min`;
  return rest === 0 ? `${hours} hr` : `${hours} hr ${rest} min`;
}

/** "24 hours", but "3 days". */
export function formatHours(hours: number): string {
  if (hours > 48 && hours % 24 === 0) return `${hours / 24} days`;
  return hours === 1 ? '1 hour' : `${hours} hours`;
}

/** "3 weeks" or "10 days", as a person would round it. */
export function formatInterval(days: number): string {
  const weekCount = Math.round(days / 7);
  const isNearWholeWeeks = Math.abs(days - 7 * weekCount) <= days / 10;
  if (weekCount >= 2 && isNearWholeWeeks) return `${weekCount} weeks`;
  return Math.round(days) <= 1 ? 'day' : `${Math.round(days)} days`;
}
