import { formatPrice, parseMoney } from '@fullchair/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { TextField } from '@/components/text-field';
import type { TextFieldProps } from '@/components/text-field';
import type { Bound } from '@/hooks/common/use-schema-form';

type NumberFieldProps = Omit<TextFieldProps, keyof Bound<string>> &
  Bound<number> & {
    /** An empty field means 0. */
    isOptional?: boolean;
  };

interface Notation {
  read(typed: string): number;
  write(value: number): string;
}

/** Keeps the text as it is typed, and reports its number, or NaN while it is none. */
function NotatedField({
  value,
  onChange,
  read: readNumber,
  write,
  isOptional,
  ...field
}: NumberFieldProps & Notation): ReactNode {
  const [typed, setTyped] = useState('');
  const read = (text: string): number => (isOptional && text.trim() === '' ? 0 : readNumber(text));
  const change = (text: string): void => {
    setTyped(text);
    onChange(read(text));
  };
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      placeholder={isOptional ? '0' : undefined}
      {...field}
      value={Object.is(read(typed), value) ? typed : write(value)}
      onChange={change}
    />
  );
}

const PLAIN: Notation = {
  read: (typed) => (/^\d+[.,]?\d*$/.test(typed.trim()) ? Number(typed.replace(',', '.')) : NaN),
  write: String,
};

const DOLLARS: Notation = {
  read: (typed) => parseMoney(typed) ?? NaN,
  write: (cents) => formatPrice(cents).slice(1),
};

export function NumberField(props: NumberFieldProps): ReactNode {
  return <NotatedField {...props} {...PLAIN} />;
}

/** Typed in dollars, and valued in cents. */
export function MoneyField(props: NumberFieldProps): ReactNode {
  return <NotatedField prefix="$" {...props} {...DOLLARS} />;
}
