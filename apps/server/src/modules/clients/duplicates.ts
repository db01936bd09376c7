import { found } from '@fullchair/domain';
import type { ClientSummary, Output, Request } from '@fullchair/domain';
import { inArray, sql } from 'drizzle-orm';
import { clients, distinctClients } from '../../db/tables/clients';
import type { ProContext } from '../../platform/handlers';
import { changeClients, ownClient } from './records';
import { toClientSummary, todayOf } from './summary';

const MOST_PAIRS = 50;

// More records than this with one email or phone is a salon's placeholder, not a person's.
const MOST_ALIKE = 6;

/** Pairs that share an email, a phone or a name. With `clientId`, only those that it is in. */
export async function findDuplicatePairs(
  ctx: ProContext,
  clientId?: string,
): Promise<[ClientSummary, ClientSummary][]> {
  const groups = ['email', 'phone', 'name_key'].map(sql.identifier).map(
    (column) => sql`
      select array_agg(id) as ids from clients
      where business_id = ${ctx.business.id}
        and ${column} ${clientId ? sql`= (select ${column} from clients where id = ${clientId})` : sql`is not null`}
      group by ${column} having count(*) between 2 and ${MOST_ALIKE}`,
  );
  const { rows: pairs } = await ctx.db.execute<{ one: string; other: string }>(sql`
    select distinct one, other
    from (${sql.join(groups, sql` union all `)}) as alike, unnest(ids) as one, unnest(ids) as other
    where one < other and ${clientId ? sql`${clientId} in (one, other)` : sql`true`}
      and not exists (select from distinct_clients where one_id = one and other_id = other)
    order by one, other limit ${MOST_PAIRS}`);

  const rows = await ctx.db
    .select()
    .from(clients)
    .where(inArray(clients.id, pairs.flatMap(Object.values)));
  const summaries = new Map(rows.map((row) => [row.id, toClientSummary(row, todayOf(ctx))]));
  return pairs.map(({ one, other }) => [found(summaries.get(one)), found(summaries.get(other))]);
}

export function listDuplicates(ctx: ProContext): Promise<Output<'listDuplicates'>> {
  return findDuplicatePairs(ctx);
}

export function keepApart(ctx: ProContext, { id, otherId }: Request<'keepApart'>): Promise<void> {
  return changeClients(ctx, async (tx) => {
    const [one, other] = [await ownClient(tx, id), await ownClient(tx, otherId)];
    const pair =
      one.id < other.id
        ? { oneId: one.id, otherId: other.id }
        : { oneId: other.id, otherId: one.id };
    await tx.db.insert(distinctClients).values(pair).onConflictDoNothing();
  });
}
