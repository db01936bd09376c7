import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/action-button';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { useAdapters } from '@/hooks/common/use-adapters';
import { useAddPasskey } from '@/hooks/services/account/use-passkeys';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { useSession } from '@/store/session';

export function PasskeyOffer(): ReactNode {
  const { t } = useTranslation();
  const { passkeys } = useAdapters();
  const isOffered = useSession(({ offersPasskey }) => offersPasskey) && passkeys.isSupported();
  const { data: existing } = useApiQuery('listPasskeys', isOffered ? {} : null);
  const add = useAddPasskey();
  if (existing?.length !== 0) return null;
  return (
    <View className="mb-3">
      <Notice
        tint="muted"
        icon="key-outline"
        title={t('settings.passkeyOffer')}
        detail={t('settings.passkeyDetail')}
      >
        <View className="flex-row items-end gap-2">
          <ActionButton
            isSmall
            label={t('settings.addPasskey')}
            mutation={add}
            onPress={add.mutate}
            className="flex-1"
          />
          <Button
            isSmall
            look="quiet"
            label={t('common.notNow')}
            onPress={() => useSession.setState({ offersPasskey: false })}
          />
        </View>
      </Notice>
    </View>
  );
}
