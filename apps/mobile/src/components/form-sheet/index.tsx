import type { PropsWithChildren, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Sheet } from '@/components/sheet';
import { SubmitButton } from '@/components/submit-button';
import type { SubmitButtonProps } from '@/components/submit-button';

interface FormSheetProps<Values extends FieldValues>
  extends SubmitButtonProps<Values>, PropsWithChildren {
  title: string;
  onClose(): void;
}

export function FormSheet<Values extends FieldValues>({
  title,
  onClose,
  children,
  ...submit
}: FormSheetProps<Values>): ReactNode {
  return (
    <Sheet
      title={title}
      hasChanges={submit.form.isDirty}
      footer={<SubmitButton {...submit} />}
      onClose={onClose}
    >
      {children}
    </Sheet>
  );
}
