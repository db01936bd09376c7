import { appLinks, formatPrice } from '@fullchair/domain';
import type { ProviderProfile } from '@fullchair/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/action-button';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { useJoinFirst } from '@/components/join-sheet';
import { Loaded } from '@/components/loaded';
import { Notice } from '@/components/notice';
import { PhotoGrid } from '@/components/photo-grid';
import { PolicyTerms } from '@/components/policy-terms';
import { Portrait } from '@/components/portrait';
import { Body, Footer, Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { ServiceChoice } from '@/components/service-choice';
import { Hint, NameHeading, Text } from '@/components/text';
import { useOnline } from '@/hooks/common/use-online';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { openMap } from '@/lib/other-apps';
import { paths } from '@/lib/paths';
import { joinWithDots } from '@/lib/text';

function Profile({ provider }: { provider: ProviderProfile }): ReactNode {
  const { t } = useTranslation();
  const { slug, services, lookbook } = provider;
  const [chosenId, choose] = useState<string>();
  const chosen =
    services.find(({ id }) => id === chosenId) ??
    services.find(({ closedBecause }) => !closedBecause) ??
    services[0];
  const message = useJoinFirst(() => router.push(appLinks.thread('client', slug)));
  const isOnline = useOnline();
  const address = `${provider.address}, ${provider.city}`;

  return (
    <>
      <Body>
        <View className="flex-row items-center gap-4">
          <Portrait of={provider} size={96} />
          <View className="flex-1 gap-1">
            <NameHeading name={provider.name} />
            <Hint>{joinWithDots(t(`names.trade.${provider.trade}`), address)}</Hint>
          </View>
        </View>
        {provider.description ? <Text>{provider.description}</Text> : null}
        <View className="flex-row flex-wrap gap-2">
          <Button
            isSmall
            look="outline"
            icon="chatbubble-outline"
            label={t('messages.message')}
            isDisabled={!isOnline}
            onPress={message.start}
            className="flex-auto"
          />
          <Button
            isSmall
            look="outline"
            icon="navigate-outline"
            label={t('visit.directions')}
            onPress={() => openMap(address)}
            className="flex-auto"
          />
        </View>
        {provider.trade === 'tattoo_artist' && (
          <Notice
            tint="accent"
            icon="color-wand-outline"
            title={t('designs.invite')}
            detail={t('designs.inviteDetail')}
            onPress={() => router.push(`/p/${slug}/design`)}
          />
        )}
        <Section title={t('services.title')}>
          {chosen ? (
            <ServiceChoice services={services} value={chosen.id} onChange={choose} />
          ) : (
            <EmptyState glyph="services" title={t('discover.noServices')} />
          )}
        </Section>
        {lookbook.length > 0 && (
          <Section title={t('lookbook.title')}>
            <PhotoGrid pictures={lookbook} />
          </Section>
        )}
        {chosen && (
          <Section title={t('booking.ifPlansChange')}>
            <PolicyTerms terms={chosen.terms} />
          </Section>
        )}
      </Body>
      {chosen && (
        <Footer>
          <ActionButton
            label={joinWithDots(
              t('discover.book', { service: chosen.name }),
              formatPrice(chosen.priceCents),
            )}
            closedBecause={chosen.closedBecause}
            onPress={() => router.push(paths.pickTime(slug, chosen.id))}
          />
        </Footer>
      )}
      {message.sheet}
    </>
  );
}

export function ProviderScreen(): ReactNode {
  const { slug } = useLocalSearchParams<{ slug: string }>();
  return (
    <Screen>
      <Loaded query={useApiQuery('getProvider', { slug })}>
        {(provider) => <Profile provider={provider} />}
      </Loaded>
    </Screen>
  );
}
