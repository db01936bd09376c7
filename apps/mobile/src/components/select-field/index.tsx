import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, fieldBox } from '@/components/field';
import type { FieldProps } from '@/components/field';
import { Icon } from '@/components/icon';
import type { OptionSheetProps } from '@/components/option-sheet';
import { OptionSheet } from '@/components/option-sheet';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { joinWithDots } from '@/lib/text';

/** A field that opens something to pick from. */
export function PickerField({
  text,
  onPress,
  ...field
}: FieldProps & { text: string | undefined; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Field {...field}>
      <Touchable
        label={joinWithDots(field.label, text)}
        onPress={onPress}
        className={`flex-row items-center gap-2 py-2 ${fieldBox(field.error)}`}
      >
        <Text tone={text ? 'ink' : 'muted'} className="flex-1">
          {text || t('common.choose')}
        </Text>
        <Icon name="chevron-down" size={17} color="muted" />
      </Touchable>
    </Field>
  );
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...field
}: FieldProps & Omit<OptionSheetProps<Value>, 'title' | 'onClose'>): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        text={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={field.label}
          {...{ options, value, onChange }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
