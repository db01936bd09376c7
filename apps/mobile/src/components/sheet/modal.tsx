import { useEffect, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, Pressable, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface SheetModalProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

// UIKit ignores a modal that is presented while the previous one is still being dismissed.
const IOS_PRESENTATION_DELAY_MS = 60;

function useIsPresentable(): boolean {
  const [isPresentable, setPresentable] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    const timer = setTimeout(() => setPresentable(true), IOS_PRESENTATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isPresentable;
}

export function SheetModal({ title, onClose, children }: SheetModalProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const timing = useReducedMotion() ? 1 : 220;

  return (
    <Modal
      isVisible={useIsPresentable()}
      aria-label={title}
      statusBarTranslucent
      // Without these, the backdrop keeps its size when the window is resized.
      deviceWidth={width}
      deviceHeight={height}
      backdropOpacity={0.45}
      customBackdrop={
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="flex-1 bg-black" />
      }
      animationInTiming={timing}
      backdropTransitionInTiming={timing}
      onBackButtonPress={onClose}
      style={{ margin: 0, paddingTop: top + 32, justifyContent: 'flex-end' }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flexShrink: 1, pointerEvents: 'box-none' }}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}
