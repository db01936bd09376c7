import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Field } from '@/components/field';
import { Icon } from '@/components/icon';
import type { IconName } from '@/components/icon';
import { Hint, Text } from '@/components/text';
import { Touchable } from '@/components/touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
}

export function optionsFrom<Value>(
  values: readonly Value[],
  labelOf: (value: Value) => string,
): Option<Value>[] {
  return values.map((value) => ({ value, label: labelOf(value) }));
}

export function toRecordOptions(records: { id: string; name: string }[]): Option<string>[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}

interface ChipProps extends Omit<Option<unknown>, 'value'> {
  isSelected: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox';
  className?: string;
}

export function Chip({
  label,
  detail,
  icon,
  isSelected,
  onPress,
  role = 'radio',
  className = 'px-3',
}: ChipProps): ReactNode {
  const tone = isSelected ? 'brand' : 'ink';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-11 min-w-11 items-center justify-center rounded-chip border py-2 ${isSelected ? 'border-brand bg-brandTint' : 'border-outline'} ${className}`}
    >
      <View className="flex-row items-center gap-1.5">
        {icon && <Icon name={icon} size={17} color={tone} />}
        <Text variant="label" tone={tone} className="shrink text-center">
          {label}
        </Text>
      </View>
      {detail ? <Hint>{detail}</Hint> : null}
    </Touchable>
  );
}

interface ChipsProps<Value> {
  label: string;
  options: Option<Value>[];
  value: NoInfer<Value> | undefined;
  onChange(value: NoInfer<Value>): void;
  /** `scroll` runs to the screen's edges. */
  layout?: 'wrap' | 'fill' | 'scroll';
}

/** One choice among a few. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  layout = 'wrap',
}: ChipsProps<Value>): ReactNode {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-2 ${layout === 'scroll' ? 'px-6 py-0.5' : 'flex-wrap'}`}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          {...option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          className={layout === 'fill' ? 'flex-auto px-2' : 'max-w-full px-3'}
        />
      ))}
    </View>
  );
  if (layout !== 'scroll') return group;
  return (
    <View className="-mx-6">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {group}
      </ScrollView>
    </View>
  );
}

export function ChipField<Value>({
  error,
  ...chips
}: ChipsProps<Value> & { error?: string }): ReactNode {
  return (
    <Field label={chips.label} error={error}>
      <Chips {...chips} />
    </Field>
  );
}
