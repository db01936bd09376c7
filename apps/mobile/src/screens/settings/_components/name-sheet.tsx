import type { User } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/form-sheet';
import { TextField } from '@/components/text-field';
import { useSchemaForm } from '@/hooks/common/use-schema-form';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { nameForm } from '@/validations/profile';

export function NameSheet({
  me: { displayName },
  onClose,
}: {
  me: User;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(nameForm, { displayName });
  const save = useApiMutation('updateMe', { onSuccess: onClose });
  return (
    <FormSheet
      title={t('settings.profile')}
      label={t('common.save')}
      form={form}
      mutation={save}
      onSubmit={save.mutateAsync}
      onClose={onClose}
    >
      <TextField
        label={t('welcome.yourName')}
        autoFocus
        autoCapitalize="words"
        {...form.field('displayName')}
      />
    </FormSheet>
  );
}
