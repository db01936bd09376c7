import {
  dateOf,
  daysBetween,
  MAX_STATEMENT_DAYS,
  Refusal,
  timeOf,
  toPage,
  zonedTime,
} from '@fullchair/domain';
import type {
  CsvFile,
  DateRange,
  LedgerKind,
  MoneyLine,
  Output,
  PeriodFigure,
  Request,
} from '@fullchair/domain';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { bookings } from '../../db/tables/bookings';
import { clients } from '../../db/tables/clients';
import { ledgerEntries } from '../../db/tables/ledger';
import { toCsv } from '../../platform/csv';
import type { ProContext } from '../../platform/handlers';
import { isPostedBetween } from '../ledger/entries';
import { computeFigure, countsToward, FIGURES } from '../ledger/figures';
import { BOOKING_SUMS, matchUntransferredEntries } from './standing';

const PAGE_SIZE = 50;
const MAX_STATEMENT_ROWS = 100_000;

const KIND_NAMES: Record<LedgerKind, string> = {
  sale: 'Sale',
  policy_fee: 'Kept fee',
  fee_waiver: 'Fee waived',
  no_show_undone: 'No-show undone',
  refund: 'Refund',
  dispute: 'Dispute',
  subscription: 'Subscription',
  transfer: 'Transfer',
};

const about = {
  clientName: sql<string | null>`coalesce(${clients.name}, ${bookings.guestName})`,
  serviceName: bookings.serviceName,
};

type Entry = typeof ledgerEntries.$inferSelect & Pick<MoneyLine, 'clientName' | 'serviceName'>;
type Line = Omit<MoneyLine, 'at'> & { at: number };

function matchRange({ business }: ProContext, { from, to }: DateRange): SQL | undefined {
  if (to < from) throw Refusal.ofField('to', 'The period must end on or after its start.');
  if (daysBetween(from, to) >= MAX_STATEMENT_DAYS)
    throw Refusal.ofField('to', 'Pick a period of up to a year.');
  return isPostedBetween(business.id, from, to);
}

function findEntries(
  ctx: ProContext,
  matching: SQL | undefined,
  offset: number,
  limit: number,
): Promise<Entry[]> {
  return ctx.db
    .select({ ...getTableColumns(ledgerEntries), ...about })
    .from(ledgerEntries)
    .leftJoin(bookings, eq(bookings.id, ledgerEntries.bookingId))
    .leftJoin(clients, eq(clients.id, bookings.clientId))
    .where(matching)
    .orderBy(desc(ledgerEntries.date), desc(ledgerEntries.id))
    .offset(offset)
    .limit(limit);
}

async function findLines(
  ctx: ProContext,
  { figure, offset, ...range }: Request<'listMoneyLines'>,
): Promise<Line[]> {
  if (figure === 'held' || figure === 'owed') {
    const { cents, where } = BOOKING_SUMS[figure];
    const rows = await ctx.db
      .select({ ...about, cents, bookingId: bookings.id, at: bookings.start })
      .from(bookings)
      .leftJoin(clients, eq(clients.id, bookings.clientId))
      .where(and(eq(bookings.businessId, ctx.business.id), where))
      .orderBy(bookings.start, bookings.id)
      .offset(offset)
      .limit(PAGE_SIZE + 1);
    return rows.map((row) => ({ ...row, kind: figure, key: row.bookingId }));
  }
  const matching =
    figure === 'onItsWay'
      ? await matchUntransferredEntries(ctx)
      : and(matchRange(ctx, range), countsToward(figure));
  const entries = await findEntries(ctx, matching, offset, PAGE_SIZE + 1);
  return entries.map((entry) => ({
    ...entry,
    key: String(entry.id),
    cents: figure === 'onItsWay' ? entry.payableCents : computeFigure(figure, entry),
  }));
}

/** A deposit and its balance are two ledger entries, which would read as the same sale twice. */
function mergeAdjacentLines(lines: MoneyLine[]): MoneyLine[] {
  const merged: MoneyLine[] = [];
  for (const line of lines) {
    const previous = merged.at(-1);
    const isSameEvent =
      previous?.bookingId === line.bookingId &&
      previous.kind === line.kind &&
      (line.kind === 'sale' || line.kind === 'policy_fee') &&
      dateOf(previous.at) === dateOf(line.at);
    if (isSameEvent) previous.cents += line.cents;
    else merged.push({ ...line });
  }
  return merged;
}

export async function listMoneyLines(
  ctx: ProContext,
  request: Request<'listMoneyLines'>,
): Promise<Output<'listMoneyLines'>> {
  const lines = (await findLines(ctx, request)).map((line) => ({
    ...line,
    at: zonedTime(line.at, ctx.business.timezone),
  }));
  const page = toPage(lines, request.offset, PAGE_SIZE);
  return { ...page, items: mergeAdjacentLines(page.items) };
}

export async function getStatement(ctx: ProContext, range: DateRange): Promise<CsvFile> {
  const figures = Object.keys(FIGURES) as PeriodFigure[];
  const entries = await findEntries(ctx, matchRange(ctx, range), 0, MAX_STATEMENT_ROWS + 1);
  if (entries.length > MAX_STATEMENT_ROWS)
    throw Refusal.ofField('to', 'That is too many entries for one file. Pick a shorter period.');

  const header = [
    'Date',
    'Time',
    'Type',
    'Client',
    'Service',
    ...figures.map((figure) => FIGURES[figure].label),
    'Booking',
  ];
  const rows = entries
    .reverse()
    .map((entry) => [
      entry.date,
      timeOf(zonedTime(entry.at, ctx.business.timezone)),
      KIND_NAMES[entry.kind],
      entry.clientName,
      entry.serviceName,
      ...figures.map((figure) => computeFigure(figure, entry) / 100),
      entry.bookingId,
    ]);
  return { fileName: `statement-${range.from}-to-${range.to}.csv`, csv: toCsv([header, ...rows]) };
}
