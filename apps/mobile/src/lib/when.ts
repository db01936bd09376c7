import {
  dateOf,
  daysBetween,
  formatDate,
  formatTime,
  formatTimeRange,
  matchesDeviceZone,
  timeOf,
} from '@fullchair/domain';
import type { DateRange, LocalDate, ZonedTime } from '@fullchair/domain';
import { t } from 'i18next';
import { joinWithDots } from './text';

/** "Today", "Tomorrow", a weekday within the week, and otherwise the date. */
export function dayName(date: LocalDate, today: LocalDate): string {
  const ahead = daysBetween(today, date);
  if (ahead === 0) return t('common.today');
  if (ahead === 1) return t('common.tomorrow');
  if (ahead === -1) return t('common.yesterday');
  if (ahead > 1 && ahead < 7) return formatDate(date, 'weekday');
  return formatDate(date, Math.abs(ahead) > 300 ? 'full' : 'short');
}

export function formatDateRange({ from, to }: DateRange): string {
  return `${formatDate(from, 'short')} – ${formatDate(to, 'short')}`;
}

export function dayAndTime(time: ZonedTime, today: LocalDate): string {
  return `${dayName(dateOf(time), today)}, ${formatTime(time)}`;
}

/** A booking's time, with the business's zone named if this device is in another. */
export function bookingWhen(
  { start, end }: { start: ZonedTime; end: ZonedTime },
  zone: string,
): string {
  return joinWithDots(
    formatDate(start),
    formatTimeRange(start, end) + (matchesDeviceZone(start) ? '' : ` ${zone}`),
  );
}

export const PARTS_OF_DAY = ['morning', 'afternoon', 'evening'] as const;

export function partOfDay(time: ZonedTime): (typeof PARTS_OF_DAY)[number] {
  if (timeOf(time) < '12:00') return 'morning';
  return timeOf(time) < '17:00' ? 'afternoon' : 'evening';
}

export function hasDayPassed({ start, today }: { start: ZonedTime; today: LocalDate }): boolean {
  return dateOf(start) < today;
}
