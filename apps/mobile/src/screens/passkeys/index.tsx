import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/action-button';
import { RowCard } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Loaded } from '@/components/loaded';
import { RemoveIconButton } from '@/components/remove-button';
import { Row } from '@/components/row';
import { Body, Footer, Screen } from '@/components/screen';
import { useAdapters } from '@/hooks/common/use-adapters';
import { useAddPasskey } from '@/hooks/services/account/use-passkeys';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { notifyFailure } from '@/lib/notify';
import { joinWithDots } from '@/lib/text';

const formatDeviceDate = (time: string): string =>
  new Date(time).toLocaleDateString('en-US', { dateStyle: 'medium' });

export function PasskeysScreen(): ReactNode {
  const { t } = useTranslation();
  const isSupported = useAdapters().passkeys.isSupported();
  const add = useAddPasskey();
  const remove = useApiMutation('removePasskey', { onError: notifyFailure });
  return (
    <Screen title={t('settings.passkeys')}>
      <Loaded query={useApiQuery('listPasskeys', {})}>
        {(passkeys) => (
          <Body>
            <RowCard>
              {passkeys.map(({ id, isSynced, createdAt, usedAt }) => (
                <Row
                  key={id}
                  icon="key-outline"
                  title={isSynced ? t('settings.syncedPasskey') : t('settings.devicePasskey')}
                  detail={joinWithDots(
                    t('settings.added', { date: formatDeviceDate(createdAt) }),
                    usedAt && t('settings.lastUsed', { date: formatDeviceDate(usedAt) }),
                  )}
                  trailing={
                    <RemoveIconButton
                      label={t('settings.removePasskey')}
                      consequence={t('settings.removePasskeyDetail')}
                      onConfirmed={() => remove.mutate({ id })}
                    />
                  }
                />
              ))}
            </RowCard>
            {passkeys.length === 0 && (
              <EmptyState
                glyph="passkey"
                title={t('settings.noPasskeys')}
                detail={t('settings.passkeyDetail')}
              />
            )}
          </Body>
        )}
      </Loaded>
      <Footer>
        <ActionButton
          label={t('settings.addPasskey')}
          mutation={add}
          closedBecause={!isSupported && t('settings.unsupported')}
          onPress={add.mutate}
        />
      </Footer>
    </Screen>
  );
}
