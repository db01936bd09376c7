import { MINUTES_PER_DAY } from '@fullchair/domain';
import type { CalendarDay, DaySpan } from '@fullchair/domain';

export const HOUR_HEIGHT = { day: 88, week: 60 };

const USUAL_DAY = { startMin: 9 * 60, endMin: 17 * 60 };

/** Whole hours that hold everything on these days. */
export function visibleSpan(days: CalendarDay[]): DaySpan {
  const hours = days.flatMap((day) => day.hours);
  // A holiday fills its days from midnight to midnight, and shouldn't stretch them.
  const partDayBlocks = days
    .flatMap((day) => day.blocks)
    .filter(({ startMin, endMin }) => startMin > 0 && endMin < MINUTES_PER_DAY);
  const spans = [USUAL_DAY, ...hours, ...partDayBlocks, ...days.flatMap((day) => day.appointments)];
  return {
    startMin: 60 * Math.floor(Math.min(...spans.map(({ startMin }) => startMin)) / 60),
    endMin: 60 * Math.ceil(Math.max(...spans.map(({ endMin }) => endMin)) / 60),
  };
}

/** Puts items that overlap side by side. They must come in order of their starts. */
export function inLanes<Item extends DaySpan>(
  items: Item[],
): { item: Item; lane: number; lanes: number }[] {
  const clusters: { laneEnds: number[]; placed: { item: Item; lane: number }[] }[] = [];
  for (const item of items) {
    let cluster = clusters.at(-1);
    if (!cluster || cluster.laneEnds.every((end) => end <= item.startMin))
      clusters.push((cluster = { laneEnds: [], placed: [] }));
    const free = cluster.laneEnds.findIndex((end) => end <= item.startMin);
    const lane = free === -1 ? cluster.laneEnds.length : free;
    cluster.laneEnds[lane] = item.endMin;
    cluster.placed.push({ item, lane });
  }
  return clusters.flatMap(({ laneEnds, placed }) =>
    placed.map((entry) => ({ ...entry, lanes: laneEnds.length })),
  );
}

export function roundUpToQuarter(minute: number): number {
  return 15 * Math.ceil(minute / 15);
}
