import { addDays, daysBetween, HOUR } from '../time/dates';
import type { LocalDate } from '../time/dates';
import { localDate } from '../time/zones';
import { openSlots } from './open-slots';
import type { SlotSearch } from './open-slots';

export interface BookingHorizon {
  minNoticeHours: number;
  maxAdvanceDays: number;
}

export function lastBookableDate(today: LocalDate, horizon: BookingHorizon): LocalDate {
  return addDays(today, horizon.maxAdvanceDays);
}

/** The starts that a client may book. The picker lists them, and checkout accepts no others. */
export function offeredSlots(search: SlotSearch, horizon: BookingHorizon): number[] {
  const lastDate = lastBookableDate(localDate(search.now, search.timezone), horizon);
  return openSlots({
    ...search,
    days: Math.min(search.days, daysBetween(search.from, lastDate) + 1),
    now: search.now + horizon.minNoticeHours * HOUR,
  });
}
