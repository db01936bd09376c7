import {
  addDays,
  appLinks,
  clockTime,
  dateOf,
  formatClock,
  formatDate,
  formatDateTime,
  formatDuration,
  formatTime,
  formatTimeRange,
  initials,
  timeOf,
} from '@fullchair/domain';
import type { Block, CalendarDay, DaySpan, LocalDate } from '@fullchair/domain';
import { router } from 'expo-router';
import { t } from 'i18next';
import { useId } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';
import { TINTS } from '@/components/badge';
import { bookingNote, getStatusBadge } from '@/components/booking-status';
import { MarkIcon, marksOf } from '@/components/client-marks';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useColors } from '@/hooks/common/use-colors';
import { joinWithDots } from '@/lib/text';
import { roundUpToQuarter } from './grid-layout';

interface EntryProps {
  /** A week's column has room only for a name. */
  isNarrow: boolean;
}

export function AppointmentEntry({
  appointment,
  isNarrow,
}: EntryProps & { appointment: CalendarDay['appointments'][number] }): ReactNode {
  const { id, start, end, clientName, client, serviceName, holdSecondsLeft, owedCents } =
    appointment;
  const { tint } = getStatusBadge(appointment);
  const isShort = appointment.endMin - appointment.startMin < 30;
  const state =
    holdSecondsLeft === null || appointment.isCapturePending
      ? (tint !== 'good' || owedCents > 0) && bookingNote(appointment)
      : t('calendar.held', {
          state: bookingNote(appointment),
          minutes: Math.ceil(holdSecondsLeft / 60),
        });
  const marks = marksOf(client);
  return (
    <Touchable
      label={joinWithDots(
        clientName,
        formatDateTime(start),
        serviceName,
        state,
        ...marks.map((mark) => t(`names.mark.${mark}`)),
      )}
      onPress={() => router.push(appLinks.appointment(id))}
      className={`flex-1 overflow-hidden ${isNarrow ? 'rounded-md p-0.5' : `rounded-chip px-3 ${isShort ? 'justify-center' : 'py-1'}`} ${TINTS[tint === 'good' ? 'brand' : tint]}`}
    >
      <View className={`flex-row items-center ${isNarrow ? 'flex-wrap gap-x-px' : 'gap-1'}`}>
        <Text
          variant={isNarrow ? 'caption' : 'label'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="shrink"
        >
          {isNarrow ? initials(clientName) : clientName}
        </Text>
        {marks.map((mark) => (
          <MarkIcon key={mark} mark={mark} />
        ))}
      </View>
      {!isNarrow && !isShort && (
        <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {joinWithDots(
            state ? formatTime(start) : formatTimeRange(start, end),
            state,
            serviceName,
          )}
        </Text>
      )}
    </Touchable>
  );
}

function formatBlockTime({ start, end }: Block): string {
  if (dateOf(start) === dateOf(end)) return formatTimeRange(start, end);
  if (timeOf(end) !== '00:00') return t('calendar.until', { when: formatDateTime(end) });
  return t('calendar.through', { date: formatDate(addDays(dateOf(end), -1)) });
}

export function BlockEntry({
  block,
  isNarrow,
  onPress,
}: EntryProps & { block: Block; onPress(): void }): ReactNode {
  const patternId = useId();
  const name = block.reason || t('calendar.blocked');
  const when = formatBlockTime(block);
  return (
    <Touchable
      label={joinWithDots(name, when)}
      onPress={onPress}
      className={`flex-1 overflow-hidden bg-page ${isNarrow ? 'rounded-md' : 'rounded-chip'}`}
    >
      <View className="absolute inset-0">
        <Svg width="100%" height="100%">
          <Defs>
            <Pattern
              id={patternId}
              width={12}
              height={12}
              patternUnits="userSpaceOnUse"
              patternTransform="rotate(45)"
            >
              <Rect width={7} height={12} fill={useColors().panel} />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </Svg>
      </View>
      {!isNarrow && (
        <View className="px-3 py-1">
          <Text variant="label" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" tone="muted">
            {when}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

export function GapEntry({
  date,
  gap: { startMin, endMin },
  isNarrow,
  onPress,
}: EntryProps & { date: LocalDate; gap: DaySpan; onPress(startMin: number): void }): ReactNode {
  // Each hour of a long gap is its own target, so a tap means the time that it lands on.
  const hours = Array.from({ length: 24 }, (_, hour) => hour * 60).filter(
    (minute) => minute >= startMin + 30 && minute <= endMin - 30,
  );
  const starts = [roundUpToQuarter(startMin), ...hours];
  return (
    <View
      className={`flex-1 overflow-hidden ${isNarrow ? '' : 'rounded-chip border border-dashed border-field bg-page'}`}
    >
      {starts.map((minute, index) => (
        <Touchable
          key={minute}
          label={t('calendar.freeAt', {
            time: formatClock(clockTime(minute)),
            date: formatDate(date),
          })}
          onPress={() => onPress(minute)}
          className={`overflow-hidden px-3 ${endMin - startMin < 30 ? '' : 'py-1'}`}
          style={{ flex: (starts[index + 1] ?? endMin) - (index === 0 ? startMin : minute) }}
        >
          {index === 0 && !isNarrow && (
            <>
              <Text variant="label" tone="brand" maxFontSizeMultiplier={1.3}>
                {t('calendar.free', { time: formatDuration(endMin - startMin) })}
              </Text>
              {endMin - startMin > 30 && (
                <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
                  {t('calendar.addOrBlock')}
                </Text>
              )}
            </>
          )}
        </Touchable>
      ))}
    </View>
  );
}
