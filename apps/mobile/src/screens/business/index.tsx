import { appLinks, PLAN_NAMES } from '@fullchair/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowCard } from '@/components/card';
import type { IconName } from '@/components/icon';
import { Loaded } from '@/components/loaded';
import { Portrait } from '@/components/portrait';
import { Row } from '@/components/row';
import { Body, Screen } from '@/components/screen';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { useBusiness } from '@/hooks/services/business/use-business';
import { joinWithDots } from '@/lib/text';

type Entry = [title: string, icon: IconName, path: string, detail?: string];

export function BusinessScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useBusiness();
  const plan = useApiQuery('getPlanOverview', {}).data?.plan;
  const designs: Entry[] =
    query.data?.trade === 'tattoo_artist'
      ? [[t('designs.title'), 'color-wand-outline', '/design-requests']]
      : [];
  const groups: Entry[][] = [
    [
      [t('money.title'), 'stats-chart-outline', '/money'],
      [t('assistant.title'), 'sparkles-outline', '/assistant'],
      [t('business.link'), 'qr-code-outline', '/booking-link'],
      ...designs,
    ],
    [
      [t('services.title'), 'pricetag-outline', '/services'],
      [t('policies.title'), 'shield-checkmark-outline', '/policies'],
      [t('forms.title'), 'document-text-outline', '/forms'],
      [t('lookbook.title'), 'images-outline', '/lookbook'],
    ],
    [
      [t('plan.title'), 'ribbon-outline', appLinks.plan(), plan && PLAN_NAMES[plan]],
      [t('money.payouts'), 'wallet-outline', appLinks.payouts()],
      [t('settings.title'), 'settings-outline', '/account'],
    ],
  ];
  return (
    <Screen title={t('business.title')}>
      <Loaded query={query}>
        {(business) => (
          <Body>
            <View className="gap-3">
              <RowCard>
                <Row
                  title={business.name}
                  detail={joinWithDots(t(`names.trade.${business.trade}`), business.address)}
                  leading={<Portrait of={business} size={56} />}
                  onPress={() => router.push('/business-details')}
                />
              </RowCard>
              {groups.map((entries, index) => (
                <RowCard key={index}>
                  {entries.map(([title, icon, path, detail]) => (
                    <Row
                      key={path}
                      {...{ title, icon, detail }}
                      onPress={() => router.push(path)}
                    />
                  ))}
                </RowCard>
              ))}
            </View>
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
