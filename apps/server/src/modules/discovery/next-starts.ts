import { addDays, DAY, localDate, MINUTE, offeredSlots, zonedTime } from '@fullchair/domain';
import type { ZonedTime } from '@fullchair/domain';
import type { PublicContext } from '../../platform/handlers';
import { listBusyTimes } from '../bookings/busy';
import type { Listing } from '../bookings/offer';

const STARTS_ON_A_CARD = 3;

/** Most pros are free within days, so only the rest need the later windows. */
const SEARCH_WINDOWS = [
  { skip: 0, days: 4 },
  { skip: 4, days: 28 },
  { skip: 32, days: 334 },
];

/** The first few starts on the first free day, each after the one before would end. */
function pickFirstStarts(starts: number[], { service, business }: Listing): ZonedTime[] {
  const picked: number[] = [];
  for (const start of starts) {
    const isAnotherDay =
      localDate(start, business.timezone) !== localDate(picked[0] ?? start, business.timezone);
    if (picked.length === STARTS_ON_A_CARD || isAnotherDay) break;
    if (start >= (picked.at(-1) ?? -Infinity) + service.durationMin * MINUTE) picked.push(start);
  }
  return picked.map((start) => zonedTime(start, business.timezone));
}

/** Next times for many businesses at once, by business id. */
export async function findNextStarts(
  ctx: PublicContext,
  listings: Listing[],
): Promise<Map<string, ZonedTime[]>> {
  const now = ctx.now();
  const found = new Map<string, ZonedTime[]>();

  for (const { skip, days } of SEARCH_WINDOWS) {
    const waiting = listings.filter(
      ({ business }) => !found.has(business.id) && business.policy.maxAdvanceDays >= skip,
    );
    if (waiting.length === 0) break;
    // A day either side covers every business's own midnight.
    const within = { start: now + (skip - 1) * DAY, end: now + (skip + days + 1) * DAY };
    const allBusy = await listBusyTimes(
      ctx,
      waiting.map(({ business }) => business.id),
      within,
      { holdsOf: ctx.user?.id },
    );

    for (const listing of waiting) {
      const { id, timezone, policy } = listing.business;
      const busy = allBusy.filter(({ businessId }) => businessId === id);
      const from = addDays(localDate(now, timezone), skip);
      const starts = offeredSlots({ ...listing.service, timezone, from, days, busy, now }, policy);
      if (starts.length > 0) found.set(id, pickFirstStarts(starts, listing));
    }
  }
  return found;
}
