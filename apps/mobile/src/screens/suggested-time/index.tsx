import { appLinks } from '@fullchair/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Loaded } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { paths } from '@/lib/paths';

/** Resolves the short link in an assistant draft to checkout, or to the slot picker. */
export function SuggestedTimeScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  return (
    <Screen>
      <Loaded query={useApiQuery('getSuggestedTime', { code })}>
        {({ slug, serviceId, start, isAvailable }) => (
          <Redirect
            href={
              isAvailable
                ? appLinks.checkout(serviceId, start)
                : paths.pickAnotherTime(slug, serviceId, start, 'time_not_offered')
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
