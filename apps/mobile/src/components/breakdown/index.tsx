import { formatPrice, PLAN_NAMES, PLAN_RATES, PROCESSING_PCT } from '@fullchair/domain';
import type { Amounts, BookingDetail, Breakdown } from '@fullchair/domain';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { AmountList, unlessZero } from '@/components/amounts';
import type { AmountLine } from '@/components/amounts';
import { Card } from '@/components/card';
import { Hint } from '@/components/text';
import { formatCard } from '@/lib/labels';

export function feeLines(breakdown: Breakdown): AmountLine[] {
  const { plan, processingFeeCents, platformFeeCents, commissionCents } = breakdown;
  return [
    [t('booking.processing', { percent: PROCESSING_PCT }), -processingFeeCents],
    PLAN_RATES[plan].platformFeePct > 0 && [
      t('booking.platformFee', { percent: PLAN_RATES[plan].platformFeePct }),
      -platformFeeCents,
    ],
    [t('booking.commission', { plan: PLAN_NAMES[plan] }), -commissionCents],
    unlessZero(t('booking.disputed'), -breakdown.disputedCents),
  ];
}

export function listRefundLines({ refundCents, cashRefundCents }: Amounts): AmountLine[] {
  return [
    unlessZero(t('booking.refunded'), refundCents - cashRefundCents),
    unlessZero(t('booking.cashBack'), cashRefundCents),
  ];
}

/** What a change does to the client's money. */
export function amountLines(amounts: Amounts, card: BookingDetail['card']): AmountLine[] {
  return [
    unlessZero(t('booking.kept'), amounts.keptCents),
    unlessZero(t('booking.chargedTo', { card: formatCard(card) }), amounts.cardCents),
    unlessZero(t('booking.inCash'), amounts.cashCents),
    unlessZero(t('booking.toPayByLink'), amounts.owedCents),
    ...listRefundLines(amounts),
  ];
}

export function BreakdownCard({
  breakdown,
  isFee,
}: {
  breakdown: Breakdown;
  isFee?: boolean;
}): ReactNode {
  const { serviceCents, tipCents, taxCents, cashCents, proceedsCents } = breakdown;
  return (
    <Card isFilled>
      <AmountList
        lines={[
          [isFee ? t('booking.feeCollected') : t('booking.service'), serviceCents],
          unlessZero(t('booking.tip'), tipCents),
          unlessZero(t('booking.tax'), taxCents),
          ...feeLines(breakdown),
        ]}
        total={[t('booking.youReceive'), proceedsCents]}
      />
      {cashCents > 0 && <Hint>{t('booking.cashNote', { amount: formatPrice(cashCents) })}</Hint>}
    </Card>
  );
}
