import { sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import { at } from './columns';

// These name the `bookings` table in plain SQL, so they also work in correlated subqueries.

/** The SQL counterpart of the domain's `isOpen`. */
export const IS_OPEN_BOOKING = sql`bookings.status in ('booked', 'checked_in')`;

/** An unpaid deposit is not a debt, so `owed_cents` counts only after an outcome. */
export const IS_OWING_BOOKING = sql`(bookings.owed_cents > 0 and bookings.outcome_at is not null)`;

/** Matches open bookings that end after `now`. */
export function isUpcomingBooking(now: number): SQL {
  return sql`(${IS_OPEN_BOOKING} and bookings.end > ${at(now)})`;
}

/** Matches the holds of `userId` that have not expired at `now`. */
export function isActiveHoldOf(userId: string | SQLWrapper, now: SQL): SQL {
  return sql`(bookings.booked_by_id = ${userId} and bookings.confirmed_at is null
    and bookings.held_until > ${now})`;
}
