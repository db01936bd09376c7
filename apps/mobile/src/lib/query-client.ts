import { contract, SECOND } from '@fullchair/domain';
import type { Input, Route, RouteName, Topic } from '@fullchair/domain';
import NetInfo from '@react-native-community/netinfo';
import type { QueryKey } from '@tanstack/react-query';
import { focusManager, notifyManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** A key starts with its route's name, so the contract says which changes concern the query. */
export function getQueryKey<Name extends RouteName>(
  name: Name,
  input: Input<Name> | null,
): QueryKey {
  return [name, input];
}

export function refetchTopics(queryClient: QueryClient, topics: readonly Topic[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey: [name] }) =>
      (contract[name as RouteName] as Route).topics.some((topic) => topics.includes(topic)),
  });
}

export function createQueryClient(): QueryClient {
  // The default is a timer, which lets a queued second tap reach a button before it is disabled.
  notifyManager.setScheduler(queueMicrotask);
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      setOnline(isConnected !== false && isInternetReachable !== false),
    ),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false, staleTime: 10 * SECOND },
      // A booking or payment must fail at once when offline, never wait and happen later.
      mutations: { networkMode: 'always' },
    },
  });
}
