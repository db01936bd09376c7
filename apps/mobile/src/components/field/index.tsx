import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Hint, Problem, Text } from '@/components/text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

export function fieldBox(error?: string): string {
  return `min-h-[52px] rounded-control border px-4 ${error ? 'border-bad' : 'border-field'}`;
}

/** A lasting label over a control, with its hint or error underneath. */
export function Field({
  label,
  hint,
  error,
  className = '',
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? <Problem>{error}</Problem> : hint ? <Hint>{hint}</Hint> : null}
    </View>
  );
}
