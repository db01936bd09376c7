import { appLinks } from '@fullchair/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DesignRow } from '@/components/design-summary';
import { EmptyState } from '@/components/empty-state';
import { Loaded } from '@/components/loaded';
import { List } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { useApiQuery } from '@/hooks/services/api/use-api-query';

export function DesignRequestsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('designs.title')}>
      <Loaded query={useApiQuery('listDesignRequests', {})}>
        {(designs) => (
          <List
            items={designs}
            keyOf={({ id }) => id}
            renderItem={(design) => (
              <DesignRow
                design={design}
                name={design.clientName}
                href={appLinks.designRequest(design.id)}
              />
            )}
            empty={
              <EmptyState
                glyph="tattoo_artist"
                title={t('designs.empty')}
                detail={t('designs.emptyDetail')}
                action={{ label: t('business.link'), onPress: () => router.push('/booking-link') }}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
