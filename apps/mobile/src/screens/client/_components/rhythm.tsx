import { daysBetween, formatDate, formatInterval } from '@fullchair/domain';
import type { ClientDetail } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { Hint, Text } from '@/components/text';

/** Recent visits as dots on a line, spaced by their dates, with a ring where the next is due. */
export function Rhythm({
  client: { visitDates, dueOn, avgIntervalDays, today },
}: {
  client: ClientDetail;
}): ReactNode {
  const { t } = useTranslation();
  const [first] = visitDates;
  if (!first || !dueOn || !avgIntervalDays) return null;
  const date = formatDate(dueOn, 'short');
  return (
    <Card isFilled>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="strong">
          {t('clients.comesEvery', { interval: formatInterval(avgIntervalDays) })}
        </Text>
        {dueOn < today ? (
          <Hint tone="accent">{t('clients.wasDue', { date })}</Hint>
        ) : (
          <Hint>{t('clients.due', { date })}</Hint>
        )}
      </View>
      <View aria-hidden className="mr-3.5 h-4 justify-center">
        <View className="ml-1 h-0.5 bg-outline" />
        {[...visitDates, dueOn].map((day, index) => (
          <View
            key={index}
            className={`absolute size-3.5 rounded-full border-2 border-brand ${day === dueOn ? 'bg-page' : 'bg-brand'}`}
            style={{
              left: `${(100 * daysBetween(first, day)) / Math.max(1, daysBetween(first, dueOn))}%`,
            }}
          />
        ))}
      </View>
    </Card>
  );
}
