import type { Input, Output, RouteName } from '@fullchair/domain';
import { useQueryClient } from '@tanstack/react-query';
import type { QueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAdapters } from '@/hooks/common/use-adapters';
import { isRefusal } from '@/lib/errors';
import { OFFLINE_CACHE } from '@/lib/offline-cache';
import { NO_PROGRESS, useProgress } from '@/store/progress';
import { useSession } from '@/store/session';

/** Forgets the person and everything cached for them. The layouts' guards then show Welcome. */
export function endSession(queryClient: QueryClient): void {
  useSession.setState({ token: null, offersPasskey: false });
  useProgress.setState(NO_PROGRESS);
  queryClient.clear();
  void OFFLINE_CACHE.persister.removeClient();
}

export type Call = <Name extends RouteName>(
  name: Name,
  input: Input<Name>,
) => Promise<Output<Name>>;

/** Calls the API as whoever is signed in at that moment. */
export function useCall(): Call {
  const { backend } = useAdapters();
  const queryClient = useQueryClient();
  return useCallback<Call>(
    async (name, input) => {
      const { token } = useSession.getState();
      try {
        return await backend.api(token)[name](input);
      } catch (error) {
        if (isRefusal(error, 'signed_out') && token && token === useSession.getState().token)
          endSession(queryClient);
        throw error;
      }
    },
    [backend, queryClient],
  );
}
