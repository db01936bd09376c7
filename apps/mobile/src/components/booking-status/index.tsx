import { formatPrice, isOpen } from '@fullchair/domain';
import type { BookingStatus, BookingSummary } from '@fullchair/domain';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import type { Tint } from '@/components/badge';

const STATUS_TINTS: Record<BookingStatus, Tint> = {
  booked: 'good',
  checked_in: 'accent',
  completed: 'muted',
  cancelled: 'muted',
  late_cancelled: 'waiting',
  no_show: 'bad',
};

export function getStatusBadge(booking: BookingSummary): { label: string; tint: Tint } {
  if (booking.isCapturePending) return { label: t('booking.paymentPending'), tint: 'waiting' };
  if (booking.holdSecondsLeft === null)
    return { label: t(`names.status.${booking.status}`), tint: STATUS_TINTS[booking.status] };
  return {
    label: booking.depositCents > 0 ? t('booking.awaitingDeposit') : t('booking.awaitingCard'),
    tint: 'waiting',
  };
}

/** The one thing most worth knowing about a booking, for a list. */
export function bookingNote(booking: BookingSummary): string | false {
  const { status, holdSecondsLeft, owedCents, paidCents } = booking;
  if (holdSecondsLeft === null && owedCents > 0) {
    return isOpen(booking)
      ? t('booking.depositUnpaid')
      : t('booking.amountOwed', { amount: formatPrice(owedCents) });
  }
  if (status !== 'booked' || holdSecondsLeft !== null) return getStatusBadge(booking).label;
  return paidCents > 0 && t('booking.amountPaid', { amount: formatPrice(paidCents) });
}

export function StatusBadges({ booking }: { booking: BookingSummary }): ReactNode {
  const owing = booking.holdSecondsLeft === null && booking.owedCents > 0 && bookingNote(booking);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Badge {...getStatusBadge(booking)} />
      {booking.policyPaused && booking.status === 'booked' && (
        <Badge label={t('booking.newTimeToAccept')} tint="waiting" />
      )}
      {owing ? <Badge label={owing} tint={isOpen(booking) ? 'waiting' : 'bad'} /> : null}
    </View>
  );
}
