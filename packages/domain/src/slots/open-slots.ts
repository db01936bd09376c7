import { MINUTE } from '../time/dates';
import { mergeIntervals } from './intervals';
import type { Interval } from './intervals';
import { openHours } from './schedule';
import type { DateSpan, Schedule } from './schedule';

const STEP = 15 * MINUTE;

export interface SlotSearch extends DateSpan {
  schedule: Schedule;
  durationMin: number;
  bufferMin: number;
  /** In any order, and may overlap. */
  busy: readonly Interval[];
  now: number;
}

/** Every start, ascending, at which the service and its buffer fit in open hours and free time. */
export function openSlots(search: SlotSearch): number[] {
  const length = (search.durationMin + search.bufferMin) * MINUTE;
  const busy = mergeIntervals(search.busy);
  const starts: number[] = [];
  let nextBusy = 0;
  // A clock change can push one window's end past the next one's start, so time never steps back.
  let earliest = search.now;

  for (const window of openHours(search.schedule, search)) {
    for (let start = window.start; start + length <= window.end; start += STEP) {
      if (start < earliest) continue;
      earliest = start + 1;
      while ((busy[nextBusy]?.end ?? Infinity) <= start) nextBusy++;
      if (start + length <= (busy[nextBusy]?.start ?? Infinity)) starts.push(start);
    }
  }
  return starts;
}
