import { COLLECTION_WAYS, formatMoney } from '@fullchair/domain';
import type { Appointment, CollectionWay } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/action-button';
import { AmountList, unlessZero } from '@/components/amounts';
import { listRefundLines } from '@/components/breakdown';
import { Button } from '@/components/button';
import { Chips } from '@/components/chips';
import { DisputeNotices } from '@/components/dispute-notices';
import { Notice } from '@/components/notice';
import { MoneyField } from '@/components/number-field';
import { Body, Footer } from '@/components/screen';
import { Section } from '@/components/section';
import type { Bound } from '@/hooks/common/use-schema-form';
import { useCommand } from '@/hooks/services/appointments/use-command';
import { formatCommandLabel } from '@/lib/command-label';
import { formatCard } from '@/lib/labels';

export interface Bill {
  priceCents: number;
  tipCents: number;
  collect: CollectionWay;
}

interface BillStepProps extends Bound<Bill> {
  appointment: Appointment;
  onHandOver(): void;
}

const WAY_ICONS = {
  saved_card: 'card-outline',
  link: 'qr-code-outline',
  cash: 'cash-outline',
} as const;

export function BillStep({
  appointment,
  value: bill,
  onChange,
  onHandOver,
}: BillStepProps): ReactNode {
  const { t } = useTranslation();
  const { quote, problem, getFieldError, isQuoting, mutation, run } = useCommand(appointment.id, {
    action: 'complete',
    ...bill,
  });
  const dueCents = quote
    ? quote.amounts.cardCents + quote.amounts.cashCents + quote.amounts.owedCents
    : 0;
  const reason = dueCents > 0 && quote?.obstacles[bill.collect];
  const obstacle =
    reason && bill.collect === 'saved_card' ? t('appointment.useAnotherWay', { reason }) : reason;
  const ways = COLLECTION_WAYS.filter((way) => way !== 'saved_card' || appointment.card);
  return (
    <>
      <Body>
        <Notice
          tint="muted"
          icon="person-outline"
          title={appointment.clientName}
          detail={appointment.serviceName}
        />
        <DisputeNotices booking={appointment} />
        <View className="flex-row gap-3">
          <MoneyField
            className="flex-1"
            label={t('appointment.finalPrice')}
            error={getFieldError('priceCents')}
            value={bill.priceCents}
            onChange={(priceCents) => onChange({ ...bill, priceCents })}
          />
          <MoneyField
            className="flex-1"
            label={t('booking.tip')}
            isOptional
            error={getFieldError('tipCents')}
            value={bill.tipCents}
            onChange={(tipCents) => onChange({ ...bill, tipCents })}
          />
        </View>
        <Button
          isSmall
          look="outline"
          icon="phone-portrait-outline"
          label={t('appointment.handOver')}
          onPress={onHandOver}
        />
        <Section title={t('booking.payWith')}>
          <Chips
            layout="fill"
            label={t('booking.payWith')}
            options={ways.map((way) => ({
              value: way,
              icon: WAY_ICONS[way],
              label: way === 'saved_card' ? formatCard(appointment.card) : t(`names.way.${way}`),
            }))}
            value={bill.collect}
            onChange={(collect) => onChange({ ...bill, collect })}
          />
        </Section>
        {quote && (
          <AmountList
            lines={[
              [appointment.serviceName, quote.bill.serviceCents],
              unlessZero(t('booking.tax'), quote.bill.taxCents),
              unlessZero(t('booking.tip'), quote.bill.tipCents),
              unlessZero(t('names.deposit.paid'), -appointment.paidCents),
              ...listRefundLines(quote.amounts),
              unlessZero(t('booking.writtenOff'), -quote.writtenOffCents),
            ]}
            total={[t('appointment.dueNow'), dueCents]}
          />
        )}
      </Body>
      <Footer>
        <ActionButton
          label={
            dueCents > 0
              ? t(`names.collectBy.${bill.collect}`, { amount: formatMoney(dueCents) })
              : formatCommandLabel(t('appointment.completeOnly'), quote?.amounts)
          }
          mutation={mutation}
          isBusy={isQuoting}
          closedBecause={problem ?? obstacle}
          onPress={run}
        />
      </Footer>
    </>
  );
}
