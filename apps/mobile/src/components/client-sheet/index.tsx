import { clientInput, formatPhone } from '@fullchair/domain';
import type { ClientInput, ClientSummary } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MutationState } from '@/components/action-button';
import { ClientFields } from '@/components/client-fields';
import { FormSheet } from '@/components/form-sheet';
import { useSchemaForm } from '@/hooks/common/use-schema-form';

interface ClientSheetProps {
  title: string;
  client?: ClientSummary;
  mutation: MutationState;
  save(input: ClientInput): Promise<unknown>;
  onClose(): void;
}

export function ClientSheet({
  title,
  client,
  mutation,
  save,
  onClose,
}: ClientSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(clientInput, {
    name: client?.name ?? '',
    phone: formatPhone(client?.phone ?? ''),
    email: client?.email ?? '',
  });
  return (
    <FormSheet
      title={title}
      label={t('common.save')}
      form={form}
      mutation={mutation}
      onSubmit={save}
      onClose={onClose}
    >
      <ClientFields form={form} />
    </FormSheet>
  );
}
