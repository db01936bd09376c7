import type { Role } from '@fullchair/domain';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { notifyFailure } from '@/lib/notify';
import { useApiMutation } from '../api/use-api-mutation';
import { useMe } from './use-me';

export function useSwitchRole(): (activeRole: Role) => void {
  const mutation = useApiMutation('updateMe', { onError: notifyFailure });
  const renderedRole = useMe()?.activeRole;
  // The route guards must have rendered with the new role before the redirect reads them.
  const hasSwitched = mutation.isSuccess && mutation.variables.activeRole === renderedRole;
  useEffect(() => {
    if (hasSwitched) router.replace('/');
  }, [hasSwitched]);
  return (activeRole) => mutation.mutate({ activeRole });
}
