import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { TINTS } from '@/components/badge';
import type { Tint } from '@/components/badge';
import { Icon } from '@/components/icon';
import type { IconName } from '@/components/icon';
import { Hint, Text } from '@/components/text';
import { Touchable } from '@/components/touchable';

interface NoticeProps extends PropsWithChildren {
  tint: Tint;
  icon: IconName;
  title: string;
  detail?: string;
  onPress?(): void;
}

export function Notice({ tint, icon, title, detail, onPress, children }: NoticeProps): ReactNode {
  const Box = onPress ? Touchable : View;
  return (
    <Box onPress={onPress} className={`gap-3 rounded-card px-4 py-3.5 ${TINTS[tint]}`}>
      <View className="flex-row items-center gap-3">
        <Icon name={icon} size={22} color={tint} />
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          {detail ? <Hint>{detail}</Hint> : null}
        </View>
        {onPress && <Icon name="chevron-forward" size={18} />}
      </View>
      {children}
    </Box>
  );
}
