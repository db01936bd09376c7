import { addMonths, datesFrom, formatDate, periodAround, startOfWeek } from '@fullchair/domain';
import type { LocalDate } from '@fullchair/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Pager } from '@/components/pager';
import { Sheet } from '@/components/sheet';
import { Hint, Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { Bound } from '@/hooks/common/use-schema-form';

export function MonthSheet({
  value,
  today,
  onChange,
  onClose,
}: Bound<LocalDate> & { today: LocalDate; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [{ from, to }, setMonth] = useState(periodAround(value, 'month'));
  const dates = datesFrom(startOfWeek(from), 42);
  const pick = (date: LocalDate): void => {
    onChange(date);
    onClose();
  };
  return (
    <Sheet
      title={t('calendar.jump')}
      onClose={onClose}
      footer={<Button look="outline" label={t('common.today')} onPress={() => pick(today)} />}
    >
      <Pager
        title={formatDate(from, 'monthAndYear')}
        onStep={(by) => setMonth(periodAround(addMonths(from, by), 'month'))}
      />
      <View className="flex-row flex-wrap">
        {dates.slice(0, 7).map((date) => (
          <Hint key={date} className="w-[14.28%] text-center">
            {formatDate(date, 'shortWeekday')}
          </Hint>
        ))}
        {dates.map((date, index) => (
          <Touchable
            key={index}
            label={formatDate(date, 'long')}
            onPress={() => pick(date)}
            className={`h-11 w-[14.28%] items-center justify-center rounded-chip ${date === value ? 'bg-brand' : date === today ? 'bg-brandTint' : ''}`}
          >
            <Text
              variant={date >= from && date <= to ? 'strong' : 'body'}
              tone={date === value ? 'onBrand' : date >= from && date <= to ? 'ink' : 'muted'}
            >
              {formatDate(date, 'dayOfMonth')}
            </Text>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}
