import type { BookingDetail } from '@fullchair/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/notice';

export function PaymentFailureNotice({
  failure,
  detail,
  children,
}: PropsWithChildren<{
  failure: BookingDetail['paymentFailure'] | undefined;
  detail: string;
}>): ReactNode {
  const { t } = useTranslation();
  if (!failure) return null;
  return (
    <Notice
      tint="bad"
      icon="alert-circle-outline"
      title={t(`names.paymentFailure.${failure}`)}
      detail={detail}
    >
      {children}
    </Notice>
  );
}
