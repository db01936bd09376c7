import { appLinks } from '@fullchair/domain';
import type { User } from '@fullchair/domain';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import { useMe } from '@/hooks/services/account/use-me';
import { pathOf } from '@/lib/navigation';
import { useProgress } from '@/store/progress';
import { useSession } from '@/store/session';

const PROTECTED_PATH = /^\/(appointment|booking|thread|design|plan)/;

/** The last link that opened the app. One that needed sign-in is followed afterwards. */
const deepLink = { path: pathOf(getLinkingURL() ?? ''), isAwaitingSignIn: false };

// On the web, `url` fires for every window message, and a link reloads the page anyway.
if (Platform.OS !== 'web') {
  addEventListener('url', ({ url }) => {
    if (useSession.getState().token === null) deepLink.path = pathOf(url);
  });
}

function getHomePath(me: User | undefined, isOnboarding: boolean): string {
  if (!me) return '/welcome';
  if (!me.displayName) return '/about-you';
  if (me.activeRole === 'client') return '/discover';
  return me.hasBusiness && !isOnboarding ? '/home' : appLinks.onboarding();
}

function resolveDestination(me: User | undefined, isOnboarding: boolean): string {
  const { path, isAwaitingSignIn } = deepLink;
  if (!me) deepLink.isAwaitingSignIn = true;
  if (!me?.displayName) return getHomePath(me, isOnboarding);
  deepLink.path = '';
  return isAwaitingSignIn && PROTECTED_PATH.test(path) ? path : getHomePath(me, isOnboarding);
}

/** The index route. A failed route guard redirects here. */
export function Start(): null {
  const me = useMe();
  const isOnboarding = useProgress(({ onboardingStep }) => onboardingStep !== null);
  useFocusEffect(
    useCallback(() => router.replace(resolveDestination(me, isOnboarding)), [me, isOnboarding]),
  );
  return null;
}
