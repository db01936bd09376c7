import type { Availability, LocalDate } from '@fullchair/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { DayCell } from '@/components/day-cell';

export type Day = Availability['days'][number];

const DAY_WIDTH = 60;
/** How many days the strip shows before its middle one. */
const LEADING_DAYS = 2;

export function DayStrip({
  days,
  shown,
  onPick,
  onScrollTo,
  onEnd,
}: {
  days: Day[];
  shown: Day;
  onPick(date: LocalDate): void;
  onScrollTo(date: LocalDate | undefined): void;
  onEnd(): void;
}): ReactNode {
  const { t } = useTranslation();
  const [initialScrollIndex] = useState(Math.max(0, days.indexOf(shown) - LEADING_DAYS));
  const describeDay = ({ starts, hasHours }: Day): string => {
    if (starts.length > 0) return t('booking.open');
    return hasHours ? t('booking.full') : t('booking.closed');
  };
  return (
    <View role="radiogroup" aria-label={t('common.date')} className="-mx-6">
      <FlatList
        horizontal
        data={days}
        keyExtractor={({ date }) => date}
        getItemLayout={(_, index) => ({ index, length: DAY_WIDTH, offset: index * DAY_WIDTH })}
        initialScrollIndex={initialScrollIndex}
        windowSize={5}
        onEndReached={onEnd}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) =>
          onScrollTo(days[Math.round(nativeEvent.contentOffset.x / DAY_WIDTH) + LEADING_DAYS]?.date)
        }
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: 21 }}
        renderItem={({ item: day }) => (
          <View className="px-[3px]" style={{ width: DAY_WIDTH }}>
            <DayCell
              date={day.date}
              note={describeDay(day)}
              tone={day.starts.length > 0 ? 'ink' : 'muted'}
              isSelected={day === shown}
              onPress={() => onPick(day.date)}
              className={`border ${day.starts.length > 0 && day !== shown ? 'border-outline' : 'border-transparent'}`}
            />
          </View>
        )}
      />
    </View>
  );
}
