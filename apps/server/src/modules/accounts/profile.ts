import { fold, Refusal } from '@fullchair/domain';
import type { Request, User } from '@fullchair/domain';
import { eq, sql } from 'drizzle-orm';
import { defineQuery } from '../../db/prepared';
import { only } from '../../db/rows';
import { users } from '../../db/tables/accounts';
import type { UserRow } from '../../db/tables/accounts';
import { runInTransaction } from '../../platform/context';
import type { Context } from '../../platform/context';
import type { UserContext } from '../../platform/handlers';

export function toUser(user: UserRow, hasBusiness: boolean): User {
  return {
    ...user,
    hasBusiness,
    email: user.email ?? '',
    createdAt: new Date(user.createdAt).toISOString(),
  };
}

export function requireName(user: UserRow): void {
  if (user.displayName === '') throw new Refusal('name_required');
}

export async function getMe({ user, business }: UserContext): Promise<User> {
  return toUser(user, business !== null);
}

const selectUserForUpdate = defineQuery((db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .for('no key update'),
);

/** Locks the user's row until `tx` ends, and returns its current values. */
export function lockUser(tx: Context, userId: string): Promise<UserRow> {
  return selectUserForUpdate(tx.db).execute({ userId }).then(only);
}

export function saveProfile(ctx: UserContext, changes: Request<'updateMe'>): Promise<User> {
  return runInTransaction(ctx, async (tx) => {
    const current = await lockUser(tx, tx.user.id);
    const { displayName = current.displayName, activeRole } = changes;
    const roles = activeRole && [...new Set([...current.roles, activeRole])];
    const user = await tx.db
      .update(users)
      .set({ ...changes, roles, nameKey: fold(displayName) })
      .where(eq(users.id, current.id))
      .returning()
      .then(only);
    tx.live.publish([user.id], 'account');
    return getMe({ ...tx, user });
  });
}

export function loadUser(ctx: Context, id: string): Promise<UserRow> {
  return ctx.db.select().from(users).where(eq(users.id, id)).then(only);
}
