import { addDays, dateOf, MINUTE, SECOND, startOfWeek } from '@fullchair/domain';
import type { AppointmentSummary, CalendarDay, Output } from '@fullchair/domain';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useCall } from '@/hooks/services/api/use-api';
import type { Call } from '@/hooks/services/api/use-api';
import { useBusiness, useBusinessNow, useServices } from '@/hooks/services/business/use-business';
import { KEPT_OFFLINE } from '@/lib/offline-cache';
import { getQueryKey } from '@/lib/query-client';

export type CachedClient = Output<'listClientsWithNotes'>['items'][number];

const ALL_CLIENTS_KEY = ['listClientsWithNotes', 'all'];

/** From last week to two months ahead. */
const CACHED_WEEKS = [0, 1, -1, 2, 3, 4, 5, 6, 7, 8, 9];

const SYNC_INTERVAL_MS = 2 * SECOND;
const STALE_TIME_MS = 30 * MINUTE;

async function fetchAllClients(call: Call, offset = 0): Promise<CachedClient[]> {
  const { items, nextOffset } = await call('listClientsWithNotes', { offset });
  return nextOffset === null ? items : [...items, ...(await fetchAllClients(call, nextOffset))];
}

/** Keeps the calendar and clients on the device, whether or not their screens were ever opened. */
export function useOfflineSync(): void {
  const call = useCall();
  const queryClient = useQueryClient();
  const now = useBusinessNow();
  const monday = now && startOfWeek(dateOf(now));
  useBusiness();
  useServices();

  useEffect(() => {
    if (!monday) return undefined;
    let isStopped = false;
    const kept = { ...KEPT_OFFLINE, staleTime: STALE_TIME_MS };
    const sync = async (): Promise<void> => {
      const startedAt = Date.now();
      for (const input of CACHED_WEEKS.map((week) => ({ from: addDays(monday, 7 * week) }))) {
        if (!isStopped)
          await queryClient.prefetchQuery({
            ...kept,
            queryKey: getQueryKey('getCalendar', input),
            queryFn: () => call('getCalendar', input),
          });
      }
      if (!isStopped)
        await queryClient.prefetchQuery({
          ...kept,
          queryKey: ALL_CLIENTS_KEY,
          queryFn: () => fetchAllClients(call),
        });
      // Only what went stale is fetched, and a large business rests longer between rounds.
      if (!isStopped)
        timer = setTimeout(
          sync,
          SYNC_INTERVAL_MS + Math.min(MINUTE, 10 * (Date.now() - startedAt)),
        );
    };
    let timer = setTimeout(sync, 0);
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [call, queryClient, monday]);
}

export function useCachedClients(): UseQueryResult<CachedClient[]> {
  return useQuery<CachedClient[]>({
    ...KEPT_OFFLINE,
    queryKey: ALL_CLIENTS_KEY,
    queryFn: skipToken,
  });
}

export function useCachedAppointment(id: string): AppointmentSummary | undefined {
  const weeks = useQueryClient().getQueriesData<CalendarDay[]>({ queryKey: ['getCalendar'] });
  return weeks
    .flatMap(([, days = []]) => days.flatMap((day) => day.appointments))
    .find((appointment) => appointment.id === id);
}
