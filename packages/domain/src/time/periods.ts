import { addDays, addMonths, startOfWeek } from './dates';
import type { LocalDate } from './dates';

export const PERIODS = ['day', 'week', 'month', 'year'] as const;

export type Period = (typeof PERIODS)[number];

/** Both ends are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export function periodAround(date: LocalDate, period: Period): DateRange {
  const from = {
    day: date,
    week: startOfWeek(date),
    month: `${date.slice(0, 7)}-01`,
    year: `${date.slice(0, 4)}-01-01`,
  }[period];
  const next = {
    day: addDays(from, 1),
    week: addDays(from, 7),
    month: addMonths(from, 1),
    year: addMonths(from, 12),
  }[period];
  return { from, to: addDays(next, -1) };
}
