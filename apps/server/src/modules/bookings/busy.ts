import { addDays, MINUTE, startOfDay } from '@fullchair/domain';
import type { DateSpan, Interval } from '@fullchair/domain';
import { sql } from 'drizzle-orm';
import { IS_OPEN_BOOKING } from '../../db/booking-conditions';
import { bindInstant, defineQuery } from '../../db/prepared';
import type { Context } from '../../platform/context';

/** A walk-in who is still in the chair needs at least this much longer. */
const MIN_WALK_IN_REMAINING_MS = 15 * MINUTE;

type BusyTime = { businessId: string; isBlock: boolean; start: number; end: number };

export interface Ignored {
  /** A booking doesn't block its own move. */
  bookingId?: string;
  /** A client's own hold hides no times from them. */
  holdsOf?: string;
}

export function toInterval({ from, days, timezone }: DateSpan): Interval {
  return { start: startOfDay(from, timezone), end: startOfDay(addDays(from, days), timezone) };
}

const selectBusyTimes = defineQuery((db) => {
  const businessIds = sql`${sql.placeholder('businessIds')}::uuid[]`;
  const busyIntervals = sql`(
    select business_id, false as is_block, start,
      case when source = 'walk_in'
        then greatest(busy_until, ${bindInstant('earliestWalkInEnd')} + (busy_until - bookings.end))
        else busy_until end as until
    from bookings
    where business_id = any(${businessIds}) and ${IS_OPEN_BOOKING}
      and start > ${bindInstant('start')} - interval '24 hours'
      and id is distinct from ${sql.placeholder('ignoredBookingId')}
      and (held_until is null or held_until > ${bindInstant('now')}
        and booked_by_id is distinct from ${sql.placeholder('ignoredHolderId')})
    union all
    select business_id, true, start, blocks.end from blocks where business_id = any(${businessIds})
  ) as busy`;
  return db
    .select({
      businessId: sql<string>`business_id`,
      isBlock: sql<boolean>`is_block`,
      start: sql<number>`round(date_part('epoch', start) * 1000)`,
      end: sql<number>`round(date_part('epoch', until) * 1000)`,
    })
    .from(busyIntervals)
    .where(sql`start < ${bindInstant('end')} and until > ${bindInstant('start')}`);
});

/** Lists the open bookings with their buffers, unexpired holds and blocks that overlap `within`. */
export function listBusyTimes(
  ctx: Context,
  businessIds: readonly string[],
  within: Interval,
  ignored: Ignored = {},
): Promise<BusyTime[]> {
  const now = ctx.now();
  return selectBusyTimes(ctx.db).execute({
    ...within,
    businessIds,
    now,
    earliestWalkInEnd: now + MIN_WALK_IN_REMAINING_MS,
    ignoredBookingId: ignored.bookingId ?? null,
    ignoredHolderId: ignored.holdsOf ?? null,
  });
}
