import dayjs from 'dayjs';
import type { Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

// dayjs's timezone plugin is wrong around clock changes, so dates stay in UTC mode.
dayjs.extend(utc);

/** "YYYY-MM-DD", in the business's zone. */
export type LocalDate = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const MINUTES_PER_DAY = DAY / MINUTE;

const DATE = 'YYYY-MM-DD';

/** Reads the wall clock of a date or a zoned time, whatever zone this process is in. */
export function wallClock(dateOrTime: string): Dayjs {
  return dayjs.utc(dateOrTime.slice(0, 19));
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);
}

/** A day that the month lacks becomes the month's last. */
export function addMonths(date: LocalDate, months: number): LocalDate {
  return wallClock(date).add(months, 'month').format(DATE);
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

export function datesFrom(from: LocalDate, days: number): LocalDate[] {
  return Array.from({ length: days }, (_, index) => addDays(from, index));
}

/** Weeks start on Monday. */
export function startOfWeek(date: LocalDate): LocalDate {
  return addDays(date, -((wallClock(date).day() + 6) % 7));
}

/** "09:30" to 570. */
export function minutesOf(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** 570 to "09:30". */
export function clockTime(minutes: number): string {
  const pad = (value: number): string => String(value).padStart(2, '0');
  return `${pad(Math.floor(minutes / 60))}:${pad(minutes % 60)}`;
}
