import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { useAdapters } from '@/hooks/common/use-adapters';
import { usePasskeySignIn } from '@/hooks/services/account/use-passkeys';
import { PortraitWall } from './_components/portrait-wall';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { passkeys } = useAdapters();
  const signIn = usePasskeySignIn();
  return (
    <View className="flex-1 bg-hero">
      {useIsFocused() && <StatusBar style="light" />}
      <ScrollView
        bounces={false}
        contentContainerStyle={{
          flexGrow: 1,
          paddingBottom: Math.max(useSafeAreaInsets().bottom, 32),
        }}
      >
        <PortraitWall />
        <View className="gap-2 px-6">
          <Text variant="heading" tone="accentOnBrand">
            {t('common.appName')}
          </Text>
          <Text variant="display" tone="onHero" role="heading">
            {t('welcome.headline')}
          </Text>
          <Text tone="onHero" className="mb-4">
            {t('welcome.promise')}
          </Text>
          <Button
            look="onHero"
            label={t('welcome.withEmail')}
            onPress={() => router.push('/sign-in')}
          />
          {passkeys.isSupported() && (
            <Button
              look="outlineOnHero"
              icon="key-outline"
              label={t('welcome.withPasskey')}
              isBusy={signIn.isPending}
              onPress={signIn.mutate}
            />
          )}
        </View>
      </ScrollView>
    </View>
  );
}
