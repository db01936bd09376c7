import { formatPhone, formatPrice } from '@fullchair/domain';
import type { ClientSummary } from '@fullchair/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/action-button';
import { Avatar } from '@/components/avatar';
import { RowCard } from '@/components/card';
import { ClientMarkBadges } from '@/components/client-marks';
import { Loaded } from '@/components/loaded';
import { Notice } from '@/components/notice';
import { Row } from '@/components/row';
import { Body, Footer, Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Hint } from '@/components/text';
import { TextButton } from '@/components/text-button';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { describeError } from '@/lib/errors';
import { formatVisitCounts } from '@/lib/labels';
import { combineQueries } from '@/lib/loadable';
import { goBack } from '@/lib/navigation';
import { notify } from '@/lib/notify';
import { paths } from '@/lib/paths';
import { joinWithDots } from '@/lib/text';

function RecordLine({ client }: { client: ClientSummary }): ReactNode {
  const lines = [
    joinWithDots(formatVisitCounts(client), formatPrice(client.totalSpendCents)),
    client.phone && formatPhone(client.phone),
    client.email,
  ];
  return (
    <Row
      title={client.name}
      detail={lines.filter(Boolean).join('\n')}
      leading={<Avatar name={client.name} />}
      trailing={<ClientMarkBadges client={client} />}
    />
  );
}

export function MergeScreen(): ReactNode {
  const { t } = useTranslation();
  const opened = useLocalSearchParams<{ id: string; otherId: string }>();
  const [{ id, otherId }, setPair] = useState(opened);
  const leave = (): void => goBack(paths.client(id));
  const merge = useApiMutation('mergeClients', {
    onSuccess() {
      notify(t('clients.merged'));
      // After a swap, the screen behind this one may show the record that was merged away.
      if (id === opened.id) leave();
      else router.dismissTo('/clients');
    },
  });
  const keepApart = useApiMutation('keepApart', { onSuccess: leave });
  const { data: preview, error } = useApiQuery('previewMerge', { id, otherId });
  return (
    <Screen title={t('clients.mergeTitle')}>
      <Loaded
        query={combineQueries(
          useApiQuery('getClient', { id }),
          useApiQuery('getClient', { id: otherId }),
        )}
      >
        {(pair) => (
          <>
            <Body>
              <RowCard>
                {pair.map((client, index) => (
                  <RecordLine key={index} client={client} />
                ))}
              </RowCard>
              {preview && (
                <Section title={t('clients.wouldBecome')}>
                  <RowCard>
                    <RecordLine client={preview.merged} />
                  </RowCard>
                  <TextButton
                    icon="swap-vertical"
                    label={t('clients.keepInstead', { name: pair[1].name })}
                    onPress={() => setPair({ id: otherId, otherId: id })}
                  />
                  <Hint>{t('clients.mergeNote')}</Hint>
                  {preview.newlyVisibleBookings !== null && (
                    <Notice
                      tint="waiting"
                      icon="eye-outline"
                      title={t('clients.hasAccount')}
                      detail={t('clients.willSee', { count: preview.newlyVisibleBookings })}
                    />
                  )}
                </Section>
              )}
            </Body>
            <Footer>
              <ActionButton
                label={t('clients.merge')}
                mutation={merge}
                closedBecause={error && describeError(error)}
                onPress={() => merge.mutate({ id, otherId })}
              />
              <ActionButton
                look="quiet"
                label={t('clients.keepApart')}
                mutation={keepApart}
                onPress={() => keepApart.mutate({ id, otherId })}
              />
            </Footer>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
