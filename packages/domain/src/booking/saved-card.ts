import { formatPrice } from '../money/cents';
import { CARD_RIGHT_DAYS, largestCardTipCents } from '../policy/wording';
import { REFUSALS } from '../refusals';
import { DAY } from '../time/dates';
import { localDate } from '../time/zones';
import { withBooking } from './records';
import type { BookingFile } from './records';

export function isBeforeBookedDay({ booking, business }: BookingFile, now: number): boolean {
  return localDate(now, business.timezone) < localDate(booking.start, business.timezone);
}

export function onlinePaymentObstacle({ business }: BookingFile): string | null {
  return business.payoutsEnabled ? null : REFUSALS.payouts_not_ready[1];
}

/** Why the booking's bill can't go on its saved card. These are the terms that the client accepted. */
export function savedCardObstacle(file: BookingFile, now: number): string | null {
  const { booking, card } = file;
  const largestTip = largestCardTipCents(booking.servicePriceCents);

  if (!card || !booking.acceptance?.cardTerms) return 'No card is saved for this booking.';
  if (booking.policyPaused) return "The client hasn't accepted the new time.";
  if (now > booking.start + CARD_RIGHT_DAYS * DAY) {
    return `A saved card can be charged for ${CARD_RIGHT_DAYS} days after the booking.`;
  }
  if (booking.status === 'completed') {
    if (isBeforeBookedDay(file, now))
      return 'The saved card can be charged from the booked day on.';
    if (booking.billedCents > booking.servicePriceCents) {
      return `A price above ${formatPrice(booking.servicePriceCents)} needs the client's approval.`;
    }
    if (booking.tipCents > largestTip) {
      return `A tip above ${formatPrice(largestTip)} needs the client's approval.`;
    }
  }
  return onlinePaymentObstacle(file);
}

export function canCompleteOnCard(file: BookingFile, now: number): boolean {
  const billedCents = file.booking.servicePriceCents;
  return savedCardObstacle(withBooking(file, { status: 'completed', billedCents }), now) === null;
}
