import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Hint, Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { Bound } from '@/hooks/common/use-schema-form';

interface ToggleProps extends Bound<boolean> {
  label: string;
  detail?: string;
}

export function SwitchRow({ label, detail, value, onChange }: ToggleProps): ReactNode {
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="min-h-12 flex-row items-center gap-4 py-2"
    >
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {detail ? <Hint>{detail}</Hint> : null}
      </View>
      <View
        className={`w-12 rounded-full p-0.5 ${value ? 'items-end bg-brand' : 'items-start bg-field'}`}
      >
        <View className="size-6 rounded-full bg-page" />
      </View>
    </Touchable>
  );
}

export function Checkbox({ label, value, onChange }: ToggleProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center gap-2.5"
    >
      <View
        className={`size-[22px] items-center justify-center rounded-md border-[1.5px] ${value ? 'border-brand bg-brand' : 'border-field'}`}
      >
        {value && <Icon name="checkmark" size={16} color="onBrand" />}
      </View>
      <Text variant="small" className="flex-1">
        {label}
      </Text>
    </Touchable>
  );
}
