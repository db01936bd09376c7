import type { ReactNode } from 'react';
import { View } from 'react-native';

export function ProgressBar({ label, share }: { label: string; share: number }): ReactNode {
  const percent = Math.round(100 * share);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      className="h-2.5 self-stretch rounded-full bg-panel"
    >
      <View className="h-full min-w-2.5 rounded-full bg-brand" style={{ width: `${percent}%` }} />
    </View>
  );
}
