import { totalOf } from '../money/parts';
import { amountDue, balanceOf, billOf } from './balance';
import type { BookingFile, PaymentRecord } from './records';

// A tip that the client adds while paying belongs to that payment, and joins the bill only when the
// payment is collected. So an abandoned or declined payment leaves no tip owed.

export function canAddTip(file: BookingFile): boolean {
  return (
    file.business.payoutsEnabled &&
    amountDue(file)?.kind === 'balance' &&
    file.booking.tipCents === 0
  );
}

/**
 * Returns the booking's tip once `payment`, which is uncollected in `file`, is collected. If the
 * balance that it was for has changed, its tip is left off the bill, and so is refunded.
 */
export function computeTipAfterPayment(
  file: BookingFile,
  { amountCents, addedTipCents }: PaymentRecord,
): number {
  const unpaidCents = totalOf(billOf(file.booking)) - balanceOf(file).paidCents;
  const paysBalance = amountCents - addedTipCents === unpaidCents;
  return file.booking.tipCents + (paysBalance ? addedTipCents : 0);
}
