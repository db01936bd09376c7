import {
  addDays,
  DAY,
  found,
  HOUR,
  instantOf,
  localDate,
  MINUTE,
  openSlots,
} from '@fullchair/domain';
import type { Interval, LocalDate, Service, Trade } from '@fullchair/domain';
import type { SeededBusiness } from './businesses';
import { CLIENT_NAMES, DEMO_CITY, FEATURED_CLIENT } from './fixtures';

export const HISTORY_DAYS = 105;
export const LUNCH_BLOCK = { startTime: '12:00', endTime: '13:00' };

type Outcome = 'completed' | 'late_cancelled' | 'no_show' | 'no_show_card_declined';

export interface PlannedBooking {
  business: SeededBusiness;
  clientName: string;
  service: Service;
  bookedAt: number;
  start: number;
  outcome: Outcome;
}

interface BookingSpec {
  clientName: string;
  /** Days from today. Negative values are in the past. */
  dayOffset: number;
  serviceIndex?: number;
  outcome?: Outcome;
}

const BARBER_REGULARS = CLIENT_NAMES.slice(0, 18);
const OTHER_CLIENTS = CLIENT_NAMES.slice(18);

// The day offset of each regular's latest booking. The oldest make that client due or lapsed.
const BARBER_LATEST_OFFSETS = [0, 0, 1, 0, 0, 2, 0, 0, 1, 1, 1, 2, -1, -2, -3, -20, -18, -41];
const OTHER_LATEST_OFFSETS = [0, 0, 2, 1, -24];

// The day offsets of one-time clients' bookings.
const OTHER_OCCASIONAL_OFFSETS = [-5, -4, -2, -1, 1];
const BARBER_OCCASIONAL_OFFSETS = [-6, -6, -5, -5, -5, -4, -3, -3, -2, -1, -1, 1, 2, 2, 3, 3, 4, 5];

const EXTRA_SPECS: Partial<Record<Trade, BookingSpec[]>> = {
  barber: [
    ...['Andre Cole', 'Tom Reyes', 'Kofi Mensah'].flatMap((clientName) => [
      { clientName, dayOffset: 20 },
      { clientName, dayOffset: 31 },
    ]),
    { clientName: 'Owen Pratt', dayOffset: -11, outcome: 'no_show' },
    { clientName: 'Owen Pratt', dayOffset: -46, outcome: 'no_show' },
    { clientName: 'Hana Novak', dayOffset: -12, outcome: 'no_show_card_declined' },
    { clientName: 'Ravi Shah', dayOffset: -9, outcome: 'late_cancelled' },
  ],
  nail_tech: [-60, -39, -18, 3].map((dayOffset) => ({ clientName: FEATURED_CLIENT, dayOffset })),
  hairstylist: [-52, 9].map((dayOffset) => ({ clientName: FEATURED_CLIENT, dayOffset })),
};

function getCyclicItem<Item>(items: Item[], index: number): Item {
  return found(items[index % items.length]);
}

function buildRecurringSpecs({ pro }: SeededBusiness, businessIndex: number): BookingSpec[] {
  const isBarber = pro.trade === 'barber';
  const latestOffsets = isBarber ? BARBER_LATEST_OFFSETS : OTHER_LATEST_OFFSETS;
  const specs: BookingSpec[] = [];
  for (const [index, latestOffset] of latestOffsets.slice(0, pro.regularCount).entries()) {
    const clientName = isBarber
      ? getCyclicItem(BARBER_REGULARS, index)
      : getCyclicItem(OTHER_CLIENTS, index + 2 * businessIndex);
    const intervalDays = isBarber ? 17 + (index % 5) : 24 + 2 * index;
    for (let dayOffset = latestOffset; dayOffset >= -HISTORY_DAYS; dayOffset -= intervalDays) {
      specs.push({ clientName, dayOffset, serviceIndex: index % 2 });
    }
  }
  return specs;
}

function buildOccasionalSpecs({ pro }: SeededBusiness, businessIndex: number): BookingSpec[] {
  const dayOffsets = pro.trade === 'barber' ? BARBER_OCCASIONAL_OFFSETS : OTHER_OCCASIONAL_OFFSETS;
  return dayOffsets.map((dayOffset, index) => ({
    clientName: getCyclicItem(OTHER_CLIENTS, pro.regularCount + index + 2 * businessIndex),
    dayOffset,
    serviceIndex: index,
  }));
}

/** Returns the free on-the-hour starts of the first day from `date` that has any. */
function findFreeStarts(service: Service, date: LocalDate, busy: Interval[]): number[] {
  const { timezone } = DEMO_CITY;
  const lunch = {
    start: instantOf(date, LUNCH_BLOCK.startTime, timezone),
    end: instantOf(date, LUNCH_BLOCK.endTime, timezone),
  };
  const starts = openSlots({
    ...service,
    timezone,
    from: date,
    days: 1,
    now: 0,
    busy: [...busy, lunch],
  });
  const hourlyStarts = starts.filter((start) => start % HOUR === 0);
  return hourlyStarts.length > 0 ? hourlyStarts : findFreeStarts(service, addDays(date, 1), busy);
}

export function planBookings(
  business: SeededBusiness,
  businessIndex: number,
  now: number,
): PlannedBooking[] {
  if (business.pro.regularCount === 0) return [];
  const specs = [
    ...buildRecurringSpecs(business, businessIndex),
    ...buildOccasionalSpecs(business, businessIndex),
    ...(EXTRA_SPECS[business.pro.trade] ?? []),
  ];
  const today = localDate(now, DEMO_CITY.timezone);
  const busy: Interval[] = [];

  return specs.map(({ clientName, dayOffset, serviceIndex = 0, outcome = 'completed' }, index) => {
    const service = getCyclicItem(business.services, serviceIndex);
    const freeStarts = findFreeStarts(service, addDays(today, dayOffset), busy);
    // A stride of 5 spreads consecutive bookings across the day.
    const start = getCyclicItem(freeStarts, 5 * index + 3);
    busy.push({ start, end: start + (service.durationMin + service.bufferMin) * MINUTE });
    const leadDays = 3 + (index % 9);
    const bookedAt = Math.min(now - HOUR, start - leadDays * DAY) - index * MINUTE;
    return { business, clientName, service, start, outcome, bookedAt };
  });
}
