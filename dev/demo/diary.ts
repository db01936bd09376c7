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
import type { Interval, Service } from '@fullchair/domain';
import type { Shop } from './shops';
import { MAYA, TOWN, TOWNSFOLK } from './town';

export const HISTORY_DAYS = 105;
export const LUNCH = { startTime: '12:00', endTime: '13:00' };

export interface PlannedVisit {
  shop: Shop;
  client: string;
  service: Service;
  bookedAt: number;
  start: number;
  ending: 'comes' | 'cancels late' | 'misses' | 'misses, and the card fails';
}

interface Wish {
  client: string;
  day: number;
  menuIndex: number;
  ending?: PlannedVisit['ending'];
}

function wishesFor({ pro }: Shop, shopIndex: number): Wish[] {
  const isBarber = pro.trade === 'barber';
  const townsfolk = (index: number): string =>
    found(TOWNSFOLK[isBarber ? index % TOWNSFOLK.length : 18 + ((index + shopIndex * 2) % 12)]);
  if (pro.regulars === 0) return [];

  // Each regular's latest booking: some today, some this week, and some long enough ago to be due or lapsed.
  const latestDays = isBarber
    ? [0, 0, 0, 0, 0, 0, 0, 0, 1, 1, 1, 2, -1, -2, -3, -20, -18, -41]
    : [0, 0, 2, 1, -24];
  const regulars = latestDays.slice(0, pro.regulars).flatMap((latest, index) => {
    const every = isBarber ? 17 + (index % 5) : 24 + 2 * index;
    return Array.from(
      { length: 1 + Math.floor((HISTORY_DAYS + latest) / every) },
      (_, back): Wish => {
        const isMissed = townsfolk(index) === 'Owen Pratt' && (back === 1 || back === 3);
        return {
          client: townsfolk(index),
          day: latest - back * every,
          menuIndex: index % 2,
          ending: isMissed ? 'misses' : 'comes',
        };
      },
    );
  });
  const passersBy = isBarber
    ? [-6, -6, -5, -5, -5, -4, -3, -3, -2, -1, -1, 1, 2, 2, 3, 3, 4, 5].map((day, index) => ({
        client: townsfolk(18 + (index % 12)),
        day,
        menuIndex: index,
      }))
    : [];
  const stories: Partial<Record<string, Wish[]>> = {
    barber: [
      { client: 'Hana Novak', day: -4, menuIndex: 1, ending: 'misses, and the card fails' },
      { client: 'Ravi Shah', day: -9, menuIndex: 0, ending: 'cancels late' },
    ],
    nail_tech: [-60, -39, -18, 3].map((day) => ({ client: MAYA, day, menuIndex: 0 })),
    hairstylist: [-52, 9].map((day) => ({ client: MAYA, day, menuIndex: 0 })),
  };
  return [...regulars, ...passersBy, ...(stories[pro.trade] ?? [])];
}

/** Gives each wish a real free time on its day, or on the next day that the shop is open. */
export function diaryFor(shop: Shop, shopIndex: number, now: number): PlannedVisit[] {
  const { timezone } = TOWN;
  const busy: Interval[] = [];
  return wishesFor(shop, shopIndex).flatMap(
    ({ client, day, menuIndex, ending = 'comes' }, index) => {
      const service = found(shop.services[menuIndex % shop.services.length]);
      const startsOn = (from: string): number[] => {
        const lunch = {
          start: instantOf(from, LUNCH.startTime, timezone),
          end: instantOf(from, LUNCH.endTime, timezone),
        };
        return openSlots({
          ...service,
          timezone,
          from,
          days: 1,
          now: 0,
          busy: [...busy, lunch],
        }).filter((start) => start % HOUR === 0);
      };
      const starts =
        [0, 1, 2]
          .map((later) => startsOn(addDays(localDate(now, timezone), day + later)))
          .find(({ length }) => length > 0) ?? [];
      const start = starts[(index * 5 + 3) % starts.length];
      if (start === undefined) return [];
      busy.push({ start, end: start + (service.durationMin + service.bufferMin) * MINUTE });
      return [
        {
          shop,
          client,
          service,
          start,
          ending,
          bookedAt: Math.min(now - HOUR, start - (3 + (index % 9)) * DAY) - index * MINUTE,
        },
      ];
    },
  );
}
