import type { ThreadAddress } from '@fullchair/domain';
import { useState } from 'react';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { useProgress } from '@/store/progress';
import type { Unsent } from '@/store/progress';

export interface Outbox {
  waiting: (Unsent & { error: Error | null | undefined; isSending: boolean })[];
  /** Sending one again keeps its id, so it can never arrive twice. */
  send(message: Unsent): void;
}

/** A thread's messages that the server has yet to confirm. They outlast a restart. */
export function useOutbox({ ref }: ThreadAddress): Outbox {
  const unsent = useProgress(({ outbox }) => outbox);
  const [tries, setTries] = useState<Record<string, Error | null>>({});
  const { mutateAsync } = useApiMutation('sendMessage');
  const keep = (id: string, ...added: Unsent[]): void =>
    void useProgress.setState(({ outbox }) => ({
      outbox: [...outbox.filter((other) => other.id !== id), ...added],
    }));

  return {
    waiting: unsent
      .filter((message) => message.ref === ref)
      .map((message) => ({
        ...message,
        error: tries[message.id],
        isSending: tries[message.id] === null,
      })),
    send({ id, as, text, bookingId }) {
      const message = { id, as, ref, text, bookingId };
      keep(id, message);
      setTries((others) => ({ ...others, [id]: null }));
      mutateAsync(message).then(
        () => keep(id),
        (error: Error) => setTries((others) => ({ ...others, [id]: error })),
      );
    },
  };
}
