import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { tokenStorage } from '@/lib/token-storage';

interface SessionState {
  token: string | null;
  isRestored: boolean;
  /** Set by signing in with a code, which a passkey would spare next time. */
  offersPasskey: boolean;
}

export const useSession = create<SessionState>()(
  persist((): SessionState => ({ token: null, isRestored: false, offersPasskey: false }), {
    name: 'session',
    storage: createJSONStorage(() => tokenStorage),
    partialize: ({ token }) => ({ token }),
    onRehydrateStorage: () => (): void => void useSession.setState({ isRestored: true }),
  }),
);
