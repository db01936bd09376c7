import { fields, formatClock, formatDate, timeOf } from '@fullchair/domain';
import type { LocalDate } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chips, optionsFrom } from '@/components/chips';
import { Field } from '@/components/field';
import { DateField, TimeField } from '@/components/moment-field';
import type { Bound } from '@/hooks/common/use-schema-form';
import { useApiQuery } from '@/hooks/services/api/use-api-query';

export interface When {
  date: LocalDate;
  time: string;
}

export function formatWhen({ date, time }: When): string {
  return `${formatDate(date)}, ${formatClock(time)}`;
}

/** Any date and time, with the day's free starts one tap away. */
export function WhenFields({
  value: { date, time },
  onChange,
  ...subject
}: Bound<When> & { serviceId: string; movingId?: string }): ReactNode {
  const { t } = useTranslation();
  const isReal = fields.date.safeParse(date).success;
  const starts = useApiQuery(
    'getFreeTimes',
    isReal ? { ...subject, from: date, days: 1 } : null,
  ).data?.days.flatMap((day) => day.starts);
  return (
    <>
      <View className="flex-row gap-3">
        <DateField
          className="flex-[4]"
          label={t('common.date')}
          value={date}
          onChange={(picked) => onChange({ date: picked, time })}
        />
        <TimeField
          className="flex-[3]"
          label={t('common.time')}
          value={time}
          onChange={(picked) => onChange({ date, time: picked })}
        />
      </View>
      {starts && (
        <Field
          label={t('appointment.freeOn', { date: formatDate(date, 'long') })}
          hint={starts.length === 0 ? t('appointment.nothingFree') : undefined}
        >
          <Chips
            layout="scroll"
            label={t('appointment.freeTimes')}
            options={optionsFrom(starts.map(timeOf), formatClock)}
            value={time}
            onChange={(picked) => onChange({ date, time: picked })}
          />
        </Field>
      )}
    </>
  );
}
