import { appLinks, dateOf, formatMiles, formatPrice, formatTime } from '@fullchair/domain';
import type { ProviderCard } from '@fullchair/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Portrait } from '@/components/portrait';
import { Hint, Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { joinWithDots, SEPARATOR } from '@/lib/text';
import { dayAndTime, dayName } from '@/lib/when';

export function ProviderTile({ provider }: { provider: ProviderCard }): ReactNode {
  const { t } = useTranslation();
  const { slug, name, trade, service, nextStarts, today } = provider;
  const [firstStart] = nextStarts;
  return (
    <View className="gap-2.5 rounded-card border border-divider p-3">
      <Touchable
        onPress={() => router.push(appLinks.provider(slug))}
        className="flex-row items-center gap-3.5"
      >
        <Portrait of={provider} size={76} />
        <View className="flex-1 gap-0.5">
          <Text variant="subheading" numberOfLines={2}>
            {name}
          </Text>
          <Hint>{joinWithDots(t(`names.trade.${trade}`), formatMiles(provider.distanceKm))}</Hint>
          <Text variant="small">
            {service.name + SEPARATOR}
            <Text variant="label">{formatPrice(service.priceCents)}</Text>
          </Text>
        </View>
      </Touchable>
      {firstStart ? (
        <View className="flex-row flex-wrap items-center gap-1.5">
          <Hint className="min-w-[72px]">{dayName(dateOf(firstStart), today)}</Hint>
          <View className="min-w-56 flex-1 flex-row gap-1.5">
            {nextStarts.map((start) => (
              <Touchable
                key={start}
                label={t('discover.bookAt', { name, when: dayAndTime(start, today) })}
                onPress={() => router.push(appLinks.checkout(service.id, start))}
                className="min-h-11 max-w-[33%] flex-1 items-center justify-center rounded-chip bg-brandTint"
              >
                <Text variant="label" tone="brand" className="text-center">
                  {formatTime(start)}
                </Text>
              </Touchable>
            ))}
          </View>
        </View>
      ) : (
        <Hint>{service.closedBecause ? t('discover.notOnline') : t('discover.fullyBooked')}</Hint>
      )}
    </View>
  );
}
