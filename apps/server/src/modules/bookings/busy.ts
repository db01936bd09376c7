import { addDays, DAY, MINUTE, startOfDay } from '@fullchair/domain';
import type { DateSpan, Interval } from '@fullchair/domain';
import { sql } from 'drizzle-orm';
import { at, uuids } from '../../db/columns';
import type { Context } from '../../platform/context';

/** A walk-in who is still in the chair needs at least this much longer. */
const WALK_IN_REMAINS = 15 * MINUTE;

export type BusyTime = { businessId: string; isBlock: boolean; start: number; end: number };

export interface Ignored {
  /** A booking doesn't block its own move. */
  bookingId?: string;
  /** A client's own hold hides no times from them. */
  holdsOf?: string;
}

export function intervalOf({ from, days, timezone }: DateSpan): Interval {
  return { start: startOfDay(from, timezone), end: startOfDay(addDays(from, days), timezone) };
}

/** All taken time: open bookings with their buffers, live holds, walk-ins in the chair, and blocks. */
export async function busyTimes(
  ctx: Context,
  businessIds: readonly string[],
  within: Interval,
  ignored: Ignored = {},
): Promise<BusyTime[]> {
  const now = ctx.now();
  const { rows } = await ctx.db.execute<BusyTime>(sql`
    select business_id as "businessId", is_block as "isBlock",
      round(date_part('epoch', start) * 1000) as start, round(date_part('epoch', until) * 1000) as end
    from (
      select business_id, false as is_block, start,
        case when source = 'walk_in'
          then greatest(busy_until, ${at(now + WALK_IN_REMAINS)} + (busy_until - bookings.end))
          else busy_until end as until
      from bookings
      where business_id = any(${uuids(businessIds)}) and status in ('booked', 'checked_in')
        and start > ${at(within.start - DAY)} and id is distinct from ${ignored.bookingId ?? null}
        and (held_until is null or held_until > ${at(now)} and booked_by_id is distinct from ${ignored.holdsOf ?? null})
      union all
      select business_id, true, start, blocks.end from blocks where business_id = any(${uuids(businessIds)})
    ) as busy
    where start < ${at(within.end)} and until > ${at(within.start)}`);
  return rows;
}
