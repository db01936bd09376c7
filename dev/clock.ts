import timekeeper from 'timekeeper';

const realNow = Date.now;
let aheadMs = 0;

/** Runs this process's clock ahead of the real one. Jobs follow it too. */
export function setClockAhead(ms: number): void {
  aheadMs = ms;
  timekeeper.travel(new Date(realNow() + ms));
}

export function setClockTo(instant: number): void {
  setClockAhead(instant - realNow());
}

export function clockAhead(): number {
  return aheadMs;
}
