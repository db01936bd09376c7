import { appLinks, dateOf, formatTime } from '@fullchair/domain';
import type { Role, ThreadSummary } from '@fullchair/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Count } from '@/components/badge';
import { EmptyState } from '@/components/empty-state';
import { PagedList } from '@/components/paged-list';
import { Portrait } from '@/components/portrait';
import { Screen } from '@/components/screen';
import { Hint, Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useMe } from '@/hooks/services/account/use-me';
import { byOffset, useApiPages } from '@/hooks/services/api/use-api-pages';
import { dayName } from '@/lib/when';

function ThreadRow({
  role,
  thread: { ref, name, photo, last, today, unreadCount },
}: {
  role: Role;
  thread: ThreadSummary;
}): ReactNode {
  const { t } = useTranslation();
  const day = dateOf(last.sentAt);
  return (
    <Touchable
      onPress={() => router.push(appLinks.thread(role, ref))}
      className="flex-row items-center gap-3 py-3"
    >
      {photo ? <Portrait isRound of={{ photo }} size={52} /> : <Avatar name={name} size={52} />}
      <View className="flex-1">
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        <Hint tone={unreadCount > 0 ? 'ink' : 'muted'} numberOfLines={1}>
          {last.isMine ? t('messages.you', { text: last.text }) : last.text}
        </Hint>
      </View>
      <View className="items-end gap-1">
        <Text variant="caption" tone="muted">
          {day === today ? formatTime(last.sentAt) : dayName(day, today)}
        </Text>
        {unreadCount > 0 && <Count value={unreadCount} />}
      </View>
    </Touchable>
  );
}

export function ThreadsScreen(): ReactNode {
  const { t } = useTranslation();
  const role = useMe()?.activeRole ?? 'client';
  const start =
    role === 'pro'
      ? { label: t('messages.pickClient'), path: '/clients' }
      : { label: t('visit.findPro'), path: '/discover' };
  return (
    <Screen title={t('messages.title')}>
      <PagedList
        query={useApiPages('listThreads', { as: role }, byOffset)}
        keyOf={({ ref }) => ref}
        renderItem={(thread) => <ThreadRow role={role} thread={thread} />}
        empty={
          <EmptyState
            glyph="messages"
            title={t('messages.none')}
            detail={t('messages.noneDetail')}
            action={{ label: start.label, onPress: () => router.navigate(start.path) }}
          />
        }
      />
    </Screen>
  );
}
