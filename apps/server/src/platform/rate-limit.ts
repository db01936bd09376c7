import { MINUTE, Refusal, SECOND } from '@fullchair/domain';
import { lt, sql } from 'drizzle-orm';
import { at } from '../db/columns';
import { only } from '../db/rows';
import { rateLimits } from '../db/tables/accounts';
import type { Context } from './context';
import { digest } from './signing';

export interface Limit {
  name: string;
  max: number;
  windowMs: number;
}

export function tooManyRequests(waitMs: number): Refusal {
  const wait =
    waitMs > MINUTE
      ? `${Math.ceil(waitMs / MINUTE)} minutes`
      : `${Math.ceil(waitMs / SECOND)} seconds`;
  return new Refusal('too_many_requests', `Too many tries. Please wait ${wait}.`);
}

/** Counts one use in PostgreSQL, so that the limit holds across server processes. */
export async function spend(ctx: Context, limit: Limit, who: string): Promise<void> {
  const now = ctx.now();
  const isOver = sql`${rateLimits.resetsAt} <= ${at(now)}`;
  const { count, resetsAt } = await ctx.db
    .insert(rateLimits)
    .values({
      key: digest(ctx.settings, 'limit', `${limit.name}:${who}`),
      count: 1,
      resetsAt: now + limit.windowMs,
    })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        count: sql`case when ${isOver} then 1 else ${rateLimits.count} + 1 end`,
        resetsAt: sql`case when ${isOver} then excluded.resets_at else ${rateLimits.resetsAt} end`,
      },
    })
    .returning()
    .then(only);
  if (count > limit.max) throw tooManyRequests(resetsAt - now);
}

export async function dropSpentLimits(ctx: Context): Promise<void> {
  await ctx.db.delete(rateLimits).where(lt(rateLimits.resetsAt, ctx.now()));
}
