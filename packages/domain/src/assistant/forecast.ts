import { shareOf, sumOf } from '../money/cents';
import { addDays, addMonths, daysBetween } from '../time/dates';
import type { LocalDate } from '../time/dates';
import { periodAround } from '../time/periods';
import type { DateRange } from '../time/periods';

export interface DayTotal {
  date: LocalDate;
  cents: number;
}

interface ForecastBasis {
  month: DateRange;
  /** Past months to learn from. Each counts only bookings made after its standpoint. */
  pastMonths: (DateRange & { standpoint: LocalDate })[];
}

export interface Forecast {
  month: LocalDate;
  monthsUsed: number;
  weeks: { from: LocalDate; bookedCents: number; likelyCents: number }[];
}

/** Stands as many days ahead of each of the last three full months as today is ahead of the next. */
export function forecastBasis(today: LocalDate, openedOn: LocalDate): ForecastBasis {
  const thisMonth = periodAround(today, 'month').from;
  const month = periodAround(addMonths(thisMonth, 1), 'month');
  const daysAhead = daysBetween(today, month.from);
  const pastMonths = [3, 2, 1]
    .map((back) => periodAround(addMonths(thisMonth, -back), 'month'))
    .filter(({ from }) => from >= openedOn)
    .map((past) => ({ ...past, standpoint: addDays(past.from, -daysAhead) }));
  return { month, pastMonths };
}

export function forecastFrom(
  { month, pastMonths }: ForecastBasis,
  booked: DayTotal[],
  bookedLater: DayTotal[],
): Forecast {
  const weekOf = (date: LocalDate): number => Math.floor((Number(date.slice(8)) - 1) / 7);
  const inWeek = (totals: DayTotal[], week: number): number =>
    sumOf(totals, ({ date, cents }) => (weekOf(date) === week ? cents : 0));
  return {
    month: month.from,
    monthsUsed: pastMonths.length,
    weeks: Array.from({ length: weekOf(month.to) + 1 }, (_, week) => ({
      from: addDays(month.from, week * 7),
      bookedCents: inWeek(booked, week),
      likelyCents:
        pastMonths.length > 0 ? shareOf(inWeek(bookedLater, week), 1, pastMonths.length) : 0,
    })),
  };
}
