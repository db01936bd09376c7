import {
  formatDate,
  formatPrice,
  NO_SHOW_MARK_COUNT,
  REGULAR_VISITS,
  REGULAR_WITHIN_DAYS,
} from '@fullchair/domain';
import type { ClientSummary, LocalDate } from '@fullchair/domain';
import { t } from 'i18next';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { MarkBadge, marksOf } from '@/components/client-marks';
import type { Mark } from '@/components/client-marks';
import { Sheet } from '@/components/sheet';
import { Hint, NameHeading, Text } from '@/components/text';
import { Touchable } from '@/components/touchable';

function whyMarked(mark: Mark, { completedCount, noShowCount, lastVisit }: ClientSummary): string {
  return {
    isRegular: t('clients.whyRegular', {
      visits: completedCount,
      date: lastVisit && formatDate(lastVisit, 'short'),
      least: REGULAR_VISITS,
      days: REGULAR_WITHIN_DAYS,
    }),
    isNoShow: t('clients.whyNoShow', { misses: noShowCount, least: NO_SHOW_MARK_COUNT }),
    isBlocked: t('clients.whyBlocked'),
  }[mark];
}

export function Overview({
  client,
  since,
}: {
  client: ClientSummary;
  since?: LocalDate;
}): ReactNode {
  const [explained, setExplained] = useState<Mark>();
  const figures = [
    [String(client.completedCount), t('clients.visitsLabel', { count: client.completedCount })],
    [formatPrice(client.totalSpendCents), t('clients.totalSpend')],
    [String(client.noShowCount), t('clients.noShowsLabel', { count: client.noShowCount })],
  ];
  return (
    <View className="gap-4">
      <View className="flex-row items-center gap-3">
        <Avatar name={client.name} size={68} />
        <View className="flex-1">
          <NameHeading name={client.name} />
          <View className="flex-row flex-wrap items-center gap-x-2">
            {marksOf(client).map((mark) => (
              <Touchable
                key={mark}
                onPress={() => setExplained(mark)}
                className="-my-1.5 min-h-11 justify-center"
              >
                <MarkBadge mark={mark} />
              </Touchable>
            ))}
            {since && (
              <Hint>{t('clients.since', { date: formatDate(since, 'monthAndYear') })}</Hint>
            )}
          </View>
        </View>
      </View>
      <Card className="flex-row flex-wrap justify-evenly">
        {figures.map(([figure, label]) => (
          <View key={label} className="items-center">
            <Text variant="heading">{figure}</Text>
            <Hint>{label}</Hint>
          </View>
        ))}
      </Card>
      {explained && (
        <Sheet
          title={t(`names.mark.${explained}`)}
          detail={whyMarked(explained, client)}
          onClose={() => setExplained(undefined)}
        />
      )}
    </View>
  );
}
