import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { IconButton } from '@/components/icon-button';
import { goBack } from '@/lib/navigation';

/** With `onBack`, Android's system Back does the same as this button. */
export function BackButton({ onBack }: { onBack?(): void }): ReactNode {
  const { t } = useTranslation();

  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );

  return <IconButton label={t('common.back')} icon="arrow-back" onPress={onBack ?? goBack} />;
}
