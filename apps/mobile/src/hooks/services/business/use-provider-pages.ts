import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import type { ApiMutation } from '@/hooks/services/api/use-api-mutation';
import { notifyFailure } from '@/lib/notify';
import { visitProviderPage } from '@/lib/provider-page';

export function usePayoutSetup(): ApiMutation<'startPayoutSetup'> {
  const sync = useApiMutation('syncPayoutSetup', { onError: notifyFailure });
  return useApiMutation('startPayoutSetup', {
    onSuccess: ({ url }) => visitProviderPage(url).then(() => sync.mutate({})),
  });
}

export function usePayForPlan(): ApiMutation<'payForPlan'> {
  const sync = useApiMutation('syncPlan', { onError: notifyFailure });
  return useApiMutation('payForPlan', {
    onSuccess: ({ payUrl }) => visitProviderPage(payUrl).then(() => sync.mutate({})),
  });
}
