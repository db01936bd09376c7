import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';

export function SuccessMark({ title, detail }: { title: string; detail: string }): ReactNode {
  return (
    <View className="items-center gap-1.5 pb-1">
      {/* Reanimated skips this for people who ask for reduced motion. */}
      <Animated.View entering={ZoomIn.duration(280)}>
        <View className="mb-2 size-[72px] items-center justify-center rounded-b-card rounded-t-[36px] bg-hero">
          <Icon name="checkmark" size={38} color="accentOnBrand" />
        </View>
      </Animated.View>
      <Text variant="title" role="heading" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {detail}
      </Text>
    </View>
  );
}
