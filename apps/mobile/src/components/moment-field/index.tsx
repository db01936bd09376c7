import type { ReactNode } from 'react';
import { Field } from '@/components/field';
import type { FieldProps } from '@/components/field';
import type { Bound } from '@/hooks/common/use-schema-form';
import { MomentPicker } from './picker';

type MomentFieldProps = FieldProps & Bound<string>;

export function DateField({ value, onChange, ...field }: MomentFieldProps): ReactNode {
  return (
    <Field {...field}>
      <MomentPicker mode="date" {...{ ...field, value, onChange }} />
    </Field>
  );
}

/** As an end, midnight is the end of the day, "24:00". */
export function TimeInput({
  value,
  onChange,
  isEnd,
  ...input
}: Bound<string> & { label: string; isEnd?: boolean }): ReactNode {
  return (
    <MomentPicker
      mode="time"
      {...input}
      value={value === '24:00' ? '00:00' : value}
      onChange={(time) => onChange(isEnd && time === '00:00' ? '24:00' : time)}
    />
  );
}

export function TimeField(props: MomentFieldProps & { isEnd?: boolean }): ReactNode {
  return (
    <Field {...props}>
      <TimeInput {...props} />
    </Field>
  );
}
