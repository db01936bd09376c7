import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';

export function Pager({
  title,
  onStep,
  isAtEnd,
}: {
  title: string;
  onStep(by: -1 | 1): void;
  isAtEnd?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="-mx-3 -my-2 flex-row items-center">
      <IconButton label={t('common.previous')} icon="chevron-back" onPress={() => onStep(-1)} />
      <Text variant="strong" className="flex-1 text-center">
        {title}
      </Text>
      <IconButton
        label={t('common.next')}
        icon="chevron-forward"
        isDisabled={isAtEnd}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
