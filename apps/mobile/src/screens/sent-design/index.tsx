import { appLinks, found } from '@fullchair/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/action-button';
import { Button } from '@/components/button';
import { DesignSummary } from '@/components/design-summary';
import { Loaded } from '@/components/loaded';
import { Notice } from '@/components/notice';
import { Body, Footer, Screen } from '@/components/screen';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { selectItem } from '@/lib/loadable';
import { paths } from '@/lib/paths';

export function SentDesignScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('designs.request')}>
      <Loaded query={selectItem(useApiQuery('listSentDesigns', {}), id)}>
        {({ provider, ...design }) => (
          <>
            <Body>
              <DesignSummary design={design} name={provider.name} />
              {design.status === 'new' && (
                <Notice
                  tint="brand"
                  icon="mail-outline"
                  title={t('designs.sent')}
                  detail={t('designs.sentDetail')}
                />
              )}
            </Body>
            <Footer>
              {design.status === 'quoted' && (
                <Button
                  label={t('booking.pickTime')}
                  onPress={() =>
                    router.push(paths.pickTime(provider.slug, found(design.quote).serviceId))
                  }
                />
              )}
              {design.bookingId && (
                <Button
                  label={t('designs.openBooking')}
                  onPress={() => router.push(appLinks.visit(found(design.bookingId)))}
                />
              )}
              <ActionButton
                look="outline"
                icon="chatbubble-outline"
                label={t('messages.message')}
                onPress={() => router.push(appLinks.thread('client', provider.slug))}
              />
            </Footer>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
