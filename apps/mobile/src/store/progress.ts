import type { Input, Point } from '@fullchair/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface Place extends Point {
  name: string;
}

export type Unsent = Input<'sendMessage'>;

interface ProgressState {
  /** Where onboarding resumes, after a provider's page or a restart. */
  onboardingStep: 'payouts' | 'plan' | 'service' | null;
  /** The city that was picked for Discover, in place of the device's position. */
  city: Place | null;
  /** Unsent text, by where it was typed. */
  drafts: Record<string, string>;
  outbox: Unsent[];
}

export const NO_PROGRESS: ProgressState = {
  onboardingStep: null,
  city: null,
  drafts: {},
  outbox: [],
};

export const useProgress = create<ProgressState>()(
  persist(() => NO_PROGRESS, { name: 'progress', storage: createJSONStorage(() => AsyncStorage) }),
);

/** Text that survives leaving the screen, going offline and a restart. */
export function useDraft(
  key: string,
  initial = '',
): [text: string, setText: (text: string | null) => void] {
  const text = useProgress(({ drafts }) => drafts[key] ?? initial);
  const setText = (typed: string | null): void =>
    void useProgress.setState(({ drafts: { [key]: previous, ...others } }) => ({
      drafts: typed === null ? others : { ...others, [key]: typed },
    }));
  return [text, setText];
}
