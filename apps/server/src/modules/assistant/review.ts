import { ASSISTANT_AFTER_BOOKINGS, localDate } from '@fullchair/domain';
import { and, eq, gte, inArray, ne } from 'drizzle-orm';
import { businesses } from '../../db/tables/businesses';
import type { BusinessRow } from '../../db/tables/businesses';
import { clients } from '../../db/tables/clients';
import { suggestions } from '../../db/tables/suggestions';
import type { Context } from '../../platform/context';
import { enqueueAll } from '../../platform/jobs';
import type { JobPayloads } from '../../platform/jobs';
import { withBusinessLock } from '../businesses/lock';
import { activeServicesOf } from '../businesses/services';
import type { Finding } from './findings';
import { findForecast } from './forecast';
import { findNudges } from './nudges';
import { findLowPrices } from './pricing';

const MOST_OF_A_TYPE = 12;

function subjectOf({
  type,
  cause,
  clientId,
}: Pick<Finding, 'type' | 'cause' | 'clientId'>): string {
  return `${type} ${cause} ${clientId ?? ''}`;
}

/** Replaces the new suggestions with what holds now. Those that still hold keep their ids. */
async function rewriteSuggestions(tx: Context, business: BusinessRow): Promise<void> {
  const review = {
    ...tx,
    business,
    today: localDate(tx.now(), business.timezone),
    services: await activeServicesOf(tx, business.id),
  };
  const findings = [
    ...(await findNudges(review)),
    ...(await findLowPrices(review)),
    ...(await findForecast(review)),
  ];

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

  const settled = new Set(answered.map(subjectOf));
  const open = findings.filter((finding) => !settled.has(subjectOf(finding)));
  const shown = open.filter(
    (finding) => open.filter(({ type }) => type === finding.type).indexOf(finding) < MOST_OF_A_TYPE,
  );
  await tx.db.insert(suggestions).values(
    shown.map((finding) => {
      const same = previous.find(
        (row) =>
          subjectOf(row) === subjectOf(finding) && row.slotStart === (finding.slotStart ?? null),
      );
      return {
        ...finding,
        id: same?.id,
        businessId: business.id,
        reviewedOn: review.today,
        createdAt: same?.createdAt ?? tx.now(),
      };
    }),
  );
  tx.live.publish([business.ownerId], 'assistant');
}

export function reviewBusiness(
  ctx: Context,
  { businessId }: JobPayloads['reviewBusiness'],
): Promise<void> {
  return withBusinessLock(ctx, businessId, async (tx, business) => {
    if (business.completedBookingCount >= ASSISTANT_AFTER_BOOKINGS && !business.closedAt)
      await rewriteSuggestions(tx, business);
  });
}

export async function queueReviews(ctx: Context): Promise<void> {
  const active = await ctx.db
    .select({ businessId: businesses.id })
    .from(businesses)
    .where(gte(businesses.completedBookingCount, ASSISTANT_AFTER_BOOKINGS));
  await enqueueAll(
    ctx,
    'reviewBusiness',
    active.map((payload) => ({ payload })),
  );
}

export async function withdrawNudgesTo({ db }: Context, userId: string): Promise<void> {
  const records = db.select({ id: clients.id }).from(clients).where(eq(clients.userId, userId));
  await db
    .delete(suggestions)
    .where(and(inArray(suggestions.clientId, records), eq(suggestions.status, 'new')));
}
