import {
  clockTime,
  formatDateTime,
  OUTCOME_DEADLINE_DAYS,
  SECOND,
  totalOf,
} from '@fullchair/domain';
import type { Visit } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadges } from '@/components/booking-status';
import { Notice } from '@/components/notice';
import { PaymentFailureNotice } from '@/components/payment-failure-notice';
import { SuccessMark } from '@/components/success-mark';
import { useElapsed } from '@/hooks/common/use-elapsed';

function HoldCountdown({
  secondsLeft,
  fetchedAt,
}: {
  secondsLeft: number;
  fetchedAt: number;
}): ReactNode {
  const { t } = useTranslation();
  const left = Math.max(0, secondsLeft - Math.floor(useElapsed(fetchedAt, SECOND) / SECOND));
  return (
    <Notice
      tint="waiting"
      icon="hourglass-outline"
      title={t('visit.heldFor', { time: clockTime(left).replace(/^0/, '') })}
      detail={t('visit.finishToKeep')}
    />
  );
}

function PaymentState({ visit }: { visit: Visit }): ReactNode {
  const { t } = useTranslation();
  if (visit.processingCents > 0) {
    return (
      <Notice
        tint="waiting"
        icon="time-outline"
        title={t('visit.processing')}
        detail={t('visit.processingDetail')}
      />
    );
  }
  if (!visit.actions.pay) return null;
  return <PaymentFailureNotice failure={visit.paymentFailure} detail={t('visit.tryAgain')} />;
}

/** What matters most about the booking right now. */
export function Headline({
  visit,
  isFresh,
  fetchedAt,
}: {
  visit: Visit;
  isFresh: boolean;
  fetchedAt: number;
}): ReactNode {
  const { t } = useTranslation();
  const {
    status,
    isConfirmed,
    holdSecondsLeft,
    owedCents,
    processingCents,
    cancellation,
    provider: { name },
  } = visit;
  const isJustSettled = isFresh && isConfirmed && owedCents + processingCents === 0;
  const isJustBooked = isJustSettled && status === 'booked';
  return (
    <>
      {isJustBooked ? (
        <SuccessMark title={t('visit.booked')} detail={t('visit.expecting', { name })} />
      ) : (
        <StatusBadges booking={visit} />
      )}
      {holdSecondsLeft !== null && processingCents === 0 && (
        <HoldCountdown secondsLeft={holdSecondsLeft} fetchedAt={fetchedAt} />
      )}
      <PaymentState visit={visit} />
      {isJustSettled && totalOf(visit.bill) > 0 && (
        <Notice
          tint="good"
          icon="checkmark-circle"
          title={t('visit.paidInFull')}
          detail={t('visit.nothingOwed')}
        />
      )}
      {visit.movedFrom && status === 'booked' && (
        <Notice
          tint="waiting"
          icon="swap-horizontal"
          title={t('visit.movedByPro', { name })}
          detail={t('visit.movedDetail', { when: formatDateTime(visit.movedFrom) })}
        />
      )}
      {cancellation?.by === 'pro' && (
        <Notice
          tint="muted"
          icon="close-circle-outline"
          title={t('visit.cancelledByPro', { name })}
          detail={cancellation.reason}
        />
      )}
      {cancellation?.by === 'system' && (
        <Notice
          tint="muted"
          icon="time-outline"
          title={t('visit.expired')}
          detail={t('visit.expiredDetail', { name, count: OUTCOME_DEADLINE_DAYS })}
        />
      )}
    </>
  );
}
