import type { BusinessRow } from '../../db/tables/businesses';
import type { Context } from '../../platform/context';
import { withBusinessLock } from '../businesses/lock';
import { releaseLapsedHolds } from './holds';

/**
 * Takes the business lock and releases expired holds. Every write that occupies calendar time must
 * check availability inside `checkAndWrite`. The exclusion constraint on `bookings` is only a
 * fallback: it does not cover blocks, and without the lock it deadlocks under contention.
 */
export function withCalendarLock<Ctx extends Context, Result>(
  ctx: Ctx,
  businessId: string,
  checkAndWrite: (tx: Ctx, business: BusinessRow) => Promise<Result>,
): Promise<Result> {
  return withBusinessLock(ctx, businessId, async (tx, business) => {
    await releaseLapsedHolds(tx, businessId);
    return checkAndWrite(tx, business);
  });
}
