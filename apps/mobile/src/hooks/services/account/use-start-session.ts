import { TOPICS } from '@fullchair/domain';
import type { Session } from '@fullchair/domain';
import { useQueryClient } from '@tanstack/react-query';
import { getQueryKey, refetchTopics } from '@/lib/query-client';
import { useSession } from '@/store/session';

export function useStartSession(by: 'code' | 'passkey'): (session: Session) => void {
  const queryClient = useQueryClient();
  return ({ token, user }) => {
    queryClient.setQueryData(getQueryKey('getMe', {}), user);
    useSession.setState({ token, offersPasskey: by === 'code' });
    // What a guest was shown may differ for this person.
    void refetchTopics(queryClient, TOPICS);
  };
}
