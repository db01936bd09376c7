import { formatDate, formatTime } from '@fullchair/domain';
import type { Availability, LocalDate, ZonedTime } from '@fullchair/domain';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/chips';
import { EmptyState } from '@/components/empty-state';
import { Field } from '@/components/field';
import { Loaded } from '@/components/loaded';
import { loadMore } from '@/components/paged-list';
import { Section } from '@/components/section';
import { Hint } from '@/components/text';
import { ZoneNote } from '@/components/zone-note';
import type { PagedQuery } from '@/hooks/services/api/use-api-pages';
import { partOfDay, PARTS_OF_DAY } from '@/lib/when';
import type { Day } from './day-strip';
import { DayStrip } from './day-strip';

export function byNextDate({ nextFrom }: Availability): { from: LocalDate } | null {
  return nextFrom ? { from: nextFrom } : null;
}

interface SlotChoice {
  value: ZonedTime | undefined;
  onChange(start: ZonedTime | undefined): void;
}

function Times({ starts, value, onChange }: SlotChoice & Pick<Day, 'starts'>): ReactNode {
  const { t } = useTranslation();
  return PARTS_OF_DAY.map((part) => {
    const within = starts.filter((start) => partOfDay(start) === part);
    if (within.length === 0) return null;
    return (
      <Field key={part} label={t(`names.partOfDay.${part}`)}>
        <View
          role="radiogroup"
          aria-label={t(`names.partOfDay.${part}`)}
          className="-m-1 flex-row flex-wrap"
        >
          {within.map((start) => (
            <View key={start} className="w-1/3 p-1">
              <Chip
                label={formatTime(start)}
                isSelected={start === value}
                onPress={() => onChange(start)}
              />
            </View>
          ))}
        </View>
      </Field>
    );
  });
}

/** A strip of dates over a day's free times. It opens on `initialDate` or the first free day. */
export function SlotPicker({
  query,
  zone,
  initialDate,
  value,
  onChange,
}: SlotChoice & {
  query: PagedQuery<Availability>;
  zone: string;
  initialDate?: LocalDate;
}): ReactNode {
  const { t } = useTranslation();
  const [picked, setPicked] = useState(initialDate);
  const [middleDate, setMiddleDate] = useState<LocalDate>();
  const days = query.data?.pages.flatMap((page) => page.days) ?? [];
  const isPickedOnLaterPage = query.hasNextPage && days.every(({ date }) => date < (picked ?? ''));
  const firstFreeDay = isPickedOnLaterPage
    ? undefined
    : days.find(({ starts }) => starts.length > 0);
  const shown = days.find(({ date }) => date === picked) ?? firstFreeDay;
  const isGone = value !== undefined && query.isSuccess && !shown?.starts.includes(value);

  useEffect(() => {
    if (isGone) onChange(undefined);
    if (!shown && !query.isError) loadMore(query);
  });

  const pick = (date: LocalDate): void => {
    setPicked(date);
    setMiddleDate(date);
    onChange(undefined);
  };
  const isStillLooking = !shown && query.hasNextPage;
  const [firstStart] = shown?.starts ?? [];
  return (
    <Loaded
      isInline
      query={{
        data: isStillLooking ? undefined : query.data,
        error: query.error,
        refetch: query.refetch,
      }}
    >
      {() =>
        shown ? (
          <Section
            title={formatDate(middleDate ?? shown.date, 'monthAndYear')}
            action={firstStart && <ZoneNote time={firstStart} zone={zone} />}
          >
            <DayStrip
              days={days}
              shown={shown}
              onPick={pick}
              onScrollTo={setMiddleDate}
              onEnd={() => loadMore(query)}
            />
            <Hint>{formatDate(shown.date, 'long')}</Hint>
            <View className="gap-4">
              <Times starts={shown.starts} value={value} onChange={onChange} />
              {!firstStart && (
                <EmptyState
                  glyph="calendar"
                  title={t('booking.noTimesThisDay')}
                  detail={t('booking.pickAnotherDay')}
                />
              )}
            </View>
          </Section>
        ) : (
          <EmptyState
            glyph="calendar"
            title={t('booking.noFreeTimes')}
            detail={t('booking.checkBack')}
          />
        )
      }
    </Loaded>
  );
}
