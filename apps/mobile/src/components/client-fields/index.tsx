import type { ClientInput } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/text-field';
import type { SchemaForm } from '@/hooks/common/use-schema-form';

export function ClientFields({ form }: { form: SchemaForm<ClientInput> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField label={t('clients.name')} autoCapitalize="words" {...form.field('name')} />
      <TextField label={t('clients.phone')} inputMode="tel" {...form.field('phone')} />
      <TextField
        label={t('clients.email')}
        hint={t('clients.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        {...form.field('email')}
      />
    </>
  );
}
