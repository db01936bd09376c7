import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { PressableProps } from 'react-native';
import { spaceKeyFor } from './space-key';

interface TouchableProps extends PressableProps {
  /** Needed unless the text inside says what it does. */
  label?: string;
}

export function Touchable({
  label,
  role = 'button',
  className = '',
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={`active:opacity-60 ${className}`}
      {...spaceKeyFor(role, props)}
      {...props}
    />
  );
}
