import { matchesDeviceZone, TRADES } from '@fullchair/domain';
import type { Trade } from '@fullchair/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chips, optionsFrom } from '@/components/chips';
import { EmptyState } from '@/components/empty-state';
import { PagedList } from '@/components/paged-list';
import { PasskeyOffer } from '@/components/passkey-offer';
import { SearchField } from '@/components/search-field';
import { Hint } from '@/components/text';
import { useDebounced } from '@/hooks/common/use-debounced';
import { byOffset, useApiPages } from '@/hooks/services/api/use-api-pages';
import type { Place } from '@/store/progress';
import { pickCity, ServedCities } from './city-chooser';
import { ProviderTile } from './provider-tile';

export function Results({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [trade, setTrade] = useState<Trade>();
  const search = useDebounced(typed);
  const providers = useApiPages(
    'discover',
    { lat: place.lat, lng: place.lng, trade, search },
    byOffset,
    { keepsLast: true },
  );
  const elsewhere = providers.data?.pages[0]?.items.find(
    ({ nextStarts: [start] }) => start && !matchesDeviceZone(start),
  );

  const showAll = (): void => {
    setTyped('');
    setTrade(undefined);
  };
  const header = (
    <>
      <PasskeyOffer />
      {elsewhere && (
        <Hint className="mb-2">{t('discover.zoneNote', { zone: elsewhere.zoneName })}</Hint>
      )}
    </>
  );
  const empty =
    search || trade ? (
      <EmptyState
        glyph="search"
        title={t('discover.noMatch')}
        action={{ label: t('discover.showAll'), onPress: showAll }}
      />
    ) : (
      <>
        <EmptyState
          glyph="place"
          title={t('discover.nobodyHere')}
          detail={t('discover.nearestCities')}
        />
        <ServedCities near={place} onPick={pickCity} />
      </>
    );

  return (
    <>
      <View className="gap-2.5 px-6 pb-2.5">
        <SearchField label={t('discover.search')} value={typed} onChange={setTyped} />
        <Chips
          layout="scroll"
          label={t('discover.category')}
          options={optionsFrom([undefined, ...TRADES], (option) =>
            t(`names.tradeFilter.${option ?? 'all'}`),
          )}
          value={trade}
          onChange={setTrade}
        />
      </View>
      <PagedList
        hasCards
        query={providers}
        header={header}
        empty={<View>{empty}</View>}
        keyOf={({ slug }) => slug}
        renderItem={(provider) => <ProviderTile provider={provider} />}
      />
    </>
  );
}
