import type { Context } from '../../platform/context';
import type { PublicContext } from '../../platform/handlers';
import type { StoredBookingFile } from '../bookings/booking-file';
import { loadVisitFile } from '../bookings/links';
import { withBusinessLock } from '../businesses/lock';

/** Runs `work` on the booking as it stands once its business is locked. */
export async function withVisitLock<Result>(
  ctx: PublicContext,
  ref: string,
  work: (tx: Context, file: StoredBookingFile) => Promise<Result>,
  lock = withBusinessLock,
): Promise<Result> {
  const { business } = await loadVisitFile(ctx, ref);
  return lock(ctx, business.id, async (tx) => work(tx, await loadVisitFile(tx, ref)));
}
