import { formatMoney, formatPrice } from '@fullchair/domain';
import type { Home } from '@fullchair/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Hint, Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { joinWithDots } from '@/lib/text';
import { listComingAppointments } from './agenda';

export function TakingsCard({ home }: { home: Home }): ReactNode {
  const { t } = useTranslation();
  const { takings, tipCents, appointments } = home;
  const best = Math.max(1, ...takings.map(({ cents }) => cents));
  const progress = joinWithDots(
    t('home.done', { count: appointments.filter(({ status }) => status === 'completed').length }),
    tipCents > 0 && t('home.inTips', { amount: formatPrice(tipCents) }),
    t('home.toGo', { count: listComingAppointments(home).length }),
  );
  return (
    <Touchable
      onPress={() => router.push('/money')}
      className="flex-row items-end gap-3 rounded-card bg-hero p-[18px]"
    >
      <View className="flex-1">
        <Hint tone="onHero">{t('home.takings')}</Hint>
        <Text variant="display" tone="onHero" maxFontSizeMultiplier={1.2}>
          {formatMoney(takings.at(-1)?.cents ?? 0)}
        </Text>
        <Hint tone="onHero">{progress}</Hint>
      </View>
      <View className="flex-row items-end gap-[5px]">
        {takings.map(({ date, cents }, index) => (
          <View
            key={date}
            className={`w-[9px] rounded-full ${index === takings.length - 1 ? 'bg-accentOnBrand' : 'bg-onHero opacity-25'}`}
            style={{ height: Math.max(4, (58 * cents) / best) }}
          />
        ))}
      </View>
    </Touchable>
  );
}
