import { and, eq, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { first, only } from '../../db/rows';
import { users } from '../../db/tables/accounts';
import type { UserRow } from '../../db/tables/accounts';
import { clients } from '../../db/tables/clients';
import type { ClientRow } from '../../db/tables/clients';
import type { Context } from '../../platform/context';

/**
 * Links records to accounts where both the verified email and the first name match, since families
 * share emails. Of several matches a blocked one comes first, so that a duplicate can't lift a block.
 */
export async function linkAccounts(ctx: Context, among: SQL): Promise<void> {
  await ctx.db.execute(sql`
    update clients as record set user_id = match.user_id
    from (
      select distinct on (clients.business_id, users.id) clients.id, users.id as user_id
      from clients
      join users on users.email = clients.email and users.deleted_at is null
        and split_part(users.name_key, ' ', 1) = split_part(clients.name_key, ' ', 1)
      where ${among} and clients.user_id is null and not exists (
        select from clients as linked
        where linked.user_id = users.id and linked.business_id = clients.business_id)
      order by clients.business_id, users.id, clients.is_blocked desc, clients.completed_count desc
    ) as match
    where record.id = match.id`);
}

export function linkAccount(ctx: Context, userId: string): Promise<void> {
  return linkAccounts(ctx, eq(users.id, userId));
}

/** Matches rows whose `clientId` column names a record that is linked to `userId`. */
export function isLinkedToAccount(clientId: PgColumn, userId: string): SQL {
  return sql`${clientId} in (select id from clients where user_id = ${userId})`;
}

export function findRecordOfAccount(
  ctx: Context,
  businessId: string,
  userId: string,
): Promise<ClientRow | undefined> {
  return ctx.db
    .select()
    .from(clients)
    .where(and(eq(clients.userId, userId), eq(clients.businessId, businessId)))
    .then(first);
}

export function addRecordForAccount(
  tx: Context,
  businessId: string,
  user: UserRow,
  preferences?: Pick<ClientRow, 'nudges'>,
): Promise<ClientRow> {
  const { id: userId, displayName: name, nameKey, email } = user;
  return tx.db
    .insert(clients)
    .values({ ...preferences, businessId, userId, name, nameKey, email, createdAt: tx.now() })
    .returning()
    .then(only);
}

export async function ensureRecordOfAccount(
  tx: Context,
  businessId: string,
  user: UserRow,
): Promise<ClientRow> {
  return (
    (await findRecordOfAccount(tx, businessId, user.id)) ??
    addRecordForAccount(tx, businessId, user)
  );
}
