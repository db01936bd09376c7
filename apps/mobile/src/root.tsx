import Ionicons from '@expo/vector-icons/Ionicons';
import './global.css';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { PropsWithChildren, ReactNode } from 'react';
import { Platform } from 'react-native';
import type { Adapters } from '@/interfaces/adapters';
import { Providers } from './providers';

const FONTS = {
  Fraunces: Fraunces_600SemiBold,
  DMSans: DMSans_400Regular,
  DMSansSemiBold: DMSans_600SemiBold,
  // Loaded at start, or the offline banner's icon could be the first to request it.
  ...Ionicons.font,
};
const routes = require.context('./app');

void preventAutoHideAsync();

/** Separate from `Root` because re-rendering `ExpoRoot` remounts every screen. */
function FontLoader({ children }: PropsWithChildren): ReactNode {
  const [hasFonts, fontError] = useFonts(FONTS);
  // A browser swaps fonts in as they load, so only native platforms wait.
  const isReady = hasFonts || fontError !== null || Platform.OS === 'web';
  return isReady && children;
}

/** The root component. Each entry point passes its own `adapters`. */
export function Root({ adapters }: { adapters: Adapters }): ReactNode {
  return (
    <Providers adapters={adapters}>
      <FontLoader>
        <ExpoRoot context={routes} />
      </FontLoader>
    </Providers>
  );
}
