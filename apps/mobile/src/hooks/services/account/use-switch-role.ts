import type { Role } from '@fullchair/domain';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { notifyFailure } from '@/lib/notify';

export function useSwitchRole(): (activeRole: Role) => void {
  const queryClient = useQueryClient();
  const save = useApiMutation('updateMe', {
    onSuccess(me) {
      queryClient.setQueryData(['getMe', {}], me);
      router.replace('/');
    },
    onError: notifyFailure,
  });
  return (activeRole) => save.mutate({ activeRole });
}
