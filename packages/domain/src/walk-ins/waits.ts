import { mergeIntervals, overlaps } from '../slots/intervals';
import type { Interval } from '../slots/intervals';
import { MINUTE } from '../time/dates';

/** Minutes until each person's turn, in order, fitting each around the time that is already taken. */
export function queueWaits(
  lengthsMin: readonly number[],
  busy: readonly Interval[],
  now: number,
): number[] {
  const taken = mergeIntervals(busy);
  let free = now;
  return lengthsMin.map((minutes) => {
    const length = minutes * MINUTE;
    const start = taken.reduce(
      (next, interval) =>
        overlaps(interval, { start: next, end: next + length }) ? interval.end : next,
      free,
    );
    free = start + length;
    return Math.ceil((start - now) / MINUTE);
  });
}
