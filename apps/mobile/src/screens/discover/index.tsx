import { DAY, SECOND } from '@fullchair/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CitySearch } from '@/components/city-search';
import { Eyebrow } from '@/components/eyebrow';
import { QueryFallback } from '@/components/loaded';
import { Body, Screen } from '@/components/screen';
import { Hint } from '@/components/text';
import { useElapsed } from '@/hooks/common/use-elapsed';
import { useOwnPlace } from '@/hooks/services/places/use-own-place';
import { useProgress } from '@/store/progress';
import { CitySheet, pickCity, ServedCities } from './_components/city-chooser';
import { Results } from './_components/results';

export function DiscoverScreen(): ReactNode {
  const { t } = useTranslation();
  const city = useProgress((progress) => progress.city);
  const own = useOwnPlace(city === null);
  const place = city ?? own.data;
  const [isChoosing, setChoosing] = useState(false);
  // A permission prompt can go unanswered for ever, so the city search doesn't wait long for it.
  const [openedAt] = useState(Date.now);
  const isLocating = useElapsed(openedAt, place ? DAY : SECOND) < SECOND && own.isLoading;

  const eyebrow = place && (
    <Eyebrow
      icon="location"
      label={place.name}
      hint={t('discover.where')}
      onPress={() => setChoosing(true)}
    />
  );
  return (
    <Screen title={t('discover.title')} eyebrow={eyebrow}>
      {place ? (
        <Results place={place} />
      ) : (
        <Body>
          {isLocating || own.isError || own.isPaused ? (
            <QueryFallback isInline query={own} />
          ) : (
            <CitySearch onPick={pickCity}>
              <Hint>{t('discover.noLocation')}</Hint>
              <ServedCities onPick={pickCity} />
            </CitySearch>
          )}
        </Body>
      )}
      {isChoosing && <CitySheet onLocate={own.refetch} onClose={() => setChoosing(false)} />}
    </Screen>
  );
}
