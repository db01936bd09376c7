import type { ReactNode } from 'react';
import { View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import type { MessageComponentProps } from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useAnnouncement } from '@/hooks/common/use-announcement';

function Toast({ message: { message, type } }: MessageComponentProps): ReactNode {
  const isFailure = type === 'danger';
  useAnnouncement(message);

  return (
    <View
      role="alert"

      className={`mx-4 flex-row items-center gap-2.5 rounded-control px-4 py-3.5 ${isFailure ? 'bg-bad' : 'bg-ink'}`}
      style={{ marginTop: useSafeAreaInsets().top + 8 }}
    >
      <Icon name={isFailure ? 'alert-circle' : 'checkmark-circle'} color="page" />
      <Text variant="strong" tone="page" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

export function ToastHost(): ReactNode {
  return (
    <FlashMessage
      position="top"
      duration={3000}
      animated={!useReducedMotion()}
      MessageComponent={Toast}
    />
  );
}
