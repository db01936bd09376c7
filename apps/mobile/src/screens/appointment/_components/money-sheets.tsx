import { formatMoney, isOpen } from '@fullchair/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { MoneyField } from '@/components/number-field';
import { ShareableLink } from '@/components/shareable-link';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { pathOf } from '@/lib/navigation';
import { shareText } from '@/lib/sharing';
import { CommandSheet } from './command-sheet';
import type { SheetFor } from './command-sheet';

export function RefundSheet(props: SheetFor): ReactNode {
  const { t } = useTranslation();
  const { bill } = props.appointment;
  const [serviceCents, setService] = useState(bill.serviceCents);
  const [tipCents, setTip] = useState(bill.tipCents);

  return (
    <CommandSheet
      {...props}
      command={{ action: 'refund', serviceCents, tipCents }}
      title={t('appointment.refund')}
      detail={t('appointment.refundDetail')}
      verb={t('common.confirm')}
    >
      {(getFieldError) => (
        <View className="flex-row gap-3">
          <MoneyField
            className="flex-1"
            label={t('appointment.ofService')}
            isOptional
            error={getFieldError('serviceCents')}
            value={serviceCents}
            onChange={setService}
          />
          {bill.tipCents > 0 && (
            <MoneyField
              className="flex-1"
              label={t('appointment.ofTip')}
              isOptional
              error={getFieldError('tipCents')}
              value={tipCents}
              onChange={setTip}
            />
          )}
        </View>
      )}
    </CommandSheet>
  );
}

export function ChargeCardSheet(props: SheetFor): ReactNode {
  const { t } = useTranslation();
  return (
    <CommandSheet
      {...props}
      command={{ action: 'chargeCard' }}
      title={t('appointment.chargeCard')}
      verb={t('common.confirm')}
    />
  );
}

export function RecordCashSheet(props: SheetFor): ReactNode {
  const { t } = useTranslation();
  return (
    <CommandSheet
      {...props}
      command={{ action: 'recordCash' }}
      title={t('appointment.recordCash')}
      verb={t('appointment.gotCash')}
    />
  );
}

export function ForgiveSheet(props: SheetFor): ReactNode {
  const { t } = useTranslation();
  const amount = formatMoney(props.appointment.owedCents);
  return (
    <CommandSheet
      {...props}
      command={{ action: 'forgive' }}
      title={t('appointment.forgive')}
      detail={t('appointment.forgiveDetail')}
      verb={t('appointment.waiveAmount', { amount })}
    />
  );
}

export function WaiveDepositSheet(props: SheetFor): ReactNode {
  const { t } = useTranslation();
  return (
    <CommandSheet
      {...props}
      command={{ action: 'forgive' }}
      title={t('appointment.waiveDeposit')}
      detail={t('appointment.waiveDepositDetail')}
      verb={t('common.confirm')}
    />
  );
}

export function LinkSheet({ appointment, onClose }: SheetFor): ReactNode {
  const { t } = useTranslation();
  const { payLink, owedCents } = appointment;
  const payHere = (): void => {
    onClose();
    router.push(pathOf(payLink));
  };
  return (
    <Sheet
      title={t('appointment.link')}
      detail={isOpen(appointment) ? t('appointment.linkDetail') : t('appointment.payLinkDetail')}
      footer={
        owedCents > 0 && <Button look="quiet" label={t('appointment.payHere')} onPress={payHere} />
      }
      onClose={onClose}
    >
      <ShareableLink url={payLink} />
    </Sheet>
  );
}

export function AcceptanceSheet({ appointment, onClose }: SheetFor): ReactNode {
  const { t } = useTranslation();
  const record = appointment.acceptance?.record ?? '';
  return (
    <Sheet
      title={t('appointment.acceptance')}
      detail={t('appointment.acceptanceDetail')}
      onClose={onClose}
      footer={
        <Button icon="share-outline" label={t('common.share')} onPress={() => shareText(record)} />
      }
    >
      <Card isFilled>
        <Text selectable variant="small">
          {record}
        </Text>
      </Card>
    </Sheet>
  );
}
