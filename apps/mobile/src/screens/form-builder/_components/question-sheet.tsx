import { FIELD_TYPES, formField } from '@fullchair/domain';
import type { FormField } from '@fullchair/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { ChipField, optionsFrom } from '@/components/chips';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { SwitchRow } from '@/components/toggles';
import { useSchemaForm } from '@/hooks/common/use-schema-form';

interface QuestionSheetProps {
  initial: FormField;
  onSave(field: FormField): void;
  onRemove?(): void;
  onClose(): void;
}

export function QuestionSheet({
  initial,
  onSave,
  onRemove,
  onClose,
}: QuestionSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(formField, initial);
  const [lines, setLines] = useState(initial.options.join('\n'));
  const options = form.field('options');
  const typeOptions = (text: string): void => {
    setLines(text);
    options.onChange(
      text
        .split('\n')
        .map((line) => line.trim())
        .filter(Boolean),
    );
  };
  const footer = (
    <>
      <Button label={t('common.done')} onPress={form.submit(onSave)} />
      {onRemove && (
        <Button look="quietDestructive" label={t('forms.removeQuestion')} onPress={onRemove} />
      )}
    </>
  );
  return (
    <Sheet
      title={onRemove ? t('forms.editQuestion') : t('forms.newQuestion')}
      hasChanges={form.isDirty}
      footer={footer}
      onClose={onClose}
    >
      <TextField label={t('forms.question')} {...form.field('label')} />
      <ChipField
        label={t('forms.answerType')}
        options={optionsFrom(FIELD_TYPES, (type) => t(`names.fieldType.${type}`))}
        {...form.field('type')}
      />
      {form.values.type === 'choice' && (
        <TextField
          multiline
          label={t('forms.choices')}
          value={lines}
          onChange={typeOptions}
          error={options.error}
        />
      )}
      <SwitchRow label={t('forms.required')} {...form.field('required')} />
    </Sheet>
  );
}
