import type { City } from '@fullchair/domain';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowCard } from '@/components/card';
import { Loaded } from '@/components/loaded';
import { Row } from '@/components/row';
import { SearchField } from '@/components/search-field';
import { Hint } from '@/components/text';
import { useDebounced } from '@/hooks/common/use-debounced';
import { useApiQuery } from '@/hooks/services/api/use-api-query';

/** Finds a US city by name. Until something is typed, it shows `children`. */
export function CitySearch({
  onPick,
  autoFocus,
  children,
}: PropsWithChildren<{ onPick(city: City): void; autoFocus?: boolean }>): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const cities = useApiQuery('searchCities', search ? { search } : null, {
    placeholderData: keepPreviousData,
  });
  return (
    <View className="min-h-80 gap-4">
      <SearchField
        label={t('discover.searchCity')}
        value={typed}
        onChange={setTyped}
        autoFocus={autoFocus}
      />
      {search ? (
        <Loaded isInline query={cities}>
          {(matches) =>
            matches.length === 0 ? (
              <Hint className="text-center">{t('discover.noCity')}</Hint>
            ) : (
              <RowCard>
                {matches.map((city) => (
                  <Row
                    key={city.lat}
                    icon="location-outline"
                    title={city.name}
                    onPress={() => onPick(city)}
                  />
                ))}
              </RowCard>
            )
          }
        </Loaded>
      ) : (
        children
      )}
    </View>
  );
}
