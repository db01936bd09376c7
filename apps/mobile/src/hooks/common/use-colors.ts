import { DARK_COLORS, LIGHT_COLORS } from '@fullchair/domain';
import type { ColorName } from '@fullchair/domain';
import { useColorScheme } from 'react-native';

export function useColors(): Record<ColorName, string> {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
