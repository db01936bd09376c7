import { formatDate } from '@fullchair/domain';
import type { Note } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/text';
import { joinWithDots } from '@/lib/text';

export function NoteCard({ note: { text, at, isPinned, isFormula } }: { note: Note }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className={`gap-1 rounded-control px-4 py-3 ${isFormula ? 'bg-accentTint' : 'bg-panel'}`}>
      <Text variant="tag" tone={isFormula ? 'accent' : 'muted'}>
        {joinWithDots(
          isPinned && t('clients.pinned'),
          isFormula && t('clients.formula'),
          formatDate(at, 'full'),
        )}
      </Text>
      <Text>{text}</Text>
    </View>
  );
}
