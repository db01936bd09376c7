import { MINUTE } from '@fullchair/domain';
import type { BookingRow } from '../../db/tables/bookings';

export interface Length {
  durationMin: number;
  bufferMin: number;
}

export type Times = Pick<BookingRow, 'start' | 'end' | 'busyUntil'>;

export function computeTimes(start: number, { durationMin, bufferMin }: Length): Times {
  const end = start + durationMin * MINUTE;
  return { start, end, busyUntil: end + bufferMin * MINUTE };
}

export function getLength({ start, end, busyUntil }: Times): Length {
  return { durationMin: (end - start) / MINUTE, bufferMin: (busyUntil - end) / MINUTE };
}
