import { dateOf, formatClock, formatDate, timeOf } from '@fullchair/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/button';
import { fieldBox } from '@/components/field';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useColors } from '@/hooks/common/use-colors';
import type { Bound } from '@/hooks/common/use-schema-form';
import { joinWithDots } from '@/lib/text';

export interface MomentPickerProps extends Bound<string> {
  label: string;
  /** A date is "YYYY-MM-DD" and a time is "HH:mm". */
  mode: 'date' | 'time';
}

/** The phone's own picker. It works in UTC, so that the wall clock goes in and out unconverted. */
export function MomentPicker({
  label,
  mode,
  value,
  onChange,
  error,
}: MomentPickerProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const colors = useColors();
  const text = mode === 'date' ? formatDate(value) : formatClock(value);
  const picker = {
    mode,
    value: new Date(mode === 'date' ? `${value}T12:00Z` : `2000-01-01T${value}Z`),
    timeZoneName: 'UTC',
    minuteInterval: 5,
    onValueChange: (_: unknown, picked: Date) =>
      onChange((mode === 'date' ? dateOf : timeOf)(picked.toISOString())),
  } as const;

  return (
    <>
      <Touchable
        label={joinWithDots(label, text)}
        onPress={() =>
          Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setOpen(true)
        }
        className={`justify-center ${fieldBox(error)}`}
      >
        <Text>{text}</Text>
      </Touchable>
      {isOpen && (
        <Sheet
          title={label}
          onClose={() => setOpen(false)}
          footer={<Button label={t('common.done')} onPress={() => setOpen(false)} />}
        >
          <DateTimePicker
            {...picker}
            display={mode === 'date' ? 'inline' : 'spinner'}
            accentColor={colors.brand}
          />
        </Sheet>
      )}
    </>
  );
}
