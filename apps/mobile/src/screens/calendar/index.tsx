import {
  addDays,
  clockTime,
  dateOf,
  datesFrom,
  formatClock,
  formatDate,
  matchesDeviceZone,
  MINUTE,
  MINUTES_PER_DAY,
  minutesOf,
  startOfWeek,
  timeOf,
} from '@fullchair/domain';
import type { LocalDate, ZonedTime } from '@fullchair/domain';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { optionsFrom } from '@/components/chips';
import { DayCell } from '@/components/day-cell';
import { Eyebrow } from '@/components/eyebrow';
import { Loaded, QueryFallback } from '@/components/loaded';
import { MenuButton, MenuSheet } from '@/components/menu';
import type { MenuItem } from '@/components/menu';
import { NoServices } from '@/components/no-services';
import { Pager } from '@/components/pager';
import { Screen } from '@/components/screen';
import { Segmented } from '@/components/segmented';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import {
  useBusiness,
  useBusinessNow,
  useHome,
  useServices,
} from '@/hooks/services/business/use-business';
import { KEPT_OFFLINE } from '@/lib/offline-cache';
import { joinWithDots } from '@/lib/text';
import { formatDateRange } from '@/lib/when';
import { BlockSheet, draftOf } from './_components/block-sheet';
import type { BlockDraft } from './_components/block-sheet';
import { roundUpToQuarter } from './_components/grid-layout';
import { MonthSheet } from './_components/month-sheet';
import { TimeGrid } from './_components/time-grid';
import type { Gap } from './_components/time-grid';

const SWIPE_DISTANCE = 60;

/** The hour that the add button starts from: noon, or the next quarter hour on the current day. */
function getDefaultGap(date: LocalDate, now: ZonedTime): Gap {
  const nextMin = Math.min(roundUpToQuarter(minutesOf(timeOf(now))), MINUTES_PER_DAY - 60);
  const startMin = date === dateOf(now) ? nextMin : 12 * 60;
  return { date, startMin, endMin: startMin + 60 };
}

function CalendarContent({ now }: { now: ZonedTime }): ReactNode {
  const { t } = useTranslation();
  const today = dateOf(now);
  const [date = today, setDate] = useState<LocalDate>();
  const [view, setView] = useState<'day' | 'week'>('day');
  const [isJumping, setJumping] = useState(false);
  const [gap, setGap] = useState<Gap>();
  const [block, setBlock] = useState<BlockDraft>();
  const from = startOfWeek(date);
  const week = useApiQuery(
    'getCalendar',
    { from },
    { ...KEPT_OFFLINE, staleTime: MINUTE, refetchInterval: MINUTE },
  );
  const hasNoServices = useServices().data?.length === 0;
  const zone = useBusiness().data?.zoneName;
  const isWeek = view === 'week';

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-20, 20])
    .onEnd(
      ({ translationX }) =>
        Math.abs(translationX) > SWIPE_DISTANCE &&
        setDate(addDays(date, -Math.sign(translationX) * (isWeek ? 7 : 1))),
    );

  function getGapMenuItems(free: Gap): MenuItem[] {
    const [startTime, endTime] = [clockTime(free.startMin), clockTime(free.endMin)];
    return [
      {
        label: t('calendar.addBooking'),
        icon: 'person-add-outline',
        value: () => router.push(`/appointment/new?date=${free.date}&time=${startTime}`),
      },
      {
        label: t('calendar.blockTime'),
        icon: 'remove-circle-outline',
        value: () =>
          setBlock({
            id: randomUUID(),
            reason: '',
            isSaved: false,
            startDate: free.date,
            endDate: free.date,
            startTime,
            endTime,
          }),
      },
    ];
  }
  const eyebrow = (
    <Eyebrow
      label={joinWithDots(
        formatDate(date, 'year'),
        zone && !matchesDeviceZone(now) && t('booking.inZone', { zone }),
      )}
      hint={t('calendar.jump')}
      icon="calendar-outline"
      onPress={() => setJumping(true)}
    />
  );
  const actions = (
    <View className="-mr-3 flex-row items-center">
      <Segmented
        isCompact
        label={t('calendar.view')}
        options={optionsFrom(['day', 'week'] as const, (option) => t(`names.period.${option}`))}
        value={view}
        onChange={setView}
      />
      <MenuButton
        icon="add"
        title={t('common.add')}
        items={getGapMenuItems(getDefaultGap(date, now))}
      />
    </View>
  );

  return (
    <Screen
      title={formatDate(date, useWindowDimensions().width < 380 ? 'shortMonth' : 'month')}
      eyebrow={eyebrow}
      action={actions}
    >
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} className="flex-1">
          {isWeek && (
            <View className="px-6 pb-2">
              <Pager
                title={formatDateRange({ from, to: addDays(from, 6) })}
                onStep={(by) => setDate(addDays(date, 7 * by))}
              />
            </View>
          )}
          <View
            role="radiogroup"
            aria-label={t('common.date')}
            className={`mx-6 flex-row pb-1 ${isWeek ? 'pl-11' : 'gap-0.5'}`}
          >
            {datesFrom(from, 7).map((day) => (
              <DayCell
                key={day}
                date={day}
                tone={day === today ? 'accent' : 'ink'}
                isSelected={day === date}
                className="flex-1"
                onPress={() => {
                  setDate(day);
                  setView('day');
                }}
              />
            ))}
          </View>
          <Loaded query={week}>
            {(days) => (
              <TimeGrid
                header={hasNoServices && <NoServices />}
                days={days.filter((day) => isWeek || day.date === date)}
                now={now}
                onGap={setGap}
                onBlock={(picked) => setBlock(draftOf(picked))}
              />
            )}
          </Loaded>
        </View>
      </GestureDetector>
      {isJumping && (
        <MonthSheet
          value={date}
          today={today}
          onChange={setDate}
          onClose={() => setJumping(false)}
        />
      )}
      {gap && (
        <MenuSheet
          title={`${formatDate(gap.date)}, ${formatClock(clockTime(gap.startMin))}`}
          items={getGapMenuItems(gap)}
          onClose={() => setGap(undefined)}
        />
      )}
      {block && <BlockSheet initial={block} onClose={() => setBlock(undefined)} />}
    </Screen>
  );
}

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const [home, now] = [useHome(), useBusinessNow()];
  return now ? (
    <CalendarContent now={now} />
  ) : (
    <Screen title={t('calendar.title')}>
      <QueryFallback query={home} />
    </Screen>
  );
}
