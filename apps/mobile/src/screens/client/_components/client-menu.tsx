import type { ClientDetail, ClientSummary } from '@fullchair/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClientMatches } from '@/components/client-matches';
import { ClientSheet } from '@/components/client-sheet';
import { MenuButton } from '@/components/menu';
import type { MenuItem } from '@/components/menu';
import { confirmRemoval } from '@/components/remove-button';
import { SearchField } from '@/components/search-field';
import { Sheet } from '@/components/sheet';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { goBack } from '@/lib/navigation';
import { notify, notifyFailure } from '@/lib/notify';
import { paths } from '@/lib/paths';
import { ask } from '@/store/question';

function MergeWithSheet({ id, onClose }: { id: string; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const pick = (other: ClientSummary): void => {
    onClose();
    router.push(paths.mergeClients(id, other.id));
  };
  return (
    <Sheet title={t('clients.mergeWith')} onClose={onClose}>
      <View className="min-h-80 gap-3">
        <SearchField autoFocus label={t('clients.search')} value={search} onChange={setSearch} />
        <ClientMatches search={search} excludedId={id} onPick={pick} />
      </View>
    </Sheet>
  );
}

export function ClientMenu({
  client,
  hasBookings,
}: {
  client: ClientDetail;
  hasBookings: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { id, isBlocked, hasAccount } = client;
  const [sheet, setSheet] = useState<'edit' | 'merge'>();
  const close = (): void => setSheet(undefined);
  const edit = useApiMutation('editClient', { onSuccess: close });
  const block = useApiMutation('editClient', { onError: notifyFailure });
  const unlink = useApiMutation('unlinkClient', {
    onSuccess: () => notify(t('clients.unlinked')),
    onError: notifyFailure,
  });

  const remove = useApiMutation('removeClient', {
    onSuccess() {
      notify(t('clients.removed'));
      goBack('/clients');
    },
    onError: notifyFailure,
  });

  async function confirmUnlink(): Promise<void> {
    const message = t('clients.unlinkDetail');
    if (await ask({ title: t('clients.unlink'), message, yes: t('common.confirm') }))
      unlink.mutate({ id });
  }
  const items: MenuItem[] = [
    { label: t('clients.edit'), icon: 'create-outline', value: () => setSheet('edit') },
    { label: t('clients.mergeWith'), icon: 'git-merge-outline', value: () => setSheet('merge') },
    hasAccount && { label: t('clients.unlink'), icon: 'unlink-outline', value: confirmUnlink },
    {
      label: isBlocked ? t('clients.unblock') : t('clients.block'),
      detail: isBlocked ? undefined : t('clients.blockDetail'),
      icon: 'ban-outline',
      value: () => block.mutate({ id, isBlocked: !isBlocked }),
    },
    !hasBookings && {
      label: t('clients.remove'),
      icon: 'trash-outline',
      value: () =>
        confirmRemoval({
          label: t('clients.remove'),
          consequence: t('clients.removeDetail'),
          onConfirmed: () => remove.mutate({ id }),
        }),
    },
  ];
  return (
    <>
      <MenuButton title={t('clients.options')} items={items} />
      {sheet === 'edit' && (
        <ClientSheet
          title={t('clients.edit')}
          client={client}
          mutation={edit}
          save={(input) => edit.mutateAsync({ id, ...input })}
          onClose={close}
        />
      )}
      {sheet === 'merge' && <MergeWithSheet id={id} onClose={close} />}
    </>
  );
}
