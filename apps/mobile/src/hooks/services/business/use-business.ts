import { MINUTE, SECOND, tickedOn } from '@fullchair/domain';
import type { Business, Home, Service, ZonedTime } from '@fullchair/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useElapsed } from '@/hooks/common/use-elapsed';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { KEPT_OFFLINE } from '@/lib/offline-cache';

export function useBusiness(): UseQueryResult<Business> {
  return useApiQuery('getBusiness', {}, KEPT_OFFLINE);
}

export function useServices(): UseQueryResult<Service[]> {
  return useApiQuery('listServices', {}, KEPT_OFFLINE);
}

export function useHome(): UseQueryResult<Home> {
  return useApiQuery('getHome', {}, { ...KEPT_OFFLINE, refetchInterval: MINUTE });
}

/** The business's clock: the server's last word, plus the time since. */
export function useBusinessNow(): ZonedTime | undefined {
  const { data, dataUpdatedAt } = useHome();
  const elapsed = useElapsed(dataUpdatedAt, 30 * SECOND);
  return data && tickedOn(data.now, elapsed);
}
