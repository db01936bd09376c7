import { DAY, MINUTE, minutesOf } from '../time/dates';
import type { LocalDate } from '../time/dates';
import { instantOfWall } from '../time/zones';
import type { Interval } from './intervals';

/** "HH:mm". A window may end at "24:00". */
export interface HoursWindow {
  start: string;
  end: string;
}

/** 0 is Sunday. */
export const WEEKDAYS = ['0', '1', '2', '3', '4', '5', '6'] as const;

export type Weekday = (typeof WEEKDAYS)[number];

export type Schedule = Partial<Record<Weekday, HoursWindow[]>>;

export interface DateSpan {
  timezone: string;
  from: LocalDate;
  days: number;
}

export function windowsOn(schedule: Schedule, date: LocalDate | number): HoursWindow[] {
  return schedule[String(new Date(date).getUTCDay()) as Weekday] ?? [];
}

/** What is wrong with one day's windows, if anything. */
export function windowsProblem(windows: readonly HoursWindow[]): string | null {
  if (windows.some(({ start, end }) => end <= start)) return 'Hours must end after they start.';
  const clashes = windows.some((one, index) =>
    windows.slice(0, index).some((other) => one.start < other.end && other.start < one.end),
  );
  return clashes ? 'These hours overlap.' : null;
}

/** A schedule's windows as real time, ascending. */
export function openHours(schedule: Schedule, { timezone, from, days }: DateSpan): Interval[] {
  const hours: Interval[] = [];
  const firstMidnight = Date.parse(from);
  for (let day = 0; day < days; day++) {
    const midnight = firstMidnight + day * DAY;
    for (const { start, end } of windowsOn(schedule, midnight)) {
      hours.push({
        start: instantOfWall(midnight + minutesOf(start) * MINUTE, timezone),
        end: instantOfWall(midnight + minutesOf(end) * MINUTE, timezone),
      });
    }
  }
  return hours.sort((a, b) => a.start - b.start);
}
