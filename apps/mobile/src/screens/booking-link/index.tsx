import { appLinks } from '@fullchair/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Loaded } from '@/components/loaded';
import { PayoutsNotice } from '@/components/payouts-notice';
import { Portrait } from '@/components/portrait';
import { Body, Screen } from '@/components/screen';
import { ShareableLink } from '@/components/shareable-link';
import { Text } from '@/components/text';
import { useBusiness } from '@/hooks/services/business/use-business';

export function BookingLinkScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('business.link')}>
      <Loaded query={useBusiness()}>
        {(business) => (
          <Body>
            <PayoutsNotice />
            <View className="items-center gap-2">
              <Portrait of={business} size={76} />
              <Text variant="title" className="text-center">
                {business.name}
              </Text>
              <Text tone="muted" className="text-center">
                {t('business.linkDetail')}
              </Text>
            </View>
            <ShareableLink url={business.bookingUrl} />
            <Button
              look="quiet"
              label={t('business.preview')}
              onPress={() => router.push(appLinks.provider(business.slug))}
            />
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
