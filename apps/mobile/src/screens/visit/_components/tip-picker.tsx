import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/chips';
import { MoneyField } from '@/components/number-field';
import { Section } from '@/components/section';
import { TextButton } from '@/components/text-button';
import type { Bound } from '@/hooks/common/use-schema-form';
import { tipOptions } from '@/lib/tips';

export function TipPicker({
  priceCents,
  ...field
}: Bound<number> & { priceCents: number }): ReactNode {
  const { t } = useTranslation();
  const options = [{ value: 0, label: t('booking.noTip') }, ...tipOptions(priceCents)];
  const [isTyping, setTyping] = useState(options.every(({ value }) => value !== field.value));

  return (
    <Section
      title={t('booking.addTip')}
      action={
        !isTyping && <TextButton label={t('booking.otherAmount')} onPress={() => setTyping(true)} />
      }
    >
      <Chips
        layout="fill"
        label={t('booking.tip')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
      {isTyping && <MoneyField isOptional autoFocus label={t('booking.tip')} {...field} />}
    </Section>
  );
}
