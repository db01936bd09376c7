import { appLinks } from '@fullchair/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Loaded } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { useApiQuery } from '@/hooks/services/api/use-api-query';

/** Where the short link in a pro's message lands. */
export function SuggestedTimeScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  return (
    <Screen>
      <Loaded query={useApiQuery('getSuggestedTime', { code })}>
        {({ serviceId, start }) => <Redirect href={appLinks.checkout(serviceId, start)} />}
      </Loaded>
    </Screen>
  );
}
