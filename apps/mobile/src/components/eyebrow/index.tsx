import type { ReactNode } from 'react';
import { Icon } from '@/components/icon';
import type { IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { joinWithDots } from '@/lib/text';

/** A small control above a tab's title, which opens a choice. */
export function Eyebrow({
  icon,
  label,
  hint,
  onPress,
}: {
  icon: IconName;
  label: string;
  hint: string;
  onPress(): void;
}): ReactNode {
  return (
    <Touchable
      label={joinWithDots(label, hint)}
      onPress={onPress}
      className="z-10 -mb-2 -mt-3 min-h-11 flex-row items-center gap-1 self-start"
    >
      <Icon name={icon} size={16} color="brand" />
      <Text variant="label" className="shrink">
        {label}
      </Text>
      <Icon name="chevron-down" size={14} />
    </Touchable>
  );
}
