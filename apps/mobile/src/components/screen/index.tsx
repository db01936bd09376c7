import { use } from 'react';
import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import type { ScrollViewProps } from 'react-native';
import type { ScrollViewContainer } from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '@/components/offline-banner';
import { InTabs, TAB_BAR_ROOM } from '@/components/tab-layout';
import { Text } from '@/components/text';
import { BackButton } from './back-button';

interface ScreenProps extends PropsWithChildren {
  title?: string;
  /** Opposite the back arrow, or beside a tab's title. */
  action?: ReactNode;
  /** Above a tab's title. */
  eyebrow?: ReactNode;
  /** Null leaves no way back. */
  onBack?: (() => void) | null;
}

function TabHeader({ title, action, eyebrow }: ScreenProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3 px-6 pb-3 pt-6">
      <View className="flex-1">
        {eyebrow}
        <Text variant="title" role="heading" numberOfLines={2}>
          {title}
        </Text>
      </View>
      {action}
    </View>
  );
}

function StackHeader({ title, action, onBack }: ScreenProps): ReactNode {
  return (
    <View className="min-h-16 flex-row items-center px-3 pt-2">
      <View className="min-w-11">{onBack !== null && <BackButton onBack={onBack} />}</View>
      <View className="flex-1">
        {title ? (
          <Text variant="subheading" role="heading" numberOfLines={1} className="text-center">
            {title}
          </Text>
        ) : null}
      </View>
      <View className="min-w-11">{action}</View>
    </View>
  );
}

export function Screen({ children, ...header }: ScreenProps): ReactNode {
  const isTab = use(InTabs);
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: useSafeAreaInsets().top }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <OfflineBanner />
        {isTab ? <TabHeader {...header} /> : <StackHeader {...header} />}
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** Room under scrolling content, so that its end clears the home bar and any tab bar. */
export function useBottomRoom(): number {
  return useSafeAreaInsets().bottom + (use(InTabs) ? TAB_BAR_ROOM : 24);
}

interface BodyProps extends PropsWithChildren, Pick<ScrollViewProps, 'onLayout'> {
  ref?: Ref<ScrollView>;
  /** Replaces `ScrollView`, for content with a nested reorderable list. */
  container?: typeof ScrollViewContainer;
}

export function Body({ container, children, ...scrollProps }: BodyProps): ReactNode {
  const paddingBottom = useBottomRoom();
  const Container = container ?? ScrollView;
  return (
    <Container
      {...scrollProps}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
    >
      <View className="grow gap-5 px-6 pt-1">{children}</View>
    </Container>
  );
}

/** Pins a screen's main action within reach of a thumb. */
export function Footer({ children }: PropsWithChildren): ReactNode {
  return (
    <View
      className="gap-1.5 border-t border-divider bg-page px-6 pt-3"
      style={{ paddingBottom: Math.max(useSafeAreaInsets().bottom, 20) }}
    >
      {children}
    </View>
  );
}
