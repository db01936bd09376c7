import type { PressableProps } from 'react-native';

export function spaceKeyFor(_role: PressableProps['role'], _props: PressableProps): object {
  return {};
}
