import {
  clockTime,
  dateOf,
  formatClock,
  MINUTES_PER_DAY,
  minutesOf,
  subtractIntervals,
  timeOf,
} from '@fullchair/domain';
import type { Block, CalendarDay, DaySpan, LocalDate, ZonedTime } from '@fullchair/domain';
import { useRef } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ScrollView, ViewStyle } from 'react-native';
import { Body } from '@/components/screen';
import { Text } from '@/components/text';
import { AppointmentEntry, BlockEntry, GapEntry } from './entries';
import { HOUR_HEIGHT, inLanes, visibleSpan } from './grid-layout';

export interface Gap extends DaySpan {
  date: LocalDate;
}

interface TimeGridProps {
  days: CalendarDay[];
  now: ZonedTime;
  onGap(gap: Gap): void;
  onBlock(block: Block): void;
  /** Scrolls with the grid. */
  header?: ReactNode;
}

const VISIBLE_PAST_HOURS = 2;

interface ColumnProps extends Omit<TimeGridProps, 'days'> {
  day: CalendarDay;
  isNarrow: boolean;
  isNowInRange: boolean;
  getOffsetY(minute: number): number;
}

function DayColumn({
  day,
  now,
  isNarrow,
  isNowInRange,
  getOffsetY,
  onGap,
  onBlock,
}: ColumnProps): ReactNode {
  const { date } = day;
  const at = ({ startMin, endMin }: DaySpan): ViewStyle => ({
    position: 'absolute',
    width: '100%',
    top: getOffsetY(startMin),
    height: getOffsetY(endMin) - getOffsetY(startMin),
    padding: isNarrow ? 1 : 1.5,
  });
  const closed = subtractIntervals(
    [{ start: 0, end: MINUTES_PER_DAY }],
    day.hours.map(({ startMin, endMin }) => ({ start: startMin, end: endMin })),
  );
  return (
    <View className={`flex-1 ${isNarrow ? 'border-l border-divider' : ''}`}>
      {closed.map(({ start, end }) => (
        <View
          key={start}
          className="bg-panel opacity-50"
          style={[at({ startMin: start, endMin: end }), { padding: 0 }]}
        />
      ))}
      {day.gaps.map((gap) => (
        <View key={gap.startMin} style={at(gap)}>
          <GapEntry
            {...{ date, gap, isNarrow }}
            onPress={(startMin) =>
              onGap({ date, startMin, endMin: Math.min(gap.endMin, startMin + 60) })
            }
          />
        </View>
      ))}
      {day.blocks.map((block) => (
        <View key={block.id} style={at(block)}>
          <BlockEntry block={block} isNarrow={isNarrow} onPress={() => onBlock(block)} />
        </View>
      ))}
      {/* Behind the bookings, where it cannot strike out their text. */}
      {isNowInRange && date === dateOf(now) && (
        <View
          className="absolute inset-x-0 h-0.5 justify-center bg-accent"
          style={{ top: getOffsetY(minutesOf(timeOf(now))), pointerEvents: 'none' }}
        >
          <View className="-ml-2 size-2.5 rounded-full bg-accent" />
        </View>
      )}
      {inLanes(day.appointments).map(({ item, lane, lanes }) => (
        <View
          key={item.id}
          style={[
            at({ ...item, endMin: item.bufferEndMin }),
            { left: `${(100 * lane) / lanes}%`, width: `${100 / lanes}%` },
          ]}
        >
          <AppointmentEntry appointment={item} isNarrow={isNarrow} />
          <View
            className="mx-[6%] rounded-b-md bg-divider"
            style={{ height: getOffsetY(item.bufferEndMin) - getOffsetY(item.endMin) }}
          />
        </View>
      ))}
    </View>
  );
}

export function TimeGrid({ days, header, ...column }: TimeGridProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const isNarrow = days.length > 1;
  const hourHeight = HOUR_HEIGHT[isNarrow ? 'week' : 'day'];
  const { startMin, endMin } = visibleSpan(days);
  const nowMin = minutesOf(timeOf(column.now));
  const isNowInRange = nowMin >= startMin && nowMin <= endMin;
  const getOffsetY = (minute: number): number =>
    ((Math.min(endMin, Math.max(startMin, minute)) - startMin) / 60) * hourHeight;
  const hours = Array.from(
    { length: (endMin - startMin) / 60 + 1 },
    (_, index) => startMin + 60 * index,
  );

  function scrollToCurrentTime(): void {
    if (header || hasScrolled.current) return;
    hasScrolled.current = true;
    const y = getOffsetY(60 * (Math.floor(nowMin / 60) - VISIBLE_PAST_HOURS));
    scrollView.current?.scrollTo({ y, animated: false });
  }

  return (
    <Body ref={scrollView} onLayout={scrollToCurrentTime}>
      {header}
      <View className="mt-2" style={{ height: getOffsetY(endMin) }}>
        {hours.map((minute) => (
          <View
            key={minute}
            aria-hidden
            className="absolute inset-x-0 h-4 flex-row items-center"
            style={{ top: getOffsetY(minute) - 8 }}
          >
            <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.1} className="w-11">
              {formatClock(clockTime(minute)).replace(':00', '')}
            </Text>
            <View className="h-px flex-1 bg-divider" />
          </View>
        ))}
        <View className="ml-11 flex-1 flex-row">
          {days.map((day) => (
            <DayColumn key={day.date} {...{ ...column, day, isNarrow, isNowInRange, getOffsetY }} />
          ))}
        </View>
      </View>
    </Body>
  );
}
