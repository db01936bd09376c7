import type { ClientSummary } from '@fullchair/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/avatar';
import { EmptyState } from '@/components/empty-state';
import { Loaded } from '@/components/loaded';
import { List } from '@/components/paged-list';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { goBack } from '@/lib/navigation';
import { paths } from '@/lib/paths';

export function DuplicatesScreen(): ReactNode {
  const { t } = useTranslation();
  const sharing = (one: ClientSummary, other: ClientSummary): string => {
    if (one.email && one.email === other.email) return t('clients.sameEmail');
    return one.phone && one.phone === other.phone ? t('clients.samePhone') : t('clients.sameName');
  };
  return (
    <Screen title={t('clients.duplicates')}>
      <Loaded query={useApiQuery('listDuplicates', {})}>
        {(pairs) => (
          <List
            items={pairs.map(([one, other]): [ClientSummary, ClientSummary] =>
              one.completedCount >= other.completedCount ? [one, other] : [other, one],
            )}
            keyOf={([one, other]) => one.id + other.id}
            empty={
              <EmptyState
                glyph="clients"
                title={t('clients.noDuplicates')}
                action={{ label: t('common.done'), onPress: goBack }}
              />
            }
            renderItem={([one, other]) => (
              <Row
                title={t('clients.pair', { one: one.name, other: other.name })}
                detail={sharing(one, other)}
                leading={<Avatar name={one.name} />}
                onPress={() => router.push(paths.mergeClients(one.id, other.id))}
              />
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}
