import { SECOND } from '@fullchair/domain';
import type { Message, Thread, ThreadAddress } from '@fullchair/domain';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { EmptyState } from '@/components/empty-state';
import { Loaded } from '@/components/loaded';
import { loadMore, MorePages } from '@/components/paged-list';
import { Body } from '@/components/screen';
import { Problem, Text } from '@/components/text';
import { TextButton } from '@/components/text-button';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { useApiPages } from '@/hooks/services/api/use-api-pages';
import type { Outbox } from '@/hooks/services/messages/use-outbox';
import { describeError } from '@/lib/errors';
import { joinWithDots } from '@/lib/text';
import { dayAndTime } from '@/lib/when';
import { Bubble } from './bubble';

function Unconfirmed({ outbox, delivered }: { outbox: Outbox; delivered: Message[] }): ReactNode {
  const { t } = useTranslation();
  return outbox.waiting
    .filter((message) => !delivered.some(({ id }) => id === message.id))
    .map((message) => (
      <Bubble key={message.id} isMine text={message.text}>
        {message.isSending ? (
          <Text variant="caption" tone="muted">
            {t('messages.sending')}
          </Text>
        ) : (
          <View className="flex-row items-center gap-3">
            <Problem className="shrink">
              {joinWithDots(t('messages.notSent'), message.error && describeError(message.error))}
            </Problem>
            <TextButton label={t('common.retry')} onPress={() => outbox.send(message)} />
          </View>
        )}
      </Bubble>
    ));
}

export function MessageHistory({
  address,
  thread,
  outbox,
}: {
  address: ThreadAddress;
  thread: Thread;
  outbox: Outbox;
}): ReactNode {
  const { t } = useTranslation();
  const refetchInterval = address.as === 'link' && 10 * SECOND;
  const query = useApiPages(
    'listMessages',
    address,
    ({ nextBefore }) => (nextBefore === null ? null : { before: nextBefore }),
    { refetchInterval },
  );
  const messages = query.data?.pages.flatMap((page) => page.messages) ?? [];

  const { mutate: markRead } = useApiMutation('markRead');
  const latestSeen = useIsFocused() && messages.find(({ isMine }) => !isMine)?.id;
  const { as, ref } = address;
  useEffect(() => void (latestSeen && markRead({ as, ref })), [markRead, latestSeen, as, ref]);

  if (query.isSuccess && messages.length + outbox.waiting.length === 0) {
    return (
      <Body>
        <EmptyState
          glyph="messages"
          title={
            thread.closedBecause && thread.channel !== 'sms'
              ? t('messages.none')
              : t('messages.sayHello', { name: thread.name })
          }
        />
      </Body>
    );
  }
  return (
    <Loaded query={query}>
      {() => (
        <FlatList
          inverted
          tabIndex={0}
          data={messages}
          onEndReached={() => loadMore(query)}
          ListHeaderComponent={<Unconfirmed outbox={outbox} delivered={messages} />}
          ListFooterComponent={<MorePages query={query} />}
          contentContainerStyle={{ paddingHorizontal: 24, paddingVertical: 8 }}
          renderItem={({ item }) => (
            <Bubble {...item}>
              <Text variant="caption" tone="muted">
                {joinWithDots(
                  dayAndTime(item.sentAt, thread.today),
                  item.aiDrafted && t('messages.drafted'),
                )}
              </Text>
            </Bubble>
          )}
        />
      )}
    </Loaded>
  );
}
