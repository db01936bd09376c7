import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ActionButton } from '@/components/action-button';
import type { MutationState } from '@/components/action-button';
import type { SchemaForm } from '@/hooks/common/use-schema-form';

export interface SubmitButtonProps<Values extends FieldValues> {
  label: string;
  form: SchemaForm<Values>;
  mutation: MutationState;
  onSubmit(values: NoInfer<Values>): unknown;
}

/** Validates `form` and submits it. An invalid field, which may be scrolled away, is reported here. */
export function SubmitButton<Values extends FieldValues>({
  form,
  onSubmit,
  ...button
}: SubmitButtonProps<Values>): ReactNode {
  return <ActionButton {...button} problem={form.problem} onPress={form.submit(onSubmit)} />;
}
