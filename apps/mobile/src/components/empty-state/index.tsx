import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import type { ButtonProps } from '@/components/button';
import { Glyph } from '@/components/glyph';
import type { GlyphName } from '@/components/glyph';
import { Icon } from '@/components/icon';
import type { IconName } from '@/components/icon';
import { Text } from '@/components/text';

interface EmptyStateProps extends PropsWithChildren {
  glyph?: GlyphName;
  /** Replaces `glyph` in states where its image could not be fetched. */
  icon?: IconName;
  title: string;
  detail?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function EmptyState({
  glyph,
  icon,
  title,
  detail,
  action,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-2 px-4 py-8">
      <View className="mb-2 size-20 items-center justify-center rounded-b-card rounded-t-[40px] bg-brandTint">
        {glyph && <Glyph name={glyph} size={38} />}
        {icon && <Icon name={icon} size={38} color="brand" />}
      </View>
      <Text variant="heading" role="heading" aria-level={2} className="text-center">
        {title}
      </Text>
      {detail ? (
        <Text tone="muted" className="text-center">
          {detail}
        </Text>
      ) : null}
      {action && <Button {...action} isSmall className="mt-3" />}
      {children}
    </View>
  );
}
