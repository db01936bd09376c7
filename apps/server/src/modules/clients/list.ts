import {
  addDays,
  DAY,
  DUE_WITHIN_DAYS,
  NO_SHOW_MARK_COUNT,
  OUTCOME_DEADLINE_DAYS,
  REGULAR_VISITS,
  REGULAR_WITHIN_DAYS,
  searchTerms,
  toPage,
} from '@fullchair/domain';
import type { ClientFilter, ClientSort, Note, Output, Request } from '@fullchair/domain';
import { and, desc, eq, gt, gte, inArray, lt, lte, not, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { isUpcomingBooking } from '../../db/booking-conditions';
import { clients } from '../../db/tables/clients';
import type { ProContext } from '../../platform/handlers';
import { getToday } from '../businesses/today';
import { listNotes } from './notes';
import { toClientSummary } from './summary';

const PAGE_SIZE = 50;
const SYNC_PAGE_SIZE = 250;

const ORDERS: Record<ClientSort, SQL[]> = {
  name: [],
  last_visit: [sql`${clients.lastVisit} desc nulls last`],
  spend: [desc(clients.totalSpendCents)],
};

/** Clients who could be asked back: not blocked, and with no booking ahead or awaiting its outcome. */
export function isRebookingCandidate(now: number): SQL | undefined {
  const isPending = isUpcomingBooking(now - OUTCOME_DEADLINE_DAYS * DAY);
  return and(
    not(clients.isBlocked),
    sql`not exists (
      select from bookings where client_id = clients.id and ${isPending})`,
  );
}

function buildFilter(ctx: ProContext, filter: ClientFilter): SQL | undefined {
  const today = getToday(ctx);
  const recently = addDays(today, -REGULAR_WITHIN_DAYS);
  const isEstablished = gte(clients.completedCount, REGULAR_VISITS);
  return {
    all: undefined,
    regulars: and(isEstablished, gte(clients.lastVisit, recently)),
    no_shows: gte(clients.noShowCount, NO_SHOW_MARK_COUNT),
    due_back: and(
      lte(clients.dueOn, addDays(today, DUE_WITHIN_DAYS)),
      isRebookingCandidate(ctx.now()),
    ),
    slipping: and(isEstablished, lt(clients.lastVisit, recently), not(clients.isBlocked)),
    owing: gt(clients.owedCents, 0),
  }[filter];
}

export async function listClients(
  ctx: ProContext,
  { search, filter, sort, offset }: Request<'listClients'>,
): Promise<Output<'listClients'>> {
  const searchable = sql`concat_ws(' ', ${clients.nameKey}, ${clients.email}, ${clients.phone})`;
  const matches = searchTerms(search).map((term) => sql`strpos(${searchable}, ${term}) > 0`);
  const rows = await ctx.db
    .select()
    .from(clients)
    .where(and(eq(clients.businessId, ctx.business.id), buildFilter(ctx, filter), ...matches))
    .orderBy(...ORDERS[sort], clients.nameKey, clients.id)
    .offset(offset)
    .limit(PAGE_SIZE + 1);
  const today = getToday(ctx);
  return {
    today,
    ...toPage(
      rows.map((row) => toClientSummary(row, today)),
      offset,
      PAGE_SIZE,
    ),
  };
}

export async function listClientsWithNotes(
  ctx: ProContext,
  { offset }: Request<'listClientsWithNotes'>,
): Promise<Output<'listClientsWithNotes'>> {
  // Selecting ids first skips `offset` rows in the index, without reading the table.
  const pageIds = ctx.db
    .select({ id: clients.id })
    .from(clients)
    .where(eq(clients.businessId, ctx.business.id))
    .orderBy(clients.nameKey, clients.id)
    .offset(offset)
    .limit(SYNC_PAGE_SIZE + 1);
  const rows = await ctx.db
    .select()
    .from(clients)
    .where(inArray(clients.id, pageIds))
    .orderBy(clients.nameKey, clients.id);
  const today = getToday(ctx);
  const clientsById = new Map(
    rows.map((row) => [row.id, { ...toClientSummary(row, today), notes: [] as Note[] }]),
  );
  for (const note of await listNotes(ctx, [...clientsById.keys()]))
    clientsById.get(note.clientId)?.notes.push(note);
  return toPage([...clientsById.values()], offset, SYNC_PAGE_SIZE);
}
