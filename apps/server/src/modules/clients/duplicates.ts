import { found } from '@fullchair/domain';
import type { ClientSummary, Output, Request } from '@fullchair/domain';
import { inArray, sql } from 'drizzle-orm';
import { clients, distinctClients } from '../../db/tables/clients';
import type { ProContext } from '../../platform/handlers';
import { getToday } from '../businesses/today';
import { changeClients, loadOwnClient } from './records';
import { toClientSummary } from './summary';

const MAX_PAIRS = 50;
// A value that more records share is a placeholder, such as the salon's own phone number.
const MAX_GROUP_SIZE = 6;

/** Finds pairs that share an email, a phone or a name. `clientId` limits them to that client's. */
export async function findDuplicatePairs(
  ctx: ProContext,
  clientId?: string,
): Promise<[ClientSummary, ClientSummary][]> {
  const isInBusiness = sql`business_id = ${ctx.business.id}`;
  // Counting first keeps `array_agg`, which forces a sort, to the few repeated values.
  const groups = ['email', 'phone', 'name_key'].map(sql.identifier).map(
    (column) => sql`
      select array_agg(id) as ids from clients where ${isInBusiness} and ${column} in (
        select ${column} from clients where ${isInBusiness}
          and ${clientId ? sql`${column} = (select ${column} from clients where id = ${clientId})` : sql`true`}
        group by ${column} having count(${column}) between 2 and ${MAX_GROUP_SIZE})
      group by ${column}`,
  );
  const { rows: pairs } = await ctx.db.execute<{ one: string; other: string }>(sql`
    select distinct one, other
    from (${sql.join(groups, sql` union all `)}) as alike, unnest(ids) as one, unnest(ids) as other
    where one < other and ${clientId ? sql`${clientId} in (one, other)` : sql`true`}
      and not exists (select from distinct_clients where one_id = one and other_id = other)
    order by one, other limit ${MAX_PAIRS}`);

  const rows = await ctx.db
    .select()
    .from(clients)
    .where(inArray(clients.id, pairs.flatMap(Object.values)));
  const summaries = new Map(rows.map((row) => [row.id, toClientSummary(row, getToday(ctx))]));
  return pairs.map(({ one, other }) => [found(summaries.get(one)), found(summaries.get(other))]);
}

export function listDuplicates(ctx: ProContext): Promise<Output<'listDuplicates'>> {
  return findDuplicatePairs(ctx);
}

export function keepApart(ctx: ProContext, { id, otherId }: Request<'keepApart'>): Promise<void> {
  return changeClients(ctx, async (tx) => {
    const [one, other] = [await loadOwnClient(tx, id), await loadOwnClient(tx, otherId)];
    const pair =
      one.id < other.id
        ? { oneId: one.id, otherId: other.id }
        : { oneId: other.id, otherId: one.id };
    await tx.db.insert(distinctClients).values(pair).onConflictDoNothing();
  });
}

/** Keeps `toId` apart from every client that `fromId` was kept apart from. */
export async function copyDistinctPairs(
  tx: ProContext,
  fromId: string,
  toId: string,
): Promise<void> {
  await tx.db.execute(sql`
    insert into distinct_clients (one_id, other_id)
    select least(id, ${toId}), greatest(id, ${toId})
    from distinct_clients, unnest(array[one_id, other_id]) as id
    where ${fromId} in (one_id, other_id) and id not in (${fromId}, ${toId})
    on conflict do nothing`);
}
