import { ASSISTANT_AFTER_BOOKINGS, localDate } from '@fullchair/domain';
import type { LocalDate } from '@fullchair/domain';
import { and, eq, gte, inArray, ne, sql } from 'drizzle-orm';
import { businesses } from '../../db/tables/businesses';
import type { BusinessRow } from '../../db/tables/businesses';
import { suggestions } from '../../db/tables/suggestions';
import { runInTransaction } from '../../platform/context';
import type { Context } from '../../platform/context';
import { enqueueJobs } from '../../platform/jobs';
import type { JobPayloads } from '../../platform/jobs';
import { loadBusiness } from '../businesses/business';
import { withBusinessLock } from '../businesses/lock';
import { listActiveServices } from '../businesses/services';
import { isLinkedToAccount } from '../clients/linking';
import type { Finding, Review } from './findings';
import { findForecast } from './forecast';
import { findNudges } from './nudges';
import { findLowPrices } from './pricing';

const MAX_SUGGESTIONS_PER_TYPE = 12;

function getDeduplicationKey({
  type,
  cause,
  clientId,
}: Pick<Finding, 'type' | 'cause' | 'clientId'>): string {
  return `${type} ${cause} ${clientId ?? ''}`;
}

export async function loadReview(ctx: Context, business: BusinessRow): Promise<Review> {
  const today = localDate(ctx.now(), business.timezone);
  return { ...ctx, business, today, services: await listActiveServices(ctx, business.id) };
}

async function collectFindings(review: Review): Promise<Finding[]> {
  return [
    ...(await findNudges(review)),
    ...(await findLowPrices(review)),
    ...(await findForecast(review)),
  ];
}

/** Replaces the `new` suggestions with `findings`. An unchanged suggestion keeps its id. */
async function rewriteSuggestions(
  tx: Context,
  business: BusinessRow,
  findings: Finding[],
  today: LocalDate,
): Promise<void> {
  const isOwn = eq(suggestions.businessId, business.id);
  const causes = [...new Set(findings.map(({ cause }) => cause))];
  const answered = await tx.db
    .select()
    .from(suggestions)
    .where(and(isOwn, ne(suggestions.status, 'new'), inArray(suggestions.cause, causes)));
  const previous = await tx.db
    .delete(suggestions)
    .where(and(isOwn, eq(suggestions.status, 'new')))
    .returning();

  const settled = new Set(answered.map(getDeduplicationKey));
  const open = findings.filter((finding) => !settled.has(getDeduplicationKey(finding)));
  const shown = open.filter(
    (finding) =>
      open.filter(({ type }) => type === finding.type).indexOf(finding) < MAX_SUGGESTIONS_PER_TYPE,
  );
  await tx.db.insert(suggestions).values(
    shown.map((finding) => {
      const same = previous.find(
        (row) =>
          getDeduplicationKey(row) === getDeduplicationKey(finding) &&
          row.slotStart === (finding.slotStart ?? null),
      );
      return {
        ...finding,
        id: same?.id,
        businessId: business.id,
        reviewedOn: today,
        createdAt: same?.createdAt ?? tx.now(),
      };
    }),
  );
  tx.live.publish([business.ownerId], 'assistant');
}

/** Serializes the reviews of one business. Acquire it before the business lock. */
export function withReviewLock<Ctx extends Context, Result>(
  ctx: Ctx,
  businessId: string,
  work: (tx: Ctx) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(ctx, async (tx) => {
    await tx.db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${businessId}, 0))`);
    return work(tx);
  });
}

/** Takes the business lock only to write, so that a slow review does not block bookings. */
export function reviewBusiness(
  ctx: Context,
  { businessId }: JobPayloads['reviewBusiness'],
): Promise<void> {
  return withReviewLock(ctx, businessId, async (tx) => {
    const business = await loadBusiness(tx, businessId);
    if (business.completedBookingCount < ASSISTANT_AFTER_BOOKINGS || business.closedAt) return;
    const review = await loadReview(tx, business);
    const findings = await collectFindings(review);
    await withBusinessLock(tx, businessId, (lockedTx) =>
      rewriteSuggestions(lockedTx, business, findings, review.today),
    );
  });
}

export async function queueReviews(ctx: Context): Promise<void> {
  const active = await ctx.db
    .select({ businessId: businesses.id })
    .from(businesses)
    .where(gte(businesses.completedBookingCount, ASSISTANT_AFTER_BOOKINGS));
  await enqueueJobs(
    ctx,
    'reviewBusiness',
    active.map((payload) => ({ payload })),
  );
}

export async function withdrawNudgesTo({ db }: Context, userId: string): Promise<void> {
  await db
    .delete(suggestions)
    .where(and(isLinkedToAccount(suggestions.clientId, userId), eq(suggestions.status, 'new')));
}
