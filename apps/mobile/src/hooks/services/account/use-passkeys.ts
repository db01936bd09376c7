import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/hooks/common/use-adapters';
import { useCall } from '@/hooks/services/api/use-api';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { notify, notifyFailure } from '@/lib/notify';
import { useStartSession } from './use-start-session';

export function usePasskeySignIn(): UseMutationResult<void, Error, void> {
  const { passkeys } = useAdapters();
  const call = useCall();
  const startSession = useStartSession('passkey');
  return useMutation({
    async mutationFn() {
      const { challengeId, options } = await call('beginPasskeySignIn', {});
      const credential = await passkeys.get(options);
      if (credential) startSession(await call('signInWithPasskey', { challengeId, credential }));
    },
    onError: notifyFailure,
  });
}

export function useAddPasskey(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { passkeys } = useAdapters();
  const call = useCall();
  const add = useApiMutation('addPasskey', { onSuccess: () => notify(t('settings.passkeyAdded')) });
  return useMutation({
    async mutationFn() {
      const { challengeId, options } = await call('beginPasskey', {});
      const credential = await passkeys.create(options);
      if (credential) await add.mutateAsync({ challengeId, credential });
    },
  });
}
