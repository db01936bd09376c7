import type { OnlineMethod } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/chips';
import { Section } from '@/components/section';
import type { Bound } from '@/hooks/common/use-schema-form';

export function MethodPicker({
  methods,
  ...choice
}: Bound<OnlineMethod> & { methods: OnlineMethod[] }): ReactNode {
  const { t } = useTranslation();
  if (methods.length < 2) return null;
  const icons = { card: 'card-outline', paypal: 'logo-paypal' } as const;
  const label = t('booking.payWith');
  return (
    <Section title={label}>
      <Chips
        label={label}
        layout="fill"
        options={methods.map((value) => ({
          value,
          label: t(`names.method.${value}`),
          icon: icons[value],
        }))}
        {...choice}
      />
    </Section>
  );
}
