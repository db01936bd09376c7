import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAdapters } from '@/hooks/common/use-adapters';
import { refetchTopics } from '@/lib/query-client';
import { useSession } from '@/store/session';

export function useLiveUpdates(): void {
  const { backend } = useAdapters();
  const queryClient = useQueryClient();
  const token = useSession((session) => session.token);
  useEffect(
    () =>
      token
        ? backend.listen(token, (topics) => void refetchTopics(queryClient, topics))
        : undefined,
    [backend, queryClient, token],
  );
}
