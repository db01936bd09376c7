import type { KeyboardEvent } from 'react';
import type { PressableProps } from 'react-native';

/** React Native for Web presses only buttons with Space, but people expect it on any choice. */
export function spaceKeyFor(role: PressableProps['role'], { disabled }: PressableProps): object {
  if (role === 'button' || disabled) return {};
  return {
    onKeyDown(event: KeyboardEvent<HTMLElement>): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      event.currentTarget.click();
    },
  };
}
