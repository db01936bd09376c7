import type { Command, Quote } from '@fullchair/domain';
import { keepPreviousData } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import type { ApiMutation } from '@/hooks/services/api/use-api-mutation';
import { useApiQuery } from '@/hooks/services/api/use-api-query';

interface QuotedCommand {
  /** The latest quote, which may be for the command before while this one's is on its way. */
  quote: Quote | undefined;
  /** Why the command, as it stands, can't be quoted. */
  problem: Error | null;
  isReady: boolean;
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
  return {
    quote: query.data,
    problem: isOpen ? query.error : null,
    isReady: query.isSuccess && !query.isPlaceholderData,
    mutation,
    run: (reason) =>
      query.data && mutation.mutate({ id, command, reason, requestId, shown: query.data.amounts }),
  };
}
