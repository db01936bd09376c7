import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { visitProviderPage } from '@/lib/provider-page';

/** Sends the payer to the provider, and asks our server how it went once they are back. */
export function usePayPage(): (ref: string, payUrl: string) => Promise<void> {
  const sync = useApiMutation('syncVisit');
  return async (ref, payUrl) => {
    await visitProviderPage(payUrl);
    sync.mutate({ ref });
  };
}
