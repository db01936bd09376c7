import { MINUTE, Refusal, SECOND } from '@fullchair/domain';
import { lt, lte, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { bindInstant, defineQuery } from '../db/prepared';
import { only } from '../db/rows';
import { rateLimits } from '../db/tables/accounts';
import type { Context } from './context';
import { digest } from './signing';

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

/** Applies to each signed-in user, and otherwise to each IP address. */
export const REQUEST_LIMIT: RateLimit = { name: 'requests', max: 1200, windowMs: MINUTE };
const REQUEST_LEASE_SIZE = 40;
const MAX_CACHED_LEASES = 50_000;

function createRateLimitError(waitMs: number): Refusal {
  const wait =
    waitMs > MINUTE
      ? `${Math.ceil(waitMs / MINUTE)} minutes`
      : `${Math.ceil(waitMs / SECOND)} seconds`;
  return new Refusal('too_many_requests', `Too many tries. Please wait ${wait}.`);
}

const upsertCounter = defineQuery((db) => {
  const isExpired = lte(rateLimits.resetsAt, bindInstant('now'));
  return db
    .insert(rateLimits)
    .values({
      key: sql.placeholder('key'),
      count: sql.placeholder('amount'),
      resetsAt: sql.placeholder('resetsAt'),
    })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        count: sql`excluded.count + case when ${isExpired} then 0 else ${rateLimits.count} end`,
        resetsAt: sql`case when ${isExpired} then excluded.resets_at else ${rateLimits.resetsAt} end`,
      },
    })
    .returning();
});

/** The counter is in PostgreSQL so that a limit holds across server processes. */
function incrementCounter(
  ctx: Context,
  limit: RateLimit,
  subject: string,
  amount: number,
): Promise<{ count: number; resetsAt: number }> {
  const now = ctx.now();
  const key = digest(ctx.settings, 'limit', `${limit.name}:${subject}`);
  return upsertCounter(ctx.db)
    .execute({ key, amount, now, resetsAt: now + limit.windowMs })
    .then(only);
}

/** Counts one use by `subject`, and throws `too_many_requests` above `limit.max`. */
export async function consumeRateLimit(
  ctx: Context,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const { count, resetsAt } = await incrementCounter(ctx, limit, subject, 1);
  if (count > limit.max) throw createRateLimitError(resetsAt - ctx.now());
}

export type RequestLimiter = (subject: string) => Promise<void>;

interface Lease {
  isGranted: boolean;
  remainingCount: number;
  resetsAt: number;
}

/** Enforces `REQUEST_LIMIT`. A process leases requests in batches, so most cost no query. */
export function createRequestLimiter(ctx: Context): RequestLimiter {
  const leases = new LRUCache<string, Lease>({
    max: MAX_CACHED_LEASES,
    async fetchMethod(subject) {
      const { count, resetsAt } = await incrementCounter(
        ctx,
        REQUEST_LIMIT,
        subject,
        REQUEST_LEASE_SIZE,
      );
      return {
        isGranted: count <= REQUEST_LIMIT.max,
        remainingCount: REQUEST_LEASE_SIZE,
        resetsAt,
      };
    },
  });

  return async (subject) => {
    let lease = await leases.forceFetch(subject);
    while (lease.remainingCount === 0 || lease.resetsAt <= ctx.now()) {
      lease = await leases.forceFetch(subject, { forceRefresh: true });
    }
    if (!lease.isGranted) throw createRateLimitError(lease.resetsAt - ctx.now());
    lease.remainingCount--;
  };
}

export async function deleteExpiredRateLimits(ctx: Context): Promise<void> {
  await ctx.db.delete(rateLimits).where(lt(rateLimits.resetsAt, ctx.now()));
}
