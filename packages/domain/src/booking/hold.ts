import { MINUTE } from '../time/dates';
import type { BookingFile, BookingRecord } from './records';

export const HOLD_MINUTES = 10;
export const MAX_HOLDS = 3;

/** The last check on a hold runs just after its end, and honours an approval that it finds. */
export const LAST_CHECK_ALLOWANCE = MINUTE;

export function isHold(booking: Pick<BookingRecord, 'status' | 'confirmedAt'>): boolean {
  return booking.status === 'booked' && booking.confirmedAt === null;
}

export function isCapturing({ payments }: Pick<BookingFile, 'payments'>): boolean {
  return payments.some(({ stage }) => stage === 'capturing');
}

/** When a hold lets go of its time. A capture under way keeps it until the start. */
export function heldUntil(file: BookingFile): number | null {
  const { holdExpiresAt, start } = file.booking;
  if (!isHold(file.booking) || holdExpiresAt === null) return null;
  return isCapturing(file) ? Math.max(start, holdExpiresAt + LAST_CHECK_ALLOWANCE) : holdExpiresAt;
}

export function isLapsedHold(file: BookingFile, now: number): boolean {
  return (heldUntil(file) ?? Infinity) <= now;
}
