import { MAX_FORM_FIELDS } from '@fullchair/domain';
import type { FormField } from '@fullchair/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';
import { RowCard } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/row';
import { Section } from '@/components/section';
import { Problem } from '@/components/text';
import { TextButton } from '@/components/text-button';
import type { Bound } from '@/hooks/common/use-schema-form';
import { joinWithDots } from '@/lib/text';
import { QuestionSheet } from './question-sheet';

export function QuestionList({ value: questions, onChange, error }: Bound<FormField[]>): ReactNode {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<FormField>();
  const isListed = questions.some(({ id }) => id === editing?.id);
  const finish = (next: FormField[]): void => {
    onChange(next);
    setEditing(undefined);
  };
  const add = (): void =>
    setEditing({ id: `q${randomUUID()}`, label: '', type: 'text', required: false, options: [] });

  return (
    <Section
      title={t('forms.questions')}
      action={
        questions.length < MAX_FORM_FIELDS && (
          <TextButton icon="add" label={t('common.add')} onPress={add} />
        )
      }
    >
      <Problem>{error}</Problem>
      <RowCard>
        {questions.map((question, index) => (
          <View key={question.id} className="-mr-3 flex-row items-center">
            <View className="flex-1">
              <Row
                title={question.label}
                detail={joinWithDots(
                  t(`names.fieldType.${question.type}`),
                  question.required && t('forms.required'),
                )}
                trailing={false}
                onPress={() => setEditing(question)}
              />
            </View>
            <IconButton
              label={t('common.moveUp')}
              icon="arrow-up"
              isDisabled={index === 0}
              onPress={() => onChange(reorderItems(questions, index, index - 1))}
            />
            <IconButton
              label={t('common.moveDown')}
              icon="arrow-down"
              isDisabled={index === questions.length - 1}
              onPress={() => onChange(reorderItems(questions, index, index + 1))}
            />
          </View>
        ))}
      </RowCard>
      {editing && (
        <QuestionSheet
          initial={editing}
          onSave={(saved) =>
            finish(
              isListed
                ? questions.map((question) => (question.id === saved.id ? saved : question))
                : [...questions, saved],
            )
          }
          onRemove={
            isListed ? () => finish(questions.filter(({ id }) => id !== editing.id)) : undefined
          }
          onClose={() => setEditing(undefined)}
        />
      )}
    </Section>
  );
}
