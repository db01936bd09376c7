import { CLIENT_FILTERS, formatPrice } from '@fullchair/domain';
import type { ClientFilter, ClientSort, ClientSummary, LocalDate } from '@fullchair/domain';
import { router } from 'expo-router';
import { t } from 'i18next';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chips, optionsFrom } from '@/components/chips';
import { ClientRow } from '@/components/client-row';
import { EmptyState } from '@/components/empty-state';
import { Notice } from '@/components/notice';
import { PagedList } from '@/components/paged-list';
import { byOffset, useApiPages } from '@/hooks/services/api/use-api-pages';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { formatVisitCounts } from '@/lib/labels';
import { joinWithDots } from '@/lib/text';
import { dayName } from '@/lib/when';

function detailOf(
  client: ClientSummary,
  today: LocalDate,
  filter: ClientFilter,
  sort: ClientSort,
): string {
  const { lastVisit, totalSpendCents, owedCents } = client;
  if (filter === 'owing') return t('booking.amountOwed', { amount: formatPrice(owedCents) });
  return joinWithDots(
    formatVisitCounts(client),
    sort === 'spend' ? formatPrice(totalSpendCents) : lastVisit && dayName(lastVisit, today),
  );
}

function DuplicatesNotice(): ReactNode {
  const count = useApiQuery('listDuplicates', {}).data?.length ?? 0;
  if (count === 0) return null;
  return (
    <View className="mb-1">
      <Notice
        tint="muted"
        icon="git-merge-outline"
        title={t('clients.duplicatesFound', { count })}
        onPress={() => router.push('/client/duplicates')}
      />
    </View>
  );
}

export function LiveList({ search, sort }: { search: string; sort: ClientSort }): ReactNode {
  const [filter, setFilter] = useState<ClientFilter>('all');
  const query = useApiPages('listClients', { search, filter, sort }, byOffset, { keepsLast: true });
  const today = query.data?.pages[0]?.today ?? '';
  const isNarrowed = search !== '' || filter !== 'all';
  const empty = isNarrowed ? (
    <EmptyState
      glyph="search"
      title={t('clients.noMatch')}
      detail={filter === 'all' ? undefined : t(`names.clientFilterDetail.${filter}`)}
    />
  ) : (
    <EmptyState
      glyph="clients"
      title={t('clients.empty')}
      detail={t('clients.emptyDetail')}
      action={{ label: t('clients.import'), onPress: () => router.push('/client/import') }}
    />
  );
  return (
    <>
      <View className="px-6 pb-2">
        <Chips
          layout="scroll"
          label={t('clients.filter')}
          options={optionsFrom(CLIENT_FILTERS, (option) => t(`names.clientFilter.${option}`))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <PagedList
        query={query}
        header={isNarrowed ? undefined : <DuplicatesNotice />}
        empty={empty}
        keyOf={({ id }) => id}
        renderItem={(client) => (
          <ClientRow client={client} detail={detailOf(client, today, filter, sort)} />
        )}
      />
    </>
  );
}
