import {
  addDays,
  forecastBasis,
  forecastFrom,
  formatDate,
  formatPrice,
  startOfDay,
  sumOf,
} from '@fullchair/domain';
import type { DateRange, DayTotal } from '@fullchair/domain';
import { and, eq, gte, isNotNull, lt, or, sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import { total } from '../../db/rows';
import { bookings } from '../../db/tables/bookings';
import type { Finding, Review } from './findings';

function sumByDay(
  { db, business }: Review,
  cents: SQLWrapper,
  matching: SQL | undefined,
): Promise<DayTotal[]> {
  return db
    .select({
      date: sql<string>`(${bookings.start} at time zone ${business.timezone})::date::text`,
      cents: total(cents),
    })
    .from(bookings)
    .where(and(eq(bookings.businessId, business.id), matching))
    .groupBy(sql`1`);
}

export async function findForecast(review: Review): Promise<Finding[]> {
  const { business, today } = review;
  const basis = forecastBasis(today, business.openedOn);
  const dayAfter = (date: string): number => startOfDay(addDays(date, 1), business.timezone);
  const isIn = ({ from, to }: DateRange): SQL | undefined =>
    and(gte(bookings.start, startOfDay(from, business.timezone)), lt(bookings.start, dayAfter(to)));
  const cameLater = basis.pastMonths.map((month) =>
    and(isIn(month), gte(bookings.createdAt, dayAfter(month.standpoint))),
  );

  const forecast = forecastFrom(
    basis,
    await sumByDay(
      review,
      bookings.servicePriceCents,
      and(isIn(basis.month), eq(bookings.status, 'booked'), isNotNull(bookings.confirmedAt)),
    ),
    await sumByDay(
      review,
      bookings.billedCents,
      and(eq(bookings.status, 'completed'), or(sql`false`, ...cameLater)),
    ),
  );
  const [booked, likely] = [
    sumOf(forecast.weeks, (week) => week.bookedCents),
    sumOf(forecast.weeks, (week) => week.likelyCents),
  ];
  const roughly = (cents: number): string => formatPrice(Math.round(cents / 100) * 100);
  const history =
    forecast.monthsUsed === 1 ? 'last month' : `your last ${forecast.monthsUsed} full months`;
  const month = formatDate(forecast.month, 'month');
  const wording =
    forecast.monthsUsed === 0
      ? {
          title: `${formatPrice(booked)} booked for ${month}`,
          body: "This shows only what's booked, since there isn't a full month of history to go on yet.",
        }
      : {
          title: `About ${roughly(booked + likely)} in ${month}`,
          body: `${formatPrice(booked)} is booked. Going by ${history}, about ${roughly(likely)} is still to come.`,
        };
  return [{ type: 'forecast', cause: forecast.month, forecast, ...wording }];
}
