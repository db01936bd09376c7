import { daysBetween } from '../time/dates';
import type { LocalDate } from '../time/dates';

export const REGULAR_VISITS = 3;
export const REGULAR_WITHIN_DAYS = 90;
export const NO_SHOW_MARK_COUNT = 2;

export interface VisitHistory {
  completedCount: number;
  noShowCount: number;
  firstVisit: LocalDate | null;
  lastVisit: LocalDate | null;
  /** How many visits are known to lie from the first to the last. Imported ones may have no date. */
  datedVisitCount?: number;
}

interface ClientMarks {
  isRegular: boolean;
  isNoShow: boolean;
  avgIntervalDays: number | null;
}

export function averageInterval(history: VisitHistory): number | null {
  const { firstVisit, lastVisit, completedCount, datedVisitCount = completedCount } = history;
  if (!firstVisit || !lastVisit || datedVisitCount < 2) return null;
  return daysBetween(firstVisit, lastVisit) / (datedVisitCount - 1);
}

/** Worked out on each read, since Regular fades as days pass. */
export function clientMarks(client: VisitHistory & { today: LocalDate }): ClientMarks {
  const { completedCount, noShowCount, lastVisit, today } = client;
  const isRecent = lastVisit !== null && daysBetween(lastVisit, today) <= REGULAR_WITHIN_DAYS;
  return {
    isRegular: completedCount >= REGULAR_VISITS && isRecent,
    isNoShow: noShowCount >= NO_SHOW_MARK_COUNT,
    avgIntervalDays: averageInterval(client),
  };
}
