import './global.css';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { Adapters } from '@/interfaces/adapters';
import { Providers } from './providers';

const FONTS = {
  Fraunces: Fraunces_600SemiBold,
  DMSans: DMSans_400Regular,
  DMSansSemiBold: DMSans_600SemiBold,
};
const routes = require.context('./app');

void preventAutoHideAsync();

/** The whole app. Each entry point hands in its own adapters. */
export function Root({ adapters }: { adapters: Adapters }): ReactNode {
  const [hasFonts, fontError] = useFonts(FONTS);
  // A browser swaps fonts in as they arrive, so only a phone has to wait for them.
  const isReady = hasFonts || fontError !== null || Platform.OS === 'web';
  return <Providers adapters={adapters}>{isReady && <ExpoRoot context={routes} />}</Providers>;
}
