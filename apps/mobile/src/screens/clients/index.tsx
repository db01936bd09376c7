import { CLIENT_SORTS } from '@fullchair/domain';
import type { ClientSort } from '@fullchair/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { optionsFrom } from '@/components/chips';
import { ClientSheet } from '@/components/client-sheet';
import { IconButton } from '@/components/icon-button';
import { MenuButton } from '@/components/menu';
import { OptionSheet } from '@/components/option-sheet';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { useDebounced } from '@/hooks/common/use-debounced';
import { useOnline } from '@/hooks/common/use-online';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { useCachedClients } from '@/hooks/services/offline/use-offline-copy';
import { notifyFailure } from '@/lib/notify';
import { paths } from '@/lib/paths';
import { saveCsv } from '@/lib/sharing';
import { CachedList } from './_components/cached-list';
import { LiveList } from './_components/live-list';

export function ClientsScreen(): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [sort, setSort] = useState<ClientSort>('name');
  const [sheet, setSheet] = useState<'add' | 'sort'>();
  const close = (): void => setSheet(undefined);
  const search = useDebounced(typed, 100);
  const hasOfflineCopy = useCachedClients().data !== undefined;
  const download = useApiMutation('exportClients', { onSuccess: saveCsv, onError: notifyFailure });
  const add = useApiMutation('addClient', {
    onSuccess({ id }) {
      close();
      router.push(paths.client(id));
    },
  });

  const actions = (
    <View className="-mr-3 flex-row">
      <IconButton label={t('clients.new')} icon="add" onPress={() => setSheet('add')} />
      <IconButton
        label={t('clients.sortBy')}
        icon="swap-vertical"
        onPress={() => setSheet('sort')}
      />
      <MenuButton
        title={t('clients.importExport')}
        items={[
          {
            label: t('clients.import'),
            icon: 'download-outline',
            value: () => router.push('/client/import'),
          },
          { label: t('clients.export'), icon: 'share-outline', value: () => download.mutate({}) },
        ]}
      />
    </View>
  );
  return (
    <Screen title={t('clients.title')} action={actions}>
      <View className="px-6 pb-2.5">
        <SearchField label={t('clients.search')} value={typed} onChange={setTyped} />
      </View>
      {useOnline() || !hasOfflineCopy ? (
        <LiveList search={search} sort={sort} />
      ) : (
        <CachedList search={search} />
      )}
      {sheet === 'add' && (
        <ClientSheet
          title={t('clients.new')}
          mutation={add}
          save={add.mutateAsync}
          onClose={close}
        />
      )}
      {sheet === 'sort' && (
        <OptionSheet
          title={t('clients.sortBy')}
          options={optionsFrom(CLIENT_SORTS, (option) => t(`names.clientSort.${option}`))}
          value={sort}
          onChange={setSort}
          onClose={close}
        />
      )}
    </Screen>
  );
}
