import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from '@/components/icon';
import type { IconName } from '@/components/icon';
import { Text } from '@/components/text';
import type { Tone } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useColors } from '@/hooks/common/use-colors';

const LOOKS = {
  primary: { box: 'bg-brand', tone: 'onBrand' },
  outline: { box: 'border border-outline', tone: 'ink' },
  quiet: { box: '', tone: 'brand' },
  destructive: { box: 'bg-bad', tone: 'page' },
  quietDestructive: { box: '', tone: 'bad' },
  onHero: { box: 'bg-onHero', tone: 'hero' },
  outlineOnHero: { box: 'border border-field', tone: 'onHero' },
  closed: { box: 'bg-panel', tone: 'muted' },
} satisfies Record<string, { box: string; tone: Tone }>;

export interface ButtonProps {
  label: string;
  onPress(): unknown;
  look?: Exclude<keyof typeof LOOKS, 'closed'>;
  icon?: IconName;
  isSmall?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  look = 'primary',
  icon,
  isSmall,
  isBusy,
  isDisabled,
  className = '',
}: ButtonProps): ReactNode {
  const { box, tone } = LOOKS[isDisabled ? 'closed' : look];
  const colors = useColors();
  const size = isSmall || look.startsWith('quiet') ? 'min-h-11 px-4' : 'min-h-14 px-5';
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      className={`flex-row items-center justify-center gap-2 rounded-[28px] py-2 ${size} ${box} ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} color={tone} size={isSmall ? 17 : 20} />
      )}
      <Text variant={isSmall ? 'label' : 'control'} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
