import { contract, TOPICS } from '@fullchair/domain';
import type { Input, Output, RouteName } from '@fullchair/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '@/lib/errors';
import { refetchTopics } from '@/lib/query-client';
import { ask } from '@/store/question';
import { useCall } from './use-api';

interface Reactions<Name extends RouteName> {
  onSuccess?(output: Output<Name>): unknown;
  onError?(error: Error): unknown;
}

export type ApiMutation<Name extends RouteName> = UseMutationResult<
  Output<Name> | null,
  Error,
  Input<Name>
>;

/** Calls a route that changes something, puts any warning to the person, and refetches what it touched. */
export function useApiMutation<Name extends RouteName>(
  name: Name,
  { onSuccess, onError }: Reactions<Name> = {},
): ApiMutation<Name> {
  const { t } = useTranslation();
  const call = useCall();
  const queryClient = useQueryClient();
  const refetch = (): Promise<void> => refetchTopics(queryClient, contract[name].topics);

  async function send(input: Input<Name>): Promise<Output<Name> | null> {
    try {
      return await call(name, input);
    } catch (error) {
      if (!isRefusal(error, 'needs_confirmation')) throw error;
      const isSure = await ask({
        title: t('common.beforeYouDo'),
        message: error.message,
        yes: t('common.goAhead'),
      });
      return isSure ? send({ ...input, confirmed: error.message }) : null;
    }
  }

  return useMutation({
    mutationFn: send,
    async onSuccess(output) {
      if (output !== null) await Promise.all([refetch(), onSuccess?.(output)]);
    },
    onError(error) {
      // A refusal often means that the screen was out of date.
      void (isRefusal(error, 'offer_changed', 'amount_changed')
        ? refetchTopics(queryClient, TOPICS)
        : refetch());
      onError?.(error);
    },
  });
}
