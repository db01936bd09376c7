import { z } from 'zod';
import { LEDGER_KINDS } from '../ledger/position';
import { PERIODS } from '../time/periods';
import { csvFile } from './client-files';
import { cents, date, day, id, offset, pageOf, zoned } from './fields';
import type { Route } from './route';

/** Each is a sum over a period's ledger entries. What costs the pro money is negative. */
export const PERIOD_FIGURES = [
  'takings',
  'services',
  'tips',
  'tax',
  'keptFees',
  'refunds',
  'disputes',
  'processing',
  'platform',
  'commission',
  'subscription',
  'net',
  'cash',
  'transfers',
] as const;

/** Each is how things stand now, whatever the period. */
export const STANDING_FIGURES = ['held', 'owed', 'onItsWay'] as const;

export type PeriodFigure = (typeof PERIOD_FIGURES)[number];
export type StandingFigure = (typeof STANDING_FIGURES)[number];
export type Figure = PeriodFigure | StandingFigure;

const figure = z.enum([...PERIOD_FIGURES, ...STANDING_FIGURES]);
const range = z.object({ from: date, to: date });

const money = z.object({
  today: day,
  from: day,
  to: day,
  figures: z.record(figure, cents),
  /** Takings by hour ("09:00") for a day, by month (its first date) for a year, and else by date. */
  bars: z.array(z.object({ key: z.string(), cents })),
  /** What Icon saved against each other plan over the period's `dayCount` paid days of it so far. */
  iconSavings: z.object({ dayCount: z.number(), foundation: cents, momentum: cents }).nullable(),
});

const moneyLine = z.object({
  key: z.string(),
  kind: z.enum([...LEDGER_KINDS, 'held', 'owed']),
  at: zoned,
  cents,
  bookingId: id.nullable(),
  clientName: z.string().nullable(),
  serviceName: z.string().nullable(),
});

export type Money = z.infer<typeof money>;
export type MoneyLine = z.infer<typeof moneyLine>;

export const MAX_STATEMENT_DAYS = 366;

const report = { method: 'GET', access: 'pro', topics: ['bookings', 'business'] } as const;

export const moneyRoutes = {
  getMoney: {
    ...report,
    path: '/business/money',
    summary: 'Takings and fees for a day, week, month or year',
    input: z.object({
      period: z.enum(PERIODS),
      date: date.optional().meta({ description: 'Today if left out' }),
    }),
    output: money,
  },
  listMoneyLines: {
    ...report,
    path: '/business/money/lines',
    summary: 'The entries behind one figure, newest first',
    input: range.extend({ figure, offset }),
    output: pageOf(moneyLine),
  },
  getStatement: {
    ...report,
    path: '/business/money/statement',
    summary: 'Every entry between two dates, as CSV',
    input: range,
    output: csvFile,
  },
} as const satisfies Record<string, Route>;
