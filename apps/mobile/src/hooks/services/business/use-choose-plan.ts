import type { Plan } from '@fullchair/domain';
import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { useCall } from '@/hooks/services/api/use-api';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { SURFACE } from '@/lib/provider-page';
import { usePayForPlan } from './use-provider-pages';

/** Chooses a plan, and goes on to the card page if there is no card to pay for it. */
export function useChoosePlan(
  returnTo: 'onboarding' | 'plan',
): UseMutationResult<void, Error, Plan> {
  const call = useCall();
  const choose = useApiMutation('choosePlan');
  const pay = usePayForPlan();
  return useMutation({
    async mutationFn(plan) {
      await choose.mutateAsync({ plan });
      const now = await call('getPlanOverview', {});
      if (plan !== 'foundation' && plan !== now.plan && !now.card)
        await pay.mutateAsync({ surface: SURFACE, returnTo });
    },
  });
}
