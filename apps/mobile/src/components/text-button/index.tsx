import type { ReactNode } from 'react';
import { Icon } from '@/components/icon';
import type { IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';

export function TextButton({
  label,
  icon,
  onPress,
}: {
  label: string;
  icon?: IconName;
  onPress(): unknown;
}): ReactNode {
  return (
    <Touchable
      onPress={() => onPress()}
      className="min-h-11 min-w-11 flex-row items-center gap-1 self-start"
    >
      {icon && <Icon name={icon} size={17} color="brand" />}
      <Text variant="strong" tone="brand" className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
