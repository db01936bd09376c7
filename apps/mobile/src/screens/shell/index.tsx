import type { User } from '@fullchair/domain';
import { useIsRestoring } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, router, Stack, ThemeProvider, usePathname } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { QueryFallback } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { QuestionHost } from '@/components/sheet/question-host';
import { ThemeScope } from '@/components/theme-scope';
import { ToastHost } from '@/components/toast';
import { useAdapters } from '@/hooks/common/use-adapters';
import { useColors } from '@/hooks/common/use-colors';
import { useDarkMode } from '@/hooks/common/use-dark-mode';
import { useLiveUpdates } from '@/hooks/services/account/use-live-updates';
import { useMeQuery } from '@/hooks/services/account/use-me';
import { useReminderMirror } from '@/hooks/services/account/use-reminder-mirror';
import { useOfflineSync } from '@/hooks/services/offline/use-offline-copy';
import { useSession } from '@/store/session';

function Guards({ me }: { me: User | undefined }): ReactNode {
  const isMember = Boolean(me?.displayName);
  const isOwner = Boolean(me?.hasBusiness);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={!me}>
        <Stack.Screen name="(guest)" />
      </Stack.Protected>
      <Stack.Protected guard={me?.displayName === ''}>
        <Stack.Screen name="about-you" />
      </Stack.Protected>
      <Stack.Protected guard={isMember}>
        <Stack.Screen name="(member)" />
        <Stack.Protected guard={me?.activeRole === 'client'}>
          <Stack.Screen name="(client-tabs)" />
        </Stack.Protected>
      </Stack.Protected>
      <Stack.Protected guard={isOwner}>
        <Stack.Screen name="(owner)" />
        <Stack.Protected guard={me?.activeRole === 'pro'}>
          <Stack.Screen name="(pro-tabs)" />
        </Stack.Protected>
      </Stack.Protected>
    </Stack>
  );
}

function NotificationTaps(): null {
  const { push } = useAdapters();
  // The start screen's redirect would replace a booking that was opened before it.
  const hasStarted = usePathname() !== '/';

  useEffect(
    () => (hasStarted ? push.subscribeToTaps?.((path) => router.push(path)) : undefined),
    [push, hasStarted],
  );
  return null;
}

function OfflineSync(): null {
  useOfflineSync();
  return null;
}

export function Shell(): ReactNode {
  const { token, isRestored } = useSession();
  const isReady = !useIsRestoring() && isRestored;
  const me = useMeQuery();
  const theme = useDarkMode() ? DarkTheme : DefaultTheme;
  const background = useColors().page;
  useLiveUpdates();
  useReminderMirror();
  useEffect(() => void (isReady && hideSplash()), [isReady]);

  return (
    <ThemeScope className="flex-1 bg-panel">
      <View className="w-full max-w-column flex-1 self-center overflow-hidden bg-page">
        <StatusBar />
        <ThemeProvider value={{ ...theme, colors: { ...theme.colors, background } }}>
          {isReady &&
            (token && !me.data ? (
              <Screen onBack={null}>
                <QueryFallback query={me} />
              </Screen>
            ) : (
              <Guards me={me.data} />
            ))}
        </ThemeProvider>
        {me.data?.hasBusiness && <OfflineSync />}
        <NotificationTaps />
        <QuestionHost />
        <ToastHost />
      </View>
    </ThemeScope>
  );
}
