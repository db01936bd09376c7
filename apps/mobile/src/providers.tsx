import '@/locales';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AdaptersContext } from '@/hooks/common/use-adapters';
import type { Adapters } from '@/interfaces/adapters';
import { OFFLINE_CACHE } from '@/lib/offline-cache';
import { createQueryClient } from '@/lib/query-client';

export function Providers({
  adapters,
  children,
}: PropsWithChildren<{ adapters: Adapters }>): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <AdaptersContext value={adapters}>
        <PersistQueryClientProvider
          client={queryClient}
          persistOptions={OFFLINE_CACHE}
          // Live updates were missed while the app was closed, so all restored data is stale.
          onSuccess={() => queryClient.invalidateQueries({ refetchType: 'none' })}
        >
          {children}
        </PersistQueryClientProvider>
      </AdaptersContext>
    </GestureHandlerRootView>
  );
}
