import { formatMoney } from '@fullchair/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { MoneyField } from '@/components/number-field';
import { Body, Footer } from '@/components/screen';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { tipOptions } from '@/lib/tips';

/** Shows nothing but the tip, so the phone can be handed to the client. */
export function TipStep({
  priceCents,
  onPick,
}: {
  priceCents: number;
  onPick(tipCents: number): void;
}): ReactNode {
  const { t } = useTranslation();
  const [customCents, setCustom] = useState(NaN);
  const isCustom = customCents > 0;
  return (
    <>
      <Body>
        <View className="items-center gap-1 py-4">
          <Text variant="display" role="heading">
            {t('booking.addTip')}
          </Text>
          <Text tone="muted" className="text-center">
            {t('appointment.tipNote', { amount: formatMoney(priceCents) })}
          </Text>
        </View>
        <View className="gap-3">
          {tipOptions(priceCents).map(({ value, label, detail }) => (
            <Touchable
              key={label}
              onPress={() => onPick(value)}
              className="min-h-20 flex-row items-center justify-between rounded-card bg-brandTint px-6"
            >
              <Text variant="title" tone="brand">
                {label}
              </Text>
              <Text variant="heading">{detail}</Text>
            </Touchable>
          ))}
        </View>
        <MoneyField label={t('booking.otherAmount')} value={customCents} onChange={setCustom} />
      </Body>
      <Footer>
        <Button
          look={isCustom ? 'primary' : 'outline'}
          label={
            isCustom
              ? t('appointment.tipAmount', { amount: formatMoney(customCents) })
              : t('booking.noTip')
          }
          onPress={() => onPick(isCustom ? customCents : 0)}
        />
      </Footer>
    </>
  );
}
