import type { Answers, Input, Point } from '@fullchair/domain';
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
  /** Answers typed at checkout, by service, so that picking another time does not lose them. */
  intakeAnswers: Record<string, Answers>;
}

export const NO_PROGRESS: ProgressState = {
  onboardingStep: null,
  city: null,
  drafts: {},
  outbox: [],
  intakeAnswers: {},
};

export const useProgress = create<ProgressState>()(
  persist(() => NO_PROGRESS, {
    name: 'progress',
    storage: createJSONStorage(() => AsyncStorage),
    // Answers can hold health details, so they stay in memory.
    partialize: ({ intakeAnswers, ...persisted }) => persisted,
  }),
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
