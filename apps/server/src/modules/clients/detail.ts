import { localDate } from '@fullchair/domain';
import type { ClientDetail, LocalDate, Request } from '@fullchair/domain';
import { and, desc, eq, isNotNull } from 'drizzle-orm';
import { bookings } from '../../db/tables/bookings';
import type { ClientRow } from '../../db/tables/clients';
import { ledgerEntries as entries } from '../../db/tables/ledger';
import type { Context } from '../../platform/context';
import type { ProContext } from '../../platform/handlers';
import { getToday } from '../businesses/today';
import { entryTotals } from '../ledger/entries';
import { sumFigure } from '../ledger/figures';
import { findDuplicatePairs } from './duplicates';
import { listNotes } from './notes';
import { loadOwnClient } from './records';
import { toClientSummary } from './summary';

const MAX_VISIT_DATES = 8;

async function sumSpend(ctx: Context, client: ClientRow): Promise<ClientDetail['spend']> {
  const sums = await ctx.db
    .select(entryTotals)
    .from(bookings)
    .innerJoin(entries, eq(entries.bookingId, bookings.id))
    .where(eq(bookings.clientId, client.id))
    .groupBy(entries.kind);
  return {
    serviceCents: sumFigure('services', sums),
    tipCents: sumFigure('tips', sums),
    taxCents: sumFigure('tax', sums),
    policyFeeCents: sumFigure('keptFees', sums),
    refundCents: sumFigure('refunds', sums),
    disputeCents: sumFigure('disputes', sums),
    importedCents: client.imported?.totalSpendCents ?? 0,
  };
}

async function listVisitDates(ctx: Context, client: ClientRow): Promise<LocalDate[]> {
  const visits = await ctx.db
    .selectDistinct({ date: bookings.visitDate })
    .from(bookings)
    .where(and(eq(bookings.clientId, client.id), isNotNull(bookings.visitDate)))
    .orderBy(desc(bookings.visitDate))
    .limit(MAX_VISIT_DATES);
  const known = [...visits.map(({ date }) => date), client.imported?.lastVisit ?? null];
  return [...new Set(known)]
    .filter((date) => date !== null)
    .sort()
    .slice(-MAX_VISIT_DATES);
}

export async function getClient(
  ctx: ProContext,
  { id }: Request<'getClient'>,
): Promise<ClientDetail> {
  const client = await loadOwnClient(ctx, id);
  const [spend, visitDates, pairs, notes] = await Promise.all([
    sumSpend(ctx, client),
    listVisitDates(ctx, client),
    findDuplicatePairs(ctx, client.id),
    listNotes(ctx, [id]),
  ]);
  const { timezone } = ctx.business;
  const added = localDate(client.createdAt, timezone);
  return {
    ...client,
    ...toClientSummary(client, getToday(ctx)),
    today: getToday(ctx),
    since: client.firstVisit && client.firstVisit < added ? client.firstVisit : added,
    hasAccount: client.userId !== null,
    spend,
    visitDates,
    notes,
    possibleDuplicates: pairs.flat().filter((other) => other.id !== client.id),
  };
}
