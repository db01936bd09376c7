import { appLinks, formatDate, formatMoney } from '@fullchair/domain';
import type { DesignRequest, VisitSummary } from '@fullchair/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusBadges } from '@/components/booking-status';
import { RowCard } from '@/components/card';
import { optionsFrom } from '@/components/chips';
import { DesignRow } from '@/components/design-summary';
import { EmptyState } from '@/components/empty-state';
import { Notice } from '@/components/notice';
import { PagedList } from '@/components/paged-list';
import { Portrait } from '@/components/portrait';
import { Screen } from '@/components/screen';
import { Segmented } from '@/components/segmented';
import { Hint, Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { byOffset, useApiPages } from '@/hooks/services/api/use-api-pages';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { joinWithDots } from '@/lib/text';
import { bookingWhen } from '@/lib/when';

function VisitTile({ visit }: { visit: VisitSummary }): ReactNode {
  const { provider } = visit;
  return (
    <Touchable
      onPress={() => router.push(appLinks.visit(visit.id))}
      className="flex-row items-center gap-3.5 rounded-card border border-divider p-3"
    >
      <Portrait of={provider} size={76} />
      <View className="flex-1 gap-0.5">
        <Text variant="subheading">{visit.serviceName}</Text>
        <Text variant="small">{bookingWhen(visit, provider.zoneName)}</Text>
        <Hint className="mb-1">{provider.name}</Hint>
        <StatusBadges booking={visit} />
      </View>
    </Touchable>
  );
}

function SentDesigns({ statuses }: { statuses: DesignRequest['status'][] }): ReactNode {
  const designs =
    useApiQuery('listSentDesigns', {}).data?.filter(({ status }) => statuses.includes(status)) ??
    [];
  if (designs.length === 0) return null;
  return (
    <View className="mb-3">
      <RowCard>
        {designs.map((design) => (
          <DesignRow
            key={design.id}
            design={design}
            name={design.provider.name}
            href={appLinks.sentDesign(design.id)}
          />
        ))}
      </RowCard>
    </View>
  );
}

function UnpaidNotices(): ReactNode {
  const { t } = useTranslation();
  // The server lists unpaid bookings first.
  const pastVisits = useApiQuery('listVisits', { when: 'past' }).data?.items ?? [];

  return pastVisits
    .filter(({ owedCents }) => owedCents > 0)
    .map(({ id, provider, owedCents, serviceName, start }) => (
      <View key={id} className="mb-3">
        <Notice
          tint="bad"
          icon="card-outline"
          title={t('visit.youOwe', { name: provider.name, amount: formatMoney(owedCents) })}
          detail={joinWithDots(serviceName, formatDate(start))}
          onPress={() => router.push(appLinks.visit(id))}
        />
      </View>
    ));
}

export function VisitsScreen(): ReactNode {
  const { t } = useTranslation();
  const [when, setWhen] = useState<'upcoming' | 'past'>('upcoming');
  const isUpcoming = when === 'upcoming';
  return (
    <Screen title={t('visit.mine')}>
      <View className="px-6 pb-3">
        <Segmented
          label={t('visit.tab')}
          options={optionsFrom(['upcoming', 'past'] as const, (option) =>
            t(`names.when.${option}`),
          )}
          value={when}
          onChange={setWhen}
        />
      </View>
      <PagedList
        hasCards
        query={useApiPages('listVisits', { when }, byOffset)}
        header={
          <>
            {isUpcoming && <UnpaidNotices />}
            <SentDesigns statuses={isUpcoming ? ['new', 'quoted'] : ['declined']} />
          </>
        }
        keyOf={({ id }) => id}
        renderItem={(visit) => <VisitTile visit={visit} />}
        empty={
          <EmptyState
            glyph="calendar"
            title={isUpcoming ? t('visit.noneUpcoming') : t('visit.nonePast')}
            action={{ label: t('visit.findPro'), onPress: () => router.navigate('/discover') }}
          />
        }
      />
    </Screen>
  );
}
