import { distanceKm, formatMiles } from '@fullchair/domain';
import type { Point } from '@fullchair/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/card';
import { CitySearch } from '@/components/city-search';
import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { Problem } from '@/components/text';
import { TextButton } from '@/components/text-button';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { joinWithDots } from '@/lib/text';
import { useProgress } from '@/store/progress';
import type { Place } from '@/store/progress';

/** Cities that have pros, nearest first if we know where the person is. */
export function ServedCities({
  near,
  onPick,
}: {
  near?: Point;
  onPick(city: Place): void;
}): ReactNode {
  const { t } = useTranslation();
  const { data: cities = [] } = useApiQuery('citiesWithProviders', {
    lat: near?.lat,
    lng: near?.lng,
  });
  return (
    <RowCard>
      {cities.map((city) => (
        <Row
          key={city.name}
          icon="location-outline"
          title={city.name}
          detail={joinWithDots(
            t('discover.pros', { count: city.providerCount }),
            near && formatMiles(distanceKm(near, city)),
          )}
          onPress={() => onPick(city)}
        />
      ))}
    </RowCard>
  );
}

export function pickCity(city: Place | null): void {
  useProgress.setState({ city });
}

export function CitySheet({
  onLocate,
  onClose,
}: {
  onLocate(): Promise<{ data?: Place | null }>;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const pick = (city: Place | null): void => {
    pickCity(city);
    onClose();
  };
  const location = useMutation({
    mutationFn: () => onLocate(),
    onSuccess: ({ data }) => data && pick(null),
  });
  return (
    <Sheet title={t('discover.where')} onClose={onClose}>
      <CitySearch autoFocus onPick={pick}>
        <TextButton
          icon="navigate-outline"
          label={t('discover.useLocation')}
          onPress={location.mutate}
        />
        <Problem>{location.isSuccess && t('discover.locationDenied')}</Problem>
        <ServedCities onPick={pick} />
      </CitySearch>
    </Sheet>
  );
}
