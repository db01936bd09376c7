import type { User } from '@fullchair/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { KEPT_OFFLINE } from '@/lib/offline-cache';
import { useSession } from '@/store/session';

export function useMeQuery(): UseQueryResult<User> {
  const isSignedIn = useSession(({ token }) => token !== null);
  return useApiQuery('getMe', isSignedIn ? {} : null, KEPT_OFFLINE);
}

export function useMe(): User | undefined {
  return useMeQuery().data;
}
