import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useColors } from '@/hooks/common/use-colors';

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({
  name,
  size = 20,
  color = 'ink',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
