import {
  DAY,
  formatDateTime,
  instantOf,
  MAX_BLOCK_DAYS,
  Refusal,
  zonedTime,
} from '@fullchair/domain';
import type { Block, Interval, Request } from '@fullchair/domain';
import { and, eq, gt, lt } from 'drizzle-orm';
import { IS_OPEN_BOOKING } from '../../db/booking-conditions';
import { only } from '../../db/rows';
import { blocks, bookings } from '../../db/tables/bookings';
import type { BlockRow } from '../../db/tables/bookings';
import { warnOnce } from '../../platform/confirmation';
import type { ProContext } from '../../platform/handlers';
import { findAppointments } from '../appointments/read';
import { getClientName } from '../bookings/booking-file';
import { withCalendarLock } from '../bookings/calendar-lock';
import { scheduleReview } from '../businesses/schedule-review';

export function toBlock({ id, reason, start, end }: BlockRow, timezone: string): Block {
  return { id, reason, start: zonedTime(start, timezone), end: zonedTime(end, timezone) };
}

export function listBlocksDuring(ctx: ProContext, { start, end }: Interval): Promise<BlockRow[]> {
  return ctx.db
    .select()
    .from(blocks)
    .where(
      and(eq(blocks.businessId, ctx.business.id), gt(blocks.end, start), lt(blocks.start, end)),
    )
    .orderBy(blocks.start);
}

async function buildOverlapWarning(
  tx: ProContext,
  { start, end }: Interval,
): Promise<string | false> {
  const overlapping = await findAppointments(
    tx,
    and(IS_OPEN_BOOKING, lt(bookings.start, end), gt(bookings.end, start)),
  );
  const lines = overlapping.map(
    (row) =>
      `${getClientName(row)}, ${formatDateTime(zonedTime(row.booking.start, tx.business.timezone))}`,
  );
  return (
    lines.length > 0 && ['Blocking this time cancels nothing. Still booked:', ...lines].join('\n')
  );
}

export function saveBlock(
  ctx: ProContext,
  { id, reason, confirmed, ...when }: Request<'saveBlock'>,
): Promise<Block> {
  const { id: businessId, timezone } = ctx.business;
  const start = instantOf(when.startDate, when.startTime, timezone);
  const end = instantOf(when.endDate, when.endTime, timezone);
  if (end <= start) throw Refusal.ofField('endTime', 'A block must end after it starts.');
  if (end - start > MAX_BLOCK_DAYS * DAY)
    throw Refusal.ofField('endDate', 'A block can last up to a year.');

  return withCalendarLock(ctx, businessId, async (tx) => {
    warnOnce(confirmed, [await buildOverlapWarning(tx, { start, end })]);
    const block = await tx.db
      .insert(blocks)
      .values({ id, businessId, start, end, reason })
      .onConflictDoUpdate({
        target: blocks.id,
        set: { start, end, reason },
        setWhere: eq(blocks.businessId, businessId),
      })
      .returning()
      .then(only);
    await scheduleReview(tx, tx.business);
    tx.live.publish([tx.user.id], 'bookings');
    return toBlock(block, timezone);
  });
}

export async function removeBlock(ctx: ProContext, { id }: Request<'removeBlock'>): Promise<void> {
  await ctx.db
    .delete(blocks)
    .where(and(eq(blocks.id, id), eq(blocks.businessId, ctx.business.id)))
    .returning()
    .then(only);
  await scheduleReview(ctx, ctx.business);
  ctx.live.publish([ctx.user.id], 'bookings');
}
