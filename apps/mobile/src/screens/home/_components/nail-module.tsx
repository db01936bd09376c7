import { formatMoney, isOpen, percentOf } from '@fullchair/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { Loaded } from '@/components/loaded';
import { Notice } from '@/components/notice';
import { MoneyField, NumberField } from '@/components/number-field';
import { PhotoGrid } from '@/components/photo-grid';
import { Section } from '@/components/section';
import { Hint, Text } from '@/components/text';
import { TextButton } from '@/components/text-button';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { useHome, useServices } from '@/hooks/services/business/use-business';
import { tipOptions } from '@/lib/tips';

function TipEstimator({ usualPriceCents }: { usualPriceCents: number }): ReactNode {
  const { t } = useTranslation();
  const [priceCents = usualPriceCents, setPrice] = useState<number>();
  const [percent, setPercent] = useState(18);
  const custom = {
    label: `${percent || 0}%`,
    detail: formatMoney(percentOf(priceCents || 0, percent || 0)),
  };
  return (
    <Section title={t('home.tipEstimator')}>
      <Card>
        <View className="flex-row gap-3">
          <MoneyField
            label={t('home.servicePrice')}
            value={priceCents}
            onChange={setPrice}
            className="flex-1"
          />
          <NumberField
            label={t('home.customTip')}
            suffix="%"
            value={percent}
            onChange={setPercent}
            className="flex-1"
          />
        </View>
        <View className="flex-row flex-wrap gap-1.5">
          {[...tipOptions(priceCents), custom].map(({ label, detail }, index) => (
            <View
              key={index}
              className="flex-auto items-center rounded-chip bg-brandTint px-1 py-2"
            >
              <Hint>{label}</Hint>
              <Text variant="subheading" tone="brand">
                {detail}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
}

export function NailModule(): ReactNode {
  const { t } = useTranslation();
  const next = useHome().data?.appointments.find(isOpen);
  const [service] = useServices().data ?? [];

  const openLookbook = (): void => router.push('/lookbook');
  return (
    <>
      <TipEstimator usualPriceCents={next?.servicePriceCents ?? service?.priceCents ?? 0} />
      <Section
        title={t('lookbook.title')}
        action={<TextButton label={t('common.edit')} onPress={openLookbook} />}
      >
        <Loaded isInline query={useApiQuery('listLookbook', {})}>
          {(items) =>
            items.length > 0 ? (
              <PhotoGrid pictures={items.slice(0, 3)} />
            ) : (
              <Notice
                tint="muted"
                icon="images-outline"
                title={t('lookbook.empty')}
                detail={t('lookbook.emptyDetail')}
                onPress={openLookbook}
              />
            )
          }
        </Loaded>
      </Section>
    </>
  );
}
