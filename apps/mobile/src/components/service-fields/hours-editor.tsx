import {
  clockTime,
  MAX_WINDOWS_PER_DAY,
  MINUTES_PER_DAY,
  minutesOf,
  windowsProblem,
} from '@fullchair/domain';
import type { HoursWindow, Schedule, Service, Weekday } from '@fullchair/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { RowCard } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { TimeInput } from '@/components/moment-field';
import { OptionSheet } from '@/components/option-sheet';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { Problem } from '@/components/text';
import { TextButton } from '@/components/text-button';
import { Checkbox, SwitchRow } from '@/components/toggles';
import type { Bound } from '@/hooks/common/use-schema-form';
import { toggled } from '@/lib/lists';

const MONDAY_FIRST: Weekday[] = ['1', '2', '3', '4', '5', '6', '0'];

export const USUAL_HOURS: HoursWindow[] = [{ start: '09:00', end: '17:00' }];

function windowAfter(windows: HoursWindow[]): HoursWindow {
  const start = Math.min(minutesOf(windows.at(-1)?.end ?? '08:00') + 60, MINUTES_PER_DAY - 60);
  return { start: clockTime(start), end: clockTime(Math.min(start + 120, MINUTES_PER_DAY)) };
}

function DayHours({
  day,
  value: windows,
  onChange,
  onCopy,
}: Bound<HoursWindow[]> & { day: string; onCopy(): void }): ReactNode {
  const { t } = useTranslation();
  const edit = (index: number, changes: Partial<HoursWindow>): void =>
    onChange(windows.map((hours, at) => (at === index ? { ...hours, ...changes } : hours)));
  return (
    <View className={windows.length > 0 ? 'gap-2 pb-3' : ''}>
      <SwitchRow
        label={day}
        value={windows.length > 0}
        onChange={(isOn) => onChange(isOn ? USUAL_HOURS : [])}
      />
      {windows.map(({ start, end }, index) => (
        <View key={index} className="-mr-2 flex-row flex-wrap items-center justify-end">
          <View className="min-w-52 flex-1 flex-row gap-2">
            <View className="flex-1">
              <TimeInput
                label={t('services.opens', { day })}
                value={start}
                onChange={(time) => edit(index, { start: time })}
              />
            </View>
            <View className="flex-1">
              <TimeInput
                isEnd
                label={t('services.closes', { day })}
                value={end}
                onChange={(time) => edit(index, { end: time })}
              />
            </View>
          </View>
          <View className="w-[88px] flex-row justify-end">
            {index === 0 ? (
              <>
                <IconButton
                  label={t('services.addHours', { day })}
                  icon="add"
                  isDisabled={windows.length >= MAX_WINDOWS_PER_DAY}
                  onPress={() => onChange([...windows, windowAfter(windows)])}
                />
                <IconButton
                  label={t('services.copyDay', { day })}
                  icon="copy-outline"
                  onPress={onCopy}
                />
              </>
            ) : (
              <IconButton
                label={t('services.removeHours')}
                icon="close"
                color="muted"
                onPress={() => onChange(windows.filter((_, at) => at !== index))}
              />
            )}
          </View>
        </View>
      ))}
      <Problem>{windowsProblem(windows)}</Problem>
    </View>
  );
}

function CopyDaySheet({
  from,
  value: schedule,
  onChange,
  onClose,
}: Bound<Schedule> & { from: Weekday; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const others = MONDAY_FIRST.filter((weekday) => weekday !== from);
  const [targets, setTargets] = useState(others.filter((weekday) => schedule[weekday]?.length));
  const copy = (): void => {
    onChange({
      ...schedule,
      ...Object.fromEntries(targets.map((weekday) => [weekday, schedule[from]])),
    });
    onClose();
  };
  return (
    <Sheet
      title={t('services.copyDay', { day: t(`names.weekday.${from}`) })}
      onClose={onClose}
      footer={<Button label={t('services.copyHours')} onPress={copy} />}
    >
      <View>
        {others.map((weekday) => (
          <Checkbox
            key={weekday}
            label={t(`names.weekday.${weekday}`)}
            value={targets.includes(weekday)}
            onChange={() => setTargets(toggled(targets, weekday))}
          />
        ))}
      </View>
    </Sheet>
  );
}

export function HoursEditor({
  otherServices,
  ...hours
}: Bound<Schedule> & { otherServices: Service[] }): ReactNode {
  const { t } = useTranslation();
  const { value: schedule, onChange, error } = hours;
  const [copying, setCopying] = useState<Weekday | 'service'>();
  const close = (): void => setCopying(undefined);
  return (
    <Section
      title={t('services.hours')}
      action={
        otherServices.length > 0 && (
          <TextButton label={t('services.copyFrom')} onPress={() => setCopying('service')} />
        )
      }
    >
      <Problem>{error}</Problem>
      <RowCard>
        {MONDAY_FIRST.map((weekday) => (
          <DayHours
            key={weekday}
            day={t(`names.weekday.${weekday}`)}
            value={schedule[weekday] ?? []}
            onChange={(windows) => onChange({ ...schedule, [weekday]: windows })}
            onCopy={() => setCopying(weekday)}
          />
        ))}
      </RowCard>
      {copying === 'service' ? (
        <OptionSheet
          title={t('services.useHoursOf')}
          options={otherServices.map((service) => ({
            value: service.schedule,
            label: service.name,
          }))}
          onChange={onChange}
          onClose={close}
        />
      ) : (
        copying && <CopyDaySheet {...hours} from={copying} onClose={close} />
      )}
    </Section>
  );
}
