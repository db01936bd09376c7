import { formatDate } from '@fullchair/domain';
import type { FormResponse } from '@fullchair/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/card';
import { FormAnswers } from '@/components/form-answers';
import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';

/** A list of forms. An answered one opens its answers, and any other goes to `onFill`. */
export function FormList({
  forms,
  onFill,
}: {
  forms: FormResponse[];
  onFill?(form: FormResponse): void;
}): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState<FormResponse>();
  const describeStatus = ({ kind, answeredAt }: FormResponse): string => {
    if (!answeredAt) return kind === 'consent' ? t('forms.notSigned') : t('forms.notAnswered');
    const date = formatDate(answeredAt, 'full');
    return kind === 'consent' ? t('forms.signedOn', { date }) : t('forms.answeredOn', { date });
  };
  const getPressHandler = (form: FormResponse): (() => void) | undefined => {
    if (form.answeredAt) return form.answers ? () => setOpen(form) : undefined;
    return onFill && (() => onFill(form));
  };
  return (
    <>
      <RowCard>
        {forms.map((form) => (
          <Row
            key={form.id}
            icon={form.answeredAt ? 'checkmark-circle' : 'create-outline'}
            title={form.name}
            detail={describeStatus(form)}
            onPress={getPressHandler(form)}
          />
        ))}
      </RowCard>
      {open && (
        <Sheet title={open.name} detail={describeStatus(open)} onClose={() => setOpen(undefined)}>
          <FormAnswers form={open} />
        </Sheet>
      )}
    </>
  );
}
