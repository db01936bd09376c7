import { Refusal } from '@fullchair/domain';
import type { Command, Quote } from '@fullchair/domain';
import { keepPreviousData } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useState } from 'react';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import type { ApiMutation } from '@/hooks/services/api/use-api-mutation';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { describeError, findFieldError } from '@/lib/errors';

export interface QuotedCommand {
  /** The latest quote, which may be for the command before while this one's is on its way. */
  quote: Quote | undefined;
  /** Why the command, as it stands, can't be quoted. */
  problem: string | undefined;
  getFieldError(field: string): string | undefined;
  isQuoting: boolean;
  mutation: ApiMutation<'runCommand'>;
  run(reason?: string): void;
}

/** Quotes a command as it is edited, and runs it for exactly the amounts on screen. */
export function useCommand(id: string, command: Command, onDone?: () => void): QuotedCommand {
  const [requestId] = useState(randomUUID);
  const mutation = useApiMutation('runCommand', { onSuccess: onDone });
  const isOpen = !mutation.isPending && !mutation.data;
  const query = useApiQuery(
    'quoteCommand',
    { id, command },
    { placeholderData: keepPreviousData, gcTime: 0, staleTime: 0, enabled: isOpen },
  );
  const error = isOpen ? query.error : null;
  const hasFieldErrors = error instanceof Refusal && error.fields !== undefined;

  return {
    quote: query.data,
    problem: hasFieldErrors ? t('common.checkFields') : error ? describeError(error) : undefined,
    getFieldError: (field) => findFieldError(error, field),
    isQuoting: !error && (!query.isSuccess || query.isPlaceholderData),
    mutation,
    run: (reason) =>
      query.data && mutation.mutate({ id, command, reason, requestId, shown: query.data.amounts }),
  };
}
