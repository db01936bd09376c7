import {
  addDays,
  addMonths,
  clockTime,
  datesFrom,
  daysBetween,
  PERIOD_FIGURES,
  periodAround,
  PLAN_RATES,
  planShare,
  sumOf,
} from '@fullchair/domain';
import type { DateRange, Money, Period, PeriodFigure, Plan, Request } from '@fullchair/domain';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { total } from '../../db/rows';
import { ledgerEntries } from '../../db/tables/ledger';
import { invoices } from '../../db/tables/plans';
import type { ProContext } from '../../platform/handlers';
import { getToday } from '../businesses/today';
import { entryTotals, isPostedBetween, sumTakingsByDay } from '../ledger/entries';
import { sumFigure } from '../ledger/figures';
import { getStandingFigures } from './standing';

async function listChartBars(
  ctx: ProContext,
  period: Period,
  { from, to }: DateRange,
): Promise<Money['bars']> {
  const { id, timezone } = ctx.business;
  if (period === 'day') {
    const hours = await ctx.db
      .select({
        hour: sql<number>`date_part('hour', ${ledgerEntries.at} at time zone ${timezone})`,
        cents: total(ledgerEntries.takingsCents),
      })
      .from(ledgerEntries)
      .where(isPostedBetween(id, from, to))
      .groupBy(sql`1`);
    return Array.from({ length: 24 }, (_, hour) => ({
      key: clockTime(hour * 60),
      cents: hours.find((row) => row.hour === hour)?.cents ?? 0,
    }));
  }
  const days = await sumTakingsByDay(ctx, id, from, to);
  const keys =
    period === 'year'
      ? Array.from({ length: 12 }, (_, month) => addMonths(from, month))
      : datesFrom(from, daysBetween(from, to) + 1);
  return keys.map((key) => {
    const within = days.filter(({ date }) =>
      date.startsWith(period === 'year' ? key.slice(0, 7) : key),
    );
    return { key, cents: sumOf(within, ({ cents }) => cents) };
  });
}

interface IconTime {
  dayCount: number;
  /** Part of a billing period counts by its days. */
  monthCount: number;
}

/** Measures the paid Icon time in the range, up to today. */
async function measureIconTime(ctx: ProContext, { from, to }: DateRange): Promise<IconTime> {
  const last = to < getToday(ctx) ? to : getToday(ctx);
  const paid = await ctx.db
    .select()
    .from(invoices)
    .where(
      and(
        eq(invoices.businessId, ctx.business.id),
        eq(invoices.plan, 'icon'),
        eq(invoices.status, 'paid'),
        lte(invoices.periodStart, last),
        gt(invoices.periodEnd, from),
      ),
    );
  const periods = paid.map(({ periodStart, periodEnd }) => {
    const length = daysBetween(periodStart, periodEnd);
    const before = Math.max(0, daysBetween(periodStart, from));
    const after = Math.max(0, daysBetween(addDays(last, 1), periodEnd));
    return { length, dayCount: Math.max(0, length - before - after) };
  });
  return {
    dayCount: sumOf(periods, ({ dayCount }) => dayCount),
    monthCount: sumOf(periods, ({ dayCount, length }) => dayCount / length),
  };
}

function computeIconSavings(
  serviceCents: number,
  { dayCount, monthCount }: IconTime,
): Money['iconSavings'] {
  if (dayCount === 0) return null;
  const against = (plan: Plan): number =>
    planShare(plan, serviceCents) -
    Math.round(monthCount * (PLAN_RATES.icon.monthlyCents - PLAN_RATES[plan].monthlyCents));
  return { dayCount, foundation: against('foundation'), momentum: against('momentum') };
}

export async function getMoney(
  ctx: ProContext,
  { period, date }: Request<'getMoney'>,
): Promise<Money> {
  const today = getToday(ctx);
  const range = periodAround(date ?? today, period);
  const { kind, plan } = ledgerEntries;
  const [sums, bars, standing, iconTime] = await Promise.all([
    ctx.db
      .select({ ...entryTotals, plan })
      .from(ledgerEntries)
      .where(isPostedBetween(ctx.business.id, range.from, range.to))
      .groupBy(kind, plan),
    listChartBars(ctx, period, range),
    getStandingFigures(ctx),
    measureIconTime(ctx, range),
  ]);
  const figures = Object.fromEntries(
    PERIOD_FIGURES.map((figure) => [figure, sumFigure(figure, sums)]),
  );
  const soldOnIcon = sumOf(sums, (sum) => (sum.plan === 'icon' ? sum.serviceCents : 0));
  return {
    today,
    ...range,
    bars,
    figures: { ...(figures as Record<PeriodFigure, number>), ...standing },
    iconSavings: computeIconSavings(soldOnIcon, iconTime),
  };
}
