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

function depositLabel({
  depositStatus,
  movements,
}: Pick<BookingDetail, 'depositStatus' | 'movements'>): string {
  const isOnItsWay =
    depositStatus === 'refunded' &&
    movements.some(({ kind, status }) => kind === 'refund' && status !== 'succeeded');
  return isOnItsWay ? t('booking.depositBeingRefunded') : t(`names.deposit.${depositStatus}`);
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
        owedCents > 0 && unlessZero(t('booking.paid'), -paidCents),
      ]}
      total={
        owedCents > 0 ? [t('booking.stillOwed'), owedCents] : [t('booking.paidInAll'), paidCents]
      }
    />
  );
}

function MovementRow({
  movement: { kind, method, status, amountCents, at },
}: {
  movement: MoneyMovement;
}): ReactNode {
  const isRefund = kind === 'refund';
  return (
    <Row
      title={t(`names.movement.${kind}`)}
      detail={joinWithDots(t(`names.method.${method}`), formatDate(at, 'short'))}
      trailing={
        <RowAmount
          cents={isRefund ? -amountCents : amountCents}
          note={
            isRefund && method === 'cash'
              ? t('booking.byHand')
              : t(`names.${isRefund ? 'refundStatus' : 'chargeStatus'}.${status}`)
          }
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
      action={isSettled && <Badge label={depositLabel(booking)} tint="muted" />}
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
