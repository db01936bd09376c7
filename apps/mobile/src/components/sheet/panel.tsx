import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PanResponder, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { ThemeScope } from '@/components/theme-scope';

export interface SheetProps extends PropsWithChildren {
  title: string;
  detail?: string;
  /** The sheet's buttons, which stay in sight while the rest scrolls. */
  footer?: ReactNode;
  onClose(): void;
}

const DISMISS_SWIPE_DISTANCE = 40;
function SheetHeader({ title, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { panHandlers } = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderTerminationRequest: () => false,
    onPanResponderRelease(_event, { dy }) {
      if (dy > DISMISS_SWIPE_DISTANCE) onClose();
    },
  });
  return (
    <View {...panHandlers} className="web:touch-none web:select-none">
      <View className="mt-2.5 h-1 w-10 self-center rounded-full bg-outline" />
      <View className="flex-row items-center gap-2 pl-6 pr-3 pt-2">
        <Text variant="heading" role="heading" className="flex-1">
          {title}
        </Text>
        <IconButton label={t('common.close')} icon="close" color="muted" onPress={onClose} />
      </View>
    </View>
  );
}

export function SheetPanel({
  title,
  detail,
  footer,
  onClose,
  isHidden,
  children,
}: SheetProps & { isHidden?: boolean }): ReactNode {
  const { bottom } = useSafeAreaInsets();

  return (
    <ThemeScope
      className={`w-full max-w-column shrink self-center rounded-t-[28px] bg-raised ${isHidden ? 'hidden' : ''}`}
    >
      <SheetHeader title={title} onClose={onClose} />
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
        <View className="gap-4 px-6 py-1">
          {detail ? <Text tone="muted">{detail}</Text> : null}
          {children}
        </View>
      </ScrollView>
      <View className="gap-1 px-6 pt-3" style={{ paddingBottom: Math.max(bottom, 16) }}>
        {footer}
      </View>
    </ThemeScope>
  );
}
