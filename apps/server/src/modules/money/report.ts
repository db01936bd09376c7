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
import { isPostedBetween, positionTotals, sumTakingsByDay } from '../ledger/entries';
import { computeFigure } from './figures';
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

/** How many months of Icon fall in the range up to today, counting part of a period by its days. */
async function countIconMonths(ctx: ProContext, { from, to }: DateRange): Promise<number> {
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
  return sumOf(paid, ({ periodStart, periodEnd }) => {
    const before = Math.max(0, daysBetween(periodStart, from));
    const after = Math.max(0, daysBetween(addDays(last, 1), periodEnd));
    return Math.max(0, 1 - (before + after) / daysBetween(periodStart, periodEnd));
  });
}

function computeIconSavings(serviceCents: number, months: number): Money['iconSavings'] {
  if (serviceCents === 0 && months === 0) return null;
  const against = (plan: Plan): number =>
    planShare(plan, serviceCents) -
    Math.round(months * (PLAN_RATES.icon.monthlyCents - PLAN_RATES[plan].monthlyCents));
  return { foundation: against('foundation'), momentum: against('momentum') };
}

export async function getMoney(
  ctx: ProContext,
  { period, date }: Request<'getMoney'>,
): Promise<Money> {
  const today = getToday(ctx);
  const range = periodAround(date ?? today, period);
  const { kind, plan, takingsCents, payableCents, subscriptionCents } = ledgerEntries;
  const [sums, bars, standing, months] = await Promise.all([
    ctx.db
      .select({
        kind,
        plan,
        ...positionTotals,
        takingsCents: total(takingsCents),
        payableCents: total(payableCents),
        subscriptionCents: total(subscriptionCents),
      })
      .from(ledgerEntries)
      .where(isPostedBetween(ctx.business.id, range.from, range.to))
      .groupBy(kind, plan),
    listChartBars(ctx, period, range),
    getStandingFigures(ctx),
    countIconMonths(ctx, range),
  ]);
  const figures = Object.fromEntries(
    PERIOD_FIGURES.map((figure) => [figure, sumOf(sums, (sum) => computeFigure(figure, sum))]),
  );
  const soldOnIcon = sumOf(sums, (sum) => (sum.plan === 'icon' ? sum.serviceCents : 0));
  return {
    today,
    ...range,
    bars,
    figures: { ...(figures as Record<PeriodFigure, number>), ...standing },
    iconSavings: computeIconSavings(soldOnIcon, months),
  };
}
