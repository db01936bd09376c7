import { fold, Refusal } from '@fullchair/domain';
import type { Request, User } from '@fullchair/domain';
import { eq } from 'drizzle-orm';
import { only } from '../../db/rows';
import { users } from '../../db/tables/accounts';
import type { UserRow } from '../../db/tables/accounts';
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

export async function saveProfile(ctx: UserContext, changes: Request<'updateMe'>): Promise<User> {
  const { displayName = ctx.user.displayName, activeRole } = changes;
  const roles = activeRole && [...new Set([...ctx.user.roles, activeRole])];
  const user = await ctx.db
    .update(users)
    .set({ ...changes, roles, nameKey: fold(displayName) })
    .where(eq(users.id, ctx.user.id))
    .returning()
    .then(only);
  ctx.live.publish([user.id], 'account');
  return getMe({ ...ctx, user });
}

export async function emailOf(ctx: Context, userId: string): Promise<string | null> {
  const { email } = await ctx.db
    .select({ email: users.email })
    .from(users)
    .where(eq(users.id, userId))
    .then(only);
  return email;
}
