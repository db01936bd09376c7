import { formatDuration, found, MINUTE } from '@fullchair/domain';
import type { WalkIn } from '@fullchair/domain';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import {
  NestedReorderableList,
  reorderItems,
  useReorderableDrag,
} from 'react-native-reorderable-list';
import { Button } from '@/components/button';
import { RowCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { Loaded } from '@/components/loaded';
import { MenuSheet } from '@/components/menu';
import type { MenuItem } from '@/components/menu';
import { Row } from '@/components/row';
import { Section } from '@/components/section';
import { TextButton } from '@/components/text-button';
import { useOnline } from '@/hooks/common/use-online';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { notifyFailure } from '@/lib/notify';
import { KEPT_OFFLINE } from '@/lib/offline-cache';
import { paths } from '@/lib/paths';
import { getQueryKey } from '@/lib/query-client';
import { joinWithDots } from '@/lib/text';
import { AddWalkInSheet } from './add-walk-in-sheet';

function WaitingRow({
  walkIn,
  isNext,
  onOptions,
  onStart,
}: {
  walkIn: WalkIn;
  isNext: boolean;
  onOptions(): void;
  onStart(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { name, serviceName, waitedMin, waitMin } = walkIn;
  const isOnline = useOnline();
  const wait =
    waitMin > 0
      ? t('home.about', { time: formatDuration(waitMin) })
      : t('home.waiting', { time: formatDuration(waitedMin) });
  return (
    <View
      className={`flex-row items-center gap-1 bg-page ${isNext ? '' : 'border-t border-divider'}`}
    >
      {/* The row's own options do the same for a keyboard or screen reader. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID={`drag ${name}`}
        onPressIn={useReorderableDrag()}
        className="-ml-3 size-11 items-center justify-center web:cursor-grab web:touch-none"
      >
        <Icon name="reorder-two-outline" color="muted" />
      </Pressable>
      <View className="flex-1">
        <Row
          title={name}
          detail={joinWithDots(serviceName, wait)}
          trailing={false}
          onPress={onOptions}
        />
      </View>
      {isNext && (
        <Button isSmall label={t('home.start')} isDisabled={!isOnline} onPress={onStart} />
      )}
    </View>
  );
}

export function WalkInQueue(): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const query = useApiQuery('getQueue', {}, { ...KEPT_OFFLINE, refetchInterval: MINUTE });
  const [isAdding, setAdding] = useState(false);
  const [chosen, setChosen] = useState<WalkIn>();
  const order = useApiMutation('orderQueue', { onError: notifyFailure });
  const start = useApiMutation('startWalkIn', { onError: notifyFailure });
  const drop = useApiMutation('dropWalkIn', { onError: notifyFailure });
  const seated = query.data?.filter(({ status }) => status === 'in_chair') ?? [];
  const waiting = query.data?.filter(({ status }) => status === 'waiting') ?? [];

  function move({ from, to }: { from: number; to: number }): void {
    const reordered = reorderItems(waiting, from, to);
    queryClient.setQueryData(getQueryKey('getQueue', {}), [...seated, ...reordered]);
    order.mutate({ ids: reordered.map(({ id }) => id) });
  }

  function optionsFor({ id }: WalkIn): MenuItem[] {
    const from = waiting.findIndex((walkIn) => walkIn.id === id);
    return [
      { label: t('home.startNow'), icon: 'play-outline', value: () => start.mutate({ id }) },
      from > 0 && {
        label: t('common.moveUp'),
        icon: 'arrow-up',
        value: () => move({ from, to: from - 1 }),
      },
      from < waiting.length - 1 && {
        label: t('common.moveDown'),
        icon: 'arrow-down',
        value: () => move({ from, to: from + 1 }),
      },
      { label: t('home.left'), icon: 'exit-outline', value: () => drop.mutate({ id }) },
    ];
  }

  return (
    <Section
      title={t('home.queue')}
      action={<TextButton icon="add" label={t('common.add')} onPress={() => setAdding(true)} />}
    >
      <Loaded isInline query={query}>
        {(everyone) => (
          <RowCard>
            <View>
              {everyone.length === 0 && (
                <Row title={t('home.nobodyWaiting')} detail={t('home.addWhenTheyArrive')} />
              )}
              {seated.map(({ id, name, serviceName, bookingId }) => (
                <Row
                  key={id}
                  icon="cut-outline"
                  title={name}
                  detail={joinWithDots(serviceName, t('home.inChair'))}
                  trailing={
                    <Button
                      isSmall
                      look="outline"
                      label={t('common.done')}
                      onPress={() => router.push(paths.complete(found(bookingId)))}
                    />
                  }
                />
              ))}
              <NestedReorderableList
                data={waiting}
                scrollEnabled={false}
                keyExtractor={({ id }) => id}
                onReorder={move}
                renderItem={({ item, index }) => (
                  <WaitingRow
                    walkIn={item}
                    isNext={index === 0}
                    onOptions={() => setChosen(item)}
                    onStart={() => start.mutate({ id: item.id })}
                  />
                )}
              />
            </View>
          </RowCard>
        )}
      </Loaded>
      {isAdding && <AddWalkInSheet onClose={() => setAdding(false)} />}
      {chosen && (
        <MenuSheet
          title={chosen.name}
          items={optionsFor(chosen)}
          onClose={() => setChosen(undefined)}
        />
      )}
    </Section>
  );
}
