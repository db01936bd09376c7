import { ASSISTANT_AFTER_BOOKINGS, SECOND } from '@fullchair/domain';
import type { BusinessRow } from '../../db/tables/businesses';
import type { Context } from '../../platform/context';
import { enqueueJob } from '../../platform/jobs';

/** Changes within one interval share a review. */
const REVIEW_INTERVAL_MS = 4 * SECOND;

/** Queues an assistant review after a change that could affect its suggestions. */
export async function scheduleReview(tx: Context, business: BusinessRow): Promise<void> {
  if (business.completedBookingCount < ASSISTANT_AFTER_BOOKINGS) return;
  const runAt = Math.ceil(tx.now() / REVIEW_INTERVAL_MS) * REVIEW_INTERVAL_MS;
  await enqueueJob(tx, 'reviewBusiness', { businessId: business.id }, runAt);
}
