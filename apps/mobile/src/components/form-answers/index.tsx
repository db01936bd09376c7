import { formatDate } from '@fullchair/domain';
import type { FormResponse } from '@fullchair/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowCard } from '@/components/card';
import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { Signature } from '@/components/signature';
import { Hint, Text } from '@/components/text';

export function FormAnswers({
  form: { intro, fields, answers },
}: {
  form: FormResponse;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      {intro ? <Text variant="small">{intro}</Text> : null}
      {fields.map(({ id, label, type }) => {
        const answer = answers?.[id];
        return (
          <View key={id}>
            <Hint>{label}</Hint>
            {answer && type === 'signature' ? (
              <Signature label={label} value={answer} />
            ) : (
              <Text>{answer || t('forms.noAnswer')}</Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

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
  const stateOf = ({ kind, answeredAt }: FormResponse): string => {
    if (!answeredAt) return kind === 'consent' ? t('forms.notSigned') : t('forms.notAnswered');
    const date = formatDate(answeredAt, 'full');
    return kind === 'consent' ? t('forms.signedOn', { date }) : t('forms.answeredOn', { date });
  };
  const actionOn = (form: FormResponse): (() => void) | undefined => {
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
            detail={stateOf(form)}
            onPress={actionOn(form)}
          />
        ))}
      </RowCard>
      {open && (
        <Sheet title={open.name} detail={stateOf(open)} onClose={() => setOpen(undefined)}>
          <FormAnswers form={open} />
        </Sheet>
      )}
    </>
  );
}
