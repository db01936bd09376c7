import { MINUTE } from '@fullchair/domain';
import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useCall } from '@/hooks/services/api/use-api';
import { locate } from '@/lib/locate';
import type { Place } from '@/store/progress';

/** The device's position under its city's name, or null if location is denied. */
export function useOwnPlace(isWanted: boolean): UseQueryResult<Place | null> {
  const { t } = useTranslation();
  const call = useCall();
  return useQuery({
    queryKey: ['nearestCity', 'to this device'],
    enabled: isWanted,
    staleTime: 10 * MINUTE,
    async queryFn() {
      const point = await locate();
      return (
        point && {
          ...point,
          name: (await call('nearestCity', point)).city?.name ?? t('discover.nearYou'),
        }
      );
    },
  });
}
