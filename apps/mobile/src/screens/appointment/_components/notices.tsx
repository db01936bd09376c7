import type { Appointment } from '@fullchair/domain';
import {
  addDays,
  dateOf,
  formatDate,
  formatPrice,
  isOpen,
  OUTCOME_DEADLINE_DAYS,
} from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DisputeNotices } from '@/components/dispute-notices';
import { Notice } from '@/components/notice';
import { hasDayPassed } from '@/lib/when';
export function AppointmentNotices({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const { policyPaused, status, holdSecondsLeft, paidCents, processingCents, start } = appointment;
  return (
    <>
      {holdSecondsLeft !== null && (
        <Notice
          tint="waiting"
          icon="hourglass-outline"
          title={t('appointment.held')}
          detail={
            appointment.isCapturePending
              ? t('appointment.pendingDetail')
              : t('appointment.heldDetail')
          }
        />
      )}
      {policyPaused && status === 'booked' && (
        <Notice
          tint="waiting"
          icon="swap-horizontal"
          title={t('appointment.awaitingMove')}
          detail={t('appointment.awaitingMoveDetail')}
        />
      )}
      {isOpen(appointment) && hasDayPassed(appointment) && paidCents > 0 && (
        <Notice
          tint="waiting"
          icon="time-outline"
          title={t('home.unfinished')}
          detail={t('appointment.refundDeadline', {
            amount: formatPrice(paidCents),
            date: formatDate(addDays(dateOf(start), OUTCOME_DEADLINE_DAYS), 'short'),
          })}
        />
      )}
      {holdSecondsLeft === null && processingCents > 0 && (
        <Notice
          tint="waiting"
          icon="hourglass-outline"
          title={t('appointment.amountPending', { amount: formatPrice(processingCents) })}
          detail={t('appointment.amountPendingDetail')}
        />
      )}
      <DisputeNotices booking={appointment} />
    </>
  );
}
