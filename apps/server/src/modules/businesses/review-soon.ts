import { ASSISTANT_AFTER_BOOKINGS } from '@fullchair/domain';
import type { BusinessRow } from '../../db/tables/businesses';
import type { Context } from '../../platform/context';
import { enqueue } from '../../platform/jobs';

/** Has an active assistant look again, after a change that could alter its advice. */
export async function reviewSoon(
  tx: Context,
  { id, completedBookingCount }: BusinessRow,
): Promise<void> {
  if (completedBookingCount >= ASSISTANT_AFTER_BOOKINGS)
    await enqueue(tx, 'reviewBusiness', { businessId: id });
}
