import type { CsvFile } from '@fullchair/domain';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { clients } from '../../db/tables/clients';
import type { ClientRow } from '../../db/tables/clients';
import { toCsv } from '../../platform/csv';
import type { ProContext } from '../../platform/handlers';
import { getToday } from '../businesses/today';
import { NOTE_DIVIDER } from './read-people';

const COLUMNS: Record<
  string,
  (client: ClientRow & { notes: string | null }) => string | number | null
> = {
  Name: (client) => client.name,
  Email: (client) => client.email,
  Phone: (client) => client.phone,
  Visits: (client) => client.completedCount,
  'No-shows': (client) => client.noShowCount,
  'Late cancels': (client) => client.lateCancelCount,
  'Total spend': (client) => (client.totalSpendCents / 100).toFixed(2),
  'First visit': (client) => client.firstVisit,
  'Last visit': (client) => client.lastVisit,
  'Visits with a date': (client) => client.datedVisitCount,
  Blocked: (client) => (client.isBlocked ? 'Yes' : 'No'),
  Notes: (client) => client.notes,
  'Fullchair ID': (client) => client.id,
};

export async function exportClients(ctx: ProContext): Promise<CsvFile> {
  const notes = sql<
    string | null
  >`(select string_agg(text, ${NOTE_DIVIDER} order by at desc, id) from client_notes where client_id = clients.id)`;
  const rows = await ctx.db
    .select({ ...getTableColumns(clients), notes })
    .from(clients)
    .where(eq(clients.businessId, ctx.business.id))
    .orderBy(clients.nameKey, clients.email, clients.phone, clients.totalSpendCents);
  const lines = rows.map((client) => Object.values(COLUMNS).map((cell) => cell(client)));
  return { fileName: `clients-${getToday(ctx)}.csv`, csv: toCsv([Object.keys(COLUMNS), ...lines]) };
}
