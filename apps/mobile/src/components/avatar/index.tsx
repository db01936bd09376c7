import { initials } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text';

const GROUNDS = ['bg-accentTint', 'bg-brandTint', 'bg-waitingTint'];

export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactNode {
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${GROUNDS[name.length % GROUNDS.length]}`}
      style={{ width: size, height: size }}
    >
      <Text variant={size > 56 ? 'heading' : 'subheading'} tone="brand" maxFontSizeMultiplier={1}>
        {initials(name)}
      </Text>
    </View>
  );
}
