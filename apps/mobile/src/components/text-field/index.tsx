import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import { Field, fieldBox } from '@/components/field';
import type { FieldProps } from '@/components/field';
import { Text } from '@/components/text';
import { useColors } from '@/hooks/common/use-colors';
import type { Bound } from '@/hooks/common/use-schema-form';

export interface TextFieldProps
  extends FieldProps, Bound<string>, Omit<TextInputProps, 'value' | 'onChange'> {
  prefix?: string;
  suffix?: string;
  trailing?: ReactNode;
}

/** The bare input that every field is built on. */
export function BareInput({ className = '', ...props }: TextInputProps): ReactNode {
  return (
    <TextInput
      placeholderTextColor={useColors().muted}
      maxFontSizeMultiplier={2}
      // The built CSS reset greys an empty field's caret, so `placeholder-shown` restores it.
      className={`min-w-0 flex-1 py-3 font-sans text-control text-ink web:outline-none web:placeholder-shown:text-ink ${className}`}
      {...props}
    />
  );
}

export const FOCUS_RING = 'web:outline-2 web:outline-brand web:focus-within:outline';

export function TextField({
  label,
  hint,
  error,
  className,
  prefix,
  suffix,
  trailing,
  onChange,
  ...input
}: TextFieldProps): ReactNode {
  return (
    <Field {...{ label, hint, error, className }}>
      <View className={`flex-row items-center gap-1 ${fieldBox(error)} ${FOCUS_RING}`}>
        {prefix ? <Text tone="muted">{prefix}</Text> : null}
        <BareInput
          aria-label={label}
          onChangeText={onChange}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={input.multiline ? 'min-h-28 web:[field-sizing:content]' : ''}
          {...input}
        />
        {suffix ? <Text tone="muted">{suffix}</Text> : null}
        {trailing}
      </View>
    </Field>
  );
}
