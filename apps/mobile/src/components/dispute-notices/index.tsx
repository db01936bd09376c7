import { formatPrice, isOpen } from '@fullchair/domain';
import type { BookingDetail } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/notice';

export function DisputeNotices({ booking }: { booking: BookingDetail }): ReactNode {
  const { t } = useTranslation();
  const details = {
    open: t('appointment.disputedDetail'),
    lost: isOpen(booking) ? t('appointment.lostAndDue') : t('appointment.lostDetail'),
  };

  return booking.movements.map(
    ({ id, dispute }) =>
      dispute && (
        <Notice
          key={id}
          tint="bad"
          icon="alert-circle-outline"
          title={t(`names.disputeTitle.${dispute.status}`, {
            amount: formatPrice(dispute.amountCents),
          })}
          detail={details[dispute.status]}
        />
      ),
  );
}
