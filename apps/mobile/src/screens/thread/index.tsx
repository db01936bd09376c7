import { appLinks } from '@fullchair/domain';
import type { BookingSummary, Thread, ThreadAddress } from '@fullchair/domain';
import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { bookingNote } from '@/components/booking-status';
import { IconButton } from '@/components/icon-button';
import { Loaded } from '@/components/loaded';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { Problem } from '@/components/text';
import { SwitchRow } from '@/components/toggles';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { useOutbox } from '@/hooks/services/messages/use-outbox';
import { describeError } from '@/lib/errors';
import { joinWithDots } from '@/lib/text';
import { bookingWhen } from '@/lib/when';
import { Composer } from './_components/composer';
import { MessageHistory } from './_components/history';

function Pinned({
  booking,
  zone,
  as,
}: {
  booking: BookingSummary;
  zone: string;
  as: ThreadAddress['as'];
}): ReactNode {
  const link = { pro: appLinks.appointment, client: appLinks.visit, link: null }[as];
  return (
    <View className="px-6 pb-1">
      <Notice
        tint="brand"
        icon="calendar-outline"
        title={booking.serviceName}
        detail={joinWithDots(bookingWhen(booking, zone), bookingNote(booking))}
        onPress={link ? () => router.navigate(link(booking.id)) : undefined}
      />
    </View>
  );
}

function NudgeSetting({ address, thread }: { address: ThreadAddress; thread: Thread }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const save = useApiMutation('setNudges');
  const title = t('messages.options');
  return (
    <>
      <IconButton label={title} icon="ellipsis-horizontal" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <SwitchRow
            label={t('settings.nudges')}
            detail={t('messages.nudgesFrom', { name: thread.name })}
            value={thread.nudges}
            onChange={(nudges) => save.mutate({ ...address, nudges })}
          />
          <Problem>{save.error && describeError(save.error)}</Problem>
        </Sheet>
      )}
    </>
  );
}

export function ThreadScreen(): ReactNode {
  const { as, ref, bookingId } = useLocalSearchParams<ThreadAddress & { bookingId?: string }>();
  const address = { as, ref };
  const query = useApiQuery('getThread', { ...address, bookingId });
  const outbox = useOutbox(address);
  return (
    <Screen
      title={query.data?.name}
      action={query.data && as !== 'pro' && <NudgeSetting address={address} thread={query.data} />}
    >
      <Loaded query={query}>
        {(thread) => (
          <>
            {thread.pinned && <Pinned booking={thread.pinned} zone={thread.zoneName} as={as} />}
            <MessageHistory address={address} thread={thread} outbox={outbox} />
            <Composer
              draftKey={`message ${ref}`}
              thread={thread}
              onSend={(text) => outbox.send({ ...address, id: randomUUID(), text, bookingId })}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
