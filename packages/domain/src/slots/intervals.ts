/** From `start` up to but not including `end`, so that touching intervals don't overlap. */
export interface Interval {
  start: number;
  end: number;
}

export function overlaps(one: Interval, other: Interval): boolean {
  return one.start < other.end && other.start < one.end;
}

export function contains(outer: Interval, inner: Interval): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

/** The same time as ascending intervals that neither touch nor overlap. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const merged: Interval[] = [];
  const sorted = intervals
    .filter(({ start, end }) => start < end)
    .sort((a, b) => a.start - b.start);
  for (const { start, end } of sorted) {
    const last = merged.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else merged.push({ start, end });
  }
  return merged;
}

export function subtractIntervals(
  open: readonly Interval[],
  busy: readonly Interval[],
): Interval[] {
  const taken = mergeIntervals(busy);
  return mergeIntervals(open).flatMap((window) => {
    const free: Interval[] = [];
    let start = window.start;
    for (const next of taken.filter((interval) => overlaps(interval, window))) {
      if (start < next.start) free.push({ start, end: next.start });
      start = next.end;
    }
    return start < window.end ? [...free, { start, end: window.end }] : free;
  });
}
