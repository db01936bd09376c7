import { firstName, formatDate } from '@fullchair/domain';
import type { Business, Home, Trade } from '@fullchair/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollViewContainer } from 'react-native-reorderable-list';
import { Loaded } from '@/components/loaded';
import { PasskeyOffer } from '@/components/passkey-offer';
import { Portrait } from '@/components/portrait';
import { Body, Screen } from '@/components/screen';
import { Hint } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useMe } from '@/hooks/services/account/use-me';
import { useBusiness, useBusinessNow, useHome } from '@/hooks/services/business/use-business';
import { combineQueries } from '@/lib/loadable';
import { partOfDay } from '@/lib/when';
import { PastAppointments, Today } from './_components/agenda';
import { AssistantCard, SetupBanners } from './_components/banners';
import { NailModule } from './_components/nail-module';
import { PrepNotes } from './_components/prep-notes';
import { TakingsCard } from './_components/takings-card';
import { TattooModule } from './_components/tattoo-module';
import { WalkInQueue } from './_components/walk-in-queue';

const TRADE_MODULES: Partial<Record<Trade, () => ReactNode>> = {
  barber: WalkInQueue,
  nail_tech: NailModule,
  hairstylist: PrepNotes,
  tattoo_artist: TattooModule,
};

function HomeContent({ home, business }: { home: Home; business: Business }): ReactNode {
  const TradeModule = TRADE_MODULES[business.trade];
  return (
    <Body container={business.trade === 'barber' ? ScrollViewContainer : undefined}>
      <View className="gap-2.5">
        <SetupBanners />
        {(!TradeModule || business.trade === 'barber') && <TakingsCard home={home} />}
        <AssistantCard />
        <View className="mt-1.5 gap-5">
          {TradeModule && <TradeModule />}
          <Today home={home} />
          <PastAppointments home={home} />
          <PasskeyOffer />
        </View>
      </View>
    </Body>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const [home, business, now] = [useHome(), useBusiness(), useBusinessNow()];
  const name = firstName(useMe()?.displayName ?? '');
  return (
    <Screen
      title={now ? `${t(`names.partOfDay.${partOfDay(now)}`)}, ${name}` : t('home.title')}
      eyebrow={now && <Hint>{formatDate(now, 'long')}</Hint>}
      action={
        business.data && (
          <Touchable label={t('settings.title')} onPress={() => router.push('/account')}>
            <Portrait isRound of={business.data} size={44} />
          </Touchable>
        )
      }
    >
      <Loaded query={combineQueries(home, business)}>
        {([today, details]) => <HomeContent home={today} business={details} />}
      </Loaded>
    </Screen>
  );
}
