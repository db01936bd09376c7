import { addDays } from '../time/dates';
import type { LocalDate } from '../time/dates';
import { averageInterval } from './marks';
import type { VisitHistory } from './marks';

/** A client counts as due from this many days before their usual return. */
export const DUE_WITHIN_DAYS = 7;

export interface ClientHistory extends Required<VisitHistory> {
  lateCancelCount: number;
  totalSpendCents: number;
}

export const NO_HISTORY: ClientHistory = {
  completedCount: 0,
  datedVisitCount: 0,
  noShowCount: 0,
  lateCancelCount: 0,
  totalSpendCents: 0,
  firstVisit: null,
  lastVisit: null,
};

export function combineHistories(one: ClientHistory, other: ClientHistory): ClientHistory {
  const dates = [one.firstVisit, one.lastVisit, other.firstVisit, other.lastVisit]
    .filter((date) => date !== null)
    .sort();
  return {
    completedCount: one.completedCount + other.completedCount,
    datedVisitCount: one.datedVisitCount + other.datedVisitCount,
    noShowCount: one.noShowCount + other.noShowCount,
    lateCancelCount: one.lateCancelCount + other.lateCancelCount,
    totalSpendCents: one.totalSpendCents + other.totalSpendCents,
    firstVisit: dates[0] ?? null,
    lastVisit: dates.at(-1) ?? null,
  };
}

export function dueDate(history: VisitHistory): LocalDate | null {
  const interval = averageInterval(history);
  // Two services on one day make no rhythm.
  return interval && history.lastVisit ? addDays(history.lastVisit, Math.round(interval)) : null;
}
