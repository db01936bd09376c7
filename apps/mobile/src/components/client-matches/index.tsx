import type { ClientSummary } from '@fullchair/domain';
import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { RowCard } from '@/components/card';
import { ClientRow } from '@/components/client-row';
import { useDebounced } from '@/hooks/common/use-debounced';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { formatContact } from '@/lib/labels';

/** The first few clients who match what has been typed. */
export function ClientMatches({
  search,
  excludedId,
  onPick,
}: {
  search: string;
  excludedId?: string;
  onPick(client: ClientSummary): void;
}): ReactNode {
  const { data } = useApiQuery(
    'listClients',
    { search: useDebounced(search), sort: 'last_visit' },
    { placeholderData: keepPreviousData },
  );
  return (
    <RowCard>
      {data?.items
        .filter(({ id }) => id !== excludedId)
        .slice(0, 4)
        .map((client) => (
          <ClientRow
            key={client.id}
            client={client}
            detail={formatContact(client) || undefined}
            onPress={() => onPick(client)}
          />
        ))}
    </RowCard>
  );
}
