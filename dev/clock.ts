import timekeeper from 'timekeeper';

const getSystemTime = Date.now;
let clockOffsetMs = 0;

/** Shifts this process's `Date` by `offsetMs`. The job worker reads the same clock. */
export function setClockOffset(offsetMs: number): void {
  clockOffsetMs = offsetMs;
  timekeeper.travel(new Date(getSystemTime() + offsetMs));
}

export function setClockTime(instant: number): void {
  setClockOffset(instant - getSystemTime());
}

export function getClockOffset(): number {
  return clockOffsetMs;
}
