import {
  addDays,
  appLinks,
  dateOf,
  formatMoney,
  formatPhone,
  isOpen,
  timeOf,
} from '@fullchair/domain';
import type { ClientBooking, ClientDetail, ClientSummary } from '@fullchair/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/action-button';
import { Chips, optionsFrom } from '@/components/chips';
import { Loaded } from '@/components/loaded';
import { Notice } from '@/components/notice';
import { Body, Footer, Screen } from '@/components/screen';
import { Hint } from '@/components/text';
import { TextButton } from '@/components/text-button';
import { useOnline } from '@/hooks/common/use-online';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { useCachedClients } from '@/hooks/services/offline/use-offline-copy';
import type { CachedClient } from '@/hooks/services/offline/use-offline-copy';
import { selectItem } from '@/lib/loadable';
import { openUrl } from '@/lib/other-apps';
import { paths } from '@/lib/paths';
import { ClientMenu } from './_components/client-menu';
import { Bookings, Forms, Spend, useClientBookings } from './_components/history';
import { Notes } from './_components/notes';
import { Overview } from './_components/overview';
import { Rhythm } from './_components/rhythm';

const PANES = { bookings: Bookings, notes: Notes, forms: Forms, spend: Spend };

function Contact({ client: { phone, email } }: { client: ClientSummary }): ReactNode {
  const { t } = useTranslation();
  if (!phone && !email) return null;
  return (
    <View className="-my-2 flex-row flex-wrap items-center gap-x-4">
      {phone ? (
        <TextButton
          icon="call-outline"
          label={t('clients.call', { phone: formatPhone(phone) })}
          onPress={() => openUrl(`tel:${phone}`)}
        />
      ) : null}
      {email ? (
        <Hint selectable className="shrink">
          {email}
        </Hint>
      ) : null}
    </View>
  );
}

function ClientPanes({ client }: { client: ClientDetail }): ReactNode {
  const { t } = useTranslation();
  const {
    id,
    owedCents,
    notes,
    possibleDuplicates: [duplicate],
  } = client;
  const [pane, setPane] = useState<keyof typeof PANES>('bookings');
  const counts = {
    bookings: 0,
    spend: 0,
    notes: notes.length,
    forms: useApiQuery('listClientForms', { id }).data?.length,
  };
  const Pane = PANES[pane];
  return (
    <View className="gap-3">
      {owedCents > 0 && (
        <Notice
          tint="bad"
          icon="alert-circle-outline"
          title={t('booking.amountOwed', { amount: formatMoney(owedCents) })}
        />
      )}
      {duplicate && (
        <Notice
          tint="waiting"
          icon="git-merge-outline"
          title={t('clients.sameAs', { name: duplicate.name })}
          onPress={() => router.push(paths.mergeClients(id, duplicate.id))}
        />
      )}
      <Rhythm client={client} />
      <Chips
        layout="scroll"
        label={t('clients.show')}
        options={optionsFrom(['bookings', 'notes', 'forms', 'spend'] as const, (name) =>
          `${t(`names.clientPane.${name}`)} ${counts[name] || ''}`.trim(),
        )}
        value={pane}
        onChange={setPane}
      />
      <Pane client={client} />
    </View>
  );
}

/** A manual booking of their last service, at its time of day, on the day that they are next due. */
function bookAgainLink(
  { id, dueOn, avgIntervalDays, today }: ClientDetail,
  last?: ClientBooking,
): string {
  const due =
    last && isOpen(last) && avgIntervalDays
      ? addDays(dateOf(last.start), Math.round(avgIntervalDays))
      : dueOn;
  const usual = last ? `&serviceId=${last.serviceId}&time=${timeOf(last.start)}` : '';
  return `/appointment/new?clientId=${id}&date=${due && due > today ? due : today}${usual}`;
}

export function ClientScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('getClient', { id });
  const kept = selectItem(useCachedClients(), id);
  const last = useClientBookings(id).data?.pages[0]?.items[0];
  const full = query.data;
  return (
    <Screen action={full && <ClientMenu client={full} hasBookings={last !== undefined} />}>
      <Loaded<CachedClient> query={useOnline() || full ? query : kept}>
        {(client) => (
          <>
            <Body>
              <Overview client={client} since={full?.since} />
              <Contact client={client} />
              {full ? <ClientPanes client={full} /> : <Notes client={client} />}
            </Body>
            <Footer>
              <View className="flex-row flex-wrap gap-3">
                <ActionButton
                  className="flex-auto"
                  look="outline"
                  icon="chatbubble-outline"
                  label={t('messages.message')}
                  onPress={() => router.push(appLinks.thread('pro', id))}
                />
                <ActionButton
                  className="flex-auto"
                  label={client.completedCount > 0 ? t('booking.bookAgain') : t('clients.bookIn')}
                  onPress={() => full && router.push(bookAgainLink(full, last))}
                />
              </View>
            </Footer>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
