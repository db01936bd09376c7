import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import type { IconName } from '@/components/icon';
import { Text } from '@/components/text';

export const TINTS = {
  good: 'bg-goodTint',
  waiting: 'bg-waitingTint',
  bad: 'bg-badTint',
  brand: 'bg-brandTint',
  accent: 'bg-accentTint',
  muted: 'bg-panel',
};

export type Tint = keyof typeof TINTS;

export function Badge({
  label,
  tint,
  icon,
}: {
  label: string;
  tint: Tint;
  icon?: IconName;
}): ReactNode {
  return (
    <View className={`flex-row items-center gap-1 rounded-[10px] px-2.5 py-1 ${TINTS[tint]}`}>
      {icon && <Icon name={icon} size={12} color={tint} />}
      <Text variant="tag" tone={tint}>
        {label}
      </Text>
    </View>
  );
}

export function Count({ value }: { value: number }): ReactNode {
  return (
    <View className="min-w-[18px] items-center rounded-full bg-accent px-1 py-px">
      <Text variant="tag" tone="page" maxFontSizeMultiplier={1.1}>
        {Math.min(value, 99)}
      </Text>
    </View>
  );
}
