import { formatDate, isOpen, totalOf } from '@fullchair/domain';
import type { BookingDetail, BookingSummary, MoneyMovement } from '@fullchair/domain';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { AmountList, unlessZero } from '@/components/amounts';
import { Badge } from '@/components/badge';
import { RowCard } from '@/components/card';
import { Row, RowAmount } from '@/components/row';
import { Section } from '@/components/section';
import { joinWithDots } from '@/lib/text';

function describeDeposit({ depositStatus, movements }: BookingDetail): string {
  const refunds =
    depositStatus === 'refunded' ? movements.filter(({ kind }) => kind === 'refund') : [];
  if (refunds.some(({ status }) => status !== 'succeeded'))
    return t('booking.depositBeingRefunded');
  if (refunds.some(({ method }) => method === 'cash')) return t('booking.cashGoesBack');
  return t(`names.deposit.${depositStatus}`);
}

interface OpenBillProps {
  booking: BookingSummary;
  taxCents: number;
}

export function OpenBill({ booking, taxCents }: OpenBillProps): ReactNode {
  const { serviceName, servicePriceCents, paidCents, owedCents } = booking;
  const balanceCents = Math.max(0, servicePriceCents + taxCents - paidCents - owedCents);
  return (
    <AmountList
      lines={[
        [serviceName, servicePriceCents],
        unlessZero(t('booking.tax'), taxCents),
        unlessZero(t('names.deposit.paid'), -paidCents),
        unlessZero(t('names.deposit.none'), -owedCents),
      ]}
      total={[
        owedCents > 0 ? t('booking.balanceAfterDeposit') : t('booking.balance'),
        balanceCents,
      ]}
    />
  );
}

function ClosedBill({ booking }: { booking: BookingDetail }): ReactNode {
  const { status, originalBill: bill, paidCents, owedCents, writtenOffCents } = booking;
  // Less than `processingCents` when the pending payment includes a tip.
  const pendingCents = Math.max(0, totalOf(booking.bill) - paidCents - owedCents - writtenOffCents);
  const fees = { late_cancelled: t('booking.lateFee'), no_show: t('booking.noShowFee') };
  return (
    <AmountList
      lines={[
        status !== 'cancelled' && [
          status === 'late_cancelled' || status === 'no_show' ? fees[status] : booking.serviceName,
          bill.serviceCents,
        ],
        unlessZero(t('booking.tax'), bill.taxCents),
        unlessZero(t('booking.tip'), bill.tipCents),
        unlessZero(t('booking.credited'), totalOf(booking.bill) - totalOf(bill)),
        unlessZero(t('booking.writtenOff'), -writtenOffCents),
        unlessZero(t('names.chargeStatus.pending'), -pendingCents),
        owedCents > 0 && unlessZero(t('booking.paid'), -paidCents),
      ]}
      total={
        owedCents > 0 ? [t('booking.stillOwed'), owedCents] : [t('booking.paidInAll'), paidCents]
      }
    />
  );
}

function describeMovementStatus({ kind, method, status, dispute }: MoneyMovement): string {
  if (dispute) return t(`names.disputeStatus.${dispute.status}`);
  if (kind !== 'refund') return t(`names.chargeStatus.${status}`);
  return method === 'cash' ? t('booking.byHand') : t(`names.refundStatus.${status}`);
}

function MovementRow({ movement }: { movement: MoneyMovement }): ReactNode {
  const { kind, method, amountCents, at } = movement;
  return (
    <Row
      title={t(`names.movement.${kind}`)}
      detail={joinWithDots(t(`names.method.${method}`), formatDate(at, 'short'))}
      trailing={
        <RowAmount
          cents={kind === 'refund' ? -amountCents : amountCents}
          note={describeMovementStatus(movement)}
        />
      }
    />
  );
}

/** What is paid, owed and refunded, in the same words for both sides. */
export function BookingMoney({ booking }: { booking: BookingDetail }): ReactNode {
  const isSettled =
    !isOpen(booking) && booking.status !== 'completed' && booking.depositStatus !== 'none';
  return (
    <Section
      title={t('booking.payment')}
      action={isSettled && <Badge label={describeDeposit(booking)} tint="muted" />}
    >
      {isOpen(booking) ? (
        <OpenBill
          booking={{ ...booking, owedCents: booking.owedCents + booking.processingCents }}

          taxCents={booking.expectedTaxCents}
        />
      ) : (
        <ClosedBill booking={booking} />
      )}
      <RowCard>
        {booking.movements.map((movement) => (
          <MovementRow key={movement.id} movement={movement} />
        ))}
      </RowCard>
    </Section>
  );
}
