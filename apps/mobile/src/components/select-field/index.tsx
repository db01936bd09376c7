import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/card';
import type { Option } from '@/components/chips';
import { Field, fieldBox } from '@/components/field';
import type { FieldProps } from '@/components/field';
import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { joinWithDots } from '@/lib/when';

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

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value?: NoInfer<Value>;
  onChange(value: NoInfer<Value>): void;
  onClose(): void;
}

export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowCard>
        {options.map((option, index) => (
          <Row
            key={index}
            title={option.label}
            detail={option.detail}
            icon={option.icon}
            trailing={option.value === value && <Icon name="checkmark" color="brand" />}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </RowCard>
    </Sheet>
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
