import { fold, searchTerms } from '@fullchair/domain';
import type { ClientSummary } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClientRow } from '@/components/client-row';
import { EmptyState } from '@/components/empty-state';
import { Loaded } from '@/components/loaded';
import { List } from '@/components/paged-list';
import { useCachedClients } from '@/hooks/services/offline/use-offline-copy';

export function CachedList({ search }: { search: string }): ReactNode {
  const { t } = useTranslation();
  const terms = searchTerms(search);
  const matches = ({ name, email, phone }: ClientSummary): boolean =>
    terms.every((term) => [fold(name), email, phone].join(' ').includes(term));
  return (
    <Loaded query={useCachedClients()}>
      {(clients) => (
        <List
          items={clients.filter(matches)}
          empty={<EmptyState glyph="search" title={t('clients.noMatch')} />}
          keyOf={({ id }) => id}
          renderItem={(client) => <ClientRow client={client} />}
        />
      )}
    </Loaded>
  );
}
