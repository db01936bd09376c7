import { formatDate } from '@fullchair/domain';
import type { LocalDate } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { Text } from '@/components/text';
import type { Tone } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { joinWithDots } from '@/lib/text';

interface DayCellProps {
  date: LocalDate;
  isSelected: boolean;
  onPress(): void;
  tone?: Tone;
  /** A word under the number, such as "Full". */
  note?: string;
  className?: string;
}

export function DayCell({
  date,
  isSelected,
  onPress,
  tone = 'ink',
  note,
  className = '',
}: DayCellProps): ReactNode {
  const quiet = isSelected ? 'onBrand' : 'muted';
  return (
    <Touchable
      role="radio"
      label={joinWithDots(formatDate(date, 'long'), note)}
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-14 items-center rounded-control py-2 ${isSelected ? 'bg-brand' : ''} ${className}`}
    >
      <Text variant="caption" tone={quiet} maxFontSizeMultiplier={1.2}>
        {formatDate(date, 'shortWeekday')}
      </Text>
      <Text variant="control" tone={isSelected ? 'onBrand' : tone} maxFontSizeMultiplier={1.4}>
        {formatDate(date, 'dayOfMonth')}
      </Text>
      {note ? (
        <Text variant="caption" tone={quiet} maxFontSizeMultiplier={1.2}>
          {note}
        </Text>
      ) : null}
    </Touchable>
  );
}
