import { vars } from 'nativewind';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '@/hooks/common/use-colors';

/** Gives the colour classes inside it their values. A modal needs its own, being outside the root. */
export function ThemeScope({
  className,
  children,
}: PropsWithChildren<{ className: string }>): ReactNode {
  const variables = Object.entries(useColors()).map(([name, value]) => [`--${name}`, value]);
  return (
    <View className={className} style={vars(Object.fromEntries(variables))}>
      {children}
    </View>
  );
}
