import { designQuote, DURATION_MINUTES, MAX_LENGTHS } from '@fullchair/domain';
import type { DesignRequest, Service } from '@fullchair/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/action-button';
import { toRecordOptions } from '@/components/chips';
import { FormSheet } from '@/components/form-sheet';
import { MoneyField } from '@/components/number-field';
import { SelectField } from '@/components/select-field';
import { Sheet } from '@/components/sheet';
import { MinutesStepper } from '@/components/stepper';
import { TextField } from '@/components/text-field';
import { useSchemaForm } from '@/hooks/common/use-schema-form';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';

interface AnswerProps {
  design: DesignRequest;
  onClose(): void;
}

export function QuoteSheet({
  design: { id, quote, reply },
  services,
  onClose,
}: AnswerProps & { services: Service[] }): ReactNode {
  const { t } = useTranslation();
  const serviceId =
    (services.find(({ category }) => category === 'custom') ?? services[0])?.id ?? '';
  const form = useSchemaForm(designQuote, {
    priceCents: NaN,
    depositCents: NaN,
    durationMin: 120,
    ...quote,
    serviceId,
    reply,
  });
  const send = useApiMutation('quoteDesign', { onSuccess: onClose });
  return (
    <FormSheet
      title={t('designs.yourQuote')}
      label={t('designs.sendQuote')}
      form={form}
      mutation={send}
      onSubmit={(terms) => send.mutateAsync({ id, ...terms })}
      onClose={onClose}
    >
      <View className="flex-row gap-3">
        <MoneyField className="flex-1" label={t('services.price')} {...form.field('priceCents')} />
        <MoneyField
          className="flex-1"
          label={t('services.deposit')}
          {...form.field('depositCents')}
        />
      </View>
      <MinutesStepper
        label={t('services.length')}
        range={DURATION_MINUTES}
        {...form.field('durationMin')}
      />
      <SelectField
        label={t('designs.bookedAs')}
        hint={t('designs.bookedAsHint')}
        options={toRecordOptions(services)}
        {...form.field('serviceId')}
      />
      <TextField multiline label={t('designs.note')} {...form.field('reply')} />
    </FormSheet>
  );
}

export function DeclineSheet({ design: { id }, onClose }: AnswerProps): ReactNode {
  const { t } = useTranslation();
  const [reply, setReply] = useState('');
  const decline = useApiMutation('declineDesign', { onSuccess: onClose });
  const footer = (
    <ActionButton
      look="destructive"
      label={t('designs.declineRequest')}
      mutation={decline}
      onPress={() => decline.mutate({ id, reply })}
    />
  );
  return (
    <Sheet title={t('designs.decline')} hasChanges={reply !== ''} footer={footer} onClose={onClose}>
      <TextField
        multiline
        label={t('designs.note')}
        maxLength={MAX_LENGTHS.designReply}
        value={reply}
        onChange={setReply}
      />
    </Sheet>
  );
}
