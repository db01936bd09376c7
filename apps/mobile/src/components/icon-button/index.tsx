import type { ColorName } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { Icon } from '@/components/icon';
import type { IconName } from '@/components/icon';
import { Touchable } from '@/components/touchable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress(): unknown;
  color?: ColorName;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  label,
  icon,
  onPress,
  color = 'brand',
  isDisabled,
  className = '',
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      className={`size-11 items-center justify-center rounded-full ${className}`}
    >
      <Icon name={icon} size={22} color={isDisabled ? 'outline' : color} />
    </Touchable>
  );
}
