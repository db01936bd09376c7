import { appLinks } from '@fullchair/domain';
import type { User } from '@fullchair/domain';
import { getLinkingURL } from 'expo-linking';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useMe } from '@/hooks/services/account/use-me';
import { pathOf } from '@/lib/navigation';
import { useProgress } from '@/store/progress';

/** The screen that the app was opened at, kept until its owner has signed in. */
const openedAt = { path: pathOf(getLinkingURL() ?? ''), isWaiting: false };

const NEEDS_SIGN_IN = /^\/(appointment|booking|thread|design|plan)/;

function homeOf(me: User | undefined, isOnboarding: boolean): string {
  if (!me) return '/welcome';
  if (!me.displayName) return '/about-you';
  if (me.activeRole === 'client') return '/discover';
  return me.hasBusiness && !isOnboarding ? '/home' : appLinks.onboarding();
}

function destinationOf(me: User | undefined, isOnboarding: boolean): string {
  const { path, isWaiting } = openedAt;
  if (!me) openedAt.isWaiting = true;
  if (!me?.displayName) return homeOf(me, isOnboarding);
  openedAt.path = '';
  return isWaiting && NEEDS_SIGN_IN.test(path) ? path : homeOf(me, isOnboarding);
}

/** Where every guard sends someone who can't be where they are. */
export function Start(): null {
  const me = useMe();
  const isOnboarding = useProgress(({ onboardingStep }) => onboardingStep !== null);
  useFocusEffect(
    useCallback(() => router.replace(destinationOf(me, isOnboarding)), [me, isOnboarding]),
  );
  return null;
}
