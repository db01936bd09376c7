import type { User } from '@fullchair/domain';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/avatar';
import { RowCard } from '@/components/card';
import { Loaded } from '@/components/loaded';
import { Notice } from '@/components/notice';
import { Row } from '@/components/row';
import { Body, Screen } from '@/components/screen';
import { useMeQuery } from '@/hooks/services/account/use-me';
import { useSwitchRole } from '@/hooks/services/account/use-switch-role';
import { endSession, useCall } from '@/hooks/services/api/use-api';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { notifyFailure } from '@/lib/notify';
import { NameSheet } from './_components/name-sheet';
import { Preferences } from './_components/preferences';

function Account({ me }: { me: User }): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const call = useCall();
  const [isRenaming, setRenaming] = useState(false);
  const otherRole = me.activeRole === 'pro' ? 'client' : 'pro';
  const switchRole = useSwitchRole();
  const signOutEverywhere = useApiMutation('signOut', {
    onSuccess: () => endSession(queryClient),
    onError: notifyFailure,
  });

  function signOutHere(): void {
    // This device forgets the session even if the server can't be told.
    call('signOut', { everywhere: false }).catch(() => undefined);
    endSession(queryClient);
  }
  return (
    <Body>
      <RowCard>
        <Row
          title={me.displayName}
          detail={me.email}
          leading={<Avatar name={me.displayName} size={52} />}
          onPress={() => setRenaming(true)}
        />
      </RowCard>
      <Notice
        tint="brand"
        icon="swap-horizontal"
        title={t(`names.switchTo.${otherRole}`)}
        detail={t(`names.switchDetail.${otherRole}`)}
        onPress={() => switchRole(otherRole)}
      />
      <RowCard>
        <Row
          icon="card-outline"
          title={t('settings.cards')}
          onPress={() => router.push('/cards')}
        />
        <Row
          icon="key-outline"
          title={t('settings.passkeys')}
          onPress={() => router.push('/passkeys')}
        />
      </RowCard>
      <Preferences me={me} />
      <RowCard>
        <Row icon="log-out-outline" title={t('settings.signOut')} onPress={signOutHere} />
        <Row
          icon="phone-portrait-outline"
          title={t('settings.signOutEverywhere')}
          onPress={() => signOutEverywhere.mutate({ everywhere: true })}
        />
        <Row
          tone="bad"
          icon="trash-outline"
          title={t('settings.delete')}
          onPress={() => router.push('/delete-account')}
        />
      </RowCard>
      {isRenaming && <NameSheet me={me} onClose={() => setRenaming(false)} />}
    </Body>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <Loaded query={useMeQuery()}>{(me) => <Account me={me} />}</Loaded>
    </Screen>
  );
}
