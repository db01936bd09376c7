import {
  balanceOf,
  DAY,
  isLapsedHold,
  isOpen,
  OUTCOME_DEADLINE_DAYS,
  OUTCOME_WARNING_DAYS,
} from '@fullchair/domain';
import type { Context } from '../../platform/context';
import { enqueueJob } from '../../platform/jobs';
import type { JobPayloads } from '../../platform/jobs';
import { withBusinessLock } from '../businesses/lock';
import { loadBookingFile } from './booking-file';
import { commitChange } from './commit';
import { releaseHold } from './holds';
import { reconcileNow } from './payment-target';

/** Reconciles an expired hold's payments, and releases the hold if none has confirmed it. */
export async function endHold(ctx: Context, { bookingId }: JobPayloads['endHold']): Promise<void> {
  const held = await loadBookingFile(ctx, bookingId);
  if (!isLapsedHold(held, ctx.now())) return;
  await reconcileNow(ctx, held);
  await withBusinessLock(ctx, held.business.id, async (tx) => {
    const file = await loadBookingFile(tx, bookingId);
    if (isLapsedHold(file, tx.now())) await releaseHold(tx, file, 'system');
  });
}

/** A deposit can't be held for ever: the pro is warned, and then it goes back. */
export async function chaseOutcome(
  ctx: Context,
  { bookingId }: JobPayloads['chaseOutcome'],
): Promise<void> {
  const { business } = await loadBookingFile(ctx, bookingId);
  await withBusinessLock(ctx, business.id, async (tx) => {
    const file = await loadBookingFile(tx, bookingId);
    const { start, outcomeWarnedAt } = file.booking;
    const now = tx.now();
    const detail = { amountCents: balanceOf(file).paidCents };
    if (
      !isOpen(file.booking) ||
      detail.amountCents === 0 ||
      now < start + OUTCOME_WARNING_DAYS * DAY
    )
      return;

    const warnedAt = outcomeWarnedAt !== null && outcomeWarnedAt > start ? outcomeWarnedAt : now;
    const deadline = warnedAt + (OUTCOME_DEADLINE_DAYS - OUTCOME_WARNING_DAYS) * DAY;
    if (now >= deadline) {
      const changes = {
        status: 'cancelled',
        outcomeAt: now,
        cancellation: { by: 'system', reason: '' },
      } as const;
      await commitChange(tx, file, {
        changes,
        events: [{ type: 'expired', actor: 'system', detail }],
      });
      return;
    }
    await enqueueJob(tx, 'chaseOutcome', { bookingId }, deadline);
    if (warnedAt === outcomeWarnedAt) return;
    await commitChange(tx, file, {
      changes: { outcomeWarnedAt: now },
      events: [{ type: 'outcome_overdue', actor: 'system', detail }],
    });
  });
}
