import { createContext, use } from 'react';
import type { Adapters } from '@/interfaces/adapters';

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('The app needs its adapters');
  return adapters;
}
