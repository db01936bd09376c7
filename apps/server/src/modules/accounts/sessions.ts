import { createHash, randomBytes } from 'node:crypto';
import { DAY, Refusal } from '@fullchair/domain';
import type { Session } from '@fullchair/domain';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { bindInstant, defineQuery } from '../../db/prepared';
import { first } from '../../db/rows';
import { sessions, users } from '../../db/tables/accounts';
import type { UserRow } from '../../db/tables/accounts';
import { businesses } from '../../db/tables/businesses';
import type { Context } from '../../platform/context';
import type { Caller, UserContext } from '../../platform/handlers';
import { toUser } from './profile';

const SESSION_TTL_MS = 90 * DAY;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export async function startSession(ctx: Context, user: UserRow): Promise<Session> {
  if (user.deletedAt !== null) {
    throw new Refusal(
      'conflict',
      'This account is being deleted. You can sign up again once its payments have settled.',
    );
  }
  const token = randomBytes(32).toString('base64url');
  await ctx.db.insert(sessions).values({
    userId: user.id,
    tokenHash: hashToken(token),
    expiresAt: ctx.now() + SESSION_TTL_MS,
  });
  const hasBusiness = (await ctx.db.$count(businesses, eq(businesses.ownerId, user.id))) > 0;
  return { token, user: toUser(user, hasBusiness) };
}

const selectCaller = defineQuery((db) =>
  db
    .select({ sessionId: sessions.id, user: users, business: businesses })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(businesses, eq(businesses.ownerId, users.id))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, bindInstant('now')),
      ),
    ),
);

export function findCaller(ctx: Context, token: string): Promise<Caller | undefined> {
  return selectCaller(ctx.db)
    .execute({ tokenHash: hashToken(token), now: ctx.now() })
    .then(first);
}

export async function signOut(
  ctx: UserContext,
  { everywhere }: { everywhere: boolean },
): Promise<void> {
  await ctx.db
    .delete(sessions)
    .where(everywhere ? eq(sessions.userId, ctx.user.id) : eq(sessions.id, ctx.sessionId));
  ctx.live.disconnect(everywhere ? ctx.user.id : ctx.sessionId);
}

export async function dropExpiredSessions(ctx: Context): Promise<void> {
  await ctx.db.delete(sessions).where(lt(sessions.expiresAt, ctx.now()));
}
