import { appLinks, formatMoney } from '@fullchair/domain';
import type { Appointment } from '@fullchair/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BreakdownCard } from '@/components/breakdown';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { PaymentFailureNotice } from '@/components/payment-failure-notice';
import { Body, Footer } from '@/components/screen';
import { ShareableLink } from '@/components/shareable-link';
import { SuccessMark } from '@/components/success-mark';
import { Text } from '@/components/text';
import { goBack, pathOf } from '@/lib/navigation';
import { joinWithDots } from '@/lib/text';

function Result({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const { owedCents, processingCents, paymentFailure, breakdown, clientName, payLink } =
    appointment;
  if (processingCents > 0) {
    return (
      <EmptyState
        glyph="hourglass"
        title={t('appointment.processing')}
        detail={t('appointment.processingDetail')}
      />
    );
  }
  if (owedCents === 0) {
    return (
      <>
        <SuccessMark
          title={t('appointment.allPaid')}
          detail={joinWithDots(clientName, appointment.serviceName)}
        />
        {breakdown && <BreakdownCard breakdown={breakdown} />}
      </>
    );
  }
  return (
    <>
      <PaymentFailureNotice failure={paymentFailure} detail={t('appointment.stillOwed')} />
      <View className="items-center gap-1">
        <Text variant="title" role="heading" className="text-center">
          {t('appointment.scan', { amount: formatMoney(owedCents) })}
        </Text>
        <Text tone="muted" className="text-center">
          {t('appointment.scanDetail')}
        </Text>
      </View>
      <ShareableLink url={payLink} />
      <Button
        look="quiet"
        label={t('appointment.payHere')}
        onPress={() => router.push(pathOf(payLink))}
      />
    </>
  );
}

export function Outcome({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const detail = appLinks.appointment(appointment.id);
  return (
    <>
      <Body>
        <Result appointment={appointment} />
      </Body>
      <Footer>
        {appointment.owedCents > 0 ? (
          <Button
            look="outline"
            label={t('appointment.otherWays')}
            onPress={() => router.dismissTo(detail)}
          />
        ) : (
          <Button label={t('common.done')} onPress={() => goBack(detail)} />
        )}
      </Footer>
    </>
  );
}
