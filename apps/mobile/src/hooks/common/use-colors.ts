import { DARK_COLORS, LIGHT_COLORS } from '@fullchair/domain';
import type { ColorName } from '@fullchair/domain';
import { useDarkMode } from './use-dark-mode';

export function useColors(): Record<ColorName, string> {
  return useDarkMode() ? DARK_COLORS : LIGHT_COLORS;
}
