import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text';

export function Section({
  title,
  action,
  children,
}: PropsWithChildren<{ title: string; action?: ReactNode }>): ReactNode {
  return (
    <View className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <Text variant="heading" role="heading" aria-level={2} className="flex-1">
          {title}
        </Text>
        <View className="-my-2.5">{action}</View>
      </View>
      {children}
    </View>
  );
}
