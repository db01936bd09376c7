import { clockTime, DAY, MINUTE, MINUTES_PER_DAY, minutesOf } from './dates';
import type { LocalDate } from './dates';

/** An instant written with the business's offset: "2027-02-02T10:00:00-05:00". */
export type ZonedTime = string;

interface Zone {
  offsets: Intl.DateTimeFormat;
  name: string;
  /** Asking Intl is slow, and an offset rarely differs from one midnight to the next. */
  offsetByUtcDay: Map<number, number>;
}

const zones = new Map<string, Zone>();

function namePart(format: Intl.DateTimeFormat, instant?: number): string {
  return format.formatToParts(instant).find(({ type }) => type === 'timeZoneName')?.value ?? '';
}

function zoneOf(timeZone: string): Zone {
  let zone = zones.get(timeZone);
  if (!zone) {
    const names = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longGeneric' });
    zone = {
      offsets: new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' }),
      name: namePart(names).replace(/ Time$/, ''),
      offsetByUtcDay: new Map(),
    };
    zones.set(timeZone, zone);
  }
  return zone;
}

function exactOffset(zone: Zone, instant: number): number {
  const [, sign, time = '00:00'] = /([+-])(\d\d:\d\d)/.exec(namePart(zone.offsets, instant)) ?? [];
  return (sign === '-' ? -MINUTE : MINUTE) * minutesOf(time);
}

function midnightOffset(zone: Zone, utcDay: number): number {
  let offset = zone.offsetByUtcDay.get(utcDay);
  if (offset === undefined) {
    offset = exactOffset(zone, utcDay * DAY);
    zone.offsetByUtcDay.set(utcDay, offset);
  }
  return offset;
}

function offsetAt(instant: number, timezone: string): number {
  const zone = zoneOf(timezone);
  const utcDay = Math.floor(instant / DAY);
  const offset = midnightOffset(zone, utcDay);
  return offset === midnightOffset(zone, utcDay + 1) ? offset : exactOffset(zone, instant);
}

/**
 * The instant at which a zone's clocks show `wall`, given as if it were UTC. A repeated time takes
 * the earlier instant, and a skipped one moves forward by the length of the skip.
 */
export function instantOfWall(wall: number, timezone: string): number {
  const before = offsetAt(wall - DAY, timezone);
  const after = offsetAt(wall + DAY, timezone);
  if (before === after || offsetAt(wall - before, timezone) === before) return wall - before;
  return offsetAt(wall - after, timezone) === after ? wall - after : wall - before;
}

export function instantOf(date: LocalDate, time: string, timezone: string): number {
  return instantOfWall(Date.parse(date) + minutesOf(time) * MINUTE, timezone);
}

export function startOfDay(date: LocalDate, timezone: string): number {
  return instantOf(date, '00:00', timezone);
}

export function zonedTime(instant: number, timezone: string): ZonedTime {
  const offset = offsetAt(instant, timezone);
  const wall = new Date(instant + offset).toISOString().slice(0, 19);
  return `${wall}${offset < 0 ? '-' : '+'}${clockTime(Math.abs(offset) / MINUTE)}`;
}

export function dateOf(time: ZonedTime): LocalDate {
  return time.slice(0, 10);
}

export function timeOf(time: ZonedTime): string {
  return time.slice(11, 16);
}

/** A later reading of the same clock, for a display that ticks between answers from the server. */
export function tickedOn(time: ZonedTime, elapsedMs: number): ZonedTime {
  return (
    new Date(Date.parse(`${time.slice(0, 19)}Z`) + elapsedMs).toISOString().slice(0, 19) +
    time.slice(19)
  );
}

export function localDate(instant: number, timezone: string): LocalDate {
  return dateOf(zonedTime(instant, timezone));
}

/** "Pacific", as people say it. */
export function zoneName(timezone: string): string {
  return zoneOf(timezone).name;
}

/** Whether this device's clock would show `time` as it is written. */
export function matchesDeviceZone(time: ZonedTime): boolean {
  const offset = Date.parse(`${time.slice(0, 19)}Z`) - Date.parse(time);
  return offset === -new Date(time).getTimezoneOffset() * MINUTE;
}

export const TIMEZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Phoenix',
  'America/Los_Angeles',
  'America/Anchorage',
  'America/Adak',
  'Pacific/Honolulu',
] as const;

export type Timezone = (typeof TIMEZONES)[number];

/** The listed zone that keeps the same time as another, such as New York for Detroit. */
export function listedZoneLike(timezone: string, now: number): Timezone {
  const seasons = [now, now + 182 * DAY];
  const agrees = (listed: Timezone): boolean =>
    seasons.every((instant) => offsetAt(instant, listed) === offsetAt(instant, timezone));
  return TIMEZONES.find((listed) => listed === timezone) ?? TIMEZONES.find(agrees) ?? TIMEZONES[0];
}

const CLOCK_TIMES = Array.from({ length: MINUTES_PER_DAY }, (_, minutes) => clockTime(minutes));

/** Binary search for the index of the first of `sortedValues` that is at least `minimum`. */
function findLowerBound(sortedValues: number[], minimum: number): number {
  let [low, high] = [0, sortedValues.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((sortedValues[middle] ?? Infinity) < minimum) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the `zonedTime` of each instant on `date`. `instants` are ascending whole minutes. */
export function listZonedTimesOn(
  date: LocalDate,
  instants: number[],
  timezone: string,
): ZonedTime[] {
  const [start, end] = [startOfDay(date, timezone), instantOf(date, '24:00', timezone)];
  const instantsOnDate = instants.slice(
    findLowerBound(instants, start),
    findLowerBound(instants, end),
  );
  if (end - start !== DAY) return instantsOnDate.map((instant) => zonedTime(instant, timezone));

  // The offset is constant all day, so no Date is needed for each instant.
  const suffix = zonedTime(start, timezone).slice(16);
  return instantsOnDate.map(
    (instant) => `${date}T${CLOCK_TIMES[(instant - start) / MINUTE]}${suffix}`,
  );
}
